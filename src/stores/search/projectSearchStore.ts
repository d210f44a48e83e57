import { sumBy, xor } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ProjectSearchResult, searchProject } from '@/api/ripgrep/searchProject';
import type { System } from '@/api/System';
import { getProjectDirectory } from '@/lib/appDirectories';
import { describeError } from '@/lib/errors';
import { formatCount } from '@/lib/formatCount';
import { createLatestTaskRunner } from '@/lib/LatestTaskRunner';
import type { Project } from '@/lib/model/project';
import { getRelativePath } from '@/lib/paths';
import { EMPTY_SEARCH_QUERY, type SearchQuery } from '@/lib/search/SearchQuery';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectProjectFiles } from '../openFiles/selectors';
import { type ProjectsStore, selectActiveProject } from '../projects/ProjectsState';
import { replaceInFiles } from './replaceInFiles';

/** Longer than the pause between two keystrokes, so that typing a word starts one process. */
const SEARCH_DELAY_MS = 250;

interface ProjectSearchState {
  query: SearchQuery;
  isSearching: boolean;
  /** The previous result stays until a new search has finished. */
  result: ProjectSearchResult | null;
  errorMessage: string | null;
  isReplaceVisible: boolean;
  replacement: string;
  /** The files of `result` that Replace all skips. */
  excludedPaths: readonly string[];
  isReplacing: boolean;
  updateQuery: (changes: Partial<SearchQuery>) => void;
  /** Searches for the current query without delay. */
  refreshResult: () => void;
  setReplaceVisibility: (isReplaceVisible: boolean) => void;
  setReplacement: (replacement: string) => void;
  toggleExclusion: (path: string) => void;
  /** Applies the preview, and reports its own failure. */
  replaceAllMatches: () => Promise<void>;
  dispose: () => void;
}

export type ProjectSearchStore = StoreApi<ProjectSearchState>;

/**
 * Returns no file for an outdated or truncated result, which would not preview the whole change.
 */
export function selectReplaceableFiles({
  result,
  isSearching,
  excludedPaths,
}: ProjectSearchState): ProjectSearchResult['files'] {
  if (result === null || result.isTruncated || isSearching) return [];
  return result.files.filter(({ path }) => !excludedPaths.includes(path));
}

function describeReplacement(files: ProjectSearchResult['files']): string {
  const matchCount = sumBy(files, ({ lines }) => sumBy(lines, ({ matches }) => matches.length));
  return `Replaced ${formatCount(matchCount, 'occurrence')} in ${formatCount(files.length, 'file')}`;
}

export function createProjectSearchStore({
  system,
  feedback,
  projects,
  openFiles,
}: {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
}): ProjectSearchStore {
  const taskRunner = createLatestTaskRunner();

  function searchWithUnsavedText(
    project: Project,
    query: SearchQuery,
    abortSignal: AbortSignal,
  ): Promise<ProjectSearchResult> {
    const projectDirectory = getProjectDirectory(system.directories, project);
    const unsavedTexts = new Map(
      selectProjectFiles(openFiles.getState(), project.id)
        .filter((file) => file.isDirty)
        .map((file) => [getRelativePath(projectDirectory, file.path), file.content.toString()]),
    );
    const request = { projectDirectory, query, unsavedTexts, abortSignal };
    return searchProject(system, request);
  }

  return createStore<ProjectSearchState>()((set, get) => {
    function scheduleSearch(delayMs: number): void {
      const project = selectActiveProject(projects.getState());
      const { query } = get();
      if (project === undefined || query.text === '') {
        taskRunner.cancelTask();
        set({ isSearching: false, result: null, errorMessage: null });
        return;
      }
      set({ isSearching: true });
      taskRunner.scheduleTask(delayMs, async (abortSignal) => {
        const outcome = await searchWithUnsavedText(project, query, abortSignal).then(
          (result) => ({ result, errorMessage: null }),
          (error: unknown) => ({ result: null, errorMessage: describeError(error) }),
        );
        if (!abortSignal.aborted) set({ ...outcome, isSearching: false });
      });
    }

    projects.subscribe((state, previousState) => {
      if (state.activeProjectId === previousState.activeProjectId) return;
      set({ excludedPaths: [] });
      get().updateQuery({ text: '' });
    });

    return {
      query: EMPTY_SEARCH_QUERY,
      isSearching: false,
      result: null,
      errorMessage: null,
      isReplaceVisible: false,
      replacement: '',
      excludedPaths: [],
      isReplacing: false,
      updateQuery(changes) {
        set({ query: { ...get().query, ...changes } });
        scheduleSearch(SEARCH_DELAY_MS);
      },
      refreshResult: () => scheduleSearch(0),
      setReplaceVisibility: (isReplaceVisible) => set({ isReplaceVisible }),
      setReplacement: (replacement) => set({ replacement }),
      toggleExclusion: (path) => set({ excludedPaths: xor(get().excludedPaths, [path]) }),
      async replaceAllMatches() {
        const project = selectActiveProject(projects.getState());
        const { query, replacement, isReplacing } = get();
        const files = selectReplaceableFiles(get());
        if (project === undefined || files.length === 0 || isReplacing) return;
        const projectDirectory = getProjectDirectory(system.directories, project);
        set({ isReplacing: true });
        try {
          await replaceInFiles(
            { system, openFiles },
            { projectDirectory, query, files, replacement },
          );
          feedback.getState().showToast(describeReplacement(files));
        } catch (error) {
          feedback.getState().reportError('Cannot replace', error);
        }
        set({ isReplacing: false });
        scheduleSearch(0);
      },
      dispose: taskRunner.cancelTask,
    };
  });
}
