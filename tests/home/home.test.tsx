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
