import { LANES } from '@/domain/records/enums';
import { PAGE_MARGIN } from '@/lib/constants/layout';

const MIN_COLUMN_WIDTH = 165;

export const LANE_GAP = 10;

/** Whether the four lanes fit side by side in a board of `width`. */
export const hasWidthForColumns = (width: number): boolean =>
  width - 2 * PAGE_MARGIN - (LANES.length - 1) * LANE_GAP >= LANES.length * MIN_COLUMN_WIDTH;
