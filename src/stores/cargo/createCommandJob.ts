import type { Compilation } from '@/api/build/BackgroundBuilder';
import type { BuildJob } from '@/api/build/BuildJob';
import { createRunJob, createSubcommandJob } from '@/api/build/cargoJobs';
import { createFailedTestsJob, createTestJob } from '@/api/build/testJobs';
import { createPreviewJob } from '@/api/packaging/previewJob';
import type { System } from '@/api/System';
import type { RunCommand } from '@/lib/cargo/RunCommand';
import type { RunConfiguration } from '@/lib/cargo/runConfiguration';
import type { Project } from '@/lib/model/project';

import type { DebuggerStore } from '../debugger/debuggerStore';
import type { ExercisesStore } from '../practice/exercisesStore';
import type { TraceStore } from '../trace/traceStore';

interface JobDependencies {
  system: System;
  debuggerStore: DebuggerStore;
  trace: TraceStore;
  exercises: ExercisesStore;
}

interface JobRequest {
  project: Project;
  command: RunCommand;
  configuration: RunConfiguration;
  activeFilePath: string | undefined;
  /** Called when a `run` command has compiled something. */
  onCompilation: (compilation: Compilation) => void;
}

/** Maps a `RunCommand` to the job that executes it. */
export function createCommandJob(
  { system, debuggerStore, trace, exercises }: JobDependencies,
  { project, command, configuration, activeFilePath, onCompilation }: JobRequest,
): BuildJob {
  switch (command.kind) {
    case 'run': {
      const job =
        project.kind === 'gui'
          ? createPreviewJob(system, configuration)
          : createRunJob(configuration, activeFilePath, onCompilation);
      return { ...job, isRunTarget: true };
    }
    case 'debug':
      return debuggerStore
        .getState()
        .createJob({ configuration, activeFilePath, scope: command.scope });
    case 'trace':
      return trace.getState().createJob({ configuration, activeFilePath }, command.tracedFunction);
    case 'build':
    case 'clippy':
      return createSubcommandJob(command.kind, configuration, system.packaging);
    case 'check':
      return exercises.getState().createCheckJob();
    case 'test':
      return createTestJob(command.scope, configuration);
    case 'failedTests':
      return createFailedTestsJob(command.args, configuration);
  }
}
