import { encodeUtf8 } from '@/lib/utf8';

import { hasPath } from '../files/hasPath';
import { createCommandFailure } from '../process/commandFailure';
import type { System } from '../System';

/**
 * Ignores build output, like `cargo new`. Unlike `cargo new`, it applies all of git's
 * configuration.
 */
export async function initializeRepository(
  { fileSystem, processRunner }: Pick<System, 'fileSystem' | 'processRunner'>,
  directory: string,
): Promise<void> {
  const { exitCode, stderr } = await processRunner.runCommand({
    program: 'git',
    args: ['init'],
    cwd: directory,
  });
  if (exitCode !== 0)
    throw createCommandFailure('Git reported a problem:', {
      program: 'git',
      exitCode,
      output: stderr,
    });
  const ignoreFilePath = `${directory}/.gitignore`;
  if (!(await hasPath(fileSystem, ignoreFilePath))) {
    await fileSystem.writeFileAtomically(ignoreFilePath, encodeUtf8('/target\n'));
  }
}
