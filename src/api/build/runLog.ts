import { hasErrorCode } from '@/lib/errors';
import { type OutputEvent, outputEventSchema } from '@/lib/output/outputEvent';
import { getParentDirectory } from '@/lib/paths';
import { decodeUtf8, encodeUtf8 } from '@/lib/utf8';
import type { FileSystemService } from '@/services/FileSystemService';

/** With 20 runs kept per project, this bounds a project's logs at 200 MB. */
export const MAX_LOG_BYTES = 10_000_000;

/** Fractions of the byte limit: the head's text, the head with results, and one tail segment. */
const HEAD_TEXT_FRACTION = 0.1;
const HEAD_FRACTION = 0.38;
const SEGMENT_FRACTION = 0.3;

const OMISSION_EVENT: OutputEvent = {
  type: 'text',
  text: '\n\x1b[0m[The log is full. Output from here to its last part was not stored.]\n',
};

export interface LogWriter {
  appendEvent: (event: OutputEvent) => void;
  /** Resolves when the log is one complete file. */
  finishLog: () => Promise<void>;
}

/** The tail of a long log is in two segment files until the run ends. The older comes first. */
function getSegmentPaths(logPath: string): [string, string] {
  return [`${logPath}.1`, `${logPath}.2`];
}

function formatEvent(event: OutputEvent): string {
  return `${JSON.stringify(event)}\n`;
}

async function readIfPresent(fileSystem: FileSystemService, path: string): Promise<Uint8Array> {
  try {
    return await fileSystem.readFile(path);
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) return new Uint8Array();
    throw error;
  }
}

/**
 * Keeps the head and the tail of a run's output within `maxByteCount`. Both are always on disk, in
 * case the app process is killed. A failed write goes to `onError` and ends the log, but not the
 * run.
 */
export function createLogWriter(
  fileSystem: FileSystemService,
  logPath: string,
  onError: (error: unknown) => void,
  maxByteCount = MAX_LOG_BYTES,
): LogWriter {
  const [olderPath, newerPath] = getSegmentPaths(logPath);
  /** The lines of each queued write that has not begun. */
  const pendingLinesByPath = new Map<string, string[]>();
  let headByteCount = 0;
  let segmentByteCount = 0;
  let rotationCount = 0;
  let isHeadFull = false;
  let hasFailed = false;
  let lastOperation = Promise.resolve();

  function queueOperation(operation: () => Promise<void>): void {
    lastOperation = lastOperation
      .then(() => (hasFailed ? undefined : operation()))
      .catch((error: unknown) => {
        hasFailed = true;
        onError(error);
      });
  }

  /** Lines that arrive during a write are batched into the next write. */
  function queueLine(path: string, line: string): void {
    const lines = pendingLinesByPath.get(path) ?? [];
    lines.push(line);
    if (lines.length > 1) return;
    pendingLinesByPath.set(path, lines);
    queueOperation(() => {
      if (pendingLinesByPath.get(path) === lines) pendingLinesByPath.delete(path);
      return fileSystem.appendFile(path, encodeUtf8(lines.join('')));
    });
  }

  function rotateSegments(): void {
    rotationCount++;
    // The second rotation is the first that deletes output.
    if (rotationCount === 2) queueLine(logPath, formatEvent(OMISSION_EVENT));
    segmentByteCount = 0;
    pendingLinesByPath.delete(newerPath);
    queueOperation(async () => {
      await fileSystem.deletePath(olderPath);
      await fileSystem.movePath(newerPath, olderPath);
    });
  }

  /** Results and messages have a higher head limit than text, so heavy output cannot evict them. */
  function shouldStoreInHead(event: OutputEvent, byteCount: number): boolean {
    const newByteCount = headByteCount + byteCount;
    if (event.type === 'text' || event.type === 'erase') {
      return segmentByteCount === 0 && newByteCount <= HEAD_TEXT_FRACTION * maxByteCount;
    }
    isHeadFull ||= newByteCount > HEAD_FRACTION * maxByteCount;
    return !isHeadFull;
  }

  function appendEvent(event: OutputEvent): void {
    if (hasFailed) return;
    const line = formatEvent(event);
    const byteCount = encodeUtf8(line).length;
    if (shouldStoreInHead(event, byteCount)) {
      headByteCount += byteCount;
      queueLine(logPath, line);
      return;
    }
    const isSegmentFull = segmentByteCount + byteCount > SEGMENT_FRACTION * maxByteCount;
    if (isSegmentFull && segmentByteCount > 0) rotateSegments();
    segmentByteCount += byteCount;
    queueLine(newerPath, line);
  }

  async function mergeSegments(): Promise<void> {
    for (const path of [olderPath, newerPath]) {
      await fileSystem.appendFile(logPath, await readIfPresent(fileSystem, path));
      await fileSystem.deletePath(path);
    }
  }

  queueOperation(() => fileSystem.createDirectory(getParentDirectory(logPath)));
  return {
    appendEvent,
    finishLog() {
      if (segmentByteCount > 0) queueOperation(mergeSegments);
      return lastOperation;
    },
  };
}

/** Returns no event for a line that was truncated when the app process was killed. */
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
  const paths = [logPath, ...getSegmentPaths(logPath)];
  const files = await Promise.all(paths.map((path) => readIfPresent(fileSystem, path)));
  return files.flatMap((bytes) => decodeUtf8(bytes).split('\n').flatMap(parseLogLine));
}

export async function deleteLog(fileSystem: FileSystemService, logPath: string): Promise<void> {
  const paths = [logPath, ...getSegmentPaths(logPath)];
  await Promise.all(paths.map((path) => fileSystem.deletePath(path)));
}
