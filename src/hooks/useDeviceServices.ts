import type { DeviceServices } from '@/lib/types/DeviceServices';
import { DeviceServicesContext } from '@/providers/DeviceServicesProvider';

import { useRequiredContext } from './useRequiredContext';

export const useDeviceServices = (): DeviceServices =>
  useRequiredContext(DeviceServicesContext, 'DeviceServicesProvider');
