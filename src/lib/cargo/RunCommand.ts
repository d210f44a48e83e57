import type { TracedFunction } from '../trace/listFunctions';
import type { TestItemScope, TestScope } from './testTargets';

/** A user's request. Repeating it uses the current files and run target. */
export type RunCommand =
  | { kind: 'run' | 'build' | 'clippy' }
  /** Checks the open exercise. */
  | { kind: 'check' }
  | { kind: 'test'; scope: TestScope }
  /** Without a scope, the run target is debugged. */
  | { kind: 'debug'; scope?: TestItemScope }
  | { kind: 'trace'; tracedFunction?: TracedFunction }
  | { kind: 'failedTests'; args: string[] };

export const DEFAULT_RUN_COMMAND: RunCommand = { kind: 'run' };

export const RUN_COMMAND_VERBS: Record<RunCommand['kind'], string> = {
  run: 'Run',
  debug: 'Debug',
  trace: 'Trace',
  build: 'Build',
  clippy: 'Clippy',
  check: 'Check',
  test: 'Test',
  failedTests: 'Test',
};

/** Returns a user-facing label, such as "Clippy" or "Test tests::adds". */
export function describeRunCommand(command: RunCommand): string {
  if (command.kind === 'failedTests') return 'Test the failures';
  if (command.kind === 'debug' && command.scope) return `Debug ${command.scope.itemPath}`;
  if (command.kind === 'trace' && command.tracedFunction) {
    return `Trace ${command.tracedFunction.name}`;
  }
  if (command.kind !== 'test' || command.scope.kind === 'package') {
    return RUN_COMMAND_VERBS[command.kind];
  }
  return `Test ${command.scope.kind === 'workspace' ? 'all members' : command.scope.itemPath}`;
}
