import { listObsoleteCachePaths } from '@/api/lsp/check/listObsoleteCachePaths';
import { createSystem, type System } from '@/api/System';
import { listStagingPaths } from '@/api/workspace/staging';
import type { SystemServices } from '@/services/Services';

import { type AppStores, createAppStores } from './createAppStores';

/** The whole app without its screens. It outlives the Android activity. */
export interface AppRuntime {
  system: System;
  stores: AppStores;
  /** Ends every timer and child process without saving anything, as the death of the app does. */
  dispose: () => Promise<void>;
}

/** A store that holds timers or service subscriptions releases them in a `dispose` action. */
function hasDisposeAction(state: object): state is { dispose: () => unknown } {
  return 'dispose' in state;
}

export async function startApp(services: SystemServices): Promise<AppRuntime> {
  const system = await createSystem(services);
  const stalePaths = [
    ...(await listStagingPaths(system)),
    ...(await listObsoleteCachePaths(system)),
  ];
  const stores = await createAppStores(system);

  // An interrupted clone can be large, so the first screen does not wait for its deletion.
  Promise.all(stalePaths.map((path) => system.fileSystem.deletePath(path))).catch(
    (error: unknown) => {
      stores.feedback.getState().reportError('Cannot remove temporary files', error);
    },
  );

  async function dispose(): Promise<void> {
    for (const store of Object.values({ ...stores }).reverse()) {
      const state: object = store.getState();
      if (hasDisposeAction(state)) await state.dispose();
    }
    system.cargoScheduler.dispose();
    system.foregroundTasks.dispose();
    await system.processRunner.dispose();
  }

  return { system, stores, dispose };
}
