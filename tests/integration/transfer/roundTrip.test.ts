import { chmodSync, existsSync, statSync, symlinkSync } from 'node:fs';
import { dirname } from 'node:path';

import { commitAllFiles } from '@tests/support/git/hostGit';
import { importPath, pickEmptyDirectory } from '@tests/support/git/transfers';
import { readTree, writeFiles } from '@tests/support/hostFiles';
import { answerDialog, createTestProject, startTestApp } from '@tests/support/testApp';
import { createTestHostServices } from '@tests/support/testServices';
import { waitUntil } from '@tests/support/waitUntil';

const FILES = {
  '.env': 'KEY=value\r\n',
  LICENSE: '\uFEFFMIT',
  'src/target/mod.rs': '',
  'assets/-a [1] #%é мир.txt': 'text',
};

const EXPORT_NAMES = { zip: 'hello.zip', directory: 'hello' };

async function startWithProject() {
  const services = await createTestHostServices();
  const app = await startTestApp(services);
  const storageDirectory = await pickEmptyDirectory(services);
  const { project, directory } = await createTestProject(app, 'hello', FILES);

  async function saveProject(format: keyof typeof EXPORT_NAMES) {
    await Promise.all([
      app.stores.exports.getState().saveProject(project),
      answerDialog(app, format),
    ]);
    return `${storageDirectory}/${EXPORT_NAMES[format]}`;
  }

  /** Saves, deletes and imports the project, and returns its new directory. */
  async function runRoundTrip(format: keyof typeof EXPORT_NAMES) {
    const savedPath = await saveProject(format);
    await app.stores.projects.getState().deleteProject(project.id);
    await importPath(app, savedPath);
    return `${app.system.directories.workspace}/demo`;
  }

  return { app, project, directory, saveProject, runRoundTrip };
}

describe.each(['zip', 'directory'] as const)('a project saved as a %s', (format) => {
  test('comes back with identical sources, dotfiles and .git', async () => {
    const { directory, runRoundTrip } = await startWithProject();
    commitAllFiles(directory, 'Initial commit');
    const expectedTree = readTree(directory);

    expect(readTree(await runRoundTrip(format))).toEqual(expectedTree);
  });

  test('has no build output', async () => {
    const { directory, saveProject } = await startWithProject();
    writeFiles(directory, {
      'target/artifact': '',
      'fuzz/target/CACHEDIR.TAG': '',
      'fuzz/target/artifact': '',
    });

    // A zip stores its names uncompressed, so one search covers both formats.
    const savedText = JSON.stringify(readTree(dirname(await saveProject(format))));

    expect(savedText).toContain('src/target/mod.rs');
    expect(savedText).not.toContain('artifact');
  });
});

test('a zip keeps symlinks', async () => {
  const { directory, runRoundTrip } = await startWithProject();
  symlinkSync('../LICENSE', `${directory}/src/LICENSE`);

  expect(readTree(await runRoundTrip('zip'))['src/LICENSE']).toBe('link to ../LICENSE');
});

test('a zip keeps the executable bit', async () => {
  const { directory, runRoundTrip } = await startWithProject();
  chmodSync(`${directory}/LICENSE`, 0o755);

  expect(statSync(`${await runRoundTrip('zip')}/LICENSE`).mode & 0o700).toBe(0o700);
});

test('a project with a symlink is not saved as a directory, which would lose it', async () => {
  const { app, directory, saveProject } = await startWithProject();
  symlinkSync('LICENSE', `${directory}/COPYING`);

  const savedPath = await saveProject('directory');

  expect(existsSync(savedPath)).toBe(false);
  expect(app.stores.feedback.getState().toast?.message).toContain('Save it as a zip');
});

describe('a zip with a link that Import refuses', () => {
  async function startSave() {
    const { app, directory, saveProject } = await startWithProject();
    symlinkSync('../other', `${directory}/other`);
    const savedPath = saveProject('zip');
    const findWarning = () =>
      app.stores.feedback.getState().dialogs.find(({ title }) => title.includes('imported again'));
    await waitUntil(() => findWarning() !== undefined);
    return { savedPath, warning: findWarning()! };
  }

  test('has a warning that names the link', async () => {
    const { warning } = await startSave();

    expect(warning.message).toContain('“hello/other” points outside');
  });

  test.each([
    ['confirm', true],
    [null, false],
  ])('is saved only after a confirmation: answer=%s', async (answer, isSaved) => {
    const { savedPath, warning } = await startSave();

    warning.submitChoice(answer);

    expect(existsSync(await savedPath)).toBe(isSaved);
  });
});

test('deleting a project leaves intact another project that it links to', async () => {
  const { app, project, directory } = await startWithProject();
  const other = await createTestProject(app, 'other');
  symlinkSync(other.directory, `${directory}/other`);

  await app.stores.projects.getState().deleteProject(project.id);

  expect(await other.readText('src/main.rs')).toContain('Hello, world!');
});
