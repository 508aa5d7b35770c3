import { addMinutes } from 'date-fns';
import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { startApplication } from '@/bootstrap/startApplication';
import { loadBundledContent } from '@/content/bundledContent';
import { getContent } from '@/content/hooks/useContent';
import {
  getExamSession,
  selectExamAnswer,
  showExamQuestion,
  startAttempt,
  submitAttempt,
} from '@/exam/hooks/useExamSession';
import { getProgress, recordPracticeAnswer } from '@/progress/hooks/useProgress';
import { resetProgress } from '@/settings/resetProgress';
import { storageStatus } from '@/storage/storageStatus';

import { publishBundle } from '../feedback/support/mockBackend';
import { createTestServices } from '../support/testServices';

const WRONG_INDEX = 1;
const bundle = loadBundledContent();
/** Not on sheet 1, so a content update may remove it. */
const REMOVABLE_ID = 'B-1';

/** Every answer is wrong, so the sum of wrongCount is the number of answers that the cards include. */
function countCardAnswers() {
  return sumBy(Object.values(getProgress().cards), (card) => card.wrongCount);
}

/** The answers on cards, in the running attempt and in submissions that have not reached the cards. */
function countHeldAnswers() {
  const { runningAttempt, pendingSubmissions } = getExamSession();
  const unappliedSubmissions = pendingSubmissions.filter(
    ({ attempt }) => !getProgress().appliedAttemptIds.includes(attempt.id),
  );
  return (
    countCardAnswers() +
    (runningAttempt?.items.filter((item) => item.selectedIndex !== null).length ?? 0) +
    sumBy(unappliedSubmissions, (submission) => submission.gradedAnswers.length)
  );
}

/** `expectedCount` holds in memory. After a kill the count lies between `minStoredCount` and `maxStoredCount`. */
function addAnswerToModel(model) {
  model.expectedCount++;
  model.maxStoredCount++;
}

const OPERATIONS = {
  answerPractice({ services, model }, value) {
    const questionId = value % 2 === 0 ? REMOVABLE_ID : bundle.sheets[0].basicIds[value];
    recordPracticeAnswer({ questionId, isCorrect: false }, true, services.clock.getCurrentTime());
    addAnswerToModel(model);
  },
  answerExam({ services, model }, itemIndex) {
    startAttempt(getContent().sheets[0], 'full', services);
    const isNewAnswer = getExamSession().runningAttempt.items[itemIndex].selectedIndex === null;
    showExamQuestion(itemIndex);
    selectExamAnswer(WRONG_INDEX, services);
    if (isNewAnswer) addAnswerToModel(model);
  },
  submitExam: ({ services }) => submitAttempt(services),
  changeClock: ({ services }, value) =>
    services.clock.setTime(addMinutes(services.clock.getCurrentTime(), [-1500, -30, 20, 61, 1500][value])),
  async updateContent({ services }, value) {
    const contentVersion = getContent().contentVersion + 1;
    const questions = bundle.questions.filter(({ id }) => value % 2 === 0 || id !== REMOVABLE_ID);
    publishBundle(services.backend, { ...bundle, contentVersion, questions, sheets: [bundle.sheets[0]] });
    services.network.setOnline(false);
    await jest.advanceTimersByTimeAsync(0);
    services.network.setOnline(true);
  },
  reset({ services, model }) {
    resetProgress(services);
    Object.assign(model, { expectedCount: 0, minStoredCount: 0 });
  },
  failWritesAfter({ services }, writeCount) {
    let remainingWrites = writeCount;
    services.storage.shouldFailWrite = () => remainingWrites-- <= 0;
  },
  repairStorage({ services }) {
    services.storage.shouldFailWrite = () => false;
  },
  async restart(application) {
    const { services, model } = application;
    application.stop();
    application.stop = await startApplication(services);
    expect(countHeldAnswers()).toBeGreaterThanOrEqual(model.minStoredCount);
    expect(countHeldAnswers()).toBeLessThanOrEqual(model.maxStoredCount);
    model.expectedCount = countHeldAnswers();
  },
};

const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(4));

async function runSteps(steps) {
  const services = createTestServices();
  const model = { expectedCount: 0, minStoredCount: 0, maxStoredCount: 0 };
  const application = { services, model, stop: await startApplication(services) };
  try {
    for (const [operationName, value] of [...steps, ['repairStorage'], ['submitExam'], ['restart']]) {
      await OPERATIONS[operationName](application, value);
      await jest.advanceTimersByTimeAsync(2500);

      expect(countHeldAnswers()).toBe(model.expectedCount);
      expect(sumBy(Object.values(getProgress().dailyLogs), (log) => log.answeredCount)).toBe(countCardAnswers());
      if (!storageStatus.hasWriteError) model.minStoredCount = model.maxStoredCount = model.expectedCount;
    }
    expect(countCardAnswers()).toBe(model.expectedCount);
  } finally {
    application.stop();
  }
}

beforeAll(() => jest.useFakeTimers());

it('neither loses a stored answer nor counts one twice in any sequence of operations', async () => {
  await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }), runSteps), {
    seed: 1,
    numRuns: 100,
  });
});

it('keeps later answers of an attempt whose submission was not stored', async () => {
  await runSteps([
    ['answerExam', 0],
    ['failWritesAfter', 0],
    ['answerPractice', 0],
    ['submitExam'],
    ['failWritesAfter', 1],
    ['restart'],
    ['repairStorage'],
    ['answerExam', 1],
  ]);
});
