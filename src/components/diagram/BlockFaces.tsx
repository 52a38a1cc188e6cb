import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { VisibleFace } from '@/lib/isometric/getVisibleFaces';

import { getFacePaths } from './getFacePaths';

const LINE_COLOR = '#45424D';
const LINE_WIDTH = 0.9;

const VARIANT_STYLES = {
  normal: { fillOpacity: 1, lineProps: { strokeOpacity: 0.55 } },
  muted: { fillOpacity: 1, lineProps: { strokeOpacity: 0.32 } },
  active: { fillOpacity: 1, lineProps: { strokeOpacity: 1 } },
  occluded: { fillOpacity: 0.6, lineProps: { strokeDasharray: [3, 3] } },
};

type BlockFacesProps = { faces: readonly VisibleFace[]; variant: keyof typeof VARIANT_STYLES };

export const BlockFaces = ({ faces, variant }: BlockFacesProps): ReactElement | null => {
  if (faces.length === 0) return null;

  const { fillOpacity, lineProps } = VARIANT_STYLES[variant];
  const { fills, linePath } = getFacePaths(faces, variant === 'muted');

  return (
    <>
      {fills.map(({ color, path }) => (
        <Path key={color} d={path} fill={color} fillOpacity={fillOpacity} />
      ))}
      <Path
        d={linePath}
        fill="none"
        stroke={LINE_COLOR}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        {...lineProps}
      />
    </>
  );
};
