import { fireEvent, screen } from '@testing-library/react-native';

import { chartworkStore } from '@/chartwork/hooks/useChartwork';

import { advanceTime, createLearnerServices, launchApp, pressButton, pressElement, restartApp } from '../support/app';

const CORRECT = [{ answerText: '1', isCorrect: true }];
const INCORRECT = [{ answerText: '1', isCorrect: false }];

/** The task of seed 1 begins with true course 086°, then compass course 075°. */
async function launchTask(attempt = {}, url = '/chartwork/task') {
  const services = createLearnerServices();
  services.storage.seedStore(chartworkStore, {
    attempt: { seed: 1, partIndex: 0, results: [], inputs: [], annotations: [], ...attempt },
  });
  return launchApp(url, services);
}

async function submitAnswer(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton('Prüfen');
}

it('starts a task for a free learner and draws the chart', async () => {
  await launchApp('/chartwork');
  await pressButton('Aufgabe starten');
  fireEvent(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: { width: 390, height: 420 } } });
  expect(screen.getByRole('img', { name: 'Übungskarte Jeldemündung' })).toBeOnTheScreen();
  expect(screen.getByText('1 / 9')).toBeOnTheScreen();
});

it('answers unreadable input with a hint and keeps the attempt', async () => {
  await launchTask();
  await submitAnswer('rwK in Grad', 'Ost');
  expect(screen.getByText(/Gib eine Gradzahl/)).toBeOnTheScreen();
  await submitAnswer('rwK in Grad', '86°');
  expect(screen.getByText('Richtig')).toBeOnTheScreen();
});

it('continues from the correct course after a mistake', async () => {
  await launchTask();
  await submitAnswer('rwK in Grad', '266');
  await pressButton('Weiter');
  expect(screen.getByText(/Dein rwK ist 086°/)).toBeOnTheScreen();
});

it('shows the conversion scheme after grading', async () => {
  await launchTask({ partIndex: 1, results: [CORRECT] });
  await submitAnswer('MgK in Grad', '97');
  expect(screen.getAllByText(/^(MgK|Abl|mwK|Mw|rwK|[+\d]+°)$/).map((text) => text.props.children)).toEqual([
    'MgK',
    '075°',
    'Abl',
    '+8°',
    'mwK',
    '083°',
    'Mw',
    '+3°',
    'rwK',
    '086°',
  ]);
});

it('keeps the solution on screen after a double tap on the submit button', async () => {
  await launchTask();
  fireEvent.changeText(screen.getByLabelText('rwK in Grad'), '86');
  await pressElement(screen.getByRole('button', { name: 'Prüfen' }), 100);
  await pressButton('Weiter');
  expect(screen.getByText('Lösungsweg')).toBeOnTheScreen();
});

it('restores the part, the score and the typed text after a restart', async () => {
  const services = await launchTask();
  await submitAnswer('rwK in Grad', '86');
  await pressButton('Weiter');
  fireEvent.changeText(screen.getByLabelText('MgK in Grad'), '07');
  await advanceTime(10);
  await restartApp(services, '/chartwork');
  await pressButton('Aufgabe fortsetzen');
  expect(screen.getByLabelText('MgK in Grad')).toHaveDisplayValue('07');
  expect(screen.getByLabelText('Bisher 1 von 1 richtig')).toBeOnTheScreen();
});

it.each([
  [7, 'Bestanden', 'Bisher 1 von 1 Aufgabe bestanden'],
  [6, 'Nicht bestanden', 'Bisher 0 von 1 Aufgabe bestanden'],
])('ends with %i correct parts as "%s"', async (correctCount, title, statistics) => {
  const results = Array.from({ length: 8 }, (_, index) => (index < correctCount ? CORRECT : INCORRECT));
  const services = await launchTask({ partIndex: 8, results });
  await pressButton('Weiß nicht');
  await pressButton('Zum Ergebnis');
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  await restartApp(services, '/chartwork');
  expect(screen.getByText(statistics)).toBeOnTheScreen();
});

it('opens the solution of a part from the result', async () => {
  await launchTask({ partIndex: 9, results: Array(9).fill(INCORRECT) });
  await pressButton('2. Kompasskurs, falsch');
  expect(screen.getByText('Lösung: 075°')).toBeOnTheScreen();
});

it('shows no solution for an ungraded part', async () => {
  await launchTask({}, '/chartwork/review/1');
  expect(screen.getByText('Diese Teilaufgabe gibt es nicht')).toBeOnTheScreen();
});

it('keeps a running task when the learner cancels a new one', async () => {
  await launchTask({ partIndex: 1, results: [CORRECT] }, '/chartwork');
  await pressButton('Neue Aufgabe');
  await pressButton('Abbrechen');
  expect(screen.getByText('Du bist bei Teil 2 von 9.')).toBeOnTheScreen();
});

it('ends a drill with a summary after six questions', async () => {
  await launchApp('/chartwork/drill/speed');
  for (let questionNumber = 1; questionNumber <= 6; questionNumber++) {
    await pressButton('Weiß nicht');
    await pressButton(questionNumber < 6 ? 'Weiter' : 'Zum Ergebnis');
  }
  expect(screen.getByRole('heading', { name: '0 von 6 richtig' })).toBeOnTheScreen();
});
