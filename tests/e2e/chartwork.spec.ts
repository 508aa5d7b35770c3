import { createTask } from '@/chartwork/tasks/createTask';

import { answerCorrectly, drawOnChart, getCenter, getPagePoint, moveFingers, openPart } from './chartworkSupport';
import { expect, readStore, tapControl, test } from './support/fixtures';

const LEG_READOUT = '086° · 6,5 sm · zurück 266°';
/** Its first part leads from Kliff-O to J3. */
const SOUTHBOUND_LEG_SEED = 141;

async function getHandleSpan(page) {
  const start = await getCenter(page.getByLabel('Anfang der Linie'));
  const end = await getCenter(page.getByLabel('Ende der Linie'));
  return Math.hypot(end.x - start.x, end.y - start.y);
}

async function drawLeg(page) {
  const part = await openPart(page, 1, 0);
  await drawOnChart(page, part, 'Linie', part.focus, 8);
  return part;
}

for (const seed of [0, 1, 2, 3]) {
  test(`the task of seed ${seed} can be solved with 9 of 9`, async ({ page }) => {
    await openPart(page, seed, 0);
    for (const [index, part] of createTask(seed).parts.entries()) {
      await answerCorrectly(page, part);
      await tapControl(page, index < 8 ? 'Weiter' : 'Zum Ergebnis');
    }
    await expect(page.getByText('9 von 9 richtig')).toBeVisible();
  });
}

test('imprecise taps snap to the buoys and give course and distance', async ({ page }) => {
  await drawLeg(page);
  await expect(page.getByText(LEG_READOUT)).toBeVisible();
});

test('a dragged handle leaves a buoy and snaps back to it', async ({ page }) => {
  await drawLeg(page);
  const handle = page.getByLabel('Ende der Linie');
  const home = await getCenter(handle);
  await moveFingers(page, [[home, { x: home.x - 60, y: home.y - 110 }]]);
  await expect(page.getByText(LEG_READOUT)).toBeHidden();
  await moveFingers(page, [[await getCenter(handle), { x: home.x + 3, y: home.y + 3 }]]);
  await expect(page.getByText(LEG_READOUT)).toBeVisible();
});

test('the end handle of a southbound leg lies above the toolbar', async ({ page }) => {
  const part = await openPart(page, SOUTHBOUND_LEG_SEED, 0);
  await drawOnChart(page, part, 'Linie', part.focus);
  const toolButton = await page.getByRole('switch', { name: 'Linie' }).boundingBox();
  const handle = await page.getByLabel('Ende der Linie').boundingBox();
  expect(handle.y + handle.height).toBeLessThanOrEqual(toolButton.y + 1);
});

test('a pan moves the chart with the finger', async ({ page }) => {
  await drawLeg(page);
  await tapControl(page, 'Vergrößern');
  const before = await getCenter(page.getByLabel('Ende der Linie'));
  await moveFingers(page, [
    [
      { x: 200, y: 130 },
      { x: 200, y: 250 },
    ],
  ]);
  const after = await getCenter(page.getByLabel('Ende der Linie'));
  // The first points of the movement only activate the gesture.
  expect(after.y - before.y).toBeGreaterThan(90);
  expect(after.y - before.y).toBeLessThanOrEqual(121);
});

test('a pinch enlarges the chart and reveals light characteristics', async ({ page }) => {
  await drawLeg(page);
  const spanBefore = await getHandleSpan(page);
  await moveFingers(page, [
    [
      { x: 195, y: 200 },
      { x: 65, y: 200 },
    ],
    [
      { x: 255, y: 200 },
      { x: 385, y: 200 },
    ],
  ]);
  // The spread that activates the gesture does not zoom.
  expect((await getHandleSpan(page)) / spanBefore).toBeGreaterThan(2);
  await expect(page.getByText('Iso.8s')).toBeAttached();
});

test('a line survives a reload and can be selected again', async ({ page }) => {
  const part = await drawLeg(page);
  await expect.poll(async () => (await readStore(page, 'chartwork')).attempt.annotations).toHaveLength(1);
  await page.reload();
  await page.getByRole('heading').first().waitFor();
  const { x, y } = await getPagePoint(page, part, part.focus[0]);
  await page.touchscreen.tap(x + 40, y);
  await expect(page.getByText(LEG_READOUT)).toBeVisible();
});

test('the selected line can be deleted', async ({ page }) => {
  await drawLeg(page);
  await tapControl(page, 'Auswahl löschen');
  await expect.poll(async () => (await readStore(page, 'chartwork')).attempt.annotations).toEqual([]);
});

test('a cross fix can be constructed from two lines', async ({ page }) => {
  const part = await openPart(page, 1, 6);
  const [fix, ...targets] = part.focus;
  for (const target of targets) await drawOnChart(page, part, 'Linie', [fix, target]);
  await drawOnChart(page, part, 'Ort', [fix], 10);
  await tapControl(page, 'Prüfen');
  await expect(page.getByText('Richtig', { exact: true })).toBeVisible();
});

test('a small phone shows the zoom buttons only above the collapsed sheet', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPart(page, 1, 0);
  await page.getByRole('switch', { name: 'Linie' }).waitFor();
  await expect(page.getByRole('button', { name: 'Vergrößern' })).toBeHidden();
  await tapControl(page, 'Mehr Karte');
  await expect(page.getByRole('button', { name: 'Vergrößern' })).toBeVisible();
});

test('choosing a tool on a small phone collapses the sheet', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await drawLeg(page);
  await expect(page.getByText(LEG_READOUT)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ausklappen' })).toBeVisible();
});
