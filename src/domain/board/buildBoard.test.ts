import { buildAppData, buildItem, buildPlan } from '@test/builders';

import { buildBoard } from './buildBoard';

const EARLIER = '2027-01-01T00:00:00.000Z';
const LATER = '2027-01-02T00:00:00.000Z';

const getIds = (views) => views.map(({ plan }) => plan.id);

it('lists an open lane by createdAt, newest first', () => {
  const plans = [
    buildPlan({ id: 'b', createdAt: EARLIER }),
    buildPlan({ id: 'a', createdAt: LATER }),
  ];

  expect(getIds(buildBoard(buildAppData({ plans })).planning)).toEqual(['a', 'b']);
});

it('lists Handed off by handedOffAt, newest first', () => {
  const plans = [
    buildPlan({ id: 'b', lane: 'handedOff', createdAt: LATER, handedOffAt: EARLIER }),
    buildPlan({ id: 'a', lane: 'handedOff', createdAt: EARLIER, handedOffAt: LATER }),
  ];

  expect(getIds(buildBoard(buildAppData({ plans })).handedOff)).toEqual(['a', 'b']);
});

it("sorts a plan's rows by sortIndex", () => {
  const items = [2, 1, 0].map((sortIndex) => buildItem({ sortIndex }));

  expect(buildBoard(buildAppData({ items })).planning[0].items).toEqual([...items].reverse());
});

it.each([
  ['a preset', {}, { name: 'Small', l: 30, w: 20, h: 15, tare: 0.2 }],
  [
    'a custom box',
    { boxPresetId: null, customBox: { l: 3, w: 2, h: 1, tare: 0 } },
    { name: null, l: 3, w: 2, h: 1, tare: 0 },
  ],
  ['no box', { boxPresetId: null }, null],
])('resolves %s', (_name, overrides, expected) => {
  expect(buildBoard(buildAppData({ plans: [buildPlan(overrides)] })).planning[0].box).toEqual(
    expected,
  );
});
