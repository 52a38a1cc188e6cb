import type { Axis, ScaledBlock } from '../problem/types';

export const moveBlock = (block: ScaledBlock, axis: Axis, start: number): ScaledBlock =>
  block.position[axis] === start
    ? block
    : { ...block, position: { ...block.position, [axis]: start } };
