import { stripAnsi } from '@/lib/output/ansiLines';
import type { SourceLocation, TestResult } from '@/lib/output/outputEvent';

import { createLineBuffer } from '../LineBuffer';

/** The panic message comes last, so the end of a failed test's output is the part to keep. */
const MAX_FAILURE_OUTPUT_LENGTH = 8_000;

/** Bounds memory when a custom test harness prints result lines without end. */
const MAX_RESULT_COUNT = 50_000;

const SUITE_START_PATTERN = /^running \d+ tests?$/;
const RESULT_PATTERN =
  /^test (.+?)(?: - (?:should panic|compile(?: fail)?))? \.\.\. (ok|FAILED|ignored)/;
const FAILURE_HEADER_PATTERN = /^---- (.+) stdout ----$/;
const FAILURE_LIST_HEADER = 'failures:';
const DOC_TEST_NAME_PATTERN = /^(.+?) - .*\(line (\d+)\)$/;
/** An absolute path lies in std or a dependency, where the test's own line is of more use. */
const PANIC_LOCATION_PATTERN = /(?:panicked|did not panic as expected) at ([^/].*):(\d+):(\d+):?$/;

const OUTCOMES_BY_LABEL: Record<string, TestResult['outcome']> = {
  ok: 'passed',
  FAILED: 'failed',
  ignored: 'ignored',
};

function matchLocation(pattern: RegExp, text: string): SourceLocation | null {
  const [, path, line, column = 1] = pattern.exec(text) ?? [];
  return path === undefined ? null : { path, line: Number(line) - 1, column: Number(column) - 1 };
}

/**
 * Returns a function that parses the stdout of `cargo test` in chunks. A failure is reported twice:
 * when the test ends, and with its output when the suite does.
 */
export function createTestOutputParser(
  onResult: (result: TestResult) => void,
): (text: string) => void {
  const lines = createLineBuffer();
  const failuresByName = new Map<string, TestResult>();
  let resultCount = 0;
  let currentFailure: TestResult | undefined;

  function handleResultLine(line: string): void {
    const [, name, label = ''] = RESULT_PATTERN.exec(line) ?? [];
    const outcome = OUTCOMES_BY_LABEL[label];
    if (name === undefined || outcome === undefined || resultCount === MAX_RESULT_COUNT) return;
    const location = matchLocation(DOC_TEST_NAME_PATTERN, name);
    const result = { index: resultCount++, name, outcome, output: '', location };
    if (outcome === 'failed') failuresByName.set(name, result);
    onResult(result);
  }

  function startFailure(failure: TestResult | undefined): void {
    if (currentFailure) onResult({ ...currentFailure, output: currentFailure.output.trim() });
    currentFailure = failure;
  }

  function handleLine(line: string): void {
    const failureName = FAILURE_HEADER_PATTERN.exec(line)?.[1];
    if (failureName !== undefined) {
      startFailure(failuresByName.get(failureName));
    } else if (line === FAILURE_LIST_HEADER || SUITE_START_PATTERN.test(line)) {
      startFailure(undefined);
    } else if (currentFailure === undefined) {
      handleResultLine(line);
    } else {
      currentFailure = {
        ...currentFailure,
        output: `${currentFailure.output}${line}\n`.slice(-MAX_FAILURE_OUTPUT_LENGTH),
        location: currentFailure.location ?? matchLocation(PANIC_LOCATION_PATTERN, line),
      };
    }
  }

  return (text) => {
    lines.appendText(text);
    for (let line = lines.takeLine(); line !== null; line = lines.takeLine()) {
      handleLine(stripAnsi(line).trimEnd());
    }
  };
}
