import { useRef, useState } from 'react';

interface ExclusiveAction {
  isRunning: boolean;
  /** Does nothing while an earlier `action` is pending. Rejects if `action` rejects. */
  runExclusive: (action: () => Promise<unknown>) => Promise<void>;
}

/** For an asynchronous action that must not run twice at once. */
export function useExclusiveAction(): ExclusiveAction {
  const [isRunning, setIsRunning] = useState(false);
  // A second call can arrive before the render that disables its control.
  const isRunningRef = useRef(false);

  async function runExclusive(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await action().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runExclusive };
}
