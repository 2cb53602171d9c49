const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
];

function buildPlatformProject(platform, { watchPlugins, ...preset }) {
  // The React Compiler runs here as it does in the app.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/tests/{unit,integration}/**/*.test.js'],
    transform: { '/apps/mobile/src/.+\\.js$': ['babel-jest', { caller }], ...preset.transform },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    buildPlatformProject('ios', iosPreset),
    buildPlatformProject('android', androidPreset),
    // Runs the sync engine in plain Node against the real API.
    {
      displayName: 'sync',
      testMatch: ['<rootDir>/tests/sync/**/*.test.js'],
      moduleNameMapper: { '^expo-crypto$': '<rootDir>/tests/support/nodeCrypto.js' },
    },
  ],
};
