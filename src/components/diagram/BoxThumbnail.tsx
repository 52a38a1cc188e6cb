import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Dimensions } from '@/domain/records/types';
import { getProjectedExtent } from '@/lib/isometric/getClosedBoxPaths';
import { getClosedBoxPicture } from '@/lib/isometric/getClosedBoxPicture';

const MIN_RELATIVE_SIZE = 0.5;

type BoxThumbnailProps = {
  box: Dimensions;
  size: number;

  /** The box that fills the square. `box` is drawn at the same scale, within limits. */
  referenceBox?: Dimensions;
};

export const BoxThumbnail = ({
  box,
  size,
  referenceBox = box,
}: BoxThumbnailProps): ReactElement => {
  const extentRatio = getProjectedExtent(box) / getProjectedExtent(referenceBox);
  const relativeSize = Math.min(1, Math.max(MIN_RELATIVE_SIZE, extentRatio));
  const { viewBox, layers } = getClosedBoxPicture(box, size, relativeSize);

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={viewBox}>
        {layers.map((layer, index) => (
          <Path key={index} {...layer} />
        ))}
      </Svg>
    </View>
  );
};
