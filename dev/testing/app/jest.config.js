module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  rootDir: '../../..',
  roots: ['<rootDir>/src'],
};
