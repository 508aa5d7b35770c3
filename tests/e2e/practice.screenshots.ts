import { test as baseTest } from '@playwright/test';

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

test('failed read', async ({ page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'seeklar.progress') throw new Error(`Simulated read failure for key ${key}`);
      return getItem.call(this, key);
    };
  });
  await openApp(page);
  await captureScreen(page, 'storage-read-failed');
});

// React logs the error that the boundary catches, so this test runs without the console check.
baseTest('render error', async ({ page }) => {
  await page.addInitScript(() => {
    // eslint-disable-next-line no-extend-native -- The feedback form calls this method while it renders.
    Number.prototype.toLocaleString = () => {
      throw new Error('Simulated render failure in toLocaleString');
    };
  });
  await openApp(page, '/feedback');
  // A development server covers the screen with its error overlay.
  await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });
  await page.getByRole('heading', { name: 'Da ist etwas schiefgegangen' }).waitFor();
  await captureScreen(page, 'render-error');
});

test('unknown link', async ({ page }) => {
  await openApp(page, '/unknown');
  await captureScreen(page, 'not-found');
});
