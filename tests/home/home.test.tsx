import { act, screen } from '@testing-library/react-native';

import { createLearnerServices, launchApp, pressButton } from '../support/app';

async function launchWithTodaysAnswers(isPremium = false) {
  const progress = { dailyLogs: { '2027-03-10': { answeredCount: 7, freeAnsweredCount: 4 } } };
  return launchApp('/', createLearnerServices({ isPremium, progress }));
}

it('shows the answered count against the daily goal', async () => {
  await launchWithTodaysAnswers();

  expect(screen.getByLabelText('Heute 7 von 20 Fragen beantwortet')).toBeOnTheScreen();
});

it('shows the remaining free quota', async () => {
  await launchWithTodaysAnswers();

  expect(screen.getByText('Noch 6 Gratisfragen heute')).toBeOnTheScreen();
});

it('shows no free quota with premium', async () => {
  await launchWithTodaysAnswers(true);

  expect(screen.queryByText(/Gratisfrage/)).toBeNull();
});

it('removes the offline badge when connectivity returns', async () => {
  const { network } = await launchApp();
  await act(async () => network.setOnline(false));
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  await act(async () => network.setOnline(true));

  expect(screen.queryByText('Offline')).toBeNull();
});

it.each([
  ['Üben', '/topics'],
  ['Schwachstellen', '/practice?mode=weakSpots'],
  ['Prüfung', '/exams'],
  ['Listen', '/lists'],
  ['Wiki', '/wiki'],
  ['Suche', '/paywall?reason=search'],
])('opens from the tile "%s" the route %s for a free learner', async (title, expectedUrl) => {
  await launchApp();
  await pressButton(new RegExp(`^${title}, `));

  expect(screen).toHavePathnameWithParams(expectedUrl);
});

it.each([
  ['above', '2027-03-24', [/^Noch 14 Tage/, /^Schwachstellen/]],
  ['below', '2027-03-25', [/^Schwachstellen/, /^Noch 15 Tage/]],
])('shows the study plan %s the tiles for an exam on %s', async (_position, examDate, expectedLabels) => {
  await launchApp('/', createLearnerServices({ preferences: { examDate } }));

  const buttons = screen.getAllByRole('button', { name: /^(Noch \d+ Tage|Schwachstellen)/ });

  expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(expectedLabels.map(expect.stringMatching));
});

it('shows an answer in a tab that was preloaded before it', async () => {
  await launchApp();
  await pressButton('Jetzt loslegen');
  await pressButton(/^A: /);
  await pressButton('Schließen');

  await pressButton(/^Üben, /);

  expect(screen.getByRole('button', { name: /1 auf Stufe 1/ })).toBeEnabled();
});
