import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getCompileTarget } from '@/lib/cargo/BuildConfiguration';
import type { Project } from '@/lib/model/project';

import { type ProjectReleaser, selectActiveProject } from '../projects/ProjectsState';
import { openSession, type ProjectSession, type VisibleScreen } from './ProjectSession';
import type { SessionContext } from './SessionContext';

interface SessionState {
  /** Call it after each navigation. */
  reportScreenChange: (screen: VisibleScreen) => void;
  reportForegroundChange: (isForeground: boolean) => void;
  releaseProject: ProjectReleaser;
  dispose: () => Promise<unknown>;
}

export type SessionStore = StoreApi<SessionState>;

function getSessionKey(project: Project | undefined): unknown[] | undefined {
  return project && [project.id, project.rootPath, project.isTrusted, getCompileTarget(project)];
}

/** Keeps one session open, for the active project. */
export function createSessionStore(context: SessionContext): SessionStore {
  const { projects, openFiles, terminal, dependencies, builds, gitOperations } = context;
  let sessionProject: Project | undefined;
  let session: ProjectSession | undefined;
  let visibleScreen: VisibleScreen | undefined;
  let previousSessionsClosed: Promise<unknown> = Promise.resolve();

  function switchSession(project: Project | undefined): void {
    if (isEqual(getSessionKey(project), getSessionKey(sessionProject))) return;
    sessionProject = project;
    const sessionClosed = session?.closeSession();
    previousSessionsClosed = previousSessionsClosed.then(() => sessionClosed);
    session = project && openSession(context, project);
    if (visibleScreen !== undefined) session?.handleScreenChange(visibleScreen);
  }

  switchSession(selectActiveProject(projects.getState()));
  const unsubscribe = projects.subscribe((state) => switchSession(selectActiveProject(state)));

  return createStore<SessionState>()(() => ({
    reportScreenChange(screen) {
      visibleScreen = screen;
      session?.handleScreenChange(screen);
    },
    reportForegroundChange(isForeground) {
      const { checkDiskChanges, flushSession } = openFiles.getState();
      // Android stops timers in the background, and can end the app there without notice.
      void (isForeground ? checkDiskChanges() : flushSession());
    },
    async releaseProject({ id }, reason) {
      await Promise.all([
        previousSessionsClosed,
        builds.getState().stopProjectRuns(id),
        dependencies.getState().stopOperations(id),
        gitOperations.getState().waitForOperations(),
        // A shell follows its directory through a rename, so only a delete ends it.
        reason === 'delete' && terminal.getState().closeProjectSessions(id),
      ]);
      await openFiles.getState().finishWrites();
    },
    dispose() {
      unsubscribe();
      switchSession(undefined);
      return previousSessionsClosed;
    },
  }));
}
