import { buildAppData, buildPlan } from '@test/builders';

import { countBlockedPlans, countPlans, filterBoard, findPlanView } from './boardQueries';
import { buildBoard } from './buildBoard';

const getIds = (views) => views.map(({ plan }) => plan.id);

// Only the first plan has an item, so the others are blocked.
const board = buildBoard(
  buildAppData({
    plans: [
      buildPlan({ title: 'Crème brûlée set' }),
      buildPlan({ id: 'greek', title: 'Κούπες καφέ' }),
      buildPlan({ id: 'sent', title: 'Tea set', lane: 'handedOff' }),
    ],
  }),
);
const findIds = (query, isBlockedOnly = false) =>
  getIds(Object.values(filterBoard(board, { query, isBlockedOnly })).flat());

it.each([
  ['ME BRU', ['plan']],
  ['bru\u0302le\u0301e', ['plan']],
  ['ΚΟΥΠΕΣ', ['greek']],
  ['ΚΟΥΠΕΣ ΚΑ', ['greek']],
  ['κουπεσ', ['greek']],
  ['tea\u00a0set', ['sent']],
  [' set ', ['plan', 'sent']],
  ['.*', []],
])('finds %p in any part of a title, ignoring case and accents', (query, expected) => {
  expect(findIds(query)).toEqual(expected);
});

it('lists blocked plans of every lane', () => {
  expect(findIds('', true)).toEqual(['greek', 'sent']);
});

it('combines the search with the Blocked filter', () => {
  expect(findIds('set', true)).toEqual(['sent']);
});

it('returns the same board for a blank query', () => {
  expect(filterBoard(board, { query: ' ', isBlockedOnly: false })).toBe(board);
});

it('counts all plans and the blocked ones', () => {
  expect([countPlans(board), countBlockedPlans(board)]).toEqual([3, 2]);
});

it('finds a plan in any lane', () => {
  expect(findPlanView(board, 'sent')).toBe(board.handedOff[0]);
});
