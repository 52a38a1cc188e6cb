import { enqueueTask } from './taskQueue';
import type { Steps } from './types';

let clockMs = 0;
let stepLog: string[] = [];

/** Each step logs `name` and advances the clock by 1 ms. */
function* createTask(name: string, stepCount: number): Steps<void> {
  for (let index = 0; index < stepCount; index++) {
    stepLog.push(name);
    clockMs++;
    yield;
  }
}

function* callInTask(callback: () => void): Steps<void> {
  yield;
  callback();
}

beforeEach(() => {
  stepLog = [];
  jest.useFakeTimers();
  jest.spyOn(performance, 'now').mockImplementation(() => clockMs);
});

afterEach(() => {
  jest.runAllTimers();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('runs 4 ms of steps per macrotask, however many tasks there are', () => {
  for (let index = 0; index < 30; index++) enqueueTask(createTask('task', 3));

  jest.runOnlyPendingTimers();

  expect(stepLog).toHaveLength(4);
});

it('runs a short task before an earlier long task ends', () => {
  enqueueTask(createTask('L', 8));
  enqueueTask(createTask('s', 1));

  jest.runAllTimers();

  expect(stepLog.join('')).toBe('LLLLsLLLL');
});

it('stops a task that is cancelled between slices', () => {
  const cancel = enqueueTask(createTask('task', 100));
  jest.runOnlyPendingTimers();

  cancel();
  jest.runAllTimers();

  expect(stepLog).toHaveLength(4);
});

it('skips a task that an earlier task cancels in the same slice', () => {
  enqueueTask(callInTask(() => cancel()));
  const cancel = enqueueTask(createTask('task', 1));

  jest.runAllTimers();

  expect(stepLog).toEqual([]);
});

it('leaves no timeout after the last task is cancelled', () => {
  enqueueTask(createTask('task', 1))();

  expect(jest.getTimerCount()).toBe(0);
});

it('continues with the other tasks after one throws', () => {
  enqueueTask(
    callInTask(() => {
      throw new Error('listener failed');
    }),
  );
  enqueueTask(createTask('task', 1));

  expect(() => jest.runOnlyPendingTimers()).toThrow('listener failed');
  jest.runAllTimers();

  expect(stepLog).toEqual(['task']);
});
