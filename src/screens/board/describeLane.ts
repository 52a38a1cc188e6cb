import type { Lane } from '@/domain/records/types';
import { formatCount } from '@/lib/format/formatCount';
import { LANE_LABELS } from '@/lib/format/labels';

/** "Planning, 4 plans". */
export const describeLane = (lane: Lane, planCount: number): string =>
  `${LANE_LABELS[lane]}, ${formatCount(planCount, 'plan')}`;
