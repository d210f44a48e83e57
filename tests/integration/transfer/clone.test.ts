import { existsSync } from 'node:fs';

import { startGitServer } from '@tests/support/git/gitServer';
import { commitAllFiles, runHostGit } from '@tests/support/git/hostGit';
import { cloneUrl, expectNoProjectFiles } from '@tests/support/git/transfers';
import { startTestApp } from '@tests/support/testApp';
import { createTestHostServices } from '@tests/support/testServices';
import { waitUntil } from '@tests/support/waitUntil';

async function startAppAndServer() {
  const services = await createTestHostServices();
  const server = await startGitServer(services);
  const app = await startTestApp(services);
  const remoteDirectory = server.addRepository('demo');
  return {
    app,
    server,
    remoteDirectory,
    directory: `${app.system.directories.workspace}/demo`,
    getNotices: () => Object.values(app.stores.imports.getState().noticesByProjectId).flat(),
    addSubmodule: (url: string) => {
      runHostGit(remoteDirectory, 'clone', server.addRepository('library'));
      commitAllFiles(remoteDirectory, 'Add a submodule', {
        '.gitmodules': `[submodule "library"]\npath = library\nurl = ${url}\n`,
      });
    },
  };
}

afterEach(() => jest.useRealTimers());

test('reports the progress of the transfer', async () => {
  const { app, server } = await startAppAndServer();
  const progressReports: unknown[] = [];
  app.stores.transfer.subscribe(({ transfer }) => progressReports.push(transfer?.progress));

  await cloneUrl(app, server.getUrl('demo.git'));

  expect(progressReports).toContainEqual({ label: expect.any(String), fraction: 1 });
});

test.each([
  ['401', 'private', 'private or does not exist'],
  ['403', 'forbidden', 'This repository is private.'],
  ['404', 'missing', 'Repository not found'],
  ['a redirect to HTTP', 'insecure', 'redirects to an insecure address'],
])('explains %s and leaves no partial project', async (_answer, name, expectedMessage) => {
  const { app, server } = await startAppAndServer();

  await expect(cloneUrl(app, server.getUrl(name))).rejects.toThrow(expectedMessage);

  await expectNoProjectFiles(app);
});

test('refuses a server whose certificate is not trusted', async () => {
  const { server } = await startAppAndServer();
  const app = await startTestApp(await createTestHostServices());

  await expect(cloneUrl(app, server.getUrl('demo'))).rejects.toThrow('certificate is not trusted');
});

test('times out when the server stalls for 120 s', async () => {
  const { app, server } = await startAppAndServer();
  jest.useFakeTimers({ doNotFake: ['Date'] });
  const clone = cloneUrl(app, server.getUrl('stalled'));
  await waitUntil(() => server.requestedNames.includes('stalled'));

  jest.advanceTimersByTime(120_000);

  await expect(clone).rejects.toThrow('timed out');
  await expectNoProjectFiles(app);
});

test('a cancelled clone leaves no partial project', async () => {
  const { app, server } = await startAppAndServer();
  const clone = cloneUrl(app, server.getUrl('stalled'));
  await waitUntil(() => server.requestedNames.includes('stalled'));

  app.stores.transfer.getState().cancelTransfer();

  expect(await clone).toBeNull();
  await expectNoProjectFiles(app);
});

test('checks out the branch of a pasted page', async () => {
  const { app, server, remoteDirectory, directory } = await startAppAndServer();
  runHostGit(remoteDirectory, 'branch', 'feature/login');

  await cloneUrl(app, server.getUrl('demo/tree/feature/login/src'));

  expect(runHostGit(directory, 'branch', '--show-current')).toBe('feature/login');
});

test('refuses a page whose branch does not exist', async () => {
  const { app, server } = await startAppAndServer();

  await expect(cloneUrl(app, server.getUrl('demo/tree/gone'))).rejects.toThrow(
    'no branch or tag “gone”',
  );
});

test('clones submodules', async () => {
  const { app, server, directory, addSubmodule } = await startAppAndServer();
  addSubmodule('../library');

  await cloneUrl(app, server.getUrl('demo'));

  expect(existsSync(`${directory}/library/Cargo.toml`)).toBe(true);
});

test('keeps the project and warns when a submodule fails', async () => {
  const { app, server, addSubmodule, getNotices } = await startAppAndServer();
  addSubmodule('../private');

  await cloneUrl(app, server.getUrl('demo'));

  expect(getNotices()).toEqual([expect.stringContaining('submodules could not be cloned')]);
});

test('keeps a repository without a manifest and warns', async () => {
  const { app, server, getNotices } = await startAppAndServer();
  server.addRepository('notes', { 'README.md': 'Notes' });

  await cloneUrl(app, server.getUrl('notes'));

  expect(getNotices()).toEqual([expect.stringContaining('no Cargo.toml')]);
});
