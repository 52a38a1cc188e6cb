import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import type { Block } from '@/domain/arrangement/types';
import type { Dimensions } from '@/domain/records/types';
import { scaleArrangement } from '@/lib/isometric/scaleArrangement';
import { formatViewBox, getProjectedBounds } from '@/lib/isometric/svgPaths';

import { ArrangementBlocks } from './ArrangementBlocks';
import { OpenBox } from './OpenBox';

/** Keeps the strokes at the edge of the picture inside the view box. */
const PADDING = 1;

type ArrangementDiagramProps = {
  box: Dimensions;

  /** In packing order. The picture is computed again whenever this reference changes. */
  blocks: readonly Block[];
  height: number;

  /** Mutes the blocks before this index and omits those after it. */
  activeBlockIndex?: number;
  accessibilityLabel: string;
};

export const ArrangementDiagram = ({
  box: { l, w, h },
  blocks,
  height,
  activeBlockIndex,
  accessibilityLabel,
}: ArrangementDiagramProps): ReactElement => {
  const picture = useMemo(() => {
    const scaled = scaleArrangement({ l, w, h }, blocks, height - 2 * PADDING);
    const bounds = getProjectedBounds(scaled.size);
    const viewBox = formatViewBox(bounds, bounds.width + 2 * PADDING, height);

    return (
      <Svg width="100%" height={height} viewBox={viewBox}>
        <OpenBox size={scaled.size}>
          <ArrangementBlocks blocks={scaled.blocks} activeBlockIndex={activeBlockIndex} />
        </OpenBox>
      </Svg>
    );
  }, [l, w, h, blocks, height, activeBlockIndex]);

  return (
    <View accessible role="img" aria-label={accessibilityLabel} className="w-full">
      {picture}
    </View>
  );
};
