import { findOption } from '../findOption';
import {
  checkOutPaths,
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

export function readSetting(context: FakeGitContext, key?: string): string {
  const path = getSettingPath(context, key);
  return context.fileSystem.hasPath(path) ? context.fileSystem.readText(path) : '';
}

const runConfig: FakeGitCommand = (context) => {
  const { args, fileSystem } = context;
  if (args.includes('--get')) return readSetting(context, args.at(-1));
  fileSystem.writeText(getSettingPath(context, args.at(-2)), args.at(-1) ?? '');
  return '';
};

const runInit: FakeGitCommand = (context) => {
  saveRepository(context, { branchName: 'main', branches: {} });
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
    ...repository,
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
  clean: runRestore,
  restore: runRestore,
  switch: runSwitch,
  'format-patch': runFormatPatch,
};
