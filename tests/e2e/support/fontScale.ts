/** Runs in the page. Scales each text as a phone does, up to its `maxFontSizeMultiplier`, which the preview ignores. */
function applyFontScale(fontScale) {
  document.getElementById('font-scale')?.remove();
  if (fontScale === 1) return;

  function getMaxMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey], depth = 0; fiber && depth < 6; fiber = fiber.return, depth++) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return 1;
  }
  const rules = [...document.querySelectorAll('[dir="auto"], span, input, textarea')].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, getMaxMultiplier(element));
    element.dataset.fontScaleIndex = index;
    return `[data-font-scale-index="${index}"] { font-size: ${parseFloat(fontSize) * scale}px !important; line-height: ${parseFloat(lineHeight) * scale}px !important }`;
  });
  document.head.append(
    Object.assign(document.createElement('style'), { id: 'font-scale', textContent: rules.join('\n') }),
  );
}

/** Applies to the texts that are mounted now. */
export async function emulateFontScale(page, fontScale) {
  await page.evaluate(applyFontScale, fontScale);
}
