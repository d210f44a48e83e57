import { compact, noop, uniq } from 'es-toolkit';

import { hasPath } from '@/api/files/hasPath';
import { writeTextFiles } from '@/api/files/writeTextFiles';
import {
  type PracticeFiles,
  type PracticeKind,
  readPracticeIndex,
  readPracticeManifest,
  writePracticeIndex,
  writePracticeManifest,
} from '@/api/practice/practiceFiles';
import type { System } from '@/api/System';
import { runInStagingDirectory } from '@/api/workspace/staging';
import { getProjectDirectory } from '@/lib/appDirectories';
import type { Project } from '@/lib/model/project';
import { getRelativePath } from '@/lib/paths';
import { getBinaryPath, setBinaryPath } from '@/lib/practice/practiceManifest';
import { createSerialQueue } from '@/lib/serialQueue';
import { suggestProjectName } from '@/lib/validation/suggestProjectName';

import type { BuildsStore } from '../builds/BuildsState';
import type { RunPanelStore } from '../builds/runPanelStore';
import type { FeedbackStore } from '../feedback/feedbackStore';
import type { LanguageServerStore } from '../language/LanguageServerState';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectActiveFile } from '../openFiles/selectors';
import { type ProjectsStore, selectActiveProject } from '../projects/ProjectsState';
import type { TraceStore } from '../trace/traceStore';
import { showOnlyFile } from './practiceTabs';

export interface PracticeDependencies {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  builds: BuildsStore;
  runPanel: RunPanelStore;
  trace: TraceStore;
  languageServer: LanguageServerStore;
}

export interface LoadedProject<Index> extends PracticeFiles<Index> {
  project: Project;
}

/** A program to make the project's binary, and the index and manifest that go with it. */
export interface Selection<Index> extends PracticeFiles<Index> {
  /** Its root file, relative to the project. */
  path: string;
  /** Written when that file is missing. */
  source: string;
}

type Selector<Index> = (files: PracticeFiles<Index>) => Selection<Index>;

interface PracticeOptions<Index> {
  kind: PracticeKind<Index>;
  getInitialFiles: () => Promise<PracticeFiles<Index>>;
  /** Selects the program that the file at `path` belongs to, if there is one. */
  selectByPath: (files: PracticeFiles<Index>, path: string) => Selection<Index> | undefined;
  onChange: (loadedProject: LoadedProject<Index> | null) => void;
}

/**
 * An ordinary project whose one binary follows the open file. The compiler and the language server
 * therefore see one program, and Save all projects, Import and Delete need no special case.
 */
export interface PracticeProject<Index> {
  /** Reads the most recently opened project of its kind. Resolves to null when there is none. */
  loadProject: () => Promise<LoadedProject<Index> | null>;
  /** Shows a program, in a new project if needed. Resolves to false when the user cancels. */
  openProgram: (selectProgram: Selector<Index>) => Promise<boolean>;
  /** Selects the program of the focused file, if the open project is of its kind. Never rejects. */
  followActiveFile: () => Promise<void>;
}

export function createPracticeProject<Index>(
  {
    system,
    feedback,
    projects,
    openFiles,
    builds,
    runPanel,
    trace,
    languageServer,
  }: PracticeDependencies,
  { kind, getInitialFiles, selectByPath, onChange }: PracticeOptions<Index>,
): PracticeProject<Index> {
  const { fileSystem, directories } = system;
  const enqueueOperation = createSerialQueue();

  async function readProject(project: Project): Promise<LoadedProject<Index> | null> {
    const directory = getProjectDirectory(directories, project);
    const index = await readPracticeIndex(fileSystem, directory, kind);
    if (index === null) return null;
    const initialFiles = await getInitialFiles();
    const manifest = (await readPracticeManifest(fileSystem, directory)) ?? initialFiles.manifest;
    return { project, index, manifest };
  }

  async function loadProject(): Promise<LoadedProject<Index> | null> {
    const state = projects.getState();
    let loadedProject: LoadedProject<Index> | null = null;
    for (const project of uniq(compact([selectActiveProject(state), ...state.projects]))) {
      loadedProject ??= await readProject(project);
    }
    onChange(loadedProject);
    return loadedProject;
  }

  /** Writes the index first, because it can hold values that are removed from the manifest. */
  async function writeSelection(
    directory: string,
    { path, source, index, manifest: previousManifest }: Selection<Index>,
  ): Promise<PracticeFiles<Index>> {
    const manifest = setBinaryPath(previousManifest, path);
    await writePracticeIndex(fileSystem, directory, kind, index);
    if (!(await hasPath(fileSystem, `${directory}/${path}`))) {
      await writeTextFiles(fileSystem, directory, { [path]: source });
    }
    await writePracticeManifest(fileSystem, directory, manifest);
    return { index, manifest };
  }

  function createProject(selectProgram: Selector<Index>): Promise<Project> {
    return runInStagingDirectory(system, async (stagingDirectory) => {
      const existingNames = projects.getState().projects.map((project) => project.name);
      const name = suggestProjectName(kind.projectName, existingNames);
      const directory = `${stagingDirectory}/${name}`;
      await writeTextFiles(fileSystem, directory, { '.gitignore': '/target\n' });
      await writeSelection(directory, selectProgram(await getInitialFiles()));
      return projects.getState().addProject({ directory, name, source: 'new', isUnopened: true });
    });
  }

  async function switchProgram(project: Project, selectProgram: Selector<Index>): Promise<string> {
    // A run with several cargo commands would otherwise continue with the new program.
    await builds.getState().stopProjectRuns(project.id);
    await openFiles.getState().saveProjectFiles(project.id);
    const files = (await readProject(project)) ?? (await getInitialFiles());
    const selection = selectProgram(files);
    const directory = getProjectDirectory(directories, project);
    onChange({ project, ...(await writeSelection(directory, selection)) });
    if (selection.path !== getBinaryPath(files.manifest)) await clearPreviousProgram(project);
    return `${directory}/${selection.path}`;
  }

  async function clearPreviousProgram({ id }: Project): Promise<void> {
    runPanel.getState().setOpen(false);
    await builds.getState().deleteEndedRuns(id);
    if (projects.getState().activeProjectId !== id) return;
    await trace.getState().closeTrace();
    await openFiles.getState().checkDiskChanges();
    // The request fails only when the server ends, and the next one loads everything anyway.
    languageServer.getState().client?.reloadWorkspace().catch(noop);
  }

  async function openProgram(selectProgram: Selector<Index>): Promise<boolean> {
    const project = (await loadProject())?.project ?? (await createProject(selectProgram));
    // A write follows symlinks, which in a cloned project can point outside it.
    if (!(await projects.getState().requestTrust(project.id))) return false;
    const path = await switchProgram(project, selectProgram);
    projects.getState().openProject(project.id);
    return showOnlyFile(openFiles, project.id, path);
  }

  async function followActiveFile(): Promise<void> {
    const project = selectActiveProject(projects.getState());
    const loadedProject = project && (await readProject(project));
    if (!loadedProject) return;
    onChange(loadedProject);

    const file = selectActiveFile(openFiles.getState());
    if (file === undefined || !project.isTrusted) return;
    const path = getRelativePath(getProjectDirectory(directories, project), file.path);
    const selection = selectByPath(loadedProject, path);
    if (selection === undefined || selection.path === getBinaryPath(loadedProject.manifest)) return;
    await switchProgram(project, (savedFiles) => selectByPath(savedFiles, path) ?? selection);
    if (openFiles.getState().activeFileId === file.id) {
      await showOnlyFile(openFiles, project.id, file.path);
    }
  }

  return {
    loadProject: () => enqueueOperation(loadProject),
    openProgram: (selectProgram) => enqueueOperation(() => openProgram(selectProgram)),
    followActiveFile: () =>
      enqueueOperation(followActiveFile).catch((error: unknown) => {
        feedback.getState().reportError('Cannot switch to this file', error);
      }),
  };
}
