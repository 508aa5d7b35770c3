import { getDayKey, NOW, seedAdvancedLearner } from './readiness.support';
import { captureScreen } from './support/captureScreen';
import { openApp, runPanelActions, tapControl, test } from './support/fixtures';

/** Captures with `locator` scrolled to the top or, near the end of the screen, as far as it goes. */
async function captureSection(page, locator, name) {
  await page.setViewportSize({ width: 320, height: 568 });
  await locator.evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

test.beforeEach(({ page }) => page.clock.setSystemTime(NOW));

test('first day', async ({ page }) => {
  await openApp(page, '/progress');
  await captureScreen(page, 'progress-first-day');
  await captureSection(page, page.getByText('Die letzten 30 Tage'), 'progress-first-day-charts');
  await tapControl(page, /^Prüfungstermin/);
  await captureScreen(page, 'exam-date-calendar');
});

test('progress', async ({ page }) => {
  await seedAdvancedLearner(page);
  await openApp(page, '/progress', { examDate: getDayKey(12) });
  await runPanelActions(page, 'Grant premium');
  await captureScreen(page, 'progress');
  await captureSection(page, page.getByText('Erwartete Punkte'), 'progress-parts');
  await captureSection(page, page.getByText('Die letzten 30 Tage'), 'progress-charts');
});

for (const [name, daysToExam] of Object.entries({ 'free-quota': 12, today: 0, past: -2 })) {
  test(`study plan: ${name}`, async ({ page }) => {
    await seedAdvancedLearner(page);
    await openApp(page, '/', { examDate: getDayKey(daysToExam) });
    await captureSection(page, page.getByRole('button', { name: /^Prüfungsreife/ }), `home-plan-${name}`);
  });
}

test('onboarding', async ({ page }) => {
  await page.goto('/');
  for (const label of ['Los geht’s', 'Weiter', 'Weiter']) await tapControl(page, label);
  await captureScreen(page, 'onboarding-exam-date');
  await tapControl(page, 'Samstag, 27. März 2027', 'radio');
  await captureScreen(page, 'onboarding-exam-date-selected');
});
