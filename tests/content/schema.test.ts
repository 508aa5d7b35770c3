import { loadBundledContent } from '@/content/bundledContent';
import { parseContentBundle } from '@/content/schema';

const bundle = loadBundledContent();

function replaceQuestion(changes) {
  return {
    ...bundle,
    questions: bundle.questions.map((question) => (question.id === 'S-142' ? { ...question, ...changes } : question)),
  };
}

describe('parseContentBundle', () => {
  it('accepts the built bundle', () => {
    expect(parseContentBundle(bundle)).toEqual(bundle);
  });

  it.each([
    [{ answers: ['a', 'b', 'c'] }, 'questions[S-142].answers'],
    [{ answers: ['a', 'b', 'c', 'a'] }, 'questions[S-142].answers: Expected distinct answers'],
    [{ correctIndex: 4 }, 'questions[S-142].correctIndex'],
    [{ explanation: ' ' }, 'questions[S-142].explanation'],
    [{ wikiId: 'missing' }, 'Question S-142: wikiId missing does not exist'],
    [{ imageRef: 'missing' }, 'Question S-142: imageRef missing does not exist'],
    [{ lightConfigId: 'missing' }, 'Question S-142: lightConfigId missing does not exist'],
    [{ id: 'S-141' }, 'Question S-141 occurs more than once'],
    [{ kind: 'basic' }, 'specific question S-142 does not exist'],
  ])('rejects a question with %j by id', (changes, expectedMessage) => {
    expect(() => parseContentBundle(replaceQuestion(changes))).toThrow(expectedMessage);
  });

  it('rejects a sheet with six basic questions', () => {
    const sheets = [{ ...bundle.sheets[0], basicIds: bundle.sheets[0].basicIds.slice(1) }];

    expect(() => parseContentBundle({ ...bundle, sheets })).toThrow('sheets[0].basicIds');
  });

  it('rejects an unknown schema version', () => {
    expect(() => parseContentBundle({ ...bundle, schemaVersion: 2 })).toThrow('bundle.schemaVersion');
  });
});
