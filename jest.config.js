const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
// A global is slow to reach from Jest's sandbox, and the pixel loops reach for this one.
const sandboxInjectedGlobals = ['Math'];
const esModules = '@litertjs|image-dimensions';

module.exports = {
  // Tests run real text recognition and real Skia on the CPU.
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      moduleNameMapper,
      sandboxInjectedGlobals,
      transformIgnorePatterns: [`/node_modules/(?!${esModules}|expo/virtual)`],
    },
    { displayName: 'preview', testMatch: ['<rootDir>/test/preview/*.preview.ts'] },
    { displayName: 'release', testMatch: ['<rootDir>/test/release/*.release.ts'] },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['@shopify/react-native-skia/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/screens/setUpScreens.ts'],
      moduleNameMapper,
      sandboxInjectedGlobals,
      transformIgnorePatterns: [
        `/node_modules/(?!${esModules}|@shopify|@?react-native|@?expo|standard-navigation)`,
        ...transformIgnorePatterns.slice(1),
      ],
    },
  ],
};
