import { captureScreen } from './support/captureScreen';
import { openApp, runPanelActions, tapControl, test } from './support/fixtures';

test('lists and review', async ({ page }) => {
  await openApp(page, '/lists');
  await captureScreen(page, 'lists-bookmarked-empty');
  await tapControl(page, /^Falsch/, 'radio');
  await captureScreen(page, 'lists-wrong-empty');
  await runPanelActions(page, 'Load sample progress');
  await captureScreen(page, 'lists-wrong');
  await tapControl(page, /^Gemerkt/, 'radio');
  await tapControl(page, 'Liste bearbeiten');
  await page
    .getByRole('button', { name: /^Frage \d+ entfernen$/ })
    .first()
    .click();
  await captureScreen(page, 'lists-editing');
  await page
    .getByRole('button', { name: /^Frage \d+, Stufe/ })
    .last()
    .click();
  await captureScreen(page, 'question-review');
});
