import type { ItemValues } from '@/domain/plans/rowOperations';
import { ITEM_COUNT_RANGE, MAX_TEXT_LENGTH, MAX_TYPED_NUMBER } from '@/domain/records/limits';
import type { AppData, PackPlan } from '@/domain/records/types';

import { assembleShop } from './assembleShop';
import { PRODUCTS } from './shopCatalog';

const PRESET_COUNT = 30;
const MAX = MAX_TYPED_NUMBER;

type TextFactory = (length: number) => string;

const createSentence: TextFactory = (length) =>
  ''.padEnd(length, 'Hand-thrown wide stoneware serving bowls with a matte glaze, ');
const createWord: TextFactory = (length) => ''.padEnd(length, 'Donaudampfschifffahrt');

const createTexts = (createText: TextFactory): Partial<PackPlan> => ({
  title: createText(MAX_TEXT_LENGTH.title),
  orderRef: createText(MAX_TEXT_LENGTH.orderRef),
  destinationNote: createText(MAX_TEXT_LENGTH.destinationNote),
  packNotes: createText(MAX_TEXT_LENGTH.packNotes),
  dimNote: createText(MAX_TEXT_LENGTH.dimNote),
});

const createLargestItem = (createText: TextFactory): ItemValues => ({
  name: createText(MAX_TEXT_LENGTH.itemName),
  l: MAX,
  w: MAX,
  h: MAX,
  unitWeight: MAX,
  count: ITEM_COUNT_RANGE.max,
  fragile: true,
});

/** The longest text and the largest number in every field, for checking layouts. */
export const createExtremeShop = (): AppData => {
  const largestBox = {
    name: createWord(MAX_TEXT_LENGTH.boxName),
    l: MAX,
    w: MAX,
    h: MAX,
    tare: MAX,
  };
  const presets = Array.from({ length: PRESET_COUNT - 1 }, (_, index) => ({
    name: index === 0 ? createSentence(MAX_TEXT_LENGTH.boxName) : `Carton ${index}`,
    l: 20 + index * 1.5,
    w: 14 + index,
    h: 8 + index,
    tare: 0.1 + index / 50,
  }));
  const amounts = { fillerWeight: MAX, saleValue: MAX, postageBudget: MAX, postageEstimate: MAX };

  return assembleShop(
    [largestBox, ...presets],
    [
      {
        ...createTexts(createWord),
        ...amounts,
        boxPresetId: largestBox.name,
        items: [createLargestItem(createWord)],
      },
      {
        title: 'Every blocker',
        boxPresetId: 'Carton 1',
        saleValue: 1,
        postageBudget: 2,
        postageEstimate: MAX,
        items: [createLargestItem(createSentence), createLargestItem(createWord)],
        doneCount: 0,
      },
      {
        ...createTexts(createSentence),
        boxPresetId: 'Carton 28',
        items: [...PRODUCTS, ...PRODUCTS].map((product) => ({ ...product, count: 2 })),
      },
      {
        title: '999 beads',
        customBox: { l: 20, w: 20, h: 20, tare: 0.1 },
        items: [{ name: 'Bead', l: 2, w: 2, h: 2, unitWeight: 0.0004, count: 999, fragile: false }],
      },
      { title: 'Handed off with blockers', lane: 'handedOff', items: [] },
    ],
  );
};
