import { describeProcessExit } from '@/lib/processExit';

import type { Command, CommandResult } from '../../process/ProcessRunner';
import type { System } from '../../System';

export type PhoneCheckSystem = Pick<
  System,
  'device' | 'directories' | 'fileSystem' | 'processRunner'
>;

/**
 * A test of a capability that Android, its vendor or its kernel can deny. It runs only the app's
 * own programs, and its errors contain no user data, because they are copied into bug reports.
 */
export interface PhoneCheck {
  title: string;
  /** The advice that is shown when the check fails. */
  fixHint: string;
  timeoutMs: number;
  /** Rejects when it fails. The message of a `UserError` replaces `fixHint`. */
  runCheck: (system: PhoneCheckSystem, abortSignal: AbortSignal) => Promise<void>;
}

export type PhoneCheckResult =
  { status: 'passed'; durationMs: number } | { status: 'failed'; fixHint: string; details: string };

export const REINSTALL_HINT =
  'Choose Reinstall tools in About. If that does not help, send the report to the developers.';

export function assertCommandOutput(
  { program }: Pick<Command, 'program'>,
  { exitCode, stdout, stderr }: CommandResult,
  expectedOutput: string,
): void {
  if (exitCode !== 0 || !stdout.includes(expectedOutput)) {
    throw new Error(describeProcessExit(program, exitCode, stderr + stdout));
  }
}
