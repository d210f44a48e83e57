import { unzipSync } from 'fflate';

import { decodeUtf8 } from '@/lib/utf8';
import { createFakeServices } from '@dev/fake/createFakeServices';
import { createPosixError } from '@dev/posixError';
import { cancelAtStep, pickEmptyDirectory } from '@tests/support/git/transfers';
import { respondToDialog, createTestProject, startTestApp } from '@tests/support/testApp';

async function startExporter(storedFiles: Record<string, string> = {}) {
  const services = createFakeServices();
  const { fileSystem } = services;
  const app = await startTestApp(services);
  const storageDirectory = await pickEmptyDirectory(services);
  const actions = app.stores.exports.getState();
  fileSystem.writeText('/source', 'new');
  for (const [path, text] of Object.entries(storedFiles))
    fileSystem.writeText(`${storageDirectory}/${path}`, text);
  return {
    app,
    services,
    actions,
    saveWithNameConflict: (choice: string | null) =>
      Promise.all([actions.saveFile('/source', 'a.zip'), respondToDialog(app, choice)]),
    readStorage: () =>
      Object.fromEntries(
        fileSystem
          .listFilePaths(storageDirectory)
          .map((path) => [path.slice(storageDirectory.length + 1), fileSystem.readText(path)]),
      ),
  };
}

test('Cancel at a name clash writes nothing', async () => {
  const { saveWithNameConflict, readStorage } = await startExporter({ 'a.zip': 'old' });

  await saveWithNameConflict(null);

  expect(readStorage()).toEqual({ 'a.zip': 'old' });
});

test('Keep both numbers the new copy, ignoring case as storage does', async () => {
  const { saveWithNameConflict, readStorage } = await startExporter({ 'A.zip': 'old' });

  await saveWithNameConflict('keepBoth');

  expect(readStorage()).toEqual({ 'A.zip': 'old', 'a-2.zip': 'new' });
});

test('no old bytes remain when a shorter file replaces a longer one', async () => {
  const { saveWithNameConflict, readStorage } = await startExporter({
    'a.zip': 'much longer text',
  });

  await saveWithNameConflict('replace');

  expect(readStorage()).toEqual({ 'a.zip': 'new' });
});

test('no old files remain when a directory replaces another', async () => {
  const { app, actions, readStorage } = await startExporter({
    'hello/Cargo.toml': '',
    'hello/src/old.rs': '',
  });
  const save = actions.saveProject((await createTestProject(app)).project);

  await respondToDialog(app, 'directory');
  await respondToDialog(app, 'replace');
  await save;

  expect(Object.keys(readStorage()).filter((path) => path.endsWith('.rs'))).toEqual([
    'hello/src/main.rs',
  ]);
});

test('a copy that cannot be imported does not replace an earlier one', async () => {
  const { app, services, actions, readStorage } = await startExporter({
    'hello/Cargo.toml': 'old',
  });
  const { project, directory } = await createTestProject(app);
  await services.fileSystem.deletePath(`${directory}/Cargo.toml`);
  const save = actions.saveProject(project);

  for (const choice of ['directory', 'replace', 'confirm']) await respondToDialog(app, choice);
  await save;

  expect(readStorage()['hello/Cargo.toml']).toBe('old');
});

test('a directory that is not a project is never offered for replacement', async () => {
  const { app, actions } = await startExporter({ 'Hello/photo.jpg': '' });
  const { project } = await createTestProject(app);

  await Promise.all([actions.saveProject(project), respondToDialog(app, 'directory')]);

  expect(app.stores.feedback.getState().toast?.message).toBe('Saved hello-2 to Documents');
});

test('a replacement that fails keeps the earlier copy', async () => {
  const { app, services, saveWithNameConflict, readStorage } = await startExporter({
    'a.zip': 'old',
  });
  jest
    .spyOn(services.documents, 'copyToStorage')
    .mockRejectedValue(createPosixError('ENOSPC', 'a'));

  await saveWithNameConflict('replace');

  expect(readStorage()).toEqual({ 'a.zip': 'old' });
  expect(app.stores.feedback.getState().toast?.message).toMatch(
    /^Cannot save a.zip: .*out of storage/,
  );
});

test('a replacement that is cancelled keeps the earlier copy', async () => {
  const { app, saveWithNameConflict, readStorage } = await startExporter({ 'a.zip': 'old' });
  cancelAtStep(app, 'Copying');

  await saveWithNameConflict('replace');

  expect(readStorage()).toEqual({ 'a.zip': 'old' });
});

test('saves one zip for each project', async () => {
  const { app, actions, readStorage } = await startExporter();
  await createTestProject(app, 'first');
  await createTestProject(app, 'second');

  await actions.saveProjectsAsZips(app.stores.projects.getState().projects);

  expect(Object.keys(readStorage())).toEqual(['first.zip', 'second.zip']);
});

test('a project that cannot be saved does not stop the next one', async () => {
  const { app, services, actions, readStorage } = await startExporter();
  const first = await createTestProject(app, 'first');
  const second = await createTestProject(app, 'second');
  jest.spyOn(services.documents, 'copyToStorage').mockRejectedValueOnce(new Error('Failed'));

  await actions.saveProjectsAsZips([first.project, second.project]);

  expect(Object.keys(readStorage())).toEqual(['second.zip']);
  expect(app.stores.feedback.getState().toast?.message).toBe(
    'Saved 1 of 2 projects to Documents\nCannot save first.zip: Failed',
  );
});

describe.each([
  ['Skip', 'skip', ['a.zip', 'c.zip'], 'Saved 2 of 3 projects to Documents\nNot saved: b.zip'],
  ['Cancel', null, ['a.zip'], 'Saved 1 of 3 projects to Documents\nNot saved: b.zip, c.zip'],
])(
  '%s at a question about the second of three projects',
  (_label, response, expectedNames, expectedSummary) => {
    async function saveAllProjects() {
      const exporter = await startExporter();
      const { app, services, actions } = exporter;
      const projects = [];
      for (const name of ['a', 'b', 'c'])
        projects.push((await createTestProject(app, name)).project);
      await services.fileSystem.deletePath('/data/workspace/b/Cargo.toml');
      await Promise.all([actions.saveProjectsAsZips(projects), respondToDialog(app, response)]);
      return exporter;
    }

    test(`saves ${expectedNames.join(' and ')}`, async () => {
      const { readStorage } = await saveAllProjects();

      expect(Object.keys(readStorage())).toEqual(expectedNames);
    });

    test('ends with a summary', async () => {
      const { app } = await saveAllProjects();

      expect(app.stores.feedback.getState().toast?.message).toBe(expectedSummary);
    });
  },
);

test('a saved zip that cannot be imported does not count as a backup', async () => {
  const { app, services, actions, readStorage } = await startExporter();
  const { project, directory } = await createTestProject(app);
  await services.fileSystem.deletePath(`${directory}/Cargo.toml`);

  await Promise.all([actions.saveProjectsAsZips([project]), respondToDialog(app, 'confirm')]);

  expect(Object.keys(readStorage())).toEqual(['hello.zip']);
  expect(app.stores.projects.getState().projects[0]!.copiedAt).toBeUndefined();
});

test('a shared zip has the edits that were not saved', async () => {
  const { app, services, actions } = await startExporter();
  const { project, directory } = await createTestProject(app);
  const { openFile, dispatchTransaction } = app.stores.openFiles.getState();
  dispatchTransaction((await openFile(`${directory}/src/main.rs`))!, {
    changes: { from: 0, insert: '// Edit\n' },
  });

  await actions.shareProject(project);

  const files = unzipSync(
    await services.fileSystem.readFile(services.documents.state.sharedFiles[0]!.path),
  );
  expect(decodeUtf8(files['hello/src/main.rs']!)).toContain('// Edit');
});
