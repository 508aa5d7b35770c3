import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { compareQuestions } from './compareQuestions';
import { type ImportedQuestion, importedQuestionSchema } from './importedQuestion';
import { ImportError } from './ImportError';
import { readInputFile } from './readInputFile';
import { resolveArgumentPath } from './resolveArgumentPath';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run content:verify-import -- <imported questions.json> <expected questions.json>';

const questionListSchema = z.array(importedQuestionSchema).nonempty();
const questionFileSchema = z.union([
  questionListSchema,
  z.object({ questions: questionListSchema }).transform(({ questions }) => questions),
]);

async function readQuestionFile(path: string): Promise<ImportedQuestion[]> {
  const bytes = await readInputFile(resolveArgumentPath(path));
  try {
    return questionFileSchema.parse(JSON.parse(bytes.toString()));
  } catch {
    throw new ImportError(`File "${path}" is not a JSON list of questions with number, text and answers`);
  }
}

void runCommand(async () => {
  const [importedPath, expectedPath] = process.argv.slice(2);
  if (!importedPath || !expectedPath) throw new ImportError(USAGE);
  const expected = await readQuestionFile(expectedPath);
  const differences = compareQuestions(await readQuestionFile(importedPath), expected);
  if (differences.length > 0) throw new ImportError([...differences, `Differences: ${differences.length}`].join('\n'));
  return `All ${expected.length} questions and ${sumBy(expected, ({ answers }) => answers.length)} answers are equal`;
});
