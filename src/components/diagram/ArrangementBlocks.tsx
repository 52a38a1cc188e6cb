import type { ReactElement } from 'react';

import type { Block } from '@/domain/arrangement/types';
import { getVisibleFaces } from '@/lib/isometric/getVisibleFaces';

import { BlockFaces } from './BlockFaces';

type ArrangementBlocksProps = { blocks: readonly Block[]; activeBlockIndex: number | undefined };

export const ArrangementBlocks = ({
  blocks,
  activeBlockIndex,
}: ArrangementBlocksProps): ReactElement => {
  if (activeBlockIndex === undefined) {
    return <BlockFaces faces={getVisibleFaces(blocks)} variant="normal" />;
  }

  const faces = getVisibleFaces(blocks.slice(0, activeBlockIndex + 1));
  const earlierFaces = faces.filter((face) => face.blockIndex < activeBlockIndex);
  const activeFaces = faces.filter((face) => face.blockIndex === activeBlockIndex);
  const unclippedFaces = getVisibleFaces(blocks.slice(activeBlockIndex, activeBlockIndex + 1));

  // The translucent copy of the active block shows only where earlier blocks hide the opaque one.
  return (
    <>
      <BlockFaces faces={earlierFaces} variant="muted" />
      <BlockFaces faces={unclippedFaces} variant="occluded" />
      <BlockFaces faces={activeFaces} variant="active" />
    </>
  );
};
