import { createFakeServices } from '@dev/fake/createFakeServices';
import { createTestProject, startTestApp } from '@tests/support/testApp';

import { selectActiveFile } from '../openFiles/selectors';
import { selectActiveProject } from '../projects/ProjectsState';
import { openTerminalLink } from './openTerminalLink';

async function createFixture() {
  const services = createFakeServices();
  const app = await startTestApp(services);
  const { feedback, openFiles, projects } = app.stores;
  return {
    app,
    writeText: services.fileSystem.writeText,
    ...app.system.directories,
    openLink: (cwd: string, path: string) =>
      openTerminalLink(app, cwd, { path, line: 0, column: 0 }),
    getActivePath: () => selectActiveFile(openFiles.getState())?.path,
    getActiveProjectName: () => selectActiveProject(projects.getState())?.name,
    getToastMessage: () => feedback.getState().toast?.message,
  };
}

test('finds a path relative to an ancestor of the working directory', async () => {
  const { app, openLink, getActivePath } = await createFixture();
  const { directory } = await createTestProject(app);

  await openLink(`${directory}/src`, 'Cargo.toml');

  expect(getActivePath()).toBe(`${directory}/Cargo.toml`);
});

test('opens the file in the project that contains it', async () => {
  const { app, openLink, getActivePath, getActiveProjectName } = await createFixture();
  const { directory } = await createTestProject(app, 'first');
  await createTestProject(app, 'second');

  await openLink(directory, 'Cargo.toml');

  expect(getActiveProjectName()).toBe('first');
  expect(getActivePath()).toBe(`${directory}/Cargo.toml`);
});

test('opens a project that the shell has just created', async () => {
  const { workspace, writeText, openLink, getActiveProjectName } = await createFixture();
  writeText(`${workspace}/created/src/main.rs`, '');

  await openLink(`${workspace}/created`, 'src/main.rs');

  expect(getActiveProjectName()).toBe('created');
});

test('asks for a project when none is open and none contains the file', async () => {
  const { data, writeText, openLink, getToastMessage } = await createFixture();
  writeText(`${data}/notes.txt`, '');

  await openLink(data, 'notes.txt');

  expect(getToastMessage()).toBe('Cannot open notes.txt: Open a project first.');
});

test('reports a link to a missing file', async () => {
  const { workspace, openLink, getToastMessage } = await createFixture();

  await openLink(workspace, 'missing.rs');

  expect(getToastMessage()).toBe('Cannot open missing.rs: There is no such file.');
});
