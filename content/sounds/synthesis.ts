import { range, sumBy } from 'es-toolkit';

import { type Tone, TONE_DURATIONS_MS } from '../../src/questions/sound/signalTimeline';

export const SAMPLE_RATE = 11_025;
const PEAK_AMPLITUDE = 0.85;
const FADE_IN_SECONDS = 0.02;
const FADE_OUT_SECONDS = 0.08;

/** The amplitude at a time in seconds, at any scale. */
type Waveform = (seconds: number) => number;

/** Vibration modes as `[frequencyHz, amplitude, decaySeconds]`. */
type Modes = [number, number, number][];

/** KVR annex III allows 250 to 700 Hz for vessels under 75 m. Phone speakers reproduce this range. */
const HORN_FREQUENCY_HZ = 294;
const HORN_HARMONIC_AMPLITUDES = [1, 0.9, 0.7, 0.45, 0.35, 0.22, 0.14, 0.08];

const BELL_MODES: Modes = [
  [587, 0.3, 0.9],
  [1175, 1, 0.5],
  [1409, 0.5, 0.35],
  [2355, 0.7, 0.25],
  [3170, 0.35, 0.12],
  [4230, 0.2, 0.06],
];

const GONG_MODES: Modes = [
  [196, 1, 1.2],
  [293, 0.7, 1],
  [298, 0.5, 1],
  [421, 0.8, 0.7],
  [563, 0.5, 0.5],
  [742, 0.4, 0.35],
  [1013, 0.25, 0.2],
];

function sampleSine(frequencyHz: number, seconds: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * seconds);
}

function sampleHorn(seconds: number): number {
  return sumBy(
    HORN_HARMONIC_AMPLITUDES,
    (amplitude, index) => amplitude * sampleSine(HORN_FREQUENCY_HZ * (index + 1), seconds),
  );
}

function createStruckWaveform(modes: Modes, strikeSeconds: number[]): Waveform {
  const sampleStrike: Waveform = (age) =>
    age < 0
      ? 0
      : sumBy(
          modes,
          ([frequencyHz, amplitude, decaySeconds]) =>
            amplitude * Math.exp(-age / decaySeconds) * sampleSine(frequencyHz, age),
        );
  return (seconds) => sumBy(strikeSeconds, (start) => sampleStrike(seconds - start));
}

const WAVEFORMS: Record<Tone, Waveform> = {
  short: sampleHorn,
  long: sampleHorn,
  bell: createStruckWaveform(
    BELL_MODES,
    range(21).map((index) => index * 0.213),
  ),
  bellStroke: createStruckWaveform(BELL_MODES, [0]),
  gong: createStruckWaveform(
    GONG_MODES,
    range(12).map((index) => index * 0.347),
  ),
};

/** Samples between -1 and 1, faded at both ends so that playback does not click. */
export function synthesizeTone(tone: Tone): number[] {
  const durationSeconds = TONE_DURATIONS_MS[tone] / 1000;
  const samples = range(durationSeconds * SAMPLE_RATE).map((index) => {
    const seconds = index / SAMPLE_RATE;
    const gain = Math.min(1, seconds / FADE_IN_SECONDS, (durationSeconds - seconds) / FADE_OUT_SECONDS);
    return gain * WAVEFORMS[tone](seconds);
  });
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}
