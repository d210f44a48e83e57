import { chmodSync, existsSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { dirname } from 'node:path';

import fc from 'fast-check';

import type { AppRuntime } from '@/stores/startApp';
import { commitAllFiles } from '@tests/support/git/hostGit';
import { importPath, pickEmptyDirectory } from '@tests/support/git/transfers';
import { readTree, writeFiles } from '@tests/support/hostFiles';
import { respondToDialog, createTestProject, startTestApp } from '@tests/support/testApp';
import { createTestHostServices } from '@tests/support/testServices';
import { createTextArbitrary } from '@tests/support/textArbitraries';
import { waitUntil } from '@tests/support/waitUntil';

const FILES = {
  '.env': 'KEY=value\r\n',
  LICENSE: '\uFEFFMIT',
  'src/target/mod.rs': '',
  'target/notes.txt': '',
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
      respondToDialog(app, format),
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

/** Responds to the dialog that an export shows once it is running, after the choice of a format. */
async function respondToWarning(app: AppRuntime, response: string | null) {
  const { feedback, cancellableTask } = app.stores;
  await waitUntil(
    () => cancellableTask.getState().activeTask !== null && feedback.getState().dialogs.length > 0,
  );
  return respondToDialog(app, response);
}

describe.each(['zip', 'directory'] as const)('a project saved as a %s', (format) => {
  test('is imported with identical sources, dotfiles and .git', async () => {
    const { directory, runRoundTrip } = await startWithProject();
    commitAllFiles(directory, 'Initial commit');
    const expectedTree = readTree(directory);

    expect(readTree(await runRoundTrip(format))).toEqual(expectedTree);
  });

  test('has no build output', async () => {
    const { directory, saveProject } = await startWithProject();
    writeFiles(directory, {
      'target/debug/.cargo-lock': '',
      'target/debug/artifact': '',
      'out/CACHEDIR.TAG': '',
      'out/debug/artifact': '',
      'fuzz/target/CACHEDIR.TAG': '',
      'fuzz/target/artifact': '',
    });

    // A zip stores its names uncompressed, so one search covers both formats.
    const savedText = JSON.stringify(readTree(dirname(await saveProject(format))));

    expect(savedText).toContain('src/target/mod.rs');
    expect(savedText).not.toContain('artifact');
  });
});

test.each([
  ['composed', ['é', '한', '🦀']],
  ['composed and decomposed', ['é', 'e\u0301', '\u1112\u1161', '\u212B']],
])('a zip restores 300 random names with %s letters', async (_description, letters) => {
  const { directory, runRoundTrip } = await startWithProject();
  const fragments = [...letters, 'a', 'A', '._', '__MACOSX', ' ', '\\', '\n', '*', ':', '-'];
  for (const name of fc.sample(createTextArbitrary(fragments, 3), 150)) {
    writeFiles(directory, { [`${name}.txt`]: name, [`${name}_/${name}_`]: name });
  }
  const expectedTree = readTree(directory);

  expect(readTree(await runRoundTrip('zip'))).toEqual(expectedTree);
});

test('a zip keeps the decomposed target of a symlink', async () => {
  const { directory, runRoundTrip } = await startWithProject();
  symlinkSync('cafe\u0301', `${directory}/é`);

  expect(readTree(await runRoundTrip('zip'))).toMatchObject({ é: 'link to cafe\u0301' });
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

describe('a symlink that leaves the project', () => {
  test.each([
    ['src/link', '../../other'],
    ['src/link', '/absent/other'],
    ['src/link', '../../hello/LICENSE'],
    ['src/link', 'target/../main.rs'],
    ['src/main', '../../other'],
    ['src/*', '../../other'],
    ['src/-[a] \\ é\n$', '../../other'],
  ])('is all that a zip loses: path=%j, target=%j', async (path, linkTarget) => {
    const { app, directory, runRoundTrip } = await startWithProject();
    const expectedTree = readTree(directory);
    symlinkSync(linkTarget, `${directory}/${path}`);

    const importedDirectory = runRoundTrip('zip');
    await respondToWarning(app, 'confirm');

    expect(readTree(await importedDirectory)).toEqual(expectedTree);
  });

  test('is named before the zip is saved, unless it is build output', async () => {
    const { app, directory, saveProject } = await startWithProject();
    writeFiles(directory, { 'fuzz/target/CACHEDIR.TAG': '' });
    symlinkSync('/absent', `${directory}/fuzz/target/link`);
    symlinkSync('/absent', `${directory}/src/link`);

    const [, warning] = await Promise.all([saveProject('zip'), respondToWarning(app, null)]);

    expect(warning.message.match(/\S+\/link/g)).toEqual(['src/link']);
  });

  test('is not left out without a confirmation', async () => {
    const { app, directory, saveProject } = await startWithProject();
    symlinkSync('../other', `${directory}/other`);

    const [savedPath] = await Promise.all([saveProject('zip'), respondToWarning(app, null)]);

    expect(existsSync(savedPath)).toBe(false);
  });

  test('brings no outside file into a zip', async () => {
    const { app, directory, saveProject } = await startWithProject();
    const other = await createTestProject(app, 'other', { 'secret.txt': '' });
    symlinkSync(other.directory, `${directory}/other`);

    const [savedPath] = await Promise.all([saveProject('zip'), respondToWarning(app, 'confirm')]);

    expect(readFileSync(savedPath, 'latin1')).not.toContain('secret.txt');
  });
});

describe.each(['zip', 'directory'] as const)('a %s without a Cargo.toml', (format) => {
  async function saveWithoutManifest(response: string | null) {
    const { app, directory, saveProject } = await startWithProject();
    rmSync(`${directory}/Cargo.toml`);
    return Promise.all([saveProject(format), respondToWarning(app, response)]);
  }

  test('has a warning that names the cause', async () => {
    const [, warning] = await saveWithoutManifest(null);

    expect(warning.title).toContain('cannot be imported again');
    expect(warning.message).toContain('No Cargo.toml found');
  });

  test.each([
    ['confirm', true],
    [null, false],
  ])('is saved only after a confirmation: answer=%s', async (response, isSaved) => {
    const [savedPath] = await saveWithoutManifest(response);

    expect(existsSync(savedPath)).toBe(isSaved);
  });
});

test('deleting a project leaves intact another project that it links to', async () => {
  const { app, project, directory } = await startWithProject();
  const other = await createTestProject(app, 'other');
  symlinkSync(other.directory, `${directory}/other`);

  await app.stores.projects.getState().deleteProject(project.id);

  expect(await other.readText('src/main.rs')).toContain('Hello, world!');
});
