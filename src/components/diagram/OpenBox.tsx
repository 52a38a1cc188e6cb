import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import type { Vector } from '@/domain/arrangement/types';
import { KRAFT_COLORS } from '@/lib/constants/colors';
import { getOpenBoxPaths } from '@/lib/isometric/getOpenBoxPaths';

const EDGE_PROPS = { stroke: KRAFT_COLORS.edge, strokeWidth: 1, strokeLinejoin: 'round' } as const;

type OpenBoxProps = { size: Vector; children: ReactNode };

/** Draws `children` in front of the far walls and behind the edges of the near walls. */
export const OpenBox = ({ size, children }: OpenBoxProps): ReactElement => {
  const paths = getOpenBoxPaths(size);

  return (
    <>
      <G {...EDGE_PROPS}>
        <Path d={paths.floor} fill={KRAFT_COLORS.right} />
        <Path d={paths.leftWall} fill={KRAFT_COLORS.left} />
        <Path d={paths.rightWall} fill={KRAFT_COLORS.top} />
      </G>
      {children}
      <Path d={paths.nearEdges} fill="none" {...EDGE_PROPS} />
    </>
  );
};
