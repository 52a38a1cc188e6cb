import type { PresetValues } from '@/domain/boxes/presetOperations';
import type { ItemValues } from '@/domain/plans/rowOperations';

export type Product = Omit<ItemValues, 'count'>;

export const PRODUCTS: readonly Product[] = [
  { name: 'Stoneware mug', l: 12, w: 10, h: 11, unitWeight: 0.42, fragile: true },
  { name: 'Espresso cup', l: 8, w: 7, h: 7, unitWeight: 0.16, fragile: true },
  { name: 'Cereal bowl', l: 16, w: 16, h: 8, unitWeight: 0.48, fragile: true },
  { name: 'Side plate', l: 20, w: 20, h: 3, unitWeight: 0.45, fragile: true },
  { name: 'Bud vase', l: 9, w: 9, h: 16, unitWeight: 0.35, fragile: true },
  { name: 'Teapot', l: 22, w: 15, h: 14, unitWeight: 0.95, fragile: true },
  { name: 'Butter dish', l: 17, w: 11, h: 8, unitWeight: 0.56, fragile: true },
  { name: 'Crème brûlée ramekin', l: 11, w: 11, h: 4, unitWeight: 0.19, fragile: true },
  { name: 'Jar candle', l: 8.5, w: 8.5, h: 10, unitWeight: 0.38, fragile: true },
  { name: 'Planter', l: 14, w: 14, h: 13, unitWeight: 0.72, fragile: true },
  { name: 'Coaster set', l: 10, w: 10, h: 4, unitWeight: 0.15, fragile: false },
  { name: 'Tea tin', l: 6, w: 6, h: 14, unitWeight: 0.12, fragile: false },
  { name: 'Linen tea towel', l: 18, w: 12, h: 2, unitWeight: 0.09, fragile: false },
  { name: 'Linen apron', l: 24, w: 18, h: 3, unitWeight: 0.26, fragile: false },
  { name: 'Oak serving board', l: 28, w: 16, h: 2, unitWeight: 0.62, fragile: false },
  { name: 'Wooden spoon', l: 26, w: 5, h: 2, unitWeight: 0.045, fragile: false },
  { name: 'Soap bar', l: 9, w: 6, h: 3, unitWeight: 0.11, fragile: false },
  { name: 'Beeswax tapers', l: 25, w: 5, h: 2.5, unitWeight: 0.13, fragile: false },
  { name: 'Notebook', l: 21, w: 15, h: 1.5, unitWeight: 0.24, fragile: false },
  { name: 'Card pack', l: 15, w: 11, h: 1.5, unitWeight: 0.07, fragile: false },
];

/** In order of volume. */
export const PRESETS: readonly PresetValues[] = [
  { name: 'Mug box', l: 14, w: 12, h: 12, tare: 0.08 },
  { name: 'Flat mailer', l: 30, w: 22, h: 5, tare: 0.1 },
  { name: 'Cube', l: 17, w: 17, h: 17, tare: 0.14 },
  { name: 'Shoe box', l: 30, w: 18, h: 12, tare: 0.17 },
  { name: 'Small', l: 30, w: 20, h: 15, tare: 0.2 },
  { name: 'Medium', l: 30, w: 25, h: 16, tare: 0.25 },
  { name: 'Large', l: 36, w: 26, h: 18, tare: 0.34 },
  { name: 'Wholesale carton', l: 40, w: 30, h: 20, tare: 0.48 },
];

export const TOWNS = [
  'Asheville, NC',
  'Bend, OR',
  'Boise, ID',
  'Bozeman, MT',
  'Burlington, VT',
  'Duluth, MN',
  'Flagstaff, AZ',
  'Ithaca, NY',
  'Madison, WI',
  'Missoula, MT',
  'Santa Fe, NM',
  'Savannah, GA',
  'Tacoma, WA',
  'Traverse City, MI',
] as const;
