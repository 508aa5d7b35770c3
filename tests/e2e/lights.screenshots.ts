import { disableWebGl, openSimulator } from './lightsSupport';
import { captureScreen } from './support/captureScreen';
import { openApp, tapControl, test } from './support/fixtures';

// Without a GPU, each screenshot of the 3D scene takes seconds.
test.describe.configure({ timeout: 480_000 });

test('scenario list', async ({ page }) => {
  await openApp(page, '/lights');
  await captureScreen(page, 'lights-list');
});

test('task', async ({ page }) => {
  await openSimulator(page, 'hampered', 'restricted-making-way');
  await captureScreen(page, 'lights-task');
  await tapControl(page, /Tiefgangbehindertes/);
  await captureScreen(page, 'lights-feedback');
  await tapControl(page, 'Bei Tag ansehen');
  await captureScreen(page, 'lights-daylight');
});

test('colour names', async ({ page }) => {
  await openSimulator(page, 'towing', 'restricted-tow-over-200', { namesLightColours: true });
  await captureScreen(page, 'lights-colour-names');
  await tapControl(page, /über 200\sm, manövrierbehindert/);
  await captureScreen(page, 'lights-colour-names-feedback');
});

test('flat scene and summary', async ({ page }) => {
  await disableWebGl(page);
  await openApp(page, '/lights/anchored-and-aground?configId=anchored-over-100');
  await captureScreen(page, 'lights-flat');
  while (await page.getByText('Was siehst du?').isVisible()) {
    await tapControl(page, /^A: /);
    await tapControl(page, 'Weiter');
  }
  await captureScreen(page, 'lights-summary');
});

test('unknown scenario', async ({ page }) => {
  await openApp(page, '/lights/unknown');
  await captureScreen(page, 'lights-not-found');
});
