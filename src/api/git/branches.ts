import { compact, uniq } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { branchNameSchema } from '@/lib/validation/git';

import type { System } from '../System';
import { countCommits } from './history';
import { assertNoPendingOperation } from './pendingOperation';
import { type CheckoutPlan, planCheckout } from './planCheckout';
import type { Repository } from './Repository';

const LOCAL_PREFIX = 'refs/heads/';
const REMOTE_PREFIX = 'refs/remotes/origin/';

export interface Branch {
  name: string;
  /** True for a remote-tracking branch that has no local branch yet. */
  isRemote: boolean;
  /** The local ref, then the remote one if it differs. A branch without a commit has neither. */
  refs: string[];
}

/** Returns `main` for a local ref, and `origin/main` for a remote one. */
export function getRefLabel(ref: string): string {
  return ref.replace(/^refs\/\w+\//, '');
}

export async function readBranches({ runGit }: Repository): Promise<Branch[]> {
  const format = '--format=%(objectname) %(refname)';
  const output = await runGit(['for-each-ref', format, LOCAL_PREFIX, REMOTE_PREFIX]);
  const records = [...output.matchAll(/^(\w+) (refs\/(?:heads|remotes\/origin)\/(.+))$/gm)];
  const hashesByRef = new Map(records.map(([, hash, ref]) => [ref, hash]));
  const currentName = (await runGit(['branch', '--show-current'])).trim();
  return uniq(compact([currentName, ...records.map(([, , , name]) => name)]))
    .filter((name) => name !== 'HEAD')
    .map((name) => {
      const localHash = hashesByRef.get(LOCAL_PREFIX + name);
      const remoteHash = hashesByRef.get(REMOTE_PREFIX + name) ?? localHash;
      return {
        name,
        isRemote: localHash === undefined && name !== currentName,
        refs: compact([
          localHash !== undefined && LOCAL_PREFIX + name,
          remoteHash !== localHash && REMOTE_PREFIX + name,
        ]),
      };
    });
}

/** git stores a branch as a file, so `main` and `main/sub` cannot both exist. */
function assertNotNested(branches: readonly Branch[], name: string): void {
  const other = branches.find(
    (branch) =>
      !branch.isRemote &&
      (name.startsWith(`${branch.name}/`) || branch.name.startsWith(`${name}/`)),
  );
  if (other === undefined) return;
  throw new UserError(`Git cannot have a branch ${name} beside your branch ${other.name}.`);
}

export async function createBranch(repository: Repository, name: string): Promise<void> {
  const result = branchNameSchema.safeParse(name);
  if (!result.success) throw new UserError(result.error.issues[0]?.message);
  await assertNoPendingOperation(repository);
  const branches = await readBranches(repository);
  if (branches.some((branch) => branch.name === result.data)) {
    throw new UserError('A branch with this name already exists.');
  }
  assertNotNested(branches, result.data);
  await repository.runGit(['switch', `--create=${result.data}`]);
}

/** Uncommitted changes are preserved across the switch. */
export async function planSwitch(
  system: Pick<System, 'device'>,
  repository: Repository,
  name: string,
): Promise<CheckoutPlan> {
  const branches = await readBranches(repository);
  const targetRevision = branches.find((branch) => branch.name === name)?.refs[0];
  if (targetRevision === undefined) throw new UserError(`The branch ${name} no longer exists.`);
  assertNotNested(branches, name);
  const args = [
    'switch',
    '--guess',
    '--no-overwrite-ignore',
    '--no-recurse-submodules',
    '--',
    name,
  ];
  const plan = await planCheckout(system, repository, { args, targetRevision });
  if ((await countCommits(repository, ['HEAD', '--not', '--glob=refs/*'])) > 0) {
    throw new UserError('Your latest commits are on no branch. Create one first to keep them.');
  }
  return plan;
}

/** Counts the commits that are unreachable from every other local or remote branch and tag. */
export function countUniqueCommits(repository: Repository, name: string): Promise<number> {
  const otherRefArgs = [`--exclude=${name}`, '--branches', '--remotes', '--tags'];
  return countCommits(repository, [LOCAL_PREFIX + name, '--not', ...otherRefArgs]);
}

export async function deleteBranch(repository: Repository, name: string): Promise<void> {
  await assertNoPendingOperation(repository);
  await repository.runGit(['branch', '--delete', '--force', '--', name]);
}
