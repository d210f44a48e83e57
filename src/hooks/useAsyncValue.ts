import { useCallback, useEffect, useState } from 'react';

type AsyncResult<Value> =
  { status: 'loading' } | { status: 'loaded'; value: Value } | { status: 'failed'; error: unknown };

/**
 * Calls `loadValue` on mount and whenever its identity changes, and drops stale results.
 * `reloadValue` calls it again, and keeps a loaded value on screen meanwhile.
 */
export function useAsyncValue<Value>(
  loadValue: () => Promise<Value>,
): AsyncResult<Value> & { reloadValue: () => void } {
  const [reloadCount, setReloadCount] = useState(0);
  const [settled, setSettled] = useState<{ source: unknown; result: AsyncResult<Value> }>();

  useEffect(() => {
    let isCurrent = true;
    function setResult(result: AsyncResult<Value>): void {
      if (isCurrent) setSettled({ source: loadValue, result });
    }
    loadValue().then(
      (value) => setResult({ status: 'loaded', value }),
      (error: unknown) => setResult({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, reloadCount]);

  const reloadValue = useCallback(() => {
    setSettled((previous) => (previous?.result.status === 'failed' ? undefined : previous));
    setReloadCount((count) => count + 1);
  }, []);

  return {
    ...(settled?.source === loadValue ? settled.result : { status: 'loading' }),
    reloadValue,
  };
}
