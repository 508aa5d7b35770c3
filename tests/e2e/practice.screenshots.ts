import { captureScreen } from './support/captureScreen';
import { openApp, runPanelActions, tapControl, test } from './support/fixtures';

test('home and topics', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'home-first-day');
  await runPanelActions(page, 'Load sample progress', 'Airplane mode');
  await captureScreen(page, 'home');
  await tapControl(page, 'Üben', 'tab');
  await captureScreen(page, 'topics');
});

test('practice', async ({ page }) => {
  await openApp(page, '/practice?ids=S-201');
  await captureScreen(page, 'practice-question');
  await tapControl(page, /^A: /);
  await captureScreen(page, 'practice-feedback');
  await tapControl(page, 'Weiter');
  await captureScreen(page, 'practice-summary');
});
