import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { assertCoverPage, assertWording, type Edition } from './edition';
import type { ImportedQuestion } from './importedQuestion';
import { ImportError } from './ImportError';
import { getPlainText, type Line } from './layoutLines';
import { parseQuestions } from './parseQuestions';
import { readPdfPages } from './readPdfPages';

async function readQuestions(pdfPath: string, edition: Edition): Promise<ImportedQuestion[]> {
  const pages: Line[][] = [];
  for await (const lines of readPdfPages(pdfPath)) {
    if (pages.length === 0) assertCoverPage(getPlainText(lines), edition);
    pages.push(lines);
  }
  const questions = parseQuestions(pages.slice(1).flat());
  assertWording(questions, edition);
  return questions;
}

/** Writes to a staging file and renames it, so an interrupted run leaves the previous import in place. */
async function writeQuestions(questions: ImportedQuestion[], outputDirectory: string): Promise<string> {
  const outputPath = join(outputDirectory, 'questions.json');
  const stagingPath = `${outputPath}.${process.pid}.tmp`;
  try {
    await mkdir(outputDirectory, { recursive: true });
    await writeFile(stagingPath, `${JSON.stringify({ questions }, null, 2)}\n`, { flush: true });
    await rename(stagingPath, outputPath);
  } catch (error) {
    throw new ImportError(`Cannot write "${outputPath}": ${(error as Error).message}`);
  }
  return outputPath;
}

/** Imports the PDF into `outputDirectory` and returns a summary. Nothing is written unless every check passes. */
export async function importCatalogue(pdfPath: string, outputDirectory: string, edition: Edition): Promise<string> {
  const questions = await readQuestions(pdfPath, edition);
  const outputPath = await writeQuestions(questions, outputDirectory);
  return `Imported ${questions.length} questions (edition of ${edition.effectiveDate}) into ${outputPath}`;
}
