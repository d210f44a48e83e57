import { createBackendServices } from '@tests/support/backend';
import { startGitServer } from '@tests/support/git/gitServer';
import { runHostGit } from '@tests/support/git/hostGit';
import { cloneUrl, expectNoProjectFiles } from '@tests/support/git/transfers';
import { startTestApp } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

async function startAppAndServer() {
  const services = await createBackendServices();
  const server = await startGitServer(services);
  const app = await startTestApp(services);
  const remoteDirectory = server.addRepository('demo');
  return {
    app,
    server,
    remoteDirectory,
    directory: `${app.system.directories.workspace}/demo`,
  };
}

afterEach(() => jest.useRealTimers());

test('reports the progress of the transfer', async () => {
  const { app, server } = await startAppAndServer();
  const progressReports: unknown[] = [];
  app.stores.cancellableTask.subscribe(({ activeTask }) =>
    progressReports.push(activeTask?.progress),
  );

  await cloneUrl(app, server.getUrl('demo.git'));

  expect(progressReports).toContainEqual({ label: expect.any(String), fraction: 1 });
});

test.each([
  ['401', 'private', 'private or does not exist'],
  ['403', 'forbidden', 'This repository is private.'],
  ['404', 'missing', 'Repository not found'],
  ['429', 'limited', 'The server is limiting requests.'],
  ['500', 'broken', 'The server has a problem.'],
  ['a redirect to HTTP', 'insecure', 'redirects to an insecure address'],
])('explains %s and leaves no partial project', async (_response, name, expectedMessage) => {
  const { app, server } = await startAppAndServer();

  await expect(cloneUrl(app, server.getUrl(name))).rejects.toThrow(expectedMessage);

  await expectNoProjectFiles(app);
});

test('refuses a server whose certificate is not trusted', async () => {
  const { server } = await startAppAndServer();
  const app = await startTestApp(await createBackendServices());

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

  app.stores.cancellableTask.getState().cancelTask();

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
