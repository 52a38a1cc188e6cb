import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

import { createDeviceStorage } from './createDeviceStorage';

// Under Jest, react-native-mmkv provides its own in-memory store.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
  deleteMMKV: jest.fn(),
}));

const getOpenedStore = (): MMKV => jest.mocked(createMMKV).mock.results[0].value;

const createOpenStorage = () => {
  const storage = createDeviceStorage();
  storage.set('plans', '["Mug set"]');

  return storage;
};

const failNextOpen = () =>
  jest.mocked(createMMKV).mockImplementationOnce(() => {
    throw new Error('open failed');
  });

beforeEach(() => jest.clearAllMocks());

describe('opening', () => {
  it('does not open the store before its first use', () => {
    createDeviceStorage();

    expect(createMMKV).not.toHaveBeenCalled();
  });

  it('opens the store once', () => {
    createOpenStorage().getString('plans');

    expect(createMMKV).toHaveBeenCalledTimes(1);
  });

  it('keeps damaged data instead of discarding the store', () => {
    createOpenStorage();

    expect(createMMKV).toHaveBeenCalledWith(
      expect.objectContaining({ recoveryStrategy: 'recover-on-error' }),
    );
  });

  it('throws from the first method call if the store does not open', () => {
    failNextOpen();
    const storage = createDeviceStorage();

    expect(() => storage.getString('plans')).toThrow('open failed');
  });

  it('retries after a failure to open', () => {
    failNextOpen();
    const storage = createDeviceStorage();
    expect(() => storage.set('plans', '[]')).toThrow('open failed');

    storage.set('plans', '[]');

    expect(storage.getString('plans')).toBe('[]');
  });
});

describe('reading and writing', () => {
  it('returns a stored value', () => {
    expect(createOpenStorage().getString('plans')).toBe('["Mug set"]');
  });

  it('lists the stored keys', () => {
    expect(createOpenStorage().getAllKeys()).toEqual(['plans']);
  });

  it('returns undefined for a removed key', () => {
    const storage = createOpenStorage();

    storage.remove('plans');

    expect(storage.getString('plans')).toBeUndefined();
  });

  it('throws if a write fails', () => {
    const storage = createOpenStorage();
    jest.spyOn(getOpenedStore(), 'set').mockImplementation(() => {
      throw new Error('write failed');
    });

    expect(() => storage.set('plans', '[]')).toThrow('write failed');
  });
});

describe('erase', () => {
  it('leaves no key in an open store', () => {
    createOpenStorage().erase();

    expect(getOpenedStore().getAllKeys()).toEqual([]);
  });

  it('overwrites at least one 16 KiB memory page of the cleared store', () => {
    const storage = createOpenStorage();
    const store = getOpenedStore();
    const storedTexts: string[] = [];
    store.addOnValueChangedListener(() => {
      storedTexts.push(
        store
          .getAllKeys()
          .map((key) => store.getString(key))
          .join(''),
      );
    });

    storage.erase();

    expect(storedTexts).toContainEqual(expect.stringMatching(/^ {16384,}$/));
  });

  it('does not free an open store', () => {
    createOpenStorage().erase();

    expect(deleteMMKV).not.toHaveBeenCalled();
  });

  it('deletes the files of a store that does not open', () => {
    failNextOpen();
    const storage = createDeviceStorage();
    expect(() => storage.getString('plans')).toThrow('open failed');

    storage.erase();

    expect(deleteMMKV).toHaveBeenCalledWith('boxwright');
  });
});
