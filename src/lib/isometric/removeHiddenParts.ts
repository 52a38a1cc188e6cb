import { type Cuboid, isNearer } from './cuboids';
import { getBoundingRegion, isOverlapping, type Region, subtractRegion } from './regions';

/** A cuboid with its outline in the picture, and the parts of that outline not known to be hidden. */
type Solid = { cuboid: Cuboid; silhouette: Region; visibleParts: Region[] };

// Up to this many solids, comparing all pairs is faster than dividing them.
const MAX_GROUP_SIZE = 12;

const hideBehind = (solid: Solid, occluder: Solid): void => {
  solid.visibleParts = subtractRegion(solid.visibleParts, occluder.silhouette);
};

const isVisible = (solid: Solid): boolean => solid.visibleParts.length > 0;

/**
 * Clips the farther solid of each pair that `solid` forms with `others`. A hidden solid is skipped,
 * because it hides nothing that the solids in front of it do not.
 */
const clipPairs = (solid: Solid, others: readonly Solid[]): void => {
  for (const other of others) {
    if (!isOverlapping(solid.silhouette, other.silhouette) || !isVisible(other)) continue;
    if (isNearer(solid.cuboid, other.cuboid)) hideBehind(other, solid);
    else hideBehind(solid, other);
    if (!isVisible(solid)) return;
  }
};

const compareByA = (first: Solid, second: Solid): number =>
  first.silhouette.minA - second.silhouette.minA;

const compareByB = (first: Solid, second: Solid): number =>
  first.silhouette.minB - second.silhouette.minB;

/** Returns those of `solids` that overlap the bounding region of `others`. */
const filterOverlapping = (solids: readonly Solid[], others: readonly Solid[]): Solid[] => {
  const bounds = getBoundingRegion(others.map((other) => other.silhouette));

  return solids.filter((solid) => isOverlapping(solid.silhouette, bounds));
};

/**
 * Updates the `visibleParts` of disjoint `solids`, and returns those that have any left. It divides
 * the picture in half, in alternating directions, so that solids far apart are never compared.
 */
export const removeHiddenParts = <T extends Solid>(solids: readonly T[], depth = 0): T[] => {
  if (solids.length <= MAX_GROUP_SIZE) {
    solids.forEach((solid, index) => clipPairs(solid, solids.slice(0, index)));

    return solids.filter(isVisible);
  }

  const sorted = solids.slice().sort(depth % 2 === 0 ? compareByA : compareByB);
  const middle = Math.floor(sorted.length / 2);
  const first = removeHiddenParts(sorted.slice(0, middle), depth + 1);
  const second = removeHiddenParts(sorted.slice(middle), depth + 1);
  const others = filterOverlapping(second, first);
  for (const solid of filterOverlapping(first, second)) clipPairs(solid, others);

  return first.concat(second).filter(isVisible);
};
