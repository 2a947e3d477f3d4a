// These packages ship untranspiled or ES module sources to React Native.
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  '@shopify',
  '@?expo[^/]*',
  '@?firebase',
  'd3-[^/]+',
  'immer',
  'internmap',
  'react-redux',
];

module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  rootDir: '../../..',
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/app/mockNativeLibraries.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};
