import { getBaseName } from '@/lib/paths';
import { createSerialQueue } from '@/lib/serialQueue';
import { SHELL_REPORT_OSC_CODE } from '@/lib/terminal/shellIntegration';
import { decodeUtf8 } from '@/lib/utf8';

import type { FakeProgram } from '../FakeProgram';
import { runFakeCargo } from './cargo';
import { runFakeController } from './gdb/FakeTracee';
import { runFakeGdb } from './gdb/gdb';

const COMMAND_NOT_FOUND_EXIT_CODE = 127;

const runEcho: FakeProgram = ({ args, writeStdout }) => {
  writeStdout(`${args.join(' ')}\n`);
  return 0;
};

const COMMANDS = new Map<string, FakeProgram>([
  ['cargo', runFakeCargo],
  ['echo', runEcho],
  ['pwd', (context) => runEcho({ ...context, args: [context.cwd] })],
]);

/** A shell that supports `cargo`, `echo`, `pwd`, `exit` and `$?`. */
export const runFakeBash: FakeProgram = (context) => {
  if (context.args.some((arg) => arg.includes('mkfifo'))) return runFakeController(context);
  if (context.args.some((arg) => arg.includes('$0/records'))) return runFakeGdb(context);
  const enqueueLine = createSerialQueue();
  let exitCode = 0;

  function reportState(state: 'command' | 'prompt'): void {
    context.writeStdout(`\x1b]${SHELL_REPORT_OSC_CODE};${state};;${context.cwd}\x07`);
  }

  function showPrompt(): void {
    reportState('prompt');
    context.writeStdout(`${exitCode === 0 ? '' : `[${exitCode}] `}${getBaseName(context.cwd)} $ `);
  }

  async function runCommand(name: string, args: string[]): Promise<number> {
    const program = COMMANDS.get(name);
    if (program === undefined) {
      context.writeStdout(`bash: ${name}: command not found\n`);
      return COMMAND_NOT_FOUND_EXIT_CODE;
    }
    reportState('command');
    return program({ ...context, args });
  }

  showPrompt();
  return new Promise((resolve) => {
    async function runLine(line: string): Promise<void> {
      const [name = '', ...args] = line.replaceAll('$?', String(exitCode)).trim().split(/\s+/);
      if (name === 'exit') {
        resolve(Number(args[0] ?? exitCode));
        return;
      }
      if (name !== '') exitCode = await runCommand(name, args);
      showPrompt();
    }
    context.onStdin((bytes) => void enqueueLine(() => runLine(decodeUtf8(bytes))));
  });
};
