import {
  expectNoText,
  expectText,
  launchApp,
  launchOnPlan,
  press,
  readStored,
  typeText,
  waitForSave,
} from '@test/appDriver';
import { buildAppData, buildChecklistItem, buildItem } from '@test/builders';
import { createFakeStorage } from '@test/fakes';

import { serializeBackup } from '@/domain/backup/serializeBackup';
import { TAB_ROLE } from '@/lib/constants/accessibility';

const BANNER = 'Could not save, changes kept in memory';

const launchWithStoredText = (key, text) => {
  const storage = createFakeStorage(buildAppData());
  storage.set(key, text);

  return launchApp(undefined, { storage });
};

describe('failing writes', () => {
  it('shows the banner while a sheet is open', async () => {
    const { storage } = await launchOnPlan(buildAppData({ checklist: [buildChecklistItem()] }));
    storage.isFailing = true;

    await press('Checklist');
    await press('Items counted', 'checkbox');

    expectText(BANNER);
  });

  it('writes the memory copy on Retry', async () => {
    const services = await launchOnPlan(buildAppData());
    services.storage.isFailing = true;
    typeText('Title', 'Tea set');
    await waitForSave();

    services.storage.isFailing = false;
    await press('Retry');

    expectNoText(BANNER);
    expect(readStored(services, 'plans')[0].title).toBe('Tea set');
  });
});

describe('damaged data', () => {
  const DAMAGED_ITEMS = JSON.stringify([buildItem({ count: 0 })]);

  it('is left as it is', async () => {
    const { storage } = await launchWithStoredText('items', DAMAGED_ITEMS);

    expectText('Some data cannot be read');
    expect(storage.getString('items')).toBe(DAMAGED_ITEMS);
  });

  it('can be exported as stored', async () => {
    const { files } = await launchWithStoredText('items', DAMAGED_ITEMS);

    await press('Export data as stored');

    expect(files.shareFile.mock.calls[0][1]).toContain(DAMAGED_ITEMS);
  });

  it('can be opened without the damaged records', async () => {
    await launchWithStoredText('items', DAMAGED_ITEMS);

    await press('Continue without damaged records');
    await press('Continue');

    expectText('Mug set');
  });

  it('asks for the units when the settings are lost', async () => {
    const services = await launchWithStoredText('settings', '{');

    await press('Continue without damaged records');
    await press('Continue in imperial units');

    expect(readStored(services, 'settings').unitSystem).toBe('imperial');
  });
});

it('replaces data from a newer version with an imported backup', async () => {
  const { files } = await launchWithStoredText('schemaVersion', '2');
  expectText('Your data is from a newer version');
  files.pickedText = serializeBackup(buildAppData(), '2027-01-10T00:00:00.000Z');

  await press('Import from a file');
  await press('Replace');

  expectText('Mug set');
});

it('opens a store on Try again that did not open at launch', async () => {
  const storage = createFakeStorage(buildAppData());
  jest.spyOn(storage, 'getString').mockImplementationOnce(() => {
    throw new Error('EIO');
  });
  await launchApp(undefined, { storage });
  expectText('Your data could not be opened');

  await press('Try again');

  expectText('Mug set');
});

describe('a render error', () => {
  const crashApp = async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = await launchApp(buildAppData());
    Object.defineProperty(services, 'appVersion', {
      get: () => {
        throw new Error('appVersion is unavailable.');
      },
    });
    await press('Settings', TAB_ROLE);

    return services;
  };

  afterEach(() => console.error.mockRestore());

  it('offers to export the data', async () => {
    const { files } = await crashApp();
    expectText('Something went wrong');

    await press('Export all data');

    expect(files.shareFile.mock.calls[0][1]).toContain('Mug set');
  });

  it('returns to the board on Try again', async () => {
    await crashApp();

    await press('Try again');

    expectText('Mug set');
  });
});
