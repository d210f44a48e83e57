import { useEffect, useRef, useState } from 'react';

import { describeError } from '@/lib/errors';
import { OperationCancelledError } from '@/stores/cargo/dependenciesStore';

import { useApp } from './useApp';

export interface CargoOperation {
  isRunning: boolean;
  errorMessage: string | undefined;
  /** `failureSummary` titles the toast for a failure after the component has unmounted. */
  runOperation: (failureSummary: string, task: () => Promise<void>) => void;
  cancelOperation: () => void;
}

/** The state of a dependency operation that a control has started. */
export function useCargoOperation(projectId: string): CargoOperation {
  const { dependencies, feedback } = useApp().stores;
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function runOperation(failureSummary: string, task: () => Promise<void>): Promise<void> {
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await task();
    } catch (error) {
      if (error instanceof OperationCancelledError) return;
      if (isMounted.current) setErrorMessage(describeError(error));
      else feedback.getState().reportError(failureSummary, error);
    } finally {
      setIsRunning(false);
    }
  }

  return {
    isRunning,
    errorMessage,
    runOperation: (failureSummary, task) => void runOperation(failureSummary, task),
    cancelOperation: () => void dependencies.getState().stopOperations(projectId),
  };
}
