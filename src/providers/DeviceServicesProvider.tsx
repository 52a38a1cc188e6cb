import { Provider as StoreProvider } from 'jotai';
import { createContext, type ReactElement, type ReactNode, useState } from 'react';

import { createAppStore } from '@/atoms/createAppStore';
import type { DeviceServices } from '@/lib/types/DeviceServices';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

type DeviceServicesProviderProps = { services: DeviceServices; children: ReactNode };

/** Provides `services`, and the store that is loaded from them before the first render. */
export const DeviceServicesProvider = ({
  services,
  children,
}: DeviceServicesProviderProps): ReactElement => {
  const [store] = useState(() => createAppStore(services));

  return (
    <DeviceServicesContext value={services}>
      <StoreProvider store={store}>{children}</StoreProvider>
    </DeviceServicesContext>
  );
};
