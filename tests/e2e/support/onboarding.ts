import { tapControl } from './fixtures';

/** Accepts every default and declines the reminder. */
export async function completeOnboarding(page) {
  await tapControl(page, 'Los geht’s');
  while (!(await page.getByRole('heading', { name: 'Moin!' }).isVisible())) {
    await tapControl(page, /^(Weiter|Nicht jetzt|Noch kein Termin)$/);
  }
}
