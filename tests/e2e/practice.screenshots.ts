import { captureScreen } from './support/captureScreen';
import { openApp, runPanelActions, tapControl, test } from './support/fixtures';
import { tapAnswer } from './support/questions';

test('onboarding', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('heading', { name: 'Seeklar' }).waitFor();
  await captureScreen(page, 'onboarding-welcome');
  await tapControl(page, 'Los geht’s');
  await captureScreen(page, 'onboarding-licence');
  await tapControl(page, 'Weiter');
  await captureScreen(page, 'onboarding-goal');
});

test('home and topics', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'home-first-day');
  await runPanelActions(page, 'Load sample progress');
  await captureScreen(page, 'home');
  await runPanelActions(page, 'Airplane mode');
  await captureScreen(page, 'home-offline');
  await tapControl(page, 'Üben', 'tab');
  await captureScreen(page, 'topics');
});

test('practice', async ({ page }) => {
  await openApp(page, '/practice?ids=S-201,S-103');
  await captureScreen(page, 'practice-question');
  await tapControl(page, /^Abbildung: /);
  await captureScreen(page, 'practice-figure');
  await tapControl(page, 'Abbildung schließen');
  await tapAnswer(page, 'S-201', 1);
  await captureScreen(page, 'practice-incorrect');
  await tapControl(page, 'Weiter');
  await tapAnswer(page, 'S-103', 0);
  await captureScreen(page, 'practice-correct');
  await tapControl(page, 'Weiter');
  await tapAnswer(page, 'S-201', 0);
  await tapControl(page, 'Weiter');
  await captureScreen(page, 'practice-summary');
});

test('failed write', async ({ page }) => {
  await openApp(page, '/practice?ids=B-8');
  await runPanelActions(page, 'Fail writes');
  await tapAnswer(page, 'B-8', 0);
  await captureScreen(page, 'storage-write-failed');
});

for (const [name, recordText] of [
  ['storage-corrupt', '{"version":1,"val'],
  ['storage-newer-format', '{"version":2,"value":{}}'],
]) {
  test(name, async ({ page }) => {
    await page.addInitScript((text) => localStorage.setItem('seeklar.progress', text), recordText);
    await openApp(page);
    await captureScreen(page, name);
  });
}

test('unknown link', async ({ page }) => {
  await openApp(page, '/unknown');
  await captureScreen(page, 'not-found');
});
