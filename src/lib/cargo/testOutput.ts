import type { OutputEvent, SourceLocation, TestResult } from '@/lib/output/outputEvent';

import { createCustomHarnessParser } from './customHarnessOutput';
import { type DoctestFailure, parseDoctestName } from './doctestFailure';
import { describeTestProgramExit, formatSuiteEvent, formatTestEvent } from './formatHarnessEvent';
import {
  createHarnessStreamParser,
  type HarnessEvent,
  type HarnessStreamParser,
  type TestEvent,
} from './harnessEvents';
import type { TestExecutable } from './testExecutables';
import { createLocation, findFatalPanic, isInProject, limitFailureOutput } from './testFailure';

/** Bounds memory when a custom harness prints an unbounded number of result lines. */
const MAX_RESULT_COUNT = 50_000;

export interface TestOutputListener {
  onEvent: (event: OutputEvent) => void;
  /** `result` points at the code block. The failed line can be found only with its source. */
  onDoctestFailure: (result: TestResult, failure: DoctestFailure) => void;
}

/** The state of the running executable. Test names are unique only within it. */
interface ExecutableState {
  executable: TestExecutable | undefined;
  /** False for a custom harness, whose text is then the only source of results. */
  sendsEvents: boolean;
  definitions: Map<string, SourceLocation>;
  /** For each running test, the text since its start that the harness did not capture. */
  runningTests: Map<string, string>;
  failureIndexes: Map<string, number>;
  uncapturedText: string;
  bundleLines: number[];
}

function createExecutableState(executable?: TestExecutable): ExecutableState {
  return {
    executable,
    sendsEvents: false,
    definitions: new Map(),
    runningTests: new Map(),
    failureIndexes: new Map(),
    uncapturedText: '',
    bundleLines: [],
  };
}

/** Turns the output of `cargo test` under the app's runner into results and readable text. */
export function createTestOutputParser(
  executables: readonly TestExecutable[],
  listener: TestOutputListener,
): HarnessStreamParser {
  let state = createExecutableState();
  let resultCount = 0;

  function emitText(text: string): void {
    if (text !== '') listener.onEvent({ type: 'text', text });
  }

  function locateFailure(name: string, output: string): SourceLocation | null {
    const { definitions } = state;
    const panic = findFatalPanic(output, (thread) => thread !== name && definitions.has(thread));
    return isInProject(panic) ? panic : (definitions.get(name) ?? null);
  }

  function emitFailure(index: number, name: string, output: string): void {
    const fence = parseDoctestName(name);
    const result: TestResult = {
      index,
      name,
      outcome: 'failed',
      output: limitFailureOutput(output).trim(),
      location: fence ?? locateFailure(name, output),
    };
    listener.onEvent({ type: 'test', result });
    if (fence === null || state.executable === undefined) return;
    const { crateName } = state.executable;
    listener.onDoctestFailure(result, { fence, output, crateName, bundleLines: state.bundleLines });
  }

  function addResult(name: string, outcome: TestResult['outcome'], output = ''): void {
    if (resultCount === MAX_RESULT_COUNT) return;
    const index = resultCount++;
    if (outcome === 'failed') {
      state.failureIndexes.set(name, index);
      emitFailure(index, name, output);
    } else {
      listener.onEvent({ type: 'test', result: { index, name, outcome, output, location: null } });
    }
  }

  const parseCustomHarnessText = createCustomHarnessParser({
    onResult: addResult,
    onFailureOutput(name, output) {
      const index = state.failureIndexes.get(name);
      if (index !== undefined) emitFailure(index, name, output);
    },
  });

  function handleText(text: string): void {
    emitText(text);
    if (!state.sendsEvents) parseCustomHarnessText(text);
    state.uncapturedText = limitFailureOutput(state.uncapturedText + text);
    for (const [name, output] of state.runningTests) {
      state.runningTests.set(name, limitFailureOutput(output + text));
    }
  }

  function handleTestEvent(testEvent: TestEvent): void {
    const { event, name, stdout, message = '' } = testEvent;
    emitText(formatTestEvent(testEvent));
    if (event === 'started') state.runningTests.set(name, '');
    const uncapturedText = state.runningTests.get(name);
    if (event === 'started' || event === 'timeout' || uncapturedText === undefined) return;
    state.runningTests.delete(name);
    if (event === 'failed') addResult(name, 'failed', (stdout ?? uncapturedText) + message);
    else addResult(name, event === 'ok' ? 'passed' : 'ignored');
  }

  /** A stack overflow names its thread. Otherwise any running test can have ended the process. */
  function failRunningTests(cause: string): void {
    const tests = [...state.runningTests];
    const namedTests = tests.filter(([name, output]) => output.includes(`thread '${name}'`));
    for (const [name, output] of namedTests.length > 0 ? namedTests : tests) {
      emitText(formatTestEvent({ type: 'test', event: 'failed', name }));
      addResult(name, 'failed', `${output.trimEnd()}\n${cause} This test had not finished.`);
    }
  }

  function handleExit(exitCode: number): void {
    const { executable, runningTests, failureIndexes, uncapturedText } = state;
    const cause = describeTestProgramExit(exitCode);
    if (runningTests.size > 0) {
      failRunningTests(cause);
      emitText(`${cause} Its remaining tests did not run.\n`);
    } else if (exitCode !== 0 && failureIndexes.size === 0 && executable !== undefined) {
      const { sourcePath } = executable;
      state.definitions.set(sourcePath, createLocation(sourcePath, 1, 1));
      addResult(sourcePath, 'failed', `${uncapturedText.trimEnd()}\n${cause}`);
      emitText(`${cause}\n`);
    }
    state = createExecutableState();
  }

  function handleEvent(event: HarnessEvent): void {
    if (event.type === 'test') {
      handleTestEvent(event);
    } else if (event.type === 'definition') {
      const location = createLocation(event.source_path, event.start_line, event.start_col);
      state.definitions.set(event.name, location);
    } else if (event.type === 'suite') {
      state.sendsEvents = true;
      emitText(formatSuiteEvent(event));
    } else if (event.type === 'doctest') {
      state.bundleLines.push(event.bundle_line - 1);
    } else if (event.type === 'executable') {
      if (event.event === 'exited') handleExit(event.code);
      else state = createExecutableState(executables.find(({ key }) => key === event.key));
    }
  }

  return createHarnessStreamParser({ onEvent: handleEvent, onText: handleText });
}
