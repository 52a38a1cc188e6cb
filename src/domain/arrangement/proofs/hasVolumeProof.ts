import { getTotalVolume, getVolume } from '../problem/geometry';
import type { Problem } from '../problem/types';
import { exceedsCapacity } from './exceedsCapacity';

/** Units do not overlap, so their volumes cannot sum to more than the volume of the box. */
export const hasVolumeProof = ({ boxSize, items }: Problem): boolean =>
  exceedsCapacity(getTotalVolume(items), getVolume(boxSize));
