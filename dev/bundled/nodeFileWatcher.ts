import { on } from 'node:events';
import { existsSync, watch } from 'node:fs';
import { dirname } from 'node:path';

import type { ToolchainModule } from '@modules/toolchain/src/ToolchainModule';

/** FileWatcher.kt on Node. */
export function createNodeFileWatcher(): Pick<ToolchainModule, 'waitForFile' | 'cancelFileWait'> {
  let abortController = new AbortController();
  return {
    async waitForFile(path) {
      abortController = new AbortController();
      const watcher = watch(dirname(path), { persistent: false });
      const changes = on(watcher, 'change', { signal: abortController.signal });
      try {
        while (!existsSync(path)) await changes.next();
      } finally {
        watcher.close();
      }
    },
    cancelFileWait() {
      abortController.abort();
      return Promise.resolve();
    },
  };
}
