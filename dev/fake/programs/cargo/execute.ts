import { relative } from 'pathe';

import { findTests } from '@/lib/cargo/findTests';
import { decodeUtf8 } from '@/lib/utf8';

import type { FakeProgram, FakeProgramContext } from '../../FakeProgram';
import { findOption } from '../findOption';
import { replayBuild } from './build';
import { formatStatus, readFakePackage } from './fakePackage';

const PANIC_EXIT_CODE = 101;
const MACRO_PATTERN = /\b(println|panic)!\("([^"]*)"/;

/** The answer to the app's only `cargo test --doc`, which asks for the target and its runner. */
const RUNNER_PROBE_OUTPUT = '--target\0aarch64-unknown-linux-gnu\0';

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

  let input = '';
  for (const [lineIndex, lineText] of fileSystem.readText(target.src_path).split('\n').entries()) {
    if (lineText.includes('.read_line(')) input = await readInput(context);
    const [, macroName, text = ''] = MACRO_PATTERN.exec(lineText) ?? [];
    if (macroName === 'println') writeStdout(`${text.replace(/\{.*?\}/g, () => input)}\n`);
    if (macroName === 'panic') {
      writeStderr(formatPanic('main', relative(cwd, target.src_path), lineIndex, lineText));
      return PANIC_EXIT_CODE;
    }
  }
  return 0;
};

/** A test fails when a `panic!` comes before the next test. */
function listFakeTests(path: string, source: string): FakeTest[] {
  const lines = source.split('\n');
  const functions = findTests(source).filter(({ kind }) => kind === 'function');
  return functions.map(({ line, testPaths: [name = ''] }, index) => {
    const bodyLines = lines.slice(line, functions[index + 1]?.line);
    const panicLine = bodyLines.find((text) => text.includes('panic!'));
    const panicText =
      panicLine && formatPanic(name, path, line + bodyLines.indexOf(panicLine), panicLine);
    return { name, panicText };
  });
}

/** Runs the tests in the root file of each target. */
export const runCargoTest: FakeProgram = (context) => {
  const { args, cwd, fileSystem, writeStderr, writeStdout } = context;
  if (args.includes('--doc')) {
    writeStdout(RUNNER_PROBE_OUTPUT);
    return 0;
  }
  replayBuild(context);
  if (args.includes('--no-run')) return 0;
  const tests = readFakePackage(context)
    .targets.flatMap(({ src_path }) =>
      listFakeTests(relative(cwd, src_path), fileSystem.readText(src_path)),
    )
    .filter(({ name }) => !args.includes('--exact') || args.includes(name));
  const failures = tests.filter(({ panicText }) => panicText !== undefined);

  writeStderr(formatStatus('Running', 'unittests'));
  writeStdout(`\nrunning ${tests.length} tests\n`);
  for (const { name, panicText } of tests) {
    writeStdout(`test ${name} ... ${panicText === undefined ? 'ok' : 'FAILED'}\n`);
  }
  const counts = `${tests.length - failures.length} passed; ${failures.length} failed`;
  if (failures.length === 0) {
    writeStdout(`\ntest result: ok. ${counts}\n`);
    return 0;
  }
  const reports = failures.map(
    ({ name, panicText = '' }) => `---- ${name} stdout ----\n${panicText}`,
  );
  const names = failures.map(({ name }) => `    ${name}\n`);
  writeStdout(`\nfailures:\n\n${reports.join('\n')}\nfailures:\n${names.join('')}`);
  writeStdout(`\ntest result: FAILED. ${counts}\n`);
  return PANIC_EXIT_CODE;
};
