import { buildAppData, buildContext, buildItem, buildPlan } from '@test/builders';

import { addSuggestedItem, buildItemSuggestions, matchItemSuggestions } from './itemSuggestions';

const plans = [
  buildPlan({ id: 'newer', createdAt: '2027-01-09T00:00:00.000Z' }),
  buildPlan({ id: 'older', createdAt: '2027-01-01T00:00:00.000Z' }),
];

const buildSuggestions = (...rows) =>
  buildItemSuggestions(
    rows.map((row) => buildItem({ planId: 'older', ...row })),
    plans,
  );
const getNames = (suggestions) => suggestions.map(({ item }) => item.name);

it('lists the most used name first', () => {
  expect(getNames(buildSuggestions({ name: 'Bowl' }, { name: 'Mug' }, { name: 'Mug' }))).toEqual([
    'Mug',
    'Bowl',
  ]);
});

it('lists the more recent of two equally used names first', () => {
  expect(getNames(buildSuggestions({ name: 'Bowl' }, { name: 'Mug', planId: 'newer' }))).toEqual([
    'Mug',
    'Bowl',
  ]);
});

it('merges names that differ in case', () => {
  expect(buildSuggestions({ name: 'Mug' }, { name: 'mug ' })).toMatchObject([{ useCount: 2 }]);
});

it('takes the size from the newest plan', () => {
  expect(buildSuggestions({ planId: 'newer', l: 12 }, { l: 9 })).toMatchObject([
    { item: { l: 12 } },
  ]);
});

it('matches any part of a name, ignoring case and accents', () => {
  const suggestions = buildSuggestions({ name: 'Crème brûlée dish' }, { name: 'Mug' });

  expect(getNames(matchItemSuggestions(suggestions, 'BRULEE'))).toEqual(['Crème brûlée dish']);
});

describe('addSuggestedItem', () => {
  const addItem = (data, name) =>
    addSuggestedItem(
      data,
      'plan',
      buildItem({ id: 'source', planId: 'older', name }),
      buildContext(),
    ).items;

  it('adds one unit as a new row', () => {
    expect(addItem(buildAppData(), 'Mug')[1]).toEqual(
      buildItem({ id: 'new-1', name: 'Mug', count: 1, sortIndex: 1 }),
    );
  });

  it('raises the count of a row with the same name', () => {
    expect(addItem(buildAppData(), 'cube')).toEqual([buildItem({ count: 7 })]);
  });

  it('stops at the largest count', () => {
    const items = [buildItem({ count: 999 })];

    expect(addItem(buildAppData({ items }), 'Cube')).toEqual(items);
  });
});
