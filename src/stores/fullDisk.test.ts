import { createFakeServices, type FakeServices } from '@dev/fake/createFakeServices';
import { fillDisk } from '@tests/support/faults';
import { createTestProject, startTestApp } from '@tests/support/testApp';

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
