import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ProjectSearchResult, searchProject } from '@/api/ripgrep/searchProject';
import type { System } from '@/api/System';
import { getProjectDirectory } from '@/lib/appDirectories';
import { describeError } from '@/lib/errors';
import { createLatestTaskRunner } from '@/lib/LatestTaskRunner';
import type { Project } from '@/lib/model/project';
import { getRelativePath } from '@/lib/paths';
import { EMPTY_SEARCH_QUERY, type SearchQuery } from '@/lib/search/SearchQuery';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectProjectFiles } from '../openFiles/selectors';
import { type ProjectsStore, selectActiveProject } from '../projects/ProjectsState';

/** Longer than the pause between two keystrokes, so that typing a word starts one process. */
const SEARCH_DELAY_MS = 250;

interface ProjectSearchState {
  query: SearchQuery;
  isSearching: boolean;
  /** The previous result stays until a new search has finished. */
  result: ProjectSearchResult | null;
  errorMessage: string | null;
  updateQuery: (changes: Partial<SearchQuery>) => void;
  /** Searches for the current query without delay. */
  refreshResult: () => void;
  dispose: () => void;
}

export type ProjectSearchStore = StoreApi<ProjectSearchState>;

export function createProjectSearchStore({
  system,
  projects,
  openFiles,
}: {
  system: System;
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
      if (state.activeProjectId !== previousState.activeProjectId) get().updateQuery({ text: '' });
    });

    return {
      query: EMPTY_SEARCH_QUERY,
      isSearching: false,
      result: null,
      errorMessage: null,
      updateQuery(changes) {
        set({ query: { ...get().query, ...changes } });
        scheduleSearch(SEARCH_DELAY_MS);
      },
      refreshResult: () => scheduleSearch(0),
      dispose: taskRunner.cancelTask,
    };
  });
}
