import { createByteLimitError } from '@/lib/archive/importRules';
import type { TransferContext } from '@/lib/model/transfer';

import type { ProcessRunner } from '../process/ProcessRunner';
import { measureDiskUsage } from '../storage/measureDiskUsage';
import { getExcludeArgs, runBsdtar } from './runBsdtar';
import { scanArchive } from './scanArchive';

const EXTRACT_ARGS = [
  '--no-same-owner',
  '--no-same-permissions',
  // A zip's times have no zone, and a time in the future makes cargo rebuild on every run.
  '--modification-time',
  // Without a passphrase, bsdtar prompts for that of an encrypted zip.
  '--passphrase=none',
];

interface Extraction {
  archivePath: string;
  /** An empty directory, which the caller deletes after a failure. */
  outputDirectory: string;
  maxByteCount: number;
}

/** Unpacks one project, and resolves to its directory, at or below `outputDirectory`. */
export async function extractArchive(
  processRunner: ProcessRunner,
  { archivePath, outputDirectory: cwd, maxByteCount }: Extraction,
  context: TransferContext,
): Promise<string> {
  const { abortSignal, onProgress } = context;
  const plan = await scanArchive(processRunner, archivePath, maxByteCount, context);
  const excludeArgs = getExcludeArgs(plan.excludedPaths);
  if (plan.hasAppleDoubleFiles) excludeArgs.push('--exclude=._*');

  /** The listing of a zip without a central directory has no sizes, so the output is measured. */
  async function checkOutputSize(): Promise<void> {
    const byteCount = await measureDiskUsage(processRunner, cwd, [cwd]);
    if (byteCount > maxByteCount) throw createByteLimitError(maxByteCount);
    onProgress({ label: 'Unpacking', fraction: Math.min(1, byteCount / plan.diskUsageBytes) });
  }

  await runBsdtar(processRunner, {
    args: [...EXTRACT_ARGS, ...excludeArgs, '-xf', archivePath],
    cwd,
    abortSignal,
    failureSummary: 'The archive could not be unpacked.',
    onPoll: checkOutputSize,
  });
  if (plan.needsPermissions) {
    await processRunner.runCommand({ program: 'chmod', args: ['-R', 'u+rwX', '.'], cwd });
  }
  return plan.rootPath === '' ? cwd : `${cwd}/${plan.rootPath}`;
}
