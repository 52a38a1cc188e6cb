import type { DeviceServices, KeyValueStorage } from '@/lib/types/DeviceServices';

import { createExtremeShop } from './sampleData/createExtremeShop';
import { createSampleShop } from './sampleData/createSampleShop';
import { generateShop } from './sampleData/generateShop';
import { createBrowserServices } from './standIns/createBrowserServices';
import { createBrowserStorage, createMemoryStorage, seedStorage } from './standIns/storage';

const DEFAULT_PLAN_COUNT = 5000;

/** `storage` is the scenario's own part of `localStorage`. */
type Scenario = (storage: KeyValueStorage, query: URLSearchParams) => DeviceServices;

const throwScenarioError = (): never => {
  throw new Error('The scenario makes this call fail.');
};

const createSampleServices = (
  storage: KeyValueStorage,
  rawValues?: Record<string, string>,
): DeviceServices => createBrowserServices(seedStorage(storage, createSampleShop, rawValues));

const SCENARIOS: Record<string, Scenario> = {
  sample: (storage) => createSampleServices(storage),
  empty: (storage) => createBrowserServices(storage),
  extreme: (storage) => createBrowserServices(seedStorage(storage, createExtremeShop)),

  // 5,000 plans exceed the quota of `localStorage`.
  large: (_storage, query) => {
    const planCount = Number(query.get('plans') ?? DEFAULT_PLAN_COUNT);

    return createBrowserServices(seedStorage(createMemoryStorage(), () => generateShop(planCount)));
  },
  'failing-writes': (storage) => ({
    ...createSampleServices(storage),
    storage: { ...storage, set: throwScenarioError, remove: throwScenarioError },
  }),
  'failing-clipboard': (storage) => ({
    ...createSampleServices(storage),
    clipboard: { copyText: throwScenarioError },
  }),
  damaged: (storage) => createSampleServices(storage, { checklist: '[{"id":' }),
  newer: (storage) => createSampleServices(storage, { schemaVersion: '2' }),
  unavailable: (storage) => createBrowserServices({ ...storage, getString: throwScenarioError }),

  // The Settings tab reads the version while it renders, so opening it reaches the error boundary.
  crash: (storage) =>
    Object.defineProperty(createSampleServices(storage), 'appVersion', { get: throwScenarioError }),
};

export const createScenarioServices = (query: URLSearchParams): DeviceServices => {
  const name = query.get('scenario') ?? 'sample';
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new Error(`scenario is "${name}"; expected one of ${Object.keys(SCENARIOS).join(', ')}.`);
  }

  return scenario(createBrowserStorage(name), query);
};
