import { FREE_QUESTIONS_PER_DAY } from '@/premium/access';

import { captureScreen } from './support/captureScreen';
import { expect, openApp, runPanelActions, tapControl, test } from './support/fixtures';

test('paywall and purchase', async ({ page }) => {
  await openApp(page, '/paywall?reason=question');
  await captureScreen(page, 'paywall');
  await tapControl(page, 'Kauf wiederherstellen');
  await captureScreen(page, 'paywall-nothing-to-restore');
  await tapControl(page, 'Abonnieren');
  await captureScreen(page, 'paywall-success');
});

test('paywall faults', async ({ page }) => {
  await openApp(page, '/paywall?reason=sheet');
  for (const [panelAction, name] of [
    ['Purchase is cancelled', 'paywall-cancelled'],
    ['Purchase fails', 'paywall-failed'],
    ['Purchase pends', 'paywall-pending'],
  ]) {
    await runPanelActions(page, panelAction);
    await tapControl(page, 'Abonnieren');
    await captureScreen(page, name);
  }
});

test('paywall without a price', async ({ page }) => {
  await openApp(page, '/paywall?reason=search');
  await runPanelActions(page, 'Airplane mode');
  await captureScreen(page, 'paywall-unavailable');
});

test('paywall with a slow store', async ({ page }) => {
  await openApp(page, '/paywall');
  await runPanelActions(page, 'Slow store');
  await page.reload();
  await captureScreen(page, 'paywall-loading');
  await tapControl(page, 'Abonnieren');
  await expect(page.getByText('Kauf läuft')).toBeVisible();
  await captureScreen(page, 'paywall-purchasing');
});

async function closePaywall(page) {
  await page.getByRole('button', { name: 'Abonnieren' }).waitFor();
  await page.getByRole('button', { name: 'Schließen', exact: true }).last().click();
  await page.getByRole('button', { name: /^(Premium ansehen|Tageslimit erreicht)/ }).waitFor();
}

for (const [name, url] of [
  ['locked-sheet', '/exam/sheet/2'],
  ['locked-search', '/search'],
]) {
  test(name, async ({ page }) => {
    await openApp(page, url);
    await closePaywall(page);
    await captureScreen(page, name);
  });
}

test('locked-practice', async ({ page }) => {
  await openApp(page, '/practice');
  for (let answerCount = 0; answerCount < FREE_QUESTIONS_PER_DAY; answerCount++) {
    await tapControl(page, /^A: /);
    await tapControl(page, 'Weiter');
  }
  await closePaywall(page);
  await captureScreen(page, 'locked-practice-summary');
  await page.reload();
  await closePaywall(page);
  await captureScreen(page, 'locked-practice');
});
