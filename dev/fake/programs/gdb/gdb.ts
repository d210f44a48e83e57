import { noop } from 'es-toolkit';
import { split as splitArguments } from 'shlex';

import { RECORD_PREFIX } from '@/lib/trace/traceScript';
import { decodeUtf8 } from '@/lib/utf8';
import type { RawFrame } from '@/lib/values/RawValue';

import type { FakeProgram } from '../../FakeProgram';
import { findOption } from '../findOption';
import { type FakeLine, getTracee } from './FakeTracee';

const DECLARATION_PATTERN = /let (?:mut )?(\w+) = (\d+);/;

/** Each returns the fields of its result record. */
type Operations = Partial<Record<string, (args: string[]) => string>>;

function readFrame(source: string, lineNumber: number): RawFrame {
  const precedingLines = source.split('\n').slice(0, lineNumber - 1);
  const variables = precedingLines.flatMap((lineText, index): RawFrame['variables'] => {
    const [, name, text = ''] = DECLARATION_PATTERN.exec(lineText) ?? [];
    if (name === undefined) return [];
    const value = { kind: 'literal', text } as const;
    return [{ name, lineNumber: index + 1, type: 'i32', value, children: null }];
  });
  return { functionName: 'main', isInsideLine: false, variables };
}

/**
 * Stops the fake cargo's program before a line. It supports one thread, one frame, plain
 * breakpoints and variables declared with an integer. It runs no Python, and refuses any other MI
 * command.
 */
export const runFakeGdb: FakeProgram = (context) => {
  const { fileSystem, writeStdout } = context;
  const tracee = getTracee(context);
  /** Each holds `path:line`, and its index is its number. */
  const breakpoints = [''];
  let currentLine: FakeLine = { path: '', lineNumber: 0 };
  let isStepping = false;
  let isTracing = false;

  function formatFrame(): string {
    const { path, lineNumber } = currentLine;
    return `frame={level="0",func="main",fullname=${JSON.stringify(path)},line="${lineNumber}"}`;
  }

  function resumeProgram(shouldStep: boolean): string {
    isStepping = shouldStep;
    tracee.resumeProgram();
    return '';
  }

  function printStep(): void {
    const record = { type: 'step', ...currentLine, callId: 0, frame: readCurrentFrame() };
    writeStdout(`~${JSON.stringify(`${RECORD_PREFIX}${JSON.stringify(record)}\n`)}\n`);
  }

  function handleLine(line: FakeLine | null): void {
    if (line === null) {
      writeStdout('*stopped,reason="exited"\n');
      return;
    }
    currentLine = line;
    if (isTracing) printStep();
    const number = breakpoints.indexOf(`${line.path}:${line.lineNumber}`);
    if (number === -1 && !isStepping) {
      tracee.resumeProgram();
      return;
    }
    const reason = number === -1 ? '"end-stepping-range"' : `"breakpoint-hit",bkptno="${number}"`;
    writeStdout(`*stopped,reason=${reason},${formatFrame()},thread-id="1"\n`);
  }

  const readCurrentFrame = (): RawFrame =>
    readFrame(fileSystem.readText(currentLine.path), currentLine.lineNumber);
  const formatJson = (value: unknown): string => `,json=${JSON.stringify(JSON.stringify(value))}`;
  const operations: Operations = {
    '-interpreter-exec': () => '',
    '-break-insert'(args) {
      const line = findOption(args, '--line') ?? '0';
      breakpoints.push(`${findOption(args, '--source') ?? ''}:${line}`);
      return `,bkpt={number="${breakpoints.length - 1}",enabled="y",line="${line}"}`;
    },
    '-break-delete'([number]) {
      breakpoints[Number(number)] = '';
      return '';
    },
    '-target-attach'() {
      writeStdout('*stopped,thread-id="1"\n');
      return '';
    },
    '-exec-continue': () => resumeProgram(false),
    '-exec-next': () => resumeProgram(true),
    '-exec-step': () => resumeProgram(true),
    '-file-list-exec-source-files': () => ',files=[]',
    '-stack-info-depth': () => ',depth="1"',
    '-stack-list-frames': () => `,stack=[${formatFrame()}]`,
    '-thread-info': () => ',threads=[{id="1",name="main"}]',
    '-peacrab-start-trace'() {
      isTracing = true;
      printStep();
      return '';
    },
    '-peacrab-variables': () => formatJson(readCurrentFrame()),
    '-peacrab-watch': () => formatJson({ frame: readCurrentFrame(), result: 'Not a variable.' }),
  };

  function handleCommand(bytes: Uint8Array): void {
    const [, token = '', name = '', argumentText = ''] =
      /^(\d+)(\S+)(.*)/.exec(decodeUtf8(bytes)) ?? [];
    const fields = operations[name]?.(splitArguments(argumentText));
    const result =
      fields === undefined ? `error,msg="Undefined MI command: ${name}"` : `done${fields}`;
    writeStdout(`${token}^${result}\n`);
  }

  // The real gdb starts with the runner.
  const started = new Promise<void>((resolve) => tracee.started.subscribe(resolve));
  context.onStdin((bytes) => void started.then(() => handleCommand(bytes)));
  tracee.reachedLine.subscribe(handleLine);
  return new Promise(noop);
};
