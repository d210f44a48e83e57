import { dropWhile, mapKeys, union } from 'es-toolkit';

import { createId } from '@/lib/createId';

import type { FakeProgramContext } from '../../FakeProgram';

const STATE_PATH = '.git/fake-repository.json';

/** Text by path, relative to the repository. */
export type FileTexts = Record<string, string>;

export interface FakeCommit {
  hash: string;
  message: string;
  authorName: string;
  authoredAtSec: number;
  files: FileTexts;
  isPushed: boolean;
  isMerge?: true;
}

export interface FakeStash extends FakeCommit {
  baseFiles: FileTexts;
}

export interface FakeMerge {
  ref: string;
  paths: string[];
  unmergedPaths: string[];
}

export interface FakeRepository {
  branchName: string;
  /** Each branch's commits, newest first. */
  branches: Record<string, FakeCommit[]>;
  /** Newest first. */
  stashes?: FakeStash[];
  /** `origin`, with the commits of its only branch, `main`. */
  remote?: { url: string; commits: FakeCommit[] };
  /** Set while a merge is in progress. */
  merge?: FakeMerge;
}

export interface FakeGitContext extends FakeProgramContext {
  repository: FakeRepository;
  /** The current branch's commits, newest first. */
  commits: FakeCommit[];
  committedFiles: FileTexts;
  workingFiles: FileTexts;
}

/** Returns stdout. A thrown error becomes stderr and exit code 1. */
export type FakeGitCommand = (context: FakeGitContext) => string | Promise<string>;

export function createCommit(message: string, authorName: string, files: FileTexts): FakeCommit {
  const authoredAtSec = Math.floor(Date.now() / 1000);
  return { hash: createId(), message, authorName, authoredAtSec, files, isPushed: false };
}

export function saveRepository(
  { fileSystem, cwd }: Pick<FakeProgramContext, 'fileSystem' | 'cwd'>,
  repository: FakeRepository,
): void {
  fileSystem.writeText(`${cwd}/${STATE_PATH}`, JSON.stringify(repository));
}

/** Of the root `.gitignore`, only the patterns `/path` and `/path/` count. */
export function isIgnored({ fileSystem, cwd }: FakeProgramContext, path: string): boolean {
  const ignoreFilePath = `${cwd}/.gitignore`;
  if (!fileSystem.hasPath(ignoreFilePath)) return false;
  const patterns = fileSystem.readText(ignoreFilePath).match(/^\/.*[^/\s]/gm) ?? [];
  return patterns.some((pattern) => `/${path}/`.startsWith(`${pattern}/`));
}

export function loadGitContext(context: FakeProgramContext): FakeGitContext {
  const { fileSystem, cwd } = context;
  const repository: FakeRepository = fileSystem.hasPath(`${cwd}/${STATE_PATH}`)
    ? (JSON.parse(fileSystem.readText(`${cwd}/${STATE_PATH}`)) as FakeRepository)
    : { branchName: 'main', branches: {} };
  const commits = repository.branches[repository.branchName] ?? [];
  const committedFiles = commits[0]?.files ?? {};
  const workingEntries = fileSystem
    .listFilePaths(cwd)
    .map((path) => path.slice(cwd.length + 1))
    .filter((path) => !/^(\.git|target)\//.test(path))
    .filter((path) => path in committedFiles || !isIgnored(context, path))
    .map((path) => [path, fileSystem.readText(`${cwd}/${path}`)] as const);
  return {
    ...context,
    repository,
    commits,
    committedFiles,
    workingFiles: Object.fromEntries(workingEntries),
  };
}

export function getCommitsByRef({
  branches,
  remote,
}: FakeRepository): Record<string, FakeCommit[]> {
  const localRefs = mapKeys(branches, (_commits, name) => `refs/heads/${name}`);
  return { ...localRefs, 'refs/remotes/origin/main': remote?.commits ?? [] };
}

/** `name` is `HEAD`, a full ref or a hash. Anything else has no history. */
export function listHistory({ repository, commits }: FakeGitContext, name = ''): FakeCommit[] {
  if (name === 'HEAD') return commits;
  const stash = repository.stashes?.find(({ hash }) => hash === name);
  if (stash !== undefined) return [stash, { ...stash, files: stash.baseFiles }];
  const commitsByRef = getCommitsByRef(repository);
  const histories = Object.values(commitsByRef).map((history) =>
    dropWhile(history, ({ hash }) => hash !== name),
  );
  return commitsByRef[name] ?? histories.find((history) => history.length > 0) ?? [];
}

/** `revision` is a name for `listHistory`, with an optional `^` and `^{commit}`. */
export function findCommit(context: FakeGitContext, revision = ''): FakeCommit | undefined {
  const [name, ...parentSuffixes] = revision.replace(/\^\{\w+\}/, '').split('^');
  // A commit has one parent. A stash keeps its untracked files with the others, and not in `^3`.
  if (parentSuffixes.some((suffix) => suffix !== '')) return undefined;
  return listHistory(context, name)[parentSuffixes.length];
}

export function listChangedPaths(oldFiles: FileTexts, newFiles: FileTexts): string[] {
  return union(Object.keys(oldFiles), Object.keys(newFiles)).filter(
    (path) => oldFiles[path] !== newFiles[path],
  );
}

export function parsePathspec(pathspec = ''): string {
  return pathspec.replace(/^(:\(literal\)|\.\/)/, '');
}

/** Makes each of `paths` in the working tree match `files`. */
export async function checkOutPaths(
  { fileSystem, cwd }: Pick<FakeProgramContext, 'fileSystem' | 'cwd'>,
  files: FileTexts,
  paths: readonly string[],
): Promise<void> {
  for (const path of paths) {
    const text = files[path];
    if (text === undefined) await fileSystem.deletePath(`${cwd}/${path}`);
    else fileSystem.writeText(`${cwd}/${path}`, text);
  }
}
