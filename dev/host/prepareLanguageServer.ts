import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, realpathSync } from 'node:fs';
import { mkdir, readFile, symlink } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

import { uniq } from 'es-toolkit';

import type { Environment } from '@/services/ProcessService';
import { ensureCacheEntry } from '@toolchain/builder/ensureCacheEntry';
import { writeStdSources } from '@toolchain/stdSources/writeStdSources';

const REPOSITORY_DIRECTORY = realpathSync(join(__dirname, '../..'));
const CACHE_DIRECTORY = join(REPOSITORY_DIRECTORY, '.cache/language-server');
const GENERATOR_PATHS = [
  'src/lib/language/docComment.ts',
  'src/lib/language/stdDocReference.ts',
  'toolchain/stdSources/reduceSource.ts',
  'toolchain/stdSources/writeStdSources.ts',
];
const DEBIAN_SYSROOT = '/usr';

/** rustup installs both parts as components, and Debian as packages. Either can be missing. */
interface LanguageServerInstallation {
  serverPath: string | undefined;
  libraryDirectory: string | undefined;
}

/** Resolves to the trimmed stdout, or to undefined when `program` is missing or fails. */
async function readOutput(
  program: string,
  args: string[],
  environment: Environment,
): Promise<string | undefined> {
  try {
    const env = environment as NodeJS.ProcessEnv;
    return (await promisify(execFile)(program, args, { env })).stdout.trim();
  } catch {
    return undefined;
  }
}

/** rustup puts a proxy on `PATH` that fails without the component, so each candidate is run. */
async function findServerPath(environment: Environment): Promise<string | undefined> {
  const directories = uniq(environment.PATH?.split(delimiter) ?? []);
  const candidatePaths = directories.map((directory) => join(directory, 'rust-analyzer'));
  for (const path of candidatePaths.filter(existsSync)) {
    if ((await readOutput(path, ['--version'], environment)) !== undefined) return path;
  }
  return undefined;
}

export async function findLanguageServer(
  environment: Environment,
): Promise<LanguageServerInstallation> {
  const sysroot = await readOutput('rustc', ['--print', 'sysroot'], environment);
  const libraryDirectory = [sysroot ?? DEBIAN_SYSROOT, DEBIAN_SYSROOT]
    .map((directory) => join(directory, 'lib/rustlib/src/rust/library'))
    .find(existsSync);
  return {
    serverPath: await findServerPath(environment),
    libraryDirectory: libraryDirectory && realpathSync(libraryDirectory),
  };
}

async function computeCacheKey(
  installation: LanguageServerInstallation,
  environment: Environment,
): Promise<string> {
  const rustcVersion = await readOutput('rustc', ['--version'], environment);
  const hash = createHash('sha256').update(JSON.stringify([installation, rustcVersion]));
  for (const path of GENERATOR_PATHS) {
    hash.update(await readFile(join(REPOSITORY_DIRECTORY, path)));
  }
  return hash.digest('hex').slice(0, 16);
}

async function writeCacheEntry(
  { serverPath, libraryDirectory }: LanguageServerInstallation,
  directory: string,
): Promise<void> {
  await mkdir(join(directory, 'bin'));
  if (serverPath) await symlink(serverPath, join(directory, 'bin/rust-analyzer'));
  if (libraryDirectory) await writeStdSources(libraryDirectory, join(directory, 'std'));
}

/**
 * Gives this computer what the toolchain archive gives a phone: a working `rust-analyzer` in
 * `binDirectory`, and the standard library sources that it reads.
 */
export async function prepareLanguageServer(
  environment: Environment,
): Promise<{ binDirectory: string; stdSourceDirectory: string }> {
  const installation = await findLanguageServer(environment);
  const entryDirectory = join(CACHE_DIRECTORY, await computeCacheKey(installation, environment));
  await ensureCacheEntry(entryDirectory, (directory) => writeCacheEntry(installation, directory));
  return {
    binDirectory: join(entryDirectory, 'bin'),
    stdSourceDirectory: join(entryDirectory, 'std'),
  };
}
