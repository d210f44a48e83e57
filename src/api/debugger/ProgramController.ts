import { noop } from 'es-toolkit';

import { describeProcessExit } from '@/lib/processExit';
import { createUtf8LineDecoder, decodeUtf8, encodeUtf8 } from '@/lib/utf8';

import type { ProcessRunner } from '../process/ProcessRunner';

/**
 * Prints the directory of its FIFOs, then the runner's pid. The first line of input releases the
 * runner, and each later one pauses the program. When it exits it kills the program, and prints a
 * third line if that was still alive.
 */
const CONTROLLER_SCRIPT = `set -e
pid=
directory=$(mktemp -d)
trap 'rm -rf "$directory"; [ -z "$pid" ] || { kill -KILL "$pid" && echo killed; }' EXIT
mkfifo "$directory"/{pid,start,commands,records}
exec 3<>"$directory/pid" 4<>"$directory/start"
echo "$directory"
read -r pid <&3
rm -r "$directory"
echo "$pid"
read -r
echo >&4
while read -r; do kill -STOP "$pid"; done`;

/**
 * Starts gdb as an orphan in its own process group, so that the program has no extra child and
 * Ctrl-C does not reach gdb. `--nh` keeps the archive's gdb settings, which `--nx` would skip.
 * If the controller exits first, `read` fails and the program never starts.
 */
const RUNNER_SCRIPT =
  '{ (set -m; rust-gdb --interpreter=mi3 --nh --quiet &) <"$0/commands" &>"$0/records" && ' +
  'echo $$ >"$0/pid" && read -r; } <"$0/start" && exec "$@"';

/** Blocks a program started by the caller until gdb has attached, and signals it without gdb. */
export interface ProgramController {
  runner: string[];
  fifoDirectory: string;
  /** Resolves when the runner has started, or to null if the controller exits first. */
  programPid: Promise<string | null>;
  /** Resolves when the controller has exited. */
  exited: Promise<{ hasKilledProgram: boolean }>;
  releaseProgram: () => void;
  /** Sends SIGSTOP, which unlike gdb's own SIGINT cannot be blocked or mistaken for Ctrl-C. */
  pauseProgram: () => void;
  killProgram: () => void;
  /** Ends the controller without a signal to the pid, which another process may now have. */
  handleProgramExit: () => void;
}

export async function startProgramController(
  processRunner: ProcessRunner,
  cwd: string,
): Promise<ProgramController> {
  const decodeLines = createUtf8LineDecoder();
  const lineListeners: ((line: string) => void)[] = [];
  const readLine = (): Promise<string> => new Promise((resolve) => lineListeners.push(resolve));
  const [directoryLine, pidLine] = [readLine(), readLine()];
  let hasKilledProgram = false;
  lineListeners.push(() => (hasKilledProgram = true));
  let stderr = '';

  // With -p, Bash runs no startup file and imports no function from the environment.
  const child = await processRunner.startProcess(
    { program: 'bash', args: ['-pc', CONTROLLER_SCRIPT], cwd },
    {
      onStdout: (bytes) => decodeLines(bytes).forEach((line) => lineListeners.shift()?.(line)),
      onStderr: (bytes) => (stderr += decodeUtf8(bytes)),
    },
  );
  const directory = await Promise.race([directoryLine, child.exitCode.then(noop)]);
  if (typeof directory !== 'string') {
    throw new Error(describeProcessExit('bash', await child.exitCode, stderr));
  }

  const writeLine = (): void => child.write(encodeUtf8('\n'));
  return {
    runner: ['bash', '-pc', RUNNER_SCRIPT, directory],
    programPid: Promise.race([pidLine, child.exitCode.then(() => null)]),
    fifoDirectory: directory,
    exited: child.exitCode.then(() => ({ hasKilledProgram })),
    releaseProgram: writeLine,
    pauseProgram: writeLine,
    killProgram: child.stopProcess,
    handleProgramExit: child.killProcess,
  };
}
