import { setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '@/lib/types/DeviceServices';

export const deviceClipboard: ClipboardService = {
  copyText: async (text) => {
    const isCopied = await setStringAsync(text);
    if (!isCopied)
      throw new Error(`setStringAsync returned false for text of length ${text.length}`);
  },
};
