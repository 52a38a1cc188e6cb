import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFiles } from './deviceFiles';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const createCachedFile = (path: string, text: string): File => {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);

  return file;
};

/** Makes the picker return a cached copy with `text`, and no size. */
const mockPickedFile = (text: string): File => {
  const file = createCachedFile('DocumentPicker/copy.json', text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'backup.json', lastModified: 0 }],
  });

  return file;
};

const getSharedFile = (callIndex = 0): File =>
  new File(jest.mocked(shareAsync).mock.calls[callIndex][0]);

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  jest.mocked(getDocumentAsync).mockReset();
});

afterEach(() => jest.restoreAllMocks());

describe('shareFile', () => {
  it('shares a JSON file with the given name', async () => {
    await deviceFiles.shareFile('backup.json', '{}');

    expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}exports/backup.json`, {
      mimeType: 'application/json',
    });
  });

  it('keeps the text readable after the share sheet closes', async () => {
    await deviceFiles.shareFile('backup.json', '{"title":"Café"}');

    expect(await getSharedFile().text()).toBe('{"title":"Café"}');
  });

  it('deletes the previous export', async () => {
    await deviceFiles.shareFile('first.json', '{}');
    await deviceFiles.shareFile('second.json', '{}');

    expect(getSharedFile(0).exists).toBe(false);
  });

  it('replaces an export of the same name', async () => {
    await deviceFiles.shareFile('backup.json', '[1, 2]');
    await deviceFiles.shareFile('backup.json', '[]');

    expect(await getSharedFile(1).text()).toBe('[]');
  });

  it('rejects without opening the share sheet if the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('disk full');
    });

    await expect(deviceFiles.shareFile('backup.json', '{}')).rejects.toThrow('disk full');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('rejects if the share sheet does not open', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('share in progress'));

    await expect(deviceFiles.shareFile('backup.json', '{}')).rejects.toThrow('share in progress');
  });
});

describe('pickFile', () => {
  it('accepts the MIME types that this system reports for JSON', async () => {
    mockPickedFile('{}');

    await deviceFiles.pickFile();

    expect(jest.mocked(getDocumentAsync).mock.calls[0][0]?.type).toEqual(
      Platform.OS === 'android'
        ? ['application/json', 'application/octet-stream', 'text/plain']
        : ['application/json'],
    );
  });

  it('measures the file when the picker reports no size', async () => {
    mockPickedFile('"é"');

    expect((await deviceFiles.pickFile())?.byteCount).toBe(4);
  });

  it('returns the bytes without decoding them', async () => {
    mockPickedFile('\uFEFF1');

    const bytes = await (await deviceFiles.pickFile())?.readBytes();

    expect(Array.from(bytes ?? [])).toEqual([0xef, 0xbb, 0xbf, 0x31]);
  });

  it('resolves to null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFiles.pickFile()).toBeNull();
  });

  it('rejects if the picker fails', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('copy failed'));

    await expect(deviceFiles.pickFile()).rejects.toThrow('copy failed');
  });

  it('rejects readBytes if the cached copy was deleted', async () => {
    const file = mockPickedFile('{}');
    const pickedFile = await deviceFiles.pickFile();

    file.delete();

    await expect(pickedFile?.readBytes()).rejects.toThrow('does not exist');
  });
});

describe('clearCache', () => {
  it('deletes a shared file', async () => {
    await deviceFiles.shareFile('backup.json', '{}');

    deviceFiles.clearCache();

    expect(getSharedFile().exists).toBe(false);
  });

  it('deletes the copy of a picked file', () => {
    const file = mockPickedFile('{}');

    deviceFiles.clearCache();

    expect(file.exists).toBe(false);
  });

  it('keeps the cached files of other modules', () => {
    const file = createCachedFile('font.ttf', 'font');

    deviceFiles.clearCache();

    expect(file.exists).toBe(true);
  });

  it('does not throw when the cache is already empty', () => {
    deviceFiles.clearCache();

    expect(deviceFiles.clearCache).not.toThrow();
  });
});
