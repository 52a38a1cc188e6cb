import { addPreset, getPresetBox } from '@/domain/boxes/presetOperations';
import { evaluatePlan } from '@/domain/evaluation/evaluatePlan';
import { roundUp } from '@/domain/numbers/decimalArithmetic';
import { DEFAULT_SETTINGS, EMPTY_APP_DATA } from '@/domain/records/defaults';
import type {
  AppData,
  BoxPreset,
  ChecklistItem,
  Lane,
  PackItem,
  PackPlan,
} from '@/domain/records/types';

import { createRandom, type Random } from './createRandom';
import { PRESETS, PRODUCTS, TOWNS } from './shopCatalog';

const SEED = 20_270_108;
const LATEST_PLAN_TIME = Date.parse('2027-01-08T17:00:00Z');
const PLAN_INTERVAL_MS = 105 * 60 * 1000;
const FIRST_ORDER_NUMBER = 1001;

/** The lanes of the newest plans, newest first. Every older plan is handed off. */
const OPEN_LANES = [
  ...Array<Lane>(8).fill('planning'),
  ...Array<Lane>(7).fill('ready'),
  ...Array<Lane>(5).fill('packed'),
];

type Order = { plan: PackPlan; items: PackItem[]; checklist: ChecklistItem[] };

/** `age` is the number of plans that are newer. */
const getTimestamp = (age: number): string =>
  new Date(LATEST_PLAN_TIME - age * PLAN_INTERVAL_MS).toISOString();

const generateItems = (random: Random, planId: string): PackItem[] => {
  const products = new Set(
    Array.from({ length: random.getInteger(1, 4) }, () => random.pickElement(PRODUCTS)),
  );

  return [...products].map((product, sortIndex) => ({
    id: random.generateId(),
    planId,
    ...product,
    count: random.getInteger(1, 4),
    sortIndex,
  }));
};

const generatePlan = (random: Random, id: string, items: PackItem[], age: number): PackPlan => {
  const lane = OPEN_LANES[age] ?? 'handedOff';
  const isFragile = items.some((item) => item.fragile);
  const unitCount = items.reduce((count, item) => count + item.count, 0);
  const postageEstimate = random.getInteger(24, 64) / 4;

  return {
    id,
    title: items
      .slice(0, 2)
      .map((item) => item.name)
      .join(' + '),
    orderRef: '',
    category: random.pickElement([isFragile ? 'fragile' : 'other', 'gift', 'restock'] as const),
    destinationNote: random.pickElement(TOWNS),
    packNotes: isFragile ? 'Wrap each piece twice' : '',
    boxPresetId: null,
    customBox: null,
    fillerWeight: random.getInteger(1, 4) / 20,
    saleValue: 20 + unitCount * random.getInteger(8, 24),
    postageBudget: roundUp(postageEstimate, 0) + random.getInteger(0, 3),
    postageEstimate,
    lane,
    dimNote: '',
    createdAt: getTimestamp(age),
    updatedAt: getTimestamp(age),
    handedOffAt: lane === 'handedOff' ? getTimestamp(age - OPEN_LANES.length) : null,
  };
};

/** Draws items until a preset holds them with no blocker. Only plans in Planning have open ticks. */
const generateOrder = (random: Random, presets: BoxPreset[], age: number): Order => {
  const planId = random.generateId();
  const items = generateItems(random, planId);
  const plan = generatePlan(random, planId, items, age);
  const preset = presets.find((candidate) => {
    const box = getPresetBox(candidate);
    const evaluation = evaluatePlan({
      plan,
      box,
      items,
      checklist: [],
      settings: DEFAULT_SETTINGS,
    });

    return evaluation.blockers.length === 0 && evaluation.voidState === 'good';
  });
  if (!preset) return generateOrder(random, presets, age);

  const labels = DEFAULT_SETTINGS.defaultChecklist;
  const doneCount = plan.lane === 'planning' ? random.getInteger(0, labels.length) : labels.length;
  const checklist = labels.map((label, sortIndex) => ({
    id: random.generateId(),
    planId,
    label,
    done: sortIndex < doneCount,
    sortIndex,
  }));

  return { plan: { ...plan, boxPresetId: preset.id }, items, checklist };
};

/** Returns a metric shop with `planCount` plans. Its open plans are the same at every size. */
export const generateShop = (planCount: number): AppData => {
  const random = createRandom(SEED);
  const context = { timestamp: getTimestamp(planCount), generateId: random.generateId };
  const shop = PRESETS.reduce(
    (data, values) => addPreset(data, random.generateId(), values, context),
    EMPTY_APP_DATA,
  );
  const orders = Array.from({ length: planCount }, (_, age) =>
    generateOrder(random, shop.boxes, age),
  ).reverse();

  return {
    ...shop,
    plans: orders.map(({ plan }, index) => ({
      ...plan,
      orderRef: `${FIRST_ORDER_NUMBER + index}`,
    })),
    items: orders.flatMap((order) => order.items),
    checklist: orders.flatMap((order) => order.checklist),
  };
};
