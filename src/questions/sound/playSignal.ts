import type { SoundElement } from '@/content/schema';
import type { SoundPlayer } from '@/services/soundPlayer';

import { createTimeline, type Tone } from './signalTimeline';

/** `npm run sounds:build` writes these files. */
const TONE_ASSETS: Record<Tone, number> = {
  short: require('../../../assets/sounds/short.wav'),
  long: require('../../../assets/sounds/long.wav'),
  bell: require('../../../assets/sounds/bell.wav'),
  bellStroke: require('../../../assets/sounds/bellStroke.wav'),
  gong: require('../../../assets/sounds/gong.wav'),
};

/** An audio player starts with some latency, so the last tone outlasts its `endMs`. */
const END_DELAY_MS = 300;

type SignalListeners = {
  /** `elementIndex` is undefined between tones. */
  onElementChange: (elementIndex: number | undefined) => void;
  onEnd: () => void;
};

/** Returns a function that cancels the playback and releases the audio player. */
export function playSignal(
  elements: readonly SoundElement[],
  soundPlayer: SoundPlayer,
  { onElementChange, onEnd }: SignalListeners,
): () => void {
  const timeline = createTimeline(elements);
  const timers = timeline.flatMap(({ tone, elementIndex, startMs, endMs }) => [
    setTimeout(() => {
      soundPlayer.play(TONE_ASSETS[tone]);
      onElementChange(elementIndex);
    }, startMs),
    setTimeout(() => onElementChange(undefined), endMs),
  ]);
  timers.push(setTimeout(onEnd, (timeline.at(-1)?.endMs ?? 0) + END_DELAY_MS));
  return () => {
    timers.forEach((timer) => clearTimeout(timer));
    soundPlayer.stop();
    onElementChange(undefined);
  };
}
