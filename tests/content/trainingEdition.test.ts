import { countBy, uniq } from 'es-toolkit';

import { buildBundle } from '../../content/build/buildBundle';
import { readContentSources } from '../../content/build/sources';

const sources = { ...readContentSources('content'), officialQuestions: undefined };
const { questions, sheets, topics, wikiArticles, images, edition } = buildBundle(sources);

function listIds(records) {
  return records.map((record) => record.id);
}

function countWords(markdown) {
  return markdown.replace(/!\[.*\]\(.*\)/g, '').match(/[\p{L}\d]\S*/gu).length;
}

function countSentences(text) {
  return [...new Intl.Segmenter('de', { granularity: 'sentence' }).segment(text)].length;
}

describe('training edition', () => {
  it('is the edition without an import', () => {
    expect(edition).toBe('training');
  });

  it('has 72 basic and 213 specific questions', () => {
    expect(countBy(questions, (question) => question.kind)).toEqual({ basic: 72, specific: 213 });
  });

  it('has questions in seven topics', () => {
    expect(uniq(questions.map((question) => question.topicId)).sort()).toEqual(listIds(topics).sort());
    expect(topics).toHaveLength(7);
  });

  it('covers all questions with 15 sheets', () => {
    expect(sheets).toHaveLength(15);
    expect(uniq(sheets.flatMap((sheet) => [...sheet.basicIds, ...sheet.specificIds]))).toHaveLength(285);
  });

  it('has 79 figures, each with a description', () => {
    expect(questions.filter((question) => question.imageRef && question.imageDescription)).toHaveLength(79);
  });

  it('gives every question its own explanation', () => {
    expect(uniq(questions.map((question) => question.explanation))).toHaveLength(285);
  });

  it('keeps every explanation within two sentences', () => {
    expect(listIds(questions.filter(({ explanation }) => countSentences(explanation) > 2))).toEqual([]);
  });

  it('has the longest answer as the correct one in at most 35 % of the questions', () => {
    const revealingQuestions = questions.filter(({ answers }) =>
      answers.every((answer) => answer.length <= answers[0].length),
    );

    expect(revealingQuestions.length / questions.length).toBeLessThanOrEqual(0.35);
  });

  it('links every question to an article with a diagram and a mnemonic', () => {
    const completeArticleIds = listIds(
      wikiArticles.filter(({ imageRefs, mnemonic }) => images[imageRefs[0]] && mnemonic),
    );

    expect(listIds(questions.filter((question) => !completeArticleIds.includes(question.wikiId)))).toEqual([]);
  });

  it('keeps every article between 150 and 450 words', () => {
    expect(
      listIds(
        wikiArticles.filter(({ bodyMarkdown }) => countWords(bodyMarkdown) < 150 || countWords(bodyMarkdown) > 450),
      ),
    ).toEqual([]);
  });
});

describe('official edition', () => {
  const officialQuestions = questions.map((_question, index) => ({
    number: index + 1,
    text: `Text ${index + 1}`,
    answers: ['a', 'b', 'c', 'd'],
  }));

  it('differs only in question and answer text', () => {
    const bundle = buildBundle({ ...sources, officialQuestions });

    expect(bundle.edition).toBe('official');
    expect(bundle.questions[200]).toEqual({ ...questions[200], text: 'Text 201', answers: ['a', 'b', 'c', 'd'] });
  });

  it('names a question that the import lacks', () => {
    expect(() => buildBundle({ ...sources, officialQuestions: officialQuestions.slice(0, -1) })).toThrow(
      'Question S-285 is missing',
    );
  });
});
