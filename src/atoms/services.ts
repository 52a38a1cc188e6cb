import { atom } from 'jotai';

import type { OperationContext } from '@/domain/records/types';
import type { DeviceServices } from '@/lib/types/DeviceServices';

/** Set once, by `createAppStore`. */
export const providedServicesAtom = atom<DeviceServices | null>(null);

export const servicesAtom = atom((get) => {
  const services = get(providedServicesAtom);
  if (!services) throw new Error('providedServicesAtom is null; use createAppStore(services).');

  return services;
});

export const createOperationContext = (services: DeviceServices): OperationContext => ({
  timestamp: services.getCurrentTime().toUTC().toISO(),
  generateId: services.generateId,
});
