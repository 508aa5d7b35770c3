import { test } from '../server/support/fakeBackendFixture';
import { captureScreen } from './support/captureScreen';
import { openApp, runPanelActions, tapControl } from './support/fixtures';

test('feedback form', async ({ page }) => {
  await openApp(page, '/feedback?questionId=S-142');
  await captureScreen(page, 'feedback-question');
  await page.getByLabel('Deine Nachricht').fill('Falsch');
  await tapControl(page, 'Senden');
  await captureScreen(page, 'feedback-too-short');
});

test('feedback delivery', async ({ page }) => {
  await openApp(page, '/feedback');
  await runPanelActions(page, 'Airplane mode');
  await page.getByLabel('Deine Nachricht').fill('Ich wünsche mir mehr Übungen zu den Gezeiten.');
  await captureScreen(page, 'feedback-offline');
  await tapControl(page, 'Senden');
  await captureScreen(page, 'feedback-queued');
  await runPanelActions(page, 'Answer 400', 'Airplane mode');
  await captureScreen(page, 'feedback-failed');
  await tapControl(page, 'Bearbeiten');
  await captureScreen(page, 'feedback-edit');
  await runPanelActions(page, 'Answer normally');
  await tapControl(page, 'Senden');
  await captureScreen(page, 'feedback-sent');
});
