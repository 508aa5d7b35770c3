import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { ANSWER_COUNT } from '@/content/limits';
import type { Question, SoundElement } from '@/content/schema';

const DURATION_ANSWER_PATTERN = /Sekunden?\.?$/;

const ELEMENT_NAMES: Record<SoundElement, string> = {
  short: 'kurz',
  long: 'lang',
  pause: 'Pause',
  bell: 'Glockenläuten',
  bellStroke: 'Glockenschlag',
  gong: 'Gong',
};

/** "lang, kurz, kurz". It names the tones, never their meaning. */
export function describeSignal(elements: readonly SoundElement[]): string {
  return elements.map((element) => ELEMENT_NAMES[element]).join(', ');
}

function parseSignals(text: string): SoundElement[][] {
  const symbolGroups = text.match(/[●▬]+/g) ?? [];
  return symbolGroups.map((symbols) => [...symbols].map((symbol) => (symbol === '●' ? 'short' : 'long')));
}

/** The distinct signals of a question's figure, text and answers. */
export function findQuestionSignals({
  soundSignal,
  text,
  answers,
}: Pick<Question, 'soundSignal' | 'text' | 'answers'>): SoundElement[][] {
  // Playback would answer a question that asks how long a tone lasts.
  if (answers.filter((answer) => DURATION_ANSWER_PATTERN.test(answer)).length === ANSWER_COUNT) return [];

  const figureSignals = soundSignal ? [soundSignal] : [];
  // Sorted, because the catalogue lists the correct answer first.
  const answerSignals = sortBy(answers.flatMap(parseSignals), [(elements) => elements.length, describeSignal]);
  return uniqBy([...figureSignals, ...parseSignals(text), ...answerSignals], describeSignal);
}
