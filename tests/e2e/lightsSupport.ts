import { expect, openApp } from './support/fixtures';

/** Counts WebGL work in `window.glCounters`. Each frame starts with one `clear`. */
export async function installGlCounters(page) {
  await page.addInitScript(() => {
    const counters = { frameCount: 0, drawCallCount: 0, triangleCount: 0, bufferCount: 0 };
    window.glCounters = counters;
    const countDraw = (vertexCount) => {
      counters.drawCallCount++;
      counters.triangleCount += vertexCount / 3;
    };
    const listeners = {
      clear: () => Object.assign(counters, { frameCount: counters.frameCount + 1, drawCallCount: 0, triangleCount: 0 }),
      drawArrays: (_mode, _first, count) => countDraw(count),
      drawElements: (_mode, count) => countDraw(count),
      createBuffer: () => counters.bufferCount++,
      deleteBuffer: () => counters.bufferCount--,
    };
    for (const [name, listener] of Object.entries(listeners)) {
      const original = WebGL2RenderingContext.prototype[name];
      WebGL2RenderingContext.prototype[name] = function (...parameters) {
        listener(...parameters);
        return original.apply(this, parameters);
      };
    }
  });
}

export function readGlCounters(page) {
  return page.evaluate(() => window.glCounters);
}

export async function waitForFrames(page, frameCount) {
  const expectedCount = (await readGlCounters(page)).frameCount + frameCount;
  await expect
    .poll(async () => (await readGlCounters(page)).frameCount, { timeout: 60_000 })
    .toBeGreaterThanOrEqual(expectedCount);
}

export async function openSimulator(page, scenarioId, configId, preferences) {
  await installGlCounters(page);
  await openApp(page, `/lights/${scenarioId}?configId=${configId}`, preferences);
  await waitForFrames(page, 2);
}

/** Makes context creation fail. The errors that this causes are expected, so they are kept from the fixture. */
export async function disableWebGl(page) {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
    const logError = console.error;
    console.error = (...parameters) => {
      if (!parameters.some((parameter) => String(parameter).includes('WebGL context'))) logError(...parameters);
    };
  });
}
