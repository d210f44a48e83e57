import { createFakeServices } from '@dev/fake/createFakeServices';
import { createRunDriver } from '@tests/support/runs';
import { respondToDialog, createTestProject, startTestApp } from '@tests/support/testApp';

import { findProject } from './ProjectsState';

async function createFixture() {
  const services = createFakeServices();
  const app = await startTestApp(services);
  const { project, directory } = await createTestProject(app);

  async function relaunchApp() {
    await app.dispose();
    return (await startTestApp(services)).stores.projects.getState();
  }

  return {
    ...services,
    app,
    project,
    directory,
    getState: app.stores.projects.getState,
    relaunchApp,
  };
}

test('lists the most recently opened project first, also after a relaunch', async () => {
  const { app, project, getState, relaunchApp } = await createFixture();
  const other = await createTestProject(app, 'other');
  await getState().updateProject(project.id, { lastOpenedAt: '2020-01-01T00:00:00.000Z' });

  getState().openProject(project.id);
  await getState().updateProject(other.project.id, { lastOpenedAt: '2021-01-01T00:00:00.000Z' });

  expect((await relaunchApp()).projects).toMatchObject([{ name: 'hello' }, { name: 'other' }]);
});

test('lists a directory without a record as an untrusted import', async () => {
  const { fileSystem, getState } = await createFixture();
  fileSystem.writeText('/data/workspace/from-terminal/Cargo.toml', '');

  await getState().refreshProjects();

  expect(getState().projects).toContainEqual(
    expect.objectContaining({ name: 'from-terminal', source: 'import', isTrusted: false }),
  );
});

test('a project that the terminal has created is not the active one after a relaunch', async () => {
  const { fileSystem, project, getState, relaunchApp } = await createFixture();
  await getState().updateProject(project.id, { lastOpenedAt: '2020-01-01T00:00:00.000Z' });

  fileSystem.writeText('/data/workspace/from-terminal/Cargo.toml', '');

  expect((await relaunchApp()).activeProjectId).toBe(project.id);
});

describe('a directory that the terminal renames', () => {
  async function renameDirectory() {
    const fixture = await createFixture();
    await fixture.fileSystem.movePath(fixture.directory, '/data/workspace/renamed');
    return fixture;
  }

  test('keeps its run history', async () => {
    const { app, fileSystem, project, directory, getState } = await createFixture();
    const run = await createRunDriver(app, project).runToEnd();

    await fileSystem.movePath(directory, '/data/workspace/renamed');
    await getState().refreshProjects();

    expect(app.stores.builds.getState().runs).toHaveProperty(run.id);
  });

  test('keeps the id under which its packages and run target are stored', async () => {
    const { project, relaunchApp } = await renameDirectory();

    expect((await relaunchApp()).projects).toMatchObject([{ id: project.id, name: 'renamed' }]);
  });

  test('keeps its id when a new directory takes its old name', async () => {
    const { fileSystem, project, directory, getState } = await renameDirectory();
    fileSystem.writeText(`${directory}/Cargo.toml`, '');

    await getState().refreshProjects();

    expect(findProject(getState(), project.id)?.name).toBe('renamed');
  });

  test('has to be trusted again', async () => {
    const { getState } = await renameDirectory();

    await getState().refreshProjects();

    expect(getState().projects).toMatchObject([{ name: 'renamed', isTrusted: false }]);
  });
});

test('a new project with the inode of a deleted one gets a new id', async () => {
  const { fileSystem, project, directory, getState } = await createFixture();
  for (const { name } of await fileSystem.listDirectory(directory)) {
    await fileSystem.deletePath(`${directory}/${name}`);
  }
  await fileSystem.movePath(directory, '/data/workspace/other');
  fileSystem.writeText('/data/workspace/other/Cargo.toml', '');

  await getState().refreshProjects();

  expect(findProject(getState(), project.id)).toBeUndefined();
});

test("a project that is restored from a backup with another one's inode keeps its id", async () => {
  const { fileSystem, project, directory, getState } = await createFixture();
  await getState().createProject({ name: 'other', packageKind: 'bin' });
  await fileSystem.movePath(directory, '/data/temporary');
  await fileSystem.movePath('/data/workspace/other', directory);
  await fileSystem.movePath('/data/temporary', '/data/workspace/other');

  await getState().refreshProjects();

  expect(findProject(getState(), project.id)?.name).toBe(project.name);
});

test('drops a project whose directory is gone', async () => {
  const { fileSystem, directory, getState } = await createFixture();
  await fileSystem.deletePath(directory);

  await getState().refreshProjects();

  expect(getState()).toMatchObject({ projects: [], activeProjectId: null });
});

test('leaves no files when cargo new fails', async () => {
  const { process, fileSystem, getState } = await createFixture();
  process.programs.set('cargo', ({ args, writeStderr }) => {
    fileSystem.writeText(`${args.at(-1)!}/Cargo.toml`, '');
    writeStderr('error: No space left on device');
    return 101;
  });

  await expect(getState().createProject({ name: 'partial', packageKind: 'bin' })).rejects.toThrow(
    'No space',
  );

  expect(fileSystem.listFilePaths('/data').join()).not.toContain('partial');
});

test('keeps the record of a project whose rename was interrupted after the move', async () => {
  const { fileSystem, project, getState, relaunchApp } = await createFixture();
  const { movePath } = fileSystem;
  jest.spyOn(fileSystem, 'movePath').mockImplementationOnce(async (...paths) => {
    await movePath(...paths);
    throw new Error('killed');
  });

  await expect(getState().renameProject(project.id, 'renamed')).rejects.toThrow('killed');

  expect((await relaunchApp()).projects).toMatchObject([
    { id: project.id, name: 'renamed', isTrusted: true },
  ]);
});

test('finishes a rename when the disk fills after the move', async () => {
  const { keyValue, project, getState } = await createFixture();
  const { setItem } = keyValue;
  jest
    .spyOn(keyValue, 'setItem')
    .mockImplementation((key, json) =>
      json.includes('workspace/renamed')
        ? Promise.reject(new Error('disk is full'))
        : setItem(key, json),
    );

  await getState().renameProject(project.id, 'renamed');

  expect(getState().projects).toMatchObject([{ id: project.id, rootPath: 'workspace/renamed' }]);
});

test('reopens the active project after a rename', async () => {
  const { project, getState } = await createFixture();

  await getState().renameProject(project.id, 'renamed');

  expect(getState().activeProjectId).toBe(project.id);
});

test('deletes the data and the cache of a project with it', async () => {
  const { fileSystem, project, getState } = await createFixture();
  fileSystem.writeText(`/data/project-data/${project.id}/log`, '');
  fileSystem.writeText(`/data/project-cache/${project.id}/output`, '');

  await getState().deleteProject(project.id);

  expect(fileSystem.listFilePaths('/data').join()).not.toMatch(/hello|project-|staging/);
});

test('marks a build that was running when the app died as failed', async () => {
  const { project, getState, relaunchApp } = await createFixture();

  await getState().updateProject(project.id, { lastBuildStatus: 'building' });

  expect((await relaunchApp()).projects).toMatchObject([{ lastBuildStatus: 'failed' }]);
});

test.each([
  ['confirm', true],
  [null, false],
])('stores the answer %s to the trust confirmation', async (response, isTrusted) => {
  const { app, project, getState, relaunchApp } = await createFixture();
  await getState().updateProject(project.id, { isTrusted: false });

  await Promise.all([getState().requestTrust(project.id), respondToDialog(app, response)]);

  expect((await relaunchApp()).projects).toMatchObject([{ isTrusted }]);
});
