import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { TONE_DURATIONS_MS } from '@/questions/sound/signalTimeline';

it.each(Object.entries(TONE_DURATIONS_MS))(
  '%s.wav lasts %d ms, as the timeline expects',
  (tone, expectedDurationMs) => {
    const waveFile = new WaveFile(readFileSync(`assets/sounds/${tone}.wav`));
    expect((1000 * waveFile.getSamples().length) / waveFile.fmt.sampleRate).toBe(expectedDurationMs);
  },
);
