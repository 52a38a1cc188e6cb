import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { Block } from '@/domain/arrangement/types';
import { getVisibleFaces } from '@/lib/isometric/getVisibleFaces';

import { BlockFaces } from './BlockFaces';

const HIDDEN_PART_OPACITY = 0.55;

type ArrangementBlocksProps = { blocks: readonly Block[]; activeBlockIndex: number | undefined };

export const ArrangementBlocks = ({
  blocks,
  activeBlockIndex,
}: ArrangementBlocksProps): ReactElement => {
  if (activeBlockIndex === undefined) return <BlockFaces faces={getVisibleFaces(blocks)} />;

  const faces = getVisibleFaces(blocks.slice(0, activeBlockIndex + 1));
  const unclippedFaces = getVisibleFaces(blocks.slice(activeBlockIndex, activeBlockIndex + 1));

  // The translucent copy shows the active block through the earlier blocks that hide it.
  return (
    <>
      <BlockFaces faces={faces.filter((face) => face.blockIndex < activeBlockIndex)} isMuted />
      <G opacity={HIDDEN_PART_OPACITY}>
        <BlockFaces faces={unclippedFaces} />
      </G>
      <BlockFaces faces={faces.filter((face) => face.blockIndex === activeBlockIndex)} />
    </>
  );
};
