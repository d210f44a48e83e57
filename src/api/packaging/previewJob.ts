import type { RunConfiguration } from '@/lib/cargo/runConfiguration';
import { hasErrorCode, UserError } from '@/lib/errors';
import { describePreviewExit } from '@/lib/gui/previewExit';
import type { PackagingService } from '@/services/PackagingService';

import type { BuildContext, BuildJob } from '../build/BuildJob';
import { compileAndroidLibrary } from './compileAndroidLibrary';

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
  libraryPath: string,
): Promise<number> {
  const unsubscribe = packaging.onPreviewOutput(context.writeOutput);
  const stopPreview = (): void => packaging.stopPreview();
  context.abortSignal.addEventListener('abort', stopPreview);
  try {
    return await packaging.runPreview(libraryPath);
  } catch (error) {
    throw explainStartFailure(error);
  } finally {
    context.abortSignal.removeEventListener('abort', stopPreview);
    unsubscribe();
  }
}

/** What Run does for a GUI project. The run lasts until the preview closes. */
export function createPreviewJob(
  packaging: PackagingService,
  configuration: RunConfiguration,
): BuildJob {
  async function runJob(context: BuildContext): Promise<void> {
    const libraryPath = await compileAndroidLibrary(packaging, context, configuration);
    context.startStep('Opening the preview');
    context.reportProgramStart('Previewing');
    const exitCode = await streamPreview(packaging, context, libraryPath);
    if (exitCode !== 0) throw new UserError(describePreviewExit(exitCode));
  }
  return { command: `preview (${configuration.profile})`, runJob };
}
