import { existsSync, rmSync } from 'node:fs';

import type { AppRuntime } from '@/stores/startApp';
import { createBackendServices } from '@tests/support/backend';
import { startGitServer } from '@tests/support/git/gitServer';
import { commitAllFiles, runHostGit } from '@tests/support/git/hostGit';
import { cloneUrl } from '@tests/support/git/transfers';
import { writeFiles } from '@tests/support/hostFiles';
import { respondToDialog, startTestApp } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

function addSubmodules(directory: string, sourcesByName: Record<string, string>) {
  const sections = Object.entries(sourcesByName).map(([name, sourceDirectory]) => {
    runHostGit(directory, 'clone', sourceDirectory, name);
    return `[submodule "${name}"]\npath = ${name}\nurl = ../${name}\n`;
  });
  commitAllFiles(directory, 'Add submodules', { '.gitmodules': sections.join('') });
}

const getNotices = ({ stores }: AppRuntime) => stores.notices.getState().notices;

async function startAppAndServer() {
  const services = await createBackendServices();
  const server = await startGitServer(services);
  const app = await startTestApp(services);
  return { app, server, services, directory: `${app.system.directories.workspace}/demo` };
}

describe('a clone with a private submodule, and a public one that has its own', () => {
  async function cloneProject() {
    const fixture = await startAppAndServer();
    const { app, server, services } = fixture;
    const nestedDirectory = server.addRepository('nested', { 'lib.rs': '' });
    const publicDirectory = server.addRepository('public', { 'lib.rs': '' });
    addSubmodules(publicDirectory, { nested: nestedDirectory });
    addSubmodules(server.addRepository('demo'), {
      private: nestedDirectory,
      public: publicDirectory,
    });
    await cloneUrl(app, server.getUrl('demo'));
    await waitUntil(() => getNotices(app).length > 0);
    return {
      ...fixture,
      publishSubmodule: () => runHostGit(nestedDirectory, 'clone', '.', '../private'),
      retrySubmodules: () =>
        Promise.all([
          app.stores.notices.getState().retrySubmodules(),
          respondToDialog(app, 'confirm'),
        ]),
      relaunchApp: () => app.dispose().then(() => startTestApp(services)),
    };
  }

  test('has the public ones, and names the other', async () => {
    const { app, directory } = await cloneProject();

    expect(existsSync(`${directory}/public/nested/lib.rs`)).toBe(true);
    expect(getNotices(app)).toEqual([
      { message: expect.stringContaining('submodule “private” is missing'), canRetry: true },
    ]);
  });

  test('still warns after a relaunch', async () => {
    const app = await (await cloneProject()).relaunchApp();

    await waitUntil(() => getNotices(app).length > 0);

    expect(getNotices(app)[0]?.message).toContain('“private”');
  });

  test('does not repeat a dismissed warning after a relaunch', async () => {
    const fixture = await cloneProject();
    await fixture.app.stores.notices.getState().dismissNotices();

    const app = await fixture.relaunchApp();
    await app.stores.notices.getState().refreshNotices();

    expect(getNotices(app)).toEqual([]);
  });

  test('gets the other with Retry once it is public', async () => {
    const { app, directory, publishSubmodule, retrySubmodules } = await cloneProject();
    publishSubmodule();

    await retrySubmodules();

    expect(existsSync(`${directory}/private/lib.rs`)).toBe(true);
    expect(getNotices(app)).toEqual([]);
  });

  test('repairs with Retry a submodule that was cloned but not checked out', async () => {
    const { directory, retrySubmodules } = await cloneProject();
    rmSync(`${directory}/public/nested/lib.rs`);

    await retrySubmodules();

    expect(existsSync(`${directory}/public/nested/lib.rs`)).toBe(true);
  });
});

test('the warning about a missing manifest ends when there is one', async () => {
  const { app, directory, server } = await startAppAndServer();
  server.addRepository('notes', { 'README.md': 'Notes' });
  await cloneUrl(app, server.getUrl('notes'));
  await waitUntil(() => getNotices(app).length > 0);
  expect(getNotices(app)[0]?.message).toContain('no Cargo.toml');

  writeFiles(directory, { 'Cargo.toml': '' });
  await app.stores.openFiles.getState().checkDiskChanges();

  await waitUntil(() => getNotices(app).length === 0);
});
