import { attempt } from 'es-toolkit';

import { DuplicateNameError, type ExtractionPlan } from '@/lib/archive/ArchiveScanner';
import { createByteLimitError, type ImportLimits } from '@/lib/archive/importRules';
import { unmarkDecomposedNames } from '@/lib/archive/unmarkDecomposedNames';
import type { TaskContext } from '@/lib/model/cancellableTask';

import { measureDiskUsage } from '../storage/measureDiskUsage';
import type { System } from '../System';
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

/** A zip is rewritten in memory. Android's heap limit for an app can be as low as 192 MB. */
const MAX_REWRITTEN_ZIP_BYTES = 64 * 1024 ** 2;

type ExtractionSystem = Pick<System, 'fileSystem' | 'processRunner'>;

export interface StagedImport extends Pick<ExtractionPlan, 'skippedFileCount'> {
  directory: string;
}

interface Extraction {
  /** The app's own copy, which can be rewritten. */
  archivePath: string;
  /** An empty directory, which the caller deletes after a failure. */
  outputDirectory: string;
  limits: ImportLimits;
}

/** When a zip has a name both in NFC and in NFD, this rewrites it so that bsdtar keeps both. */
async function planExtraction(
  { fileSystem, processRunner }: ExtractionSystem,
  { archivePath, limits }: Extraction,
  context: TaskContext,
): Promise<ExtractionPlan> {
  try {
    return await scanArchive(processRunner, archivePath, limits, context);
  } catch (error) {
    if (!(error instanceof DuplicateNameError)) throw error;
    const fileInfo = await fileSystem.getFileInfo(archivePath);
    if (fileInfo === null || fileInfo.sizeBytes > MAX_REWRITTEN_ZIP_BYTES) throw error;
    const bytes = await fileSystem.readFile(archivePath);
    const [formatError] = attempt(() => unmarkDecomposedNames(bytes));
    if (formatError !== null) throw error;
    await fileSystem.writeFileAtomically(archivePath, bytes);
    return scanArchive(processRunner, archivePath, limits, context);
  }
}

/** Unpacks one project, and resolves to its directory, at or below `outputDirectory`. */
export async function extractArchive(
  system: ExtractionSystem,
  extraction: Extraction,
  context: TaskContext,
): Promise<StagedImport> {
  const { abortSignal, onProgress } = context;
  const { processRunner } = system;
  const { archivePath, outputDirectory: cwd, limits } = extraction;
  const plan = await planExtraction(system, extraction, context);
  const excludeArgs = getExcludeArgs(plan.excludedPaths);
  if (plan.hasAppleDoubleFiles) excludeArgs.push('--exclude=._*');

  /** The listing of a zip without a central directory has no sizes, so the output is measured. */
  async function checkOutputSize(): Promise<void> {
    const byteCount = await measureDiskUsage(processRunner, cwd, [cwd]);
    if (byteCount > limits.maxByteCount) throw createByteLimitError(limits);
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
  const directory = plan.rootPath === '' ? cwd : `${cwd}/${plan.rootPath}`;
  return { directory, skippedFileCount: plan.skippedFileCount };
}
