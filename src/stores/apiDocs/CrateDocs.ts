import { generateCrateDocs, listProjectCrates } from '@/api/apiDocs/generateCrateDocs';
import { readCrateApiPage } from '@/api/apiDocs/readCrateDocs';
import { readWorkspace } from '@/api/cargo/readWorkspace';
import { type AnalyzedProject, describeAnalyzedProject } from '@/api/lsp/AnalyzedProject';
import type { System } from '@/api/System';
import type { LoadedApiPage } from '@/lib/apiDocs/ApiPage';
import { getCrateName } from '@/lib/apiDocs/apiPaths';
import type { ProjectCrate } from '@/lib/apiDocs/projectCrates';
import { getProjectDirectory } from '@/lib/appDirectories';
import { resolveRunBuild } from '@/lib/cargo/runTarget';
import type { Project } from '@/lib/model/project';
import { isInsideDirectory } from '@/lib/paths';
import { createTaskGroup } from '@/lib/TaskGroup';

import type { DependenciesStore } from '../cargo/dependenciesStore';
import { type RunTargetsStore, selectConfiguration } from '../cargo/runTargetsStore';

export interface CrateDocsContext {
  system: System;
  dependencies: DependenciesStore;
  runTargets: RunTargetsStore;
}

/** A `sources` change keeps the cached crate list and the downloaded crates' documentation. */
export type ChangeScope = 'sources' | 'manifests';

/** The documentation of one project's crates. Cargo runs once for each, until something changes. */
export interface CrateDocs {
  listCrates: () => Promise<ProjectCrate[]>;
  readPage: (path: string) => Promise<LoadedApiPage | null>;
  markOutdated: (scope: ChangeScope) => void;
  stopTasks: () => Promise<void>;
}

interface CrateGraph {
  analyzedProject: AnalyzedProject;
  crates: ProjectCrate[];
}

export function openCrateDocs(
  { system, dependencies, runTargets }: CrateDocsContext,
  project: Project,
  reportProgress: (message: string | null) => void,
): CrateDocs {
  const { directories, cargoScheduler } = system;
  const tasks = createTaskGroup();
  const generationsByCrate = new Map<ProjectCrate, Promise<void>>();
  let graph: Promise<CrateGraph> | null = null;

  async function readGraph(abortSignal: AbortSignal): Promise<CrateGraph> {
    const cwd = getProjectDirectory(directories, project);
    const workspace = await readWorkspace(system.processRunner, { cwd, abortSignal });
    const runConfiguration = selectConfiguration(runTargets.getState(), project.id);
    const configuration = resolveRunBuild(project, workspace, runConfiguration, undefined);
    const analyzedProject = describeAnalyzedProject(directories, project, configuration);
    const listCrates = (): Promise<ProjectCrate[]> =>
      listProjectCrates(system, analyzedProject, abortSignal);
    const crates = await listCrates().catch(async (error: unknown) => {
      if (abortSignal.aborted) throw error;
      // The download also writes a missing lock file, or rejects with the unavailable dependency.
      await dependencies.getState().downloadDependencies(project);
      return listCrates();
    });
    return { analyzedProject, crates };
  }

  function getGraph(): Promise<CrateGraph> {
    graph ??= tasks.runTask(null, readGraph).catch((error: unknown) => {
      graph = null;
      throw error;
    });
    return graph;
  }

  async function documentCrate(
    crate: ProjectCrate,
    { analyzedProject, crates }: CrateGraph,
    abortSignal: AbortSignal,
  ): Promise<void> {
    const cause = `the documentation of ${crate.name}`;
    const onWait = (otherCause: string): void => reportProgress(`Waiting for ${otherCause}…`);
    onWait(cargoScheduler.isAnalysisPaused() ? 'free memory' : 'cargo');
    try {
      await cargoScheduler.runTask(
        { projectId: project.id, priority: 'documentation', cause, abortSignal, onWait },
        (lease) => {
          reportProgress(`Documenting ${crate.name}. The first time can take a few minutes.`);
          return generateCrateDocs(system, analyzedProject, { crate, crates }, lease);
        },
      );
    } catch (error) {
      generationsByCrate.delete(crate);
      throw error;
    } finally {
      reportProgress(null);
    }
  }

  async function readPage(path: string, abortSignal: AbortSignal): Promise<LoadedApiPage | null> {
    const currentGraph = await getGraph();
    const { analyzedProject, crates } = currentGraph;
    const crate = crates.find(({ name }) => name === getCrateName(path));
    if (crate === undefined) return null;
    const generation =
      generationsByCrate.get(crate) ?? documentCrate(crate, currentGraph, abortSignal);
    generationsByCrate.set(crate, generation);
    await generation;
    return readCrateApiPage(system, analyzedProject.cacheDirectory, path, crates);
  }

  return {
    listCrates: async () => (await getGraph()).crates,
    readPage: (path) => tasks.runTask(null, (abortSignal) => readPage(path, abortSignal)),
    markOutdated(scope) {
      if (scope === 'manifests') graph = null;
      for (const crate of generationsByCrate.keys()) {
        const isDownloaded = isInsideDirectory(crate.rootFilePath, directories.cargoHome);
        if (scope === 'manifests' || !isDownloaded) generationsByCrate.delete(crate);
      }
    },
    stopTasks: () => tasks.cancelTasks(),
  };
}
