import { UserError } from '@/lib/errors';
import { getParentDirectory } from '@/lib/paths';
import { describeProcessExit } from '@/lib/processExit';
import { encodeUtf8 } from '@/lib/utf8';

import type { CommandResult } from '../process/ProcessRunner';
import type { System } from '../System';
import { findEdition } from './findEdition';

/** rustfmt takes exponential time on some deeply nested expressions, and Save waits for it. */
const FORMAT_TIMEOUT_MS = 30_000;

interface RustSource {
  projectDirectory: string;
  path: string;
  text: string;
}

/** rustfmt exits with 1 for most causes, so only its message distinguishes them. */
function describeFailure({ exitCode, stderr }: CommandResult): string {
  const firstLine = stderr.trim().split('\n')[0] ?? '';
  if (/^error(\[E\d+\])?: /m.test(stderr) && stderr.includes('--> <stdin>:')) {
    return 'syntax errors';
  }
  if (/Could not parse TOML|rustfmt\.toml/.test(stderr)) return 'rustfmt.toml has errors';
  return describeProcessExit('rustfmt', exitCode, firstLine);
}

/** Resolves to the formatted text, and changes no file. */
export async function formatRustSource(
  { fileSystem, processRunner }: Pick<System, 'fileSystem' | 'processRunner'>,
  { projectDirectory, path, text }: RustSource,
): Promise<string> {
  const edition = await findEdition(fileSystem, projectDirectory, path);
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), FORMAT_TIMEOUT_MS);
  const command = {
    program: 'rustfmt',
    args: ['--edition', edition, '--emit', 'stdout', '--color', 'never'],
    // For stdin, rustfmt looks for rustfmt.toml from its working directory upward.
    cwd: getParentDirectory(path),
    abortSignal: abortController.signal,
  };
  const result = await processRunner
    .runCommand(command, encodeUtf8(text))
    .finally(() => clearTimeout(timer));

  if (abortController.signal.aborted) throw new UserError('rustfmt took too long');
  if (result.exitCode !== 0) throw new UserError(describeFailure(result));
  // rustfmt prints nothing for input that its configuration tells it to skip.
  return result.stdout === '' ? text : result.stdout;
}
