import {
  buildAppData,
  buildContext,
  buildPlan,
  buildPlanView,
  OPERATION_TIMESTAMP,
} from '@test/builders';

import { buildBoard } from '@/domain/board/buildBoard';
import { LANES } from '@/domain/records/enums';

import { applyLaneFallback, findFallbackPlans, getMoveRefusal, movePlan } from './laneRules';

const BLOCKER = { destinationNote: '' };

const getRefusals = (overrides) =>
  LANES.map((lane) => getMoveRefusal(buildPlanView({ plan: buildPlan(overrides) }), lane));

const getMovedPlan = (overrides, lane) => {
  const plan = buildPlan(overrides);
  const data = buildAppData({ plans: [plan] });

  return movePlan(data, buildPlanView({ plan }), lane, buildContext()).plans[0];
};

it.each([
  ['planning', [null, null, null, 'notPacked']],
  ['ready', [null, null, null, 'notPacked']],
  ['packed', [null, null, null, null]],
  ['handedOff', [null, null, null, null]],
])('allows a hand-off only from Packed, for a plan in %s', (lane, expected) => {
  expect(getRefusals({ lane })).toEqual(expected);
});

it('refuses to move a blocked plan forward', () => {
  expect(getRefusals(BLOCKER)).toEqual([null, 'hasBlockers', 'hasBlockers', 'notPacked']);
});

it('allows a blocked plan to move back', () => {
  expect(getRefusals({ ...BLOCKER, lane: 'handedOff' })).toEqual([null, null, null, null]);
});

it('sets handedOffAt on hand-off', () => {
  expect(getMovedPlan({ lane: 'packed' }, 'handedOff')).toMatchObject({
    lane: 'handedOff',
    handedOffAt: OPERATION_TIMESTAMP,
  });
});

it('clears handedOffAt on a move back', () => {
  expect(getMovedPlan({ lane: 'handedOff' }, 'packed')).toMatchObject({
    lane: 'packed',
    handedOffAt: null,
  });
});

it('changes nothing on a refused move', () => {
  expect(getMovedPlan(BLOCKER, 'ready')).toEqual(buildPlan(BLOCKER));
});

it('keeps handedOffAt on a repeated hand-off', () => {
  expect(getMovedPlan({ lane: 'handedOff' }, 'handedOff')).toEqual(
    buildPlan({ lane: 'handedOff' }),
  );
});

it('moves blocked plans back to Planning from Ready and Packed only', () => {
  const data = buildAppData({
    plans: LANES.map((lane) => buildPlan({ id: lane, lane, ...BLOCKER })),
  });

  const { plans } = applyLaneFallback(data, findFallbackPlans(buildBoard(data)), buildContext());

  expect(plans.map((plan) => plan.lane)).toEqual(['planning', 'planning', 'planning', 'handedOff']);
});

it('leaves a plan without blockers in Ready', () => {
  const data = buildAppData({ plans: [buildPlan({ lane: 'ready' })] });

  expect(findFallbackPlans(buildBoard(data))).toEqual([]);
});
