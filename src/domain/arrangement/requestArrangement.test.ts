import { getArrangementKey, getCachedArrangement } from './arrangementCache';
import { findArrangement } from './findArrangement';
import { requestArrangement } from './requestArrangement';
import { buildBox, buildItem } from './testSupport/builders';

const BOX = buildBox(30, 20, 15);

// The cache outlives a test, so each test has its own unit count.
const buildCubes = (count: number) => [buildItem(5, 5, 5, count)];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('delivers the result of findArrangement once', () => {
  const onResult = jest.fn();

  requestArrangement(BOX, buildCubes(1), onResult);
  jest.runAllTimers();

  expect(onResult.mock.calls).toEqual([[findArrangement(BOX, buildCubes(1))]]);
});

it('answers a repeated request with the cached object', () => {
  const onResult = jest.fn();
  requestArrangement(BOX, buildCubes(2), jest.fn());
  jest.runAllTimers();
  const expected = getCachedArrangement(getArrangementKey(BOX, buildCubes(2)));

  requestArrangement(BOX, buildCubes(2), onResult);
  jest.runAllTimers();

  expect(onResult.mock.calls[0][0]).toBe(expected);
});

it('does not call onResult synchronously, even for a cached result', () => {
  const onResult = jest.fn();
  requestArrangement(BOX, buildCubes(3), jest.fn());
  jest.runAllTimers();

  const cancel = requestArrangement(BOX, buildCubes(3), onResult);

  expect(onResult).not.toHaveBeenCalled();
  cancel();
});

it('cancels one of two equal requests only', () => {
  const results: string[] = [];
  const cancel = requestArrangement(BOX, buildCubes(4), () => results.push('cancelled'));
  requestArrangement(BOX, buildCubes(4), () => results.push('kept'));

  cancel();
  jest.runAllTimers();

  expect(results).toEqual(['kept']);
});
