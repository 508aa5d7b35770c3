import { captureScreen } from './support/captureScreen';
import { openApp, runPanelActions, tapControl, test } from './support/fixtures';
import { completeFirstSheet, tapAnswer } from './support/questions';

test('exam run and passed result', async ({ page }) => {
  await openApp(page, '/exams');
  await captureScreen(page, 'exam-picker-empty');
  await tapControl(page, /^Bogen 1,/);
  await captureScreen(page, 'exam-rules');
  await tapControl(page, 'Prüfung starten');
  await tapAnswer(page, 'B-8', 0);
  await captureScreen(page, 'exam-run');
  await completeFirstSheet(page, 6, 20);
  await captureScreen(page, 'exam-result-passed');
  await page
    .getByText('Deine Antwort')
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'exam-review');
  await tapControl(page, 'Schließen');
  await page.getByText(/^Bogen 1 · Bestanden/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'exam-history');
});

test('interrupted exam and failed result', async ({ page }) => {
  await openApp(page, '/exam/sheet/1');
  await tapControl(page, 'Prüfung starten');
  await tapAnswer(page, 'B-8', 0);
  await tapControl(page, 'Weiter');
  await tapControl(page, 'Übersicht');
  await captureScreen(page, 'exam-navigator');
  await tapControl(page, 'Frage 3, offen');
  await runPanelActions(page, '+55 minutes');
  await captureScreen(page, 'exam-last-minutes');
  await page.goto('/exams');
  await page.getByText('Bogen 1 fortsetzen').waitFor();
  await captureScreen(page, 'exam-picker-resume');
  await tapControl(page, /^Bogen 1 fortsetzen/);
  await tapControl(page, 'Abgeben');
  await captureScreen(page, 'exam-submit');
  await tapControl(page, 'Jetzt abgeben');
  await captureScreen(page, 'exam-result-failed');
});
