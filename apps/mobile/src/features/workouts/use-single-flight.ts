import { useRef } from 'react';
import { useServices } from '../../services';

/** Returns a function that drops a task while an earlier one runs, so that a double tap writes once. */
export function useSingleFlight(): (task: () => Promise<void>) => Promise<void> {
  const { reportError } = useServices();
  const isRunningRef = useRef(false);
  return async (task) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await task().catch(reportError);
    isRunningRef.current = false;
  };
}
