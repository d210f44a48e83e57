import { noop } from 'es-toolkit';

import { createUtf8LineDecoder, decodeUtf8, encodeUtf8 } from '@/lib/utf8';

import type { ProcessRunner } from '../process/ProcessRunner';

/**
 * Prints the directory of its FIFOs, then the runner's pid. The first line of input releases the
 * runner, and each later one pauses the program. It kills the program when it exits.
 */
const CONTROLLER_SCRIPT = `set -e
pid=
directory=$(mktemp -d)
trap 'rm -rf "$directory"; [ -z "$pid" ] || kill -KILL "$pid"' EXIT
mkfifo "$directory/pid" "$directory/start"
exec 3<>"$directory/pid" 4<>"$directory/start"
echo "$directory"
read -r pid <&3
rm -r "$directory"
echo "$pid"
read -r
echo >&4
while read -r; do kill -STOP "$pid"; done`;

/** If the controller exits first, `read` fails and the program never starts. */
const RUNNER_SCRIPT = '{ echo $$ >"$0/pid" && read -r; } <"$0/start" && exec "$@"';

/** Holds a program that someone else starts until gdb has attached, and signals it without gdb. */
export interface ProgramController {
  runner: string[];
  /** Resolves when the runner has started, or to null if the controller exits first. */
  programPid: Promise<string | null>;
  exited: Promise<unknown>;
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
  if (typeof directory !== 'string') throw new Error(`Program controller exited: stderr=${stderr}`);

  const writeLine = (): void => child.write(encodeUtf8('\n'));
  return {
    runner: ['bash', '-pc', RUNNER_SCRIPT, directory],
    programPid: Promise.race([pidLine, child.exitCode.then(() => null)]),
    exited: child.exitCode,
    releaseProgram: writeLine,
    pauseProgram: writeLine,
    killProgram: child.stopProcess,
    handleProgramExit: child.killProcess,
  };
}
