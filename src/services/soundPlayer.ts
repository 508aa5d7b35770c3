import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

export type SoundPlayer = {
  /** Plays a bundled audio asset once. It replaces the sound that is playing. */
  play(assetId: number): void;
  stop(): void;
};

export function createDeviceSoundPlayer(): SoundPlayer {
  let player: AudioPlayer | undefined;

  function stop(): void {
    player?.pause();
    // Android keeps a player registered, and resumes it on return to the foreground, until remove is called.
    player?.remove();
    player?.release();
    player = undefined;
  }

  function play(assetId: number): void {
    stop();
    // Only a tap on a play button starts a sound, so the ring switch does not mute it.
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    player = createAudioPlayer(assetId, { keepAudioSessionActive: true });
    player.play();
  }

  return { play, stop };
}
