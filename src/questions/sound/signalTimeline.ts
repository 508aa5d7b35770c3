import type { SoundElement } from '@/content/schema';

export type Tone = Exclude<SoundElement, 'pause'>;

/** KVR rule 32 defines the short and the long blast, rule 35 the bell and the gong. */
export const TONE_DURATIONS_MS: Record<Tone, number> = {
  short: 1000,
  long: 5000,
  bell: 5000,
  bellStroke: 1000,
  gong: 5000,
};

const TONE_GAP_MS = 700;
/** KVR rule 35 (b). */
const LONG_TONE_GAP_MS = 2000;
const PAUSE_MS = 4000;

export type TimedTone = { tone: Tone; elementIndex: number; startMs: number; endMs: number };

function getGapMs(previousElement: SoundElement, tone: Tone): number {
  if (previousElement === 'pause') return PAUSE_MS;
  return previousElement === 'long' && tone === 'long' ? LONG_TONE_GAP_MS : TONE_GAP_MS;
}

/** The audible elements with their times from the start of playback. */
export function createTimeline(elements: readonly SoundElement[]): TimedTone[] {
  const timeline: TimedTone[] = [];
  elements.forEach((tone, elementIndex) => {
    if (tone === 'pause') return;
    const previousTone = timeline.at(-1);
    const startMs = previousTone ? previousTone.endMs + getGapMs(elements[elementIndex - 1], tone) : 0;
    timeline.push({ tone, elementIndex, startMs, endMs: startMs + TONE_DURATIONS_MS[tone] });
  });
  return timeline;
}
