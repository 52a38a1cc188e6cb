import type { FileService } from '@/lib/types/DeviceServices';

export const browserFiles: FileService = {
  shareFile: (fileName, text) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);

    return Promise.resolve();
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'application/json';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readBytes: () => file.bytes() } : null);
      });
      input.click();
    }),

  // A download leaves no copy that the page could delete.
  clearCache: () => undefined,
};
