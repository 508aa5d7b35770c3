import { captureScreen } from './support/captureScreen';
import { openApp, tapControl, test } from './support/fixtures';

async function scrollToHeading(page, name) {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('wiki index and article', async ({ page }) => {
  await openApp(page, '/wiki');
  await captureScreen(page, 'wiki-index');
  await tapControl(page, 'Zeichen und Sichtzeichen', 'radio');
  await captureScreen(page, 'wiki-index-topic');
  await page.goto('/wiki/cardinal-marks');
  await page.getByRole('heading', { name: 'Kardinalzeichen' }).waitFor();
  await captureScreen(page, 'wiki-article');
  await tapControl(page, /^Abbildung: /);
  await captureScreen(page, 'wiki-diagram');
  await tapControl(page, 'Abbildung schließen');
  await tapControl(page, /^Südtonne.* ansehen$/);
  await scrollToHeading(page, 'Merksatz');
  await captureScreen(page, 'wiki-lights');
  await scrollToHeading(page, 'Fragen dazu');
  await captureScreen(page, 'wiki-questions');
});

test('sound signals', async ({ page }) => {
  await openApp(page, '/wiki/warning-signals');
  await tapControl(page, /^Allgemeines Gefahr- und Warnsignal anhören/);
  await scrollToHeading(page, 'Merksatz');
  await captureScreen(page, 'wiki-sounds');
  await openApp(page, '/practice?ids=S-124');
  await captureScreen(page, 'practice-sound-answers');
  await openApp(page, '/practice?ids=B-16');
  await captureScreen(page, 'practice-sound-figure');
});
