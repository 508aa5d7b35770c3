import { NOW, seedAdvancedLearner } from './readiness.support';
import { expect, openApp, readStore, runPanelActions, tapControl, test } from './support/fixtures';

test.beforeEach(({ page }) => page.clock.setSystemTime(NOW));

test('a fresh install is below 1 %', async ({ page }) => {
  await openApp(page);
  await tapControl(page, /^Prüfungsreife/);

  await expect(page.getByRole('img', { name: 'Geschätzte Prüfungsreife: < 1 %' })).toBeVisible();
});

test('the sample progress shows a learner who is midway', async ({ page }) => {
  await openApp(page);
  await runPanelActions(page, 'Load sample progress');

  await expect(page.getByRole('button', { name: /^Prüfungsreife/ })).toHaveAccessibleName(/geschätzt [3-6]\d\s%$/);
});

test('an exam date from the settings starts the countdown on Home', async ({ page }) => {
  await openApp(page);
  await tapControl(page, 'Einstellungen');
  await tapControl(page, /^Prüfungstermin/);
  await tapControl(page, 'Nächster Monat');
  await tapControl(page, 'Samstag, 10. April 2027', 'radio');
  await tapControl(page, 'Zurück');

  await expect(page.getByText('Noch 31 Tage bis zur Prüfung')).toBeVisible();
  expect((await readStore(page, 'preferences')).examDate).toBe('2027-04-10');
});

test('the last exam result opens from the progress screen', async ({ page }) => {
  await seedAdvancedLearner(page);
  await openApp(page, '/progress');
  await tapControl(page, /^Zuletzt: Bogen 6/);

  await expect(page).toHaveURL('/exam/result/attempt-5');
});
