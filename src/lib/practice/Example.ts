import type { DocAddress } from '@/lib/learn/DocAddress';
import { getFullCode, getVisibleCode, type Listing, type ListingMarker } from '@/lib/learn/Listing';

import { appendMain, hasLetStatement, hasMainFunction, wrapInMain } from './createProgram';
import { listCrateNames } from './listCrateNames';

const DEFAULT_EDITION = '2024';

/**
 * The external crates that the Rust Book uses. Any other crate that it names is the reader's own.
 */
const BOOK_CRATE_NAMES = ['rand', 'trpl'];

const TEST_PATTERN = /^\s*#\[test\]/m;
const MODULE_FILE_PATTERN = /^\s*(pub )?mod \w+;/m;

/** `failure` is a panic, a failed test or any other exit code than 0. */
export type ExampleResult = 'success' | 'compileError' | 'failure';

/** A listing as a program. */
export interface Example {
  source: string;
  /** Distinguishes the listings that show different parts of one program. */
  visibleCode: string;
  edition: string;
  /** `build` is for a listing that must not run, such as one that deletes files. */
  subcommand: 'run' | 'test' | 'build';
  /** Null for a listing that its authors do not test. */
  expectedResult: ExampleResult | null;
  /** An example of API documentation takes its crates from the open project. */
  docSource: DocAddress['source'];
}

function hasMarker({ markers }: Listing, ...expectedMarkers: ListingMarker[]): boolean {
  return expectedMarkers.some((marker) => markers.includes(marker));
}

function isExcludedFromPlayground(listing: Listing): boolean {
  return hasMarker(listing, 'ignore', 'noplayground');
}

export function getExpectedResult(listing: Listing): ExampleResult | null {
  if (hasMarker(listing, 'compile_fail', 'does_not_compile')) return 'compileError';
  if (hasMarker(listing, 'should_panic', 'panics')) return 'failure';
  return isExcludedFromPlayground(listing) ? null : 'success';
}

function isSelfContained(code: string): boolean {
  return (
    !MODULE_FILE_PATTERN.test(code) &&
    listCrateNames(code).every((name) => BOOK_CRATE_NAMES.includes(name))
  );
}

function isRunnable(listing: Listing, docSource: DocAddress['source']): boolean {
  const code = getFullCode(listing);
  // Cargo names the crate, and rustc refuses a second name.
  if (code.includes('#![crate_name')) return false;
  if (!isExcludedFromPlayground(listing) || hasMarker(listing, 'mdbook-runnable')) return true;
  // The Rust Book also excludes what reads input, needs a crate, has only tests or fails to compile.
  const hasResult =
    hasMainFunction(code) || TEST_PATTERN.test(code) || hasMarker(listing, 'does_not_compile');
  return docSource === 'book' && hasResult && isSelfContained(code);
}

/** Returns null for a listing that is not meant to be compiled, such as a fragment. */
export function createExample(listing: Listing, docSource: DocAddress['source']): Example | null {
  if (!isRunnable(listing, docSource)) return null;
  const code = getFullCode(listing);
  const hasMain = hasMainFunction(code);
  const isTest = hasMarker(listing, 'test_harness') || (!hasMain && TEST_PATTERN.test(code));
  const isLibrary = isTest || (isExcludedFromPlayground(listing) && !hasLetStatement(code));
  const addMain = isLibrary ? appendMain : wrapInMain;
  const subcommand = isTest ? 'test' : 'run';
  return {
    source: hasMain ? `${code.trimEnd()}\n` : addMain(code),
    visibleCode: getVisibleCode(listing),
    edition: listing.edition ?? DEFAULT_EDITION,
    subcommand: hasMarker(listing, 'no_run') ? 'build' : subcommand,
    expectedResult: getExpectedResult(listing),
    docSource,
  };
}
