import { expect, openApp, runPanelActions, tapControl, test } from './support/fixtures';

test('keeps the query and its results after reading an article', async ({ page }) => {
  await openApp(page);
  await runPanelActions(page, 'Grant premium');
  await tapControl(page, 'Wiki', 'tab');
  await tapControl(page, 'Suchen');

  await page.keyboard.type(' manoevrierunfaehig(');
  await tapControl(page, /^Manövrierunfähig, /);
  await expect(page.getByRole('heading', { name: 'Merksatz' })).toBeAttached();
  await tapControl(page, 'Zurück');

  await expect(page.getByRole('searchbox')).toHaveValue(' manoevrierunfaehig(');
  await expect(page.getByTestId('search-match').first()).toHaveText('Manövrierunfähig');
});
