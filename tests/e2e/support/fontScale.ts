/** Runs in the page. Sets the `fontScale` of `useWindowDimensions`, a constant 1 in the preview, until the next resize. */
function applyWindowFontScale(fontScale) {
  const container = document.getElementById('root');
  const containerKey = Object.keys(container).find((key) => key.startsWith('__reactContainer'));
  const pendingFibers = [container[containerKey].stateNode.current];
  for (const fiber of pendingFibers) {
    pendingFibers.push(...[fiber.child, fiber.sibling].filter(Boolean));
    for (let hook = fiber.memoizedState; hook; hook = hook.next) {
      if (!hook.queue?.dispatch || hook.memoizedState?.fontScale === undefined) continue;
      // The state is the object that `Dimensions.get` returns, so components that mount later read the new value too.
      hook.memoizedState.fontScale = fontScale;
      hook.queue.dispatch({ ...hook.memoizedState });
    }
  }
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

/** Runs in the page. Scales each text as a phone does, up to its `maxFontSizeMultiplier`, which the preview ignores. */
function applyTextFontScale(fontScale) {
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

/** Switches the layouts that depend on the font scale, then scales the texts that are mounted now. */
export async function emulateFontScale(page, fontScale) {
  await page.evaluate(applyWindowFontScale, fontScale);
  await page.evaluate(applyTextFontScale, fontScale);
}
