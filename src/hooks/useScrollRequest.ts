import { useEffect, useMemo, useRef } from 'react';

/** Enough frames for a render and its layout to reach the native view. */
const MAX_RETRY_COUNT = 12;

interface ScrollRequest {
  scrollTo: (offset: number) => void;
  cancelScroll: () => void;
  getScrollOffset: () => number;
  /** Call it with the offset of every scroll event. */
  recordScrollOffset: (offset: number) => void;
}

/**
 * A scroll view clamps an offset to the size that it has natively, which lags a render by some
 * frames. A request is therefore repeated on each frame until a scroll event confirms it.
 */
export function useScrollRequest(applyOffset: (offset: number) => void): ScrollRequest {
  const offsetRef = useRef(0);
  const frameRef = useRef<number>(undefined);

  const request = useMemo<ScrollRequest>(() => {
    function cancelScroll(): void {
      if (frameRef.current !== undefined) cancelAnimationFrame(frameRef.current);
    }
    function attemptScroll(offset: number, retryCount: number): void {
      cancelScroll();
      applyOffset(offset);
      frameRef.current = requestAnimationFrame(() => {
        const isConfirmed = Math.abs(offsetRef.current - offset) < 1;
        if (!isConfirmed && retryCount < MAX_RETRY_COUNT) attemptScroll(offset, retryCount + 1);
      });
    }
    return {
      scrollTo: (offset) => attemptScroll(offset, 0),
      cancelScroll,
      getScrollOffset: () => offsetRef.current,
      recordScrollOffset(offset) {
        offsetRef.current = offset;
      },
    };
  }, [applyOffset]);

  useEffect(() => request.cancelScroll, [request]);
  return request;
}
