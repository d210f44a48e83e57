import { compact, omit, pick } from 'es-toolkit';

import { createId } from '@/lib/createId';

import { findOption } from '../findOption';
import {
  createCommit,
  type FakeCommit,
  type FakeGitCommand,
  type FakeGitContext,
  type FileTexts,
  listChangedPaths,
  saveRepository,
} from './FakeRepository';
import { updateUnmergedPaths } from './mergeCommands';
import { readBlob } from './objectCommands';
import { readSetting } from './writeCommands';

const INDEX_INFO_PATTERN = /^\d+ (\w+)\t(.*)$/s;

function readIndex({ env, fileSystem }: FakeGitContext): FileTexts {
  return JSON.parse(fileSystem.readText(env.GIT_INDEX_FILE ?? '')) as FileTexts;
}

function saveCommits(context: FakeGitContext, commits: FakeCommit[]): string {
  const { repository } = context;
  repository.branches[repository.branchName] = commits;
  saveRepository(context, repository);
  return '';
}

const runReadTree: FakeGitCommand = ({ args, fileSystem, committedFiles }) => {
  fileSystem.writeText(findOption(args, '--index-output') ?? '', JSON.stringify(committedFiles));
  return '';
};

const runUpdateIndex: FakeGitCommand = async (context) => {
  const { args, env, fileSystem, workingFiles } = context;
  if (env.GIT_INDEX_FILE === undefined) return updateUnmergedPaths(context);
  const records = compact((await context.stdinText).split('\0'));
  let files = readIndex(context);
  if (args.includes('--index-info')) {
    for (const record of records) {
      const [, hash, path = ''] = INDEX_INFO_PATTERN.exec(record) ?? [];
      files[path] = readBlob(context, hash);
    }
  } else {
    files = { ...omit(files, records), ...pick(workingFiles, records) };
  }
  fileSystem.writeText(env.GIT_INDEX_FILE, JSON.stringify(files));
  return '';
};

/** The tree of a commit has that commit's hash. */
const printTreeHash: FakeGitCommand = (context) => {
  const isChanged = listChangedPaths(context.committedFiles, readIndex(context)).length > 0;
  return isChanged ? createId() : (context.commits[0]?.hash ?? '0');
};

const runCommit: FakeGitCommand = (context) => {
  const { args, commits } = context;
  const message = findOption(args, '--message') ?? '';
  const commit = createCommit(message, readSetting(context, 'user.name'), readIndex(context));
  return saveCommits(context, [commit, ...commits.slice(args.includes('--amend') ? 1 : 0)]);
};

/** Only an index that `GIT_INDEX_FILE` names exists. The repository's own always equals HEAD. */
export const COMMIT_COMMANDS: Record<string, FakeGitCommand> = {
  'read-tree': runReadTree,
  'update-index': runUpdateIndex,
  'write-tree': printTreeHash,
  commit: runCommit,
  // The app moves a branch only to undo its last commit.
  'update-ref': (context) => saveCommits(context, context.commits.slice(1)),
};
