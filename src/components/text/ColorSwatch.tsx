import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getItemColor } from '@/lib/constants/colors';

type ColorSwatchProps = { itemIndex: number };

/** The color in which the diagram draws the item at `itemIndex`. */
export const ColorSwatch = ({ itemIndex }: ColorSwatchProps): ReactElement => (
  <View className="size-3 rounded" style={{ backgroundColor: getItemColor(itemIndex) }} />
);
