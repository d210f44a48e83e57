import { memoize } from 'es-toolkit';

import { filterCompileTimeInputs } from '@/lib/cargo/compileTimeInputs';
import { isMissingDependencyFailure } from '@/lib/cargo/explainFailure';
import { encodeText, type FormattedText } from '@/lib/documents/textFormat';
import { UserError } from '@/lib/errors';
import { convertCargoReports } from '@/lib/language/cargoReports';
import { attachFixes, type SourceReader } from '@/lib/language/compilerFixes';
import { convertPathToUri } from '@/lib/language/fileUri';
import type { Diagnostic } from '@/lib/model/diagnostic';
import { describeProcessExit } from '@/lib/processExit';

import { readWorkspace } from '../../cargo/readWorkspace';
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

/** `strerror(EROFS)`, as a build script or a macro prints it. */
const REFUSED_WRITE_TEXT = 'Read-only file system';

export class MissingDependenciesError extends UserError {}

export interface UnsavedFile extends FormattedText {
  path: string;
}

async function findCompileTimeInputs(
  { preparationCache, processRunner }: System,
  { project, abortSignal }: CheckOptions,
  unsavedFiles: readonly UnsavedFile[],
): Promise<string[]> {
  if (unsavedFiles.length === 0) return [];
  const cwd = project.projectDirectory;
  const preparation = await preparationCache.loadPreparation(cwd);
  // The check reports an invalid manifest. Without the members, every source counts as an input.
  preparation.workspace ??= await readWorkspace(processRunner, { cwd, abortSignal }).catch(
    () => undefined,
  );
  const paths = unsavedFiles.map(({ path }) => path);
  return filterCompileTimeInputs(preparation.workspace?.packages ?? [], paths);
}

/** A build script's panic is in `stderr`, and a macro's is in a note of a diagnostic. */
function hasRefusedWrite({ stderr, diagnostics }: CheckOutput): boolean {
  const notes = diagnostics.flatMap(({ report }) => report?.notes ?? []);
  const texts = [stderr, ...[...diagnostics, ...notes].map(({ message }) => message)];
  return texts.some((text) => text.includes(REFUSED_WRITE_TEXT));
}

async function checkWithOverlay(
  system: System,
  options: CheckOptions,
  unsavedFiles: readonly UnsavedFile[],
  { isProjectReadOnly }: { isProjectReadOnly: boolean },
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
    isProjectReadOnly,
  });
  const output = await runCargoCheck(system, options, overlayEnvironment);
  if (!(await needsIndexUpdate(system, output.stderr))) return output;
  await updateRegistryIndex(system, options, overlayEnvironment);
  return runCargoCheck(system, options, overlayEnvironment);
}

/** A build script or macro that changes the project's files runs only as saved, on saved data. */
async function checkWithoutUnsavedWrites(
  system: System,
  options: CheckOptions,
  unsavedFiles: readonly UnsavedFile[],
): Promise<CheckOutput> {
  const inputPaths = await findCompileTimeInputs(system, options, unsavedFiles);
  options.onCompileTimeInputs?.(inputPaths);
  const isProjectReadOnly = inputPaths.length > 0;
  const output = await checkWithOverlay(system, options, unsavedFiles, { isProjectReadOnly });
  if (!isProjectReadOnly || !hasRefusedWrite(output)) return output;

  const otherFiles = unsavedFiles.filter(({ path }) => !inputPaths.includes(path));
  const savedInputOutput = await checkWithOverlay(system, options, otherFiles, {
    isProjectReadOnly: false,
  });
  const inputUris = new Set(inputPaths.map(convertPathToUri));
  const diagnostics = [
    ...output.diagnostics.filter(({ fileUri }) => inputUris.has(fileUri)),
    ...savedInputOutput.diagnostics.filter(({ fileUri }) => !inputUris.has(fileUri)),
  ];
  return { ...savedInputOutput, diagnostics };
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
  const { exitCode, diagnostics, hasOmittedError, stderr } = await checkWithoutUnsavedWrites(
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
  const hasError = hasOmittedError || problems.some(({ severity }) => severity === 'error');
  if (exitCode !== 0 && !hasError) {
    const lastLine = stderr.trimEnd().split('\n').at(-1) ?? '';
    throw new UserError(describeProcessExit('cargo', exitCode, lastLine));
  }
  return problems;
}
