import { useEffect, useEffectEvent } from 'react';

export function useInterval(isEnabled: boolean, intervalMs: number, onTick: () => void): void {
  const handleTick = useEffectEvent(onTick);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const interval = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(interval);
  }, [isEnabled, intervalMs]);
}
