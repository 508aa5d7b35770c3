import { test } from '../server/support/fakeBackendFixture';
import { expect, openApp, runPanelActions, tapControl } from './support/fixtures';

const FEEDBACK_TEXT = 'Die Tonne müsste grün sein.';

test('acceptance check 12: offline feedback survives a restart and is sent after reconnecting', async ({
  page,
  getBackendState,
}) => {
  await openApp(page, '/feedback?questionId=S-142');
  await runPanelActions(page, 'Airplane mode');
  await page.getByLabel('Deine Nachricht').fill(FEEDBACK_TEXT);
  await tapControl(page, 'Senden');
  await page.reload();
  await expect(page.getByText('Wartet auf Verbindung')).toBeVisible();
  expect((await getBackendState()).feedback).toEqual([]);

  await runPanelActions(page, 'Airplane mode');

  await expect(page.getByText('Gesendet', { exact: true })).toBeVisible();
  expect((await getBackendState()).feedback).toMatchObject([
    { category: 'questionError', questionId: 'S-142', text: FEEDBACK_TEXT },
  ]);
});

test('feedback stays queued behind a captive portal', async ({ page }) => {
  await openApp(page, '/feedback');
  await runPanelActions(page, 'Captive portal');

  await page.getByLabel('Deine Nachricht').fill(FEEDBACK_TEXT);
  await tapControl(page, 'Senden');

  await expect(page.getByText('Noch nicht gesendet')).toBeVisible();
});
