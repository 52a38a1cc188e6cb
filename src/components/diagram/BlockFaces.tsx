import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { VisibleFace } from '@/lib/isometric/getVisibleFaces';
import { formatRegionPath } from '@/lib/isometric/svgPaths';

import { getFaceColor } from './getFaceColor';

const LINE_COLOR = '#1C1C2E';
const LINE_WIDTH = 0.8;
const LINE_OPACITY = { normal: 0.42, muted: 0.24 };

type BlockFacesProps = { faces: readonly VisibleFace[]; isMuted?: boolean };

/** Draws one path per color, so the node count does not grow with the number of blocks. */
export const BlockFaces = ({ faces, isMuted = false }: BlockFacesProps): ReactElement => {
  const pathsByColor = new Map<string, string>();

  for (const { itemIndex, name, areas } of faces) {
    const color = getFaceColor(itemIndex, name, isMuted);
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + formatRegionPath(areas));
  }

  return (
    <>
      {[...pathsByColor].map(([color, path]) => (
        <Path key={color} d={path} fill={color} />
      ))}
      {faces.length > 0 && (
        <Path
          d={formatRegionPath(faces.flatMap((face) => face.lines))}
          fill="none"
          stroke={LINE_COLOR}
          strokeWidth={LINE_WIDTH}
          strokeOpacity={isMuted ? LINE_OPACITY.muted : LINE_OPACITY.normal}
          strokeLinejoin="round"
        />
      )}
    </>
  );
};
