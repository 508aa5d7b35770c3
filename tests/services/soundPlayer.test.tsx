import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createDeviceSoundPlayer } from '@/services/soundPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.useFakeTimers();

const ASSET_ID = 1;

function mockNextAudioPlayer() {
  const audioPlayer = { play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() };
  jest.mocked(createAudioPlayer).mockReturnValueOnce(audioPlayer);
  return audioPlayer;
}

beforeEach(() => {
  jest.mocked(setAudioModeAsync).mockResolvedValue();
});

it('plays only after the audio mode is set', async () => {
  const audioPlayer = mockNextAudioPlayer();

  createDeviceSoundPlayer().play(ASSET_ID);
  expect(audioPlayer.play).toHaveBeenCalledTimes(0);

  await jest.runAllTimersAsync();
  expect(audioPlayer.play).toHaveBeenCalledTimes(1);
});

it('does not play a sound that is stopped before the audio mode is set', async () => {
  const audioPlayer = mockNextAudioPlayer();
  const soundPlayer = createDeviceSoundPlayer();

  soundPlayer.play(ASSET_ID);
  soundPlayer.stop();
  await jest.runAllTimersAsync();

  expect(audioPlayer.play).toHaveBeenCalledTimes(0);
});

it('releases the previous native player when the next sound starts', () => {
  const firstAudioPlayer = mockNextAudioPlayer();
  mockNextAudioPlayer();
  const soundPlayer = createDeviceSoundPlayer();

  soundPlayer.play(ASSET_ID);
  soundPlayer.play(ASSET_ID);

  expect(firstAudioPlayer.release).toHaveBeenCalledTimes(1);
});

it('releases the native player without throwing when iOS refuses the audio session', async () => {
  const audioPlayer = mockNextAudioPlayer();
  audioPlayer.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  createDeviceSoundPlayer().play(ASSET_ID);
  await jest.runAllTimersAsync();

  expect(audioPlayer.release).toHaveBeenCalledTimes(1);
});
