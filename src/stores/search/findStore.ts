import { escapeRegExp } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDisposableStore } from '@/lib/DisposableStore';
import type { OpenFile } from '@/lib/documents/OpenFile';
import type { OffsetRange } from '@/lib/documents/positions';
import { setMarks } from '@/lib/editor/decorations';
import { describeError } from '@/lib/errors';
import { formatCount } from '@/lib/formatCount';
import { createLatestTaskRunner } from '@/lib/LatestTaskRunner';
import { expandReplacement } from '@/lib/search/expandReplacement';
import { findMatches } from '@/lib/search/findMatches';
import type { TextMatch } from '@/lib/search/lineMatcher';
import {
  findAdjacentMatch,
  findSelectedIndex,
  type MatchDirection,
} from '@/lib/search/matchNavigation';
import { EMPTY_SEARCH_QUERY, type SearchQuery } from '@/lib/search/SearchQuery';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectActiveFile, selectTabLayout } from '../openFiles/selectors';

/** A search reads the whole file, so it waits for a pause in the typing of code. */
const EDIT_SEARCH_DELAY_MS = 300;

/** Marks are mapped on every keystroke. With more matches, only the selected one is marked. */
const MAX_MARK_COUNT = 5_000;

/** A longer selection is not used as the initial query. */
const MAX_INITIAL_QUERY_LENGTH = 200;

interface FindState {
  isOpen: boolean;
  /** True while keys go to one of the find bar's fields instead of the code. */
  hasFocus: boolean;
  query: SearchQuery;
  replacement: string;
  /** The active file's matches. While `isSearching`, they are those of an earlier text or query. */
  matches: readonly TextMatch[];
  isSearching: boolean;
  /** Index of the match that is selected in the editor, or -1. */
  selectedIndex: number;
  errorMessage: string | null;
  /** Starts from the selected text, unless that is a match of the query on screen. */
  openFind: () => void;
  closeFind: () => void;
  setFocus: (hasFocus: boolean) => void;
  updateQuery: (changes: Partial<SearchQuery>) => void;
  setReplacement: (replacement: string) => void;
  selectMatch: (direction: MatchDirection) => void;
  /** Replaces the selected match and selects the next. With none selected, it only selects. */
  replaceMatch: () => void;
  replaceAllMatches: () => void;
  dispose: () => void;
}

export type FindStore = StoreApi<FindState>;

/** Returns a query text that matches the selection. */
function getInitialQueryText({ editorState }: OpenFile, isRegex: boolean): string | undefined {
  const { from, to, empty } = editorState.selection.main;
  if (empty || to - from > MAX_INITIAL_QUERY_LENGTH) return undefined;
  const selectedText = editorState.sliceDoc(from, to);
  if (selectedText.includes('\n')) return undefined;
  return isRegex ? escapeRegExp(selectedText) : selectedText;
}

/** Find and replace in the active file. */
export function createFindStore({
  feedback,
  openFiles,
}: {
  feedback: FeedbackStore;
  openFiles: OpenFilesStore;
}): FindStore {
  const { dispatchTransaction, onFileEvent } = openFiles.getState();
  const taskRunner = createLatestTaskRunner();
  const getActiveFile = (): OpenFile | undefined => selectActiveFile(openFiles.getState());

  function markRanges(
    fileId: string,
    background: 'match' | 'activeMatch',
    ranges: readonly OffsetRange[],
  ): void {
    const marks = ranges.map(({ from, to }) => ({ from, to, style: { background } }));
    dispatchTransaction(fileId, setMarks(`find.${background}`, marks));
  }

  function clearMarks(fileId: string | null): void {
    if (fileId === null) return;
    markRanges(fileId, 'match', []);
    markRanges(fileId, 'activeMatch', []);
  }

  return createStore<FindState>()((set, get) => {
    /** Returns the active file only while `matches` describes its text. */
    const getSearchedFile = (): OpenFile | undefined =>
      get().isSearching ? undefined : getActiveFile();

    function updateSelectedIndex(): void {
      const file = getSearchedFile();
      if (file === undefined) return;
      const selection = file.editorState.selection.main;
      const selectedIndex = findSelectedIndex(get().matches, selection);
      set({ selectedIndex });
      markRanges(file.id, 'activeMatch', selectedIndex === -1 ? [] : [selection]);
    }

    function scheduleSearch(delayMs: number, direction?: MatchDirection): void {
      set({ isSearching: true });
      taskRunner.scheduleTask(delayMs, async (abortSignal) => {
        const file = getActiveFile();
        if (file === undefined) return;
        const outcome = await findMatches(file.content, get().query, abortSignal).then(
          (matches) => ({ matches: matches ?? [], errorMessage: null }),
          (error: unknown) => ({ matches: [], errorMessage: describeError(error) }),
        );
        if (abortSignal.aborted) return;
        set({ ...outcome, isSearching: false });
        markRanges(
          file.id,
          'match',
          outcome.matches.length > MAX_MARK_COUNT ? [] : outcome.matches,
        );
        if (direction !== undefined) get().selectMatch(direction);
        updateSelectedIndex();
      });
    }

    function createChange(match: TextMatch): OffsetRange & { insert: string } {
      return {
        from: match.from,
        to: match.to,
        insert: expandReplacement(get().replacement, match),
      };
    }

    const unsubscribeFromEdits = onFileEvent((event) => {
      if (!get().isOpen || event.file.id !== getActiveFile()?.id) return;
      if (event.type === 'changed') scheduleSearch(EDIT_SEARCH_DELAY_MS);
      if (event.type === 'selected' && event.transaction.selection) updateSelectedIndex();
    });

    const unsubscribeFromTabs = openFiles.subscribe((state, previousState) => {
      if (!get().isOpen) return;
      const hasPaneChanged =
        selectTabLayout(state).focusedPaneIndex !== selectTabLayout(previousState).focusedPaneIndex;
      if (state.activeFileId === previousState.activeFileId && !hasPaneChanged) return;
      clearMarks(previousState.activeFileId);
      // Closes when the focus moves to the other pane, where the bar would take it from the code.
      if (state.activeFileId === null || hasPaneChanged) get().closeFind();
      else scheduleSearch(0);
    });

    const { dispose } = createDisposableStore(
      taskRunner.cancelTask,
      unsubscribeFromEdits,
      unsubscribeFromTabs,
    );

    return {
      isOpen: false,
      hasFocus: false,
      query: EMPTY_SEARCH_QUERY,
      replacement: '',
      matches: [],
      isSearching: false,
      selectedIndex: -1,
      errorMessage: null,
      openFind() {
        const file = getActiveFile();
        if (file === undefined) return;
        const { query, selectedIndex } = get();
        const text = selectedIndex === -1 ? getInitialQueryText(file, query.isRegex) : undefined;
        set({ isOpen: true, query: { ...query, text: text ?? query.text } });
        scheduleSearch(0);
      },
      closeFind() {
        taskRunner.cancelTask();
        set({ isOpen: false, hasFocus: false, matches: [], isSearching: false, selectedIndex: -1 });
        clearMarks(openFiles.getState().activeFileId);
      },
      setFocus: (hasFocus) => set({ hasFocus }),
      updateQuery(changes) {
        set({ query: { ...get().query, ...changes } });
        scheduleSearch(0, 'current');
      },
      setReplacement: (replacement) => set({ replacement }),
      selectMatch(direction) {
        const file = getSearchedFile();
        if (file === undefined) {
          scheduleSearch(0, direction);
          return;
        }
        const match = findAdjacentMatch(get().matches, file.editorState.selection.main, direction);
        if (match === undefined) return;
        const selection = { anchor: match.from, head: match.to };
        dispatchTransaction(file.id, { selection, userEvent: 'select.jump', scrollIntoView: true });
      },
      replaceMatch() {
        const file = getSearchedFile();
        const match = get().matches[get().selectedIndex];
        if (file === undefined || match === undefined) {
          get().selectMatch('current');
          return;
        }
        const changes = createChange(match);
        const selection = { anchor: changes.from + changes.insert.length };
        dispatchTransaction(file.id, { changes, selection, userEvent: 'input.replace' });
        scheduleSearch(0, 'next');
      },
      replaceAllMatches() {
        const file = getSearchedFile();
        const changes = get().matches.map(createChange);
        if (file === undefined || file.isReadOnly || changes.length === 0) return;
        dispatchTransaction(file.id, { changes, userEvent: 'input.replace' });
        scheduleSearch(0);
        feedback.getState().showToast(`Replaced ${formatCount(changes.length, 'occurrence')}`);
      },
      dispose,
    };
  });
}
