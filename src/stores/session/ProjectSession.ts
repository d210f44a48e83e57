import { debounce, noop, once } from 'es-toolkit';

import { describeAnalyzedProject } from '@/api/lsp/AnalyzedProject';
import type { BuildConfiguration } from '@/lib/cargo/BuildConfiguration';
import { CARGO_MANIFEST_NAME } from '@/lib/cargo/projectLayout';
import { createDisposableStore, type Disposable } from '@/lib/DisposableStore';
import type { Project } from '@/lib/model/project';
import { getBaseName } from '@/lib/paths';

import { trackChangedLines } from '../git/trackChangedLines';
import { trackConflicts } from '../git/trackConflicts';
import { buildAfterDownload } from './buildAfterDownload';
import { buildAfterSave } from './buildAfterSave';
import { followBuildConfiguration } from './followBuildConfiguration';
import { restoreImportedModes } from './restoreImportedModes';
import type { SessionContext } from './SessionContext';

/** A terminal command can change the visible file long after the user has left the terminal. */
const DISK_POLL_INTERVAL_MS = 2_000;

/** Saving several files, or a rename, causes one `git status`. */
const GIT_REFRESH_DELAY_MS = 300;

export interface VisibleScreen {
  isEditor: boolean;
}

/**
 * The background work of the open project. Runs, terminals and downloads are not part of it: the
 * user starts them, and they continue while another project is open.
 */
export interface ProjectSession {
  handleScreenChange: (screen: VisibleScreen) => void;
  /** Resolves when every process of the session has exited. */
  closeSession: () => Promise<void>;
}

function watchGitStatus({ git, openFiles, conflicts }: SessionContext): Disposable {
  const { refreshStatus, clearStatus } = git.getState();
  const scheduleRefresh = debounce(() => void refreshStatus(), GIT_REFRESH_DELAY_MS);
  return createDisposableStore(
    clearStatus,
    scheduleRefresh.cancel,
    trackChangedLines(git, openFiles),
    trackConflicts({ git, openFiles, conflicts }),
    openFiles.getState().onDiskChange(scheduleRefresh),
    openFiles.getState().onFileEvent(({ type }) => {
      if (type === 'saved') scheduleRefresh();
    }),
  ).disposeAsync;
}

function watchNotices({ notices, openFiles }: SessionContext): Disposable {
  const { refreshNotices, clearNotices } = notices.getState();
  void refreshNotices();
  return createDisposableStore(
    clearNotices,
    openFiles.getState().onDiskChange(() => void refreshNotices()),
  ).disposeAsync;
}

function watchProjectKind({ projects, openFiles }: SessionContext, project: Project): Disposable {
  // The next build detects the kind again, and reports a failure.
  const refreshKind = (): void =>
    void projects.getState().refreshProjectKind(project.id).catch(noop);
  return createDisposableStore(
    openFiles.getState().onDiskChange(refreshKind),
    openFiles.getState().onFileEvent(({ type, file }) => {
      if (type === 'saved' && getBaseName(file.path) === CARGO_MANIFEST_NAME) refreshKind();
    }),
  ).disposeAsync;
}

/** A change of the project's directory, compile target or trust needs a new session. */
export function openSession(context: SessionContext, project: Project): ProjectSession {
  const { system, openFiles, languageServer, diagnostics, completion, git } = context;
  const { checkActiveFile, checkDiskChanges } = openFiles.getState();
  const disposables = createDisposableStore(
    () => clearInterval(diskPollTimer),
    context.trace.getState().closeTrace,
  );
  let diskPollTimer: ReturnType<typeof setInterval> | undefined;

  function analyzeProject(configuration: BuildConfiguration): Disposable {
    const analyzedProject = describeAnalyzedProject(system.directories, project, configuration);
    return createDisposableStore(
      languageServer.getState().serveProject(analyzedProject),
      diagnostics.getState().trackProblems(analyzedProject),
      completion.getState().countProjectUses(analyzedProject.projectDirectory),
      context.ownership.getState().trackProject(analyzedProject),
    ).disposeAsync;
  }

  // The server takes hundreds of megabytes, so it waits until the editor shows the project.
  const startAnalysis = once(() => {
    disposables.add(followBuildConfiguration(context, project, analyzeProject));
  });

  function handleScreenChange({ isEditor }: VisibleScreen): void {
    clearInterval(diskPollTimer);
    if (isEditor) {
      void checkDiskChanges();
      diskPollTimer = setInterval(() => void checkActiveFile(), DISK_POLL_INTERVAL_MS);
    }
    // cargo, git and rust-analyzer can all run the project's own code.
    if (!project.isTrusted) return;
    // The previous screen may have been the terminal, which can change anything.
    void git.getState().refreshStatus();
    if (isEditor) startAnalysis();
  }

  disposables.add(watchNotices(context), watchProjectKind(context, project));
  if (project.isTrusted) {
    disposables.add(context.apiDocs.getState().trackProject(project));
    void restoreImportedModes(context, project);
    disposables.add(
      watchGitStatus(context),
      buildAfterSave(context, project.id),
      buildAfterDownload(context, project),
    );
  }
  return { handleScreenChange, closeSession: disposables.disposeAsync };
}
