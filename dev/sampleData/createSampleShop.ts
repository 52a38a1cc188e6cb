import type { ItemValues } from '@/domain/plans/rowOperations';
import type { AppData } from '@/domain/records/types';

import { assembleShop, type SamplePlan } from './assembleShop';
import { PRODUCTS } from './shopCatalog';

const PRESETS = [
  { name: 'Mailer', l: 25, w: 18, h: 5, tare: 0.06 },
  { name: 'Small', l: 30, w: 20, h: 15, tare: 0.2 },
  { name: 'Medium', l: 30, w: 25, h: 16, tare: 0.25 },
  { name: 'Large', l: 40, w: 30, h: 20, tare: 0.45 },
  { name: 'Tall', l: 20, w: 20, h: 45, tare: 0.35 },
  { name: 'Gift box', l: 28, w: 21, h: 12, tare: 0.16 },
];

const TALL_VASE = {
  name: 'Tall vase',
  l: 18,
  w: 18,
  h: 42,
  unitWeight: 1.6,
  fragile: true,
  count: 1,
};

const createItems = (countByName: Record<string, number>): ItemValues[] =>
  Object.entries(countByName).map(([name, count]) => {
    const product = PRODUCTS.find((candidate) => candidate.name === name);
    if (!product) throw new Error(`PRODUCTS has no product with name "${name}".`);

    return { ...product, count };
  });

const createPostage = (saleValue: number | null, estimate: number): Partial<SamplePlan> => ({
  saleValue,
  postageEstimate: estimate,
  postageBudget: Math.ceil(estimate) + 2,
});

const PLANS: SamplePlan[] = [
  {
    title: 'Mug set, order 1042',
    orderRef: '1042',
    category: 'fragile',
    destinationNote: 'Portland, OR\n12 Elm Street',
    packNotes: 'Wrap each mug twice',
    boxPresetId: 'Medium',
    fillerWeight: 0.1,
    ...createPostage(148, 9.5),
    items: createItems({ 'Stoneware mug': 4, 'Coaster set': 4, 'Tea tin': 3 }),
    doneCount: 1,
  },
  {
    title: 'Tall vase',
    orderRef: '1041',
    category: 'fragile',
    destinationNote: 'Austin, TX',
    boxPresetId: 'Large',
    ...createPostage(120, 14.2),
    items: [TALL_VASE],
    doneCount: 0,
  },
  {
    title: 'Market restock',
    category: 'restock',
    destinationNote: 'Stall 14, Riverside',
    packNotes: 'Paper between the planters',
    boxPresetId: 'Large',
    fillerWeight: 0.2,
    ...createPostage(310, 18),
    items: createItems({ Planter: 7 }),
    doneCount: 2,
  },
  {
    title: 'Linen apron return',
    category: 'return',
    destinationNote: 'Returns desk',
    boxPresetId: 'Mailer',
    items: createItems({ 'Linen apron': 1, 'Card pack': 1 }),
  },
  {
    title: 'Candle gift',
    lane: 'ready',
    orderRef: '1039',
    category: 'gift',
    destinationNote: 'Madison, WI',
    packNotes: 'Gift card on top, no invoice',
    boxPresetId: 'Gift box',
    fillerWeight: 0.05,
    ...createPostage(null, 8.75),
    items: createItems({ 'Jar candle': 6, 'Card pack': 1 }),
  },
  {
    title: 'Two mugs and a bowl',
    lane: 'ready',
    orderRef: '1038',
    category: 'fragile',
    destinationNote: 'Brooklyn, NY',
    packNotes: 'Bowl in a double sleeve',
    boxPresetId: 'Gift box',
    fillerWeight: 0.08,
    ...createPostage(86, 8.4),
    items: createItems({ 'Stoneware mug': 2, 'Cereal bowl': 1 }),
  },
  {
    title: 'Wholesale, 36 tins',
    lane: 'packed',
    orderRef: 'PO-2207',
    category: 'wholesale',
    destinationNote: 'Corner grocer, Ithaca',
    boxPresetId: 'Large',
    ...createPostage(270, 16.8),
    items: createItems({ 'Tea tin': 36 }),
  },
  {
    title: 'Planter pair',
    lane: 'handedOff',
    orderRef: '1035',
    category: 'fragile',
    destinationNote: 'Denver, CO',
    packNotes: 'Corner pads on both',
    boxPresetId: 'Small',
    ...createPostage(96, 11.3),
    items: createItems({ Planter: 2, 'Soap bar': 4 }),
  },
  {
    title: 'Notebook bundle',
    lane: 'handedOff',
    orderRef: '1033',
    category: 'resale',
    destinationNote: 'Salem, MA',
    boxPresetId: 'Mailer',
    ...createPostage(42, 5.6),
    items: createItems({ Notebook: 3 }),
  },
  {
    title: 'Breakfast set',
    lane: 'handedOff',
    orderRef: '1031',
    category: 'fragile',
    destinationNote: 'Tucson, AZ',
    packNotes: 'Handles facing in',
    boxPresetId: 'Gift box',
    ...createPostage(86, 9.1),
    items: createItems({ 'Stoneware mug': 2, 'Cereal bowl': 1 }),
  },
];

/** A small homeware shop with plans in every lane. */
export const createSampleShop = (): AppData => assembleShop(PRESETS, PLANS);
