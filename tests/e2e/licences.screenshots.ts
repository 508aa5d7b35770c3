import { captureScreen } from './support/captureScreen';
import { openApp, tapControl, test } from './support/fixtures';

test('licence list and text', async ({ page }) => {
  await openApp(page, '/settings/sources');
  await tapControl(page, /^Lizenzen/);
  await captureScreen(page, 'licences');
  await tapControl(page, '@expo/vector-icons, MIT');
  await captureScreen(page, 'licence-text');
});

test('licence of a font', async ({ page }) => {
  await openApp(page, '/settings/licence?id=Inter');
  await captureScreen(page, 'licence-font');
});

test('unknown licence', async ({ page }) => {
  await openApp(page, '/settings/licence?id=unknown');
  await captureScreen(page, 'licence-not-found');
});
