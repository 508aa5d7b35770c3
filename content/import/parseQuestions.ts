import { dropRightWhile } from 'es-toolkit';

import { ANSWER_LETTERS, type ImportedQuestion } from './importedQuestion';
import { ImportError } from './ImportError';
import type { Line } from './layoutLines';

interface QuestionLines {
  number: number;
  textLines: Line[];
  answerLines: Line[][];
}

/** Question numbers start at x = 37 and answer letters at x = 42. Wrapped answer lines start at x = 52. */
const MAX_MARKER_X = 47;
const SECTION_FOOTER_PATTERN = /^Stand: \d/;
const NAVIGATION_HEADING = 'Navigationsaufgaben';

/** Returns `line` without its list marker, or null if it does not start with that marker. */
function stripMarker(line: Line, marker: string | number | undefined): Line | null {
  if (line.kind !== 'text' || marker === undefined || line.x > MAX_MARKER_X) return null;
  const prefix = `${marker}. `;
  return line.text.startsWith(prefix) ? { ...line, text: line.text.slice(prefix.length) } : null;
}

function groupLines(lines: Line[]): QuestionLines[] {
  const questions: QuestionLines[] = [];
  // Receives continuation lines. It is null between a section's footer and the next section's first question.
  let currentLines: Line[] | null = null;
  for (const line of lines) {
    if (line.kind === 'text' && line.text === NAVIGATION_HEADING) break;
    const answerLines = questions.at(-1)?.answerLines;
    const questionStart = stripMarker(line, questions.length + 1);
    const answerStart = answerLines && stripMarker(line, ANSWER_LETTERS[answerLines.length]);
    if (questionStart) {
      currentLines = [questionStart];
      questions.push({ number: questions.length + 1, textLines: currentLines, answerLines: [] });
    } else if (answerStart) {
      currentLines = [answerStart];
      answerLines.push(currentLines);
    } else if (line.kind === 'text' && SECTION_FOOTER_PATTERN.test(line.text)) {
      currentLines = null;
    } else {
      currentLines?.push(line);
    }
  }
  return questions;
}

function joinLines(lines: Line[], questionNumber: number): string {
  const parts = lines.map((line) => {
    if (line.kind === 'text') return line.text;
    if (line.signal !== null) return line.signal;
    throw new ImportError(`Question ${questionNumber} has an image inside its text that is not a sound signal`);
  });
  // A line break is a space, except after a slash and between an inline image and its punctuation.
  return parts
    .join('\n')
    .replace(/(?<=\S\/)\n/g, '')
    .replace(/\s+/g, ' ')
    .replace(/\( (?=[●▬])/g, '(')
    .replace(/([●▬]\)?) (?=[).,?])/g, '$1');
}

function toQuestion({ number, textLines, answerLines }: QuestionLines): ImportedQuestion {
  if (answerLines.length !== ANSWER_LETTERS.length) {
    throw new ImportError(`Question ${number} has ${answerLines.length} answers, expected ${ANSWER_LETTERS.length}`);
  }
  // Images between the question and its first answer are the figure, which content/figures replaces.
  const sentenceLines = dropRightWhile(textLines, (line) => line.kind === 'image');
  const answers = answerLines.map((lines) => joinLines(lines, number));
  if (new Set(answers).size !== answers.length) throw new ImportError(`Question ${number} has two identical answers`);
  return { number, text: joinLines(sentenceLines, number), answers };
}

/** Parses the multiple-choice questions from the lines of all pages after the cover. */
export function parseQuestions(lines: Line[]): ImportedQuestion[] {
  return groupLines(lines).map(toQuestion);
}
