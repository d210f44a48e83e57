import { findTests } from '@/lib/cargo/findTests';
import { getRelativePath } from '@/lib/paths';
import { decodeUtf8 } from '@/lib/utf8';

import type { FakeProgram, FakeProgramContext } from '../../FakeProgram';
import { findOption } from '../findOption';
import { waitForDebugger } from '../gdb/FakeTracee';
import { replayBuild } from './build';
import { formatStatus, readFakePackage } from './fakePackage';

const PANIC_EXIT_CODE = 101;
const KILLED_EXIT_CODE = 137;
const MACRO_PATTERN = /\b(println|panic)!\("([^"]*)"/;

interface FakeTest {
  name: string;
  /** Undefined when the test passes. */
  panicText: string | undefined;
}

/** Resolves to the next write to stdin, or to an empty string once stdin is closed. */
function readInput({ onStdin, stdinText }: FakeProgramContext): Promise<string> {
  return new Promise((resolve) => {
    onStdin((bytes) => resolve(decodeUtf8(bytes).trim()));
    void stdinText.then(() => resolve(''));
  });
}

function formatPanic(thread: string, path: string, lineIndex: number, lineText: string): string {
  const location = `${path}:${lineIndex + 1}:${lineText.indexOf('panic!') + 1}`;
  return `\nthread '${thread}' (1) panicked at ${location}:\n${MACRO_PATTERN.exec(lineText)?.[2] ?? ''}\n`;
}

/**
 * Interprets the `println!`, `read_line` and `panic!` calls of the target's source, top to bottom.
 * Every placeholder prints the last input.
 */
export const runCargoRun: FakeProgram = async (context) => {
  const { args, cwd, fileSystem, writeStderr, writeStdout } = context;
  replayBuild(context);
  const targetName = findOption(args, '--bin') ?? findOption(args, '--example');
  const target = readFakePackage(context).targets.find(({ kind, name }) =>
    targetName === undefined ? kind.includes('bin') : name === targetName && !kind.includes('lib'),
  );
  if (target === undefined) throw new Error('a bin target must be available for `cargo run`');
  writeStderr(formatStatus('Running', `\`target/debug/${target.name}\``));

  const enterLine = await waitForDebugger(context);
  let input = '';
  for (const [lineIndex, lineText] of fileSystem.readText(target.src_path).split('\n').entries()) {
    const line = { path: target.src_path, lineNumber: lineIndex + 1 };
    if (enterLine && !(await enterLine(line))) return KILLED_EXIT_CODE;
    if (lineText.includes('.read_line(')) input = await readInput(context);
    const [, macroName, text = ''] = MACRO_PATTERN.exec(lineText) ?? [];
    if (macroName === 'println') writeStdout(`${text.replace(/\{.*?\}/g, () => input)}\n`);
    if (macroName === 'panic') {
      writeStderr(formatPanic('main', getRelativePath(cwd, target.src_path), lineIndex, lineText));
      return PANIC_EXIT_CODE;
    }
  }
  return 0;
};

/** A test fails when a `panic!` comes before the next test. */
function listFakeTests(path: string, source: string): FakeTest[] {
  const lines = source.split('\n');
  const functions = findTests(source).filter(({ kind }) => kind === 'function');
  return functions.map(({ line, itemPath: name }, index) => {
    const bodyLines = lines.slice(line, functions[index + 1]?.line);
    const panicLine = bodyLines.find((text) => text.includes('panic!'));
    const panicText =
      panicLine && formatPanic(name, path, line + bodyLines.indexOf(panicLine), panicLine);
    return { name, panicText };
  });
}

/** Runs the tests in the root file of each target, and prints events as under the app's runner. */
export const runCargoTest: FakeProgram = (context) => {
  const { args, cwd, fileSystem, writeStderr, writeStdout } = context;
  replayBuild(context);
  if (args.includes('--no-run')) return 0;
  const modulePrefix = args.find((arg) => arg.endsWith('::')) ?? '';
  const tests = readFakePackage(context)
    .targets.flatMap(({ src_path }) =>
      listFakeTests(getRelativePath(cwd, src_path), fileSystem.readText(src_path)),
    )
    .filter(({ name }) =>
      args.includes('--exact') ? args.includes(name) : name.startsWith(modulePrefix),
    );
  const failures = tests.filter(({ panicText }) => panicText !== undefined);

  /** Writes one of libtest's events, whose first field has its spacing. */
  function writeEvent(type: 'suite' | 'test', fields: object): void {
    writeStdout(`{ "type": "${type}", ${JSON.stringify(fields).slice(1)}\n`);
  }

  writeStderr(formatStatus('Running', 'unittests'));
  writeEvent('suite', { event: 'started', test_count: tests.length });
  for (const { name, panicText } of tests) {
    writeEvent('test', { event: 'started', name });
    writeEvent('test', {
      event: panicText === undefined ? 'ok' : 'failed',
      name,
      stdout: panicText,
    });
  }
  writeEvent('suite', {
    event: failures.length === 0 ? 'ok' : 'failed',
    passed: tests.length - failures.length,
    failed: failures.length,
    ignored: 0,
    measured: 0,
    filtered_out: 0,
  });
  return failures.length === 0 ? 0 : PANIC_EXIT_CODE;
};
