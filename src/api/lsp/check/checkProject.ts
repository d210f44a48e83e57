import { memoize, partition } from 'es-toolkit';

import { isMissingDependencyFailure } from '@/lib/cargo/explainFailure';
import { encodeText, type FormattedText } from '@/lib/documents/textFormat';
import { UserError } from '@/lib/errors';
import { convertCargoReports } from '@/lib/language/cargoReports';
import { attachFixes, type SourceReader } from '@/lib/language/compilerFixes';
import { convertPathToUri } from '@/lib/language/fileUri';
import type { Diagnostic } from '@/lib/model/diagnostic';
import { getRelativePath } from '@/lib/paths';

import { readTextFile } from '../../files/textFiles';
import type { System } from '../../System';
import { prepareCompileTarget } from '../AnalyzedProject';
import { writeOverlay } from './overlay';
import {
  type CheckOptions,
  type CheckOutput,
  getCheckDirectory,
  runCargoCheck,
} from './runCargoCheck';
import { needsIndexUpdate, updateRegistryIndex } from './updateRegistryIndex';

/** `strerror(EROFS)`, as a build script prints it. */
const REFUSED_WRITE_TEXT = 'Read-only file system';

/** Manifests, and the sources of libraries, programs and tests in cargo's standard layout. */
const COMPILER_INPUT_PATTERN = /(^|\/)(Cargo\.(toml|lock)|(src|tests|examples|benches)\/.*\.rs)$/;

export class MissingDependenciesError extends UserError {}

export interface UnsavedFile extends FormattedText {
  path: string;
}

/** True when the file may be a build script, a module of one, or data that one reads. */
export function canAffectBuildScript(projectDirectory: string, path: string): boolean {
  const relativePath = getRelativePath(projectDirectory, path);
  return path.endsWith('/build.rs') || !COMPILER_INPUT_PATTERN.test(relativePath);
}

async function checkWithOverlay(
  system: System,
  options: CheckOptions,
  unsavedFiles: readonly UnsavedFile[],
): Promise<CheckOutput> {
  const { fileSystem } = system;
  const { projectDirectory } = options.project;
  // Cargo gets its own lock file. It would lock the dependencies of an unsaved manifest in the
  // project's, and offline it would lock whichever old versions are in the cache.
  const lockPath = `${projectDirectory}/Cargo.lock`;
  const hasLockFile = (await fileSystem.getFileInfo(lockPath))?.kind === 'file';
  const bytesByPath = new Map([
    [lockPath, hasLockFile ? await fileSystem.readFile(lockPath) : new Uint8Array()],
    ...unsavedFiles.map((file) => [file.path, encodeText(file)] as const),
  ]);
  const overlayEnvironment = await writeOverlay(system, {
    overlayDirectory: `${getCheckDirectory(options.project)}/overlay`,
    projectDirectory,
    bytesByPath,
    touchedPath: options.rustcWrapper?.recompiledPath,
    isProjectReadOnly: unsavedFiles.some(({ path }) =>
      canAffectBuildScript(projectDirectory, path),
    ),
  });
  const output = await runCargoCheck(system, options, overlayEnvironment);
  if (!(await needsIndexUpdate(system, output.stderr))) return output;
  await updateRegistryIndex(system, options, overlayEnvironment);
  return runCargoCheck(system, options, overlayEnvironment);
}

/** A build script that changes the project's files runs only as saved, and on saved data. */
async function checkWithoutUnsavedWrites(
  system: System,
  options: CheckOptions,
  unsavedFiles: readonly UnsavedFile[],
): Promise<CheckOutput> {
  const [scriptInputs, otherFiles] = partition(unsavedFiles, ({ path }) =>
    canAffectBuildScript(options.project.projectDirectory, path),
  );
  const output = await checkWithOverlay(system, options, unsavedFiles);
  if (scriptInputs.length === 0 || !output.stderr.includes(REFUSED_WRITE_TEXT)) return output;

  const savedScriptOutput = await checkWithOverlay(system, options, otherFiles);
  const scriptUris = new Set(scriptInputs.map(({ path }) => convertPathToUri(path)));
  const diagnostics = [
    ...output.diagnostics.filter(({ fileUri }) => scriptUris.has(fileUri)),
    ...savedScriptOutput.diagnostics.filter(({ fileUri }) => !scriptUris.has(fileUri)),
  ];
  return { ...savedScriptOutput, diagnostics };
}

function createSourceReader(system: System, unsavedFiles: readonly UnsavedFile[]): SourceReader {
  return memoize(async (path: string) => {
    const file =
      unsavedFiles.find((candidate) => candidate.path === path) ??
      (await readTextFile(system.fileSystem, path).catch(() => null));
    return file?.content ?? null;
  });
}

/** Resolves to what `cargo check` would report if `unsavedFiles` were saved. */
export async function checkProject(
  system: System,
  options: CheckOptions,
  unsavedFiles: readonly UnsavedFile[],
): Promise<Diagnostic[]> {
  const { project } = options;
  await prepareCompileTarget(system, project);
  const { exitCode, diagnostics, stderr } = await checkWithoutUnsavedWrites(
    system,
    options,
    unsavedFiles,
  );
  const needsDownload =
    isMissingDependencyFailure(stderr) && !system.registryFailures.hasFailure(stderr);
  if (exitCode !== 0 && needsDownload) {
    throw new MissingDependenciesError('Some dependencies are not downloaded yet.');
  }

  const readSource = createSourceReader(system, unsavedFiles);
  const problems = [
    ...(await Promise.all(diagnostics.map((diagnostic) => attachFixes(diagnostic, readSource)))),
    ...(await convertCargoReports(stderr, project.projectDirectory, readSource)),
  ];
  if (exitCode !== 0 && !problems.some(({ severity }) => severity === 'error')) {
    const lastLine = stderr.trimEnd().split('\n').at(-1) ?? '';
    throw new UserError(`Cargo stopped with exit code ${exitCode}. ${lastLine}`.trimEnd());
  }
  return problems;
}
