import { createBatchTimer } from '@/lib/BatchTimer';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { describeError } from '@/lib/errors';
import { createOutputBuffer, type RunOutput } from '@/lib/output/OutputBuffer';
import type { OutputEvent } from '@/lib/output/outputEvent';
import type { FileSystemService } from '@/services/FileSystemService';

import { createLogWriter } from './runLog';

/** Output that arrives within this time is rendered together. */
const PUBLISH_DELAY_MS = 30;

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
  const publishTimer = createBatchTimer(PUBLISH_DELAY_MS, publishOutput);

  function publishOutput(): void {
    publishTimer.cancelTimer();
    outputChanged.emitEvent();
  }

  function showEvent(event: OutputEvent): void {
    buffer.applyEvent(event);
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
