import { buildAppData, buildContext, buildPlan, buildPreset } from '@test/builders';

import {
  addPreset,
  countPlansByPreset,
  deletePreset,
  reorderPresets,
  updatePreset,
} from './presetOperations';

const MEASUREMENTS = { l: 30, w: 20, h: 15, tare: 0.2 };
const DETACHED = { boxPresetId: null, customBox: MEASUREMENTS };

const data = buildAppData({ plans: [buildPlan(), buildPlan({ id: 'sent', lane: 'handedOff' })] });

const editPreset = (changes) =>
  updatePreset(data, 'small', { name: 'Small', ...MEASUREMENTS, ...changes }, buildContext());

it('adds a preset after the last one', () => {
  const { boxes } = addPreset(
    data,
    'flat',
    { name: 'Flat', l: 4, w: 3, h: 2, tare: 1 },
    buildContext(),
  );

  expect(boxes[1]).toMatchObject({
    id: 'flat',
    name: 'Flat',
    innerL: 4,
    innerW: 3,
    innerH: 2,
    tareWeight: 1,
    sortIndex: 1,
  });
});

it('stores the edited values', () => {
  expect(editPreset({ name: 'Tall', h: 40 }).boxes).toMatchObject([{ name: 'Tall', innerH: 40 }]);
});

it.each(['l', 'w', 'h', 'tare'])(
  'keeps the old box for handed-off plans when %s changes',
  (field) => {
    expect(editPreset({ [field]: 1 }).plans).toMatchObject([
      { boxPresetId: 'small', customBox: null },
      DETACHED,
    ]);
  },
);

it('leaves the plans as they are on a rename', () => {
  expect(editPreset({ name: 'Compact' }).plans).toBe(data.plans);
});

it('turns the plans of a deleted preset into custom boxes, in every lane', () => {
  expect(deletePreset(data, 'small')).toMatchObject({ boxes: [], plans: [DETACHED, DETACHED] });
});

it('leaves the plans as they are when an unused preset is deleted', () => {
  const boxes = [buildPreset(), buildPreset({ id: 'unused' })];

  expect(deletePreset({ ...data, boxes }, 'unused').plans).toBe(data.plans);
});

it('reorders presets', () => {
  const boxes = [buildPreset(), buildPreset({ id: 'large', sortIndex: 1 })];

  expect(reorderPresets({ ...data, boxes }, ['large', 'small']).boxes).toMatchObject([
    { sortIndex: 1 },
    { sortIndex: 0 },
  ]);
});

it('counts the plans of each preset', () => {
  expect(countPlansByPreset([...data.plans, buildPlan(DETACHED)])).toEqual(new Map([['small', 2]]));
});
