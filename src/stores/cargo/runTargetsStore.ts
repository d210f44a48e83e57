import { omit } from 'es-toolkit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Compilation } from '@/api/build/BackgroundBuilder';
import type { BuildJob } from '@/api/build/BuildJob';
import {
  type CargoSubcommand,
  CLEAN_JOB,
  createRunJob,
  createSubcommandJob,
} from '@/api/build/cargoJobs';
import { createTestJob } from '@/api/build/testJobs';
import { configureRunner } from '@/api/cargo/configureRunner';
import { readWorkspace } from '@/api/cargo/readWorkspace';
import { createPreviewJob } from '@/api/packaging/previewJob';
import { createRecordCollection } from '@/api/records/RecordCollection';
import type { System } from '@/api/System';
import { getProjectDirectory } from '@/lib/appDirectories';
import {
  DEFAULT_RUN_CONFIGURATION,
  parseEnvironment,
  type RunConfiguration,
  runConfigurationSchema,
} from '@/lib/cargo/runConfiguration';
import { applyActiveFile, planRun } from '@/lib/cargo/runTarget';
import type { TestScope } from '@/lib/cargo/testTargets';
import type { CargoWorkspace } from '@/lib/cargo/workspace';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { UserError } from '@/lib/errors';
import type { Project } from '@/lib/model/project';

import type { BuildsStore } from '../builds/BuildsState';
import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectActiveFile } from '../openFiles/selectors';
import { findProject, type ProjectsStore } from '../projects/ProjectsState';
import type { TerminalStore } from '../terminal/terminalStore';

const recordSchema = z.object({ projectId: z.string(), configuration: runConfigurationSchema });

/** Each action that starts a run resolves to its id, or to null when the user declined. */
interface RunTargetsState {
  /** By project id. A project without an entry has the default. */
  configurations: Readonly<Record<string, RunConfiguration>>;
  updateConfiguration: (projectId: string, changes: Partial<RunConfiguration>) => Promise<void>;
  /** Reads the packages to choose from, after asking for trust and saving dirty manifests. */
  loadWorkspace: (projectId: string) => Promise<CargoWorkspace>;
  runProject: (project: Project) => Promise<string | null>;
  /** Gives the program a pty instead of a BuildRun. Resolves to whether the session started. */
  runInTerminal: (project: Project) => Promise<boolean>;
  runSubcommand: (project: Project, subcommand: CargoSubcommand) => Promise<string | null>;
  runTests: (project: Project, scope: TestScope) => Promise<string | null>;
  cleanProject: (project: Project) => Promise<string | null>;
  /** Fires when a Run has compiled something. */
  onCompilation: (listener: (compilation: Compilation) => void) => Unsubscribe;
}

export type RunTargetsStore = StoreApi<RunTargetsState>;

export function selectConfiguration(state: RunTargetsState, projectId: string): RunConfiguration {
  return state.configurations[projectId] ?? DEFAULT_RUN_CONFIGURATION;
}

/** What each project runs, and the commands that run it. */
export async function createRunTargetsStore({
  system,
  feedback,
  projects,
  openFiles,
  builds,
  terminal,
}: {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  builds: BuildsStore;
  terminal: TerminalStore;
}): Promise<RunTargetsStore> {
  const records = createRecordCollection(system.keyValue, 'runConfigurations', recordSchema);
  const storedRecords = await records.readAllRecords();
  const compilations = createEmitter<Compilation>();
  const { prepareBuild, startBuild } = builds.getState();

  function reportRecordError(error: unknown): void {
    feedback.getState().reportError('Cannot save the run target', error);
  }

  function getConfiguration(project: Project): RunConfiguration {
    return selectConfiguration(store.getState(), project.id);
  }

  function getActiveFilePath(): string | undefined {
    return selectActiveFile(openFiles.getState())?.path;
  }

  function createProjectJob(project: Project): BuildJob {
    return project.kind === 'gui'
      ? createPreviewJob(system.packaging, getConfiguration(project))
      : createRunJob(getConfiguration(project), getActiveFilePath(), compilations.emitEvent);
  }

  const store = createStore<RunTargetsState>()((set, get) => ({
    configurations: Object.fromEntries(
      storedRecords.map(({ projectId, configuration }) => [projectId, configuration]),
    ),
    async updateConfiguration(projectId, changes) {
      const configuration = { ...selectConfiguration(get(), projectId), ...changes };
      set({ configurations: { ...get().configurations, [projectId]: configuration } });
      await records.writeRecord(projectId, { projectId, configuration }).catch(reportRecordError);
    },
    async loadWorkspace(projectId) {
      const project = findProject(projects.getState(), projectId);
      if (project === undefined || !(await projects.getState().requestTrust(project.id))) {
        throw new UserError('Cargo runs only in a project that you trust.');
      }
      await openFiles.getState().saveProjectFiles(project.id);
      const cwd = getProjectDirectory(system.directories, project);
      return readWorkspace(system.processRunner, { cwd });
    },
    runProject: (project) =>
      startBuild(project, { ...createProjectJob(project), isRunTarget: true }),
    async runInTerminal(project) {
      if (!(await prepareBuild(project))) return false;
      try {
        const workspace = await get().loadWorkspace(project.id);
        const configuration = applyActiveFile(
          workspace,
          getConfiguration(project),
          getActiveFilePath(),
        );
        const { args, env } = await configureRunner(system.processRunner, {
          cwd: getProjectDirectory(system.directories, project),
          args: planRun(workspace, configuration).runArgs,
          env: parseEnvironment(configuration.environmentText),
        });
        return await terminal.getState().startSession(project, { program: 'cargo', args, env });
      } catch (error) {
        feedback.getState().reportError('Cannot run', error);
        return false;
      }
    },
    runSubcommand: (project, subcommand) =>
      startBuild(
        project,
        createSubcommandJob(subcommand, getConfiguration(project), system.packaging),
      ),
    runTests: (project, scope) =>
      startBuild(project, createTestJob(scope, getConfiguration(project))),
    cleanProject: (project) => startBuild(project, CLEAN_JOB),
    onCompilation: compilations.subscribe,
  }));

  projects.getState().onProjectRemoved(({ id }) => {
    store.setState(({ configurations }) => ({ configurations: omit(configurations, [id]) }));
    records.deleteRecord(id).catch(reportRecordError);
  });
  return store;
}
