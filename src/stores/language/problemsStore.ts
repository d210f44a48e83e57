import { createStore, type StoreApi } from 'zustand/vanilla';

import { formatCount } from '@/lib/formatCount';
import { getProblemLocation } from '@/lib/language/findAdjacentProblem';
import { type Diagnostic, getDiagnosticKey } from '@/lib/model/diagnostic';
import type { FileLocation } from '@/lib/model/position';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectActiveFile } from '../openFiles/selectors';
import type { DiagnosticsStore } from './DiagnosticsState';

interface ProblemsState {
  /** The key of the problem that the user went to, until the cursor leaves that line. */
  selectedKey: string | null;
  /** True from a dismissal until the cursor leaves that line. */
  isMessageDismissed: boolean;
  isFixingAll: boolean;
  /** Moves the cursor to the problem, or to `location` of one of its labels, with its message. */
  showProblem: (diagnostic: Diagnostic, location?: FileLocation) => Promise<void>;
  dismissMessage: () => void;
  /** Applies every automatic fix of the project as one undo step, and reports its own failure. */
  fixAllProblems: () => Promise<void>;
}

export type ProblemsStore = StoreApi<ProblemsState>;

/** The selection, navigation and fix actions for the listed problems. */
export function createProblemsStore({
  feedback,
  openFiles,
  diagnostics,
}: {
  feedback: FeedbackStore;
  openFiles: OpenFilesStore;
  diagnostics: DiagnosticsStore;
}): ProblemsStore {
  const { showToast, reportError } = feedback.getState();

  return createStore<ProblemsState>()((set, get) => {
    openFiles.subscribe((state, previousState) => {
      if (get().selectedKey === null && !get().isMessageDismissed) return;
      const hasLeftLine =
        state.activeFileId !== previousState.activeFileId ||
        selectActiveFile(state)?.cursorLine !== selectActiveFile(previousState)?.cursorLine;
      if (hasLeftLine) set({ selectedKey: null, isMessageDismissed: false });
    });

    return {
      selectedKey: null,
      isMessageDismissed: false,
      isFixingAll: false,

      async showProblem(diagnostic, location = getProblemLocation(diagnostic)) {
        await openFiles.getState().openLocation(location);
        set({ selectedKey: getDiagnosticKey(diagnostic), isMessageDismissed: false });
      },

      dismissMessage: () => set({ isMessageDismissed: true }),

      async fixAllProblems() {
        const { computeAllFixes } = diagnostics.getState();
        if (computeAllFixes === null || get().isFixingAll) return;
        set({ isFixingAll: true });
        try {
          const { operations, fixCount } = await computeAllFixes();
          if (fixCount > 0) await openFiles.getState().applyWorkspaceEdit('Fix all', operations);
          showToast(fixCount > 0 ? `Fixed ${formatCount(fixCount, 'problem')}` : 'Nothing to fix');
        } catch (error) {
          const isProjectOpen = diagnostics.getState().computeAllFixes === computeAllFixes;
          if (isProjectOpen) reportError('Cannot fix all', error);
        } finally {
          set({ isFixingAll: false });
        }
      },
    };
  });
}
