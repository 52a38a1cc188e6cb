import {
  addItem,
  expectLabel,
  expectText,
  fillForm,
  launchApp,
  launchOnPlan,
  launchOnTab,
  openPacket,
  openPlan,
  openTab,
  press,
  restartApp,
  typeText,
  waitForSave,
} from '@test/appDriver';
import { buildAppData, buildChecklistItem, buildItem, buildPlan } from '@test/builders';
import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/domain/backup/serializeBackup';

describe('1. first launch', () => {
  it('shows both empty states', async () => {
    await launchApp();
    expectText('No pack plans yet');

    await openTab('Boxes');
    expectText('Add your first box size');
  });

  it('makes no network request', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await launchOnTab('Boxes');

    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

it('2. keeps a new preset after a restart', async () => {
  const services = await launchOnTab('Boxes');
  await press('New box');
  fillForm({ Name: 'Small', Length: '30', Width: '20', Height: '15', 'Tare weight': '0.2' });
  await press('Save');
  expectLabel('Small, 30 × 20 × 15 cm · tare 0.2 kg, No plans');

  await restartApp(services);
  await openTab('Boxes');

  expectLabel('Small, 30 × 20 × 15 cm · tare 0.2 kg, No plans');
});

it('3. shows the fit and the weights', async () => {
  await launchOnPlan(buildAppData({ items: [] }));

  await addItem({
    Name: 'Cube',
    Length: '10',
    Width: '10',
    Height: '10',
    'Unit weight': '0.5',
    Count: '6',
  });
  typeText('Filler weight', '0.1');

  expectText('66.7 %');
  expectText('Good');
  expectLabel('Actual weight 3.3 kg');
  expectLabel('Dimensional weight 1.8 kg');
  expectLabel('Billable weight 3.3 kg');
});

it('4. lists a blocker for void risk', async () => {
  await launchOnPlan(buildAppData());

  typeText('Count of Cube', '2');

  expectText('22.2 %');
  expectText('Void risk');
  expectText('Void risk: too much empty room');
});

it('5. refuses Ready while an item does not fit', async () => {
  await launchOnPlan(buildAppData());

  await addItem({ Name: 'Rod', Length: '35', Width: '5', Height: '5', 'Unit weight': '0.1' });
  expectText('Item Rod does not fit any orientation');

  await press('Lane: Planning');
  expect(screen.getByRole('radio', { name: 'Ready, Clear 1 blocker first' })).toBeDisabled();
});

it('6. shows how far the estimate is over budget', async () => {
  await launchOnPlan(buildAppData());

  fillForm({ Budget: '8', Estimate: '9.5' });

  expectText('Over by 1.50');
  expectText('Postage estimate is over budget');
});

it('7. offers Ready once the checklist is complete', async () => {
  const checklist = ['Counted', 'Wrapped', 'Addressed'].map((label, sortIndex) =>
    buildChecklistItem({ id: label, label, sortIndex, done: sortIndex === 0 }),
  );
  await launchOnPlan(buildAppData({ checklist }));

  await press(/^Next action: Tick remaining 2 checklist items,/);
  await press('Wrapped', 'checkbox');
  await press('Addressed', 'checkbox');
  await press('Close');

  expectText('No blockers');
  expectLabel(/^Next action: Move to Ready,/);
});

it('8. returns a Ready plan to Planning when its destination is cleared', async () => {
  await launchOnPlan(buildAppData({ plans: [buildPlan({ lane: 'ready' })] }));

  typeText('Destination note', '');
  await waitForSave();

  expectLabel('Lane: Planning');
  expectText('“Mug set” moved back to Planning: Destination note is empty');
});

it('9. copies the packet', async () => {
  const { clipboard } = await launchOnPlan(
    buildAppData({ plans: [buildPlan({ lane: 'packed' })] }),
  );

  await openPacket();
  await press('Copy');

  expect(clipboard.text).toMatch(/^Title: Mug set\n.*not a carrier quote\.$/s);
  expectText('Packet copied');
});

it.each(['Mug set', 'Tea set'])(
  '10. gives "%s" a custom box when its preset is deleted',
  async (title) => {
    const plans = [buildPlan(), buildPlan({ id: 'other', title: 'Tea set' })];
    await launchOnTab('Boxes', buildAppData({ plans }));

    await press(/^Small,/);
    await press('Delete box');
    expectText(/^2 plans use this box/);
    await press('Delete');
    await openTab('Plans');
    await openPlan(title);

    expectText('Custom box');
    expectText('30 × 20 × 15 cm · tare 0.2 kg');
  },
);

it.each([
  ['fillerWeight', { plans: [buildPlan({ title: 'Imported', fillerWeight: -1 })] }],
  ['unitWeight', { items: [buildItem({ unitWeight: -1 })] }],
])('11. rejects a backup with a negative %s', async (field, overrides) => {
  const { files, storage } = await launchOnTab('Settings', buildAppData());
  const storedValues = new Map(storage.values);
  files.pickedText = serializeBackup(buildAppData(overrides), '2027-01-10T00:00:00.000Z');

  await press('Import from a file');
  expectText(new RegExp(`1 bad record.*${field} must be at least 0`, 's'));
  await press('OK');
  await openTab('Plans');

  expectText('Mug set');
  expect(storage.values).toEqual(storedValues);
});
