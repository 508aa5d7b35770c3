import { captureScreen } from './support/captureScreen';
import { runPanelActions, tapControl, test } from './support/fixtures';

test('reminder step', async ({ page }) => {
  await page.goto('/');
  for (const label of ['Los geht’s', 'Weiter', 'Weiter', 'Noch kein Termin']) await tapControl(page, label);
  await captureScreen(page, 'onboarding-reminder');
  await runPanelActions(page, 'Deny notifications');
  await tapControl(page, 'Erinnere mich');
  await captureScreen(page, 'onboarding-reminder-denied');
});
