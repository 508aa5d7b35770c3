import { mapValues, sortBy } from 'es-toolkit';

import { CONTENT_SCHEMA_VERSION, type ContentBundle, parseContentBundle } from '../../src/content/schema';
import { drawOverviewDiagrams, drawQuestionFigures } from '../figures';
import { lightConfigIdByQuestionNumber, scenarios } from '../scenarios';
import type { ArticleSource, ContentSources, QuestionSource } from './sources';

const LAST_BASIC_QUESTION_NUMBER = 72;
const MARKDOWN_IMAGE_PATTERN = /!\[[^\]]*\]\(([^)]+)\)/g;

function isBasicQuestion(questionNumber: number): boolean {
  return questionNumber <= LAST_BASIC_QUESTION_NUMBER;
}

function formatQuestionId(questionNumber: number): string {
  return `${isBasicQuestion(questionNumber) ? 'B' : 'S'}-${questionNumber}`;
}

function formatFigureRef(questionNumber: number | string): string {
  return `question-${questionNumber}`;
}

/** Both editions list the correct answer first. */
function selectWording(question: QuestionSource, { officialQuestions }: ContentSources): object {
  if (!officialQuestions) return { text: question.text, answers: [question.correct, ...question.distractors] };
  const officialQuestion = officialQuestions.find(({ number }) => number === question.number);
  if (!officialQuestion) {
    throw new Error(`Question ${formatQuestionId(question.number)} is missing from the official import`);
  }
  return { text: officialQuestion.text, answers: officialQuestion.answers };
}

function findScenarioLink(questionNumber: number): object {
  const lightConfigId = lightConfigIdByQuestionNumber[questionNumber];
  const scenario = scenarios.find(({ configurations }) => configurations.some(({ id }) => id === lightConfigId));
  return { scenarioId: scenario?.id, lightConfigId };
}

/** Hermes stores a string with any non-ASCII character at two bytes a character, so those become character references. */
function compactSvg(svg: string): string {
  return svg
    .trim()
    .replace(/>\s+</g, '><')
    .replace(/\P{ASCII}/gu, (character) => `&#${character.codePointAt(0)};`);
}

function buildArticle({ id, topicId, frontMatter, bodyMarkdown }: ArticleSource): object {
  const imageRefs = [...bodyMarkdown.matchAll(MARKDOWN_IMAGE_PATTERN)].map((match) => match[1]);
  return { ...frontMatter, id, topicId, bodyMarkdown, imageRefs };
}

/** Joins the authored sources with the generated figures and validates the result. */
export function buildBundle(sources: ContentSources): ContentBundle {
  const { contentVersion } = sources;
  const figures = drawQuestionFigures();
  const images = {
    ...Object.fromEntries(Object.entries(figures).map(([number, figure]) => [formatFigureRef(number), figure.svg])),
    ...drawOverviewDiagrams(),
    ...sources.diagrams,
  };
  const questions = sources.articles.flatMap((article) => article.questions.map((question) => ({ article, question })));

  return parseContentBundle({
    schemaVersion: CONTENT_SCHEMA_VERSION,
    contentVersion,
    edition: sources.officialQuestions ? 'official' : 'training',
    questions: sortBy(questions, [({ question }) => question.number]).map(({ article, question }) => ({
      id: formatQuestionId(question.number),
      kind: isBasicQuestion(question.number) ? 'basic' : 'specific',
      topicId: article.topicId,
      wikiId: article.id,
      ...selectWording(question, sources),
      correctIndex: 0,
      explanation: question.explanation,
      imageRef: question.number in figures ? formatFigureRef(question.number) : undefined,
      imageDescription: figures[question.number]?.description,
      soundSignal: question.soundSignal,
      ...findScenarioLink(question.number),
      contentVersion,
    })),
    topics: sources.topics.map(({ id, title }, order) => ({ id, title, order })),
    sheets: sources.sheets.map(({ number, basic, specific }) => ({
      number,
      basicIds: basic.map(formatQuestionId),
      specificIds: specific.map(formatQuestionId),
    })),
    wikiArticles: sources.articles.map(buildArticle),
    scenarios,
    images: mapValues(images, compactSvg),
  });
}
