import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { TextInput } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The preset's mock lacks this method of the real input.
TextInput.prototype.setSelection = jest.fn();

jest.mock('../global.css', () => ({}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Fonts load asynchronously, and on Android each symbol loads its font again when it mounts.
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-symbols', () => ({ SymbolView: () => null }));

// Jest has no layout engine, so FlashList gets fixed sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listFrame = { x: 0, y: 0, width: 400, height: 900 };

  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listFrame,
    measureFirstChildLayout: () => listFrame,
    measureItemLayout: () => ({ ...listFrame, height: 140 }),
  };
});

// React Navigation and the draggable list still use this deprecated module.
const LIBRARY_WARNING = /^InteractionManager has been deprecated/;

const consoleMessages = [];
for (const method of ['warn', 'error']) {
  console[method] = (...values) => consoleMessages.push(format(...values));
}

afterEach(() => {
  expect(consoleMessages.splice(0).filter((text) => !LIBRARY_WARNING.test(text))).toEqual([]);
});
