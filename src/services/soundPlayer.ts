import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

export type SoundPlayer = {
  /** Plays a bundled audio asset once. It replaces the sound that is playing, and is silent if audio is unavailable. */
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

  async function startPlayback(requestedPlayer: AudioPlayer): Promise<void> {
    try {
      // Only a tap on a play button starts a sound, so the ring switch does not mute it.
      // The mode must be set first: the default iOS audio session stops the audio of other apps.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      if (player === requestedPlayer) requestedPlayer.play();
    } catch {
      // On iOS, `play` throws if the audio session cannot be activated, for example during a phone call.
      if (player === requestedPlayer) stop();
    }
  }

  function play(assetId: number): void {
    stop();
    player = createAudioPlayer(assetId, { keepAudioSessionActive: true });
    void startPlayback(player);
  }

  return { play, stop };
}
