import type { FakeProgram } from '../../FakeProgram';
// Recorded from rustc 1.95.
import explanations from './recordings/explanations.json';

/** Implements only `rustc --explain E0308`, for the one error that the other fakes report. */
export const runRustc: FakeProgram = ({ args, writeStdout }) => {
  if (args.join(' ') !== '--explain E0308') return 1;
  writeStdout(explanations.E0308);
  return 0;
};
