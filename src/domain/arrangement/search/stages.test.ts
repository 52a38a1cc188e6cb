import { createProblem } from '../problem/createProblem';
import { runSteps } from '../runSteps';
import { buildBox, buildItem, buildLargestItemList } from '../testSupport/builders';
import { EMPTY_RESULT } from './searchBlocks';
import { runFirstStage, runSecondStage } from './stages';

const MAX_ITERATIONS = 1500;

it('skips the first stage for a plan whose volume exceeds the box', () => {
  const problem = createProblem(buildBox(2, 2, 2), [buildItem(1, 1, 1, 9)]);

  expect(runSteps(runFirstStage(problem, MAX_ITERATIONS)).iterationCount).toBe(0);
});

it('stops early when the best arrangement stays far from complete', () => {
  const items = [buildItem(11, 7, 4, 5), buildItem(7, 5, 7, 5), buildItem(10, 5, 7, 2)];
  const problem = createProblem(buildBox(20, 15, 12), items);

  const result = runSteps(runSecondStage(problem, EMPTY_RESULT, false, MAX_ITERATIONS));

  expect(result.iterationCount).toBeLessThan(100);
});

it('stops a tight plan of 200 items of 999 units at maxIterations, over both stages', () => {
  const problem = createProblem(buildBox(218, 218, 218), buildLargestItemList());
  const firstResult = runSteps(runFirstStage(problem, MAX_ITERATIONS));

  const result = runSteps(runSecondStage(problem, firstResult, false, MAX_ITERATIONS));

  expect(result.iterationCount).toBe(MAX_ITERATIONS);
});
