import type { FakeProgram } from '../FakeProgram';

const KIB_PER_FILE = 4;

/** Stands in for `du -sk -- PATH...`, as if each file took one block. */
export const runFakeDu: FakeProgram = ({ args, fileSystem, writeStdout }) => {
  for (const path of args.slice(args.indexOf('--') + 1)) {
    writeStdout(`${fileSystem.listFilePaths(path).length * KIB_PER_FILE}\t${path}\n`);
  }
  return 0;
};
