import { createEmitter } from '@/lib/emitter';
import type { PackagingService, PreviewService } from '@/services/PackagingService';

import { createPosixError } from '../posixError';

const SIGKILL_EXIT_CODE = 137;

/** A computer cannot load an Android library, so this preview stays open and shows nothing. */
interface SimulatedPreview extends PreviewService {
  /** The library of the open preview. */
  getPreviewLibraryPath: () => string | undefined;
  /** Ends the open preview as its program would, after printing `output`. */
  exitPreview: (exitCode: number, output?: string) => void;
}

export type StandInPackagingService = PackagingService & SimulatedPreview;

export function createSimulatedPreview(): SimulatedPreview {
  const outputEmitter = createEmitter<string>();
  let openPreview: { libraryPath: string; reportExit: (exitCode: number) => void } | undefined;

  function exitPreview(exitCode: number, output?: string): void {
    if (output !== undefined) outputEmitter.emitEvent(output);
    openPreview?.reportExit(exitCode);
    openPreview = undefined;
  }

  return {
    runPreview(libraryPath) {
      return new Promise((resolve) => {
        if (openPreview !== undefined) throw createPosixError('EBUSY', libraryPath);
        openPreview = { libraryPath, reportExit: resolve };
        outputEmitter.emitEvent(
          'Only a phone shows the preview. For a window on this computer, type `cargo run` in the Terminal.\n',
        );
      });
    },
    stopPreview: () => exitPreview(SIGKILL_EXIT_CODE),
    onPreviewOutput: outputEmitter.subscribe,
    getPreviewLibraryPath: () => openPreview?.libraryPath,
    exitPreview,
  };
}
