import { parseEnvironment, type RunConfiguration } from '@/lib/cargo/runConfiguration';
import { planTests, type TestScope } from '@/lib/cargo/testTargets';
import { UserError } from '@/lib/errors';

import type { BuildContext, BuildJob } from './BuildJob';
import { prepareWorkspace, runResolvedCommand } from './cargoJobs';

const NO_TEST_MESSAGE =
  'No test ran. Check that a “mod” line declares this file, and that the test’s features are on.';

const NO_FAILED_TEST_MESSAGE = 'The tests that failed no longer exist. Choose Test to run all.';

export function createTestJob(scope: TestScope, configuration: RunConfiguration): BuildJob {
  async function runJob(context: BuildContext): Promise<void> {
    const { args, modulePrefix } = planTests(await prepareWorkspace(context), configuration, scope);
    let resultCount = 0;
    await runResolvedCommand(context, args, {
      env: parseEnvironment(configuration.environmentText),
      modulePrefix,
      onTestResult: () => resultCount++,
    });
    // Cargo reports success for a filter that matches nothing.
    const hasFilter = scope.kind === 'function' || scope.kind === 'module';
    if (hasFilter && resultCount === 0) throw new UserError(NO_TEST_MESSAGE);
  }
  return { command: 'cargo test', runJob };
}

/** `args` come from `planFailedTests`. */
export function createFailedTestsJob(args: string[], configuration: RunConfiguration): BuildJob {
  async function runJob(context: BuildContext): Promise<void> {
    let resultCount = 0;
    await runResolvedCommand(context, args, {
      env: parseEnvironment(configuration.environmentText),
      onTestResult: () => resultCount++,
    });
    if (resultCount === 0) throw new UserError(NO_FAILED_TEST_MESSAGE);
  }
  return { command: 'cargo test', runJob };
}
