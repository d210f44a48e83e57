import { getProjectDataDirectory, getProjectDirectory } from '@/lib/appDirectories';
import { decodeLossless, encodeLossless, hasEscapedBytes } from '@/lib/losslessText';
import type { Project } from '@/lib/model/project';
import type { FileKind, FileSystemService } from '@/services/FileSystemService';
import type { Environment } from '@/services/ProcessService';

import { createCommandFailure } from '../process/commandFailure';
import type { Command, CommandResult } from '../process/ProcessRunner';
import type { System } from '../System';

/** Expands the `\xHH` escapes of each argument, and runs git with the results. */
const UNESCAPE_ARGS_SCRIPT =
  'for arg; do printf -v arg %b "$arg"; args+=("$arg"); done; exec git "${args[@]}"';

interface GitOptions {
  stdin?: Uint8Array;
  env?: Environment;
  /** For commands whose exit code 1 means "no match" or "the files differ". */
  allowsExitCodeOne?: boolean;
  /** Precedes git's explanation when the command fails. */
  failureSummary?: string;
  /** Aborting interrupts git, which removes its lock files, and the hook that it is running. */
  abortSignal?: AbortSignal;
}

export interface Repository {
  directory: string;
  /** The directory of the app's own data for the project. It may not exist yet. */
  dataDirectory: string;
  fileSystem: FileSystemService;
  /** Whether the project has a `.git` of its own. */
  isInitialized: () => Promise<boolean>;
  /**
   * Reads the working tree directly, so it also finds ignored files. Null when `path` is missing.
   */
  getFileKind: (path: string) => Promise<FileKind | null>;
  /**
   * Resolves to stdout, and rejects with git's explanation when the command fails. Paths and file
   * contents are bytes to git, so `args` and stdout are in the encoding of `decodeLossless`.
   */
  runGit: (args: readonly string[], options?: GitOptions) => Promise<string>;
  /** Like `runGit`, but resolves for any exit code. */
  attemptGit: (args: readonly string[], options?: GitOptions) => Promise<CommandResult>;
}

export type RepositorySystem = Pick<System, 'directories' | 'fileSystem' | 'processRunner'>;

/** A `ProcessService` passes arguments as UTF-8, which cannot express every file name. */
function getInvocation(args: readonly string[]): Pick<Command, 'program' | 'args'> {
  if (!args.some(hasEscapedBytes)) return { program: 'git', args };
  const escapedArgs = args.map((arg) =>
    Array.from(encodeLossless(arg), (byte) => `\\x${byte.toString(16).padStart(2, '0')}`).join(''),
  );
  return { program: 'bash', args: ['-c', UNESCAPE_ARGS_SCRIPT, 'git', ...escapedArgs] };
}

export function openRepository(system: RepositorySystem, project: Project): Repository {
  const directory = getProjectDirectory(system.directories, project);
  const env = {
    // A project without a valid `.git` must not act on a repository above it.
    GIT_CEILING_DIRECTORIES: system.directories.workspace,
    // A background `git status` must not make a command in the terminal fail on the index lock.
    GIT_OPTIONAL_LOCKS: '0',
  };

  async function attemptGit(
    args: readonly string[],
    options: GitOptions = {},
  ): Promise<CommandResult> {
    // `.git/config` can make any git command run a program.
    if (!project.isTrusted) throw new Error(`Project is not trusted: name=${project.name}`);
    return system.processRunner.runCommand(
      {
        ...getInvocation(args),
        cwd: directory,
        env: { ...env, ...options.env },
        abortSignal: options.abortSignal,
      },
      options.stdin,
      decodeLossless,
    );
  }

  async function runGit(args: readonly string[], options: GitOptions = {}): Promise<string> {
    const { exitCode, stdout, stderr } = await attemptGit(args, options);
    if (exitCode === 0 || (exitCode === 1 && options.allowsExitCodeOne)) return stdout;
    const summary = options.failureSummary ?? 'Git reported a problem:';
    throw createCommandFailure(summary, { program: 'git', exitCode, output: stdout + stderr });
  }

  async function getFileKind(path: string): Promise<FileKind | null> {
    return (await system.fileSystem.getFileInfo(`${directory}/${path}`))?.kind ?? null;
  }

  return {
    directory,
    dataDirectory: getProjectDataDirectory(system.directories, project.id),
    fileSystem: system.fileSystem,
    isInitialized: async () => (await getFileKind('.git')) !== null,
    getFileKind,
    runGit,
    attemptGit,
  };
}

/** Unless the submodule `isInitialized`, its `runGit` acts on `parent`. */
export function openSubmodule(parent: Repository, submodulePath: string): Repository {
  return {
    directory: `${parent.directory}/${submodulePath}`,
    dataDirectory: parent.dataDirectory,
    fileSystem: parent.fileSystem,
    isInitialized: async () => (await parent.getFileKind(`${submodulePath}/.git`)) !== null,
    getFileKind: (path) => parent.getFileKind(`${submodulePath}/${path}`),
    runGit: (args, options) => parent.runGit(['-C', submodulePath, ...args], options),
    attemptGit: (args, options) => parent.attemptGit(['-C', submodulePath, ...args], options),
  };
}

/** Keeps git from reading `*`, `[` or a leading `:` in `path` as a pattern. */
export function toPathspec(path: string): string {
  return `:(literal)${path}`;
}
