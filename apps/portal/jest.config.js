const preset = require('@react-native/jest-preset');

/** These publish Flow, JSX or ES modules, as Metro expects. */
const UNTRANSPILED = [
  '(@?react-native|@react-navigation|@gorhom|@notifee|@reduxjs|expo)[^/]*',
  'immer',
  'react-redux',
  'standard-navigation',
];

function project(platform) {
  return {
    ...preset,
    displayName: platform,
    haste: { ...preset.haste, defaultPlatform: platform },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: '<rootDir>/test/support/resolver.js',
    transform: {
      ...preset.transform,
      // babel-preset-expo compiles Platform.OS in, as it does for Metro.
      '^.+\\.(js|ts|tsx)$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
    setupFilesAfterEnv: ['<rootDir>/test/phone/install.ts'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/server-start.js',
  globalTeardown: '<rootDir>/test/support/server-stop.js',
  // A first run compiles each lazy screen in the middle of a test.
  testTimeout: 180_000,
  maxWorkers: 2,
};
