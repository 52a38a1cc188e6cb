import type { Vector } from '@/domain/arrangement/types';

/** Coordinates closer than this, in view units, are equal. */
export const TOLERANCE = 1e-4;

/** The viewer looks from positive x, y and z, and sees the face at the maximum of each axis. */
export const FACE_AXES = { right: 0, left: 1, top: 2 } as const;

export const FACE_NAMES = ['right', 'left', 'top'] as const;

export type Axis = 0 | 1 | 2;
export type FaceName = (typeof FACE_NAMES)[number];

/** Axis-aligned. With no extent on one axis it is a rectangle, and on two a line segment. */
export type Cuboid = { min: Vector; max: Vector };

export const createVector = (getComponent: (axis: Axis) => number): Vector => [
  getComponent(0),
  getComponent(1),
  getComponent(2),
];

const replaceComponent = (vector: Vector, axis: Axis, value: number): Vector => [
  axis === 0 ? value : vector[0],
  axis === 1 ? value : vector[1],
  axis === 2 ? value : vector[2],
];

/** Returns the cross section of `cuboid` at `coordinate` on `axis`. */
const sliceCuboid = (cuboid: Cuboid, axis: Axis, coordinate: number): Cuboid => ({
  min: replaceComponent(cuboid.min, axis, coordinate),
  max: replaceComponent(cuboid.max, axis, coordinate),
});

export const getNearFace = (cuboid: Cuboid, axis: Axis): Cuboid =>
  sliceCuboid(cuboid, axis, cuboid.max[axis]);

export const getFarFace = (cuboid: Cuboid, axis: Axis): Cuboid =>
  sliceCuboid(cuboid, axis, cuboid.min[axis]);

const isNearerOnAxis = (cuboid: Cuboid, other: Cuboid, axis: Axis): boolean =>
  cuboid.min[axis] >= other.max[axis] - TOLERANCE && cuboid.max[axis] > other.max[axis];

/** Tests whether a plane separates the two cuboids with `cuboid` on the viewer's side of it. */
export const isNearer = (cuboid: Cuboid, other: Cuboid): boolean =>
  isNearerOnAxis(cuboid, other, 2) ||
  isNearerOnAxis(cuboid, other, 0) ||
  isNearerOnAxis(cuboid, other, 1);
