import { compact, differenceBy } from 'es-toolkit';

import { type FileSelections, getSelection } from '@/lib/git/fileSelection';
import type { ResumableCommand } from '@/lib/git/PendingOperation';
import { getPath, parseTreeChanges, type TreeChange } from '@/lib/git/treeChanges';
import { parseUnmergedPaths, type UnmergedPath } from '@/lib/git/unmergedFiles';

import { readOptionalText } from '../files/readOptionalText';
import { readUnmergedPaths } from './pendingOperation';
import type { Repository } from './Repository';
import { readIndexChanges, readTreeChanges } from './treeChanges';

/** A record of `--numstat -z`, whose counts are `-` for a binary file. */
const NUMSTAT_RECORD_PATTERN = /[\d-]+\t[\d-]+\t([^\0]+)\0/g;

/** Makes `git log` print only the paths that each commit changed, whatever the configuration. */
const CHANGED_PATH_ARGS = [
  '--name-only',
  '--format=',
  '-z',
  '--root',
  '--no-renames',
  '--no-show-signature',
  '--diff-merges=combined',
];

export async function readResolvedPaths({ runGit }: Repository): Promise<UnmergedPath[]> {
  return parseUnmergedPaths(await runGit(['ls-files', '--resolve-undo', '-z']));
}

export async function readUnstagedChanges({ runGit }: Repository): Promise<TreeChange[]> {
  return parseTreeChanges(await runGit(['diff-files', '-z', '--ignore-submodules=all']));
}

/** Includes a file whose conflict was resolved to the version in HEAD. */
export async function listStagedFiles(repository: Repository): Promise<{ path: string }[]> {
  return [
    ...(await readIndexChanges(repository, 'HEAD')),
    ...(await readResolvedPaths(repository)),
  ];
}

/** git lists only the new name of a renamed file, so the reversed patch gives the old one. */
async function listPatchFiles({ runGit, attemptGit }: Repository): Promise<{ path: string }[]> {
  const patchPath = (await runGit(['rev-parse', '--git-path', 'rebase-apply/patch'])).trimEnd();
  const files = [];
  for (const directionArgs of [[], ['--reverse']]) {
    // A patch that git cannot parse has written no file.
    const { stdout } = await attemptGit(['apply', '--numstat', '-z', ...directionArgs, patchPath]);
    for (const [, path = ''] of stdout.matchAll(NUMSTAT_RECORD_PATTERN)) files.push({ path });
  }
  return files;
}

/** Lists the files that the commits being merged have changed. MERGE_HEAD has one head a line. */
async function listIncomingFiles({ fileSystem, runGit }: Repository): Promise<{ path: string }[]> {
  const gitDirectory = (await runGit(['rev-parse', '--absolute-git-dir'])).trimEnd();
  const headList = (await readOptionalText(fileSystem, `${gitDirectory}/MERGE_HEAD`)) ?? '';
  const heads = compact(headList.split('\n'));
  const output = await runGit(['log', ...CHANGED_PATH_ARGS, ...heads, '^HEAD', '--']);
  return compact(output.split('\0')).map((path) => ({ path }));
}

/** Lists the files that the current step of `command` has written. */
async function listWrittenFiles(
  repository: Repository,
  command: ResumableCommand,
): Promise<{ path: string }[]> {
  if (command === 'am') return listPatchFiles(repository);
  const args = ['rev-parse', '--quiet', '--verify', 'AUTO_MERGE'];
  const mergedTree = (await repository.runGit(args, { allowsExitCodeOne: true })).trim();
  if (mergedTree !== '') return readTreeChanges(repository, 'HEAD', mergedTree);
  // Only git's default strategy records its tree. Any other command has stopped between two commits.
  return command === 'merge' ? listIncomingFiles(repository) : [];
}

/** Lists the staged changes to files that the operation did not write, as after `git add .`. */
export async function listUnrelatedChanges(
  repository: Repository,
  command: ResumableCommand,
): Promise<TreeChange[]> {
  const ownFiles = [
    ...(await listWrittenFiles(repository, command)),
    ...(await readUnmergedPaths(repository)),
    ...(await readResolvedPaths(repository)),
  ];
  return differenceBy(await readIndexChanges(repository, 'HEAD'), ownFiles, getPath);
}

/** Lists the unrelated changes to exclude from the commit. A rebase can exclude only new files. */
export async function listUnselectedChanges(
  repository: Repository,
  command: ResumableCommand,
  selections: FileSelections,
): Promise<TreeChange[]> {
  return (await listUnrelatedChanges(repository, command))
    .filter(({ path }) => getSelection(selections, path) !== 'all')
    .filter(({ oldEntry }) => command !== 'rebase' || oldEntry === null);
}

/** Lists the files without conflicts that `continueOperation` would commit. */
export async function listIncludedPaths(
  repository: Repository,
  command: ResumableCommand,
  selections: FileSelections,
): Promise<Set<string>> {
  const unselectedChanges = await listUnselectedChanges(repository, command, selections);
  const stagedFiles = differenceBy(await listStagedFiles(repository), unselectedChanges, getPath);
  const edits = command === 'rebase' ? await readUnstagedChanges(repository) : [];
  return new Set([...stagedFiles, ...edits].map(getPath));
}
