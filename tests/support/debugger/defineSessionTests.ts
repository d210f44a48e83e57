import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { BreakpointRequest } from '@/api/debugger/DebugSession';
import { startDebugSession } from '@/api/debugger/startDebugSession';
import type { Command, ProcessRunner } from '@/api/process/ProcessRunner';
import { SIGKILL_EXIT_CODE } from '@/lib/process/exitCodes';
import { encodeUtf8 } from '@/lib/utf8';

import { registerCleanup } from '../cleanup';
import { waitUntil } from '../waitUntil';
import { startDebuggee } from './startDebuggee';

const SOURCE = readFileSync(join(__dirname, 'sessionProgram.rs'), 'utf8');
const COMPILE_SCRIPT = `mkdir "$0" && cd "$0" && cat > main.rs &&
  rustc -g --edition 2021 main.rs && rustc -g --edition 2021 --test -o tests main.rs`;

function findLineNumber(marker: string) {
  return SOURCE.split('\n').findIndex((line) => line.endsWith(`// ${marker}`)) + 1;
}

/** Defines the tests that the client must pass with each gdb. */
export function defineSessionTests(
  prepareMachine: () => Promise<{ processRunner: ProcessRunner; directory: string }>,
) {
  let processRunner: ProcessRunner;
  let cwd: string;

  beforeAll(async () => {
    const machine = await prepareMachine();
    processRunner = machine.processRunner;
    cwd = join(machine.directory, "Zoë's app");
    const command = { program: 'sh', args: ['-c', COMPILE_SCRIPT, cwd], cwd: machine.directory };
    const { exitCode, stderr } = await processRunner.runCommand(command, encodeUtf8(SOURCE));
    if (exitCode !== 0) throw new Error(`rustc failed: stderr=${stderr}`);
  });

  function createBreakpoint(marker: string, options: Partial<BreakpointRequest> = {}) {
    const path = join(cwd, 'main.rs');
    return { id: marker, path, lineNumber: findLineNumber(marker), ...options };
  }

  function prepareProgram(command: Partial<Command>, ...breakpoints: BreakpointRequest[]) {
    const defaults = { program: './main', args: ['steps'], cwd };
    return startDebuggee(processRunner, { ...defaults, ...command }, breakpoints);
  }

  async function runProgram(mode: string, ...breakpoints: BreakpointRequest[]) {
    const debuggee = await prepareProgram({ args: [mode] }, ...breakpoints);
    await debuggee.session.startProgram();
    return debuggee;
  }

  async function runUntilInput(command: Partial<Command> = {}) {
    const debuggee = await prepareProgram({ args: ['echo'], env: { VALUE: '' }, ...command });
    const firstStop = debuggee.session.startProgram();
    await waitUntil(() => debuggee.getOutput().includes('ready'));
    return { ...debuggee, firstStop };
  }

  test('a breakpoint, a step and a value', async () => {
    const { session, getStop, evaluateExpression } = await runProgram(
      'steps',
      createBreakpoint('call'),
    );
    expect(getStop()).toMatchObject({ reason: 'breakpoint', breakpointId: 'call' });

    await session.stepOver(getStop().threadId);

    expect(await evaluateExpression('total')).toBe('8');
    expect(await evaluateExpression('numbers')).toBe('Vec(size=3) = {1, 2, 3}');
  });

  test.each([
    ['comment', {}, { status: 'resolved', lineNumber: findLineNumber('call') }],
    ['call', { condition: 'missing > 1' }, { status: 'invalidCondition' }],
    ['call', { lineNumber: 9_999 }, { status: 'pending' }],
  ])('a breakpoint at %s with %j reports %j', async (marker, options, resolution) => {
    const { events } = await runProgram('steps', createBreakpoint(marker, options));

    expect(events.findLast(({ type }) => type === 'breakpoint')).toMatchObject({ resolution });
  });

  test.each([
    [{ condition: 'index == 3' }, '3'],
    [{ hitCount: 2 }, '1'],
    [{ condition: 'index > 1', hitCount: 3 }, '4'],
  ])('a breakpoint with %j stops at index %s', async (options, expectedIndex) => {
    const debuggee = await runProgram('steps', createBreakpoint('loop-body', options));

    expect(await debuggee.evaluateExpression('index')).toBe(expectedIndex);
  });

  test.each(['1 / index == 1', 'numbers[1 / index] == 1'])(
    'the failing condition %s stops with its error',
    async (condition) => {
      const { getStop } = await runProgram('steps', createBreakpoint('loop-body', { condition }));

      expect(getStop()).toMatchObject({ conditionError: 'Division by zero' });
    },
  );

  test("a condition's error is cleared after its stop", async () => {
    const breakpoint = createBreakpoint('loop-body', { condition: '1 / index == 1' });
    const { session, getStop } = await runProgram('steps', breakpoint);

    await session.continueProgram();

    expect(getStop()).toMatchObject({ conditionError: undefined });
  });

  test('a log message does not interrupt a step', async () => {
    const logpoint = createBreakpoint('double', { logMessage: '100% "é" {number}' });
    const { session, events, getStop } = await runProgram(
      'steps',
      createBreakpoint('call'),
      logpoint,
    );

    await session.stepOver(getStop().threadId);

    expect(events.find(({ type }) => type === 'log')).toMatchObject({ text: '100% "é" 4' });
    expect(getStop().frame.source?.lineNumber).toBe(findLineNumber('print'));
  });

  test('a removed breakpoint no longer stops', async () => {
    const { session, child } = await runProgram('steps', createBreakpoint('loop-body'));

    await session.setBreakpoints([]);
    await session.continueProgram();

    expect(await child.exitCode).toBe(0);
  });

  test.each([
    ['stepInto', 'call', 'double', 'steps'],
    ['stepInto', 'print', 'after-print', 'steps'],
    ['stepInto', 'for-each', 'closure', 'steps'],
    ['stepOver', 'for-each', 'loop', 'steps'],
    ['stepOver', 'await', 'after-await', 'future'],
    ['stepOut', 'double', 'call', 'steps'],
  ] as const)('%s goes from %s to %s', async (operation, marker, expectedMarker, mode) => {
    const { session, getStop } = await runProgram(mode, createBreakpoint(marker));
    await session.setBreakpoints([]);

    await session[operation](getStop().threadId);

    const source = { lineNumber: findLineNumber(expectedMarker) };
    expect(getStop()).toMatchObject({ reason: 'step', frame: { index: 0, source } });
  });

  test("stepOut of a closure skips std's frames", async () => {
    const { session, getStop } = await runProgram('steps', createBreakpoint('closure'));
    await session.setBreakpoints([]);

    await session.stepOut(getStop().threadId);

    expect(getStop().frame).toMatchObject({ index: 0, functionName: 'main::run_steps' });
  });

  test('stepping into everything stays in the project until the exit', async () => {
    const { session, events, getStop } = await runProgram('steps', createBreakpoint('main'));

    while (!events.some(({ type }) => type === 'exited')) {
      expect(getStop().frame).toMatchObject({ index: 0, isProjectCode: true });
      await session.stepInto(getStop().threadId);
    }
  });

  test('runs to a line', async () => {
    const { session, evaluateExpression } = await runProgram('steps', createBreakpoint('call'));

    await session.runToLine(createBreakpoint('last'));

    expect(await evaluateExpression('total')).toBe('24');
  });

  test("a panic in a thread stops at the user's line with its message", async () => {
    const { session, getStop } = await runProgram('thread');

    expect(getStop()).toMatchObject({
      message: 'index out of bounds: the len is 1 but the index is 7',
      frame: { source: { lineNumber: findLineNumber('out-of-bounds') } },
    });
    expect(await session.listThreads()).toContainEqual({ id: getStop().threadId, name: 'worker' });
  });

  test.each([
    ['literal', { reason: 'panic', message: 'café "closed"' }],
    ['any', { reason: 'panic', message: null }],
    ['abort', { reason: 'signal', signalName: 'SIGABRT' }],
  ])('the program %s stops with %j', async (mode, cause) => {
    const { getStop } = await runProgram(mode);

    expect(getStop()).toMatchObject({ ...cause, frame: { functionName: 'main::main' } });
  });

  test('a failing test stops at its assertion', async () => {
    const { session, getStop } = await prepareProgram({ program: './tests', args: [] });

    await session.startProgram();

    expect(getStop()).toMatchObject({
      message: expect.stringContaining('left: 4'),
      frame: { source: { lineNumber: findLineNumber('assert') } },
    });
  });

  test('arguments, variables, input and the exit code pass unchanged', async () => {
    const text = `$(echo a) 'b' "c" * \\ >d`;
    const { child, getOutput } = await runUntilInput({
      args: ['echo', text],
      env: { VALUE: text },
    });

    child.write(encodeUtf8('typed\n'));

    expect(await child.exitCode).toBe(3);
    expect(getOutput()).toBe(`ready\r\ntyped\r\n${text}|${text}|typed\r\n`);
  });

  test('pauses a running program', async () => {
    const { session, firstStop, getStop } = await runUntilInput();

    await session.pauseProgram();
    await firstStop;

    expect(getStop()).toMatchObject({
      reason: 'pause',
      frame: { functionName: 'main::echo_input' },
    });
  });

  test('stopSession kills a paused program before it runs on', async () => {
    const { session, child, getOutput } = await runProgram('steps', createBreakpoint('call'));

    await session.stopSession();

    expect([await child.exitCode, getOutput()]).toEqual([SIGKILL_EXIT_CODE, '']);
  });

  test('an abort leaves no process', async () => {
    const abortController = new AbortController();
    const { session, child } = await runUntilInput({ abortSignal: abortController.signal });

    abortController.abort();
    await Promise.all([session.ended, child.exitCode]);

    expect(processRunner.listPids()).toEqual([]);
  });

  test('a crash of gdb is reported and kills the program', async () => {
    const { session, child } = await runUntilInput();

    await expect(session.runPython('import os; os._exit(1)')).rejects.toThrow('unexpectedly');

    await expect(session.ended).rejects.toThrow('The debugger stopped unexpectedly.');
    expect(await child.exitCode).toBe(SIGKILL_EXIT_CODE);
  });

  test('refused ptrace has a clear message', async () => {
    const session = await startDebugSession(processRunner, { projectDirectory: cwd });
    registerCleanup(session.stopSession);
    // The kernel refuses a second tracer with the error of a phone that refuses any.
    const [program, ...args] = [...session.runner, './main'];
    void (await prepareProgram({ program, args })).session.startProgram();

    await expect(session.startProgram()).rejects.toThrow('does not let apps debug');
  });
}
