import { uniq } from 'es-toolkit';

import type { ProjectCrate } from '@/lib/apiDocs/projectCrates';
import {
  createNoRunPredicate,
  NO_RUN_BLOCK_PATTERN,
  type NoRunPredicate,
} from '@/lib/apiDocs/rustdoc/noRunExamples';

import { createRipgrepError, hasRipgrepFailed, PROJECT_FILE_ARGS } from '../ripgrep/ripgrepCommand';
import type { System } from '../System';

/** Capture group 1 is the crate name. */
const SOURCE_HREF_PATTERN = /\/src\/(\w+)\//g;

/** Searches each crate whose source `html` links to, since a page has re-exports and `Deref` methods. */
export async function readNoRunPredicate(
  { directories, processRunner, toolchain }: System,
  html: string,
  crates: readonly ProjectCrate[],
): Promise<NoRunPredicate> {
  const { stdSourceDirectory } = await toolchain.getLayout();
  const crateNames = uniq(Array.from(html.matchAll(SOURCE_HREF_PATTERN), ([, name = '']) => name));
  const sourceDirectories = crateNames.map(
    (crateName) =>
      crates.find(({ name }) => name === crateName)?.packageDirectory ??
      `${stdSourceDirectory}/full/${crateName}`,
  );
  if (sourceDirectories.length === 0) return () => false;

  const { exitCode, stdout, stderr } = await processRunner.runCommand({
    program: 'rg',
    args: [
      ...[...PROJECT_FILE_ARGS, '--type=rust', '--type=markdown', '--no-messages'],
      ...['--multiline', '--only-matching', '--no-filename', NO_RUN_BLOCK_PATTERN.source],
      ...sourceDirectories,
    ],
    cwd: directories.workspace,
  });
  if (hasRipgrepFailed(exitCode, stderr)) throw createRipgrepError(exitCode, stderr);
  return createNoRunPredicate(stdout);
}
