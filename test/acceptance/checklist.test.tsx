import {
  expectText,
  launchOnPlan,
  launchOnTab,
  press,
  readStored,
  typeText,
  waitForSave,
} from '@test/appDriver';
import { buildAppData, buildChecklistItem, buildPlan } from '@test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

const openChecklist = async (overrides = {}) => {
  const services = await launchOnPlan(
    buildAppData({ checklist: [buildChecklistItem()], ...overrides }),
  );
  await press('Checklist');

  return services;
};

describe('checklist of a plan', () => {
  it('counts a tick', async () => {
    await openChecklist();

    await press('Items counted', 'checkbox');

    expectText('1 of 1 ready');
  });

  it('gives a haptic for a tick', async () => {
    const { haptics } = await openChecklist();

    await press('Items counted', 'checkbox');

    expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });

  it.each(['submitEditing', 'blur'])('adds the typed item on %s', async (eventName) => {
    await openChecklist();

    typeText('Add checklist item', 'Invoice inside');
    fireEvent(screen.getByLabelText('Add checklist item'), eventName);

    expect(screen.getByRole('checkbox', { name: 'Invoice inside' })).not.toBeChecked();
  });

  it('renames an item in its row', async () => {
    const services = await openChecklist();

    typeText('Rename Items counted', 'Counted twice');
    await waitForSave();

    expect(readStored(services, 'checklist')[0].label).toBe('Counted twice');
  });

  it('restores a deleted item with Undo', async () => {
    await openChecklist();
    await press('Delete Items counted');
    expectText('0 of 0 ready');

    await press('Undo');

    expectText('0 of 1 ready');
  });

  it('withdraws Undo when the plan is handed off', async () => {
    const checklist = [buildChecklistItem({ done: true })];
    await openChecklist({ checklist, plans: [buildPlan({ lane: 'packed' })] });
    await press('Delete Items counted');
    await press('Close');

    await press(/^Next action/);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('cannot be ticked once the plan is handed off', async () => {
    await openChecklist({ plans: [buildPlan({ lane: 'handedOff' })] });

    expect(screen.getByRole('checkbox', { name: 'Items counted' })).toBeDisabled();
  });
});

describe('default checklist', () => {
  const openDefaultChecklist = async () => {
    const services = await launchOnTab('Settings');
    await press(/Default checklist/);

    return services;
  };
  const readLabels = (services) => readStored(services, 'settings').defaultChecklist;

  it('appends a label', async () => {
    const services = await openDefaultChecklist();

    typeText('Add checklist item', 'Invoice inside');
    fireEvent(screen.getByLabelText('Add checklist item'), 'submitEditing');

    expect(readLabels(services).at(-1)).toBe('Invoice inside');
  });

  it('renames a label', async () => {
    const services = await openDefaultChecklist();

    typeText('Rename Address checked', 'Label on');
    await waitForSave();

    expect(readLabels(services).at(-1)).toBe('Label on');
  });

  it('restores a deleted label at its index', async () => {
    const services = await openDefaultChecklist();
    const expectedLabels = readLabels(services);
    await press('Delete Items counted');
    expect(readLabels(services)).toHaveLength(2);

    await press('Undo');

    expect(readLabels(services)).toEqual(expectedLabels);
  });

  it('reorders a label from the menu of its handle', async () => {
    const services = await openDefaultChecklist();

    fireEvent.press(screen.getByLabelText('Reorder Items counted'), { nativeEvent: { pageY: 0 } });
    await press('Move down');

    expect(readLabels(services)[1]).toBe('Items counted');
  });
});
