import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { ARCHIVE_FILE_NAMES, LOADER_FILE_NAME, MANIFEST_FILE_NAME } from '@/lib/runtime/manifest';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';

import {
  copyProject,
  runPrebuild,
  TOOLCHAIN_DIRECTORY,
  TOOLCHAIN_FILES,
} from './support/prebuildProject';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

describe('the generated project', () => {
  let projectDirectory: string;
  let manifest: AndroidConfig.Manifest.AndroidManifest;

  const getGeneratedPath = (path: string) => join(projectDirectory, 'android', path);
  const readGeneratedFile = (path: string) => readFile(getGeneratedPath(path), 'utf8');

  function listPermissions(mergeRule: 'remove' | undefined) {
    return manifest.manifest['uses-permission']!.filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  beforeAll(async () => {
    projectDirectory = await mkdtemp(join(tmpdir(), 'peacrab-prebuild-'));
    await copyProject(projectDirectory);
    await runPrebuild(projectDirectory);
    manifest = await readAndroidManifestAsync(getGeneratedPath('app/src/main/AndroidManifest.xml'));
  });

  afterAll(() => rm(projectDirectory, { recursive: true }));

  test('requests only the permissions that the app uses', () => {
    expect(listPermissions(undefined)).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'REQUEST_INSTALL_PACKAGES',
      'WAKE_LOCK',
    ]);
  });

  test("removes the unused permissions of libraries' manifests", () => {
    expect(listPermissions('remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('opts out of backup and device transfer', () => {
    expect(getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/no_backup_rules',
    });
  });

  test('offers to keep the projects when the app is uninstalled', () => {
    expect(getMainApplicationOrThrow(manifest).$['android:hasFragileUserData']).toBe('true');
  });

  test('applies the signing script after the template has chosen its public key', async () => {
    const buildScript = await readGeneratedFile('app/build.gradle');

    const [, scriptPath] = /signingConfigs\.debug.*apply from: '(\S+)'/s.exec(buildScript)!;

    expect(scriptPath).toMatch(/signing\.gradle$/);
    expect(existsSync(getGeneratedPath(`app/${scriptPath!}`))).toBe(true);
  });

  test('names the key that was generated in the home directory', async () => {
    const properties = await readGeneratedFile('gradle.properties');

    const [, url] = /^peacrab\.generatedKeyDirectory=(.+)$/m.exec(properties)!;

    expect(url).toMatch(/\/home\/\.config\/peacrab\/signing$/);
    expect(await readdir(new URL(url!))).toEqual(['keystore.p12', 'password']);
  });

  test('keeps a left-to-right layout in every locale', () => {
    expect(getMainApplicationOrThrow(manifest).$['android:supportsRtl']).toBe('false');
  });

  test('declares a private foreground service for a special use', () => {
    expect(getMainApplicationOrThrow(manifest).service).toMatchObject([
      {
        $: {
          'android:name': 'dev.peacrab.toolchain.ForegroundService',
          'android:exported': 'false',
          'android:foregroundServiceType': 'specialUse',
        },
        property: [{ $: { 'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE' } }],
      },
    ]);
  });

  test('has the notification icon', async () => {
    const iconPath = getGeneratedPath('app/src/main/res/drawable-xxxhdpi/notification_icon.png');

    expect(await readFile(iconPath)).toEqual(await readFile('assets/images/notification-icon.png'));
  });

  test('lets the activity rotate', () => {
    expect(getMainActivityOrThrow(manifest).$['android:screenOrientation']).toBe('unspecified');
  });

  test('keeps the activity when the phone rotates or folds, or a keyboard connects', () => {
    expect(getMainActivityOrThrow(manifest).$['android:configChanges']!.split('|')).toEqual(
      expect.arrayContaining([
        'orientation',
        'screenSize',
        'smallestScreenSize',
        'screenLayout',
        'keyboard',
        'keyboardHidden',
        'navigation',
      ]),
    );
  });

  test('runs the GUI preview in a private activity with its own process', () => {
    expect(getMainApplicationOrThrow(manifest).activity).toContainEqual({
      $: expect.objectContaining({
        'android:name': 'dev.peacrab.toolchain.preview.PreviewActivity',
        'android:exported': 'false',
        'android:process': ':preview',
      }),
    });
  });

  test('does not start React Native in the preview process', async () => {
    const source = await readGeneratedFile('app/src/main/java/dev/peacrab/ide/MainApplication.kt');

    expect(source).toContain('endsWith(":preview")) return');
  });

  test.each([
    ['gradle.properties', 'android.minSdkVersion=30'],
    ['gradle.properties', 'reactNativeArchitectures=arm64-v8a'],
    ['gradle.properties', 'hermesEnabled=true'],
    ['gradle.properties', 'org.gradle.jvmargs=-Xmx4g -XX:MaxMetaspaceSize=1536m'],
    ['app/build.gradle', "applicationId 'dev.peacrab.ide'"],
    ['app/build.gradle', "noCompress 'toolchain.tar.zst', 'build-tools.tar.zst'"],
    ['app/build.gradle', 'useLegacyPackaging = true'],
    ['app/build.gradle', `keepDebugSymbols.add('**/${LOADER_FILE_NAME}')`],
  ])('%s has the line %s', async (path, expectedLine) => {
    const lines = (await readGeneratedFile(path)).split('\n').map((line) => line.trim());

    expect(lines).toContain(expectedLine);
  });

  test.each([
    [ARCHIVE_FILE_NAMES.main, 'assets'],
    [ARCHIVE_FILE_NAMES.buildTools, 'assets'],
    [MANIFEST_FILE_NAME, 'assets'],
    [LOADER_FILE_NAME, 'jniLibs/arm64-v8a'],
  ] as const)('has %s in %s', async (fileName, directory) => {
    const content = await readGeneratedFile(`app/src/main/${directory}/${fileName}`);

    expect(content).toBe(TOOLCHAIN_FILES[fileName]);
  });
});

test('prebuild names the command to run when the toolchain is not built', async () => {
  const projectDirectory = await createTemporaryDirectory();
  await copyProject(projectDirectory);
  await rm(join(projectDirectory, TOOLCHAIN_DIRECTORY), { recursive: true });

  await expect(runPrebuild(projectDirectory)).rejects.toThrow(
    `${ARCHIVE_FILE_NAMES.main} is missing. Run "npm run build:toolchain" first.`,
  );
});

test('prebuild refuses a truncated archive', async () => {
  const projectDirectory = await createTemporaryDirectory();
  await copyProject(projectDirectory);
  await writeFile(join(projectDirectory, TOOLCHAIN_DIRECTORY, ARCHIVE_FILE_NAMES.buildTools), '');

  await expect(runPrebuild(projectDirectory)).rejects.toThrow(
    `${ARCHIVE_FILE_NAMES.buildTools} has 0 bytes`,
  );
});
