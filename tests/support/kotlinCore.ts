import { execFile, spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { delimiter, join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { ensureCacheEntry } from '@toolchain/builder/ensureCacheEntry';

const runProgram = promisify(execFile);

const MODULES_DIRECTORY = resolve('modules');
const POM_PATH = join(MODULES_DIRECTORY, 'pom.xml');
const CACHE_DIRECTORY = resolve('.cache/kotlin');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** As on Android, file names are UTF-8. */
const JAVA_ENVIRONMENT = { ...process.env, LC_ALL: 'C.UTF-8' };

/** Runs Maven on modules/pom.xml. A rejection includes Maven's report, which goes to stdout. */
export async function runMaven(args: readonly string[]): Promise<string> {
  const commonArgs = ['--batch-mode', '--no-transfer-progress', '--file', POM_PATH];
  try {
    const { stdout } = await runProgram('mvn', [...commonArgs, ...args], {
      maxBuffer: MAX_OUTPUT_BYTES,
    });
    return stdout;
  } catch (error) {
    const { stdout } = error as { stdout: string };
    throw new Error(`Maven failed: args=${args.join(' ')}\n${stdout}`, { cause: error });
  }
}

async function hashCoreSources(): Promise<string> {
  const paths = await readdir(MODULES_DIRECTORY, { recursive: true });
  const sourcePaths = paths.filter((path) => /\/core\/.*\.kt$/.test(path)).sort();
  const hash = createHash('sha256').update(await readFile(POM_PATH));
  for (const path of sourcePaths) {
    hash.update(path).update(await readFile(join(MODULES_DIRECTORY, path)));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Compiles the cores and their tests once for each version of the sources. */
async function compileCores(): Promise<string> {
  const outputDirectory = join(CACHE_DIRECTORY, await hashCoreSources());
  await ensureCacheEntry(outputDirectory, (buildDirectory) =>
    runMaven([`-DbuildDirectory=${buildDirectory}`, 'test-compile', 'dependency:build-classpath']),
  );
  return outputDirectory;
}

async function getJavaArgs(mainClass: string): Promise<string[]> {
  const outputDirectory = await compileCores();
  const classpath = [
    join(outputDirectory, 'classes'),
    join(outputDirectory, 'test-classes'),
    await readFile(join(outputDirectory, 'classpath.txt'), 'utf8'),
  ].join(delimiter);
  return ['-classpath', classpath, mainClass];
}

/**
 * Runs a `main` function of a module's Kotlin test sources and returns its stdout.
 * Rejects, with its stderr, when it exits with a code other than 0.
 */
export async function runKotlinMain(mainClass: string, args: readonly string[]): Promise<string> {
  const { stdout } = await runProgram('java', [...(await getJavaArgs(mainClass)), ...args], {
    env: JAVA_ENVIRONMENT,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

/** Starts such a `main` function with pipes for its stdin and stdout. */
export async function startKotlinMain(mainClass: string) {
  return spawn('java', await getJavaArgs(mainClass), {
    env: JAVA_ENVIRONMENT,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
}
