import { screen } from '@testing-library/react-native';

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
import { createFinishedAttempt } from '../support/attempts';
import { createTestServices } from '../support/testServices';
import { answerCurrentQuestion, basicIds, skipMinutes, startSheet } from './examSteps';

function getOptionLabels() {
  return screen.getAllByRole('button', { name: /^[A-D]: / }).map((option) => option.props.accessibilityLabel);
}

describe('exam picker', () => {
  it('marks the sheet of the running attempt', async () => {
    await startSheet();

    await pressButton('Schließen');

    expect(screen.getByRole('button', { name: 'Bogen 1, läuft' })).toBeOnTheScreen();
  });

  it('shows the best result of a sheet', async () => {
    const services = createLearnerServices();
    const laterAttempt = createFinishedAttempt({ id: 'attempt-2', specificCorrect: 10, passed: false });
    services.storage.seedStore(examHistoryStore, { attempts: [createFinishedAttempt(), laterAttempt] });
    await launchApp('/exams', services);

    expect(screen.getByRole('button', { name: 'Bogen 1, Bestanden, 25 von 30' })).toBeOnTheScreen();
  });

  it('opens the paywall for a locked sheet', async () => {
    await launchApp('/exams');
    await pressButton(/^Bogen 2,/);

    expect(screen).toHavePathnameWithParams('/paywall?reason=sheet');
  });

  it('links the empty history to sheet 1', async () => {
    await launchApp('/exams');
    await pressButton('Mit Bogen 1 starten');

    expect(screen).toHavePathname('/exam/sheet/1');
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

    expect(screen.getByRole('heading', { name: 'Bogen 1' })).toBeOnTheScreen();
    expect(screen.getByText('1 von 30 richtig · Zeit abgelaufen')).toBeOnTheScreen();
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

describe('moving between questions', () => {
  it('offers only the four answers of the current question', async () => {
    await startSheet();

    await pressButton('Weiter');

    expect(screen.getByText(/Frage 2 von 30/)).toBeOnTheScreen();
    expect(getOptionLabels()).toHaveLength(4);
  });

  it('ignores a press on an answer of the prepared next question', async () => {
    await startSheet();
    const [, nextOption] = screen.getAllByLabelText(/^A: /, { includeHiddenElements: true });

    await pressElement(nextOption);

    expect(screen.queryByLabelText(/Ausgewählt\.$/, { includeHiddenElements: true })).toBeNull();
  });

  it('stops a sound signal on the way to the previous question', async () => {
    await startSheet();
    await pressButton('Weiter');
    await pressButton(/^Signal anhören/);

    await pressButton('Vorige Frage');
    await pressButton('Weiter');

    expect(screen.getByRole('button', { name: /^Signal anhören/ })).toBeOnTheScreen();
  });
});
