import type { RunFailure } from '@/lib/output/outputEvent';
import { describeProcessExit } from '@/lib/processExit';

/** Cargo has already printed the cause. `failure` adds an explanation where one is known. */
export class CargoExitError extends Error {
  override name = 'CargoExitError';
  readonly exitCode: number;
  readonly failure: RunFailure | null;

  constructor(exitCode: number, failure: RunFailure | null) {
    super(describeProcessExit('cargo', exitCode));
    this.exitCode = exitCode;
    this.failure = failure;
  }
}
