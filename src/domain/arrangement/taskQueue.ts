import type { Steps } from './types';

const SLICE_DURATION_MS = 4;

// A Set iterates in insertion order; a task moves to the end when a slice starts to run it.
const pendingTasks = new Set<Steps<void>>();
let timeoutId: ReturnType<typeof setTimeout> | undefined;

const runTask = (task: Steps<void>, deadline: number): void => {
  pendingTasks.delete(task);
  pendingTasks.add(task);
  do {
    if (task.next().done) pendingTasks.delete(task);
  } while (pendingTasks.has(task) && performance.now() < deadline);
};

const runSlice = (): void => {
  const deadline = performance.now() + SLICE_DURATION_MS;
  try {
    for (const task of pendingTasks) {
      runTask(task, deadline);
      if (performance.now() >= deadline) break;
    }
  } finally {
    // A task that throws must not block the others.
    scheduleSlice();
  }
};

/** Replaces the pending timeout, so that there is at most one, and none for an empty queue. */
const scheduleSlice = (): void => {
  clearTimeout(timeoutId);
  timeoutId = pendingTasks.size > 0 ? setTimeout(runSlice, 0) : undefined;
};

/**
 * Runs `task` in later macrotasks and returns a function that cancels it. All tasks share one slice
 * per macrotask in round-robin order, so a long task delays neither the UI nor a short task.
 */
export const enqueueTask = (task: Steps<void>): (() => void) => {
  pendingTasks.add(task);
  scheduleSlice();
  return () => {
    pendingTasks.delete(task);
    scheduleSlice();
  };
};
