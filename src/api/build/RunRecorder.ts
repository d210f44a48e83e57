import { describeError } from '@/lib/errors';
import type { OutputEvent } from '@/lib/output/outputEvent';
import type { FileSystemService } from '@/services/FileSystemService';

import { createOutputPublisher, type OutputPublisher } from './OutputPublisher';
import { createLogWriter } from './runLog';

/** Sends the output of an active run to its log and to the screen. */
export interface RunRecorder extends Pick<OutputPublisher, 'watchOutput'> {
  recordEvent: (event: OutputEvent) => void;
  finishRecording: () => Promise<void>;
}

export function createRunRecorder(fileSystem: FileSystemService, logPath: string): RunRecorder {
  const { showEvent, watchOutput, publishOutput } = createOutputPublisher();
  const logWriter = createLogWriter(fileSystem, logPath, (error) => {
    showEvent({ type: 'text', text: `[This output is not stored: ${describeError(error)}]\n` });
  });

  return {
    recordEvent(event) {
      logWriter.appendEvent(event);
      showEvent(event);
    },
    watchOutput,
    async finishRecording() {
      publishOutput();
      await logWriter.finishLog();
    },
  };
}
