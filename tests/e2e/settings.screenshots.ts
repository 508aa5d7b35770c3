import { captureScreen } from './support/captureScreen';
import { openApp, runPanelActions, tapControl, test } from './support/fixtures';

test('settings', async ({ page }) => {
  await openApp(page, '/settings', { reminderEnabled: true });
  await captureScreen(page, 'settings');
  await tapControl(page, /^Uhrzeit/);
  await captureScreen(page, 'settings-reminder-time');
  await tapControl(page, 'Fertig');
  await tapControl(page, 'Lernstand zurücksetzen');
  await captureScreen(page, 'settings-reset');
  await tapControl(page, 'Lernstand löschen');
  await captureScreen(page, 'settings-about');
});

test('settings with premium and without notification permission', async ({ page }) => {
  await openApp(page, '/settings');
  await runPanelActions(page, 'Grant premium', 'Deny notifications');
  await tapControl(page, 'Erinnerung', 'switch');
  await captureScreen(page, 'settings-premium-reminder-denied');
});

for (const name of ['imprint', 'privacy', 'terms', 'sources']) {
  test(name, async ({ page }) => {
    await openApp(page, `/settings/${name}`);
    await captureScreen(page, `settings-${name}`);
  });
}
