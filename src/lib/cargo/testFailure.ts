import { stripAnsi } from '@/lib/output/ansiLines';
import type { SourceLocation } from '@/lib/output/outputEvent';
import { isAbsolutePath, normalizePath } from '@/lib/paths';

const MAX_FAILURE_OUTPUT_LENGTH = 8_000;

/** A panic's header and the first line of its message. */
const PANIC_PATTERN = /^thread '(.*)'(?: \(\d+\))? panicked at (.+):(\d+):(\d+):$\n?.*/gm;

/** Matches the output of a test that returns `Err`. */
const RETURNED_ERROR_PATTERN = /^Error: /m;

/** The panic message comes last, so the end of a failed test's output is the part to keep. */
export function limitFailureOutput(output: string): string {
  return output.slice(-MAX_FAILURE_OUTPUT_LENGTH);
}

/** Converts the 1-based line and column that the tools print. */
export function createLocation(path: string, line: number, column: number): SourceLocation {
  return { path: normalizePath(path), line: line - 1, column: column - 1 };
}

/**
 * Finds the panic that failed a test. That is the last one, because any previous panic was caught.
 * Under `--nocapture`, `output` also has the panics of other tests, identified by their thread
 * names.
 */
export function findFatalPanic(
  output: string,
  isOtherTest: (threadName: string) => boolean = () => false,
): SourceLocation | null {
  const text = stripAnsi(output).replace(PANIC_PATTERN, (panicText, threadName: string) =>
    isOtherTest(threadName) ? '' : panicText,
  );
  const panic = [...text.matchAll(PANIC_PATTERN)].at(-1);
  if (panic === undefined) return null;
  const [panicText, , path = '', line, column] = panic;
  if (RETURNED_ERROR_PATTERN.test(text.slice(panic.index + panicText.length))) return null;
  return createLocation(path, Number(line), Number(column));
}

/** An absolute path is in std or a dependency, so the test's own location is more useful. */
export function isInProject(location: SourceLocation | null): location is SourceLocation {
  return location !== null && !isAbsolutePath(location.path);
}
