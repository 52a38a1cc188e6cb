import type { DateTime } from 'luxon';

import type { DecimalSeparator } from '@/domain/numbers/parseNumberInput';

/** A synchronous string store. Every method can throw, and no write is atomic across keys. */
export type KeyValueStorage = {
  getString: (key: string) => string | undefined;
  getAllKeys: () => string[];
  set: (key: string, value: string) => void;
  remove: (key: string) => void;

  /** Removes every key, and leaves none of the old text in the store's files. */
  erase: () => void;
};

export type ClipboardService = {
  /** Rejects if the clipboard does not accept `text`. */
  copyText: (text: string) => Promise<void>;
};

export type PickedFile = {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
};

export type FileService = {
  /** Opens the share sheet with a JSON file. Resolves on success and on cancel alike. */
  shareFile: (fileName: string, text: string) => Promise<void>;

  /** Opens the file picker. Resolves to `null` on cancel. */
  pickFile: () => Promise<PickedFile | null>;

  /** Deletes the cached copies of shared and picked files. */
  clearCache: () => void;
};

export type HapticsService = {
  /** Never throws. */
  playLightImpact: () => void;
};

export type DeviceServices = {
  storage: KeyValueStorage;
  clipboard: ClipboardService;
  files: FileService;
  haptics: HapticsService;
  generateId: () => string;

  /** Returns the current time in the device's time zone. */
  getCurrentTime: () => DateTime<true>;
  decimalSeparator: DecimalSeparator;
  appVersion: string;
};
