import { captureScreen } from './support/captureScreen';
import { openApp, runPanelActions, tapControl, test } from './support/fixtures';

test('search', async ({ page }) => {
  await openApp(page);
  await runPanelActions(page, 'Grant premium');
  await tapControl(page, /^Suche, /);
  await captureScreen(page, 'search-initial');
  await page.getByRole('searchbox').fill('kegel');
  await captureScreen(page, 'search-figures');
  await page.getByRole('searchbox').fill('anker');
  await captureScreen(page, 'search-results');
  await page.getByRole('searchbox').fill('Seenot');
  await captureScreen(page, 'search-passages');
  await page.getByRole('searchbox').fill('Zebrastreifen');
  await captureScreen(page, 'search-no-results');
});
