import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { type Tone, TONE_DURATIONS_MS } from '../../src/questions/sound/signalTimeline';
import { SAMPLE_RATE, synthesizeTone } from './synthesis';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'assets', 'sounds');
const CHANNEL_COUNT = 1;
const MAX_16_BIT_SAMPLE = 32_767;

for (const tone of Object.keys(TONE_DURATIONS_MS) as Tone[]) {
  const samples = synthesizeTone(tone).map((sample) => Math.round(sample * MAX_16_BIT_SAMPLE));
  const waveFile = new WaveFile();
  waveFile.fromScratch(CHANNEL_COUNT, SAMPLE_RATE, '16', samples);
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${tone}.wav`), waveFile.toBuffer());
}
