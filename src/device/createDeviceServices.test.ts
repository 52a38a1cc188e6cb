import { getLocales } from 'expo-localization';
import { Settings } from 'luxon';

import { createDeviceServices } from './createDeviceServices';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ decimalSeparator: '.' }]),
}));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['.', '.'],
  [',', ','],
  ['٫', '.'],
  [null, '.'],
])('maps the device separator %p to %p', (decimalSeparator, expected) => {
  jest.mocked(getLocales).mockReturnValueOnce([{ ...getLocales()[0], decimalSeparator }]);

  expect(createDeviceServices().decimalSeparator).toBe(expected);
});

it('reports the version of the app config', () => {
  expect(createDeviceServices().appVersion).toBe('2.3.4');
});

it('generates a different id on each call', () => {
  const { generateId } = createDeviceServices();

  expect(generateId()).not.toBe(generateId());
});

it('reads the clock on each call', () => {
  const { getCurrentTime } = createDeviceServices();
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);

  expect(getCurrentTime().toMillis()).toBe(1_800_000_000_000);
});

it('formats the time in ASCII digits on a device with other digits', () => {
  jest.spyOn(Settings, 'defaultLocale', 'get').mockReturnValue('ar-EG');

  expect(createDeviceServices().getCurrentTime().toFormat('yyyy')).toMatch(/^[0-9]{4}$/);
});
