import type { Lane } from '@/domain/records/types';

export const mapLanes = <T>(getValue: (lane: Lane) => T): Record<Lane, T> => ({
  planning: getValue('planning'),
  ready: getValue('ready'),
  packed: getValue('packed'),
  handedOff: getValue('handedOff'),
});
