import type { StandInServices } from '@dev/StandInServices';

import { createBackendServices } from '../backend';
import { createTestProject, startTestApp } from '../testApp';
import { commitAllFiles, runHostGit } from './hostGit';

/** Starts the app on real git, with a new project on the branch `main` and no commit. */
export async function startEmptyRepository(hostServices?: StandInServices) {
  const services = hostServices ?? (await createBackendServices());
  const app = await startTestApp(services);
  const testProject = await createTestProject(app, 'hello', {
    'a.txt': 'one\ntwo\n',
    'b.txt': 'b\n',
  });
  const { gitActions, branches, remote, merges, conflicts } = app.stores;
  const actions = {
    ...gitActions.getState(),
    ...branches.getState(),
    ...remote.getState(),
    ...merges.getState(),
    ...conflicts.getState(),
  };
  const runGit = (...args: string[]) => runHostGit(testProject.directory, ...args);
  const getToast = () => app.stores.feedback.getState().toast?.message;
  await actions.saveIdentity({ name: 'Ada', email: 'ada@example.com' });

  /** Returns what the Git tab would show now. */
  async function readGitTab() {
    await app.stores.git.getState().refreshStatus();
    await app.stores.git.getState().refreshDetails();
    const { repositoryState, details } = app.stores.git.getState();
    if (repositoryState.kind === 'failed') throw repositoryState.error;
    if (repositoryState.kind !== 'ready')
      throw new Error(`Repository is not ready: kind=${repositoryState.kind}`);
    return { repository: repositoryState.repository, ...repositoryState.status, ...details! };
  }

  return { ...testProject, app, services, actions, runGit, readGitTab, getToast };
}

/** As `startEmptyRepository`, with every file committed and pushed. */
export async function startCommittedRepository() {
  const fixture = await startEmptyRepository();
  commitAllFiles(fixture.directory, 'Initial commit');
  fixture.runGit('remote', 'add', '--fetch', 'origin', '.');
  return fixture;
}
