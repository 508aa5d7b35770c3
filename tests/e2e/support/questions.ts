import { loadBundledContent } from '@/content/bundledContent';

import { tapControl } from './fixtures';

/** Taps the catalogue answer at `answerIndex`. Index 0 is correct. */
export async function tapAnswer(page, questionId, answerIndex) {
  const { answers } = loadBundledContent().questions.find(({ id }) => id === questionId);
  await page.getByText(answers[answerIndex], { exact: true }).filter({ visible: true }).click();
  await page.waitForTimeout(350);
}

/** Answers the running full sheet 1 with the given numbers of correct answers, and submits it. */
export async function completeFirstSheet(page, basicCorrect, specificCorrect) {
  const { basicIds, specificIds } = loadBundledContent().sheets[0];
  for (const [questionIds, correctCount] of [
    [basicIds, basicCorrect],
    [specificIds, specificCorrect],
  ]) {
    for (const [index, questionId] of questionIds.entries()) {
      await tapAnswer(page, questionId, index < correctCount ? 0 : 1);
      await tapControl(page, /^(Weiter|Fertig)$/);
    }
  }
  await tapControl(page, 'Jetzt abgeben');
}
