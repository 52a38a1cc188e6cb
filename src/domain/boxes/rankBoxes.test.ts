import { buildPlanInput, buildPreset } from '@test/builders';

import { evaluateBoxes, rankBoxes } from './rankBoxes';

// Six 10 cm cubes of 0.5 kg.
const PRESETS = {
  tooShort: { innerH: 9 },
  exact: { innerH: 10 },
  roomy: { innerH: 15 },
  heavy: { innerH: 11, tareWeight: 2 },
  huge: { innerH: 50 },
};

const evaluatePresets = (ids, overrides = {}) =>
  evaluateBoxes(
    buildPlanInput(overrides),
    ids.map((id) => buildPreset({ id, ...PRESETS[id] })),
  );

/** A status of `null` stands for a search that has not finished. */
const getFitStatuses = (statusById) => {
  const boxes = rankBoxes(evaluatePresets(Object.keys(statusById)), ({ presetId }) =>
    statusById[presetId] ? { status: statusById[presetId] } : undefined,
  );

  return Object.fromEntries(boxes.map((box) => [box.presetId, box.fitStatus]));
};

const getIds = (candidates) => candidates.map((candidate) => candidate.presetId);

it('orders by fit, then billable weight, then volume', () => {
  expect(getIds(evaluatePresets(['tooShort', 'huge', 'heavy', 'roomy', 'exact']))).toEqual([
    'exact',
    'roomy',
    'heavy',
    'huge',
    'tooShort',
  ]);
});

it("keeps the presets' order for a plan with no items", () => {
  expect(getIds(evaluatePresets(['huge', 'exact'], { items: [] }))).toEqual(['huge', 'exact']);
});

it('names the cheapest feasible box as the best fit', () => {
  expect(getFitStatuses({ exact: 'feasible', roomy: 'feasible' })).toEqual({
    exact: 'bestFit',
    roomy: 'good',
  });
});

it.each(['infeasible', 'unknown'])('skips a cheaper box whose arrangement is %s', (status) => {
  expect(getFitStatuses({ exact: status, roomy: 'feasible' })).toEqual({
    exact: status,
    roomy: 'bestFit',
  });
});

it('names no best fit while a cheaper box is being checked', () => {
  expect(getFitStatuses({ exact: null, roomy: 'feasible' })).toEqual({
    exact: 'checking',
    roomy: 'good',
  });
});

it('never names a box with a fit blocker', () => {
  expect(getFitStatuses({ huge: 'feasible', tooShort: null })).toEqual({
    huge: 'voidRisk',
    tooShort: 'tooSmall',
  });
});

it('marks a tight box that is not the cheapest', () => {
  const presets = [buildPreset(), buildPreset({ id: 'tight', innerH: 10, tareWeight: 2 })];

  const boxes = rankBoxes(evaluateBoxes(buildPlanInput(), presets), () => ({ status: 'feasible' }));

  expect(boxes.map((box) => box.fitStatus)).toEqual(['bestFit', 'tight']);
});
