import {
  expectLabel,
  expectNoText,
  expectText,
  fillForm,
  launchOnPlan,
  launchOnTab,
  press,
  readStored,
} from '@test/appDriver';
import { buildAppData, buildItem, buildPlan, buildPreset } from '@test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

const SIZE = { Length: '30', Width: '20', Height: '12' };
const DEEP = buildPreset({ id: 'deep', name: 'Deep', innerL: 20, innerH: 20, sortIndex: 1 });

const buildSevenCubes = () =>
  buildAppData({ boxes: [buildPreset(), DEEP], items: [buildItem({ count: 7 })] });

describe('arrangement', () => {
  it('confirms that the items fit together', async () => {
    await launchOnPlan(buildAppData());

    expectText('All 6 items fit together');
  });

  it('warns without blocking when they cannot', async () => {
    await launchOnPlan(buildSevenCubes());

    expectText("Won't fit together. Best attempt leaves out 1 × Cube");
    expectLabel(/^Next action: Move to Ready,/);
  });

  it('shows the checking state in place of a stale answer', async () => {
    await launchOnPlan(buildAppData());

    fireEvent.changeText(screen.getByLabelText('Count of Cube'), '4');

    expectText('Checking how the items go in…');
    expectNoText(/items fit together/);
  });

  it('fixes the warning with one tap', async () => {
    await launchOnPlan(buildSevenCubes());

    await press('Use Deep: 87.5 %, 3.7 kg');

    expectText('All 7 items fit together');
  });

  it('describes a step of the guide in words', async () => {
    await launchOnPlan(buildAppData());

    await press(/Guide/);

    expectText('6 × Cube');
    expectText('On the bottom, 3 by 2, 10 cm side up');
  });

  it('gives the space that the arrangement takes up', async () => {
    await launchOnPlan(buildAppData());

    await press(/Guide/);

    expectText('30 × 20 × 10 cm');
  });

  it('counts the units that the guide leaves out', async () => {
    await launchOnPlan(buildSevenCubes());

    await press(/Guide/);

    expectText('We placed 6 of 7');
  });
});

describe('box picker', () => {
  it('shows the fit status of each preset', async () => {
    await launchOnPlan(buildSevenCubes());

    await press(/^Small/);

    expectLabel('Deep, 20 × 20 × 20 cm, Best fit, 87.5 % · 3.7 kg');
    expectLabel("Small, 30 × 20 × 15 cm, Won't fit together, 77.8 % · 3.7 kg");
  });

  it('replaces the preset with a custom box', async () => {
    const services = await launchOnPlan(buildAppData());

    await press(/^Small/);
    await press('Custom box size');
    fillForm(SIZE);
    await press('Save');

    expect(readStored(services, 'plans')).toMatchObject([
      { boxPresetId: null, customBox: { l: 30, w: 20, h: 12, tare: 0 } },
    ]);
  });

  it('creates a preset and selects it without leaving the plan', async () => {
    await launchOnPlan(buildAppData());

    await press(/^Small/);
    await press('New box preset');
    fillForm({ Name: 'Shallow', ...SIZE });
    await press('Save');

    expectText('Fit in Shallow');
  });
});

it('saves a custom box as a preset', async () => {
  const plans = [buildPlan({ boxPresetId: null, customBox: { l: 30, w: 20, h: 12, tare: 0.1 } })];
  const services = await launchOnPlan(buildAppData({ boxes: [], plans }));

  await press('Save as preset');
  fillForm({ Name: 'Shallow' });
  await press('Save');

  expect(readStored(services, 'boxes')).toMatchObject([
    { name: 'Shallow', innerH: 12, tareWeight: 0.1 },
  ]);
});

describe('Boxes tab', () => {
  it('moves a Ready plan back when its preset becomes too small', async () => {
    await launchOnTab('Boxes', buildAppData({ plans: [buildPlan({ lane: 'ready' })] }));

    await press(/^Small,/);
    fillForm({ Height: '5' });
    await press('Save');

    expectText(/^“Mug set” moved back to Planning/);
  });

  it('reorders presets with a screen reader action', async () => {
    const services = await launchOnTab('Boxes', buildSevenCubes());

    fireEvent(screen.getByLabelText('Reorder Deep'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move up' },
    });

    expect(readStored(services, 'boxes').map((preset) => preset.sortIndex)).toEqual([1, 0]);
  });
});
