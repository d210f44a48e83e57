import { existsSync } from 'node:fs';
import { cp, lstat, mkdir, readdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { BUILD_TOOLS_PATH, BUILD_TOOLS_REQUEST_PATH } from '@/lib/runtime/buildTools';

import { writeRelativeSymlink } from '../debian/editTree';

const STUB_INTERPRETER_PATH = 'usr/lib/peacrab/run-build-tool';

const PROGRAM_PATH_PATTERN = /^usr\/(bin|libexec)\//;

/** The About screen shows these notices whether or not the build tools are unpacked. */
const NOTICE_DIRECTORY = 'usr/share/doc/';

interface StubDirectories {
  mainDirectory: string;
  buildToolsDirectory: string;
  outputDirectory: string;
}

async function writeStub(directories: StubDirectories, path: string): Promise<void> {
  const sourcePath = join(directories.buildToolsDirectory, path);
  const outputPath = join(directories.outputDirectory, path);

  if (existsSync(join(directories.mainDirectory, path))) {
    await mkdir(outputPath, { recursive: true });
    for (const name of await readdir(sourcePath)) await writeStub(directories, join(path, name));
  } else if ((await lstat(sourcePath)).isSymbolicLink() || path.startsWith(NOTICE_DIRECTORY)) {
    await cp(sourcePath, outputPath, { recursive: true, verbatimSymlinks: true });
  } else if (PROGRAM_PATH_PATTERN.test(path)) {
    await writeFile(outputPath, `#!/${STUB_INTERPRETER_PATH} ${path}\n`, { mode: 0o755 });
  } else {
    const targetPath = join(directories.outputDirectory, BUILD_TOOLS_PATH, path);
    await writeRelativeSymlink(outputPath, targetPath);
  }
}

/**
 * Writes the layer that makes the build tools appear at their usual paths in the main archive. A
 * program becomes a script that has them unpacked first, and anything else a symlink to them.
 */
export async function writeStubs(directories: StubDirectories): Promise<void> {
  const { outputDirectory } = directories;
  await writeStub(directories, 'usr');
  await cp(join(__dirname, 'run-build-tool'), join(outputDirectory, STUB_INTERPRETER_PATH));
  await mkdir(join(outputDirectory, dirname(BUILD_TOOLS_REQUEST_PATH)), { recursive: true });
}
