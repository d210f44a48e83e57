import { attempt } from 'es-toolkit';

import { getBaseName, getRelativePath, isSameOrInside } from '@/lib/paths';
import { createLineMatcher, type TextMatch } from '@/lib/search/lineMatcher';
import type { SearchQuery } from '@/lib/search/SearchQuery';
import { encodeUtf8 } from '@/lib/utf8';

import type { FakeProgram, FakeProgramContext } from '../FakeProgram';

const GIT_PATH_PATTERN = /(^|\/)\.git\//;

/** Supports the globs `NAME`, which selects files by name, and `!/PATH`. */
function listFilePaths({ args, cwd, fileSystem }: FakeProgramContext): string[] {
  const matchArgs = (pattern: RegExp): string[] =>
    args.flatMap((arg) => pattern.exec(arg)?.[1] ?? []);
  const selectedNames = matchArgs(/^--glob=([^!].*)/);
  const excludedPaths = matchArgs(/^--glob=!\/(.*)/);
  return fileSystem
    .listFilePaths(cwd)
    .map((path) => getRelativePath(cwd, path))
    .filter((path) => !GIT_PATH_PATTERN.test(path))
    .filter((path) => selectedNames.length === 0 || selectedNames.includes(getBaseName(path)))
    .filter((path) => !excludedPaths.some((excludedPath) => isSameOrInside(path, excludedPath)));
}

/** The last two arguments are the pattern and the path. */
function parseQuery(args: readonly string[]): SearchQuery {
  const flags = args.slice(0, -2);
  return {
    text: args.at(-2) ?? '',
    isCaseSensitive: flags.includes('--case-sensitive'),
    isWholeWord: flags.includes('--word-regexp'),
    isRegex: !flags.includes('--fixed-strings'),
  };
}

async function readInputs(context: FakeProgramContext): Promise<{ path: string; text: string }[]> {
  if (context.args.at(-1) === '-') return [{ path: '<stdin>', text: await context.stdinText }];
  return listFilePaths(context).map((path) => ({
    path: `./${path}`,
    text: context.fileSystem.readText(`${context.cwd}/${path}`),
  }));
}

function formatMessage(
  path: string,
  line: string,
  lineIndex: number,
  matches: TextMatch[],
): string {
  const getByteOffset = (offset: number): number => encodeUtf8(line.slice(0, offset)).length;
  const data = {
    path: { text: path },
    lines: { text: `${line}\n` },
    line_number: lineIndex + 1,
    submatches: matches.map(({ from, to }) => ({
      start: getByteOffset(from),
      end: getByteOffset(to),
    })),
  };
  return `${JSON.stringify({ type: 'match', data })}\n`;
}

/**
 * Implements `--files --null`, `--json` and `--only-matching --with-filename`. It reads no ignore
 * files.
 */
export const runFakeRipgrep: FakeProgram = async (context) => {
  const { args, writeStdout, writeStderr } = context;
  if (args.at(-1) === '--null') {
    for (const path of listFilePaths(context)) writeStdout(`${path}\0`);
    return 0;
  }

  const [, matchLine] = attempt(() => createLineMatcher(parseQuery(args)));
  if (matchLine === null) {
    writeStderr('regex parse error:\n');
    return 2;
  }
  let exitCode = 1;
  for (const { path, text } of await readInputs(context)) {
    for (const [lineIndex, line] of text.split(/\r?\n/).entries()) {
      const matches = matchLine(line);
      if (matches.length === 0) continue;
      writeStdout(
        args.includes('--with-filename') && args.includes('--only-matching')
          ? matches.map(({ from, to }) => `${path}:${line.slice(from, to)}\n`).join('')
          : formatMessage(path, line, lineIndex, matches),
      );
      exitCode = 0;
    }
  }
  return exitCode;
};
