import { AxeBuilder } from '@axe-core/playwright';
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

/** Runs in the page. Lists visible controls below 44 points. A switch is exempt, because its row is the target. */
function findSmallTargets() {
  return [...document.querySelectorAll('button, a, textarea, input:not([role="switch"]), [role="radio"], [role="tab"]')]
    .filter((element) => element.checkVisibility() && !element.closest('[data-testid="control-panel-handle"]'))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
    .map((element) => `${element.ariaLabel} (${element.offsetWidth} x ${element.offsetHeight})`);
}

/** Runs in the page. Lists words that wrap without a hyphen or extend beyond the window outside a horizontal scroller. */
function findBrokenWords() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const brokenWords = new Set();
  function isInHorizontalScroller(element) {
    return element && (getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement));
  }
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    if (textNode.parentElement.closest('svg, [aria-hidden="true"]')) continue;
    for (const { 0: word, index } of textNode.data.matchAll(/\p{L}{3,}/gu)) {
      // The first letter is skipped, because its range includes the hyphen of a preceding soft hyphen.
      range.setStart(textNode, index + 1);
      range.setEnd(textNode, index + word.length);
      const rects = [...range.getClientRects()];
      const isWrapped = new Set(rects.map(({ top }) => top)).size > 1;
      const isClipped =
        rects.some(({ right }) => right > innerWidth) && !isInHorizontalScroller(textNode.parentElement);
      if (isWrapped || isClipped) brokenWords.add(word);
    }
  }
  return [...brokenWords];
}

/** Prints without failing, because the preview's line breaks only approximate those of a phone. */
async function reportLayoutDefects(page, captureName) {
  const smallTargets = await page.evaluate(findSmallTargets);
  const brokenWords = await page.evaluate(findBrokenWords);
  if (smallTargets.length > 0) console.warn(`${captureName}: targets below 44 points: ${smallTargets.join(', ')}`);
  if (brokenWords.length > 0) console.warn(`${captureName}: broken words: ${brokenWords.join(', ')}`);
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
    await reportLayoutDefects(page, `${name}.${variantName}`);
    if (isAudited) expect.soft(await findAccessibilityViolations(page), `${name}.${variantName}`).toEqual([]);
  }
  await emulateFontScale(page, 1);
  await page.setViewportSize(REGULAR_VIEWPORT);
}
