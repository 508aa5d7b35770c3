import { screen } from '@testing-library/react-native';

import { loadBundledContent } from '@/content/bundledContent';

export function getQuestion(questionId) {
  return loadBundledContent().questions.find((question) => question.id === questionId);
}

/** The answer button that shows the question's catalogue answer at `answerIndex`. Index 0 is correct. */
export function getAnswerButton(question, answerIndex) {
  return screen.getByText(question.answers[answerIndex]);
}
