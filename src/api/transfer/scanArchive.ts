import { parseArchiveEntry } from '@/lib/archive/archiveEntry';
import { createArchiveScanner, type ExtractionPlan } from '@/lib/archive/ArchiveScanner';
import type { TransferContext } from '@/lib/model/transfer';
import { getParentDirectory } from '@/lib/paths';

import type { ProcessRunner } from '../process/ProcessRunner';
import { runBsdtar } from './runBsdtar';

/** Rejects with a `UserError` unless the archive can be imported. It writes nothing. */
export async function scanArchive(
  processRunner: ProcessRunner,
  archivePath: string,
  maxByteCount: number,
  { abortSignal, onProgress }: TransferContext,
): Promise<ExtractionPlan> {
  onProgress({ label: 'Checking the archive', fraction: null });
  const scanner = createArchiveScanner(maxByteCount);
  await runBsdtar(processRunner, {
    args: ['--numeric-owner', '-tvf', archivePath],
    cwd: getParentDirectory(archivePath),
    abortSignal,
    failureSummary: 'This file is damaged, or is not a .zip, .tar.gz or .crate archive.',
    onStdoutLine: (line) => scanner.addEntry(parseArchiveEntry(line)),
  });
  return scanner.createPlan();
}
