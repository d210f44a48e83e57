import { keyBy, memoize, noop, omit, once, sortBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { BuildJob } from '@/api/build/BuildJob';
import { executeJob } from '@/api/build/executeJob';
import { createRunHistory } from '@/api/build/RunHistory';
import type { RunRecorder } from '@/api/build/RunRecorder';
import type { CargoLease } from '@/api/cargo/CargoRequest';
import { evictCachesIfStorageIsLow } from '@/api/storage/evictCaches';
import type { System } from '@/api/System';
import { INITIAL_PTY_SIZE } from '@/api/terminal/PtyScreen';
import { createEmitter } from '@/lib/emitter';
import { type BuildRun, isRunActive } from '@/lib/model/buildRun';
import type { BuildStatus, Project } from '@/lib/model/project';
import type { RunOutput } from '@/lib/output/OutputBuffer';
import { createStatusEvent } from '@/lib/output/outputEvent';
import { createTaskGroup } from '@/lib/TaskGroup';

import type { DependenciesStore } from '../cargo/dependenciesStore';
import { confirmFreeStorage } from '../device/confirmFreeStorage';
import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { findProject, type ProjectsStore } from '../projects/ProjectsState';
import { type BuildsState, type BuildsStore, listProjectRuns } from './BuildsState';
import { trackRunPhases } from './trackRunPhases';

/** Older runs are deleted with their logs. */
const MAX_RUNS_PER_PROJECT = 20;

const RESTART_NOTE = 'Stopping the previous run\n';

interface BuildsDependencies {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  dependencies: DependenciesStore;
}

interface RunRequest {
  runId: string;
  project: Project;
  job: BuildJob;
  recorder: RunRecorder;
}

export async function createBuildsStore({
  system,
  feedback,
  projects,
  openFiles,
  dependencies,
}: BuildsDependencies): Promise<BuildsStore> {
  const history = createRunHistory(system);
  const tasks = createTaskGroup<BuildRun>();
  const runEnded = createEmitter<BuildRun>();
  const jobsByRunId = new Map<string, BuildJob>();
  const loadHistoryOnce = memoize(loadHistory);
  let isDisposed = false;

  function reportHistoryError(error: unknown): void {
    feedback.getState().reportBackgroundError('Cannot update the run history', error);
  }

  /** Reading the runs of every project at start would delay the first screen. */
  async function loadHistory(projectId: string | null): Promise<void> {
    if (projectId === null) return;
    try {
      const storedRuns = sortBy(await history.readRuns(projectId), ['startedAt']);
      store.setState(({ runs }) => ({ runs: { ...keyBy(storedRuns, (run) => run.id), ...runs } }));
    } catch (error) {
      feedback.getState().reportError('Cannot read the run history', error);
    }
  }

  function saveRun(run: BuildRun): void {
    store.setState(({ runs }) => ({ runs: { ...runs, [run.id]: run } }));
    history.saveRun(run).catch(reportHistoryError);
    if (!isRunActive(run)) runEnded.emitEvent(run);
  }

  function updateRun(runId: string, changes: Partial<BuildRun>): void {
    const run = store.getState().runs[runId];
    if (run !== undefined) saveRun({ ...run, ...changes });
  }

  async function deleteRun(run: BuildRun): Promise<void> {
    store.setState(({ runs }) => ({ runs: omit(runs, [run.id]) }));
    jobsByRunId.delete(run.id);
    await history.deleteRun(run).catch(reportHistoryError);
  }

  async function deleteHistory(projectId: string): Promise<void> {
    await loadHistoryOnce(projectId);
    const runs = listProjectRuns(store.getState(), projectId);
    await Promise.all([...runs.map(deleteRun), stopProjectRuns(projectId)]);
  }

  async function deleteEndedRuns(projectId: string, keptRunCount = 0): Promise<void> {
    const runs = listProjectRuns(store.getState(), projectId).slice(keptRunCount);
    await Promise.all(runs.filter((run) => !isRunActive(run)).map(deleteRun));
  }

  function setBuildStatus(projectId: string, lastBuildStatus: BuildStatus): void {
    void projects.getState().updateProject(projectId, { lastBuildStatus });
  }

  async function endRun(request: RunRequest, result: Partial<BuildRun>): Promise<void> {
    const { runId, project, recorder } = request;
    await recorder.finishRecording();
    if (isDisposed) return;
    store.setState(({ activities, programs }) => ({
      activities: omit(activities, [runId]),
      programs: omit(programs, [runId]),
    }));
    updateRun(runId, { ...result, endedAt: new Date().toISOString() });
    void deleteEndedRuns(project.id, MAX_RUNS_PER_PROJECT);
  }

  async function executeRun(request: RunRequest, lease: CargoLease): Promise<void> {
    const { runId, project, job, recorder } = request;
    const { isRunTarget = false, successStatus = 'success' } = job;
    const previousStatus = findProject(projects.getState(), project.id)?.lastBuildStatus ?? 'none';
    updateRun(runId, { state: 'running', startedAt: new Date().toISOString() });
    setBuildStatus(project.id, 'building');
    const endBuild = once((status: BuildStatus) => {
      setBuildStatus(project.id, status);
      lease.release();
    });

    const result = await executeJob(job, {
      system,
      project,
      abortSignal: lease.abortSignal,
      jobCount: lease.jobCount,
      observer: {
        ...trackRunPhases(store, { runId, projectId: project.id, isRunTarget }, () => {
          updateRun(runId, { hasProgramStarted: true });
          endBuild('success');
        }),
        onOutputEvent: recorder.recordEvent,
        onCommandChange: (command) => updateRun(runId, { command }),
        onDependencyStatus: (status) => dependencies.getState().recordStatus(project.id, status),
      },
    });
    if (isDisposed) return;

    // After a program has started, the build has already ended with success.
    if (result.state === 'failed') endBuild('failed');
    else endBuild(result.state === 'succeeded' ? successStatus : previousStatus);
    await endRun(request, result);
    // Cargo writes Cargo.lock, and the program can write anything.
    void openFiles.getState().checkDiskChanges();
  }

  /** A run that is queued or building would start a second copy of the program later. */
  async function stopPreviousRuns({ runId, project, recorder }: RunRequest): Promise<void> {
    const previousRunIds = listProjectRuns(store.getState(), project.id)
      .filter((run) => run.id !== runId && isRunActive(run) && jobsByRunId.get(run.id)?.isRunTarget)
      .map((run) => run.id);
    if (previousRunIds.length > 0) recorder.recordEvent(createStatusEvent(RESTART_NOTE));
    await tasks.cancelTasks((run) => previousRunIds.includes(run.id));
  }

  async function scheduleRun(request: RunRequest, abortSignal: AbortSignal): Promise<void> {
    const { project, job, recorder } = request;
    // The old program must have released its ports and files before the new one starts.
    if (job.isRunTarget) await stopPreviousRuns(request);
    const lease = await system.cargoScheduler
      .acquireLease({
        projectId: project.id,
        priority: 'user',
        cause: `${job.command} in ${project.name}`,
        abortSignal,
        reusesBackgroundBuild: job.reusesBackgroundBuild,
        onWait: (cause) => recorder.recordEvent(createStatusEvent(`Waiting for ${cause}\n`)),
      })
      // A user's request is rejected only when it is stopped while it waits.
      .catch(() => null);
    if (lease === null) await endRun(request, { state: 'cancelled' });
    else await executeRun(request, { ...lease, abortSignal }).finally(lease.release);
  }

  function stopProjectRuns(projectId: string): Promise<void> {
    return tasks.cancelTasks((run) => run.projectId === projectId);
  }

  function enqueueJob(project: Project, job: BuildJob): string {
    const run = history.createRun(project.id, job.command);
    const request = { runId: run.id, project, job, recorder: history.startRecording(run) };
    const releaseTask = system.foregroundTasks.acquireTask({
      label: `Building or running ${project.name}`,
      canIdle: true,
      isPaused: () => store.getState().programs[run.id]?.isPaused === true,
      onStopRequest: () => void stopProjectRuns(project.id),
    });
    jobsByRunId.set(run.id, job);
    saveRun(run);
    void tasks.runTask(run, (abortSignal) =>
      scheduleRun(request, abortSignal).finally(releaseTask),
    );
    return run.id;
  }

  async function prepareBuild(project: Project): Promise<boolean> {
    try {
      if (!(await projects.getState().requestTrust(project.id))) return false;
      await evictCachesIfStorageIsLow(system, projects.getState().activeProjectId);
      await openFiles.getState().saveProjectFiles(project.id);
      await projects.getState().refreshProjectKind(project.id);
      return await confirmFreeStorage(system.device, feedback);
    } catch (error) {
      feedback.getState().reportError('Cannot build', error);
      return false;
    }
  }

  const store: BuildsStore = createStore<BuildsState>()((set, get) => ({
    runs: {},
    activities: {},
    programs: {},
    displaySize: INITIAL_PTY_SIZE,
    resizeDisplay: (displaySize) => set({ displaySize }),
    prepareBuild,
    enqueueJob,
    startBuild: async (project, job) =>
      (await prepareBuild(project)) ? enqueueJob(project, job) : null,
    stopRun: (runId) => tasks.cancelTasks((run) => run.id === runId),
    stopProjectRuns,
    async deleteEndedRuns(projectId) {
      await loadHistoryOnce(projectId);
      await deleteEndedRuns(projectId);
    },
    findJob: (runId) => jobsByRunId.get(runId),
    watchOutput(runId, listener) {
      const run = get().runs[runId];
      return run === undefined ? noop : history.watchOutput(run, listener);
    },
    readOutput(runId) {
      let unsubscribe = noop;
      return new Promise<RunOutput>((resolve) => {
        unsubscribe = get().watchOutput(runId, resolve);
      }).finally(() => unsubscribe());
    },
    onRunEnd: runEnded.subscribe,
    dispose() {
      isDisposed = true;
      void tasks.cancelTasks();
    },
  }));

  projects.getState().onProjectRemoved((project) => void deleteHistory(project.id));
  projects.subscribe(({ activeProjectId }) => void loadHistoryOnce(activeProjectId));
  await loadHistoryOnce(projects.getState().activeProjectId);
  return store;
}
