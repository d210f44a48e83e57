import { createBatchTimer } from '@/lib/BatchTimer';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { describeError } from '@/lib/errors';
import { createOutputBuffer, type RunOutput } from '@/lib/output/OutputBuffer';
import type { OutputEvent } from '@/lib/output/outputEvent';
import type { FileSystemService } from '@/services/FileSystemService';

import { createLogWriter } from './runLog';

/** Output that arrives within this time is rendered together. */
const PUBLISH_DELAY_MS = 30;

/** Nobody can read a batch of this many characters, so it waits longer and touches get the time. */
const FLOOD_TEXT_LENGTH = 4_000;
const FLOOD_PUBLISH_DELAY_MS = 250;

/** Sends the output of an active run to its log and to the screen. */
export interface RunRecorder {
  recordEvent: (event: OutputEvent) => void;
  /** Calls `listener` at once, and after each batch of events. */
  watchOutput: (listener: (output: RunOutput) => void) => Unsubscribe;
  finishRecording: () => Promise<void>;
}

export function createRunRecorder(fileSystem: FileSystemService, logPath: string): RunRecorder {
  const buffer = createOutputBuffer();
  const outputChanged = createEmitter();
  const logWriter = createLogWriter(fileSystem, logPath, (error) => {
    showEvent({ type: 'text', text: `[This output is not stored: ${describeError(error)}]\n` });
  });
  let pendingTextLength = 0;
  const floodTimer = createBatchTimer(FLOOD_PUBLISH_DELAY_MS, publishOutput);
  const publishTimer = createBatchTimer(PUBLISH_DELAY_MS, () => {
    if (pendingTextLength > FLOOD_TEXT_LENGTH) floodTimer.startTimer();
    else publishOutput();
  });

  function publishOutput(): void {
    publishTimer.cancelTimer();
    floodTimer.cancelTimer();
    pendingTextLength = 0;
    outputChanged.emitEvent();
  }

  function showEvent(event: OutputEvent): void {
    buffer.applyEvent(event);
    if (event.type === 'text') pendingTextLength += event.text.length;
    publishTimer.startTimer();
  }

  return {
    recordEvent(event) {
      logWriter.appendEvent(event);
      showEvent(event);
    },
    watchOutput(listener) {
      listener(buffer.getOutput());
      return outputChanged.subscribe(() => listener(buffer.getOutput()));
    },
    async finishRecording() {
      publishOutput();
      await logWriter.finishLog();
    },
  };
}
