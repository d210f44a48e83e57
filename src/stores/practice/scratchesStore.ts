import { createStore, type StoreApi } from 'zustand/vanilla';

import { copyScratch } from '@/api/practice/copyScratch';
import { resolveExampleDependencies } from '@/api/practice/exampleDependencies';
import type { PracticeFiles, PracticeKind } from '@/api/practice/practiceFiles';
import { getProjectDirectory } from '@/lib/appDirectories';
import { createId } from '@/lib/createId';
import { UserError } from '@/lib/errors';
import { type DocAddress, formatDocAddress } from '@/lib/learn/DocAddress';
import { getBaseName } from '@/lib/paths';
import type { Example } from '@/lib/practice/Example';
import { getBinaryPath, type PracticeManifest } from '@/lib/practice/practiceManifest';
import {
  applyScratchSettings,
  findScratchByPath,
  getScratchPath,
  listScratches,
  type Scratch,
  type ScratchIndex,
  scratchIndexSchema,
} from '@/lib/practice/scratches';
import { suggestProjectName } from '@/lib/validation/suggestProjectName';

import { getProject } from '../projects/ProjectsState';
import {
  createPracticeProject,
  type PracticeDependencies,
  type Selection,
} from './PracticeProject';
import { replaceFileText } from './practiceTabs';
import { requestCrateProject } from './requestCrateProject';

const SCRATCH_KIND: PracticeKind<ScratchIndex> = {
  projectName: 'scratch',
  indexFileName: 'peacrab-scratches.json',
  indexSchema: scratchIndexSchema,
};

const INITIAL_FILES: PracticeFiles<ScratchIndex> = {
  index: { formatVersion: 1, scratches: [] },
  manifest: { package: { name: 'scratch', edition: '2024' }, bin: [], dependencies: {} },
};

interface CurrentScratch extends Scratch {
  projectId: string;
}

interface ScratchesState {
  /** The scratch that the scratch project builds. */
  currentScratch: CurrentScratch | null;
  /**
   * Opens the scratch of `example`, with its earlier edits. Resolves to whether it was opened, and
   * reports its own failure.
   */
  editExample: (example: Example, page: DocAddress) => Promise<boolean>;
  /** Asks for confirmation. Undo restores the edits. */
  resetScratch: () => Promise<void>;
  /** Copies the current scratch into a new project, and opens that. */
  saveAsProject: (name: string) => Promise<void>;
  /** Call it when the Editor shows another file. */
  followActiveFile: () => Promise<void>;
}

export type ScratchesStore = StoreApi<ScratchesState>;

function selectScratch(
  scratches: Scratch[],
  manifest: PracticeManifest,
  scratch: Scratch,
): Selection<ScratchIndex> {
  return {
    path: getScratchPath(scratch),
    source: scratch.source,
    index: { formatVersion: 1, scratches },
    manifest: applyScratchSettings(manifest, scratch),
  };
}

/**
 * Reuses the scratch with the same source and updates its page, or adds `newScratch` under an
 * unused name.
 */
function selectExample(
  { index, manifest }: PracticeFiles<ScratchIndex>,
  newScratch: Scratch,
): Selection<ScratchIndex> {
  const { name, source, pageAddress, pageProjectId } = newScratch;
  const scratches = listScratches(index, manifest);
  const oldScratch = scratches.find((other) => other.source === source);
  const otherScratches = scratches.filter((other) => other !== oldScratch);
  const otherNames = otherScratches.map((other) => other.name);
  const scratch = oldScratch
    ? { ...oldScratch, pageAddress, pageProjectId }
    : { ...newScratch, name: suggestProjectName(name, otherNames) };
  return selectScratch([...otherScratches, scratch], manifest, scratch);
}

export function createScratchesStore(dependencies: PracticeDependencies): ScratchesStore {
  const { system, feedback, projects, openFiles } = dependencies;

  const practiceProject = createPracticeProject(dependencies, {
    kind: SCRATCH_KIND,
    getInitialFiles: () => Promise.resolve(INITIAL_FILES),
    selectByPath({ index, manifest }, path) {
      const scratches = listScratches(index, manifest);
      const scratch = findScratchByPath(scratches, path);
      return scratch && selectScratch(scratches, manifest, scratch);
    },
    onChange(loadedProject) {
      if (loadedProject === null) {
        store.setState({ currentScratch: null });
        return;
      }
      const { project, index, manifest } = loadedProject;
      const scratch = findScratchByPath(listScratches(index, manifest), getBinaryPath(manifest));
      store.setState({ currentScratch: scratch ? { ...scratch, projectId: project.id } : null });
    },
  });

  function getCurrentScratch(): CurrentScratch {
    const { currentScratch } = store.getState();
    if (currentScratch === null) throw new UserError('No scratch is open.');
    return currentScratch;
  }

  function getDirectory({ projectId }: CurrentScratch): string {
    return getProjectDirectory(system.directories, getProject(projects.getState(), projectId));
  }

  async function createScratch(example: Example, page: DocAddress): Promise<Scratch> {
    const request = { example, projectDirectory: await requestCrateProject(dependencies, example) };
    // Relative paths are equal from every directory in the workspace, so a random name suffices.
    const directory = `${system.directories.workspace}/${createId()}`;
    return {
      name: getBaseName(page.path),
      source: example.source,
      edition: example.edition,
      dependencies: await resolveExampleDependencies(system, request, directory),
      pageAddress: formatDocAddress(page),
      pageProjectId: projects.getState().activeProjectId,
    };
  }

  const store: ScratchesStore = createStore<ScratchesState>()(() => ({
    currentScratch: null,
    followActiveFile: practiceProject.followActiveFile,

    async editExample(example, page) {
      try {
        const scratch = await createScratch(example, page);
        return await practiceProject.openProgram((files) => selectExample(files, scratch));
      } catch (error) {
        feedback.getState().reportError('Cannot edit this example', error);
        return false;
      }
    },

    async resetScratch() {
      const scratch = getCurrentScratch();
      const isConfirmed = await feedback.getState().requestConfirmation({
        title: 'Reset this scratch?',
        message: 'The example replaces your edits in main.rs.',
        confirmLabel: 'Reset',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const path = `${getDirectory(scratch)}/${getScratchPath(scratch)}`;
      await replaceFileText(openFiles, path, scratch.source);
    },

    async saveAsProject(name) {
      await openFiles.getState().saveProjectFiles(getCurrentScratch().projectId);
      // The user may have added a dependency.
      await practiceProject.loadProject();
      const scratch = getCurrentScratch();
      await projects.getState().createProject({
        name,
        packageKind: 'bin',
        applyTemplate: (outputDirectory) =>
          copyScratch(system.fileSystem, getDirectory(scratch), scratch, outputDirectory),
      });
    },
  }));
  return store;
}
