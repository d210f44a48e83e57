import { cp, mkdir, symlink, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { mapValues } from 'es-toolkit';

import { ARCHIVE_FILE_NAMES, LOADER_FILE_NAME, MANIFEST_FILE_NAME } from '@/lib/runtime/manifest';
import { FAKE_MANIFEST } from '@dev/fake/fakeToolchainService';

import { runExpo } from './runExpo';

const COPIED_PATHS = [
  'app.config.ts',
  'assets',
  'modules/toolchain/plugin',
  'package.json',
  'src',
  'tsconfig.json',
];

const ARCHIVE_CONTENT = 'archive';

export const TOOLCHAIN_DIRECTORY = 'toolchain/dist/arm64';

/** Prebuild only copies these files, so placeholders serve. */
export const TOOLCHAIN_FILES = {
  [ARCHIVE_FILE_NAMES.main]: ARCHIVE_CONTENT,
  [ARCHIVE_FILE_NAMES.buildTools]: ARCHIVE_CONTENT,
  [LOADER_FILE_NAME]: 'loader',
  [MANIFEST_FILE_NAME]: JSON.stringify({
    ...FAKE_MANIFEST,
    archives: mapValues(FAKE_MANIFEST.archives, (archive) => ({
      ...archive,
      sizeBytes: ARCHIVE_CONTENT.length,
    })),
  }),
};

/** Prebuild writes android/ and edits package.json, so it must not run in the work tree. */
export async function copyProject(projectDirectory: string): Promise<void> {
  for (const path of COPIED_PATHS)
    await cp(path, join(projectDirectory, path), { recursive: true });
  await symlink(resolve('node_modules'), join(projectDirectory, 'node_modules'));

  const toolchainDirectory = join(projectDirectory, TOOLCHAIN_DIRECTORY);
  await mkdir(toolchainDirectory, { recursive: true });
  for (const [fileName, content] of Object.entries(TOOLCHAIN_FILES)) {
    await writeFile(join(toolchainDirectory, fileName), content);
  }
}

/** Prebuild generates a signing key in the home directory, so it gets one of its own. */
export function runPrebuild(projectDirectory: string): Promise<string> {
  const args = ['prebuild', '--platform', 'android', '--no-install'];
  return runExpo('expo', args, projectDirectory, { HOME: join(projectDirectory, 'home') });
}
