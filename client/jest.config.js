const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Besides those that jest-expo lists, these packages give React Native untranspiled code or ES modules. */
const TRANSFORMED_PACKAGES = ['@reduxjs', '@shopify', '@tanstack', 'immer', 'nativewind', 'react-redux'];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    roots: ['<rootDir>/tests/phones'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/tests/phones/support/environment.js',
    clearMocks: true,
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'jest', platform },
          // Metro compiles `import()` itself, so the app's Babel preset leaves it.
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
      '\\.(css|tflite)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/phones/support/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/tests/phones/support/globalSetup.js',
  globalTeardown: '<rootDir>/tests/phones/support/globalTeardown.js',
  // A new sign-in code replaces the previous one, so two workers cannot share the test logins.
  maxWorkers: 1,
  testTimeout: 300_000,
};
