import type { Text } from '@codemirror/state';
import { chunk, sumBy } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { getParentDirectory, getRelativePath } from '@/lib/paths';
import { encodeUtf8 } from '@/lib/utf8';

import type { System } from '../../System';
import type { AnalysisTarget } from '../AnalysisTarget';

/** The copy doubles a project's sources on a phone with little storage. */
const MAX_SIZE_MB = 200;

/** Each check parses the list of all files. */
const MAX_FILE_COUNT = 20_000;

/** Keeps each `cp` command far below the kernel's limit on argument size. */
const COPY_BATCH_SIZE = 200;

/** Follows symlinks. A nested `target` is build output only when cargo has tagged it. */
const FIND_ARGS = [
  ...['-L', '.', '(', '-name', '.git', '-o', '-path', './target'],
  ...['-o', '-name', 'target', '-exec', 'test', '-e', '{}/CACHEDIR.TAG', ';', ')', '-prune'],
  ...['-o', '-type', 'f', '-readable', '-printf', String.raw`%s %C@ %P\0`],
];

/** A file's change time on disk, or the text of its buffer. */
type Revision = string | Text;

/** Keyed by the path relative to the project. */
type Revisions = ReadonlyMap<string, Revision>;

/**
 * A private copy of a project in which open buffers replace their files. It holds no symlink to the
 * project: a write would pass through it, and cargo would miss changes behind it.
 */
export interface ShadowCopy {
  directory: string;
  /** `buffers` is keyed by absolute path. Calls must not overlap. */
  synchronizeFiles: (buffers: ReadonlyMap<string, Text>) => Promise<void>;
}

async function listProjectFiles(
  { processRunner }: System,
  projectDirectory: string,
): Promise<{ relativePath: string; changeTime: string }[]> {
  // find exits with 1 for a symlink loop or a file that vanished, and still lists the rest.
  const command = { program: 'find', args: FIND_ARGS, cwd: projectDirectory };
  const { exitCode, stdout, stderr } = await processRunner.runCommand(command);
  if (exitCode !== 0 && stdout === '') throw new Error(stderr.trim());

  const files = [...stdout.matchAll(/(\d+) (\S+) ([^\0]+)\0/g)].map(
    ([, size, changeTime = '', relativePath = '']) => ({ size, changeTime, relativePath }),
  );
  const sizeBytes = sumBy(files, (file) => Number(file.size));
  if (files.length > MAX_FILE_COUNT || sizeBytes > MAX_SIZE_MB * 1024 * 1024) {
    throw new UserError(
      `The project is over the limit of ${MAX_FILE_COUNT} files or ${MAX_SIZE_MB} MB.`,
    );
  }
  // A name that is not UTF-8 cannot be passed to `cp`, and no Rust source can name it.
  return files.filter((file) => !file.relativePath.includes('\uFFFD'));
}

export function createShadowCopy(system: System, target: AnalysisTarget): ShadowCopy {
  const { fileSystem, processRunner } = system;
  const { projectDirectory } = target;
  const workspaceDirectory = getParentDirectory(projectDirectory);
  const parentDirectory = `${target.cacheDirectory}/shadow`;
  const directory = `${parentDirectory}/${getRelativePath(workspaceDirectory, projectDirectory)}`;
  let copiedRevisions: Revisions | null = null;

  async function runTool(program: string, args: string[]): Promise<void> {
    const result = await processRunner.runCommand({ program, args, cwd: projectDirectory });
    if (result.exitCode !== 0) throw new Error(result.stderr.trim());
  }

  /** Makes a dependency with `path = "../other"` resolve from the copy too. */
  async function linkSiblingProjects(): Promise<void> {
    const siblingPaths = (await fileSystem.listDirectory(workspaceDirectory))
      .map((entry) => `${workspaceDirectory}/${entry.name}`)
      .filter((path) => path !== projectDirectory);
    if (siblingPaths.length > 0) await runTool('ln', ['-s', ...siblingPaths, parentDirectory]);
  }

  /** Copies get the current time as their mtime, which is how cargo notices them. */
  async function writeChanges(revisions: Revisions, oldRevisions: Revisions): Promise<void> {
    for (const relativePath of oldRevisions.keys()) {
      if (!revisions.has(relativePath)) await fileSystem.deletePath(`${directory}/${relativePath}`);
    }
    const changes = [...revisions].filter(
      ([path, revision]) => oldRevisions.get(path) !== revision,
    );
    // A new file is copied even when a buffer replaces it, to get its directory and its mode.
    const copiedPaths = changes
      .filter(([path, revision]) => typeof revision === 'string' || !oldRevisions.has(path))
      .map(([path]) => path);
    for (const batch of chunk(copiedPaths, COPY_BATCH_SIZE)) {
      await runTool('cp', ['--parents', '--force', '--', ...batch, directory]);
    }
    for (const [path, revision] of changes) {
      if (typeof revision === 'string') continue;
      await fileSystem.writeFileAtomically(`${directory}/${path}`, encodeUtf8(revision.toString()));
    }
  }

  async function copyChanges(buffers: ReadonlyMap<string, Text>): Promise<void> {
    const revisions = new Map<string, Revision>();
    for (const { relativePath, changeTime } of await listProjectFiles(system, projectDirectory)) {
      revisions.set(relativePath, buffers.get(`${projectDirectory}/${relativePath}`) ?? changeTime);
    }

    // After a failure the copy's state is unknown, so the next call starts from nothing.
    const oldRevisions = copiedRevisions;
    copiedRevisions = null;
    if (oldRevisions === null) {
      await fileSystem.deletePath(parentDirectory);
      await fileSystem.createDirectory(directory);
      await linkSiblingProjects();
    }
    await writeChanges(revisions, oldRevisions ?? new Map());
    copiedRevisions = revisions;
  }

  return {
    directory,
    async synchronizeFiles(buffers) {
      // Clearing the project's cache deletes the copy.
      if ((await fileSystem.getFileInfo(directory)) === null) copiedRevisions = null;
      // A file can vanish between listing and copying, as the temporary file of a save does.
      await copyChanges(buffers).catch(() => copyChanges(buffers));
    },
  };
}
