import { basename } from 'pathe';

import { createSerialQueue } from '@/lib/serialQueue';
import { SHELL_REPORT_OSC_CODE } from '@/lib/terminal/shellIntegration';
import { createUtf8StreamDecoder, decodeUtf8 } from '@/lib/utf8';

import type { FakeProgram, FakeProgramContext } from '../FakeProgram';
import { runFakeCargo } from './cargo';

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

/** Echoes input and handles Backspace, as a pty in canonical mode does. */
function readLines(context: FakeProgramContext, onLine: (line: string) => void): void {
  const decodeChunk = createUtf8StreamDecoder();
  let characters: string[] = [];
  context.onStdin((bytes) => {
    for (const character of decodeChunk(bytes)) {
      if (character === '\r') {
        context.writeStdout('\r\n');
        onLine(characters.join(''));
        characters = [];
      } else if (character === '\x7f') {
        if (characters.pop() !== undefined) context.writeStdout('\b \b');
      } else if (character >= ' ') {
        characters.push(character);
        context.writeStdout(character);
      }
    }
  });
}

/** A shell that knows `cargo`, `echo`, `pwd`, `exit` and `$?`. */
export const runFakeBash: FakeProgram = (context) => {
  const enqueueLine = createSerialQueue();
  let exitCode = 0;

  function writeOutput(output: string | Uint8Array): void {
    const text = typeof output === 'string' ? output : decodeUtf8(output);
    context.writeStdout(text.replaceAll('\n', '\r\n'));
  }

  function reportState(state: 'command' | 'prompt'): void {
    writeOutput(`\x1b]${SHELL_REPORT_OSC_CODE};${state};;${context.cwd}\x07`);
  }

  function showPrompt(): void {
    reportState('prompt');
    writeOutput(`${exitCode === 0 ? '' : `[${exitCode}] `}${basename(context.cwd)} $ `);
  }

  async function runCommand(name: string, args: string[]): Promise<number> {
    const program = COMMANDS.get(name);
    if (program === undefined) {
      writeOutput(`bash: ${name}: command not found\n`);
      return COMMAND_NOT_FOUND_EXIT_CODE;
    }
    reportState('command');
    return program({ ...context, args, writeStdout: writeOutput, writeStderr: writeOutput });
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
    readLines(context, (line) => void enqueueLine(() => runLine(line)));
  });
};
