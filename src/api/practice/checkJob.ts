import { UserError } from '@/lib/errors';
import { type Exercise, planCheck } from '@/lib/practice/exercises';

import type { BuildContext, BuildJob } from '../build/BuildJob';
import { prepareWorkspace, runResolvedCommand } from '../build/cargoJobs';

/** Checks the exercise that Cargo.toml names, and waits for `onSolved` if it passes. */
export function createCheckJob(
  exercises: readonly Exercise[],
  onSolved: (exercise: Exercise, context: BuildContext) => Promise<void>,
): BuildJob {
  async function runJob(context: BuildContext): Promise<void> {
    const { packages } = await prepareWorkspace(context);
    const sourcePaths = packages.flatMap(({ targets }) =>
      targets.map(({ sourcePath }) => sourcePath),
    );
    const exercise = exercises.find(({ path }) =>
      sourcePaths.includes(`${context.projectDirectory}/${path}`),
    );
    if (exercise === undefined) throw new UserError('Open an exercise from the list to check it.');

    for (const args of planCheck(exercise)) {
      await runResolvedCommand(context, args, { hasEmptyInput: true });
    }
    await onSolved(exercise, context);
  }
  return { command: 'cargo build', isRunTarget: true, runJob };
}
