import { test as baseTest, expect } from '@playwright/test';

import { preferencesStore } from '@/preferences/hooks/usePreferences';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Fails a test that logs a console error or throws in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      // The browser logs failed requests itself. Offline tests cause them on purpose.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text());
    });
    // Against a development server, a source change must not reload the page under test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

/** Writes `value` as the version 1 record of a store, unless the record exists. Call it before `goto`. */
export async function seedStore(page, name, value) {
  await page.addInitScript(
    ([key, text]) => {
      if (location.href !== 'about:blank' && localStorage.getItem(key) === null) localStorage.setItem(key, text);
    },
    [`seeklar.${name}`, JSON.stringify({ version: 1, value })],
  );
}

export function readStore(page, name) {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? '{}').value, `seeklar.${name}`);
}

/** Opens `url` as a learner who has finished onboarding. */
export async function openApp(page, url = '/', preferences = {}) {
  await seedStore(page, 'preferences', {
    ...preferencesStore.initialValue,
    hasCompletedOnboarding: true,
    ...preferences,
  });
  await page.goto(url);
  await page.getByRole('heading').first().waitFor();
}

/** Taps a control and waits, so that the next tap is not the second half of a double tap. */
export async function tapControl(page, name, role = 'button') {
  await page.getByRole(role, { name, exact: typeof name === 'string' }).click();
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
}

export async function runPanelActions(page, ...labels) {
  for (const label of ['Open control panel', ...labels, 'Close control panel']) await tapControl(page, label);
}
