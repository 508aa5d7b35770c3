// Day boundaries and daylight saving are tested in the learners' time zone.
process.env.TZ = 'Europe/Berlin';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'three',
  '@react-three',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests', '<rootDir>/src'],
    testMatch: ['<rootDir>/tests/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupNativeMocks.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@react-three/fiber$': '@react-three/fiber/native',
      // Metro resolves this entry to its source, where Babel marks the gesture callbacks as worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    // *.test.tsx: screens and device adapters, on both phone presets.
    createPlatformProject('ios'),
    createPlatformProject('android'),
    // *.test.ts: rules, parsers and content, which need no React Native.
    {
      displayName: 'node',
      roots: ['<rootDir>/tests'],
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.integration\\.test\\.ts$'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
    },
  ],
};
