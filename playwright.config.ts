import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 8090;

export default defineConfig({
  testDir: 'tests/e2e',
  timeout: 360_000,
  retries: process.env.CI ? 1 : 0,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'de-DE',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts' },
  ],
  webServer: process.env.PREVIEW_URL
    ? undefined
    : { command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`, port: PREVIEW_PORT },
});
