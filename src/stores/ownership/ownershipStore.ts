import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AnalyzedProject } from '@/api/lsp/AnalyzedProject';
import { analyzeOwnership } from '@/api/ownership/analyzeOwnership';
import type { System } from '@/api/System';
import { createDisposableStore, type Disposable } from '@/lib/DisposableStore';
import type { OpenFile } from '@/lib/documents/OpenFile';
import type { OffsetRange } from '@/lib/documents/positions';
import { getPressedOffset } from '@/lib/editor/pressedOffset';
import { describeError, UserError } from '@/lib/errors';
import type { OwnershipReport } from '@/lib/ownership/OwnershipReport';
import { findNameAt } from '@/lib/ownership/SourceCode';
import { isInsideDirectory } from '@/lib/paths';
import { createTaskGroup } from '@/lib/TaskGroup';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFileEvent, OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectActiveFile, selectProjectFiles } from '../openFiles/selectors';
import { createSourceChangeDetector } from './createSourceChangeDetector';

type OwnershipResult =
  | { status: 'loading' }
  | { status: 'ready'; report: OwnershipReport; eventIndex: number }
  | { status: 'unknown'; reason: string }
  /** The project's text has changed since the request. */
  | { status: 'outdated' };

export interface OwnershipView {
  fileId: string;
  name: string;
  /** Moves with edits. It is in the declaration once that is known, since a fix may delete a use. */
  nameOffset: number;
  result: OwnershipResult;
}

interface OwnershipState {
  view: OwnershipView | null;
  /** Explains the variable that was pressed, or else the one at the cursor. It never rejects. */
  showOwnership: () => Promise<void>;
  /** Explains the same variable in the current text. It never rejects. */
  updateOwnership: () => Promise<void>;
  /** Moves the cursor to the event. */
  selectEvent: (eventIndex: number) => void;
  closeOwnership: () => void;
  /** Makes `project` the one to compile. The release resolves when the compiler has exited. */
  trackProject: (project: AnalyzedProject) => Disposable;
}

export type OwnershipStore = StoreApi<OwnershipState>;

interface OwnershipDependencies {
  system: System;
  feedback: FeedbackStore;
  openFiles: OpenFilesStore;
}

interface ReportRequest {
  project: AnalyzedProject | null;
  file: OpenFile;
  nameRange: OffsetRange;
  abortSignal: AbortSignal;
}

async function requestReport(
  { system, openFiles }: OwnershipDependencies,
  { project, file, nameRange, abortSignal }: ReportRequest,
): Promise<OwnershipReport> {
  if (project === null || system.cargoScheduler.isAnalysisPaused()) {
    throw new UserError('Code intelligence is not running.');
  }
  if (!isInsideDirectory(file.path, project.projectDirectory)) {
    throw new UserError('Ownership is shown only for the code of this project.');
  }
  const { projectId } = project;
  return system.cargoScheduler.runTask(
    { projectId, priority: 'check', cause: 'Show ownership', abortSignal },
    (lease) => {
      const otherUnsavedFiles = selectProjectFiles(openFiles.getState(), projectId).filter(
        ({ id, isDirty, conflict }) => id !== file.id && isDirty && conflict !== 'deleted',
      );
      return analyzeOwnership(system, { project, lease, file, otherUnsavedFiles }, nameRange);
    },
  );
}

/** The one variable whose ownership the editor shows. */
export function createOwnershipStore(dependencies: OwnershipDependencies): OwnershipStore {
  const { feedback, openFiles } = dependencies;
  const tasks = createTaskGroup();
  let project: AnalyzedProject | null = null;
  /** Belongs to the latest request. */
  let hasSourceChanged: (() => Promise<boolean>) | null = null;

  return createStore<OwnershipState>()((setState, getState) => {
    function setResult(result: OwnershipResult): void {
      setState(({ view }) => ({ view: view && { ...view, result } }));
    }

    function showEvent(report: OwnershipReport, eventIndex: number): void {
      const { view } = getState();
      const event = report.events[eventIndex];
      if (view === null || event === undefined) return;
      const { fileId } = view;
      const nameOffset = report.declarationOffset ?? view.nameOffset;
      setState({ view: { ...view, nameOffset, result: { status: 'ready', report, eventIndex } } });
      // Changing the selection would take the focus from the tab that is active now.
      if (openFiles.getState().activeFileId !== fileId) return;
      const selection = { anchor: event.range.from };
      openFiles.getState().dispatchTransaction(fileId, { selection, scrollIntoView: true });
    }

    async function explainVariable(file: OpenFile, offset: number): Promise<void> {
      const nameRange = findNameAt(file.content, offset);
      if (nameRange === undefined) {
        feedback.getState().showToast('Long press the name of a variable first');
        return closeView();
      }
      void tasks.cancelTasks();
      hasSourceChanged = project && createSourceChangeDetector(dependencies, project);
      const name = file.content.sliceString(nameRange.from, nameRange.to);
      setState({
        view: { fileId: file.id, name, nameOffset: nameRange.from, result: { status: 'loading' } },
      });
      await tasks.runTask(null, async (abortSignal) => {
        try {
          const report = await requestReport(dependencies, {
            project,
            file,
            nameRange,
            abortSignal,
          });
          const errorIndex = report.events.findIndex(({ kind }) => kind === 'error');
          if (!abortSignal.aborted) showEvent(report, Math.max(errorIndex, 0));
        } catch (error) {
          if (!abortSignal.aborted) setResult({ status: 'unknown', reason: describeError(error) });
        }
      });
    }

    function closeView(): Promise<void> {
      setState({ view: null });
      return tasks.cancelTasks();
    }

    /** An edit in another file can change a signature, and with it how long a borrow lasts. */
    function markOutdated(): void {
      const { view } = getState();
      if (view === null || view.result.status === 'outdated') return;
      void tasks.cancelTasks();
      setResult({ status: 'outdated' });
    }

    async function handleDiskChange(): Promise<void> {
      const detector = hasSourceChanged;
      const { view } = getState();
      if (detector === null || view === null || view.result.status === 'outdated') return;
      if ((await detector()) && detector === hasSourceChanged) markOutdated();
    }

    function handleFileEvent(event: OpenFileEvent): void {
      if (event.file.projectId !== project?.projectId) return;
      const isTextDiscarded = event.type === 'closed' && event.file.isDirty;
      if (event.type === 'changed' || isTextDiscarded) markOutdated();

      const { view } = getState();
      if (event.file.id !== view?.fileId) return;
      if (event.type === 'closed') void closeView();
      if (event.type === 'changed') {
        const nameOffset = event.transaction.changes.mapPos(view.nameOffset, 1);
        if (nameOffset !== view.nameOffset) setState({ view: { ...view, nameOffset } });
      }
    }

    return {
      view: null,
      async showOwnership() {
        const file = selectActiveFile(openFiles.getState());
        if (file === undefined) return;
        const { editorState } = file;
        await explainVariable(
          file,
          getPressedOffset(editorState) ?? editorState.selection.main.from,
        );
      },
      async updateOwnership() {
        const { view } = getState();
        const file = view && openFiles.getState().files[view.fileId];
        if (file) await explainVariable(file, view.nameOffset);
      },
      selectEvent(eventIndex) {
        const { view } = getState();
        if (view?.result.status === 'ready') showEvent(view.result.report, eventIndex);
      },
      closeOwnership: () => void closeView(),
      trackProject(trackedProject) {
        project = trackedProject;
        return createDisposableStore(
          () => {
            if (project === trackedProject) project = null;
            return closeView();
          },
          openFiles.getState().onDiskChange(() => void handleDiskChange()),
          openFiles.getState().onFileEvent(handleFileEvent),
        ).disposeAsync;
      },
    };
  });
}
