import { parseArchiveEntry } from '@/lib/archive/archiveEntry';
import { createArchiveScanner, type ExtractionPlan } from '@/lib/archive/ArchiveScanner';
import type { ImportLimits } from '@/lib/archive/importRules';
import type { TaskContext } from '@/lib/model/cancellableTask';
import { getParentDirectory } from '@/lib/paths';

import type { ProcessRunner } from '../process/ProcessRunner';
import { runBsdtar } from './runBsdtar';

/** A second `-v` ends the listing with a line such as `Archive Format: ZIP 2.0 (deflation), …`. */
const FORMAT_LINE_PREFIX = 'Archive Format: ';

/** Rejects with a `UserError` unless the archive can be imported. It writes nothing. */
export async function scanArchive(
  processRunner: ProcessRunner,
  archivePath: string,
  limits: ImportLimits,
  { abortSignal, onProgress }: TaskContext,
): Promise<ExtractionPlan> {
  onProgress({ label: 'Checking the archive', fraction: null });
  const scanner = createArchiveScanner(limits);
  const format = { isZip: false };

  function handleLine(line: string): void {
    if (line.startsWith(FORMAT_LINE_PREFIX)) format.isZip = line.includes('ZIP');
    else scanner.addEntry(parseArchiveEntry(line));
  }

  await runBsdtar(processRunner, {
    args: ['--numeric-owner', '-v', '-tvf', archivePath],
    cwd: getParentDirectory(archivePath),
    abortSignal,
    failureSummary: 'This file is damaged, or is not a .zip, .tar.gz or .crate archive.',
    onStdoutLine: handleLine,
  });
  const plan = scanner.createPlan();
  // In a zip, macOS keeps its attributes under `__MACOSX`, so any other `._` file is the user's own.
  return format.isZip ? { ...plan, hasAppleDoubleFiles: false } : plan;
}
