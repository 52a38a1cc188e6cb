import { COLOR_SCHEMES } from '@/lib/constants/colors';
import { getClosedBoxPaths } from '@/lib/isometric/getClosedBoxPaths';
import { getClosedBoxPicture } from '@/lib/isometric/getClosedBoxPicture';

const ICON_SIZE = 1024;

const BOX = { l: 30, w: 24, h: 20 };
const MONOCHROME_GAP_WIDTH = 20;

/** The fraction of the image's side that the box spans. */
const RELATIVE_SIZES = {
  icon: 0.7,

  // A launcher's mask can remove everything outside a circle of 66/108 of the side.
  adaptiveLayer: 0.48,
  splash: 1,
};

const createSvg = (viewBox: string, content: string, background = 'none'): string =>
  `<svg width="${ICON_SIZE}" height="${ICON_SIZE}" viewBox="${viewBox}" stroke-linejoin="round"
    style="display: block; background: ${background}">${content}</svg>`;

const createColorSvg = (relativeSize: number, background?: string): string => {
  const { viewBox, layers } = getClosedBoxPicture(BOX, ICON_SIZE, relativeSize);
  const paths = layers.map(
    ({ d, fill, stroke = 'none', strokeWidth = 0 }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );

  return createSvg(viewBox, paths.join(''), background);
};

/** Android reads only the alpha channel of this layer, so the edges and the tape are transparent. */
const createMonochromeSvg = (relativeSize: number): string => {
  const { viewBox, edges, tape } = getClosedBoxPaths(BOX, ICON_SIZE * relativeSize, ICON_SIZE);

  return createSvg(
    viewBox,
    `<mask id="gaps">
      <path d="${edges}" fill="white" stroke="black" stroke-width="${MONOCHROME_GAP_WIDTH}"/>
      <path d="${tape}" fill="black"/>
    </mask>
    <path d="${edges}" mask="url(#gaps)"/>`,
  );
};

/** Returns the SVG source of each image in assets/, by file name. */
export const createIconSvgs = (): Record<string, string> => ({
  'icon.png': createColorSvg(RELATIVE_SIZES.icon, COLOR_SCHEMES.light.accent),
  'icon-dark.png': createColorSvg(RELATIVE_SIZES.icon),
  'icon-foreground.png': createColorSvg(RELATIVE_SIZES.adaptiveLayer),
  'icon-monochrome.png': createMonochromeSvg(RELATIVE_SIZES.adaptiveLayer),
  'splash.png': createColorSvg(RELATIVE_SIZES.splash),
});
