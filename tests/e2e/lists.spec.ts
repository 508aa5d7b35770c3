import { loadBundledContent } from '@/content/bundledContent';
import { NEW_CARD } from '@/progress/cardBox';

import { expect, openApp, readStore, seedStore, tapControl, test } from './support/fixtures';

function seedCards(page, cards) {
  return seedStore(page, 'progress', { cards, dailyLogs: {}, appliedAttemptIds: [] });
}

/** Drags a finger to the left across the row. */
async function swipeLeft(page, row, distance) {
  const { x, y, width, height } = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    const touchPoints = [{ x: x + width - 20 - (distance * step) / 10, y: y + height / 2 }];
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
    await page.waitForTimeout(30);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance check 3: a wrong answer at level 2 appears in the wrong list at level 1', async ({ page }) => {
  const question = loadBundledContent().questions.find(({ id }) => id === 'B-8');
  await seedCards(page, { 'B-8': { ...NEW_CARD, level: 2 } });
  await openApp(page, '/practice?ids=B-8');

  await page.getByText(question.answers[1], { exact: true }).click();
  await tapControl(page, 'Schließen');
  await tapControl(page, /^Listen, /);
  await tapControl(page, 'Falsch (1)', 'radio');

  await expect(page.getByRole('button', { name: /^Frage 8, Stufe 1: / })).toBeVisible();
});

test.describe('swiping a row', () => {
  const getRow = (page) => page.getByRole('button', { name: /^Frage 8, Stufe 2: / });

  test.beforeEach(async ({ page }) => {
    await seedCards(page, { 'B-8': { ...NEW_CARD, level: 2, inWrongList: true } });
    await openApp(page, '/lists?list=wrong');
    await expect(getRow(page)).toBeEnabled();
  });

  test('removes it until the removal is undone', async ({ page }) => {
    await swipeLeft(page, getRow(page), 220);
    await expect(page.getByRole('heading', { name: 'Noch keine Fehler' })).toBeVisible();
    await expect.poll(async () => (await readStore(page, 'progress')).cards['B-8'].inWrongList).toBe(false);

    await tapControl(page, 'Rückgängig');

    await expect(getRow(page)).toBeInViewport({ ratio: 1 });
  });

  test('by a short distance neither removes nor opens it', async ({ page }) => {
    await swipeLeft(page, getRow(page), 40);
    await page.waitForTimeout(1000);

    await expect(getRow(page)).toBeVisible();
  });
});
