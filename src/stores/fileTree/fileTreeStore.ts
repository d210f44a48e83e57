import { createStore, type StoreApi } from 'zustand/vanilla';

import { assertVisibleInTree, listTreeEntries } from '@/api/files/listTreeEntries';
import { getProjectDirectory } from '@/lib/appDirectories';
import { describeError } from '@/lib/errors';
import { resolveEntryPath } from '@/lib/fileTree/resolveEntryPath';
import { flattenTree, type TreeEntry, type TreeRow } from '@/lib/fileTree/treeRows';
import type { DeclarationPlan } from '@/lib/modules/planDeclarations';
import {
  getParentDirectory,
  isInsideDirectory,
  isSameOrInside,
  mapPathThroughMove,
} from '@/lib/paths';
import { createSerialQueue } from '@/lib/serialQueue';

import { selectFocusedPath } from '../openFiles/selectors';
import { selectActiveProject } from '../projects/ProjectsState';
import { createModuleActions, type FileTreeDependencies } from './moduleActions';

interface FileTreeState {
  /** Never true while `isDocked`. */
  isDrawerOpen: boolean;
  /** True in a wide window, where the tree is a sidebar that stays when a file opens. */
  isDocked: boolean;
  isSidebarHidden: boolean;
  /** The visible rows of the active project, or null before they are loaded. */
  rows: readonly TreeRow[] | null;
  /** Why the project's directory could not be listed. */
  errorMessage: string | null;
  /** Expands the tree down to the active file. While `isDocked`, it shows the sidebar. */
  openDrawer: () => void;
  closeDrawer: () => void;
  toggleDrawer: () => void;
  setDocked: (isDocked: boolean) => void;
  /** Lists the expanded directories again, and expands those above `revealedPath`. */
  refreshTree: (revealedPath?: string) => Promise<void>;
  toggleDirectory: (directory: string) => Promise<void>;
  /** Asks for confirmation, and reports its own failure. The other actions reject instead. */
  deleteEntry: (entry: TreeEntry) => Promise<void>;
  createFile: (
    directory: string,
    typedName: string,
    options?: { declaresModule: boolean },
  ) => Promise<void>;
  createDirectory: (directory: string, typedName: string) => Promise<void>;
  /** Moving a module waits for the language server. An abort until then changes nothing. */
  renameEntry: (entry: TreeEntry, typedName: string, abortSignal?: AbortSignal) => Promise<void>;
  moveEntry: (entry: TreeEntry, directory: string, abortSignal?: AbortSignal) => Promise<void>;
  /** Resolves to what `declaresModule` would add to `createFile`. */
  planNewModule: (directory: string, typedName: string) => Promise<DeclarationPlan | null>;
  /** Resolves to what `declareModule` would do. */
  planDeclaration: (path: string) => Promise<DeclarationPlan | null>;
  /** Adds the missing `mod` lines of an existing file, and reports its own failure. */
  declareModule: (path: string) => Promise<void>;
}

export type FileTreeStore = StoreApi<FileTreeState>;

export function selectIsSidebarVisible({ isDocked, isSidebarHidden }: FileTreeState): boolean {
  return isDocked && !isSidebarHidden;
}

export function createFileTreeStore(dependencies: FileTreeDependencies): FileTreeStore {
  const { system, feedback, projects, openFiles } = dependencies;
  const modules = createModuleActions(dependencies);
  const { applyFileOperations, onDiskChange, openFile } = openFiles.getState();
  const enqueueListing = createSerialQueue();
  /** The entries of each expanded directory. No other directory is ever read. */
  const listings = new Map<string, TreeEntry[]>();

  function getRootDirectory(): string | undefined {
    const project = selectActiveProject(projects.getState());
    return project && getProjectDirectory(system.directories, project);
  }

  async function loadListing(directory: string): Promise<void> {
    try {
      listings.set(directory, await listTreeEntries(system.fileSystem, directory));
    } catch (error) {
      listings.delete(directory);
      throw error;
    }
  }

  async function reloadListings(rootDirectory: string, revealedPath: string): Promise<void> {
    const directories = new Set(listings.keys());
    let ancestorPath = getParentDirectory(revealedPath);
    while (isInsideDirectory(ancestorPath, rootDirectory)) {
      directories.add(ancestorPath);
      ancestorPath = getParentDirectory(ancestorPath);
    }
    const subdirectories = [...directories].filter((path) =>
      isInsideDirectory(path, rootDirectory),
    );
    // A subdirectory that fails has usually been deleted. It collapses, and expanding it again
    // shows the error.
    await Promise.all([
      loadListing(rootDirectory),
      Promise.allSettled(subdirectories.map(loadListing)),
    ]);
  }

  async function resolveVisiblePath(directory: string, typedName: string): Promise<string> {
    const path = resolveEntryPath(directory, typedName);
    await assertVisibleInTree(system.fileSystem, directory, path);
    return path;
  }

  function confirmDeletion({ path, name, isDirectory }: TreeEntry): Promise<boolean> {
    const hasUnsavedText = Object.values(openFiles.getState().files).some(
      (file) => file.isDirty && isSameOrInside(file.path, path),
    );
    const subject = isDirectory ? 'The folder and everything in it' : 'The file';
    const unsavedNote = hasUnsavedText ? ', including your unsaved changes' : '';
    return feedback.getState().requestConfirmation({
      title: `Delete “${name}”?`,
      message: `${subject} will be deleted${unsavedNote}. This cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  return createStore<FileTreeState>()((set, get) => {
    function publishRows(): void {
      const rootDirectory = getRootDirectory();
      if (rootDirectory === undefined || !listings.has(rootDirectory)) return;
      set({ rows: flattenTree(rootDirectory, listings), errorMessage: null });
    }

    async function movePath(
      path: string,
      newPath: string,
      abortSignal?: AbortSignal,
    ): Promise<void> {
      if (newPath === path) return;
      const expandedDirectories = [...listings.keys()]
        .filter((directory) => isSameOrInside(directory, path))
        .map((directory) => mapPathThroughMove(directory, path, newPath));
      if (!(await modules.movePath(path, newPath, abortSignal))) return;
      await enqueueListing(() => Promise.allSettled(expandedDirectories.map(loadListing)));
      await get().refreshTree(newPath);
    }

    function refreshVisibleTree(revealedPath?: string): void {
      if (get().isDrawerOpen || selectIsSidebarVisible(get())) void get().refreshTree(revealedPath);
    }

    function revealFocusedFile(): void {
      refreshVisibleTree(selectFocusedPath(openFiles.getState()));
    }

    onDiskChange(() => refreshVisibleTree());

    openFiles.subscribe((state, previousState) => {
      if (selectFocusedPath(state) !== selectFocusedPath(previousState)) revealFocusedFile();
    });

    projects.subscribe((state, previousState) => {
      if (state.activeProjectId === previousState.activeProjectId) return;
      listings.clear();
      set({ isDrawerOpen: false, rows: null, errorMessage: null });
    });

    return {
      isDrawerOpen: false,
      isDocked: false,
      isSidebarHidden: false,
      rows: null,
      errorMessage: null,
      openDrawer() {
        set({
          rows: null,
          ...(get().isDocked ? { isSidebarHidden: false } : { isDrawerOpen: true }),
        });
        revealFocusedFile();
      },
      closeDrawer: () => set({ isDrawerOpen: false }),
      toggleDrawer() {
        if (selectIsSidebarVisible(get())) set({ isSidebarHidden: true });
        else if (get().isDrawerOpen) get().closeDrawer();
        else get().openDrawer();
      },
      setDocked(isDocked) {
        if (isDocked === get().isDocked) return;
        const isSidebarHidden = get().isSidebarHidden && !get().isDrawerOpen;
        set({ isDocked, isSidebarHidden, isDrawerOpen: false });
        revealFocusedFile();
      },
      async refreshTree(revealedPath) {
        const rootDirectory = getRootDirectory();
        if (rootDirectory === undefined) return;
        try {
          await enqueueListing(() => reloadListings(rootDirectory, revealedPath ?? rootDirectory));
          publishRows();
        } catch (error) {
          set({ errorMessage: describeError(error) });
        }
      },
      async toggleDirectory(directory) {
        try {
          await enqueueListing(async () => {
            if (listings.has(directory)) listings.delete(directory);
            else await loadListing(directory);
          });
          publishRows();
        } catch (error) {
          feedback.getState().reportError('Cannot open the folder', error);
        }
      },
      async deleteEntry(entry) {
        if (!(await confirmDeletion(entry))) return;
        try {
          await applyFileOperations([{ type: 'delete', path: entry.path }]);
        } catch (error) {
          feedback.getState().reportError(`Cannot delete ${entry.name}`, error);
        }
        await get().refreshTree();
      },
      async createFile(directory, typedName, options) {
        const typedPath = await resolveVisiblePath(directory, typedName);
        const plan = options?.declaresModule ? await modules.planNewFile(typedPath) : null;
        const path = plan?.modulePath ?? typedPath;
        if (plan === null) await applyFileOperations([{ type: 'create', path }]);
        else await modules.applyPlan(plan, { type: 'create', path });
        await openFile(path);
        get().closeDrawer();
      },
      async createDirectory(directory, typedName) {
        const path = await resolveVisiblePath(directory, typedName);
        await applyFileOperations([{ type: 'createDirectory', path }]);
        await get().refreshTree(path);
      },
      renameEntry: async ({ path }, typedName, abortSignal) =>
        movePath(path, await resolveVisiblePath(getParentDirectory(path), typedName), abortSignal),
      moveEntry: ({ path, name }, directory, abortSignal) =>
        movePath(path, `${directory}/${name}`, abortSignal),
      planNewModule: async (directory, typedName) =>
        modules.planNewFile(resolveEntryPath(directory, typedName)),
      planDeclaration: modules.planExistingFile,
      async declareModule(path) {
        try {
          const plan = await modules.planExistingFile(path);
          if (plan !== null) await modules.applyPlan(plan);
        } catch (error) {
          feedback.getState().reportError('Cannot add the mod line', error);
        }
      },
    };
  });
}
