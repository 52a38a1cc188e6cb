import { createPlanView } from '@/domain/board/buildBoard';
import { DEFAULT_SETTINGS, EMPTY_APP_DATA } from '@/domain/records/defaults';
import { createFormatter } from '@/lib/format/createFormatter';

export const TIMESTAMP = '2027-01-04T09:00:00.000Z';

export const buildPreset = (overrides = {}) => ({
  id: 'small',
  name: 'Small',
  innerL: 30,
  innerW: 20,
  innerH: 15,
  tareWeight: 0.2,
  sortIndex: 0,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  ...overrides,
});

/** With the default preset and the default item, the plan has no blocker. */
export const buildPlan = (overrides = {}) => ({
  id: 'plan',
  title: 'Mug set',
  orderRef: '',
  category: 'other',
  destinationNote: 'Leeds',
  packNotes: '',
  boxPresetId: 'small',
  customBox: null,
  fillerWeight: 0,
  saleValue: null,
  postageBudget: null,
  postageEstimate: 8,
  lane: 'planning',
  dimNote: '',
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  handedOffAt: overrides.lane === 'handedOff' ? TIMESTAMP : null,
  ...overrides,
});

export const buildItem = (overrides = {}) => ({
  id: 'item',
  planId: 'plan',
  name: 'Cube',
  l: 10,
  w: 10,
  h: 10,
  unitWeight: 0.5,
  count: 6,
  fragile: false,
  sortIndex: 0,
  ...overrides,
});

export const buildChecklistItem = (overrides = {}) => ({
  id: 'check',
  planId: 'plan',
  label: 'Items counted',
  done: false,
  sortIndex: 0,
  ...overrides,
});

export const buildSettings = (overrides = {}) => ({ ...DEFAULT_SETTINGS, ...overrides });

/** One preset and one plan without a blocker. */
export const buildAppData = (overrides = {}) => ({
  ...EMPTY_APP_DATA,
  boxes: [buildPreset()],
  plans: [buildPlan()],
  items: [buildItem()],
  ...overrides,
});

export const buildPlanInput = (overrides = {}) => ({
  plan: buildPlan(),
  box: { name: 'Small', l: 30, w: 20, h: 15, tare: 0.2 },
  items: [buildItem()],
  checklist: [],
  settings: DEFAULT_SETTINGS,
  ...overrides,
});

export const buildPlanView = (overrides = {}) => createPlanView(buildPlanInput(overrides));

export const buildFormatter = (overrides = {}) =>
  createFormatter({ unitSystem: 'metric', currency: 'USD', decimalSeparator: '.', ...overrides });

export const OPERATION_TIMESTAMP = '2027-01-10T22:05:00.000Z';

export const buildContext = () => {
  let lastId = 0;

  return { timestamp: OPERATION_TIMESTAMP, generateId: () => `new-${++lastId}` };
};

export const buildBackupText = (overrides = {}) =>
  JSON.stringify({ schemaVersion: 1, ...buildAppData(), ...overrides });
