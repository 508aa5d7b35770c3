import { z } from 'zod';

import { findIntegrityErrors } from './integrity';
import { ANSWER_COUNT, BASIC_QUESTIONS_PER_SHEET, SPECIFIC_QUESTIONS_PER_SHEET } from './limits';
import { lightScenarioSchema } from './scenarioSchema';

export const CONTENT_SCHEMA_VERSION = 1;

const textSchema = z.string().regex(/\S/, 'Expected non-blank text');
const soundElementSchema = z.enum(['short', 'long', 'pause', 'bell', 'bellStroke', 'gong']);

const questionSchema = z.object({
  id: z.string().regex(/^[BS]-\d+$/),
  kind: z.enum(['basic', 'specific']),
  topicId: textSchema,
  text: textSchema,
  imageRef: textSchema.optional(),
  /** Screen reader text for the figure. It does not reveal the answer. */
  imageDescription: textSchema.optional(),
  /** The sound signal that the figure shows. */
  soundSignal: z.array(soundElementSchema).min(1).optional(),
  answers: z
    .array(textSchema)
    .length(ANSWER_COUNT)
    .refine((answers) => new Set(answers).size === answers.length, 'Expected distinct answers'),
  correctIndex: z
    .int()
    .min(0)
    .max(ANSWER_COUNT - 1),
  explanation: textSchema,
  wikiId: textSchema,
  scenarioId: textSchema.optional(),
  lightConfigId: textSchema.optional(),
  contentVersion: z.int().positive(),
});

const topicSchema = z.object({ id: textSchema, title: textSchema, order: z.int() });

const examSheetSchema = z.object({
  number: z.int().positive(),
  basicIds: z.array(textSchema).length(BASIC_QUESTIONS_PER_SHEET),
  specificIds: z.array(textSchema).length(SPECIFIC_QUESTIONS_PER_SHEET),
});

const soundSignalSchema = z.object({ label: textSchema, elements: z.array(soundElementSchema).min(1) });

const lightCharacteristicSchema = z.object({
  label: textSchema,
  colour: z.enum(['white', 'red', 'green', 'yellow']),
  /** Alternating light and dark durations, starting with light. Their sum is the period. */
  phaseSeconds: z
    .array(z.number().positive())
    .min(2)
    .refine((phases) => phases.length % 2 === 0, 'Expected pairs of light and dark durations'),
});

const wikiArticleSchema = z.object({
  id: textSchema,
  topicId: textSchema,
  title: textSchema,
  summary: textSchema,
  bodyMarkdown: textSchema,
  imageRefs: z.array(textSchema).min(1),
  mnemonic: textSchema,
  legalBasis: textSchema.optional(),
  soundSignals: z.array(soundSignalSchema).default([]),
  lightCharacteristics: z.array(lightCharacteristicSchema).default([]),
});

const contentBundleSchema = z.object({
  schemaVersion: z.literal(CONTENT_SCHEMA_VERSION),
  contentVersion: z.int().positive(),
  edition: z.enum(['training', 'official']),
  questions: z.array(questionSchema).min(1),
  topics: z.array(topicSchema).min(1),
  sheets: z.array(examSheetSchema).min(1),
  wikiArticles: z.array(wikiArticleSchema),
  scenarios: z.array(lightScenarioSchema),
  /** SVG text by image ref. */
  images: z.record(
    z.string(),
    z.string().regex(/^<svg[^>]* viewBox="0 0 [\d.]+ [\d.]+"[^]*<\/svg>\s*$/, 'Expected an svg element with a viewBox'),
  ),
});

export type Question = z.infer<typeof questionSchema>;
export type Topic = z.infer<typeof topicSchema>;
export type ExamSheet = z.infer<typeof examSheetSchema>;
export type SoundElement = z.infer<typeof soundElementSchema>;
export type LightCharacteristic = z.infer<typeof lightCharacteristicSchema>;
export type WikiArticle = z.infer<typeof wikiArticleSchema>;
export type ContentBundle = z.infer<typeof contentBundleSchema>;

const identifiedRecordSchema = z.object({ id: z.string() });

/** Formats an issue as `questions[S-142].answers: message`, with the record's id in place of its array index. */
function formatIssue(value: unknown, { path, message }: z.core.$ZodIssue): string {
  let node = value;
  let location = 'bundle';
  for (const key of path) {
    node = (node as Record<PropertyKey, unknown> | undefined)?.[key];
    const recordId = identifiedRecordSchema.safeParse(node).data?.id;
    location += typeof key === 'number' ? `[${recordId ?? key}]` : `.${String(key)}`;
  }
  return `${location}: ${message}`;
}

/** Validates the structure and every reference. The thrown error lists each invalid record by id. */
export function parseContentBundle(value: unknown): ContentBundle {
  const result = contentBundleSchema.safeParse(value);
  const errors = result.success
    ? findIntegrityErrors(result.data)
    : result.error.issues.map((issue) => formatIssue(value, issue));
  if (!result.success || errors.length > 0) {
    throw new Error(`Invalid content bundle:\n${errors.join('\n')}`);
  }
  return result.data;
}
