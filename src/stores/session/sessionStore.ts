import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDisposableStore } from '@/lib/DisposableStore';

import { buildAfterSave } from './buildAfterSave';
import type { SessionContext } from './SessionContext';

export type SessionStore = StoreApi<{ dispose: () => void }>;

export function createSessionStore(context: SessionContext): SessionStore {
  const { projects, builds, runTargets } = context;
  let session = createDisposableStore();

  function reopenSession(): void {
    const { activeProjectId } = projects.getState();
    session.dispose();
    session = createDisposableStore();
    if (activeProjectId !== null) session.add(buildAfterSave(context, activeProjectId));
  }

  reopenSession();
  const { dispose } = createDisposableStore(
    () => session.dispose(),
    projects.subscribe((state, previousState) => {
      if (state.activeProjectId !== previousState.activeProjectId) reopenSession();
    }),
    runTargets.subscribe(reopenSession),
    projects.getState().onProjectClosing(async ({ id }) => {
      if (id === projects.getState().activeProjectId) await session.disposeAsync();
      await builds.getState().stopProjectRuns(id);
    }),
  );
  return createStore(() => ({ dispose }));
}
