import { formatExpected } from '@/chartwork/answers/grading';
import { fitCamera } from '@/chartwork/chart/camera';
import { projectPosition } from '@/chartwork/chart/projection';
import { createTask } from '@/chartwork/tasks/createTask';

import { openApp, seedStore, tapControl } from './support/fixtures';

const CAMERA_SETTLE_MS = 500;

/** Opens the task of `seed` at `partIndex`. Earlier parts are correct unless `incorrectIndices` lists them. */
export async function openPart(page, seed, partIndex, { incorrectIndices = [], url = '/chartwork/task' } = {}) {
  const { parts } = createTask(seed);
  const results = parts
    .slice(0, partIndex)
    .map(({ fields }, index) =>
      fields.map((field) =>
        incorrectIndices.includes(index)
          ? { isCorrect: false }
          : { answerText: formatExpected(field), isCorrect: true },
      ),
    );
  const attempt = { seed, partIndex, results, inputs: [], annotations: [] };
  await seedStore(page, 'chartwork', { attempt, completedCount: 3, passedCount: 2 });
  await openApp(page, url);
  return parts[partIndex];
}

/** Page coordinates of `position` while the camera frames `part`. */
export async function getPagePoint(page, part, position) {
  await page.waitForTimeout(CAMERA_SETTLE_MS);
  const box = await page.getByTestId('chart').boundingBox();
  const camera = fitCamera(part.focus.map(projectPosition), box);
  const { x, y } = projectPosition(position);
  return {
    x: box.x + box.width / 2 + (x - camera.x) * camera.scale,
    y: box.y + box.height / 2 + (y - camera.y) * camera.scale,
  };
}

/** Selects the tool `toolName` and taps `positions`, each `offset` points beside the exact place. */
export async function drawOnChart(page, part, toolName, positions, offset = 0) {
  await tapControl(page, toolName, 'switch');
  for (const position of positions) {
    const { x, y } = await getPagePoint(page, part, position);
    await page.touchscreen.tap(x + offset, y + offset);
  }
}

/** Moves one finger per entry of `paths`, each from its first point to its second. */
export async function moveFingers(page, paths) {
  const stepCount = 12;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * step) / stepCount,
      y: start.y + ((end.y - start.y) * step) / stepCount,
    }));
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
    await page.waitForTimeout(20);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.waitForTimeout(CAMERA_SETTLE_MS);
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function answerCorrectly(page, part) {
  for (const field of part.fields) {
    if (field.kind === 'number') await page.getByLabel(field.label, { exact: true }).fill(formatExpected(field));
    if (field.kind === 'choice')
      await tapControl(page, `${'ABCD'[field.options.indexOf(field.expected)]}: ${field.expected}`);
    if (field.kind === 'marker') await drawOnChart(page, part, 'Ort', [field.expected]);
    if (field.kind === 'line') await drawOnChart(page, part, 'Linie', part.focus);
  }
  await tapControl(page, 'Prüfen');
}
