import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import matter from 'gray-matter';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

const topicSourcesSchema = z.array(z.object({ id: z.string(), title: z.string(), articleIds: z.array(z.string()) }));
const sheetSourcesSchema = z.array(z.object({ number: z.int(), basic: z.array(z.int()), specific: z.array(z.int()) }));
const questionSourcesSchema = z.array(
  z.strictObject({
    number: z.int(),
    // The bundle schema validates these fields and reports errors by question id.
    text: z.unknown(),
    correct: z.unknown(),
    distractors: z.array(z.unknown()),
    explanation: z.unknown(),
    soundSignal: z.unknown().optional(),
  }),
);
const officialImportSchema = z.object({
  questions: z.array(z.object({ number: z.int(), text: z.string(), answers: z.array(z.string()) })),
});

export type QuestionSource = z.infer<typeof questionSourcesSchema>[number];
type OfficialQuestion = z.infer<typeof officialImportSchema>['questions'][number];

export type ArticleSource = {
  id: string;
  topicId: string;
  frontMatter: Record<string, unknown>;
  bodyMarkdown: string;
  questions: QuestionSource[];
};

export type ContentSources = {
  contentVersion: number;
  topics: z.infer<typeof topicSourcesSchema>;
  sheets: z.infer<typeof sheetSourcesSchema>;
  articles: ArticleSource[];
  /** SVG text by file name without the extension. */
  diagrams: Record<string, string>;
  /** Undefined until the official catalogue has been imported. */
  officialQuestions: OfficialQuestion[] | undefined;
};

/** Reads a YAML file. JSON is a subset of YAML. */
function readDataFile<Data>(filePath: string, schema: z.ZodType<Data>): Data {
  try {
    return schema.parse(parseYaml(readFileSync(filePath, 'utf8')));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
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
    ...readDataFile(path.join(contentDirectory, 'version.yaml'), z.object({ contentVersion: z.int() })),
    topics,
    sheets: readDataFile(path.join(contentDirectory, 'sheets.yaml'), sheetSourcesSchema),
    articles: topics.flatMap((topic) => topic.articleIds.map((id) => readArticle(contentDirectory, id, topic.id))),
    diagrams: readDiagrams(path.join(contentDirectory, 'diagrams')),
    officialQuestions: existsSync(officialPath)
      ? readDataFile(officialPath, officialImportSchema).questions
      : undefined,
  };
}
