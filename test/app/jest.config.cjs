const preset = require('jest-expo/jest-preset');

// These ship only as ES modules.
const TRANSFORMED = 'ofetch|lucide-react-native|sonner-native|@legendapp';

/** The whole app, as iOS, against a stand-in for the server. */
module.exports = {
  rootDir: '../..',
  roots: ['test/app'],
  preset: 'jest-expo',
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('.pnpm', TRANSFORMED),
  ),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/app/src/$1' },
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/app/phone.ts'],
  // A second worker would only transform the same modules again.
  maxWorkers: 1,
  testTimeout: 240_000,
};
