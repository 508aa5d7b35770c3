import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { drawBlackSquare, drawSignal } from './support/bitmaps';
import { createPdf } from './support/createPdf';

const IMPORT_SCRIPT = 'content/import/main.ts';
const VERIFY_SCRIPT = 'content/import/verify.ts';
const TEST_EDITION_SCRIPT = require.resolve('./support/importTestEdition.ts');

let directory: string;

function runScript(script: string, ...args: string[]): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, ['--import', 'tsx', script, ...args], { encoding: 'utf8' });
}

function writeInput(name: string, contents: Buffer | string): string {
  writeFileSync(join(directory, name), contents);
  return join(directory, name);
}

function readOutput(): string {
  return readFileSync(join(directory, 'questions.json'), 'utf8');
}

function createCatalogue(effectiveDate: string, lastAnswer = 'Niemand.'): Buffer {
  return createPdf([
    ['Antwortenkatalog zum Test', 'Geltungsbereich Seeschifffahrtsstraßen', `Anzuwenden ab dem ${effectiveDate}`],
    ['1. Wer hupt so?', drawBlackSquare(30), 'a. Der Kutter', drawSignal('(●▬)'), '.', 'b. Der Kutter'],
    [drawSignal('(▬●)'), '.', 'c. Die Fähre.', `d. ${lastAnswer}`],
  ]);
}

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'seeklar-import-'));
  writeInput('questions.json', 'previous import');
});

afterEach(() => rmSync(directory, { recursive: true }));

describe('content:import', () => {
  it('replaces the previous import with the text and signals of the PDF', () => {
    runScript(TEST_EDITION_SCRIPT, writeInput('input.pdf', createCatalogue('02. Mai 2001')), directory);

    expect(JSON.parse(readOutput())).toEqual({
      questions: [
        {
          number: 1,
          text: 'Wer hupt so?',
          answers: ['Der Kutter (●▬).', 'Der Kutter (▬●).', 'Die Fähre.', 'Niemand.'],
        },
      ],
    });
    expect(readdirSync(directory).sort()).toEqual(['input.pdf', 'questions.json']);
  });

  it('refuses changed wording under the supported date', () => {
    const pdfPath = writeInput('input.pdf', createCatalogue('02. Mai 2001', 'Alle.'));

    expect(runScript(TEST_EDITION_SCRIPT, pdfPath, directory).stderr).toContain('its wording differs');
    expect(readOutput()).toBe('previous import');
  });

  it.each<[string, Buffer | string, string]>([
    ['an HTML page', '<html></html>', 'is not a PDF'],
    ['a truncated PDF', createCatalogue('01. August 2023').subarray(0, 2000), 'is truncated after 2000 bytes'],
    ['a damaged PDF', '%PDF-1.4\nnoise\n%%EOF', 'is damaged or encrypted'],
    ['another document', createPdf([['Hafenordnung']]), 'its first page begins with "Hafenordnung"'],
    ['a scan', createPdf([[drawBlackSquare(30)]]), 'its first page contains no text'],
    ['another edition', createCatalogue('01. März 2031'), 'effective from 01. März 2031, expected 01. August 2023'],
    ['an excerpt', createCatalogue('01. August 2023'), 'has 1 questions, expected 285'],
  ])('refuses %s and keeps the previous import', (_name, contents, expectedMessage) => {
    const result = runScript(IMPORT_SCRIPT, writeInput('input.pdf', contents), '--output-directory', directory);

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
    expect(readOutput()).toBe('previous import');
  });

  it('names a missing file', () => {
    expect(runScript(IMPORT_SCRIPT, join(directory, 'absent.pdf')).stderr).toContain('absent.pdf" does not exist');
  });

  it('refuses a file one byte over 50 MB', () => {
    const pdfPath = writeInput('input.pdf', '');
    truncateSync(pdfPath, 52_428_801);

    expect(runScript(IMPORT_SCRIPT, pdfPath).stderr).toContain('has 52428801 bytes, expected at most 50 MB');
  });

  it('prints the usage without a path', () => {
    expect(runScript(IMPORT_SCRIPT).stderr).toContain('Usage: npm run content:import');
  });
});

describe('content:verify-import', () => {
  const question = { number: 1, text: 'Wer?', answers: ['Ich', 'Du', 'Er', 'Sie'] };

  function verifyImport(importedQuestions: unknown[]): SpawnSyncReturns<string> {
    const importedPath = writeInput('imported.json', JSON.stringify({ questions: importedQuestions }));
    return runScript(VERIFY_SCRIPT, importedPath, writeInput('expected.json', JSON.stringify([question])));
  }

  it('counts the compared questions and answers', () => {
    expect(verifyImport([question])).toMatchObject({ status: 0, stdout: 'All 1 questions and 4 answers are equal\n' });
  });

  it('fails with the question and answer that differ', () => {
    expect(verifyImport([{ ...question, answers: ['Ich', 'Du', 'Es', 'Sie'] }])).toMatchObject({
      status: 1,
      stderr: 'Question 1 answers[2] is "Es", expected "Er"\nDifferences: 1\n',
    });
  });

  it('fails on a missing question', () => {
    expect(verifyImport([{ ...question, number: 2 }]).stderr).toContain('Question 1 is missing');
  });
});
