import { noop } from 'es-toolkit';

import type { AnalysisScope } from '@/api/lsp/AnalysisScope';
import { type AnalyzedProject, describeAnalyzedProject } from '@/api/lsp/AnalyzedProject';
import type { LanguageClient } from '@/api/lsp/LanguageClient';
import { runLanguageServer, type ServerListener } from '@/api/lsp/runLanguageServer';
import type { System } from '@/api/System';
import { DEFAULT_RUN_CONFIGURATION } from '@/lib/cargo/runConfiguration';
import { resolveRunBuild } from '@/lib/cargo/runTarget';
import type { Project } from '@/lib/model/project';

export interface StartedServer {
  client: LanguageClient;
  stopServer: () => Promise<unknown>;
}

export function describeDefaultProject({ directories }: System, project: Project) {
  const configuration = resolveRunBuild(project, null, DEFAULT_RUN_CONFIGURATION, undefined);
  return describeAnalyzedProject(directories, project, configuration);
}

/** Starts a server as the app does, but without the stores and their check of unsaved text. */
export function startLanguageServer(
  system: System,
  project: AnalyzedProject,
  getScope: () => Promise<AnalysisScope>,
  onStatus: ServerListener['onStatus'],
): Promise<StartedServer> {
  return new Promise((resolve, reject) => {
    const abortController = new AbortController();
    function stopServer(): Promise<void> {
      abortController.abort();
      return exit;
    }
    const listener: ServerListener = {
      onInitialized: (client) => resolve({ client, stopServer }),
      onStatus,
      onCompilationChange: noop,
      onDiagnostics: noop,
      onRestartRequired: noop,
      onDisconnected: noop,
    };
    const abortSignal = abortController.signal;
    const jobCount = system.cargoScheduler.getJobCount(project.projectId);
    const exit = runLanguageServer(system, { project, jobCount, getScope, listener, abortSignal });
    exit.catch(reject);
  });
}
