import type { RunningProcess } from './RunningProcess';

/** Output is paused after this many bytes, so that touches are handled during heavy output. */
const OUTPUT_BURST_BYTES = 64 * 1024;
const OUTPUT_PAUSE_MS = 8;

/**
 * Output is delivered only when each `pauseOutput` call has been matched by a `resumeOutput` call.
 */
export interface ThrottledProcess extends RunningProcess {
  countOutput: (byteCount: number) => void;
}

export function throttleOutput(child: RunningProcess): ThrottledProcess {
  let pauseCount = 0;
  let burstByteCount = 0;

  function pauseOutput(): void {
    pauseCount++;
    if (pauseCount === 1) child.pauseOutput();
  }

  function resumeOutput(): void {
    pauseCount--;
    if (pauseCount === 0) child.resumeOutput();
  }

  function countOutput(byteCount: number): void {
    burstByteCount += byteCount;
    if (burstByteCount < OUTPUT_BURST_BYTES) return;
    burstByteCount = 0;
    pauseOutput();
    setTimeout(resumeOutput, OUTPUT_PAUSE_MS);
  }

  return { ...child, pauseOutput, resumeOutput, countOutput };
}
