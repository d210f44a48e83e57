import { debounce } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readStdPage } from '@/api/apiDocs/readStdDocs';
import { hasPath } from '@/api/files/hasPath';
import type { LoadedApiPage, SourceLink } from '@/lib/apiDocs/ApiPage';
import { getCrateName, STD_CRATE_NAMES } from '@/lib/apiDocs/apiPaths';
import type { ProjectCrate } from '@/lib/apiDocs/projectCrates';
import { createDisposableStore, type Disposable } from '@/lib/DisposableStore';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { UserError } from '@/lib/errors';
import type { FileLocation } from '@/lib/model/position';
import type { Project } from '@/lib/model/project';
import { getParentDirectory } from '@/lib/paths';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import {
  type ChangeScope,
  type CrateDocs,
  type CrateDocsContext,
  openCrateDocs,
} from './CrateDocs';

/** Debounces the auto-saves that occur while the user types. */
const REFRESH_DELAY_MS = 1_000;

interface ApiDocsState {
  /** What a page of a crate is waiting for, in the user's words. */
  progressMessage: string | null;
  listCrates: () => Promise<ProjectCrate[]>;
  /** Documents the page's crate first if needed. Resolves to null when there is no such page. */
  readPage: (path: string) => Promise<LoadedApiPage | null>;
  locateSource: (source: SourceLink) => Promise<FileLocation>;
  /** Fires when the pages and the list of the project's crates may have to be read again. */
  onProjectChange: (listener: () => void) => Unsubscribe;
  /** Documents the crates of `project`, which must be trusted, on request until it is disposed of. */
  trackProject: (project: Project) => Disposable;
}

export type ApiDocsStore = StoreApi<ApiDocsState>;

export function createApiDocsStore(
  context: CrateDocsContext & { openFiles: OpenFilesStore },
): ApiDocsStore {
  const { system, openFiles, dependencies, runTargets } = context;
  const projectChanged = createEmitter();
  let currentDocs: CrateDocs | null = null;

  function getCrateDocs(): CrateDocs {
    if (currentDocs === null) throw new UserError('Open a trusted project first.');
    return currentDocs;
  }

  async function listSourceDirectories(crateName: string): Promise<string[]> {
    if (!STD_CRATE_NAMES.includes(crateName)) {
      const crates = await getCrateDocs().listCrates();
      return crates.flatMap(({ name, rootFilePath }) =>
        name === crateName ? getParentDirectory(rootFilePath) : [],
      );
    }
    // `std::simd` and `std::arch` are in directories beside the crates.
    const libraryDirectory = `${(await system.toolchain.getLayout()).stdSourceDirectory}/full`;
    return [`${libraryDirectory}/${crateName}/src`, libraryDirectory];
  }

  return createStore<ApiDocsState>()((set) => ({
    progressMessage: null,
    onProjectChange: projectChanged.subscribe,
    listCrates: async () => getCrateDocs().listCrates(),

    async readPage(path) {
      const isStd = STD_CRATE_NAMES.includes(getCrateName(path));
      return isStd ? readStdPage(system, path) : getCrateDocs().readPage(path);
    },

    async locateSource({ crateName, path: relativePath, lineNumber }) {
      for (const directory of await listSourceDirectories(crateName)) {
        const path = `${directory}/${relativePath}`;
        const isFound = await hasPath(system.fileSystem, path);
        if (isFound) return { path, line: lineNumber - 1, column: 0 };
      }
      throw new UserError(`The file ${relativePath} of ${crateName} is not on this phone.`);
    },

    trackProject(project) {
      const docs = openCrateDocs(context, project, (progressMessage) => set({ progressMessage }));
      const scheduleRefresh = debounce(() => projectChanged.emitEvent(), REFRESH_DELAY_MS);
      function handleChange(scope: ChangeScope): void {
        docs.markOutdated(scope);
        scheduleRefresh();
      }
      currentDocs = docs;
      return createDisposableStore(
        () => {
          if (currentDocs === docs) currentDocs = null;
          return docs.stopTasks();
        },
        scheduleRefresh.cancel,
        runTargets.subscribe(() => handleChange('manifests')),
        dependencies.getState().onDependenciesFetched(() => handleChange('manifests')),
        openFiles.getState().onDiskChange(() => handleChange('manifests')),
        openFiles.getState().onFileEvent(({ type, file }) => {
          if (type === 'saved') handleChange(file.path.endsWith('.toml') ? 'manifests' : 'sources');
        }),
      ).disposeAsync;
    },
  }));
}
