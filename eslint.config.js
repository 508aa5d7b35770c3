const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Directories of src/ by level. A directory never imports from a higher level. */
const IMPORT_LEVELS = [
  ['services', 'storage', 'ui'],
  ['content', 'preferences', 'progress'],
  ['premium', 'reminders', 'feedback', 'questions'],
  ['practice', 'exam', 'wiki', 'lights', 'search', 'readiness', 'chartwork'],
  ['lists', 'settings', 'onboarding', 'home'],
  ['app', 'bootstrap'],
];
/** Features on these levels reach each other by route and id only. */
const ISOLATED_LEVEL_INDICES = [3, 4];

const levelZones = IMPORT_LEVELS.flatMap((directories, levelIndex) =>
  directories.flatMap((directory) => {
    const siblings = ISOLATED_LEVEL_INDICES.includes(levelIndex)
      ? directories.filter((name) => name !== directory)
      : [];
    return [...siblings, ...IMPORT_LEVELS.slice(levelIndex + 1).flat()].map((forbiddenDirectory) => ({
      target: `./src/${directory}`,
      from: `./src/${forbiddenDirectory}`,
    }));
  }),
);
const developmentZone = {
  target: ['./index.tsx', './src', './server', './content', './modules'],
  from: ['./dev', './tests'],
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'android/', 'ios/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...levelZones, developmentZone] }],
      'import/order': [
        'error',
        { 'newlines-between': 'always', groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']] },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>. Metro bundles the whole index.' },
        { name: 'es-toolkit', message: 'Import es-toolkit/<category>/<function>. Metro bundles the whole index.' },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  // Mock factories are hoisted above the imports.
  { files: ['tests/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
