import { useEffect, useRef } from 'react';

/** Returns a getter for a signal that is aborted when the component unmounts. */
export function useUnmountSignal(): () => AbortSignal | undefined {
  const signalRef = useRef<AbortSignal>(undefined);
  useEffect(() => {
    const abortController = new AbortController();
    signalRef.current = abortController.signal;
    return () => abortController.abort();
  }, []);
  return () => signalRef.current;
}
