/** Tests that need PostgreSQL at TEST_DATABASE_URL. They run the server as a child process. */
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/tests/server'],
  testMatch: ['**/*.integration.test.ts'],
  testEnvironment: 'node',
  testTimeout: 60_000,
  transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};
