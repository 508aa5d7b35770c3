import { test } from '../server/support/fakeBackendFixture';
import { captureScreen } from './support/captureScreen';
import { openApp, runPanelActions } from './support/fixtures';

test('content update banner', async ({ page }) => {
  await openApp(page);
  await runPanelActions(page, 'Publish new content');
  await page.reload();
  await page.getByText('Inhalte aktualisiert').waitFor();
  await captureScreen(page, 'home-content-update');
});
