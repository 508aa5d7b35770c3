import { BASIC_QUESTIONS_PER_SHEET, SPECIFIC_QUESTIONS_PER_SHEET } from '@/content/limits';
import { countAttemptQuestions, countCorrectAnswers, type FinishedAttempt } from '@/progress/finishedAttempt';
import { EXAM_RULES, type ExamScore, type ExamVariant } from '@/progress/passRule';
import { formatCount } from '@/ui/format';

export const VARIANT_LABELS: Record<ExamVariant, string> = { full: 'Mit Basisfragen', noBasic: 'Ohne Basisfragen' };

export type ExamPart = {
  title: string;
  scoreKey: 'basicCorrect' | 'specificCorrect';
  questionCount: number;
  minCorrect: number;
  /** Dative form for sentences. */
  location: string;
};

/** The separately graded parts of a variant. */
export function getExamParts(variant: ExamVariant): ExamPart[] {
  const { minBasicCorrect, minSpecificCorrect } = EXAM_RULES[variant];
  const basicPart: ExamPart = {
    title: 'Basisfragen',
    scoreKey: 'basicCorrect',
    questionCount: BASIC_QUESTIONS_PER_SHEET,
    minCorrect: minBasicCorrect,
    location: 'bei den Basisfragen',
  };
  const specificPart: ExamPart = {
    title: 'Spezifische Fragen',
    scoreKey: 'specificCorrect',
    questionCount: SPECIFIC_QUESTIONS_PER_SHEET,
    minCorrect: minSpecificCorrect,
    location: 'bei den spezifischen Fragen',
  };
  return variant === 'full' ? [basicPart, specificPart] : [specificPart];
}

/** One sentence that names each part below its threshold. Requires a failed score. */
export function describeFailure(score: ExamScore): string {
  const shortfalls = getExamParts(score.variant)
    .map((part) => ({ location: part.location, count: part.minCorrect - score[part.scoreKey] }))
    .filter(({ count }) => count > 0);
  const verb = shortfalls.length === 1 && shortfalls[0].count === 1 ? 'fehlt' : 'fehlen';
  const phrases = shortfalls.map(({ count, location }) => `${formatCount(count, 'Punkt', 'Punkte')} ${location}`);
  return `Dir ${verb} ${phrases.join(' und ')}.`;
}

export function formatScore(attempt: FinishedAttempt): string {
  return `${countCorrectAnswers(attempt)} von ${countAttemptQuestions(attempt)}`;
}

export function formatOutcome(attempt: FinishedAttempt): string {
  return attempt.passed ? 'Bestanden' : 'Nicht bestanden';
}

function isBetterAttempt(attempt: FinishedAttempt, other: FinishedAttempt): boolean {
  if (attempt.passed !== other.passed) return attempt.passed;
  return countCorrectAnswers(attempt) > countCorrectAnswers(other);
}

/** The best attempt by sheet number. A pass ranks above any fail, whatever their totals. */
export function findBestAttempts(attempts: FinishedAttempt[], variant: ExamVariant): Map<number, FinishedAttempt> {
  const bestAttempts = new Map<number, FinishedAttempt>();
  for (const attempt of attempts.filter((candidate) => candidate.variant === variant)) {
    const bestAttempt = bestAttempts.get(attempt.sheetNumber);
    if (!bestAttempt || isBetterAttempt(attempt, bestAttempt)) bestAttempts.set(attempt.sheetNumber, attempt);
  }
  return bestAttempts;
}

export function countPassedSheets(attempts: FinishedAttempt[], variant: ExamVariant): number {
  return [...findBestAttempts(attempts, variant).values()].filter((attempt) => attempt.passed).length;
}
