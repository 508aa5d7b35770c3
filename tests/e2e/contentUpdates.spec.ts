import { test } from '../server/support/fakeBackendFixture';
import { expect, openApp, runPanelActions, tapControl } from './support/fixtures';

test('a published version is announced and is still there after an offline restart', async ({ page }) => {
  await openApp(page);
  await runPanelActions(page, 'Publish new content');
  await page.reload();
  await expect(page.getByText('1 neue Frage.')).toBeVisible();
  await tapControl(page, 'Hinweis zu neuen Inhalten schließen');

  await runPanelActions(page, 'Airplane mode');
  await page.reload();

  await expect(page.getByText('0 von 286 sicher').first()).toBeVisible();
});

test('an invalid bundle keeps the current content', async ({ page }) => {
  await openApp(page);
  await runPanelActions(page, 'Publish new content', 'Invalid bundle');
  const download = page.waitForEvent('requestfinished', (request) => request.url().endsWith('/content/bundle'));
  await page.reload();
  await download;

  await runPanelActions(page, 'Airplane mode');
  await page.reload();

  await expect(page.getByText('0 von 285 sicher').first()).toBeVisible();
});
