import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import matter from 'gray-matter';
import * as v from 'valibot';
import { parse as parseYaml } from 'yaml';

import { integerSchema } from '../../src/services/validation';

const topicSourcesSchema = v.array(v.object({ id: v.string(), title: v.string(), articleIds: v.array(v.string()) }));
const sheetSourcesSchema = v.array(
  v.object({ number: integerSchema, basic: v.array(integerSchema), specific: v.array(integerSchema) }),
);
const questionSourcesSchema = v.array(
  v.strictObject({
    number: integerSchema,
    // The bundle schema validates these fields and reports errors by question id.
    text: v.unknown(),
    correct: v.unknown(),
    distractors: v.array(v.unknown()),
    explanation: v.unknown(),
    soundSignal: v.optional(v.unknown()),
  }),
);
const officialImportSchema = v.object({
  questions: v.array(v.object({ number: integerSchema, text: v.string(), answers: v.array(v.string()) })),
});

export type QuestionSource = v.InferOutput<typeof questionSourcesSchema>[number];
type OfficialQuestion = v.InferOutput<typeof officialImportSchema>['questions'][number];

export type ArticleSource = {
  id: string;
  topicId: string;
  frontMatter: Record<string, unknown>;
  bodyMarkdown: string;
  questions: QuestionSource[];
};

export type ContentSources = {
  contentVersion: number;
  topics: v.InferOutput<typeof topicSourcesSchema>;
  sheets: v.InferOutput<typeof sheetSourcesSchema>;
  articles: ArticleSource[];
  /** SVG text by file name without the extension. */
  diagrams: Record<string, string>;
  /** Undefined until the official catalogue has been imported. */
  officialQuestions: OfficialQuestion[] | undefined;
};

/** Reads a YAML file. JSON is a subset of YAML. */
function readDataFile<Data>(filePath: string, schema: v.GenericSchema<unknown, Data>): Data {
  try {
    return v.parse(schema, parseYaml(readFileSync(filePath, 'utf8')));
  } catch (error) {
    const reason = v.isValiError(error) ? v.summarize(error.issues) : String(error);
    throw new Error(`Cannot read ${filePath}: ${reason}`);
  }
}

function readArticle(contentDirectory: string, id: string, topicId: string): ArticleSource {
  const { data, content } = matter.read(path.join(contentDirectory, 'wiki', `${id}.md`));
  const questionsPath = path.join(contentDirectory, 'questions', `${id}.yaml`);
  const questions = existsSync(questionsPath) ? readDataFile(questionsPath, questionSourcesSchema) : [];
  return { id, topicId, frontMatter: data, bodyMarkdown: content.trim(), questions };
}

function readDiagrams(diagramDirectory: string): Record<string, string> {
  return Object.fromEntries(
    readdirSync(diagramDirectory)
      .filter((fileName) => fileName.endsWith('.svg'))
      .map((fileName) => [path.parse(fileName).name, readFileSync(path.join(diagramDirectory, fileName), 'utf8')]),
  );
}

export function readContentSources(contentDirectory: string): ContentSources {
  const topics = readDataFile(path.join(contentDirectory, 'topics.yaml'), topicSourcesSchema);
  const officialPath = path.join(contentDirectory, 'official', 'questions.json');
  return {
    ...readDataFile(path.join(contentDirectory, 'version.yaml'), v.object({ contentVersion: integerSchema })),
    topics,
    sheets: readDataFile(path.join(contentDirectory, 'sheets.yaml'), sheetSourcesSchema),
    articles: topics.flatMap((topic) => topic.articleIds.map((id) => readArticle(contentDirectory, id, topic.id))),
    diagrams: readDiagrams(path.join(contentDirectory, 'diagrams')),
    officialQuestions: existsSync(officialPath)
      ? readDataFile(officialPath, officialImportSchema).questions
      : undefined,
  };
}
