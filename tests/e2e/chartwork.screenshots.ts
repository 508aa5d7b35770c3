import { answerCorrectly, drawOnChart, openPart } from './chartworkSupport';
import { captureScreen } from './support/captureScreen';
import { openApp, tapControl, test } from './support/fixtures';

test('chartwork entry', async ({ page }) => {
  await openApp(page, '/chartwork');
  await captureScreen(page, 'chartwork-entry');
});

test('chartwork entry with a running task', async ({ page }) => {
  await openPart(page, 1, 3, { url: '/chartwork' });
  await captureScreen(page, 'chartwork-entry-running');
  await tapControl(page, 'Neue Aufgabe');
  await captureScreen(page, 'chartwork-restart');
});

test('chartwork position and course', async ({ page }) => {
  const part = await openPart(page, 0, 0);
  await drawOnChart(page, part, 'Ort', part.focus);
  await captureScreen(page, 'chartwork-read-position');
  await page.getByLabel('Breite').fill('54,58');
  await tapControl(page, 'Prüfen');
  await captureScreen(page, 'chartwork-hint');
});

test('chartwork line tool and conversion', async ({ page }) => {
  const part = await openPart(page, 1, 0);
  await drawOnChart(page, part, 'Linie', part.focus);
  await captureScreen(page, 'chartwork-measure-course');
  await answerCorrectly(page, part);
  await tapControl(page, 'Weiter');
  await captureScreen(page, 'chartwork-compass-rose');
  await page.getByLabel('MgK in Grad').fill('354');
  await tapControl(page, 'Prüfen');
  await captureScreen(page, 'chartwork-scheme');
});

test('chartwork cross fix and offset', async ({ page }) => {
  const part = await openPart(page, 1, 6, { incorrectIndices: [1] });
  await answerCorrectly(page, part);
  await captureScreen(page, 'chartwork-cross-fix');
  await tapControl(page, 'Weiter');
  await tapControl(page, 'Weiß nicht');
  await captureScreen(page, 'chartwork-offset');
  await tapControl(page, 'Weiter');
  await captureScreen(page, 'chartwork-describe-buoy');
  await tapControl(page, 'Mehr Karte');
  for (let step = 0; step < 3; step++) await tapControl(page, 'Verkleinern');
  await captureScreen(page, 'chartwork-overview');
});

test('chartwork passed', async ({ page }) => {
  await openPart(page, 1, 9, { incorrectIndices: [1, 4] });
  await captureScreen(page, 'chartwork-passed');
});

test('chartwork failed', async ({ page }) => {
  await openPart(page, 2, 9, { incorrectIndices: [0, 1, 4] });
  await captureScreen(page, 'chartwork-failed');
});

test('chartwork drill', async ({ page }) => {
  await openApp(page, '/chartwork/drill/course');
  await captureScreen(page, 'chartwork-drill');
  await tapControl(page, 'Weiß nicht');
  await captureScreen(page, 'chartwork-drill-solution');
  for (let index = 1; index < 6; index++) {
    await tapControl(page, 'Weiter');
    await tapControl(page, 'Weiß nicht');
  }
  await tapControl(page, 'Zum Ergebnis');
  await captureScreen(page, 'chartwork-drill-summary');
});
