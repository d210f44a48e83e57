import { createPatch, diffLines } from 'diff';
import { sumBy, union } from 'es-toolkit';

import { findOption } from '../findOption';
import {
  type FakeCommit,
  type FakeGitCommand,
  type FakeGitContext,
  type FileTexts,
  isIgnored,
  findCommit,
  listChangedPaths,
  parsePathspec,
} from './FakeRepository';
import { readBlob } from './objectCommands';

function getStatusLetter(path: string, oldFiles: FileTexts, newFiles: FileTexts): string {
  if (!(path in oldFiles)) return 'A';
  return path in newFiles ? 'M' : 'D';
}

function formatPatch(oldText: string, newText: string): string {
  return createPatch('file', oldText, newText, undefined, undefined, { context: 0 });
}

function formatChange(
  args: readonly string[],
  path: string,
  oldFiles: FileTexts,
  newFiles: FileTexts,
): string {
  if (args.includes('--name-status'))
    return `${getStatusLetter(path, oldFiles, newFiles)}\0${path}\0`;
  const oldText = oldFiles[path] ?? '';
  const newText = newFiles[path] ?? '';
  if (args.includes('--unified=0')) return formatPatch(oldText, newText);
  if (!args.includes('--numstat')) return createPatch(path, oldText, newText);
  const parts = diffLines(oldText, newText);
  const addedCount = sumBy(parts, (part) => (part.added ? part.count : 0));
  const removedCount = sumBy(parts, (part) => (part.removed ? part.count : 0));
  return `${addedCount}\t${removedCount}\t${path}\0`;
}

function getPathArgs(args: readonly string[]): string[] {
  return args.slice(args.indexOf('--') + 1).map(parsePathspec);
}

function formatChanges(args: readonly string[], oldFiles: FileTexts, newFiles: FileTexts): string {
  const requestedPaths = getPathArgs(args);
  return listChangedPaths(oldFiles, newFiles)
    .filter((path) => requestedPaths.length === 0 || requestedPaths.includes(path))
    .map((path) => formatChange(args, path, oldFiles, newFiles))
    .join('');
}

export function formatCommit({ args, commits }: FakeGitContext, index: number): string {
  return formatChanges(args, commits[index + 1]?.files ?? {}, commits[index]?.files ?? {});
}

const printStatus: FakeGitCommand = ({ repository, commits, committedFiles, workingFiles }) => {
  const unmergedPaths = repository.merge?.unmergedPaths ?? [];
  const changes = union(unmergedPaths, listChangedPaths(committedFiles, workingFiles)).map(
    (path) => {
      if (unmergedPaths.includes(path))
        return `u UU N... 100644 100644 100644 100644 0 0 0 ${path}`;
      const letter = getStatusLetter(path, committedFiles, workingFiles);
      return letter === 'A' ? `? ${path}` : `1 .${letter} N... 100644 100644 100644 0 0 ${path}`;
    },
  );
  const headHash = commits[0]?.hash ?? '(initial)';
  return [
    `# branch.oid ${headHash}`,
    `# branch.head ${repository.branchName}`,
    `# stash ${repository.stashes?.length ?? 0}`,
    ...changes,
    '',
  ].join('\0');
};

const printLineCounts: FakeGitCommand = ({ args, workingFiles }) =>
  getPathArgs(args)
    .map((path) => `${path}\0${workingFiles[path]?.trimEnd().split('\n').length ?? 0}\n`)
    .join('');

export function formatLog(commits: readonly FakeCommit[]): string {
  return commits
    .map(({ hash, authorName, authoredAtSec, message }) => {
      const [subject, ...bodyLines] = message.split('\n');
      return [
        hash,
        hash.slice(0, 7),
        '',
        authorName,
        authoredAtSec,
        subject,
        bodyLines.join('\n'),
        '',
      ].join('\0');
    })
    .join('');
}

const printLog: FakeGitCommand = ({ args, commits }) => {
  if (args.includes('--format=%B'))
    return commits.find(({ hash }) => args.includes(hash))?.message ?? '';
  return formatLog(commits.slice(0, Number(findOption(args, '--max-count'))));
};

/** Compares two blobs, or with `--no-index`, nothing with a file or with stdin. */
const printDiff: FakeGitCommand = async (context) => {
  const [oldName, newName] = context.args.slice(-2);
  if (newName === '-') return formatPatch('', await context.stdinText);
  if (oldName === '/dev/null')
    return formatPatch('', context.workingFiles[parsePathspec(newName)] ?? '');
  return formatPatch(readBlob(context, oldName), readBlob(context, newName));
};

const printCommit: FakeGitCommand = (context) =>
  formatCommit(
    context,
    context.commits.findIndex(({ hash }) => context.args.includes(hash)),
  );

const printTreeChanges: FakeGitCommand = (context) => {
  const [oldFiles = {}, newFiles = {}] = context.args
    .slice(-3, -1)
    .map((revision) => findCommit(context, revision)?.files);
  const getMode = (files: FileTexts, path: string): string => (path in files ? '100644' : '000000');
  return listChangedPaths(oldFiles, newFiles)
    .map((path) => `:${getMode(oldFiles, path)} ${getMode(newFiles, path)} 0 0 M\0${path}\0`)
    .join('');
};

export const READ_COMMANDS: Record<string, FakeGitCommand> = {
  status: printStatus,
  diff: printDiff,
  // Only a merge stages files.
  'diff-index --cached': ({ repository }) =>
    (repository.merge?.paths ?? []).map((path) => `:100644 100644 0 0 M\0${path}\0`).join(''),
  'diff-index': ({ args, committedFiles, workingFiles }) =>
    formatChanges(args, committedFiles, workingFiles),
  // The fake has no index to compare the files with.
  'diff-files': () => '',
  'diff-tree': printTreeChanges,
  grep: printLineCounts,
  log: printLog,
  'log --name-only': ({ repository }) => (repository.merge?.paths ?? []).join('\0'),
  show: printCommit,
  'check-ignore': (context) =>
    getPathArgs(context.args)
      .filter((path) => isIgnored(context, path))
      .join('\n'),
};
