import { disableWebGl, installGlCounters, openSimulator, readGlCounters, waitForFrames } from './lightsSupport';
import { expect, openApp, tapControl, test } from './support/fixtures';

// Without a GPU the scene is rendered in software, where time grows with the pixel count.
test.use({ deviceScaleFactor: 0.5 });

const getScene = (page) => page.getByRole('img', { name: /Lichter von links nach rechts/ });

/** Counts the commits of all React renderers in `window.commitCount`. */
async function installCommitCounter(page) {
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => window.commitCount++,
      onCommitFiberUnmount: () => {},
    };
  });
}

async function dragScene(page, distance, stepCount) {
  const { y, height } = await getScene(page).boundingBox();
  await page.mouse.move(20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(20 + distance, y + height / 2, { steps: stepCount });
}

/** 200 points in 100 ms. The events carry their own timestamps, so the velocity does not depend on the machine. */
async function flickScene(page) {
  const session = await page.context().newCDPSession(page);
  const { y, height } = await getScene(page).boundingBox();
  const startSeconds = Date.now() / 1000;
  const eventTypes = ['mousePressed', ...Array(10).fill('mouseMoved'), 'mouseReleased'];
  for (const [index, type] of eventTypes.entries()) {
    const position = { x: 20 + 20 * Math.min(index, 10), y: y + height / 2 };
    const timestamp = startSeconds + index * 0.01;
    await session.send('Input.dispatchMouseEvent', { type, ...position, button: 'left', clickCount: 1, timestamp });
  }
}

test('acceptance check 9: the simulator opens on the configuration of the question', async ({ page }) => {
  await openApp(page, '/practice?ids=S-110');
  await tapControl(page, /^A: /);

  await tapControl(page, 'Lichter-Simulator');
  await tapControl(page, /Trawler ab 50/);

  await expect(page.getByText('Richtig erkannt')).toBeVisible();
});

test('dragging orbits the vessel until only its stern light shows', async ({ page }) => {
  await openSimulator(page, 'power-and-sail', 'power-over-50');
  // Each drag turns about 100 degrees, less than the 135 degree arc of the stern light.
  await expect(async () => {
    await dragScene(page, 250, 6);
    await page.waitForTimeout(400);
    await page.mouse.up();
    await expect(getScene(page)).toHaveAccessibleName(/achtern\. Lichter von links nach rechts: weiß\.$/, {
      timeout: 2000,
    });
  }).toPass({ timeout: 60_000 });
});

test('a flick keeps the vessel turning after the finger lifts', async ({ page }) => {
  await disableWebGl(page);
  await openApp(page, '/lights/power-and-sail?configId=power-over-50');
  const readAngle = () =>
    page.getByTestId('aspect-dial').evaluate((dial) => parseFloat(dial.style.transform.replace('rotate(', '')));
  const startAngle = await readAngle();

  await flickScene(page);

  // The 200 points of the flick alone turn the vessel by 90 degrees.
  await expect.poll(readAngle).toBeGreaterThan(startAngle + 135);
});

test('the quiz works without GL', async ({ page }) => {
  await disableWebGl(page);
  await openApp(page, '/lights/hampered?configId=not-under-command-stopped');
  await expect(page.getByTestId('flat-light-red')).toHaveCount(2);

  await tapControl(page, /Manövrierunfähig, ohne Fahrt/);

  await expect(page.getByText('Richtig erkannt')).toBeVisible();
});

test('three is not evaluated until the simulator opens', async ({ page }) => {
  await openApp(page, '/lights');
  expect(await page.evaluate(() => window.__THREE__)).toBeUndefined();

  await tapControl(page, /^Fischer/);

  await expect.poll(() => page.evaluate(() => window.__THREE__)).toBe('185');
});

test('the largest scene needs at most 60 draw calls and 50,000 triangles', async ({ page }) => {
  await openSimulator(page, 'towing', 'restricted-tow-over-200');
  await tapControl(page, /^A: /);
  await tapControl(page, 'Bei Tag ansehen');
  await waitForFrames(page, 2);

  const { drawCallCount, triangleCount } = await readGlCounters(page);

  expect(drawCallCount).toBeLessThanOrEqual(60);
  expect(triangleCount).toBeLessThanOrEqual(50_000);
});

test('React does not render per frame during a drag', async ({ page }) => {
  await installCommitCounter(page);
  await openSimulator(page, 'fishing', 'trawler-over-50');
  await waitForFrames(page, 10);
  const initialCount = await page.evaluate(() => window.commitCount);

  await dragScene(page, 120, 60);

  expect(initialCount).toBeGreaterThan(0);
  expect((await page.evaluate(() => window.commitCount)) - initialCount).toBeLessThan(20);
});

test('rendering stops behind the wiki article', async ({ page }) => {
  await openSimulator(page, 'fishing', 'trawler-over-50');
  await tapControl(page, /^A: /);
  await tapControl(page, 'Im Wiki nachlesen');
  await page.waitForTimeout(500);
  const { frameCount } = await readGlCounters(page);

  await page.waitForTimeout(1000);

  expect((await readGlCounters(page)).frameCount).toBe(frameCount);
});

test('rendering resumes on return from the wiki article', async ({ page }) => {
  await openSimulator(page, 'fishing', 'trawler-over-50');
  await tapControl(page, /^A: /);
  await tapControl(page, 'Im Wiki nachlesen');
  const { frameCount } = await readGlCounters(page);

  await tapControl(page, 'Zurück');

  await expect.poll(async () => (await readGlCounters(page)).frameCount).toBeGreaterThan(frameCount + 5);
});

test('opening and closing 30 times leaves no GL buffers and a flat heap', async ({ page }) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 568 });
  // On a development server, Fast Refresh would retain every React root that it sees through this hook.
  await page.addInitScript(() => (window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = { isDisabled: true }));
  await installGlCounters(page);
  await openApp(page, '/lights');
  const session = await page.context().newCDPSession(page);
  async function measureHeapAfter(cycleCount) {
    for (let cycleIndex = 0; cycleIndex < cycleCount; cycleIndex++) {
      await tapControl(page, /^Schleppverbände/);
      await waitForFrames(page, 2);
      await tapControl(page, 'Schließen');
    }
    await expect.poll(async () => (await readGlCounters(page)).bufferCount).toBe(0);
    await page.waitForTimeout(1000);
    await session.send('HeapProfiler.collectGarbage');
    const { usedSize, backingStorageSize } = await session.send('Runtime.getHeapUsage');
    return usedSize + backingStorageSize;
  }

  const warmHeapBytes = await measureHeapAfter(5);
  const finalHeapBytes = await measureHeapAfter(30);

  // Retaining the renderer of each visit adds about 8 MB.
  expect(finalHeapBytes - warmHeapBytes).toBeLessThan(4_000_000);
});
