// Date tests depend on a zone east of UTC. Workers inherit the variable.
process.env.TZ = 'Europe/Berlin';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@bugsnag',
  'modern-tar',
  'p-timeout',
  'standard-navigation',
];

function createProject(displayName, preset, options) {
  return {
    displayName,
    preset,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    ...options,
  };
}

const platformOptions = {
  testMatch: ['<rootDir>/test/{adapters,screens}/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/support/mockNativeViews.ts'],
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    createProject('ios', 'jest-expo/ios', platformOptions),
    createProject('android', 'jest-expo/android', platformOptions),
    createProject('logic', 'jest-expo/ios', {
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['/test/(adapters|screens)/'],
    }),
  ],
};
