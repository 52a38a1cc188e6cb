import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService, PickedFile } from '@/lib/types/DeviceServices';

const JSON_MIME_TYPE = 'application/json';

// Android's document providers report a JSON file as any of these types.
const PICKER_MIME_TYPES =
  Platform.OS === 'android'
    ? [JSON_MIME_TYPE, 'application/octet-stream', 'text/plain']
    : [JSON_MIME_TYPE];

const EXPORT_DIRECTORY_NAME = 'exports';

// expo-document-picker copies the picked file to this cache directory on both systems.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

const clearCache = (): void => {
  for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
};

const shareFile = async (fileName: string, text: string): Promise<void> => {
  clearCache();

  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true });
  file.write(text);

  // The file stays in the cache: the receiving app may read it after the share sheet closes.
  await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE });
};

const pickFile = async (): Promise<PickedFile | null> => {
  const result = await getDocumentAsync({ type: PICKER_MIME_TYPES, copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;

  // `asset.size` is absent when the document provider does not report it.
  const file = new File(asset.uri);

  return { byteCount: file.size, readBytes: () => file.bytes() };
};

export const deviceFiles: FileService = { shareFile, pickFile, clearCache };
