import {
  expectNoText,
  expectText,
  launchOnTab,
  press,
  readStored,
  typeText,
  waitForSave,
} from '@test/appDriver';
import { buildAppData, buildPlan, buildSettings } from '@test/builders';
import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/domain/backup/serializeBackup';

const openSettings = (overrides = {}) => launchOnTab('Settings', buildAppData(overrides));

describe('units', () => {
  it('converts nothing before the confirmation', async () => {
    const services = await openSettings();

    await press(/^Imperial/, 'radio');
    await press('Cancel');

    expect(readStored(services, 'settings').unitSystem).toBe('metric');
  });

  it('converts the records after the confirmation', async () => {
    const services = await openSettings();

    await press(/^Imperial/, 'radio');
    await press('Convert everything');

    expect(readStored(services, 'boxes')[0].innerL).toBeCloseTo(11.811);
  });

  it('shows both figures of a custom divisor in the confirmation', async () => {
    await openSettings({ settings: buildSettings({ dimDivisor: 6000 }) });

    await press(/^Imperial/, 'radio');

    expectText(/6000 cm³\/kg becomes its equivalent, 166\.08 in³\/lb/);
  });

  it('replaces a typed divisor with its equivalent', async () => {
    await openSettings();
    typeText('Dimensional divisor', '6000');

    await press(/^Imperial/, 'radio');
    await press('Convert everything');

    expect(screen.getByLabelText('Dimensional divisor')).toHaveDisplayValue('166.08');
  });
});

it('returns the divisor to its default', async () => {
  await openSettings({ settings: buildSettings({ dimDivisor: 6000 }) });

  await press('Use the default, 5000');

  expect(screen.getByLabelText('Dimensional divisor')).toHaveDisplayValue('5000');
});

describe('thresholds', () => {
  it('stores neither while they are not a valid pair', async () => {
    const services = await openSettings();

    typeText('Void risk below', '96');
    await waitForSave();

    expectText('“Tight above” must be higher than “Void risk below”');
    expect(readStored(services, 'settings')).toMatchObject({
      voidThreshold: 60,
      tightThreshold: 95,
    });
  });

  it('stores both once the second completes the pair', async () => {
    const services = await openSettings();

    typeText('Void risk below', '96');
    typeText('Tight above', '98');
    await waitForSave();

    expect(readStored(services, 'settings')).toMatchObject({
      voidThreshold: 96,
      tightThreshold: 98,
    });
  });

  it('moves a Ready plan back when it becomes a void risk', async () => {
    await openSettings({ plans: [buildPlan({ lane: 'ready' })] });

    typeText('Void risk below', '70');
    await waitForSave();

    expectText('“Mug set” moved back to Planning: Void risk: too much empty room');
  });
});

it('finds a currency by its country', async () => {
  const services = await openSettings();

  await press(/Currency/);
  typeText('Search currencies', 'japan');
  await press(/Yen/, 'radio');

  expect(readStored(services, 'settings').currency).toBe('JPY');
});

describe('export', () => {
  it('shares a dated file with all data', async () => {
    const { files } = await openSettings();

    await press('Export all data');

    const [fileName, text] = files.shareFile.mock.calls[0];
    expect(fileName).toBe('boxwright-2027-01-10.json');
    expect(JSON.parse(text)).toMatchObject(buildAppData());
  });

  it('shows a spinner and ignores a second tap while it works', async () => {
    const { files } = await openSettings();
    files.shareFile.mockReturnValue(new Promise(() => {}));

    await press(/Export all data/);
    await press(/Export all data/);

    expect(screen.getByRole('button', { name: /Export all data/ })).toBeBusy();
    expect(files.shareFile).toHaveBeenCalledTimes(1);
  });

  it('reports a failure', async () => {
    const { files } = await openSettings();
    files.shareFile.mockRejectedValue(new Error('ENOSPC'));

    await press('Export all data');

    expectText('Could not export');
  });
});

describe('import', () => {
  const pickBackup = async () => {
    const services = await openSettings();
    const plans = [buildPlan({ title: 'Imported' }), buildPlan({ id: 'other' })];
    services.files.pickedText = serializeBackup(
      buildAppData({ plans }),
      '2027-01-10T00:00:00.000Z',
    );
    await press('Import from a file');

    return services;
  };

  it('shows the counts on both sides', async () => {
    await pickBackup();

    expectText(/On this device: 1 plan, .*In the backup: 2 plans, /s);
  });

  it('replaces the data after the confirmation', async () => {
    await pickBackup();

    await press('Replace');

    expectText('Imported');
  });

  it('is refused when the store cannot be written', async () => {
    const services = await pickBackup();
    services.storage.isFailing = true;

    await press('Replace');

    expectText(/could not be saved on this device/);
  });

  it('is silent when the picker is cancelled', async () => {
    await openSettings();

    await press('Import from a file');

    expectNoText('Could not import');
  });
});

it('returns to the first-launch state after Erase', async () => {
  await openSettings();

  await press('Erase all data');
  await press('Erase everything');

  expectText('No pack plans yet');
});
