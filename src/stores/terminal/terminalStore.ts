import { once } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Command } from '@/api/process/ProcessRunner';
import type { System } from '@/api/System';
import { createBusySessionTask } from '@/api/terminal/BusySessionTask';
import { INITIAL_PTY_SIZE } from '@/api/terminal/PtyScreen';
import { type PtySession, startPtySession } from '@/api/terminal/PtySession';
import { prepareShellCommand } from '@/api/terminal/shellCommand';
import type { ShellStatus } from '@/api/terminal/ShellMonitor';
import { createTerminalUsageMonitor } from '@/api/terminal/TerminalUsageMonitor';
import { getProjectDirectory } from '@/lib/appDirectories';
import { createId } from '@/lib/createId';
import { UserError } from '@/lib/errors';
import type { Project } from '@/lib/model/project';
import { createSerialQueue } from '@/lib/serialQueue';
import type { PtySize } from '@/services/ProcessService';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { ProjectsStore } from '../projects/ProjectsState';

/** Android kills child processes beyond 32 on the whole device, and builds need most of those. */
const MAX_SESSION_COUNT = 5;

type SessionCommand = Omit<Command, 'cwd'>;

interface SessionRequest {
  project: Project | undefined;
  command?: SessionCommand;
  input?: string;
}

export interface TerminalSession extends ShellStatus {
  id: string;
  projectId?: string;
  state: 'running' | 'exited';
  /** Its emulator holds the scrollback. */
  pty: PtySession;
}

interface TerminalState {
  sessions: readonly TerminalSession[];
  activeSessionId: string | null;
  /**
   * Starts `command`, or else a shell, in the project's directory or in the workspace.
   * Resolves to false when the user declines to trust the project, or after showing an error.
   */
  startSession: (project: Project | undefined, command?: SessionCommand) => Promise<boolean>;
  /** As `startSession`, and types `input` at the first prompt without running it. */
  startShellWithInput: (project: Project | undefined, input: string) => Promise<boolean>;
  selectSession: (sessionId: string) => void;
  closeSession: (sessionId: string) => void;
  /** Resolves when their processes have exited. */
  closeProjectSessions: (projectId: string) => Promise<void>;
  /** Asks first when a command is running or suspended. */
  requestCloseSession: (session: TerminalSession) => Promise<void>;
  resizeSessions: (size: PtySize) => void;
  dispose: () => void;
}

export type TerminalStore = StoreApi<TerminalState>;

interface TerminalDependencies {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
}

export function selectActiveSession(state: TerminalState): TerminalSession | undefined {
  return state.sessions.find((session) => session.id === state.activeSessionId);
}

/** Whether closing the session would end more than an idle shell. */
export function hasUnfinishedCommand({ isBusy, hasSuspendedJob }: ShellStatus): boolean {
  return isBusy || hasSuspendedJob;
}

export function createTerminalStore({
  system,
  feedback,
  projects,
}: TerminalDependencies): TerminalStore {
  const enqueueStart = createSerialQueue();
  let size = INITIAL_PTY_SIZE;

  const store = createStore<TerminalState>()((set, get) => {
    function updateSession(sessionId: string, changes: Partial<TerminalSession>): void {
      const sessions = get().sessions.map((session) =>
        session.id === sessionId ? { ...session, ...changes } : session,
      );
      set({ sessions });
    }

    function freeSessionSlot(): void {
      if (get().sessions.length < MAX_SESSION_COUNT) return;
      const exitedSession = get().sessions.find((session) => session.state === 'exited');
      if (exitedSession === undefined) {
        throw new UserError(`${MAX_SESSION_COUNT} sessions is the limit. Close one first.`);
      }
      get().closeSession(exitedSession.id);
    }

    async function addSession({ project, command, input }: SessionRequest): Promise<void> {
      freeSessionSlot();
      const { directories } = system;
      const id = createId();
      const cwd = project ? getProjectDirectory(directories, project) : directories.workspace;
      const fullCommand = { ...(command ?? (await prepareShellCommand(system))), cwd };
      // Before its prompt, the shell would echo the input twice, or `.bashrc` could read it.
      const typeInput = once((): void => {
        if (input !== undefined) pty.pasteText(input);
      });
      const pty = await startPtySession(system, fullCommand, size, (status) => {
        updateSession(id, status);
        if (!status.isBusy) typeInput();
      });
      // The view can have been measured while the process was starting.
      pty.resizeScreen(size);
      const isBusy = command !== undefined;
      const session: TerminalSession = {
        id,
        projectId: project?.id,
        cwd,
        state: 'running',
        isBusy,
        hasSuspendedJob: false,
        pty,
      };
      set({ sessions: [...get().sessions, session], activeSessionId: id });
      void pty.exitCode.then(() =>
        updateSession(id, { state: 'exited', isBusy: false, hasSuspendedJob: false }),
      );
    }

    async function requestSession(request: SessionRequest): Promise<boolean> {
      const { project } = request;
      try {
        if (project && !(await projects.getState().requestTrust(project.id))) return false;
        await enqueueStart(() => addSession(request));
        return true;
      } catch (error) {
        feedback.getState().reportError('Cannot start a session', error);
        return false;
      }
    }

    return {
      sessions: [],
      activeSessionId: null,

      startSession: (project, command) => requestSession({ project, command }),
      startShellWithInput: (project, input) => requestSession({ project, input }),

      selectSession: (activeSessionId) => set({ activeSessionId }),

      closeSession(sessionId) {
        const { sessions, activeSessionId } = get();
        sessions.find((session) => session.id === sessionId)?.pty.dispose();
        const remainingSessions = sessions.filter((session) => session.id !== sessionId);
        const lastSessionId = remainingSessions.at(-1)?.id ?? null;
        set({
          sessions: remainingSessions,
          activeSessionId: activeSessionId === sessionId ? lastSessionId : activeSessionId,
        });
      },

      async closeProjectSessions(projectId) {
        const sessions = get().sessions.filter((session) => session.projectId === projectId);
        for (const { id } of sessions) get().closeSession(id);
        await Promise.all(sessions.map(({ pty }) => pty.exitCode));
      },

      async requestCloseSession(session) {
        const isConfirmed =
          !hasUnfinishedCommand(session) ||
          (await feedback.getState().requestConfirmation({
            title: 'Close this session?',
            message: `A command is ${session.isBusy ? 'still running' : 'suspended'} in it, and will be ended.`,
            confirmLabel: 'End and close',
            isDestructive: true,
          }));
        if (isConfirmed) get().closeSession(session.id);
      },

      resizeSessions(newSize) {
        size = newSize;
        for (const { pty } of get().sessions) pty.resizeScreen(size);
      },

      dispose() {
        for (const { id } of get().sessions) get().closeSession(id);
      },
    };
  });

  const busySessionTask = createBusySessionTask(system.foregroundTasks);
  store.subscribe(({ sessions }) => {
    busySessionTask.setBusySessions(sessions.filter(({ isBusy }) => isBusy).map(({ pty }) => pty));
  });

  const usageMonitor = createTerminalUsageMonitor(system);
  store.subscribe(({ sessions }) => {
    const runningSessions = sessions.filter(({ state }) => state === 'running');
    usageMonitor.setSessions(runningSessions.map(({ pty, isBusy }) => ({ pid: pty.pid, isBusy })));
  });

  return store;
}
