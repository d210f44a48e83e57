import { createEmitter } from '@/lib/emitter';
import { LOGCAT_ARGS, parseLogcatLine } from '@/lib/gui/logcat';
import { getExitCode, PANIC_EXIT_CODE } from '@/lib/gui/previewExit';
import { createUtf8LineDecoder } from '@/lib/utf8';
import type { PreviewModule } from '@modules/toolchain/src/PreviewModule';

import type { PreviewService } from '../PackagingService';

export function createAndroidPreviewService(native: PreviewModule): PreviewService {
  const outputEmitter = createEmitter<string>();
  let openPreview: { isStopRequested: boolean } | undefined;

  async function forwardLog(): Promise<{ hasPanicked: boolean }> {
    const decodeLines = createUtf8LineDecoder();
    let hasPanicked = false;
    for (let chunk = await native.readLog(); chunk !== null; chunk = await native.readLog()) {
      const entries = decodeLines(chunk)
        .map(parseLogcatLine)
        .filter((entry) => entry !== null);
      hasPanicked ||= entries.some((entry) => entry.isPanic);
      outputEmitter.emitEvent(entries.map((entry) => `${entry.message}\n`).join(''));
    }
    return { hasPanicked };
  }

  return {
    async runPreview({ libraryPath, assetArchivePath, orientationCode }) {
      if (openPreview !== undefined) {
        throw Object.assign(new Error(`A preview is already open: libraryPath=${libraryPath}`), {
          code: 'EBUSY',
        });
      }
      const preview = { isStopRequested: false };
      openPreview = preview;
      try {
        await native.startPreview(libraryPath, assetArchivePath, orientationCode, LOGCAT_ARGS);
        // `stopPreview` may have been called during the start, before the process existed.
        if (preview.isStopRequested) native.killPreview();
        const { hasPanicked } = await forwardLog();
        if (hasPanicked) return PANIC_EXIT_CODE;
        const exitInfo = await native.getExitInfo();
        return exitInfo === null ? 0 : getExitCode(exitInfo);
      } finally {
        openPreview = undefined;
      }
    },
    stopPreview() {
      if (openPreview === undefined) return;
      openPreview.isStopRequested = true;
      native.killPreview();
    },
    onPreviewOutput: outputEmitter.subscribe,
  };
}
