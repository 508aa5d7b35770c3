import { expect, openApp, runPanelActions, tapControl, test } from './support/fixtures';

test('acceptance check 11: a denied permission turns the reminder off with a hint', async ({ page }) => {
  await openApp(page, '/settings');
  await runPanelActions(page, 'Deny notifications');
  await tapControl(page, 'Erinnerung', 'switch');

  await expect(page.getByRole('switch', { name: 'Erinnerung' })).not.toBeChecked();
  await expect(page.getByText('Mitteilungen sind aus')).toBeVisible();
});

test('a tap on the reminder opens practice', async ({ page }) => {
  await openApp(page);
  await runPanelActions(page, 'Tap reminder');

  await expect(page.getByRole('button', { name: /^A: / })).toBeVisible();
});
