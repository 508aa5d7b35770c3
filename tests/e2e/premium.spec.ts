import { expect, openApp, runPanelActions, tapControl, test } from './support/fixtures';

const FREE_QUESTION_COUNT = 10;

test('acceptance check 4: the paywall follows the tenth answer, and the next day is free again', async ({ page }) => {
  await openApp(page, '/practice');
  for (let answerCount = 0; answerCount < FREE_QUESTION_COUNT; answerCount++) {
    await tapControl(page, /^A: /);
    await tapControl(page, 'Weiter');
  }
  await expect(page.getByRole('button', { name: 'Abonnieren' })).toBeVisible();

  await tapControl(page, 'Schließen');
  await runPanelActions(page, '+1 day');

  await expect(page.getByRole('button', { name: /^A: / })).toBeEnabled();
});

test('acceptance check 10: a purchase unlocks all 15 sheets in airplane mode', async ({ page }) => {
  await openApp(page, '/paywall');
  await tapControl(page, 'Abonnieren');
  await runPanelActions(page, 'Airplane mode');
  await page.goto('/exams');

  await expect(page.getByRole('button', { name: /^Bogen \d+, noch nicht geschrieben$/ })).toHaveCount(15);
});

test('a double tap on Abonnieren leaves the confirmation open', async ({ page }) => {
  await openApp(page, '/paywall');
  await page.getByRole('button', { name: 'Abonnieren' }).dblclick({ delay: 40 });

  await expect(page.getByRole('heading', { name: 'Premium ist aktiv' })).toBeVisible();
});
