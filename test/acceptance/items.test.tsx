import {
  addItem,
  advanceTime,
  expectFocus,
  expectLabel,
  expectNoText,
  expectText,
  fillForm,
  launchOnPlan,
  press,
  readStored,
  typeText,
} from '@test/appDriver';
import { buildAppData, buildItem, buildPlan, buildSettings } from '@test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

const BOWL = { Name: 'Bowl', Length: '16', Width: '16', Height: '8' };
const IMPERIAL = buildSettings({ unitSystem: 'imperial', dimDivisor: 139 });

const launchWithHistory = () =>
  launchOnPlan(
    buildAppData({
      plans: [buildPlan(), buildPlan({ id: 'earlier', title: 'Earlier' })],
      items: [buildItem({ planId: 'earlier', name: 'Teapot', l: 22, fragile: true })],
    }),
  );

it('names the blank required fields', async () => {
  await launchOnPlan(buildAppData());

  await addItem({ Length: '10' });

  expectText('Enter a name');
  expectText('Width, Height: Cannot be blank');
});

it('asks before typed text is discarded', async () => {
  await launchOnPlan(buildAppData());
  await press('Add item');
  typeText('Name', 'Bowl');

  await press('Close');
  await press('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bowl');
});

it('keeps the full precision of a side that was not touched', async () => {
  const services = await launchOnPlan(buildAppData({ items: [buildItem({ l: 10 / 2.54 })] }));

  await press(/^Cube,/);
  typeText('Name', 'Block');
  await press('Save');

  expect(readStored(services, 'items')).toMatchObject([{ name: 'Block', l: 10 / 2.54 }]);
});

it('steps the count', async () => {
  await launchOnPlan(buildAppData());

  await press('Count of Cube, decrease');

  expect(screen.getByLabelText('Count of Cube')).toHaveDisplayValue('5');
});

it('restores a deleted item with Undo', async () => {
  const services = await launchOnPlan(buildAppData());
  await press(/^Cube,/);
  await press('Delete item');
  expectText('No items');

  await press('Undo');

  expect(readStored(services, 'items')).toEqual([buildItem()]);
});

it('stays open and blank after "Save and add another"', async () => {
  await launchOnPlan(buildAppData());
  await press('Add item');
  fillForm({ ...BOWL, 'Unit weight': '0.5' });

  await press('Save and add another');

  expectText('Added Bowl');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

it.each([
  ['Name', 'Length'],
  ['Height', 'Unit weight, pounds'],
  ['Unit weight, pounds', 'Unit weight, ounces'],
  ['Unit weight, ounces', 'Count'],
])('moves from %s to %s with Next', async (label, nextLabel) => {
  await launchOnPlan(buildAppData({ settings: IMPERIAL }));
  await press('Add item');

  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTime(0);

  expectFocus(nextLabel);
});

it('completes a side with a fraction key', async () => {
  await launchOnPlan(buildAppData({ settings: IMPERIAL }));
  await press('Add item');

  typeText('Width', '8');
  await press('⅝');

  expect(screen.getByLabelText('Width')).toHaveDisplayValue('8⅝');
});

it.each([
  ['14.5 oz', { 'Unit weight, ounces': '14.5' }, { unitWeight: 0.90625 }],
  ['3 lb 7 oz', { 'Unit weight, pounds': '3', 'Unit weight, ounces': '7' }, { unitWeight: 3.4375 }],
  ['8⅝ in', { Length: '8⅝', 'Unit weight, pounds': '1' }, { l: 8.625 }],
])('stores %s, and the same after saving again', async (_name, texts, expected) => {
  const services = await launchOnPlan(buildAppData({ items: [], settings: IMPERIAL }));
  await addItem({ ...BOWL, ...texts });

  await press(/^Bowl,/);
  await press('Save');

  expect(readStored(services, 'items')).toMatchObject([expected]);
});

it('reads and shows a decimal comma on a German device', async () => {
  await launchOnPlan(buildAppData({ items: [] }), { decimalSeparator: ',' });

  await addItem({ ...BOWL, Length: '31,11', 'Unit weight': '0,5' });

  expectLabel('Bowl, 31,11 × 16 × 8 cm · 0,5 kg');
});

describe('suggestions', () => {
  it('adds one unit with each tap on a chip', async () => {
    await launchWithHistory();

    await press('Add Teapot');
    await press('Add Teapot');

    expect(screen.getByLabelText('Count of Teapot')).toHaveDisplayValue('2');
  });

  it('fills the form from a name that matches', async () => {
    await launchWithHistory();
    await press('Add item');

    typeText('Name', 'tea');
    await press('Use Teapot');
    await press('Save');

    expectLabel('Teapot, 22 × 10 × 10 cm · 0.5 kg, fragile');
  });

  it('hides a name that does not match', async () => {
    await launchWithHistory();
    await press('Add item');

    typeText('Name', 'mug');

    expectNoText('Teapot');
  });
});
