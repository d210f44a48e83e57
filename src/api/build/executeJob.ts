import { explainBuildError } from '@/lib/cargo/explainFailure';
import { describeError, getErrorMessage, UserError } from '@/lib/errors';
import type { BuildRun } from '@/lib/model/buildRun';
import { createFailureEvent, type OutputEvent } from '@/lib/output/outputEvent';

import { CargoCommandError } from '../cargo/runCargoCommand';
import type { BuildJob } from './BuildJob';
import { CargoExitError } from './CargoExitError';
import { type BuildContextOptions, createBuildContext } from './createBuildContext';

function getFailureEvents(error: unknown): OutputEvent[] {
  if (error instanceof CargoExitError) {
    return error.failure === null ? [] : [{ type: 'failure', failure: error.failure }];
  }
  if (error instanceof CargoCommandError) {
    // In the output, the error's line in Cargo.toml becomes a link.
    return [
      { type: 'text', text: `error: ${error.message}\n` },
      createFailureEvent(explainBuildError(error.message) ?? 'Cargo cannot load this project.'),
    ];
  }
  if (error instanceof UserError) return [createFailureEvent(error.message)];
  // A system error, such as a failed spawn, names its path only in the original text.
  return [
    { type: 'text', text: `${getErrorMessage(error)}\n` },
    createFailureEvent(`The build cannot continue. ${describeError(error)}`),
  ];
}

/** Never rejects: the cause of a failure goes to the observer as an output event. */
export async function executeJob(
  job: BuildJob,
  options: BuildContextOptions,
): Promise<Pick<BuildRun, 'state' | 'exitCode'>> {
  const { abortSignal, observer } = options;
  try {
    const context = createBuildContext(options);
    context.startStep('Preparing');
    await job.runJob(context);
    return { state: abortSignal.aborted ? 'cancelled' : 'succeeded', exitCode: 0 };
  } catch (error) {
    const exitCode = error instanceof CargoExitError ? error.exitCode : undefined;
    if (abortSignal.aborted) return { state: 'cancelled', exitCode };
    getFailureEvents(error).forEach((event) => observer.onOutputEvent(event));
    return { state: 'failed', exitCode };
  }
}
