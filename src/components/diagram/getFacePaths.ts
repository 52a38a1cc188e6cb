import { getItemColor } from '@/lib/constants/colors';
import type { VisibleFace } from '@/lib/isometric/getVisibleFaces';
import { formatAreaPath, formatLinePath } from '@/lib/isometric/svgPaths';

import { getFaceColor } from './getFaceColor';

type Fill = { color: string; path: string };

/** Returns one path per color, so the node count does not grow with the number of blocks. */
export const getFacePaths = (
  faces: readonly VisibleFace[],
  isMuted: boolean,
): { fills: Fill[]; linePath: string } => {
  const fillsByKey = new Map<string, Fill>();
  let linePath = '';

  for (const { itemIndex, name, areas, lines } of faces) {
    const key = getItemColor(itemIndex) + name;
    const fill = fillsByKey.get(key) ?? { color: getFaceColor(itemIndex, name, isMuted), path: '' };
    fill.path += formatAreaPath(areas);
    fillsByKey.set(key, fill);
    linePath += formatLinePath(lines);
  }

  return { fills: [...fillsByKey.values()], linePath };
};
