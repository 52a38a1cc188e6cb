import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { DateTime } from 'luxon';

import type { DeviceServices } from '@/lib/types/DeviceServices';

import { createDeviceStorage } from './createDeviceStorage';
import { deviceClipboard } from './deviceClipboard';
import { deviceFiles } from './deviceFiles';
import { deviceHaptics } from './deviceHaptics';

// With the device's locale, luxon would format packet dates and file names in that locale's digits.
const TIME_LOCALE = 'en-US';

export const createDeviceServices = (): DeviceServices => ({
  storage: createDeviceStorage(),
  clipboard: deviceClipboard,
  files: deviceFiles,
  haptics: deviceHaptics,
  generateId: randomUUID,
  getCurrentTime: () => DateTime.now().setLocale(TIME_LOCALE),
  decimalSeparator: getLocales()[0].decimalSeparator === ',' ? ',' : '.',
  appVersion: Constants.expoConfig?.version ?? '',
});
