import { expect, openApp, tapControl, test } from './support/fixtures';
import { completeFirstSheet, tapAnswer } from './support/questions';

async function startFirstSheet(page) {
  await tapControl(page, /^Bogen 1,/);
  await tapControl(page, 'Prüfung starten');
}

test.beforeEach(({ page }) => openApp(page, '/exams'));

test('acceptance check 5: passes with 5 basic and 18 specific answers', async ({ page }) => {
  await startFirstSheet(page);

  await completeFirstSheet(page, 5, 18);

  await expect(page.getByRole('heading', { name: 'Bestanden', exact: true })).toBeVisible();
});

test('acceptance check 6: fails with 4 basic and 23 specific answers', async ({ page }) => {
  await startFirstSheet(page);

  await completeFirstSheet(page, 4, 23);

  await expect(page.getByRole('heading', { name: 'Nicht bestanden' })).toBeVisible();
});

test('acceptance check 7: shows 23 questions and 50:00 without the basic part', async ({ page }) => {
  await tapControl(page, 'Ohne Basisfragen', 'radio');
  await tapControl(page, /^Bogen 1,/);
  await page.clock.setFixedTime(new Date());

  await tapControl(page, 'Prüfung starten');

  await expect(page.getByText(/Frage 1 von 23/)).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('50:00');
});

test('acceptance check 8: scores an attempt as expired when the app reopens after the limit', async ({ page }) => {
  await startFirstSheet(page);
  await tapAnswer(page, 'B-8', 0);
  await page.goto('about:blank');
  await page.clock.setSystemTime(Date.now() + 61 * 60_000);

  await page.goto('/');
  await tapControl(page, /^Dein Bogen ist ausgewertet/);

  await expect(page.getByRole('heading', { name: 'Bogen 1', exact: true })).toBeVisible();
  await expect(page.getByText('1 von 30 richtig · Zeit abgelaufen')).toBeVisible();
});

test('keeps the attempt after the back button', async ({ page }) => {
  await startFirstSheet(page);
  await tapAnswer(page, 'B-8', 0);

  await page.goBack();

  await expect(page.getByRole('button', { name: /^Bogen 1 fortsetzen, 1 von 30 beantwortet/ })).toBeVisible();
});
