import {
  buildAppData,
  buildChecklistItem,
  buildItem,
  buildPlan,
  buildPreset,
} from '@test/builders';
import fc from 'fast-check';

import { boardAtom } from '@/atoms/board';
import { commitAtom, editDataAtom, updateDataAtom } from '@/atoms/commit';
import { changeUnitSystemAtom, eraseDataAtom, replaceDataAtom } from '@/atoms/lifecycle';
import { copyPlanAtom, createPlanAtom, movePlanAtom } from '@/atoms/planActions';
import { buildBoard } from '@/domain/board/buildBoard';
import { addPreset, deletePreset, updatePreset } from '@/domain/boxes/presetOperations';
import { addSuggestedItem } from '@/domain/plans/itemSuggestions';
import { deletePlan, updatePlan } from '@/domain/plans/planOperations';
import { checklistOperations, itemOperations } from '@/domain/plans/rowOperations';
import { LANES, UNIT_SYSTEMS } from '@/domain/records/enums';
import { validateCollections } from '@/domain/records/validateCollections';

import { RUN_OPTIONS } from './arbitraries';
import { launchStore, readAfterRelaunch } from './launchStore';

jest.useFakeTimers();

const INITIAL_DATA = buildAppData({
  boxes: [buildPreset(), buildPreset({ id: 'flat', innerH: 5 })],
  plans: LANES.map((lane) => buildPlan({ id: lane, lane })),
  items: LANES.map((lane) => buildItem({ id: lane, planId: lane })),
  checklist: LANES.map((lane) => buildChecklistItem({ id: lane, planId: lane, done: true })),
});

/** The candidates include the initial records, so that an action can refer to a deleted one. */
const pickTargets = (data, index) => {
  const pickRecord = (name) => {
    const records = [...INITIAL_DATA[name], ...data[name]];

    return records[index % records.length];
  };

  return {
    planId: pickRecord('plans').id,
    presetId: pickRecord('boxes').id,
    item: pickRecord('items'),
    check: pickRecord('checklist'),
  };
};

const buildBox = (variant) => ({ name: 'Box', l: 30, w: 20, h: 5 * (variant + 1), tare: 0.2 });

// `variant` is 0 to 3, and selects the value that the action writes.
const OPERATIONS = {
  editDestination: (data, context, { planId, variant }) =>
    updatePlan(data, planId, { destinationNote: 'x'.repeat(variant) }, context),
  choosePreset: (data, context, { planId, presetId }) =>
    updatePlan(data, planId, { boxPresetId: presetId, customBox: null }, context),
  deletePlan: (data, _context, { planId }) => deletePlan(data, planId),
  addItem: (data, context, { planId, item }) => addSuggestedItem(data, planId, item, context),
  setCount: (data, _context, { item, variant }) =>
    itemOperations.update(data, item, { count: 4 + 2 * variant }),
  deleteItem: (data, _context, { item }) => itemOperations.delete(data, item),
  restoreItem: (data, _context, { item }) => itemOperations.restore(data, item),
  addCheck: (data, context, { planId }) =>
    checklistOperations.add(data, planId, { label: 'Taped', done: false }, context),
  setCheck: (data, _context, { check, variant }) =>
    checklistOperations.update(data, check, { done: variant > 0 }),
  addPreset: (data, context, { variant }) =>
    addPreset(data, context.generateId(), buildBox(variant), context),
  editPreset: (data, context, { presetId, variant }) =>
    updatePreset(data, presetId, buildBox(variant), context),
  deletePreset: (data, _context, { presetId }) => deletePreset(data, presetId),
  setThreshold: (data, _context, { variant }) => ({
    ...data,
    settings: { ...data.settings, voidThreshold: 40 + 10 * variant },
  }),
};

const ACTIONS = {
  createPlan: ({ store }) => store.set(createPlanAtom),
  copyPlan: ({ store }, { planId, variant }) =>
    store.set(copyPlanAtom, planId, variant < 2 ? 'repeat' : 'duplicate'),
  movePlan: ({ store }, { planId, variant }) => store.set(movePlanAtom, planId, LANES[variant]),
  changeUnits: ({ store }, { variant }) =>
    store.set(changeUnitSystemAtom, UNIT_SYSTEMS[variant % 2]),
  replaceData: ({ store }, { variant }) =>
    variant === 0 ? store.set(eraseDataAtom) : store.set(replaceDataAtom, INITIAL_DATA),
  advanceTime: (_app, { variant }) => jest.advanceTimersByTime(150 * variant),
  setFailing: ({ storage }, { variant }) => (storage.isFailing = variant < 2),
};

const sequenceArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS), ...Object.keys(ACTIONS)),
    index: fc.nat(50),
    variant: fc.nat(3),
    isFieldChange: fc.boolean(),
  }),
  { maxLength: 30, size: 'max' },
);

const runStep = (app, { name, index, variant, isFieldChange }) => {
  const targets = { ...pickTargets(app.getData(), index), variant };

  if (name in ACTIONS) ACTIONS[name](app, targets);
  else
    app.store.set(isFieldChange ? editDataAtom : updateDataAtom, (data, context) =>
      OPERATIONS[name](data, context, targets),
    );
};

/** Runs `checkApp` after each generated sequence, once its last save is due. */
const assertAfterSequences = (checkApp) =>
  fc.assert(
    fc.property(sequenceArbitrary, (steps) => {
      const app = launchStore(INITIAL_DATA);
      steps.forEach((step) => runStep(app, step));
      jest.runAllTimers();

      checkApp(app);
    }),
    RUN_OPTIONS,
  );

it('leaves no blocker in Ready or Packed', () => {
  assertAfterSequences(({ getData }) => {
    const { ready, packed } = buildBoard(getData());

    expect([...ready, ...packed].flatMap((view) => view.evaluation.blockers)).toEqual([]);
  });
});

it('leaves no orphaned or invalid record', () => {
  assertAfterSequences(({ getData }) => {
    expect(validateCollections(getData()).examples).toEqual([]);
  });
});

it('keeps the board equal to a full rebuild', () => {
  assertAfterSequences(({ store, getData }) => {
    expect(store.get(boardAtom)).toEqual(buildBoard(getData()));
  });
});

it('stores the data in memory once a write succeeds', () => {
  assertAfterSequences(({ store, storage, getData }) => {
    storage.isFailing = false;

    store.set(commitAtom);

    expect(readAfterRelaunch(storage)).toEqual(getData());
  });
});
