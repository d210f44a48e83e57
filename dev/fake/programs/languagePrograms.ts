import { relative } from 'pathe';

import type { FakeProgram } from '../FakeProgram';
import { findOption } from './findOption';
import { runRustAnalyzer } from './rustAnalyzer/rustAnalyzer';
import { runRustc } from './rustc/rustc';

const GREP_NO_MATCH_EXIT_CODE = 1;

/** Answers only the shadow copy's listing of the files outside `target/`. */
const runFind: FakeProgram = async ({ args, cwd, fileSystem, writeStdout }) => {
  if (!args.includes('-printf') || findOption(args, '-type') === 'l') return 0;
  for (const path of fileSystem.listFilePaths(cwd)) {
    const info = await fileSystem.getFileInfo(path);
    if (info === null || path.startsWith(`${cwd}/target/`)) continue;
    writeStdout(`${info.sizeBytes} ${info.modifiedAtMs} ${relative(cwd, path)}\0`);
  }
  return 0;
};

/** Answers `cp --parents -- FILE... DIRECTORY`. */
const runCopy: FakeProgram = ({ args, cwd, fileSystem }) => {
  const directory = args.at(-1) ?? cwd;
  for (const path of args.slice(args.indexOf('--') + 1, -1)) {
    fileSystem.writeText(`${directory}/${path}`, fileSystem.readText(`${cwd}/${path}`));
  }
  return 0;
};

/** The programs that code intelligence starts, besides cargo. */
export const LANGUAGE_PROGRAMS: Record<string, FakeProgram> = {
  'rust-analyzer': runRustAnalyzer,
  rustc: runRustc,
  find: runFind,
  cp: runCopy,
  grep: () => GREP_NO_MATCH_EXIT_CODE,
  // The fake file system has no symlinks.
  ln: () => 0,
};
