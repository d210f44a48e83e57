import { readFileSync, statSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';

import { difference, pick, uniq } from 'es-toolkit';

import { getProjectDirectory } from '@/lib/appDirectories';
import { renderTemplate, type TemplateName } from '@/lib/gui/templates';
import { IDENTITY_FIELDS } from '@/lib/model/packageOptions';
import type { Project } from '@/lib/model/project';
import { encodeUtf8 } from '@/lib/utf8';
import type { AppRuntime } from '@/stores/startApp';

import { detachCleanups } from '../support/cleanup';
import { importPath } from '../support/git/transfers';
import {
  buildPackage,
  createGuiProject,
  packageProject,
  setPickedFile,
  TEMPLATE_BUILD_TIMEOUT_MS,
} from '../support/packaging/guiProject';
import {
  computeSha256Hex,
  createCorruptedCopy,
  readApkAssets,
  readApkDataOffsets,
  readApkLibrary,
  readApkManifest,
  verifyApkSignature,
} from '../support/packaging/inspectApk';
import { SAMPLE_ICON, SAMPLE_OPTIONS } from '../support/packaging/sampleApk';
import { TEMPLATE_NAMES } from '../support/packaging/templateNames';
import { createSandboxServices } from '../support/sandbox/createSandboxServices';
import { INSTALL_TIMEOUT_MS, installLocalToolchain } from '../support/sandbox/localMachine';
import { startTestApp } from '../support/testApp';
import { waitUntil } from '../support/waitUntil';

const CHECKED_SYMBOLS = readFileSync(join(__dirname, 'checkedAndroidSymbols.txt'), 'utf8')
  .replace(/^#.*/gm, '')
  .split(/\s+/);

/** The APKs outlive the test here, to be measured, inspected or installed without another build. */
const OUTPUT_DIRECTORY = resolve('.cache/template-packages');

const MAX_MEGABYTES = { debug: 30, release: 12 };
const PERMISSIONS = ['android.permission.CAMERA', 'android.permission.INTERNET'];
const IDENTITY = {
  ...pick(SAMPLE_OPTIONS, ['packageId', 'label', 'version']),
  iconSha256: computeSha256Hex(SAMPLE_ICON),
};

async function createProjectWithIcon(templateName: TemplateName) {
  const services = await createSandboxServices();
  const app = await startTestApp(services);
  // For egui, Slint and wgpu, this is also the name of a dependency.
  const project = await createGuiProject(app, templateName, templateName);
  await app.stores.dependencies.getState().downloadDependencies(project);
  await setPickedFile(services, SAMPLE_ICON);
  await app.stores.packaging.getState().chooseIcon(project);
  return { services, app, project };
}

function computeAssetHashes(templateName: TemplateName) {
  const entries = renderTemplate(templateName, templateName)
    .filter(({ relativePath }) => relativePath.startsWith('assets/'))
    .map(
      ({ relativePath, text }) =>
        [relative('assets', relativePath), computeSha256Hex(encodeUtf8(text))] as const,
    );
  return Object.fromEntries(entries);
}

beforeAll(installLocalToolchain, INSTALL_TIMEOUT_MS);

describe.each(TEMPLATE_NAMES)('the %s template', (templateName) => {
  let app: AppRuntime;
  let project: Project;
  let runCleanups: () => Promise<void>;

  beforeAll(async () => {
    ({ app, project } = await createProjectWithIcon(templateName));
    runCleanups = detachCleanups();
  }, TEMPLATE_BUILD_TIMEOUT_MS);

  afterAll(() => runCleanups());

  describe.each(['debug', 'release'] as const)('as a %s package', (variant) => {
    let apkPath: string;

    beforeAll(async () => {
      ({ apkPath } = await buildPackage(app, project, { variant, permissions: PERMISSIONS }));
      await cp(apkPath, join(OUTPUT_DIRECTORY, `${templateName}-${variant}.apk`));
    }, TEMPLATE_BUILD_TIMEOUT_MS);

    test('has a signature that an independent verifier accepts', async () => {
      expect(await verifyApkSignature(apkPath)).toMatchObject({ schemeVersion: 2 });
    });

    test('is rejected once a bit of its library has flipped', async () => {
      const corruptedPath = await createCorruptedCopy(apkPath, 100_000);

      await expect(verifyApkSignature(corruptedPath)).rejects.toThrow('Digest mismatch');
    });

    test('has the id, label, version and icon that were chosen', async () => {
      expect(await readApkManifest(apkPath)).toMatchObject(IDENTITY);
    });

    test('has the permissions that were chosen', async () => {
      expect(await readApkManifest(apkPath)).toMatchObject({ permissions: PERMISSIONS });
    });

    test('has the assets of the project', async () => {
      expect(await readApkAssets(apkPath)).toEqual(computeAssetHashes(templateName));
    });

    test(`is smaller than ${MAX_MEGABYTES[variant]} MB`, () => {
      expect(statSync(apkPath).size / 1e6).toBeLessThan(MAX_MEGABYTES[variant]);
    });

    test('has an arm64 library that exports the entry point', async () => {
      expect(await readApkLibrary(apkPath)).toMatchObject({
        machine: 'EM_AARCH64',
        exportedSymbols: expect.arrayContaining(['ANativeActivity_onCreate']),
      });
    });

    test('aligns the library and its segments to 16 KB', async () => {
      const offsets = await readApkDataOffsets(apkPath);
      const { segmentAlignments } = await readApkLibrary(apkPath);

      expect(offsets['lib/arm64-v8a/libmain.so']! % 16_384).toBe(0);
      expect(uniq(segmentAlignments)).toEqual([16_384]);
    });

    test('imports only symbols that Android 11 exports', async () => {
      const { requiredSymbols } = await readApkLibrary(apkPath);

      expect(requiredSymbols).toContain('malloc');
      expect(difference(requiredSymbols, CHECKED_SYMBOLS)).toEqual([]);
    });
  });

  test(
    'shows no problems in the editor',
    async () => {
      const { openFiles, languageServer, diagnostics } = app.stores;
      await openFiles
        .getState()
        .openFile(`${getProjectDirectory(app.system.directories, project)}/src/lib.rs`);

      app.stores.session.getState().reportScreenChange({ isEditor: true });
      await waitUntil(
        () => ['ready', 'stopped'].includes(languageServer.getState().status),
        TEMPLATE_BUILD_TIMEOUT_MS,
      );
      await waitUntil(() => !diagnostics.getState().isChecking, TEMPLATE_BUILD_TIMEOUT_MS);

      expect(languageServer.getState().status).toBe('ready');
      expect(diagnostics.getState()).toMatchObject({ projectId: project.id, checkError: null });
      expect([...diagnostics.getState().diagnosticsByPath.values()]).toEqual([]);
    },
    TEMPLATE_BUILD_TIMEOUT_MS,
  );
});

test(
  'a project that is exported and imported packages as the same app',
  async () => {
    const { services, app, project } = await createProjectWithIcon('canvas');
    await app.stores.packaging.getState().saveFormValues(project, SAMPLE_OPTIONS, IDENTITY_FIELDS);
    await app.stores.exports.getState().shareProject(project);

    const importedProject = (await importPath(app, services.documents.state.sharedFiles[0]!.path))!;
    await app.stores.projects.getState().updateProject(importedProject.id, { isTrusted: true });
    const { apkPath } = await packageProject(app, { ...importedProject, isTrusted: true });

    expect(await readApkManifest(apkPath)).toMatchObject(IDENTITY);
  },
  TEMPLATE_BUILD_TIMEOUT_MS,
);
