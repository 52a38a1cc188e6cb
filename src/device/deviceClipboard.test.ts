import { setStringAsync } from 'expo-clipboard';

import { deviceClipboard } from './deviceClipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('writes the text to the clipboard', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true);

  await deviceClipboard.copyText('Title: Mug set');

  expect(setStringAsync).toHaveBeenCalledWith('Title: Mug set');
});

it('rejects if the clipboard reports that it did not store the text', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);

  await expect(deviceClipboard.copyText('text')).rejects.toThrow('returned false');
});

it('rejects if the clipboard throws', async () => {
  jest.mocked(setStringAsync).mockRejectedValue(new Error('clipboard unavailable'));

  await expect(deviceClipboard.copyText('text')).rejects.toThrow('clipboard unavailable');
});
