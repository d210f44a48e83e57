import { compact } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import {
  isResumable,
  OPERATION_NAMES,
  type OperationSource,
  type PendingOperation,
} from '@/lib/git/PendingOperation';
import type { GitStatus } from '@/lib/git/status';
import {
  listConflictedFiles,
  parseUnmergedPaths,
  type UnmergedPath,
} from '@/lib/git/unmergedFiles';

import { readOptionalText } from '../files/readOptionalText';
import { readStatus } from './changes';
import type { Repository } from './Repository';
import { readTreeChanges } from './treeChanges';

/** Reads a file of the git directory. */
type StateReader = (name: string) => Promise<string | undefined>;

export async function readUnmergedPaths({ runGit }: Repository): Promise<UnmergedPath[]> {
  return parseUnmergedPaths(await runGit(['ls-files', '--unmerged', '-z']));
}

async function describeCommit({ runGit }: Repository, hash: string): Promise<string> {
  return (await runGit(['rev-list', '--oneline', '--max-count=1', hash, '--'])).trim();
}

/** Several refs can point at one commit, so the one that `mergeMessage` quotes is preferred. */
async function findRefName(
  repository: Repository,
  hash: string,
  mergeMessage = '',
): Promise<string> {
  const args = ['for-each-ref', `--points-at=${hash}`, '--format=%(refname:lstrip=2)'];
  const lines = compact((await repository.runGit(args)).split('\n'));
  const names = lines.filter((name) => !name.endsWith('/HEAD'));
  const quotedName = /'(.+?)'/.exec(mergeMessage)?.[1] ?? '';
  const name = names.find((candidate) => `/${candidate}`.endsWith(`/${quotedName}`)) ?? names[0];
  return name ?? describeCommit(repository, hash);
}

async function readResumableOperation(
  repository: Repository,
  readState: StateReader,
  ours: string,
): Promise<OperationSource | null> {
  if ((await readState('rebase-apply/applying')) !== undefined) {
    return { kind: 'am', labels: { ours, theirs: 'the patch' } };
  }
  // A rebase can stop in its own merge or cherry-pick, so it is checked first.
  for (const directory of ['rebase-merge', 'rebase-apply']) {
    const ontoHash = await readState(`${directory}/onto`);
    if (ontoHash === undefined) continue;
    const headName = (await readState(`${directory}/head-name`)) ?? '';
    const theirs = headName.replace('refs/heads/', '');
    return { kind: 'rebase', labels: { ours: await findRefName(repository, ontoHash), theirs } };
  }
  const mergeHash = await readState('MERGE_HEAD');
  if (mergeHash !== undefined) {
    const theirs = await findRefName(repository, mergeHash, await readState('MERGE_MSG'));
    return { kind: 'merge', labels: { ours, theirs } };
  }
  // Between two commits of a series, only the sequencer's todo list exists.
  const [stepName, stepHash] = (await readState('sequencer/todo'))?.split(' ') ?? [];
  const pickHash = (await readState('CHERRY_PICK_HEAD')) ?? (stepName === 'pick' && stepHash);
  if (pickHash) {
    const theirs = await describeCommit(repository, pickHash);
    return { kind: 'cherry-pick', labels: { ours, theirs } };
  }
  const revertHash = (await readState('REVERT_HEAD')) ?? (stepName === 'revert' && stepHash);
  if (!revertHash) return null;
  const theirs = `without ${await describeCommit(repository, revertHash)}`;
  return { kind: 'revert', labels: { ours, theirs } };
}

/** git does not record a restore, so this looks for the stash that made the conflicting change. */
async function findRestoredStash(
  repository: Repository,
  unmergedPaths: readonly UnmergedPath[],
): Promise<string | null> {
  const stashList = await repository.runGit(['stash', 'list', '--format=%H']);
  for (const hash of compact(stashList.split('\n'))) {
    const changes = await readTreeChanges(repository, `${hash}^`, hash);
    const isRestored = changes.some(({ oldEntry, newEntry }) =>
      unmergedPaths.some(
        ({ base, theirs }) => base?.hash === oldEntry?.hash && theirs?.hash === newEntry?.hash,
      ),
    );
    if (isRestored) return hash;
  }
  return null;
}

export async function readPendingOperation(
  repository: Repository,
  { branchName, changes }: GitStatus,
): Promise<PendingOperation | null> {
  const gitDirectory = (await repository.runGit(['rev-parse', '--absolute-git-dir'])).trimEnd();
  const readFirstLine: StateReader = async (name) =>
    (await readOptionalText(repository.fileSystem, `${gitDirectory}/${name}`))?.split('\n')[0];
  const ours = branchName ?? 'the current commit';
  const hasConflicts = changes.some(({ kind }) => kind === 'conflicted');
  const unmergedPaths = hasConflicts ? await readUnmergedPaths(repository) : [];
  const conflictedFiles = listConflictedFiles(unmergedPaths);

  const source = await readResumableOperation(repository, readFirstLine, ours);
  if (source !== null) return { ...source, conflictedFiles };
  if (!hasConflicts) return null;
  const stashHash = await findRestoredStash(repository, unmergedPaths);
  return stashHash === null
    ? { kind: 'unknown', labels: { ours, theirs: 'incoming changes' }, conflictedFiles }
    : { kind: 'stash', stashHash, labels: { ours, theirs: 'stashed changes' }, conflictedFiles };
}

/**
 * Like `readStatus`, but rejects while an operation such as a merge is pending or a file has
 * conflicts.
 */
export async function readIdleStatus(repository: Repository): Promise<GitStatus> {
  const status = await readStatus(repository);
  const operation = await readPendingOperation(repository, status);
  if (operation === null) return status;
  throw new UserError(
    isResumable(operation.kind)
      ? `A ${OPERATION_NAMES[operation.kind]} is in progress. Finish or abort it first.`
      : 'Some files have conflicts. Resolve them first.',
  );
}

export async function assertNoPendingOperation(repository: Repository): Promise<void> {
  await readIdleStatus(repository);
}
