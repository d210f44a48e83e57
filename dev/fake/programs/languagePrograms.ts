import type { FakeProgram } from '../FakeProgram';
import { runRustAnalyzer } from './rustAnalyzer/rustAnalyzer';
import { runRustc } from './rustc/rustc';

const GREP_NO_MATCH_EXIT_CODE = 1;

/** Implements `realpath --zero -- PATH...`. The fake file system has no symlinks. */
const runRealpath: FakeProgram = ({ args, writeStdout }) => {
  for (const path of args.slice(args.indexOf('--') + 1)) writeStdout(`${path}\0`);
  return 0;
};

/** The programs that code intelligence starts, besides cargo. */
export const LANGUAGE_PROGRAMS: Record<string, FakeProgram> = {
  'rust-analyzer': runRustAnalyzer,
  rustc: runRustc,
  realpath: runRealpath,
  find: () => 0,
  grep: () => GREP_NO_MATCH_EXIT_CODE,
};
