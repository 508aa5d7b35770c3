import { range } from 'es-toolkit';

import type { ImportedQuestion } from './importedQuestion';

function compareField(name: string, actual: unknown, expected: unknown): string[] {
  return actual === expected ? [] : [`${name} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`];
}

function compareQuestion(actual: ImportedQuestion | undefined, expected: ImportedQuestion): string[] {
  const name = `Question ${expected.number}`;
  if (!actual) return [`${name} is missing`];
  const answerIndices = range(Math.max(actual.answers.length, expected.answers.length));
  return [
    ...compareField(`${name} text`, actual.text, expected.text),
    ...answerIndices.flatMap((index) =>
      compareField(`${name} answers[${index}]`, actual.answers[index], expected.answers[index]),
    ),
  ];
}

/** Returns one message per difference. Texts must be equal character for character. */
export function compareQuestions(actual: ImportedQuestion[], expected: ImportedQuestion[]): string[] {
  const actualByNumber = new Map(actual.map((question) => [question.number, question]));
  return [
    ...compareField('Question count', actual.length, expected.length),
    ...expected.flatMap((question) => compareQuestion(actualByNumber.get(question.number), question)),
  ];
}
