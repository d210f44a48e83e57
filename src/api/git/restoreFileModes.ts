import { chunk } from 'es-toolkit';

import { parseTreeChanges } from '@/lib/git/treeChanges';

import { createCommandFailure } from '../process/commandFailure';
import type { ProcessRunner } from '../process/ProcessRunner';
import type { Repository } from './Repository';
import { MAX_PATH_ARG_COUNT } from './restoreEntries';

const EXECUTABLE_MODE = '100755';
const PLAIN_MODE = '100644';

/**
 * Sets the executable bit on the files that have it in the index, since Android's shared storage
 * drops file modes. Does nothing when any file still has the bit: that copy did not lose its modes.
 */
export async function restoreFileModes(
  processRunner: ProcessRunner,
  { directory, isInitialized, runGit }: Repository,
): Promise<void> {
  if (!(await isInitialized())) return;
  const changes = parseTreeChanges(
    await runGit(['-c', 'core.fileMode=true', 'diff-files', '-z']),
  ).filter(
    ({ oldEntry, newEntry }) =>
      oldEntry?.mode === EXECUTABLE_MODE && newEntry?.mode !== EXECUTABLE_MODE,
  );
  if (changes.length === 0) return;
  const records = (await runGit(['ls-files', '--stage', '-z'])).split('\0');
  if (records.filter((record) => record.startsWith(EXECUTABLE_MODE)).length > changes.length)
    return;

  const paths = changes
    .filter(({ newEntry }) => newEntry?.mode === PLAIN_MODE)
    .map(({ path }) => path);
  for (const pathArgs of chunk(paths, MAX_PATH_ARG_COUNT)) {
    const command = { program: 'chmod', args: ['+x', '--', ...pathArgs], cwd: directory };
    const { exitCode, stderr } = await processRunner.runCommand(command);
    if (exitCode !== 0)
      throw createCommandFailure('Some files are not executable:', {
        program: 'chmod',
        exitCode,
        output: stderr,
      });
  }
}
