const { existsSync, readFileSync } = require('node:fs');

const v = require('valibot');

const { createEmailSchema, createUrlSchema } = require('./settingSchemas');

const nonBlankText = v.pipe(v.string(), v.trim(), v.nonEmpty('expected text'));

/** Documented in .env.example. */
const REQUIRED_SETTINGS = {
  EXPO_PUBLIC_BACKEND_URL: createUrlSchema(/^https:\/\//i, 'expected an https:// URL'),
  // The characters that both stores accept.
  EXPO_PUBLIC_SUBSCRIPTION_PRODUCT_ID: v.pipe(
    v.string(),
    v.regex(/^[a-z0-9][a-z0-9._]*$/, 'expected only a-z, 0-9, "." and "_"'),
  ),
  EXPO_PUBLIC_OPERATOR_NAME: nonBlankText,
  EXPO_PUBLIC_OPERATOR_ADDRESS: nonBlankText,
  EXPO_PUBLIC_OPERATOR_EMAIL: createEmailSchema('expected an email address'),
  EXPO_PUBLIC_OPERATOR_PHONE: nonBlankText,
  BUILD_NUMBER: v.pipe(v.string(), v.regex(/^[1-9]\d{0,8}$/, 'expected a positive integer')),
};

/**
 * @param {Record<string, string | undefined>} environment
 * @returns {string[]}
 */
function findSettingProblems(environment) {
  return Object.entries(REQUIRED_SETTINGS).flatMap(([name, schema]) => {
    const value = environment[name];
    if (!value) return [`${name} is missing`];
    const { issues } = v.safeParse(schema, value);
    return issues ? [`${name} is "${value}", ${issues[0].message}`] : [];
  });
}

/**
 * @param {string} bundlePath
 * @returns {string[]}
 */
function findContentProblems(bundlePath) {
  if (!existsSync(bundlePath)) return ['The content bundle is missing. Run npm run content:build'];
  const { edition } = JSON.parse(readFileSync(bundlePath, 'utf8'));
  if (edition === 'official') return [];
  return [
    `The content edition is "${edition}", expected "official". Run npm run content:import -- <pdf>, then npm run content:build`,
  ];
}

/**
 * Returns one message for everything that prevents a production build.
 * @param {Record<string, string | undefined>} environment
 * @param {string} bundlePath
 * @returns {string[]}
 */
function findReleaseProblems(environment, bundlePath) {
  return [...findSettingProblems(environment), ...findContentProblems(bundlePath)];
}

module.exports = { findReleaseProblems };
