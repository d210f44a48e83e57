import { readStatus } from './changes';
import { UNPUSHED_REVISIONS } from './history';
import type { Repository } from './Repository';

/** Writes `revisions`, which must hold no merge, as one file that `git am` applies. */
export async function writePatch(
  { runGit }: Repository,
  revisions: readonly string[],
  outputPath: string,
): Promise<void> {
  await runGit(['format-patch', '--root', `--output=${outputPath}`, ...revisions, '--']);
}

/** Writes the unpushed commits as one file that `git pull` and `git fetch` read. */
export async function writeBundle(repository: Repository, outputPath: string): Promise<void> {
  const { branchName } = await readStatus(repository);
  const refs = branchName === null ? [] : [`refs/heads/${branchName}`];
  await repository.runGit(['bundle', 'create', outputPath, ...refs, ...UNPUSHED_REVISIONS]);
}
