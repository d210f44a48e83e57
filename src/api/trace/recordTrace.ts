import { isEqual, sumBy } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import type { SourceCode } from '@/lib/ownership/SourceCode';
import { listFunctions, type SourceFunction, type TracedFunction } from '@/lib/trace/listFunctions';
import {
  createRecordingBuilder,
  MAX_STEP_COUNT,
  type RecordingListeners,
} from '@/lib/trace/TraceRecording';
import { TRACE_SCRIPT } from '@/lib/trace/traceScript';

import type { DebugSession, StopEvent } from '../debugger/DebugSession';

/** gdb sets a breakpoint on each line, and checks all of them at every step. */
const MAX_LINE_COUNT = 3_000;

interface TraceOptions extends RecordingListeners {
  /** The project's Rust files. */
  sources: readonly SourceCode[];
  /** Without it, every function in `sources` is recorded. */
  tracedFunction?: TracedFunction;
  maxStepCount?: number;
  /** The session is stopped after this call. */
  onError: (error: unknown) => void;
}

type ProjectFunction = SourceFunction & { path: string };

function selectFunctions(
  allFunctions: readonly ProjectFunction[],
  tracedFunction: TracedFunction | undefined,
): ProjectFunction[] {
  const functions = allFunctions.filter(
    ({ path, name }) => tracedFunction === undefined || isEqual({ path, name }, tracedFunction),
  );
  const lineCount = sumBy(functions, (item) => item.lastLineNumber - item.firstLineNumber + 1);
  if (tracedFunction && lineCount === 0) {
    throw new UserError(`The function ${tracedFunction.name} is no longer in its file.`);
  }
  if (lineCount > MAX_LINE_COUNT) {
    throw new UserError(
      'This is too much code to trace at once. Put the cursor in a function and choose Trace this function.',
    );
  }
  return functions;
}

/** Makes `session` record its program, which must not have started yet. */
export async function recordTrace(session: DebugSession, options: TraceOptions): Promise<void> {
  const { maxStepCount = MAX_STEP_COUNT, onProgress, onEnd, onError } = options;
  const functions = options.sources.flatMap((source) =>
    listFunctions(source).map((item) => ({ ...item, path: source.path })),
  );
  const tracedFunctions = selectFunctions(functions, options.tracedFunction);
  const builder = createRecordingBuilder({ onProgress, onEnd });

  async function handleStop({ reason }: StopEvent): Promise<void> {
    if (reason === 'breakpoint') {
      await session.setBreakpoints([]);
      await session.sendCommand('-peacrab-start-trace', [
        JSON.stringify([tracedFunctions, maxStepCount]),
      ]);
    }
    // Unwinding runs through lines whose variables are already dropped.
    if (reason === 'panic' || reason === 'signal') {
      builder.endRecording(reason);
      await session.sendCommand('-peacrab-end-trace', ['[]']);
    }
    await session.continueProgram();
  }

  session.onEvent((event) => {
    if (event.type === 'console') builder.appendText(event.text);
    if (event.type === 'exited') builder.endRecording('exit');
    if (event.type === 'stopped') {
      handleStop(event).catch((error: unknown) => {
        onError(error);
        return session.stopSession();
      });
    }
  });
  await session.runPython(TRACE_SCRIPT);
  // Lines have addresses only once the program is loaded, so recording starts from a stop in `main`.
  await session.setBreakpoints(
    functions
      .filter(({ name }) => name === 'main')
      .map(({ path, firstLineNumber }, index) => ({
        id: `main${index}`,
        path,
        lineNumber: firstLineNumber,
      })),
  );
}
