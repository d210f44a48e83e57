import { omit, pick } from 'es-toolkit';

import { findOption } from '../findOption';
import {
  checkOutPaths,
  createCommit,
  type FakeGitCommand,
  type FakeGitContext,
  type FakeStash,
  listChangedPaths,
  saveRepository,
} from './FakeRepository';
import { formatLog } from './readCommands';

/** The last argument is the stash's `stash@{N}`. */
function findStash({ args, repository }: FakeGitContext): FakeStash {
  const name = args.at(-1);
  const stash = repository.stashes?.find((_stash, index) => name === `stash@{${index}}`);
  if (stash === undefined) throw new Error(`Stash not found: args=${args.join(' ')}`);
  return stash;
}

const pushStash: FakeGitCommand = async (context) => {
  const { args, repository, committedFiles, workingFiles } = context;
  const paths = listChangedPaths(committedFiles, workingFiles).filter(
    (path) => path in committedFiles || args.includes('--include-untracked'),
  );
  if (paths.length === 0) return 'No local changes to save\n';
  const message = `On ${repository.branchName}: ${findOption(args, '--message') ?? ''}`;
  const files = { ...omit(committedFiles, paths), ...pick(workingFiles, paths) };
  const stash = { ...createCommit(message, 'git stash', files), baseFiles: committedFiles };
  saveRepository(context, { ...repository, stashes: [stash, ...(repository.stashes ?? [])] });
  await checkOutPaths(context, committedFiles, paths);
  return '';
};

const dropStash: FakeGitCommand = (context) => {
  const droppedStash = findStash(context);
  const stashes = context.repository.stashes?.filter((stash) => stash !== droppedStash);
  saveRepository(context, { ...context.repository, stashes });
  return '';
};

/** It replaces whole files, and so never conflicts. */
const popStash: FakeGitCommand = async (context) => {
  const { baseFiles, files } = findStash(context);
  await checkOutPaths(context, files, listChangedPaths(baseFiles, files));
  return dropStash(context);
};

export const STASH_COMMANDS: Record<string, FakeGitCommand> = {
  'stash list': ({ repository }) => formatLog(repository.stashes ?? []),
  'stash push': pushStash,
  'stash drop': dropStash,
  'stash pop': popStash,
};
