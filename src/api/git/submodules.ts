import { UserError } from '@/lib/errors';
import type { SubmoduleChange } from '@/lib/git/submoduleChanges';
import type { TaskContext } from '@/lib/model/cancellableTask';

import { readStatus } from './changes';
import { hasCommit } from './history';
import {
  downloadMissingSubmodules,
  runSubmoduleDownload,
  type SubmoduleSystem,
} from './missingSubmodules';
import { type CheckoutPlan, describePaths, planCheckout } from './planCheckout';
import { openSubmodule, type Repository } from './Repository';
import { rollBackCheckout, runCheckout } from './runCheckout';

export type SubmoduleUpdate = Pick<CheckoutPlan, 'repository' | 'submoduleChanges'>;

/** Fetches the branches first, because not every server accepts a request for one commit. */
async function fetchMissingCommit(
  system: SubmoduleSystem,
  submodule: Repository,
  { path, newHash }: SubmoduleChange,
  context: TaskContext,
): Promise<void> {
  for (const sourceArgs of [['origin'], ['origin', newHash]]) {
    if (await hasCommit(submodule, newHash)) return;
    const args = ['fetch', '--progress', '--no-recurse-submodules', ...sourceArgs];
    await runSubmoduleDownload(system, { path, args, cwd: submodule.directory }, context);
  }
}

/**
 * Validates and fetches the changed submodules that are cloned, recursively. It changes no file.
 */
async function planSubmoduleCheckouts(
  system: SubmoduleSystem,
  { repository, submoduleChanges }: SubmoduleUpdate,
  context: TaskContext,
): Promise<{ path: string; plan: CheckoutPlan }[]> {
  const checkouts = [];
  for (const change of submoduleChanges) {
    const { path, oldHash, newHash } = change;
    const submodule = openSubmodule(repository, path);
    if (!(await submodule.isInitialized())) continue;
    const { headHash, changes: fileChanges } = await readStatus(submodule);
    if (headHash === null || headHash === newHash) continue;
    if (fileChanges.length > 0 || (oldHash !== null && headHash !== oldHash)) {
      throw new UserError(
        `The submodule “${path}” has changes. Commit or discard them in the terminal first.`,
      );
    }
    await fetchMissingCommit(system, submodule, change, context);
    const args = ['checkout', '--no-overwrite-ignore', '--no-recurse-submodules', newHash, '--'];
    const plan = await planCheckout(system, submodule, { args, targetRevision: newHash });
    if (plan.replacedPaths.length > 0) {
      throw new UserError(
        `The submodule “${path}” would lose ${describePaths(plan.replacedPaths)}, which Git ignores. Move or delete that first.`,
      );
    }
    checkouts.push({ path, plan }, ...(await planSubmoduleCheckouts(system, plan, context)));
  }
  return checkouts;
}

/**
 * Checks out the cloned submodules and runs `action`, or does neither. git's `--recurse-submodules`
 * is not used because it discards uncommitted work in a submodule, and does not fetch.
 */
export async function moveSubmodules(
  system: SubmoduleSystem,
  update: SubmoduleUpdate,
  context: TaskContext,
  action?: () => Promise<void>,
): Promise<void> {
  const completedPlans = [];
  try {
    for (const { path, plan } of await planSubmoduleCheckouts(system, update, context)) {
      const failureSummary = `The submodule “${path}” could not be updated.`;
      await runCheckout(system, plan, { failureSummary });
      completedPlans.unshift(plan);
    }
    await action?.();
  } catch (error) {
    for (const plan of completedPlans) await rollBackCheckout(plan);
    throw error;
  }
}

/** Call it after the parent's checkout, since git reads the URLs from `.gitmodules`. */
export async function updateSubmodules(
  system: SubmoduleSystem,
  update: SubmoduleUpdate,
  context: TaskContext,
): Promise<void> {
  const { repository, submoduleChanges } = update;
  await moveSubmodules(system, update, context);
  const errors = await downloadMissingSubmodules(system, repository.directory, context, (path) =>
    submoduleChanges.some((change) => `${path}/`.startsWith(`${change.path}/`)),
  );
  if (errors.length > 0) throw errors[0];
}
