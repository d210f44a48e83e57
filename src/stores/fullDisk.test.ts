import { isRunActive } from '@/lib/model/buildRun';
import { createFakeServices, type FakeServices } from '@dev/fake/createFakeServices';
import { fillDisk } from '@tests/support/faults';
import { createTestExample } from '@tests/support/practice';
import { createTestProject, startTestApp } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

import { selectHasChanges } from './git/GitState';
import { selectExampleRun } from './practice/examplesStore';

/** Creates the project "hello", applies `changeStorage`, and relaunches with no free block. */
async function relaunchOnFullDisk(changeStorage?: (storage: FakeServices) => unknown) {
  const storage = createFakeServices();
  const firstApp = await startTestApp(storage);
  const { project, directory } = await createTestProject(firstApp);
  await firstApp.dispose();
  await changeStorage?.(storage);

  const { services, freeDisk } = fillDisk(storage);
  // A move into a directory that has room for the entry allocates nothing.
  services.fileSystem.movePath = storage.fileSystem.movePath;
  const { stores } = await startTestApp(services);
  const listProjects = () => stores.projects.getState().projects;
  return { storage, stores, project, directory, freeDisk, listProjects };
}

const addDirectory = ({ fileSystem }: FakeServices) =>
  fileSystem.createDirectory('/data/workspace/other');

test('starts with a record that cannot be quarantined', async () => {
  const { listProjects } = await relaunchOnFullDisk(({ keyValue }) =>
    keyValue.setItem('settings/user', '{'),
  );

  expect(listProjects()).toMatchObject([{ name: 'hello' }]);
});

test('lists a directory whose record cannot be written', async () => {
  const { listProjects } = await relaunchOnFullDisk(addDirectory);

  expect(listProjects().map(({ name }) => name)).toContain('other');
});

test('keeps the id of a directory whose record cannot be written', async () => {
  const { stores, listProjects } = await relaunchOnFullDisk(addDirectory);
  const expectedProjects = listProjects();

  await stores.projects.getState().refreshProjects();

  expect(listProjects()).toEqual(expectedProjects);
});

test('deletes a project', async () => {
  const { stores, project, listProjects } = await relaunchOnFullDisk();

  await stores.projects.getState().deleteProject(project.id);

  expect(listProjects()).toEqual([]);
});

test('does not trust a new directory through a record that could not be deleted', async () => {
  const { storage, stores, project, directory, freeDisk, listProjects } =
    await relaunchOnFullDisk();
  await stores.projects.getState().deleteProject(project.id);
  freeDisk();

  await storage.fileSystem.createDirectory(directory);
  await stores.projects.getState().refreshProjects();

  expect(listProjects()).toMatchObject([{ name: 'hello', isTrusted: false }]);
});

test('deletes build output', async () => {
  const { storage, stores, project, directory } = await relaunchOnFullDisk();
  storage.fileSystem.writeText(`${directory}/target/CACHEDIR.TAG`, '');

  await stores.storage.getState().deleteBuildOutput(project);

  expect(storage.fileSystem.hasPath(`${directory}/target`)).toBe(false);
});

test('keeps a breakpoint that cannot be saved', async () => {
  const { stores, directory } = await relaunchOnFullDisk();
  const fileId = (await stores.openFiles.getState().openFile(`${directory}/src/main.rs`))!;

  stores.breakpoints.getState().toggleBreakpoint({ fileId, line: 2 });
  await waitUntil(() => stores.feedback.getState().toast !== null);

  expect(stores.breakpoints.getState().findBreakpoint({ fileId, line: 2 })).toBeDefined();
});

test('opens an API page', async () => {
  const { stores } = await relaunchOnFullDisk();

  const loadedPage = await stores.apiDocs.getState().readPage('std/vec/struct.Vec');

  expect(loadedPage?.page.item.name).toBe('Vec');
});

test('lists the changes for Git', async () => {
  const { stores } = await relaunchOnFullDisk();

  await stores.git.getState().refreshStatus();

  expect(selectHasChanges(stores.git.getState())).toBe(true);
});

test('explains why an example cannot run', async () => {
  const { stores } = await relaunchOnFullDisk();
  const example = createTestExample('println!("first");');

  await stores.examples.getState().startExample(example);

  const run = selectExampleRun(stores.examples.getState(), example);
  expect(run?.output?.failure?.message).toMatch(/storage/i);
});

test.each(['run', 'debug', 'trace'] as const)('%s ends, and names the full disk', async (kind) => {
  const { stores, project } = await relaunchOnFullDisk();

  const runId = await stores.runTargets.getState().startCommand(project, { kind });
  await waitUntil(() => !isRunActive(stores.builds.getState().runs[runId!]!));

  expect(stores.feedback.getState().toast?.message).toContain('out of storage');
});

test('starts no download that could truncate Cargo.lock', async () => {
  const { storage, stores, project } = await relaunchOnFullDisk();
  storage.device.state.freeStorageBytes = 0;

  await expect(stores.dependencies.getState().downloadDependencies(project)).rejects.toThrow(
    'needs 10 MB of storage',
  );
});

test('shows one toast for the records that a Run cannot write', async () => {
  const { stores, project } = await relaunchOnFullDisk();
  const messages: unknown[] = [];
  stores.feedback.subscribe(({ toast }) => messages.push(toast?.message));

  const runId = await stores.runTargets.getState().startCommand(project, { kind: 'run' });
  await waitUntil(() => !isRunActive(stores.builds.getState().runs[runId!]!));

  expect(messages).toHaveLength(1);
});
