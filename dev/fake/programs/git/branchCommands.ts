import { differenceBy, omit, takeWhile, uniqBy } from 'es-toolkit';

import { findOption } from '../findOption';
import {
  createCommit,
  type FakeCommit,
  type FakeGitCommand,
  type FakeGitContext,
  getCommitsByRef,
  listHistory,
  saveRepository,
} from './FakeRepository';

const SERVER_COMMIT_MESSAGE = 'Greet from the server';

function listReachableCommits(context: FakeGitContext, arg: string): FakeCommit[] {
  const { args, repository } = context;
  const allCommits = Object.values(getCommitsByRef(repository)).flat();
  if (arg === '--remotes') return allCommits.filter(({ isPushed }) => isPushed);
  if (arg === '--glob=refs/*') return allCommits;
  if (arg !== '--branches') return listHistory(context, arg);
  return Object.entries(repository.branches)
    .filter(([name]) => name !== findOption(args, '--exclude'))
    .flatMap(([, commits]) => commits);
}

const printCommitCount: FakeGitCommand = (context) => {
  const { args } = context;
  const includedArgs = takeWhile(args, (arg) => arg !== '--not');
  const listCommits = (arg: string): FakeCommit[] => listReachableCommits(context, arg);
  const getHash = ({ hash }: FakeCommit): string => hash;
  const commits = differenceBy(
    uniqBy(includedArgs.flatMap(listCommits), getHash),
    args.slice(includedArgs.length).flatMap(listCommits),
    getHash,
  );
  return `${commits.filter(({ isMerge }) => isMerge ?? !args.includes('--merges')).length}\n`;
};

const printRefs: FakeGitCommand = ({ args, repository }) => {
  const requestedHash = findOption(args, '--points-at');
  return Object.entries(getCommitsByRef(repository))
    .map(([ref, [commit]]) => {
      if (commit === undefined) return '';
      if (requestedHash === undefined) return `${commit.hash} ${ref}\n`;
      return commit.hash === requestedHash ? `${ref.replace(/^refs\/\w+\//, '')}\n` : '';
    })
    .join('');
};

const deleteBranch: FakeGitCommand = (context) => {
  const { args, repository } = context;
  saveRepository(context, { ...repository, branches: omit(repository.branches, args.slice(-1)) });
  return '';
};

/** The server has one commit more than a clone gets, which changes the greeting. */
const runFetch: FakeGitCommand = (context) => {
  const commits = context.repository.remote?.commits ?? [];
  if (commits[0]?.message === SERVER_COMMIT_MESSAGE) return '';
  const files = {
    ...commits[0]?.files,
    'src/main.rs': 'fn main() {\n    println!("Hello from the server!");\n}\n',
  };
  commits.unshift({ ...createCommit(SERVER_COMMIT_MESSAGE, 'Ferris', files), isPushed: true });
  saveRepository(context, context.repository);
  return '';
};

const createBundle: FakeGitCommand = ({ args, commits, fileSystem }) => {
  fileSystem.writeText(args[2] ?? '', JSON.stringify(commits.filter(({ isPushed }) => !isPushed)));
  return '';
};

export const BRANCH_COMMANDS: Record<string, FakeGitCommand> = {
  'rev-list': printCommitCount,
  'for-each-ref': printRefs,
  'branch --show-current': ({ repository }) => `${repository.branchName}\n`,
  'branch --delete': deleteBranch,
  'config -z': ({ repository: { remote } }) => (remote ? `remote.origin.url\n${remote.url}\0` : ''),
  fetch: runFetch,
  bundle: createBundle,
};
