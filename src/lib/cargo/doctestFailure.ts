import { takeWhile } from 'es-toolkit';

import { stripAnsi } from '@/lib/output/ansiLines';
import { formatLocation } from '@/lib/output/fileLinks';
import type { SourceLocation } from '@/lib/output/outputEvent';
import { getParentDirectory, resolvePath } from '@/lib/paths';

import { createLocation, findFatalPanic } from './testFailure';

const DOCTEST_NAME_PATTERN = /^(.+?) - .*\(line (\d+)\)$/;
const COMPILE_ERROR_PATTERN = /^error.*\n *--> .+:(\d+):(\d+)$/m;
const BUNDLE_PATH_PATTERN = /\/doctest_bundle_\w+\.rs$/;
const BUNDLE_LOCATION_PATTERN = /\/\S*doctest_bundle_\w+\.rs:\d+:\d+/g;
const INCLUDED_DOC_PATTERN = /\bdoc *= *include_str!\("(.+?)"\)/;

/** The comment marker and the `#` of a hidden line, neither of which rustdoc compiles. */
const CODE_PREFIX_PATTERN = /^(?:\s*\/\/[/!] ?)?(?:\s*#(?: |$))?/;
const FENCE_PATTERN = /^\s*(?:\/\/[/!])?\s*(?:```|~~~)/;

/** rustdoc moves these lines, and adds line breaks around them. */
const MOVED_CODE_PATTERN = /#!\[|\bextern crate\b/;

/** A panic points at the start of an expression or of a method's name. */
const WORD_START_PATTERN = /^\W\w/;

export interface DoctestFailure {
  /** The opening fence of the code block, according to the test's name. */
  fence: SourceLocation;
  output: string;
  crateName: string;
  /** The 0-based line at which each doctest starts in the file that rustdoc merged them into. */
  bundleLines: readonly number[];
}

/** Returns null for a test that is not a doctest. */
export function parseDoctestName(name: string): SourceLocation | null {
  const [, path, line] = DOCTEST_NAME_PATTERN.exec(name) ?? [];
  return path === undefined ? null : createLocation(path, Number(line), 1);
}

/** rustdoc deletes its bundle after the run, so a link to it would be broken. */
export function replaceBundleLocations(output: string, location: SourceLocation): string {
  return output.replace(BUNDLE_LOCATION_PATTERN, () => formatLocation(location));
}

export function hasFence(source: string, line: number): boolean {
  return FENCE_PATTERN.test(source.split('\n')[line] ?? '');
}

/** Before edition 2024, a doctest in an included file is numbered from the line that includes it. */
export function findIncludedFence(source: string, fence: SourceLocation): SourceLocation | null {
  const lines = source.split('\n').slice(0, fence.line + 1);
  const includeLine = lines.findLastIndex((line) => INCLUDED_DOC_PATTERN.test(line));
  const includedPath = INCLUDED_DOC_PATTERN.exec(lines[includeLine] ?? '')?.[1];
  if (includedPath === undefined) return null;
  return {
    ...fence,
    path: resolvePath(getParentDirectory(fence.path), includedPath),
    line: fence.line - includeLine,
  };
}

/** Converts the line of a panic in the program that rustdoc generated to an index into `codeLines`. */
function findCodeLine(
  failure: DoctestFailure,
  panic: SourceLocation,
  codeLines: readonly string[],
): number {
  const code = codeLines.join('\n');
  const mainLineCount = /\bfn main\(/.test(code) ? 0 : 1;
  if (BUNDLE_PATH_PATTERN.test(panic.path)) {
    // The doctest's module begins with its header and an empty line.
    const moduleLine = failure.bundleLines.findLast((line) => line < panic.line) ?? Infinity;
    return panic.line - moduleLine - 2 - mainLineCount;
  }
  // The program begins with one attribute, and two lines that import the crate if it is named.
  const headerLineCount = code.includes(failure.crateName) ? 3 : 1;
  const trimmedLineCount = takeWhile(codeLines, (line) => line.trim() === '').length;
  return panic.line - headerLineCount - mainLineCount + trimmedLineCount;
}

/** Returns the 0-based position of the failure in the doctest's own code. */
function findCodePosition(
  failure: DoctestFailure,
  codeLines: readonly string[],
): { line: number; column: number } | null {
  const [, errorLine, errorColumn] = COMPILE_ERROR_PATTERN.exec(stripAnsi(failure.output)) ?? [];
  if (errorLine !== undefined) {
    return { line: Number(errorLine) - failure.fence.line - 2, column: Number(errorColumn) - 1 };
  }
  const panic = findFatalPanic(failure.output);
  if (panic === null || codeLines.some((line) => MOVED_CODE_PATTERN.test(line))) return null;
  if (panic.path !== failure.fence.path && !BUNDLE_PATH_PATTERN.test(panic.path)) return null;
  const line = findCodeLine(failure, panic, codeLines);
  const isAtWordStart = WORD_START_PATTERN.test(` ${codeLines[line] ?? ''}`.slice(panic.column));
  return isAtWordStart ? { line, column: panic.column } : null;
}

/**
 * Finds the failed line of the code block that opens at `fence` in `source`. A panic names a line of
 * the program that rustdoc generated. Returns `fence` when that is not a line of the block.
 */
export function locateInDoctest(
  failure: DoctestFailure,
  source: string,
  fence: SourceLocation,
): SourceLocation {
  const followingLines = source.split('\n').slice(fence.line + 1);
  const blockLines = takeWhile(followingLines, (line) => !FENCE_PATTERN.test(line));
  const codeLines = blockLines.map((line) => line.replace(CODE_PREFIX_PATTERN, ''));
  const position = findCodePosition(failure, codeLines);
  const blockLine = position === null ? undefined : blockLines[position.line];
  if (position === null || blockLine === undefined) return fence;
  const addLengthPrefix = CODE_PREFIX_PATTERN.exec(blockLine)?.[0].length ?? 0;
  return {
    ...fence,
    line: fence.line + 1 + position.line,
    column: addLengthPrefix + position.column,
  };
}
