import { expect, openApp, readStore, test } from './support/fixtures';
import { emulateFontScale } from './support/fontScale';

test('a tap on the text of a switch row toggles the switch', async ({ page }) => {
  await openApp(page, '/settings');
  const { x, y } = await page.getByText('Prüfung ohne Basisfragen').boundingBox();

  await page.touchscreen.tap(x + 10, y + 10);

  await expect(page.getByRole('switch', { name: 'Ich habe den SBF Binnen' })).toBeChecked();
  await expect.poll(async () => (await readStore(page, 'preferences')).holdsInlandLicence).toBe(true);
});

test('a list row hyphenates a long compound at 200 % text', async ({ page }) => {
  await openApp(page, '/settings');

  await emulateFontScale(page, 2);

  expect(await page.getByRole('button', { name: 'Kauf wiederherstellen' }).textContent()).toContain(
    'Kauf wie\u00ADder\u00ADher\u00ADstel\u00ADlen',
  );
});
