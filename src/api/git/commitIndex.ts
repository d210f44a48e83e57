import { noop } from 'es-toolkit';

import { isRegularFile, type TreeChange, type TreeEntry } from '@/lib/git/treeChanges';
import { encodeLossless } from '@/lib/losslessText';
import { encodeUtf8 } from '@/lib/utf8';

import { readOptionalText } from '../files/readOptionalText';
import { readBlob, writeBlob } from './blobs';
import { refreshIndex, writeIndexEntries } from './indexEntries';
import type { Repository } from './Repository';
import { readIndexChanges, readTreeChanges } from './treeChanges';

/**
 * A temporary index in which one commit is assembled. The user's own index changes only after the
 * commit exists, so a failed or cancelled commit has nothing to roll back.
 */
export interface CommitIndex {
  /** The hash of HEAD's tree before the commit. */
  baseTree: string;
  /** Runs git, and so the hooks, on this index. */
  runGit: Repository['runGit'];
}

const BASE_TREE_FILE_NAME = 'base-tree';

function getCommitDirectory({ dataDirectory }: Repository): string {
  return `${dataDirectory}/commit`;
}

function getIndexPath(repository: Repository): string {
  return `${getCommitDirectory(repository)}/index`;
}

function createIndexRunner(repository: Repository): CommitIndex['runGit'] {
  const env = { GIT_INDEX_FILE: getIndexPath(repository) };
  return (args, options) => repository.runGit(args, { ...options, env });
}

/** The index starts as HEAD's tree. `headHash` is null before the first commit. */
export async function createCommitIndex(
  repository: Repository,
  headHash: string | null,
): Promise<CommitIndex> {
  const { fileSystem } = repository;
  const directory = getCommitDirectory(repository);
  await deleteCommitIndex(repository);
  await fileSystem.createDirectory(directory);
  // `--reset` keeps the stat data of the user's index, without which git would read every file.
  const treeArgs = headHash === null ? ['--empty'] : ['--reset', '-i', headHash];
  await repository.runGit(['read-tree', `--index-output=${getIndexPath(repository)}`, ...treeArgs]);

  const runGit = createIndexRunner(repository);
  const baseTree = (await runGit(['write-tree'])).trim();
  await fileSystem.writeFileAtomically(`${directory}/${BASE_TREE_FILE_NAME}`, encodeUtf8(baseTree));
  return { baseTree, runGit };
}

function deleteCommitIndex(repository: Repository): Promise<void> {
  return repository.fileSystem.deletePath(getCommitDirectory(repository));
}

/**
 * Resolves to a three-way merge of two versions of a file. Conflicts take the committed version.
 */
async function mergeBlobs(
  repository: Repository,
  { base, staged, committed }: Record<'base' | 'staged' | 'committed', TreeEntry>,
): Promise<string> {
  const paths = [];
  for (const { hash } of [staged, base, committed]) {
    const text = await readBlob(repository, hash);
    if (text.includes('\0')) return committed.hash;
    const path = `${getCommitDirectory(repository)}/${hash}`;
    await repository.fileSystem.writeFileAtomically(path, encodeLossless(text));
    paths.push(path);
  }
  const mergedText = await repository.runGit(['merge-file', '--stdout', '--theirs', ...paths]);
  return writeBlob(repository, mergedText);
}

async function readUnstagedPaths({ runGit }: Repository | CommitIndex): Promise<Set<string>> {
  return new Set((await runGit(['diff-files', '--name-only', '-z'])).split('\0'));
}

/**
 * Applies the new commit to the user's index, and deletes `index`. For a partially committed file,
 * the remaining staged changes stay staged.
 */
export async function applyCommitIndex(repository: Repository, index: CommitIndex): Promise<void> {
  const [committedChanges, stagedChanges, partialPaths, unstagedPaths] = await Promise.all([
    readTreeChanges(repository, index.baseTree, 'HEAD'),
    readIndexChanges(repository, index.baseTree),
    readUnstagedPaths(index),
    readUnstagedPaths(repository),
  ]);
  const stagedEntries = new Map(stagedChanges.map(({ path, newEntry }) => [path, newEntry]));

  async function createEntry(change: TreeChange): Promise<TreeEntry | null> {
    const { path, oldEntry: base, newEntry: committed } = change;
    if (committed === null) return null;
    const staged = partialPaths.has(path) ? stagedEntries.get(path) : null;
    if (!base || !staged || ![base, staged, committed].every(isRegularFile)) return committed;
    if (!unstagedPaths.has(path)) return staged;
    return { ...staged, hash: await mergeBlobs(repository, { base, staged, committed }) };
  }

  const entries = [];
  for (const change of committedChanges) {
    entries.push({ path: change.path, entry: await createEntry(change) });
  }
  await writeIndexEntries(repository, entries);
  await refreshIndex(repository);
  await deleteCommitIndex(repository);
}

/** Cleans up after a commit that failed or was killed, and applies it if git had created it. */
export async function recoverCommitIndex(repository: Repository): Promise<void> {
  const baseTreePath = `${getCommitDirectory(repository)}/${BASE_TREE_FILE_NAME}`;
  const baseTree = await readOptionalText(repository.fileSystem, baseTreePath);
  if (baseTree === null) return;
  const index = { baseTree, runGit: createIndexRunner(repository) };

  async function applyIfCommitted(): Promise<void> {
    const differences = await index.runGit(['diff-index', '--cached', 'HEAD', '--']);
    if (differences === '') await applyCommitIndex(repository, index);
  }

  // This fails when HEAD is unborn or the repository was replaced. Neither may block an operation.
  await applyIfCommitted().catch(noop);
  await deleteCommitIndex(repository);
}
