/** The largest number that can be typed. A unit conversion can store a larger one. */
export const MAX_TYPED_NUMBER = 10_000;

export const MAX_TEXT_LENGTH = {
  boxName: 40,
  title: 60,
  orderRef: 40,
  destinationNote: 500,
  packNotes: 1000,
  dimNote: 200,
  itemName: 60,
  checklistLabel: 80,
} as const;

export const ITEM_COUNT_RANGE = { min: 1, max: 999 } as const;
export const VOID_THRESHOLD_RANGE = { min: 1, max: 99 } as const;
export const TIGHT_THRESHOLD_RANGE = { min: 50, max: 100 } as const;
