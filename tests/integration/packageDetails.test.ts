import { mkdir, readFile, symlink, writeFile } from 'node:fs/promises';

import { getProjectDirectory } from '@/lib/appDirectories';
import { packageFormSchema } from '@/lib/model/packageOptions';
import type { Project } from '@/lib/model/project';
import { startGitServer } from '@tests/support/git/gitServer';
import { commitAllFiles, runHostGit } from '@tests/support/git/hostGit';
import { cloneUrl, importPath, pickEmptyDirectory } from '@tests/support/git/transfers';
import {
  createGuiProject,
  getOnlyFilePath,
  setPickedFile,
} from '@tests/support/packaging/guiProject';
import { SAMPLE_ICON, SAMPLE_OPTIONS } from '@tests/support/packaging/sampleApk';
import { createTestProject, startTestApp } from '@tests/support/testApp';
import { createTestHostServices } from '@tests/support/testServices';

const VALUES = {
  ...SAMPLE_OPTIONS,
  version: '2.1.0',
  orientation: 'portrait' as const,
  permissions: ['android.permission.CAMERA'],
};

async function createFixture() {
  const services = await createTestHostServices();
  const server = await startGitServer(services);
  const app = await startTestApp(services);
  const actions = app.stores.packaging.getState();
  const project = await createGuiProject(app, 'canvas', 'original');
  const saveValues = (target: Project) =>
    actions.saveFormValues(target, VALUES, packageFormSchema.keyof().options);
  await saveValues(project);
  await setPickedFile(services, SAMPLE_ICON);
  const directory = getProjectDirectory(app.system.directories, project);
  return { services, server, app, actions, project, directory, saveValues };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

async function saveAndImport({ services, app, project }: Fixture) {
  const directory = await pickEmptyDirectory(services);
  await app.stores.exports.getState().saveProjectsAsZips([project]);
  return importPath(app, await getOnlyFilePath(services, directory));
}

function commitAndClone({ server, app, directory }: Fixture) {
  const remoteDirectory = server.addRepository('demo');
  commitAllFiles(directory, 'Release');
  runHostGit(remoteDirectory, 'fetch', directory);
  runHostGit(remoteDirectory, 'reset', '--hard', 'FETCH_HEAD');
  return cloneUrl(app, server.getUrl('demo'));
}

test.each([
  ['saved and imported', saveAndImport],
  ['committed and cloned', commitAndClone],
])('a project that is %s keeps its details and its icon', async (_description, copyProject) => {
  const fixture = await createFixture();
  await fixture.actions.chooseIcon(fixture.project);

  const copy = (await copyProject(fixture))!;

  expect(await fixture.actions.readFormValues(copy)).toEqual(VALUES);
  expect(Buffer.compare((await fixture.actions.readIcon(copy))!, SAMPLE_ICON)).toBe(0);
});

test('in a workspace, the details go to the member that Android runs', async () => {
  const { app, saveValues } = await createFixture();
  const { project, readText } = await createTestProject(app, 'members', {
    'Cargo.toml': '[workspace]\nmembers = ["desktop", "mobile"]\n',
    'desktop/Cargo.toml': '[package]\nname = "desktop"\n',
    'desktop/src/main.rs': '',
    'mobile/Cargo.toml': '[package]\nname = "mobile"\n[dependencies]\nandroid-activity = "0.6"\n',
    'mobile/src/lib.rs': '',
  });

  await saveValues({ ...project, kind: 'gui' });

  expect(await readText('mobile/Cargo.toml')).toContain('package = "com.example.demo"');
});

test('choosing an icon does not write through a symlink', async () => {
  const { actions, project, directory } = await createFixture();
  await writeFile(`${directory}/notes.txt`, 'notes');
  await mkdir(`${directory}/res/mipmap-xxxhdpi`, { recursive: true });
  await symlink('../../notes.txt', `${directory}/res/mipmap-xxxhdpi/ic_launcher.png`);

  await actions.chooseIcon(project);

  expect(await readFile(`${directory}/notes.txt`, 'utf8')).toBe('notes');
});

test('a symlink loop in the assets is reported', async () => {
  const { actions, project, directory } = await createFixture();
  await mkdir(`${directory}/assets`, { recursive: true });
  await symlink('.', `${directory}/assets/loop`);

  await expect(actions.readAssets(project)).rejects.toThrow('is a broken link');
});
