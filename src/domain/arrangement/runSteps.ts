import type { Steps } from './types';

/** Runs `steps` to the end without a pause. */
export const runSteps = <Result>(steps: Steps<Result>): Result => {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
};
