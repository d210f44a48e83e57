import { str as computeCrc32 } from 'crc-32';

import { hasErrorCode } from '@/lib/errors';
import { getParentDirectory } from '@/lib/paths';
import { describeProcessExit } from '@/lib/processExit';

import type { System } from '../System';
import { runInStagingDirectory } from '../workspace/staging';
import { hasPath } from './hasPath';
import { writeTextFiles } from './writeTextFiles';

export type ScriptSystem = Pick<System, 'directories' | 'fileSystem' | 'processRunner'>;

/**
 * Resolves to a directory that holds `textsByPath` as executable files. It is named after their
 * content and appears by one rename, so one that exists is complete and current.
 */
export async function installScripts(
  system: ScriptSystem,
  textsByPath: Readonly<Record<string, string>>,
): Promise<string> {
  const { directories, fileSystem, processRunner } = system;
  const checksum = computeCrc32(JSON.stringify(textsByPath)) >>> 0;
  const directory = `${directories.data}/scripts/${checksum.toString(16)}`;
  if (await hasPath(fileSystem, directory)) return directory;

  await runInStagingDirectory(system, async (cwd) => {
    await writeTextFiles(fileSystem, cwd, textsByPath);
    const args = ['-R', 'u+x', '.'];
    const { exitCode, stderr } = await processRunner.runCommand({ program: 'chmod', args, cwd });
    if (exitCode !== 0) throw new Error(describeProcessExit('chmod', exitCode, stderr));
    await fileSystem.createDirectory(getParentDirectory(directory));
    await fileSystem.movePath(cwd, directory).catch((error: unknown) => {
      // A concurrent call has installed the same files.
      if (!hasErrorCode(error, 'EEXIST')) throw error;
    });
  });
  return directory;
}
