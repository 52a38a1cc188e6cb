import { useRef, useState } from 'react';

type ExclusiveTask<Name> = {
  runningTaskName: Name | null;

  /** Does nothing while another task runs. `task` handles its own errors. */
  runTask: (name: Name, task: () => Promise<unknown>) => void;
};

export const useExclusiveTask = <Name extends string>(): ExclusiveTask<Name> => {
  // A second tap can arrive before the next render, so the guard cannot be state.
  const isRunningRef = useRef(false);

  const [runningTaskName, setRunningTaskName] = useState<Name | null>(null);

  const runTask = (name: Name, task: () => Promise<unknown>): void => {
    if (isRunningRef.current) return;

    isRunningRef.current = true;
    setRunningTaskName(name);
    void task().finally(() => {
      isRunningRef.current = false;
      setRunningTaskName(null);
    });
  };

  return { runningTaskName, runTask };
};
