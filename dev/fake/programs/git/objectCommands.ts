import { str as computeCrc32 } from 'crc-32';

import {
  type FakeGitCommand,
  type FakeGitContext,
  findCommit,
  parsePathspec,
} from './FakeRepository';

/** A blob is stored when a command first prints its hash. */
export function writeBlob({ fileSystem, cwd }: FakeGitContext, text: string): string {
  const hash = (computeCrc32(text) >>> 0).toString(16);
  fileSystem.writeText(`${cwd}/.git/objects/${hash}`, text);
  return hash;
}

export function readBlob({ fileSystem, cwd }: FakeGitContext, hash = ''): string {
  return fileSystem.readText(`${cwd}/.git/objects/${hash}`);
}

const printTreeEntry: FakeGitCommand = (context) => {
  const path = parsePathspec(context.args.at(-1));
  const text = findCommit(context, context.args[1])?.files[path];
  return text === undefined ? '' : `100644 blob ${writeBlob(context, text)}\t${path}\n`;
};

export const OBJECT_COMMANDS: Record<string, FakeGitCommand> = {
  'ls-tree': printTreeEntry,
  'cat-file': (context) => readBlob(context, context.args.at(-1)),
  'hash-object': async (context) => writeBlob(context, await context.stdinText),
  'rev-parse': (context) => findCommit(context, context.args.at(-1))?.hash ?? '',
};
