import {
  advanceTime,
  closePlan,
  expectFocus,
  expectLabel,
  expectNoText,
  expectText,
  fillForm,
  launchOnPlan,
  press,
  pressNextAction,
  readStored,
  typeText,
  waitForSave,
} from '@test/appDriver';
import { buildAppData, buildChecklistItem, buildItem, buildPlan } from '@test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

const launchWithPlan = (overrides) => launchOnPlan(buildAppData({ plans: [buildPlan(overrides)] }));
const readPlan = (services) => readStored(services, 'plans')[0];

describe('fields', () => {
  it('saves 400 ms after the last change', async () => {
    const services = await launchWithPlan({});

    typeText('Order reference', '1042');
    await advanceTime(399);
    expect(readPlan(services).orderRef).toBe('');

    await advanceTime(1);
    expect(readPlan(services).orderRef).toBe('1042');
  });

  it('keeps invalid text beside its message', async () => {
    await launchWithPlan({});

    typeText('Estimate', '9.5x');

    expect(screen.getByLabelText('Estimate')).toHaveDisplayValue('9.5x');
    expectText('Enter a number, like 9.50');
  });

  it('stores the value from before the focus while the text is invalid', async () => {
    const services = await launchWithPlan({ postageEstimate: 8 });

    typeText('Estimate', '15000');
    await waitForSave();

    expect(readPlan(services).postageEstimate).toBe(8);
  });

  it('saves the other fields while one is invalid', async () => {
    const services = await launchWithPlan({});

    typeText('Title', '');
    typeText('Budget', '12');
    await waitForSave();

    expect(readPlan(services)).toMatchObject({ title: 'Mug set', postageBudget: 12 });
  });

  it('reads typed digits as grams after a switch to g', async () => {
    const services = await launchWithPlan({});

    typeText('Filler weight', '850');
    await press('g', 'radio');
    await waitForSave();

    expect(readPlan(services).fillerWeight).toBe(0.85);
  });

  it('converts a typed weight once its input has been left', async () => {
    await launchWithPlan({});
    await press('g', 'radio');
    fillForm({ 'Filler weight': '850' });

    await press('kg', 'radio');

    expect(screen.getByLabelText('Filler weight')).toHaveDisplayValue('0.85');
  });

  it('shows a stored weight in grams without changing it', async () => {
    await launchWithPlan({ fillerWeight: 0.1 });

    await press('g', 'radio');

    expect(screen.getByLabelText('Filler weight')).toHaveDisplayValue('100');
    expectLabel('Actual weight 3.3 kg');
  });

  it('changes the category from its menu', async () => {
    const services = await launchWithPlan({});

    await press('Category: Other');
    await press('Gift', 'radio');

    expect(readPlan(services).category).toBe('gift');
  });
});

describe('action bar', () => {
  it.each([
    ['Choose a box', { plans: [buildPlan({ boxPresetId: null })] }],
    ['New item', { items: [] }],
    ['Checklist', { checklist: [buildChecklistItem()] }],
  ])('opens the sheet "%s"', async (title, overrides) => {
    await launchOnPlan(buildAppData(overrides));

    await pressNextAction();

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it.each([
    ['Destination note', { plans: [buildPlan({ destinationNote: '' })] }],
    ['Pack notes', { items: [buildItem({ fragile: true })] }],
    ['Estimate', { plans: [buildPlan({ postageEstimate: null })] }],
    ['Budget', { plans: [buildPlan({ postageBudget: 10, saleValue: 5 })] }],
  ])('focuses the input "%s"', async (label, overrides) => {
    await launchOnPlan(buildAppData(overrides));

    await pressNextAction();

    expectFocus(label);
  });

  it('copies the packet as it reads once handed off, then hands off', async () => {
    const services = await launchWithPlan({ lane: 'packed' });

    await pressNextAction();

    expect(services.clipboard.text).toContain('Lane: Handed off');
    expect(readPlan(services).lane).toBe('handedOff');
  });

  it('moves one lane on a double tap', async () => {
    await launchWithPlan({});

    fireEvent.press(screen.getByLabelText(/^Next action/));
    await pressNextAction();

    expectLabel('Lane: Ready');
  });

  it('leads to an invalid input instead of handing off', async () => {
    await launchWithPlan({ lane: 'packed' });
    typeText('Estimate', '9.5x');

    await press(/^Next action: Correct the entry in red/);

    expectFocus('Estimate');
    expectLabel('Lane: Packed');
  });

  it('leaves the plan Packed when the copy fails', async () => {
    const services = await launchWithPlan({ lane: 'packed' });
    services.clipboard.isFailing = true;

    await pressNextAction();

    expectText('Could not copy');
    expectLabel('Lane: Packed');
  });
});

it('leads from a blocker row to its own fix', async () => {
  const plans = [buildPlan({ destinationNote: '' })];
  await launchOnPlan(buildAppData({ plans, checklist: [buildChecklistItem()] }));

  await press('Checklist is not complete');

  expectLabel('Add checklist item');
});

describe('a handed-off plan', () => {
  it('is read-only', async () => {
    await launchWithPlan({ lane: 'handedOff' });

    expect(screen.getByLabelText('Estimate')).toHaveProp('readOnly', true);
    expectNoText('Add item');
  });

  it('can be edited after it moves back', async () => {
    await launchWithPlan({ lane: 'handedOff' });

    await press('Move back to edit');

    expectText('Add item');
  });

  it('only offers to move back when it has a blocker', async () => {
    await launchWithPlan({ lane: 'handedOff', boxPresetId: null });

    await press(/^Next action: Move back to Planning,/);

    expectLabel('Lane: Planning');
  });
});

it('deletes the plan after a confirmation, and returns to the board', async () => {
  await launchWithPlan({});

  await press('Plan menu');
  await press('Delete plan');
  await press('Delete');
  await advanceTime(1000);

  expectText('No pack plans yet');
});

it('shows an edit on the card after going back', async () => {
  await launchWithPlan({});

  typeText('Title', 'Tea set');
  await closePlan();

  expectLabel('Menu for Tea set');
});
