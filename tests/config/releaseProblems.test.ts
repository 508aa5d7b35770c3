import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findReleaseProblems } from '../../config/releaseProblems';

const COMPLETE_SETTINGS = {
  EXPO_PUBLIC_BACKEND_URL: 'https://api.example.org',
  EXPO_PUBLIC_SUBSCRIPTION_PRODUCT_ID: 'premium_monthly',
  EXPO_PUBLIC_OPERATOR_NAME: 'Beispielbetrieb',
  EXPO_PUBLIC_OPERATOR_ADDRESS: 'Musterweg 1, 00000 Musterstadt',
  EXPO_PUBLIC_OPERATOR_EMAIL: 'kontakt@example.org',
  EXPO_PUBLIC_OPERATOR_PHONE: '+49 000 000000',
  BUILD_NUMBER: '7',
};

const directory = mkdtempSync(join(tmpdir(), 'seeklar-release-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeBundle(edition: string): string {
  const bundlePath = join(directory, `${edition}.json`);
  writeFileSync(bundlePath, JSON.stringify({ edition }));
  return bundlePath;
}

function loadAppConfig(variant: string): string {
  const env = { APP_VARIANT: variant, NODE_ENV: 'production' as const };
  return spawnSync(process.execPath, ['app.config.js'], { env, encoding: 'utf8' }).stderr;
}

it('accepts complete settings with the official edition', () => {
  expect(findReleaseProblems(COMPLETE_SETTINGS, writeBundle('official'))).toEqual([]);
});

it.each(Object.keys(COMPLETE_SETTINGS))('names %s when it is empty', (name) => {
  expect(findReleaseProblems({ ...COMPLETE_SETTINGS, [name]: '' }, writeBundle('official'))).toEqual([
    `${name} is missing`,
  ]);
});

it.each(Object.keys(COMPLETE_SETTINGS))('lists %s in .env.example', (name) => {
  expect(readFileSync('.env.example', 'utf8')).toContain(`\n${name}=`);
});

it('refuses a backend without TLS', () => {
  const settings = { ...COMPLETE_SETTINGS, EXPO_PUBLIC_BACKEND_URL: 'http://api.example.org' };

  expect(findReleaseProblems(settings, writeBundle('official'))).toEqual([
    'EXPO_PUBLIC_BACKEND_URL is "http://api.example.org", expected an https:// URL',
  ]);
});

it('refuses the training edition', () => {
  expect(findReleaseProblems(COMPLETE_SETTINGS, writeBundle('training'))).toEqual([
    expect.stringContaining('edition is "training", expected "official"'),
  ]);
});

it('refuses a missing bundle', () => {
  expect(findReleaseProblems(COMPLETE_SETTINGS, join(directory, 'absent.json'))).toEqual([
    'The content bundle is missing. Run npm run content:build',
  ]);
});

it('fails the production variant of app.config.js without settings', () => {
  expect(loadAppConfig('production')).toContain('- EXPO_PUBLIC_OPERATOR_NAME is missing');
});

it('refuses a misspelt variant', () => {
  expect(loadAppConfig('prod')).toContain('APP_VARIANT is "prod", expected "development" or "production"');
});
