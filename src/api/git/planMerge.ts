import { differenceBy } from 'es-toolkit';

import { UserError } from '@/lib/errors';

import type { System } from '../System';
import { getRefLabel } from './branches';
import { countCommits } from './history';
import { readIdleStatus } from './pendingOperation';
import { type CheckoutPlan, describePaths, planCheckout } from './planCheckout';
import type { Repository } from './Repository';
import { readIndexChanges, readTreeChanges } from './treeChanges';

/** The first two override settings that are meant for the terminal. */
const MERGE_ARGS = ['merge', '--ff', '--no-autostash', '--no-edit', '--no-overwrite-ignore'];

export interface Divergence {
  /** The number of commits that are reachable only from HEAD. */
  aheadCount: number;
  /** The number of commits that are reachable only from the other ref. */
  behindCount: number;
}

export async function countDivergence(repository: Repository, ref: string): Promise<Divergence> {
  return {
    aheadCount: await countCommits(repository, ['HEAD', '--not', ref]),
    behindCount: await countCommits(repository, [ref, '--not', 'HEAD']),
  };
}

async function findMergeBase({ runGit }: Repository, ref: string): Promise<string> {
  const hash = (await runGit(['merge-base', 'HEAD', ref], { allowsExitCodeOne: true })).trim();
  if (hash !== '') return hash;
  throw new UserError(`${getRefLabel(ref)} has no history in common with this branch.`);
}

/** git refuses to merge with staged changes, which would become part of the merge commit. */
async function assertNothingStaged(repository: Repository): Promise<void> {
  const paths = (await readIndexChanges(repository, 'HEAD')).map(({ path }) => path);
  if (paths.length === 0) return;
  throw new UserError(
    `Your changes to ${describePaths(paths)} are staged. Commit or stash them first.`,
  );
}

/** Plans a fast-forward or a merge of `ref`. Resolves to null when HEAD has all of its commits. */
export async function planMerge(
  system: Pick<System, 'device'>,
  repository: Repository,
  ref: string,
): Promise<(CheckoutPlan & Divergence) | null> {
  const status = await readIdleStatus(repository);
  if (status.branchName === null) {
    throw new UserError('You are not on a branch. Switch to one, or create one.');
  }
  const divergence = await countDivergence(repository, ref);
  if (divergence.behindCount === 0) return null;

  // git copies the name into the commit message and the conflict markers.
  const shortName = (await repository.runGit(['rev-parse', '--abbrev-ref', ref])).trim();
  const request = { args: [...MERGE_ARGS, '--', shortName], targetRevision: ref };
  if (divergence.aheadCount === 0) {
    return { ...(await planCheckout(system, repository, request)), ...divergence };
  }

  const baseRevision = await findMergeBase(repository, ref);
  const plan = await planCheckout(system, repository, { ...request, baseRevision });
  await assertNothingStaged(repository);
  // The commit of a submodule that both sides have moved is known only after the merge.
  const ourChanges = await readTreeChanges(repository, baseRevision, 'HEAD');
  const submoduleChanges = differenceBy(plan.submoduleChanges, ourChanges, ({ path }) => path);
  return { ...plan, ...divergence, submoduleChanges };
}
