import { noop } from 'es-toolkit';

import { SHELL_STARTUP_SCRIPT } from '@/lib/terminal/shellIntegration';
import { encodeUtf8 } from '@/lib/utf8';

import type { Command } from '../process/ProcessRunner';
import type { System } from '../System';

export async function prepareShellCommand({
  directories,
  fileSystem,
}: Pick<System, 'directories' | 'fileSystem'>): Promise<Omit<Command, 'cwd'>> {
  const scriptPath = `${directories.data}/bashrc`;
  // The user may need the shell to free a full disk, so it starts even when this write fails.
  await fileSystem.writeFileAtomically(scriptPath, encodeUtf8(SHELL_STARTUP_SCRIPT)).catch(noop);
  return { program: 'bash', args: ['--rcfile', scriptPath, '-i'] };
}
