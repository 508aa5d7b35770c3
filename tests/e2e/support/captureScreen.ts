import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { emulateFontScale } from './fontScale';

const OUTPUT_DIRECTORY = 'screenshots';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: REGULAR_VIEWPORT, isAudited: true },
  { name: 'dark', colorScheme: 'dark', viewport: { width: 430, height: 932 }, isAudited: true },
  { name: 'small', colorScheme: 'dark', viewport: SMALL_VIEWPORT },
  { name: 'large-text', colorScheme: 'light', viewport: SMALL_VIEWPORT, fontScale: 2 },
];

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .exclude('[data-testid="control-panel-handle"]')
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Saves the current state as screenshots/<name>.<variant>.png and audits it with axe in both themes. */
export async function captureScreen(page, name) {
  for (const { name: variantName, colorScheme, viewport, fontScale, isAudited } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(300);
    if (fontScale) await emulateFontScale(page, fontScale);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png`,
      style: '[data-testid="control-panel-handle"] { display: none }',
    });
    if (isAudited) expect.soft(await findAccessibilityViolations(page), `${name}.${variantName}`).toEqual([]);
  }
  await emulateFontScale(page, 1);
  await page.setViewportSize(REGULAR_VIEWPORT);
}
