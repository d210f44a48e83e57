import { diffLines } from 'diff';
import { difference, omit, pick, union, unionBy } from 'es-toolkit';

import {
  checkOutPaths,
  createCommit,
  type FakeCommit,
  type FakeGitCommand,
  type FakeGitContext,
  type FakeMerge,
  findCommit,
  listChangedPaths,
  listHistory,
  loadGitContext,
  saveRepository,
} from './FakeRepository';
import { readBlob, writeBlob } from './objectCommands';
import { readSetting } from './writeCommands';

function findMergeBase(context: FakeGitContext, ref = ''): FakeCommit | undefined {
  const hashes = new Set(context.commits.map(({ hash }) => hash));
  return listHistory(context, ref).find(({ hash }) => hashes.has(hash));
}

/** Every difference between the two sides is a conflict. */
function formatConflicts(ourText: string, theirText: string, ref: string): string {
  const parts = diffLines(ourText.replace(/\n?$/, '\n'), theirText.replace(/\n?$/, '\n'));
  return parts
    .map(({ added, removed, value }, index) => {
      if (removed && parts[index + 1]?.added) return '';
      if (!added && !removed) return value;
      const ourPart = removed ? parts[index] : parts[index - 1];
      const ourLines = ourPart?.removed ? ourPart.value : '';
      return `<<<<<<< HEAD\n${ourLines}=======\n${added ? value : ''}>>>>>>> ${ref}\n`;
    })
    .join('');
}

async function saveMerge(context: FakeGitContext, merge: FakeMerge | undefined): Promise<string> {
  const { cwd, fileSystem, repository } = context;
  saveRepository(context, { ...repository, merge });
  const path = `${cwd}/.git/MERGE_HEAD`;
  if (merge === undefined) await fileSystem.deletePath(path);
  else fileSystem.writeText(path, findCommit(context, merge.ref)?.hash ?? '');
  return '';
}

const continueMerge: FakeGitCommand = (context) => {
  const { repository, commits, committedFiles, workingFiles } = context;
  const { ref = '', paths = [] } = repository.merge ?? {};
  const files = { ...omit(committedFiles, paths), ...pick(workingFiles, paths) };
  const commit = createCommit(`Merge ${ref}`, readSetting(context, 'user.name'), files);
  const ancestors = unionBy(commits, listHistory(context, ref), ({ hash }) => hash);
  repository.branches[repository.branchName] = [{ ...commit, isMerge: true }, ...ancestors];
  return saveMerge(context, undefined);
};

const abortMerge: FakeGitCommand = async (context) => {
  await checkOutPaths(context, context.committedFiles, context.repository.merge?.paths ?? []);
  return saveMerge(context, undefined);
};

const startMerge: FakeGitCommand = async (context) => {
  const { args, repository, commits, committedFiles: ourFiles } = context;
  const ref = args.at(-1) ?? '';
  const base = findMergeBase(context, ref);
  const theirFiles = findCommit(context, ref)?.files ?? {};
  const paths = listChangedPaths(base?.files ?? {}, theirFiles).filter(
    (path) => ourFiles[path] !== theirFiles[path],
  );
  const unmergedPaths = paths.filter((path) => ourFiles[path] !== base?.files[path]);
  await checkOutPaths(context, theirFiles, paths);
  if (base?.hash === commits[0]?.hash) {
    repository.branches[repository.branchName] = listHistory(context, ref);
    return saveMerge(context, undefined);
  }
  for (const path of unmergedPaths) {
    const [ours, theirs] = [ourFiles[path], theirFiles[path]];
    const text = ours && theirs ? formatConflicts(ours, theirs, ref) : (ours ?? theirs ?? '');
    context.fileSystem.writeText(`${context.cwd}/${path}`, text);
  }
  await saveMerge(context, { ref, paths, unmergedPaths });
  return unmergedPaths.length > 0
    ? 'Automatic merge failed\n'
    : continueMerge(loadGitContext(context));
};

const printUnmergedPaths: FakeGitCommand = (context) => {
  const { ref, unmergedPaths = [] } = context.repository.merge ?? {};
  const stages = [findMergeBase(context, ref), context.commits[0], findCommit(context, ref)];
  const records = unmergedPaths.flatMap((path) =>
    stages.map((commit, index) => {
      const text = commit?.files[path];
      return text === undefined ? '' : `100644 ${writeBlob(context, text)} ${index + 1}\t${path}\0`;
    }),
  );
  return records.join('');
};

/** The fake's index holds only the unmerged paths, so a staged blob is checked out at once. */
export const updateUnmergedPaths: FakeGitCommand = async (context) => {
  const { merge } = context.repository;
  if (merge === undefined) return '';
  for (const record of (await context.stdinText).matchAll(/(?:(\d+) (\w+)( \d)?\t)?([^\0]+)\0/g)) {
    const [, mode = '0', hash, stage, path = ''] = record;
    const updatePaths = mode !== '0' && stage !== undefined ? union : difference;
    merge.unmergedPaths = updatePaths(merge.unmergedPaths, [path]);
    if (mode !== '0' && stage === undefined) {
      context.fileSystem.writeText(`${context.cwd}/${path}`, readBlob(context, hash));
    }
  }
  return saveMerge(context, merge);
};

export const MERGE_COMMANDS: Record<string, FakeGitCommand> = {
  'rev-parse --absolute-git-dir': ({ cwd }) => `${cwd}/.git\n`,
  'rev-parse --abbrev-ref': ({ args }) => args.at(-1) ?? '',
  'merge-base': (context) => findMergeBase(context, context.args.at(-1))?.hash ?? '',
  merge: startMerge,
  'merge --continue': continueMerge,
  'merge --abort': abortMerge,
  'merge --quit': (context) => saveMerge(context, undefined),
  'ls-files --unmerged': printUnmergedPaths,
  'ls-files --others': () => '',
  'ls-files --resolve-undo': () => '',
  'cat-file --batch-check': () => '',
  'checkout-index': () => '',
};
