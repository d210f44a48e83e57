import type { RunConfiguration } from '@/lib/cargo/runConfiguration';
import { hasErrorCode, UserError } from '@/lib/errors';
import { ORIENTATION_CODES } from '@/lib/gui/orientation';
import { describePreviewExit } from '@/lib/gui/previewExit';
import type { PackagingService, PreviewRequest } from '@/services/PackagingService';

import type { BuildContext, BuildJob } from '../build/BuildJob';
import type { System } from '../System';
import { runInStagingDirectory } from '../workspace/staging';
import { readAndroidPackage } from './AndroidPackage';
import { writeAssetArchive } from './apkWriter';
import { compileAndroidLibrary } from './compileAndroidLibrary';
import { listAssets } from './listAssets';

function explainStartFailure(error: unknown): unknown {
  if (hasErrorCode(error, 'EBUSY')) {
    return new UserError('Another preview is open. Close it, then tap Run again.');
  }
  if (hasErrorCode(error, 'ETIMEDOUT')) {
    return new UserError(
      'Android opens the preview only while Peacrab is on screen. Tap Run again.',
    );
  }
  return error;
}

async function streamPreview(
  packaging: PackagingService,
  context: BuildContext,
  request: PreviewRequest,
): Promise<number> {
  const unsubscribe = packaging.onPreviewOutput(context.writeOutput);
  const stopPreview = (): void => packaging.stopPreview();
  context.abortSignal.addEventListener('abort', stopPreview);
  try {
    return await packaging.runPreview(request);
  } catch (error) {
    throw explainStartFailure(error);
  } finally {
    context.abortSignal.removeEventListener('abort', stopPreview);
    unsubscribe();
  }
}

/** The Run job of a GUI project. The run lasts until the preview closes. */
export function createPreviewJob(
  system: Pick<System, 'directories' | 'fileSystem' | 'packaging' | 'processRunner'>,
  configuration: RunConfiguration,
): BuildJob {
  const { packaging } = system;

  async function runPreview(context: BuildContext, stagingDirectory: string): Promise<void> {
    const libraryPath = await compileAndroidLibrary(system, context, configuration);

    context.startStep('Copying the assets');
    const androidPackage = await readAndroidPackage(system, context, configuration.packageName);
    const assets = await listAssets(system, androidPackage);
    // Android cannot open a zip file that has no entry.
    const assetArchivePath = assets.length === 0 ? null : `${stagingDirectory}/assets.zip`;
    if (assetArchivePath !== null) await writeAssetArchive(packaging, assetArchivePath, assets);
    const orientationCode = ORIENTATION_CODES[androidPackage.details.orientation];

    context.startStep('Opening the preview');
    context.reportProgramStart('Previewing');
    const request = { libraryPath, assetArchivePath, orientationCode };
    const exitCode = await streamPreview(packaging, context, request);
    if (exitCode !== 0) throw new UserError(describePreviewExit(exitCode));
  }

  return {
    command: `preview (${configuration.profile})`,
    runJob: (context) =>
      runInStagingDirectory(system, (directory) => runPreview(context, directory)),
  };
}
