import { union, without } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BuildJob } from '@/api/build/BuildJob';
import { createCheckJob } from '@/api/practice/checkJob';
import {
  type PracticeKind,
  readPracticeIndex,
  writePracticeIndex,
} from '@/api/practice/practiceFiles';
import { getProjectDirectory } from '@/lib/appDirectories';
import {
  CATALOG_FILE_NAME,
  type Exercise,
  type ExerciseCatalog,
  type ExerciseProgress,
  exerciseProgressSchema,
} from '@/lib/practice/exercises';
import { getBinaryPath, practiceManifestSchema } from '@/lib/practice/practiceManifest';
import { decodeUtf8 } from '@/lib/utf8';

import { getProject } from '../projects/ProjectsState';
import { createPracticeProject, type PracticeDependencies } from './PracticeProject';
import { replaceFileText } from './practiceTabs';

const EXERCISES_KIND: PracticeKind<ExerciseProgress> = {
  projectName: 'exercises',
  indexFileName: 'peacrab-exercises.json',
  indexSchema: exerciseProgressSchema,
};

const NO_PROJECT_STATE = { projectId: null, currentExercise: null, solvedNames: [] };

interface ExercisesState {
  /** Null until it is first needed. */
  catalog: ExerciseCatalog | null;
  /** The project with the answers and the progress. Null before the first exercise is opened. */
  projectId: string | null;
  currentExercise: Exercise | null;
  solvedNames: readonly string[];
  /** Also reads the progress again. */
  loadExercises: () => Promise<ExerciseCatalog>;
  /** Resolves to whether the exercise was opened. Reports its own failure. */
  openExercise: (exercise: Exercise) => Promise<boolean>;
  /** Asks for confirmation. Undo restores the user's code. */
  resetExercise: () => Promise<void>;
  createCheckJob: () => BuildJob;
  /** Call it when the Editor shows another file. */
  followActiveFile: () => Promise<void>;
}

export type ExercisesStore = StoreApi<ExercisesState>;

export function createExercisesStore(dependencies: PracticeDependencies): ExercisesStore {
  const { system, feedback, projects, openFiles } = dependencies;
  const { fileSystem } = system;

  const practiceProject = createPracticeProject(dependencies, {
    kind: EXERCISES_KIND,
    getInitialFiles: async () => ({
      index: { formatVersion: 1 as const, solvedNames: [] },
      manifest: practiceManifestSchema.parse((await loadCatalog()).manifest),
    }),
    selectByPath(files, path) {
      const exercise = findExercise(path);
      return exercise && { ...files, path, source: exercise.source };
    },
    onChange(loadedProject) {
      if (loadedProject === null) {
        store.setState(NO_PROJECT_STATE);
        return;
      }
      store.setState({
        projectId: loadedProject.project.id,
        currentExercise: findExercise(getBinaryPath(loadedProject.manifest)) ?? null,
        solvedNames: loadedProject.index.solvedNames,
      });
    },
  });

  function findExercise(path: string | undefined): Exercise | undefined {
    return store.getState().catalog?.exercises.find((exercise) => exercise.path === path);
  }

  function getDirectory(projectId: string): string {
    return getProjectDirectory(system.directories, getProject(projects.getState(), projectId));
  }

  async function readCatalog(): Promise<ExerciseCatalog> {
    const directory = await system.toolchain.prepareLearnContent('exercises');
    const bytes = await fileSystem.readFile(`${directory}/${CATALOG_FILE_NAME}`);
    return JSON.parse(decodeUtf8(bytes)) as ExerciseCatalog;
  }

  async function loadCatalog(): Promise<ExerciseCatalog> {
    const catalog = store.getState().catalog ?? (await readCatalog());
    store.setState({ catalog });
    return catalog;
  }

  async function setSolved(projectId: string, name: string, isSolved: boolean): Promise<void> {
    const directory = getDirectory(projectId);
    const progress = await readPracticeIndex(fileSystem, directory, EXERCISES_KIND);
    if (progress === null) return;
    const solvedNames = isSolved
      ? union(progress.solvedNames, [name])
      : without(progress.solvedNames, name);
    await writePracticeIndex(fileSystem, directory, EXERCISES_KIND, { ...progress, solvedNames });
    if (store.getState().projectId === projectId) store.setState({ solvedNames });
  }

  const store: ExercisesStore = createStore<ExercisesState>()((_set, get) => ({
    ...NO_PROJECT_STATE,
    catalog: null,
    followActiveFile: practiceProject.followActiveFile,

    async loadExercises() {
      const catalog = await loadCatalog();
      await practiceProject.loadProject();
      return catalog;
    },

    async openExercise({ name, path, source }) {
      try {
        return await practiceProject.openProgram((files) => ({ ...files, path, source }));
      } catch (error) {
        feedback.getState().reportError(`Cannot open ${name}`, error);
        return false;
      }
    },

    async resetExercise() {
      const { projectId, currentExercise } = get();
      if (projectId === null || currentExercise === null) return;
      const { name, path, source } = currentExercise;
      const isConfirmed = await feedback.getState().requestConfirmation({
        title: `Reset ${name}?`,
        message: 'The task replaces your answer, and the exercise counts as unsolved again.',
        confirmLabel: 'Reset',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await replaceFileText(openFiles, `${getDirectory(projectId)}/${path}`, source);
      await setSolved(projectId, name, false);
    },

    createCheckJob: () =>
      createCheckJob(get().catalog?.exercises ?? [], ({ name }, { project }) =>
        setSolved(project.id, name, true),
      ),
  }));

  projects.getState().onProjectRemoved(({ id }) => {
    if (id === store.getState().projectId) store.setState(NO_PROJECT_STATE);
  });
  return store;
}
