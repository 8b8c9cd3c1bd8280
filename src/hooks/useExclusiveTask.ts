import { useRef, useState } from 'react';
import { dismissSnackbar, showSnackbar } from '../store/snackbarStore';

interface ExclusiveTask {
  isRunning: boolean;
  runTask: (task: () => Promise<void>) => Promise<void>;
}

/** Runs one task at a time, so a double tap starts nothing twice, and shows a failure in a snackbar. */
export function useExclusiveTask(describeFailure: (error: unknown) => string): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    // The failure of an earlier attempt must not outlast a retry that succeeds.
    dismissSnackbar();
    try {
      await task();
    } catch (error) {
      showSnackbar(describeFailure(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
