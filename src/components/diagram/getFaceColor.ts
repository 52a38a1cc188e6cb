import { getItemColor } from '@/lib/constants/colors';
import type { FaceName } from '@/lib/isometric/cuboids';

const MUTED_BASE_COLOR = '#DCDCE1';
const MUTED_BASE_RATIO = 0.8;

const FACE_SHADING: Record<FaceName, { color: string; ratio: number }> = {
  top: { color: '#FFFFFF', ratio: 0.3 },
  left: { color: '#000000', ratio: 0 },
  right: { color: '#000000', ratio: 0.18 },
};

const parseChannel = (color: string, channelIndex: number): number =>
  parseInt(color.slice(1 + channelIndex * 2, 3 + channelIndex * 2), 16);

/** Interpolates between two `#RRGGBB` colors. `ratio` is from 0 (`from`) to 1 (`to`). */
const mixColors = (from: string, to: string, ratio: number): string => {
  const channels = [0, 1, 2].map((index) =>
    Math.round(parseChannel(from, index) * (1 - ratio) + parseChannel(to, index) * ratio),
  );

  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
};

export const getFaceColor = (itemIndex: number, faceName: FaceName, isMuted: boolean): string => {
  const itemColor = getItemColor(itemIndex);
  const color = isMuted ? mixColors(itemColor, MUTED_BASE_COLOR, MUTED_BASE_RATIO) : itemColor;
  const shading = FACE_SHADING[faceName];

  return mixColors(color, shading.color, shading.ratio);
};
