import { screen } from '@testing-library/react-native';

import { examHistoryStore } from '@/progress/hooks/useExamHistory';
import { progressStore } from '@/progress/hooks/useProgress';

import { killApp, launchApp, pressButton, pressElement, restartApp } from '../support/app';
import { getQuestion } from '../support/questions';
import { answerCurrentQuestion, basicIds, skipMinutes, specificIds, startSheet, submitSheet } from './examSteps';

/** Answers the first `correctCount` questions correctly and the others wrongly. */
async function answerPart(questionIds, correctCount) {
  for (const [index, questionId] of questionIds.entries()) {
    await answerCurrentQuestion(questionId, index < correctCount ? 0 : 1);
    if (questionId !== specificIds.at(-1)) await pressElement(screen.getByText('Weiter'));
  }
}

async function completeSheet(basicCorrect, specificCorrect) {
  await startSheet();
  await answerPart(basicIds, basicCorrect);
  await answerPart(specificIds, specificCorrect);
  await submitSheet();
}

describe('exam scoring', () => {
  it('acceptance check 5: passes with 5 basic and 18 specific answers', async () => {
    await completeSheet(5, 18);

    expect(screen.getByRole('heading', { name: 'Bestanden' })).toBeOnTheScreen();
  });

  it('acceptance check 6: fails with 4 basic and 23 specific answers', async () => {
    await completeSheet(4, 23);

    expect(screen.getByRole('heading', { name: 'Nicht bestanden' })).toBeOnTheScreen();
    expect(screen.getByText('Dir fehlt 1 Punkt bei den Basisfragen.')).toBeOnTheScreen();
  });

  it('fails with 7 basic and 17 specific answers', async () => {
    await completeSheet(7, 17);

    expect(screen.getByText('Dir fehlt 1 Punkt bei den spezifischen Fragen.')).toBeOnTheScreen();
  });
});

describe('exam result', () => {
  async function submitOneWrongAnswer() {
    const services = await startSheet();
    await answerCurrentQuestion(basicIds[0], 1);
    await submitSheet();
    return services;
  }

  it('changes only the cards of answered questions', async () => {
    const { storage } = await submitOneWrongAnswer();

    expect(storage.readStore(progressStore).cards).toEqual({
      'B-8': expect.objectContaining({ level: 1, inWrongList: true }),
    });
  });

  it('counts answers toward the daily goal and not toward the free quota', async () => {
    const { storage } = await submitOneWrongAnswer();

    expect(storage.readStore(progressStore).dailyLogs).toEqual({
      '2027-03-10': { answeredCount: 1, freeAnsweredCount: 0 },
    });
  });

  it('reviews the learner’s answer', async () => {
    await submitOneWrongAnswer();

    expect(screen.getByText(`Deine Antwort: ${getQuestion('B-8').answers[1]}`)).toBeOnTheScreen();
  });

  it('practises the mistakes with one tap', async () => {
    await submitOneWrongAnswer();

    await pressButton('30 Fehler üben');

    expect(screen.getByText('Frage 8 · Grundlagen')).toBeOnTheScreen();
  });

  it('reopens a past result from the history', async () => {
    await restartApp(await submitOneWrongAnswer(), '/exams');

    await pressButton(/^Bogen 1 · Nicht bestanden/);

    expect(screen.getByRole('heading', { name: 'Bogen 1' })).toBeOnTheScreen();
    expect(screen.getByText(/^0 von 30 richtig/)).toBeOnTheScreen();
  });

  // A submission writes the session, the history, the progress and the session again.
  it.each([0, 1, 2, 3])('applies a submission once when storage fails after %i writes', async (writeCount) => {
    const services = await startSheet();
    await answerCurrentQuestion(basicIds[0]);
    let remainingWrites = writeCount;
    services.storage.shouldFailWrite = () => remainingWrites-- <= 0;
    await submitSheet();
    expect(screen.getByText('Speichern fehlgeschlagen')).toBeOnTheScreen();
    killApp();
    services.storage.shouldFailWrite = () => false;
    skipMinutes(services, 60);

    await launchApp('/', services);

    const { cards, dailyLogs } = services.storage.readStore(progressStore);
    expect([cards['B-8'].correctStreak, dailyLogs['2027-03-10'].answeredCount]).toEqual([1, 1]);
    expect(services.storage.readStore(examHistoryStore).attempts).toHaveLength(1);
  });

  it.each([
    ['/exam/sheet/16', 'Diesen Bogen gibt es nicht'],
    ['/exam/sheet/abc', 'Diesen Bogen gibt es nicht'],
    ['/exam/result/unknown', 'Dieses Ergebnis gibt es nicht'],
  ])('shows a message for the link %s', async (url, message) => {
    await launchApp(url);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
