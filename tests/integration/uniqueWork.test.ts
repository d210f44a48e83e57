import { rename, stat } from 'node:fs/promises';

import { hasUniqueWork } from '@/api/workspace/hasUniqueWork';
import { getProject } from '@/stores/projects/ProjectsState';
import { commitAllFiles, runHostGit } from '@tests/support/git/hostGit';
import { importPath, pickEmptyDirectory } from '@tests/support/git/transfers';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';
import { createTestProject, startTestApp } from '@tests/support/testApp';
import { createTestHostServices } from '@tests/support/testServices';
import { waitUntil } from '@tests/support/waitUntil';

async function createFixture() {
  const services = await createTestHostServices();
  const app = await startTestApp(services);
  const fixture = await createTestProject(app);
  const readProject = (id = fixture.project.id) => getProject(app.stores.projects.getState(), id);
  await pickEmptyDirectory(services);
  return {
    ...fixture,
    services,
    app,
    readProject,
    saveProject: () => app.stores.exports.getState().saveProjectsAsZips([readProject()]),
    isMarked: (id?: string) => hasUniqueWork(app.system, readProject(id)),
  };
}

async function createCommittedFixture() {
  const fixture = await createFixture();
  runHostGit(fixture.directory, 'init');
  commitAllFiles(fixture.directory, 'First');
  return fixture;
}

async function createSavedFixture() {
  const fixture = await createCommittedFixture();
  await fixture.saveProject();
  // The clock of file times lags by up to one timer tick.
  await waitUntil(() => Date.now() > Date.parse(fixture.readProject().copiedAt!) + 20);
  return fixture;
}

async function createPushedFixture() {
  const fixture = await createCommittedFixture();
  const remoteDirectory = await createTemporaryDirectory();
  runHostGit(remoteDirectory, 'init', '--bare');
  runHostGit(fixture.directory, 'remote', 'add', 'origin', remoteDirectory);
  runHostGit(fixture.directory, 'push', 'origin', 'HEAD');
  return fixture;
}

test('a new project is marked, without starting a process', async () => {
  const { services, isMarked } = await createFixture();
  const spawn = jest.spyOn(services.process, 'spawn');

  expect(await isMarked()).toBe(true);
  expect(spawn).not.toHaveBeenCalled();
});

test('an import is not marked', async () => {
  const { app, directory, isMarked } = await createFixture();

  const project = await importPath(app, directory);

  expect(await isMarked(project!.id)).toBe(false);
});

test('a file written in the millisecond of the copy is part of it', async () => {
  const { app, project, directory, writeText, isMarked } = await createFixture();
  await writeText('notes.txt', 'notes');
  const { ctimeMs } = await stat(`${directory}/notes.txt`);

  const copiedAt = new Date(Math.floor(ctimeMs)).toISOString();
  await app.stores.projects.getState().updateProject(project.id, { copiedAt });

  expect(await isMarked()).toBe(false);
});

test('a save that fails leaves the mark', async () => {
  const { services, saveProject, isMarked } = await createFixture();
  jest.spyOn(services.documents, 'copyToStorage').mockRejectedValue(new Error('card removed'));

  await saveProject();

  expect(await isMarked()).toBe(true);
});

describe('a project that was saved to storage', () => {
  test.each([
    ['src/main.rs', true],
    ['src/target/mod.rs', true],
    ['out/debug/.cargo-lock', false],
    ['Cargo.lock', false],
  ])('after a write to %s, is marked: %s', async (path, expectedMark) => {
    const { writeText, isMarked } = await createSavedFixture();

    await writeText(path, '');

    expect(await isMarked()).toBe(expectedMark);
  });

  test.each([
    [['stash --include-untracked'], true],
    [['switch -c notes', 'add .', 'commit -m Notes', 'switch -'], true],
    [['add .', 'rm --force notes.txt', 'update-ref refs/remotes/origin/main HEAD'], false],
  ])('after a new file and git %j, is marked: %s', async (commands, expectedMark) => {
    const { directory, writeText, isMarked } = await createSavedFixture();
    await writeText('notes.txt', 'notes');

    for (const command of commands) runHostGit(directory, ...command.split(' '));

    expect(await isMarked()).toBe(expectedMark);
  });

  test('is marked after a file is renamed', async () => {
    const { directory, isMarked } = await createSavedFixture();

    await rename(`${directory}/src/main.rs`, `${directory}/src/lib.rs`);

    expect(await isMarked()).toBe(true);
  });
});

describe('a project that was pushed', () => {
  test('is not marked', async () => {
    const { isMarked } = await createPushedFixture();

    expect(await isMarked()).toBe(false);
  });

  test.each([
    ['an untracked file', []],
    ['a stash', ['stash --include-untracked']],
    ['a commit', ['add .', 'commit -m Notes']],
    ['a commit on another branch', ['switch -c notes', 'add .', 'commit -m Notes', 'switch -']],
  ])('is marked with %s', async (_description, commands) => {
    const { directory, writeText, isMarked } = await createPushedFixture();
    await writeText('notes.txt', 'notes');

    for (const command of commands) runHostGit(directory, ...command.split(' '));

    expect(await isMarked()).toBe(true);
  });

  test('is marked without running git while it is not trusted', async () => {
    const { app, readProject } = await createPushedFixture();
    const runCommand = jest.fn();
    const system = { ...app.system, processRunner: { ...app.system.processRunner, runCommand } };

    expect(await hasUniqueWork(system, { ...readProject(), isTrusted: false })).toBe(true);
    expect(runCommand).not.toHaveBeenCalled();
  });
});
