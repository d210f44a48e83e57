import type { AppRuntime } from '@/stores/startApp';

/**
 * Commits the open project, and then another text of `path` on `main` and on a new branch. Resolves
 * to the ref of that branch. `writeText` writes that file.
 */
export async function createConflictingBranch(
  { stores }: AppRuntime,
  path: string,
  writeText: (text: string) => Promise<void>,
) {
  const { saveIdentity, commitFiles } = stores.gitActions.getState();
  const { createBranch, switchBranch } = stores.branches.getState();

  async function commitGreeting(name: string) {
    await writeText(`fn main() {\n    println!("Hello, ${name}!");\n}\n`);
    await commitFiles([path], `Greet ${name}`);
  }

  await saveIdentity({ name: 'Ada', email: 'ada@example.com' });
  await stores.git.getState().refreshStatus();
  const { repositoryState } = stores.git.getState();
  const changes = repositoryState.kind === 'ready' ? repositoryState.status.changes : [];
  await commitFiles(
    changes.map((change) => change.path),
    'Start',
  );
  await createBranch('greeting');
  await commitGreeting('Ferris');
  await switchBranch('main');
  await commitGreeting('Ada');
  return 'refs/heads/greeting';
}
