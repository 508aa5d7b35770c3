import { screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';

import { loadBundledContent } from '@/content/bundledContent';
import { examSessionStore } from '@/exam/hooks/useExamSession';
import { examHistoryStore } from '@/progress/hooks/useExamHistory';
import { progressStore } from '@/progress/hooks/useProgress';

import {
  advanceTime,
  createLearnerServices,
  killApp,
  launchApp,
  pressButton,
  pressElement,
  restartApp,
} from '../support/app';
import { getAnswerButton, getQuestion } from '../support/questions';
import { createTestServices } from '../support/testServices';

const { basicIds, specificIds } = loadBundledContent().sheets[0];

async function startSheet(services = createLearnerServices()) {
  await launchApp('/exams', services);
  await pressButton(/^Bogen 1,/);
  await pressButton('Prüfung starten');
  return services;
}

async function answerCurrentQuestion(questionId, answerIndex = 0) {
  await pressElement(getAnswerButton(getQuestion(questionId), answerIndex));
}

/** Answers the first `correctCount` questions correctly and the others wrongly. */
async function answerPart(questionIds, correctCount) {
  for (const [index, questionId] of questionIds.entries()) {
    await answerCurrentQuestion(questionId, index < correctCount ? 0 : 1);
    if (questionId !== specificIds.at(-1)) await pressElement(screen.getByText('Weiter'));
  }
}

async function submitSheet() {
  await pressButton('Abgeben');
  await pressButton('Jetzt abgeben');
}

async function completeSheet(basicCorrect, specificCorrect) {
  await startSheet();
  await answerPart(basicIds, basicCorrect);
  await answerPart(specificIds, specificCorrect);
  await submitSheet();
}

function skipMinutes(services, minuteCount) {
  services.clock.setTime(addMinutes(services.clock.getCurrentTime(), minuteCount));
}

function getOptionLabels() {
  return screen.getAllByRole('button', { name: /^[A-D]: / }).map((option) => option.props.accessibilityLabel);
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

describe('exam run', () => {
  it('acceptance check 7: shows 23 questions and 50:00 without the basic part', async () => {
    await launchApp('/exams');
    await pressButton('Ohne Basisfragen', 'radio');
    await pressButton(/^Bogen 1,/);

    await pressButton('Prüfung starten');

    expect(screen.getByText(/Frage 1 von 23/)).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('50:00');
  });

  it('acceptance check 8: scores an attempt as expired when the app reopens after the limit', async () => {
    const services = await startSheet();
    await answerCurrentQuestion(basicIds[0]);
    killApp();
    skipMinutes(services, 61);

    await launchApp('/', services);
    await pressButton(/^Dein Bogen ist ausgewertet/);

    expect(screen.getByText('Bogen 1 · 1 von 30 richtig · Zeit abgelaufen')).toBeOnTheScreen();
    expect(services.storage.readStore(examHistoryStore).attempts).toMatchObject([{ status: 'expired', passed: false }]);
  });

  it('defaults to the variant without the basic part for a holder of the inland licence', async () => {
    await launchApp('/exams', createLearnerServices({ preferences: { holdsInlandLicence: true } }));

    expect(screen.getByRole('radio', { name: 'Ohne Basisfragen' })).toBeChecked();
  });

  it('resumes with the same question, answer order, answer and deadline after a restart', async () => {
    const services = await startSheet();
    await pressButton('Weiter');
    await answerCurrentQuestion(basicIds[1], 2);
    const optionLabels = getOptionLabels();
    skipMinutes(services, 10);

    await restartApp(services);
    await pressButton(/^Bogen 1 fortsetzen/);

    expect(getOptionLabels()).toEqual(optionLabels);
    expect(screen.getByRole('timer')).toHaveTextContent(/49:5\d/);
  });

  it('resumes a premium sheet after premium has lapsed', async () => {
    const services = await launchApp('/exam/sheet/2', createLearnerServices({ isPremium: true }));
    await pressButton('Prüfung starten');
    const { storage } = services;
    storage.items.delete('seeklar.entitlement');

    await restartApp(createTestServices({ storage, clock: services.clock }), '/exams');
    await pressButton(/^Bogen 2 fortsetzen/);

    expect(screen.getByText(/^Bogen 2 · Frage 1 von 30/)).toBeOnTheScreen();
  });

  it('changes no card before submission', async () => {
    const services = await startSheet();

    await answerCurrentQuestion(basicIds[0]);

    expect(services.storage.readStore(progressStore).cards).toEqual({});
  });

  it('keeps only the last of two answers to a question', async () => {
    const services = await startSheet();

    await answerCurrentQuestion(basicIds[0], 0);
    await answerCurrentQuestion(basicIds[0], 3);

    expect(services.storage.readStore(examSessionStore).runningAttempt.items[0].selectedIndex).toBe(3);
  });

  it('moves one question for a double tap on "Weiter"', async () => {
    await startSheet();

    await pressElement(screen.getByText('Weiter'), 120);
    await pressElement(screen.getByText('Weiter'));

    expect(screen.getByText(/Frage 2 von 30/)).toBeOnTheScreen();
  });

  it('jumps to a question from the navigator', async () => {
    await startSheet();

    await pressButton('Übersicht');
    await pressButton('Frage 12, offen');

    expect(screen.getByText(/Frage 12 von 30/)).toBeOnTheScreen();
  });

  it('names the unanswered count before submission', async () => {
    await startSheet();
    await answerCurrentQuestion(basicIds[0]);

    await pressButton('Abgeben');

    expect(screen.getByText('29 Fragen sind noch offen und zählen als falsch.')).toBeOnTheScreen();
  });

  it('warns in the last five minutes', async () => {
    const services = await startSheet();

    skipMinutes(services, 55);
    await advanceTime(500);

    expect(screen.getByRole('timer', { name: /^Nur noch/ })).toBeOnTheScreen();
  });

  it('opens the result at 0:00', async () => {
    const services = await startSheet();

    skipMinutes(services, 60);
    await advanceTime(1000);

    expect(screen.getByText(/Zeit abgelaufen/)).toBeOnTheScreen();
  });

  it('submits at 0:00 while another screen is open', async () => {
    const services = await startSheet();
    await pressButton('Schließen');

    skipMinutes(services, 60);
    await advanceTime(1000);

    expect(services.storage.readStore(examHistoryStore).attempts).toMatchObject([{ status: 'expired' }]);
  });

  it('rejects an answer after the deadline', async () => {
    const services = await startSheet();

    skipMinutes(services, 60);
    await answerCurrentQuestion(basicIds[0]);

    expect(services.storage.readStore(examHistoryStore).attempts[0].basicCorrect).toBe(0);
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

    expect(screen.getByText(/^Bogen 1 · 0 von 30 richtig/)).toBeOnTheScreen();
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
