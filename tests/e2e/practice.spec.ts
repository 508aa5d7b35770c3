import { createCard } from '../support/cards';
import { expect, openApp, readStore, seedStore, tapControl, test } from './support/fixtures';
import { emulateFontScale } from './support/fontScale';
import { completeOnboarding } from './support/onboarding';
import { tapAnswer } from './support/questions';

test('acceptance check 1: a fresh install shows a question with four answers while offline', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await page.getByRole('heading', { name: 'Seeklar' }).waitFor();
  await context.setOffline(true);
  await completeOnboarding(page);

  await tapControl(page, 'Jetzt loslegen');

  await expect(page.getByRole('button', { name: /^[A-D]: / })).toHaveCount(4);
});

test('acceptance check 2: a correct answer raises a new card and updates the topic bar', async ({ page }) => {
  await openApp(page, '/practice?ids=S-261');

  await tapAnswer(page, 'S-261', 0);
  await tapControl(page, 'Schließen');
  await tapControl(page, 'Üben', 'tab');

  await expect(page.getByRole('button', { name: /^Wetter, 2\s%.*1 auf Stufe 1, 11 neu/ })).toBeVisible();
});

test('an answer survives a restart', async ({ page }) => {
  await seedStore(page, 'progress', {
    cards: { 'B-8': createCard({ level: 2 }) },
    dailyLogs: {},
    appliedAttemptIds: [],
  });
  await openApp(page, '/practice?ids=B-8');
  await tapAnswer(page, 'B-8', 0);

  await page.goto('/');

  await expect(page.getByText('1 von 285 sicher')).toBeVisible();
});

test('a double tap on "Weiter" leaves the next question unanswered', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/practice?ids=B-8,S-201');
  await tapAnswer(page, 'B-8', 0);

  await page.getByRole('button', { name: 'Weiter', exact: true }).dblclick();

  await expect(page.getByText('2 / 2')).toBeVisible();
  expect(Object.keys((await readStore(page, 'progress')).cards)).toEqual(['B-8']);
});

for (const questionId of ['S-78', 'S-118', 'S-171']) {
  test(`question ${questionId} is answerable at 320 points and 200 % text`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page, `/practice?ids=${questionId}`);
    await emulateFontScale(page, 2);

    await tapControl(page, /^D: /);
    await emulateFontScale(page, 2);

    await expect(page.getByRole('button', { name: 'Weiter', exact: true })).toBeInViewport({ ratio: 1 });
    await page.getByRole('heading').scrollIntoViewIfNeeded();
    await expect(page.getByRole('heading')).toBeInViewport();
  });
}

test('a correct last answer stays clear of the feedback', async ({ page }) => {
  // A random number near 0 shuffles the correct answer into the last position.
  await page.addInitScript(() => {
    const getRandomNumber = Math.random;
    Math.random = () => getRandomNumber() / 1000;
  });
  await openApp(page, '/practice?ids=S-103');

  await tapControl(page, /^D: /);

  await expect(page.getByText('Richtig', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^D: .*Richtige Antwort\.$/ })).toBeInViewport({ ratio: 0.95 });
});

test('the correct answer scrolls into view after a mistake', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/practice?ids=S-201');

  await tapAnswer(page, 'S-201', 1);

  await expect(page.getByRole('button', { name: /Richtige Antwort\.$/ })).toBeInViewport({ ratio: 0.95 });
});
