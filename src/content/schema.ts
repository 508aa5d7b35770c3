import * as v from 'valibot';

import {
  createIntegerSchema,
  createRecordSchema,
  finiteNumberSchema,
  integerSchema,
  parseOrUndefined,
} from '../services/validation';
import { findIntegrityErrors } from './integrity';
import { ANSWER_COUNT, BASIC_QUESTIONS_PER_SHEET, SPECIFIC_QUESTIONS_PER_SHEET } from './limits';
import { lightScenarioSchema } from './scenarioSchema';

export const CONTENT_SCHEMA_VERSION = 1;

const textSchema = v.pipe(v.string(), v.regex(/\S/, 'Expected non-blank text'));
const positiveIntegerSchema = v.pipe(integerSchema, v.minValue(1));
const soundElementSchema = v.picklist(['short', 'long', 'pause', 'bell', 'bellStroke', 'gong']);

const questionSchema = v.object({
  id: v.pipe(v.string(), v.regex(/^[BS]-\d+$/)),
  kind: v.picklist(['basic', 'specific']),
  topicId: textSchema,
  text: textSchema,
  imageRef: v.optional(textSchema),
  /** Screen reader text for the figure. It does not reveal the answer. */
  imageDescription: v.optional(textSchema),
  /** The sound signal that the figure shows. */
  soundSignal: v.optional(v.pipe(v.array(soundElementSchema), v.nonEmpty())),
  answers: v.pipe(
    v.array(textSchema),
    v.length(ANSWER_COUNT),
    v.check((answers) => new Set(answers).size === answers.length, 'Expected distinct answers'),
  ),
  correctIndex: createIntegerSchema(0, ANSWER_COUNT - 1),
  explanation: textSchema,
  wikiId: textSchema,
  scenarioId: v.optional(textSchema),
  lightConfigId: v.optional(textSchema),
  contentVersion: positiveIntegerSchema,
});

const topicSchema = v.object({ id: textSchema, title: textSchema, order: integerSchema });

const examSheetSchema = v.object({
  number: positiveIntegerSchema,
  basicIds: v.pipe(v.array(textSchema), v.length(BASIC_QUESTIONS_PER_SHEET)),
  specificIds: v.pipe(v.array(textSchema), v.length(SPECIFIC_QUESTIONS_PER_SHEET)),
});

const soundSignalSchema = v.object({ label: textSchema, elements: v.pipe(v.array(soundElementSchema), v.nonEmpty()) });

const lightCharacteristicSchema = v.object({
  label: textSchema,
  colour: v.picklist(['white', 'red', 'green', 'yellow']),
  /** Alternating light and dark durations, starting with light. Their sum is the period. */
  phaseSeconds: v.pipe(
    v.array(v.pipe(finiteNumberSchema, v.gtValue(0))),
    v.minLength(2),
    v.check((phases) => phases.length % 2 === 0, 'Expected pairs of light and dark durations'),
  ),
});

const wikiArticleSchema = v.object({
  id: textSchema,
  topicId: textSchema,
  title: textSchema,
  summary: textSchema,
  bodyMarkdown: textSchema,
  imageRefs: v.pipe(v.array(textSchema), v.nonEmpty()),
  mnemonic: textSchema,
  legalBasis: v.optional(textSchema),
  soundSignals: v.optional(v.array(soundSignalSchema), []),
  lightCharacteristics: v.optional(v.array(lightCharacteristicSchema), []),
});

const contentBundleSchema = v.object({
  schemaVersion: v.literal(CONTENT_SCHEMA_VERSION),
  contentVersion: positiveIntegerSchema,
  edition: v.picklist(['training', 'official']),
  questions: v.pipe(v.array(questionSchema), v.nonEmpty()),
  topics: v.pipe(v.array(topicSchema), v.nonEmpty()),
  sheets: v.pipe(v.array(examSheetSchema), v.nonEmpty()),
  wikiArticles: v.array(wikiArticleSchema),
  scenarios: v.array(lightScenarioSchema),
  /** SVG text by image ref. */
  images: createRecordSchema(
    v.pipe(
      v.string(),
      v.regex(/^<svg[^>]* viewBox="0 0 [\d.]+ [\d.]+"[^]*<\/svg>\s*$/, 'Expected an svg element with a viewBox'),
    ),
  ),
});

export type Question = v.InferOutput<typeof questionSchema>;
export type Topic = v.InferOutput<typeof topicSchema>;
export type ExamSheet = v.InferOutput<typeof examSheetSchema>;
export type SoundElement = v.InferOutput<typeof soundElementSchema>;
export type LightCharacteristic = v.InferOutput<typeof lightCharacteristicSchema>;
export type WikiArticle = v.InferOutput<typeof wikiArticleSchema>;
export type ContentBundle = v.InferOutput<typeof contentBundleSchema>;

const identifiedRecordSchema = v.object({ id: v.string() });

/** Formats an issue as `questions[S-142].answers: message`, with the record's id in place of its array index. */
function formatIssue({ path, message }: v.GenericIssue): string {
  let location = 'bundle';
  for (const { key, value } of path ?? []) {
    const recordId = parseOrUndefined(identifiedRecordSchema, value)?.id;
    location += typeof key === 'number' ? `[${recordId ?? key}]` : `.${String(key)}`;
  }
  return `${location}: ${message}`;
}

/** Validates the structure and every reference. The thrown error lists each invalid record by id. */
export function parseContentBundle(value: unknown): ContentBundle {
  const result = v.safeParse(contentBundleSchema, value);
  const errors = result.success ? findIntegrityErrors(result.output) : result.issues.map(formatIssue);
  if (!result.success || errors.length > 0) {
    throw new Error(`Invalid content bundle:\n${errors.join('\n')}`);
  }
  return result.output;
}
