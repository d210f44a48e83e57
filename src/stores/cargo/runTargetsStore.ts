import { omit } from 'es-toolkit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Compilation } from '@/api/build/BackgroundBuilder';
import type { BuildJob } from '@/api/build/BuildJob';
import { type CargoSubcommand, CLEAN_JOB } from '@/api/build/cargoJobs';
import { configureRunner } from '@/api/cargo/configureRunner';
import { readWorkspace } from '@/api/cargo/readWorkspace';
import { createRecordCollection } from '@/api/records/RecordCollection';
import type { System } from '@/api/System';
import { getProjectDirectory } from '@/lib/appDirectories';
import { planFailedTests } from '@/lib/cargo/failedTests';
import { DEFAULT_RUN_COMMAND, type RunCommand } from '@/lib/cargo/RunCommand';
import {
  DEFAULT_RUN_CONFIGURATION,
  parseEnvironment,
  type RunConfiguration,
  runConfigurationSchema,
} from '@/lib/cargo/runConfiguration';
import { applyActiveFile, planRun } from '@/lib/cargo/runTarget';
import { listTargetChoices, type TargetChoice } from '@/lib/cargo/targetChoices';
import type { TestScope } from '@/lib/cargo/testTargets';
import type { CargoWorkspace } from '@/lib/cargo/workspace';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { UserError } from '@/lib/errors';
import type { BuildRun } from '@/lib/model/buildRun';
import type { Project } from '@/lib/model/project';

import type { BuildsStore } from '../builds/BuildsState';
import type { RunPanelStore } from '../builds/runPanelStore';
import type { DebuggerStore } from '../debugger/debuggerStore';
import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectActiveFile } from '../openFiles/selectors';
import type { ExercisesStore } from '../practice/exercisesStore';
import { findProject, type ProjectsStore } from '../projects/ProjectsState';
import type { TerminalStore } from '../terminal/terminalStore';
import type { TraceStore } from '../trace/traceStore';
import { createCommandJob } from './createCommandJob';

const recordSchema = z.object({ projectId: z.string(), configuration: runConfigurationSchema });

/** Each action that starts a run resolves to its id, or to null when the user declined. */
interface RunTargetsState {
  /** By project id. A project without an entry has the default. */
  configurations: Readonly<Record<string, RunConfiguration>>;
  /** By project id: what Run repeats. */
  lastCommands: Readonly<Record<string, RunCommand>>;
  updateConfiguration: (projectId: string, changes: Partial<RunConfiguration>) => Promise<void>;
  /** Reads the packages to choose from, after asking for trust and saving dirty manifests. */
  loadWorkspace: (projectId: string) => Promise<CargoWorkspace>;
  /** Shows no dialog and saves no file. An untrusted or unreadable project gives an empty list. */
  listTargets: (projectId: string) => Promise<TargetChoice[]>;
  /** Makes `command` the one that Run repeats, and opens the panel on its run. */
  startCommand: (project: Project, command: RunCommand) => Promise<string | null>;
  /** Only the runs since the app started still have their command. */
  findCommand: (runId: string) => RunCommand | undefined;
  runProject: (project: Project) => Promise<string | null>;
  /** Gives the program a pty instead of a BuildRun. Resolves to whether the session started. */
  runInTerminal: (project: Project) => Promise<boolean>;
  runSubcommand: (project: Project, subcommand: CargoSubcommand) => Promise<string | null>;
  runTests: (project: Project, scope: TestScope) => Promise<string | null>;
  /** Tests the package of the open file. */
  testOpenPackage: (project: Project) => Promise<string | null>;
  rerunFailedTests: (project: Project, run: BuildRun) => Promise<string | null>;
  cleanProject: (project: Project) => Promise<string | null>;
  /** Fires when a Run has compiled something. */
  onCompilation: (listener: (compilation: Compilation) => void) => Unsubscribe;
}

export type RunTargetsStore = StoreApi<RunTargetsState>;

export function selectConfiguration(state: RunTargetsState, projectId: string): RunConfiguration {
  return state.configurations[projectId] ?? DEFAULT_RUN_CONFIGURATION;
}

export function selectLastCommand(state: RunTargetsState, projectId: string): RunCommand {
  return state.lastCommands[projectId] ?? DEFAULT_RUN_COMMAND;
}

/** Each project's run configuration, and the actions that start cargo with it. */
export async function createRunTargetsStore({
  system,
  feedback,
  projects,
  openFiles,
  builds,
  runPanel,
  terminal,
  debuggerStore,
  trace,
  exercises,
}: {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  builds: BuildsStore;
  runPanel: RunPanelStore;
  terminal: TerminalStore;
  debuggerStore: DebuggerStore;
  trace: TraceStore;
  exercises: ExercisesStore;
}): Promise<RunTargetsStore> {
  const records = createRecordCollection(system.keyValue, 'runConfigurations', recordSchema);
  const storedRecords = await records.readAllRecords();
  const compilations = createEmitter<Compilation>();
  const commandsByJob = new WeakMap<BuildJob, RunCommand>();
  const { enqueueJob, findJob, prepareBuild, readOutput, startBuild } = builds.getState();

  function reportRecordError(error: unknown): void {
    feedback.getState().reportError('Cannot save the run target', error);
  }

  function getConfiguration(project: Project): RunConfiguration {
    return selectConfiguration(store.getState(), project.id);
  }

  function getActiveFilePath(): string | undefined {
    return selectActiveFile(openFiles.getState())?.path;
  }

  function setLastCommand(projectId: string, command: RunCommand): void {
    store.setState(({ lastCommands }) => ({
      lastCommands: { ...lastCommands, [projectId]: command },
    }));
  }

  async function startCommand(project: Project, command: RunCommand): Promise<string | null> {
    const activeFilePath = getActiveFilePath();
    if (!(await prepareBuild(project))) return null;
    // Saving Cargo.toml can have changed the project's kind, which selects the job.
    const savedProject = findProject(projects.getState(), project.id);
    if (savedProject === undefined) return null;
    const job = createCommandJob(
      { system, debuggerStore, trace, exercises },
      {
        project: savedProject,
        command,
        configuration: getConfiguration(project),
        activeFilePath,
        onCompilation: compilations.emitEvent,
      },
    );
    commandsByJob.set(job, command);
    const runId = enqueueJob(savedProject, job);
    setLastCommand(project.id, command);
    runPanel.getState().showRun(runId);
    return runId;
  }

  const store = createStore<RunTargetsState>()((set, get) => ({
    configurations: Object.fromEntries(
      storedRecords.map(({ projectId, configuration }) => [projectId, configuration]),
    ),
    lastCommands: {},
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
    async listTargets(projectId) {
      const project = findProject(projects.getState(), projectId);
      if (!project?.isTrusted || project.kind === 'gui') return [];
      const cwd = getProjectDirectory(system.directories, project);
      // Any command of the menu then reports what is wrong with the manifest.
      return readWorkspace(system.processRunner, { cwd }).then(listTargetChoices, () => []);
    },
    startCommand,
    findCommand(runId) {
      const job = findJob(runId);
      return job && commandsByJob.get(job);
    },
    runProject: (project) => startCommand(project, { kind: 'run' }),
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
    runSubcommand: (project, kind) => startCommand(project, { kind }),
    runTests: (project, scope) => startCommand(project, { kind: 'test', scope }),
    testOpenPackage: (project) =>
      get().runTests(project, { kind: 'package', filePath: getActiveFilePath() }),
    async rerunFailedTests(project, run) {
      const { testResults } = await readOutput(run.id);
      const failures = testResults.filter(({ outcome }) => outcome === 'failed');
      const args = planFailedTests(
        run.command,
        failures.map(({ name }) => name),
      );
      return startCommand(project, { kind: 'failedTests', args });
    },
    cleanProject: (project) => startBuild(project, CLEAN_JOB),
    onCompilation: compilations.subscribe,
  }));

  exercises.subscribe(({ projectId, currentExercise }, previousState) => {
    const isNewExercise =
      projectId !== previousState.projectId || currentExercise !== previousState.currentExercise;
    if (projectId !== null && isNewExercise) setLastCommand(projectId, { kind: 'check' });
  });
  projects.getState().onProjectRemoved(({ id }) => {
    store.setState(({ configurations, lastCommands }) => ({
      configurations: omit(configurations, [id]),
      lastCommands: omit(lastCommands, [id]),
    }));
    records.deleteRecord(id).catch(reportRecordError);
  });
  return store;
}
