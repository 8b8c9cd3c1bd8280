const { availableParallelism } = require('node:os');
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Packages that React Native resolves to ES modules, which Jest cannot load untransformed.
const ES_MODULE_PACKAGES = ['immer', '@gorhom'];

const MAX_WORKER_COUNT = 6;

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/output/', '<rootDir>/dist/', '<rootDir>/dev/dist/'],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...sharedConfig,
    displayName,
    testMatch,
    testEnvironment: 'node',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupTimeout.ts'],
  };
}

function createNativeProject(platform) {
  const [packagePattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupTimeout.ts', '<rootDir>/tests/support/setupNative.ts'],
    transformIgnorePatterns: [packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`), ...otherPatterns],
  };
}

module.exports = {
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // A worker retains memory from each screen test file, and would exhaust Node's heap without a restart.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('node', ['<rootDir>/{src,dev,scripts,tests}/**/*.test.ts', '!**/tests/{pdf,browser,webkit}/**']),
    createNativeProject('ios'),
    createNativeProject('android'),
    createNodeProject('pdf', ['<rootDir>/tests/pdf/**/*.test.ts']),
    {
      ...createNodeProject('browser', ['<rootDir>/tests/browser/**/*.test.ts']),
      globalSetup: '<rootDir>/tests/support/browser/globalSetup.ts',
      globalTeardown: '<rootDir>/tests/support/browser/globalTeardown.ts',
    },
    createNodeProject('webkit', ['<rootDir>/tests/webkit/**/*.test.ts']),
  ],
};
