import { expect, openApp, tapControl, test } from './support/fixtures';

/** Collects the audio elements that start playing in `window.playedAudio`. */
function recordAudio(page) {
  return page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.playedAudio = [];
    HTMLMediaElement.prototype.play = function () {
      window.playedAudio.push(this);
      return play.call(this);
    };
  });
}

function readLastAudio(page) {
  return page.evaluate(() => {
    const audio = window.playedAudio.at(-1);
    return { duration: audio?.duration, isAudible: audio?.currentTime > 0 && !audio.paused };
  });
}

test('plays a long tone of five seconds and stops it on leaving', async ({ page }) => {
  await recordAudio(page);
  await openApp(page, '/wiki/sound-signals');

  await tapControl(page, /^Langer Ton.* anhören/);
  await expect.poll(() => readLastAudio(page)).toEqual({ duration: 5, isAudible: true });
  await tapControl(page, 'Zurück');

  expect((await readLastAudio(page)).isAudible).toBe(false);
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`shows Fl 4s as 1 s of light in 4 s with motion preference ${reducedMotion}`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion });
    await page.clock.install();
    await openApp(page, '/wiki/light-characteristics');
    const button = page.getByRole('button', { name: /^Blitzfeuer, Fl 4s/ });
    await button.scrollIntoViewIfNeeded();
    await page.clock.pauseAt(Date.now() + 60_000);

    await button.dispatchEvent('click');
    const opacities = [];
    for (const durationMs of [500, 1000, 1000, 1000, 1000, 1000]) {
      await page.clock.runFor(durationMs);
      opacities.push(await button.getByTestId('lamp-glow').evaluate((lamp) => lamp.style.opacity));
    }

    expect(opacities).toEqual(['1', '0', '0', '0', '1', '0']);
  });
}

test('returns from a question to the same scroll position in the article', async ({ page }) => {
  await openApp(page, '/wiki/cardinal-marks');
  const row = page.getByRole('button', { name: /^Frage \d+, Neu/ }).last();
  await row.click();

  await tapControl(page, 'Schließen');

  await expect(row).toBeInViewport();
});
