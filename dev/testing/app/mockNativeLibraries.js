/* global jest */
require('@shopify/flash-list/jestSetup');
require('react-native-gesture-handler/jestSetup');

const {default: nativeMethods} = require('@react-native/jest-preset/jest/MockNativeMethods');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The dropdown renders its list only after it has measured its field.
nativeMethods.measureInWindow.mockImplementation(onMeasure => onMeasure(0, 0, 360, 48));
