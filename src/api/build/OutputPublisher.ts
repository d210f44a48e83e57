import { createBatchTimer } from '@/lib/BatchTimer';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { createOutputBuffer, type RunOutput } from '@/lib/output/OutputBuffer';
import type { OutputEvent } from '@/lib/output/outputEvent';

/** Output that arrives within this time is rendered together. */
const PUBLISH_DELAY_MS = 30;

/**
 * A batch of this many characters is delayed longer, so the JavaScript thread can handle touches.
 */
const LARGE_BATCH_LENGTH = 4_000;
const LARGE_BATCH_DELAY_MS = 250;

/** Sends output to the screen in batches. */
export interface OutputPublisher {
  showEvent: (event: OutputEvent) => void;
  /** Calls `listener` at once, and after each batch of events. */
  watchOutput: (listener: (output: RunOutput) => void) => Unsubscribe;
  /** Ends the current batch. */
  publishOutput: () => void;
}

export function createOutputPublisher(): OutputPublisher {
  const buffer = createOutputBuffer();
  const outputChanged = createEmitter();
  let pendingTextLength = 0;
  let previousEventType: OutputEvent['type'] | undefined;
  const largeBatchTimer = createBatchTimer(LARGE_BATCH_DELAY_MS, publishOutput);
  const publishTimer = createBatchTimer(PUBLISH_DELAY_MS, () => {
    if (pendingTextLength > LARGE_BATCH_LENGTH) largeBatchTimer.startTimer();
    else publishOutput();
  });

  function publishOutput(): void {
    publishTimer.cancelTimer();
    largeBatchTimer.cancelTimer();
    pendingTextLength = 0;
    outputChanged.emitEvent();
  }

  return {
    showEvent(event) {
      buffer.applyEvent(event);
      if (event.type === 'text') pendingTextLength += event.text.length;
      // The program's first output skips the batch delay, to reduce perceived latency.
      if (previousEventType === 'start') publishOutput();
      else publishTimer.startTimer();
      previousEventType = event.type;
    },
    watchOutput(listener) {
      listener(buffer.getOutput());
      return outputChanged.subscribe(() => listener(buffer.getOutput()));
    },
    publishOutput,
  };
}
