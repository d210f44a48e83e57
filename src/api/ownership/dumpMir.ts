import { noop } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import type { Diagnostic } from '@/lib/model/diagnostic';
import { DUMP_SCRIPT, UNIT_KINDS } from '@/lib/ownership/dumpScript';
import { getRelativePath } from '@/lib/paths';
import type { FileSystemService } from '@/services/FileSystemService';

import type { CargoLease } from '../cargo/CargoRequest';
import { installScripts } from '../files/installScripts';
import { listOptionalDirectory } from '../files/listOptionalDirectory';
import { readOptionalText } from '../files/readOptionalText';
import type { AnalyzedProject } from '../lsp/AnalyzedProject';
import { checkProject, type UnsavedFile } from '../lsp/check/checkProject';
import { createCheckWatchdog } from '../lsp/check/CheckWatchdog';
import type { System } from '../System';
import { runInStagingDirectory } from '../workspace/staging';

/** Dumps are parsed on the JavaScript thread. A function takes about 5 KB per line. */
const MAX_TOTAL_DUMP_BYTES = 8 * 1024 * 1024;

export interface DumpRequest {
  project: AnalyzedProject;
  lease: CargoLease;
  /** The compiler reads this text, whether or not it is saved. */
  file: UnsavedFile;
  otherUnsavedFiles: readonly UnsavedFile[];
}

interface DumpTarget {
  functionNames: readonly string[];
  /** A 1-based line of the function in `file`. */
  lineNumber: number;
}

async function listPaths(fileSystem: FileSystemService, directory: string): Promise<string[]> {
  return (await listOptionalDirectory(fileSystem, directory)).map(
    ({ name }) => `${directory}/${name}`,
  );
}

/**
 * True for one of the functions or a closure in it, whereas rustc's filter matches any part of a
 * path. A dump is named like `shop.cart-{impl#0}-add-{closure#0}.-------.nll.0.mir`.
 */
function isDumpOf(path: string, functionNames: readonly string[]): boolean {
  const itemPath = /\/[^/.]+\.([^/.]+)\.[^/]*mir$/.exec(path)?.[1] ?? '';
  const segments = itemPath.split('-').filter((segment) => !segment.startsWith('{closure#'));
  return functionNames.includes(segments.at(-1)?.replace(/^r#|#\d+$/g, '') ?? '');
}

async function readDumps(
  fileSystem: FileSystemService,
  directory: string,
  functionNames: readonly string[],
): Promise<string[]> {
  const paths: string[] = [];
  for (const unitKind of UNIT_KINDS) {
    for (const unitDirectory of await listPaths(fileSystem, `${directory}/${unitKind}`)) {
      paths.push(...(await listPaths(fileSystem, unitDirectory)));
    }
  }
  const dumps: string[] = [];
  let remainingBytes = MAX_TOTAL_DUMP_BYTES;
  for (const path of paths.filter((candidate) => isDumpOf(candidate, functionNames))) {
    const dump = await readOptionalText(fileSystem, path, remainingBytes);
    if (dump === null) throw new UserError('This function is too large to show its ownership.');
    remainingBytes -= dump.length;
    dumps.push(dump);
  }
  return dumps;
}

/** Runs the project's check, and collects the borrow checker's dumps of the named functions. */
export async function dumpMir(
  system: System,
  { project, lease, file, otherUnsavedFiles }: DumpRequest,
  { functionNames, lineNumber }: DumpTarget,
): Promise<{ dumps: string[]; diagnostics: Diagnostic[] }> {
  const scriptDirectory = await installScripts(system, { 'dump-mir': DUMP_SCRIPT });
  const executablePath = `${scriptDirectory}/dump-mir`;
  const relativePath = getRelativePath(project.projectDirectory, file.path);
  return runInStagingDirectory(system, async (directory) => {
    const options = {
      project,
      jobCount: lease.jobCount,
      abortSignal: lease.abortSignal,
      watchdog: createCheckWatchdog(),
      onStallChange: noop,
      rustcWrapper: {
        executablePath,
        recompiledPath: file.path,
        env: {
          // The variable takes precedence over cargo's configuration.
          ...('RUSTC_WRAPPER' in project.configuration.env && { RUSTC_WRAPPER: executablePath }),
          PEACRAB_MIR_DIRECTORY: directory,
          PEACRAB_MIR_FILTER: functionNames.map((name) => `${name} & nll`).join(' | '),
          PEACRAB_MIR_LOCATION: ` at ${relativePath}:${lineNumber}:`,
        },
      },
    };
    const diagnostics = await checkProject(system, options, [file, ...otherUnsavedFiles]);
    return { diagnostics, dumps: await readDumps(system.fileSystem, directory, functionNames) };
  });
}
