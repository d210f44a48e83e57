import { sortBy } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { type LineResult, parseRipgrepLine } from '@/lib/search/ripgrepOutput';
import { INVALID_REGEX_MESSAGE, type SearchQuery } from '@/lib/search/SearchQuery';
import { createUtf8LineDecoder, decodeUtf8, encodeUtf8 } from '@/lib/utf8';

import type { BuildOutputSystem } from '../files/buildOutput';
import { MAX_FILE_SIZE_BYTES } from '../files/textFiles';
import { getBuildOutputExclusionArgs } from './listProjectPaths';
import { createRipgrepError, hasRipgrepFailed, PROJECT_FILE_ARGS } from './ripgrepCommand';

/** The search stops at either limit, which bounds the parsing done on the JavaScript thread. */
const MAX_RESULT_COUNT = 1_000;
const MAX_OUTPUT_BYTES = 4 * 1024 * 1024;

interface SearchRequest {
  projectDirectory: string;
  query: SearchQuery;
  /** Text that is searched in place of the file on disk, by relative path. */
  unsavedTexts: ReadonlyMap<string, string>;
  abortSignal: AbortSignal;
}

export interface ProjectSearchResult {
  query: SearchQuery;
  /** Sorted by `path`, which is relative to the project's directory. */
  files: { path: string; lines: LineResult[] }[];
  resultCount: number;
  /** True when the search stopped at a limit. */
  isTruncated: boolean;
}

function getQueryArgs(query: SearchQuery): string[] {
  return [
    '--json',
    '--crlf',
    '--no-messages',
    `--max-filesize=${MAX_FILE_SIZE_BYTES}`,
    query.isCaseSensitive ? '--case-sensitive' : '--ignore-case',
    ...(query.isWholeWord ? ['--word-regexp'] : []),
    ...(query.isRegex ? [] : ['--fixed-strings']),
    '--',
    query.text,
  ];
}

function createSearchError(exitCode: number, stderr: string): UserError {
  if (stderr.includes('regex')) return new UserError(INVALID_REGEX_MESSAGE);
  return createRipgrepError(exitCode, stderr);
}

export async function searchProject(
  system: BuildOutputSystem,
  { projectDirectory, query, unsavedTexts, abortSignal }: SearchRequest,
): Promise<ProjectSearchResult> {
  const exclusionArgs = await getBuildOutputExclusionArgs(system, projectDirectory);
  const linesByPath = new Map<string, LineResult[]>();
  const totals = { resultCount: 0, isTruncated: false };
  let outputByteCount = 0;

  function addResult(path: string, result: LineResult): void {
    totals.isTruncated ||= totals.resultCount === MAX_RESULT_COUNT;
    if (totals.isTruncated) return;
    const lines = linesByPath.get(path) ?? [];
    lines.push(result);
    linesByPath.set(path, lines);
    totals.resultCount++;
  }

  /** Searches `stdinText`, or the project's directory when that is null. */
  async function runRipgrep(stdinText: string | null, onResult: typeof addResult): Promise<void> {
    const decodeLines = createUtf8LineDecoder();
    let stderr = '';

    function parseChunk(bytes: Uint8Array): void {
      for (const line of decodeLines(bytes)) {
        const match = parseRipgrepLine(line);
        if (match !== null) onResult(match.path, match.result);
      }
    }

    const args = [
      ...PROJECT_FILE_ARGS,
      ...exclusionArgs,
      ...getQueryArgs(query),
      stdinText === null ? '.' : '-',
    ];
    const child = await system.processRunner.startProcess(
      { program: 'rg', args, cwd: projectDirectory, abortSignal },
      {
        onStdout(bytes, { killProcess }) {
          outputByteCount += bytes.length;
          totals.isTruncated ||= outputByteCount > MAX_OUTPUT_BYTES;
          if (totals.isTruncated) killProcess();
          else parseChunk(bytes);
        },
        onStderr(bytes) {
          stderr += decodeUtf8(bytes);
        },
      },
    );
    if (stdinText !== null) child.write(encodeUtf8(stdinText));
    child.closeStdin();

    const exitCode = await child.exitCode;
    if (hasRipgrepFailed(exitCode, stderr) && !totals.isTruncated) {
      throw createSearchError(exitCode, stderr);
    }
  }

  for (const [path, text] of unsavedTexts) {
    await runRipgrep(text, (_stdinPath, result) => addResult(path, result));
  }
  await runRipgrep(null, (path, result) => {
    if (!unsavedTexts.has(path)) addResult(path, result);
  });

  const files = [...linesByPath].map(([path, lines]) => ({ path, lines }));
  return { query, files: sortBy(files, ['path']), ...totals };
}
