import { dirname } from 'pathe';

import { hasErrorCode } from '@/lib/errors';
import { type OutputEvent, outputEventSchema } from '@/lib/output/outputEvent';
import { decodeUtf8, encodeUtf8 } from '@/lib/utf8';
import type { FileSystemService } from '@/services/FileSystemService';

/** With 20 runs kept per project, this bounds a project's logs at 200 MB. */
export const MAX_LOG_BYTES = 10_000_000;

/** Room below the limit for the truncation notice and the run's failure. */
const RESERVED_BYTES = 16 * 1024;

const TRUNCATION_EVENT: OutputEvent = {
  type: 'text',
  text: '\n\x1b[0m[The log reached its limit of 10 MB. Later output was not stored.]\n',
};

export interface LogWriter {
  appendEvent: (event: OutputEvent) => void;
  /** Resolves when every appended event is written. */
  flushLog: () => Promise<void>;
}

/** A failed write goes to `onError` and ends the log, but not the run. */
export function createLogWriter(
  fileSystem: FileSystemService,
  logPath: string,
  onError: (error: unknown) => void,
): LogWriter {
  let pendingLines: string[] = [];
  let byteCount = 0;
  let isFull = false;
  let hasFailed = false;
  let lastWrite = fileSystem.createDirectory(dirname(logPath)).catch(handleError);

  function handleError(error: unknown): void {
    hasFailed = true;
    onError(error);
  }

  async function writePendingLines(): Promise<void> {
    const text = pendingLines.join('');
    pendingLines = [];
    if (!hasFailed) await fileSystem.appendFile(logPath, encodeUtf8(text)).catch(handleError);
  }

  /** Lines that arrive during a write share the next one. */
  function queueLine(line: string): void {
    if (pendingLines.length === 0) lastWrite = lastWrite.then(writePendingLines);
    pendingLines.push(line);
  }

  function appendEvent(event: OutputEvent): void {
    if (event.type === 'failure') {
      queueLine(formatEvent(event));
    } else if (!isFull) {
      const line = formatEvent(event);
      byteCount += encodeUtf8(line).length;
      isFull = byteCount > MAX_LOG_BYTES - RESERVED_BYTES;
      queueLine(isFull ? formatEvent(TRUNCATION_EVENT) : line);
    }
  }

  return { appendEvent, flushLog: () => lastWrite };
}

function formatEvent(event: OutputEvent): string {
  return `${JSON.stringify(event)}\n`;
}

/** Returns no event for a line that the death of the app left incomplete. */
function parseLogLine(line: string): OutputEvent[] {
  try {
    return [outputEventSchema.parse(JSON.parse(line))];
  } catch {
    return [];
  }
}

/** A run that printed nothing, or never left the queue, has no log file. */
export async function readLogEvents(
  fileSystem: FileSystemService,
  logPath: string,
): Promise<OutputEvent[]> {
  try {
    return decodeUtf8(await fileSystem.readFile(logPath))
      .split('\n')
      .flatMap(parseLogLine);
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) return [];
    throw error;
  }
}
