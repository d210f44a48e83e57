import { omit, pick } from 'es-toolkit';

import { findOption } from '../findOption';
import {
  checkOutPaths,
  createCommit,
  type FakeGitCommand,
  type FakeGitContext,
  listChangedPaths,
  parsePathspec,
  saveRepository,
} from './FakeRepository';
import { formatCommit } from './readCommands';

function getSettingPath({ env }: FakeGitContext, key = ''): string {
  return `${env.HOME ?? ''}/.fake-gitconfig/${key}`;
}

const runConfig: FakeGitCommand = (context) => {
  const { args, fileSystem } = context;
  if (args.includes('--get')) return fileSystem.readText(getSettingPath(context, args.at(-1)));
  fileSystem.writeText(getSettingPath(context, args.at(-2)), args.at(-1) ?? '');
  return '';
};

const runInit: FakeGitCommand = (context) => {
  saveRepository(context, { branchName: 'main', branches: {} });
  return '';
};

const runCommit: FakeGitCommand = async (context) => {
  const { args, fileSystem, repository, commits, committedFiles, workingFiles } = context;
  const paths = (await context.stdinText).split('\0').map(parsePathspec);
  const commit = createCommit(
    findOption(args, '--message') ?? '',
    fileSystem.readText(getSettingPath(context, 'user.name')),
    { ...omit(committedFiles, paths), ...pick(workingFiles, paths) },
  );
  repository.branches[repository.branchName] = [commit, ...commits];
  saveRepository(context, repository);
  return '';
};

const runRestore: FakeGitCommand = async (context) => {
  await checkOutPaths(context, context.committedFiles, [parsePathspec(context.args.at(-1))]);
  return '';
};

const runSwitch: FakeGitCommand = async (context) => {
  const { args, repository, commits, committedFiles, workingFiles } = context;
  const branchName = findOption(args, '--create') ?? args.at(-1) ?? '';
  const branchCommits = repository.branches[branchName] ?? commits;
  const branchFiles = branchCommits[0]?.files ?? {};
  const paths = listChangedPaths(committedFiles, branchFiles);
  if (paths.some((path) => workingFiles[path] !== committedFiles[path])) {
    throw new Error('Please commit your changes or stash them before you switch branches.');
  }
  await checkOutPaths(context, branchFiles, paths);
  saveRepository(context, {
    branchName,
    branches: { ...repository.branches, [branchName]: branchCommits },
  });
  return '';
};

const runFormatPatch: FakeGitCommand = (context) => {
  const { args, commits, fileSystem } = context;
  const patches = commits.map(({ hash, isPushed, message }, index) => {
    const isRequested = args.includes('--remotes') ? !isPushed : args.includes(`${hash}^!`);
    return isRequested ? `Subject: [PATCH] ${message}\n\n${formatCommit(context, index)}` : '';
  });
  fileSystem.writeText(findOption(args, '--output') ?? '', patches.reverse().join(''));
  return '';
};

export const WRITE_COMMANDS: Record<string, FakeGitCommand> = {
  config: runConfig,
  init: runInit,
  // The fake has no index.
  add: () => '',
  commit: runCommit,
  clean: runRestore,
  restore: runRestore,
  switch: runSwitch,
  'format-patch': runFormatPatch,
};
