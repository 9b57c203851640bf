const NODE_AREAS = '(plots|cli|server)';

// These packages ship only ES modules or untranspiled source.
const TRANSPILED = [
  '(jest-)?react-native[^/]*', '@react-native[^/]*', '@react-navigation', '@notifee', '@reduxjs',
  '@exodus', '@turf', 'react-redux', 'immer', 'nanoid', 'robust-predicates',
  'rbush', 'quickselect', 'kdbush', 'tinyqueue', 'standard-navigation',
];
const transformIgnorePatterns = [`node_modules/(?!(${TRANSPILED.join('|')})/)`];

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testRegex: `/tests/${NODE_AREAS}/.*\\.test\\.js$`,
      transformIgnorePatterns,
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      // The preset plays an iPhone, but our users are on Android. A test of what differs sets Platform.OS.
      haste: { defaultPlatform: 'android', platforms: ['android', 'ios', 'native'] },
      testRegex: `/tests/(?!${NODE_AREAS}/).*\\.test\\.js$`,
      setupFiles: ['<rootDir>/tests/support/mockNativeModules.js'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/eachTestFile.js'],
      moduleNameMapper: { '\\.ttf$': '<rootDir>/tests/support/fontFile.js' },
      transformIgnorePatterns,
    },
  ],
};
