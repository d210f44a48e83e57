import type { DocAddress } from '@/lib/learn/DocAddress';
import { getFullCode, type Listing, type ListingMarker } from '@/lib/learn/Listing';

import { appendMain, hasMainFunction, wrapInMain } from './createProgram';
import { listCrateNames } from './listCrateNames';

const DEFAULT_EDITION = '2024';

/** The crates that the Rust Book has its readers add, in the versions that it names. */
export const BOOK_DEPENDENCIES: Record<string, string> = { rand: '0.8.5', trpl: '0.3' };

const TEST_PATTERN = /^\s*#\[test\]/m;
const MODULE_FILE_PATTERN = /^\s*(pub )?mod \w+;/m;

/** `failure` is a panic, a failed test or any other exit code than 0. */
export type ExampleResult = 'success' | 'compileError' | 'failure';

/** A listing as a program. */
export interface Example {
  source: string;
  edition: string;
  /** `build` is for a listing that must not run, such as one that deletes files. */
  subcommand: 'run' | 'test' | 'build';
  /** Null for a listing that its authors do not test. */
  expectedResult: ExampleResult | null;
  /** Where the crates that it names come from. */
  crateSource: 'book' | 'project';
}

function hasMarker({ markers }: Listing, ...expectedMarkers: ListingMarker[]): boolean {
  return expectedMarkers.some((marker) => markers.includes(marker));
}

function getExpectedResult(listing: Listing): ExampleResult | null {
  if (hasMarker(listing, 'compile_fail', 'does_not_compile')) return 'compileError';
  if (hasMarker(listing, 'should_panic', 'panics')) return 'failure';
  return hasMarker(listing, 'ignore', 'noplayground') ? null : 'success';
}

/** The Rust Book also ignores whole programs, because they read input or need a crate. */
function isWholeProgram(code: string): boolean {
  return (
    (hasMainFunction(code) || TEST_PATTERN.test(code)) &&
    !MODULE_FILE_PATTERN.test(code) &&
    listCrateNames(code).every((name) => name in BOOK_DEPENDENCIES)
  );
}

function isRunnable(listing: Listing, docSource: DocAddress['source']): boolean {
  if (hasMarker(listing, 'mdbook-runnable') || !hasMarker(listing, 'ignore', 'noplayground')) {
    return true;
  }
  return docSource === 'book' && isWholeProgram(getFullCode(listing));
}

/** Returns null for a listing that is not meant to be compiled, such as a fragment. */
export function createExample(listing: Listing, docSource: DocAddress['source']): Example | null {
  if (!isRunnable(listing, docSource)) return null;
  const code = getFullCode(listing);
  const hasMain = hasMainFunction(code);
  const isTest = hasMarker(listing, 'test_harness') || (!hasMain && TEST_PATTERN.test(code));
  const addMain = isTest ? appendMain : wrapInMain;
  const subcommand = isTest ? 'test' : 'run';
  return {
    source: hasMain ? `${code.trimEnd()}\n` : addMain(code),
    edition: listing.edition ?? DEFAULT_EDITION,
    subcommand: hasMarker(listing, 'no_run') ? 'build' : subcommand,
    expectedResult: getExpectedResult(listing),
    crateSource: docSource === 'api' ? 'project' : 'book',
  };
}
