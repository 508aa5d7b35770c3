import { createHash } from 'node:crypto';

import type { ImportedQuestion } from './importedQuestion';
import { ImportError } from './ImportError';

export interface Edition {
  /** As printed on the cover page. */
  effectiveDate: string;
  questionCount: number;
  /** SHA-256 of the parsed questions as JSON. Unlike a digest of the file, it survives a re-export of the PDF. */
  wordingDigest: string;
}

/** The edition that the figures, explanations and sheets in content/ were checked against. */
export const SUPPORTED_EDITION: Edition = {
  effectiveDate: '01. August 2023',
  questionCount: 285,
  wordingDigest: '6e4f8af68b30888143ec41f07f1b6666836594a51369f217ec223b5b16c46804',
};

const COVER_TITLE_PATTERN = /Antwortenkatalog.*Geltungsbereich Seeschifffahrtsstraßen/;
const EFFECTIVE_DATE_PATTERN = /Anzuwenden ab (?:dem )?(\d{1,2}\. ?\S+ ?\d{4})/;
const MAX_QUOTED_LENGTH = 120;

/** Throws unless `coverText` is the cover page of the sea catalogue in the given edition. */
export function assertCoverPage(coverText: string, edition: Edition): void {
  if (!COVER_TITLE_PATTERN.test(coverText)) {
    const firstPage = coverText ? `begins with "${coverText.slice(0, MAX_QUOTED_LENGTH)}"` : 'contains no text';
    throw new ImportError(`The PDF is not the ELWIS "Fragenkatalog See": its first page ${firstPage}`);
  }
  const effectiveDate = EFFECTIVE_DATE_PATTERN.exec(coverText)?.[1] ?? 'an unstated date';
  if (effectiveDate !== edition.effectiveDate) {
    throw new ImportError(
      `The PDF is the edition effective from ${effectiveDate}, expected ${edition.effectiveDate}. ` +
        'Figures and explanations were checked against that edition only.',
    );
  }
}

/** Throws unless `questions` has the count and the exact wording of the given edition. */
export function assertWording(questions: ImportedQuestion[], edition: Edition): void {
  if (questions.length !== edition.questionCount) {
    throw new ImportError(`The PDF has ${questions.length} questions, expected ${edition.questionCount}`);
  }
  const wordingDigest = createHash('sha256').update(JSON.stringify(questions)).digest('hex');
  if (wordingDigest !== edition.wordingDigest) {
    throw new ImportError(
      `The PDF is dated ${edition.effectiveDate}, but its wording differs from the checked edition: ` +
        `wordingDigest is ${wordingDigest}, expected ${edition.wordingDigest}`,
    );
  }
}
