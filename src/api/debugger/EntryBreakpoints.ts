import { sortBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import type { ProcessRunner } from '../process/ProcessRunner';
import { insertBreakpoint } from './BreakpointTable';
import type { SourceLine } from './DebugSession';
import type { GdbConnection } from './GdbConnection';
import { getLocationArgs } from './stackFrames';

/** A line on which a function, closure or async block can start. A false match is harmless. */
const ENTRY_LINE_PATTERN = String.raw`\b(fn|async)\b|\|.*\|`;

/** gdb's time to enable breakpoints grows with the square of their number. */
const MAX_BREAKPOINT_COUNT = 500;

const THREAD_VARIABLE = 'peacrab_step_thread';

const sourceFilesSchema = z.object({ files: z.array(z.object({ fullname: z.string() })) });

/**
 * Hidden breakpoints at the start of the project's functions. With them a step runs through
 * library code at full speed, and still stops in a closure or a trait method that it calls.
 */
export interface EntryBreakpoints {
  /** In a large project, the first call's `currentPath` takes precedence over the other files. */
  enableForThread: (threadId: number, currentPath: string | undefined) => Promise<void>;
  disableAll: () => Promise<void>;
}

export function createEntryBreakpoints(
  gdb: GdbConnection,
  processRunner: ProcessRunner,
  projectDirectory: string,
): EntryBreakpoints {
  let breakpointNumbers: string[] | undefined;
  let enabledNumbers: string[] = [];

  async function listEntryLines(): Promise<SourceLine[]> {
    const { results } = await gdb.sendCommand('-file-list-exec-source-files');
    const paths = uniq(sourceFilesSchema.parse(results).files.map(({ fullname }) => fullname));
    const projectPaths = paths.filter((path) => path.startsWith(`${projectDirectory}/`));
    const options = ['--no-config', '--with-filename', '--line-number', '--null'];
    const args = [...options, ENTRY_LINE_PATTERN, '/dev/null', ...projectPaths];
    const command = { program: 'rg', args, cwd: projectDirectory };
    const { stdout } = await processRunner.runCommand(command);
    const matches = [...stdout.matchAll(/^(.+)\0(\d+):/gm)];
    return matches.map(([, path = '', lineNumber]) => ({ path, lineNumber: Number(lineNumber) }));
  }

  async function insertBreakpoints(currentPath: string | undefined): Promise<string[]> {
    const lines = sortBy(await listEntryLines(), [({ path }) => (path === currentPath ? 0 : 1)]);
    const options = ['-f', '-d', '-c', `$_thread == $${THREAD_VARIABLE}`];
    return Promise.all(
      lines
        .slice(0, MAX_BREAKPOINT_COUNT)
        .map((line) => insertBreakpoint(gdb, [...options, ...getLocationArgs(line)])),
    );
  }

  // Without numbers, gdb's commands would apply to the user's breakpoints too.
  return {
    async enableForThread(threadId, currentPath) {
      breakpointNumbers ??= await insertBreakpoints(currentPath);
      if (enabledNumbers.length === breakpointNumbers.length) return;
      enabledNumbers = breakpointNumbers;
      await gdb.runPython(`gdb.set_convenience_variable("${THREAD_VARIABLE}", ${threadId})`);
      await gdb.sendCommand('-break-enable', enabledNumbers);
    },
    async disableAll() {
      if (enabledNumbers.length > 0) await gdb.sendCommand('-break-disable', enabledNumbers);
      enabledNumbers = [];
    },
  };
}
