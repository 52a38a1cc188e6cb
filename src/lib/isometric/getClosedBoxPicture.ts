import type { Dimensions } from '@/domain/records/types';
import { applyOpacity, KRAFT_COLORS } from '@/lib/constants/colors';

import { getClosedBoxPaths } from './getClosedBoxPaths';

const TAPE_COLOR = applyOpacity('#FFFFFF', 0.55);
const SEAM_COLOR = applyOpacity(KRAFT_COLORS.edge, 0.5);
const EDGE_WIDTH_RATIO = 0.008;
const MIN_EDGE_WIDTH = 0.75;

/** The props of an SVG path. */
type Layer = {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeLinejoin?: 'round';
};

/**
 * Returns the taped kraft box in a square of `viewSize`, as layers in drawing order.
 * `relativeSize` is the fraction of the square's side that the box spans.
 */
export const getClosedBoxPicture = (
  box: Dimensions,
  viewSize: number,
  relativeSize: number,
): { viewBox: string; layers: Layer[] } => {
  const extent = viewSize * relativeSize;
  const strokeWidth = Math.max(MIN_EDGE_WIDTH, extent * EDGE_WIDTH_RATIO);
  const paths = getClosedBoxPaths(box, extent - 2 * strokeWidth, viewSize);
  const line = { fill: 'none', strokeWidth, strokeLinejoin: 'round' } as const;

  return {
    viewBox: paths.viewBox,
    layers: [
      { d: paths.top, fill: KRAFT_COLORS.top },
      { d: paths.left, fill: KRAFT_COLORS.left },
      { d: paths.right, fill: KRAFT_COLORS.right },
      { ...line, d: paths.seam, stroke: SEAM_COLOR },
      { ...line, d: paths.edges, stroke: KRAFT_COLORS.edge },
      { d: paths.tape, fill: TAPE_COLOR },
    ],
  };
};
