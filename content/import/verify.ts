import { sumBy } from 'es-toolkit';
import * as v from 'valibot';

import { compareQuestions } from './compareQuestions';
import { type ImportedQuestion, importedQuestionSchema } from './importedQuestion';
import { ImportError } from './ImportError';
import { readInputFile } from './readInputFile';
import { resolveArgumentPath } from './resolveArgumentPath';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run content:verify-import -- <imported questions.json> <expected questions.json>';

const questionListSchema = v.pipe(v.array(importedQuestionSchema), v.nonEmpty());
const questionFileSchema = v.union([
  questionListSchema,
  v.pipe(
    v.object({ questions: questionListSchema }),
    v.transform(({ questions }) => questions),
  ),
]);

async function readQuestionFile(path: string): Promise<ImportedQuestion[]> {
  const bytes = await readInputFile(resolveArgumentPath(path));
  try {
    return v.parse(questionFileSchema, JSON.parse(bytes.toString()));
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
