import { DateTime } from 'luxon';

import type { DeviceServices, KeyValueStorage } from '@/lib/types/DeviceServices';

import appConfig from '../../app.json';
import { browserFiles } from './files';

export const createBrowserServices = (storage: KeyValueStorage): DeviceServices => ({
  storage,
  clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
  files: browserFiles,
  haptics: { playLightImpact: () => undefined },
  generateId: () => crypto.randomUUID(),
  getCurrentTime: () => DateTime.now(),
  decimalSeparator: (0.5).toLocaleString(navigator.language).includes(',') ? ',' : '.',
  appVersion: appConfig.expo.version,
});
