const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@formatjs',
  '@gorhom',
  '@noble',
  '@faker-js',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'nativewind',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];

const commonConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/.venv', '<rootDir>/.cache'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

const nodeConfig = {
  ...commonConfig,
  testEnvironment: 'node',
  transform: { '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
};

function createPhoneProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '\\.css$': '<rootDir>/test/emptyModule.ts', ...commonConfig.moduleNameMapper },
    testMatch: ['<rootDir>/{app,components,hooks,lib}/**/*.test.tsx'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.tsx$'] : [],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...nodeConfig, displayName: 'unit', testMatch: ['<rootDir>/{lib,store,dev}/**/*.test.ts'] },
    { ...nodeConfig, displayName: 'integration', testMatch: ['<rootDir>/test/integration/**/*.test.ts'] },
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};
