import { getSelection } from '@/lib/git/fileSelection';
import { selectSelections } from '@/stores/git/commitDraftsStore';

import type { startCommittedRepository } from './gitProject';

export type GitFixture = Awaited<ReturnType<typeof startCommittedRepository>>;

/** Returns the uncommitted change to `path`, and its hunks as the diff screen shows them. */
export async function readHunks({ app, readGitTab }: GitFixture, path: string) {
  const { repository, changes } = await readGitTab();
  const change = changes.find((candidate) => candidate.path === path)!;
  const diff = await app.stores.diff.getState().readDiff(repository, { change, commitHash: null });
  return { change, hunks: diff.hunks };
}

export async function selectHunks(fixture: GitFixture, path: string, hunkIndexes: number[]) {
  const { hunks } = await readHunks(fixture, path);
  const hunkIds = hunkIndexes.map((index) => hunks[index]!.id!);
  fixture.app.stores.commitDrafts.getState().setSelection(fixture.project.id, [path], hunkIds);
}

/** Does what the Commit button does. */
export async function commitSelection({ app, actions, project, readGitTab }: GitFixture) {
  const selections = selectSelections(app.stores.commitDrafts.getState(), project.id);
  const paths = (await readGitTab()).changes
    .map(({ path }) => path)
    .filter((path) => getSelection(selections, path) !== 'none');
  return actions.commitFiles(paths, 'Change files', { selections });
}
