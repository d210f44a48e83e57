import type { FakeProgramContext } from '../../FakeProgram';
// Recorded from rustc 1.95, without the liveness of regions and the comments on constants.
import recording from './recordings/mirDump.json';

/** The only function for which the fake has a recorded MIR dump. */
export const RECORDED_FUNCTION = recording.sourceLines.join('\n');
export const RECORDED_MIR_DUMP = recording.dumpLines.join('\n');

/** Stands in for the rustc wrapper. Writes a dump if `src/main.rs` begins with the recorded function. */
export function replayMirDump(
  { env, fileSystem }: FakeProgramContext,
  readMainSource: () => string,
): void {
  const directory = env.PEACRAB_MIR_DIRECTORY;
  if (directory === undefined || !readMainSource().startsWith(RECORDED_FUNCTION)) return;
  fileSystem.writeText(`${directory}/normal/1/main.main.-------.nll.0.mir`, RECORDED_MIR_DUMP);
}
