import { createEmitter } from '@/lib/emitter';
import { SIGKILL_EXIT_CODE } from '@/lib/process/exitCodes';
import type { PackagingService, PreviewRequest, PreviewService } from '@/services/PackagingService';

import { createPosixError } from '../posixError';

/** A computer cannot load an Android library, so this preview stays open and shows nothing. */
interface SimulatedPreview extends PreviewService {
  /** The request of the open preview. */
  getPreviewRequest: () => PreviewRequest | undefined;
  /** Ends the open preview as its program would, after printing `output`. */
  exitPreview: (exitCode: number, output?: string) => void;
}

export type StandInPackagingService = PackagingService & SimulatedPreview;

export function createSimulatedPreview(): SimulatedPreview {
  const outputEmitter = createEmitter<string>();
  let openPreview: { request: PreviewRequest; reportExit: (exitCode: number) => void } | undefined;

  function exitPreview(exitCode: number, output?: string): void {
    if (output !== undefined) outputEmitter.emitEvent(output);
    openPreview?.reportExit(exitCode);
    openPreview = undefined;
  }

  return {
    runPreview(request) {
      return new Promise((resolve) => {
        if (openPreview !== undefined) throw createPosixError('EBUSY', request.libraryPath);
        openPreview = { request, reportExit: resolve };
        outputEmitter.emitEvent(
          'Only a phone shows the preview. For a window on this computer, type `cargo run` in the Terminal.\n',
        );
      });
    },
    stopPreview: () => exitPreview(SIGKILL_EXIT_CODE),
    onPreviewOutput: outputEmitter.subscribe,
    getPreviewRequest: () => openPreview?.request,
    exitPreview,
  };
}
