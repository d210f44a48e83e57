import { getProjectDirectory } from '@/lib/appDirectories';
import type { Project } from '@/lib/model/project';
import type { FileKind } from '@/services/FileSystemService';

import { createCommandFailure } from '../process/commandFailure';
import type { System } from '../System';

interface GitOptions {
  stdin?: Uint8Array;
  /** For commands whose exit code 1 means "no match" or "the files differ". */
  allowsExitCodeOne?: boolean;
  /** Precedes git's explanation when the command fails. */
  failureSummary?: string;
  /** Aborting interrupts git, which removes its lock files, and the hook that it is running. */
  abortSignal?: AbortSignal;
}

export interface Repository {
  directory: string;
  /** Whether the project has a `.git` of its own. */
  isInitialized: () => Promise<boolean>;
  /** Looks at the working tree, where git does not report ignored files. Null when absent. */
  getFileKind: (path: string) => Promise<FileKind | null>;
  /** Resolves to stdout, and rejects with git's explanation when the command fails. */
  runGit: (args: readonly string[], options?: GitOptions) => Promise<string>;
}

export type RepositorySystem = Pick<System, 'directories' | 'fileSystem' | 'processRunner'>;

export function openRepository(system: RepositorySystem, project: Project): Repository {
  const directory = getProjectDirectory(system.directories, project);
  const env = {
    // A project without a valid `.git` must not act on a repository above it.
    GIT_CEILING_DIRECTORIES: system.directories.workspace,
    // A background `git status` must not make a command in the terminal fail on the index lock.
    GIT_OPTIONAL_LOCKS: '0',
  };

  async function runGit(args: readonly string[], options: GitOptions = {}): Promise<string> {
    // `.git/config` can make any git command run a program.
    if (!project.isTrusted) throw new Error(`Project is not trusted: name=${project.name}`);
    const { exitCode, stdout, stderr } = await system.processRunner.runCommand(
      { program: 'git', args, cwd: directory, env, abortSignal: options.abortSignal },
      options.stdin,
    );
    if (exitCode === 0 || (exitCode === 1 && options.allowsExitCodeOne)) return stdout;
    const summary = options.failureSummary ?? 'Git reported a problem:';
    throw createCommandFailure(summary, stdout + stderr);
  }

  async function getFileKind(path: string): Promise<FileKind | null> {
    return (await system.fileSystem.getFileInfo(`${directory}/${path}`))?.kind ?? null;
  }

  return {
    directory,
    isInitialized: async () => (await getFileKind('.git')) !== null,
    getFileKind,
    runGit,
  };
}

/** Unless the submodule `isInitialized`, its `runGit` acts on `parent`. */
export function openSubmodule(parent: Repository, submodulePath: string): Repository {
  return {
    directory: `${parent.directory}/${submodulePath}`,
    isInitialized: async () => (await parent.getFileKind(`${submodulePath}/.git`)) !== null,
    getFileKind: (path) => parent.getFileKind(`${submodulePath}/${path}`),
    runGit: (args, options) => parent.runGit(['-C', submodulePath, ...args], options),
  };
}

/** Keeps git from reading `*`, `[` or a leading `:` in `path` as a pattern. */
export function toPathspec(path: string): string {
  return `:(literal)${path}`;
}
