import { compact, uniq } from 'es-toolkit';

import { findUnmetRequirement } from '@/lib/cargo/explainFailure';
import type { Diagnostic } from '@/lib/model/diagnostic';
import type { TextRange } from '@/lib/model/position';
import { resolvePath } from '@/lib/paths';

import {
  type DiagnosticLocation,
  getManifestLocation,
  MAX_FULL_MESSAGE_LENGTH,
} from './compilerDiagnostics';
import type { SourceReader } from './compilerFixes';
import { convertPathToUri } from './fileUri';
import { findKeyRange, findValueRange } from './manifestRange';

const POSITION_PATTERN = /^ *--> (.*Cargo\.toml):(\d+):(\d+)$/m;

/** The first group of each is the directory of the manifest that a report is about. */
const MANIFEST_DIRECTORY_PATTERNS = [
  /failed to parse manifest at `(.*)\/Cargo\.toml`/,
  /^warning: (.*)\/Cargo\.toml: /,
  /`\S+ v\S+ \((\/.*)\)`/,
];

/** The groups of each are the manifest's key that a report is about and, if known, its bad value. */
const SUBJECT_PATTERNS = [
  /depends on `(.+?)`,? with features?:? `([^`,]+)/,
  /for the requirement `(\S+) = "(.*?)"`/,
  /version requirement (?=`.*?` for dependency `(.+?)`)`(.*?)`/,
  /feature `(.+?)` includes `(.+?)`/,
  /(?:failed to get|error inheriting|select a version for|package named|package name:) `(.+?)`/,
  /dependency \((.+?)\) specifi/,
  /unused manifest key: (?:.*\.)?(.+)/,
  /failed to parse the `(.+?)` key/,
];

function findFirstMatch(patterns: readonly RegExp[], text: string): readonly string[] {
  return compact(patterns.map((pattern) => pattern.exec(text)))[0] ?? [];
}

function isProblem(report: string): boolean {
  // Without a cause, such as a crash, this only summarizes errors that the compiler has reported.
  if (report.startsWith('error: could not compile')) return report.includes('\nCaused by:');
  return /^(error: |warning: .*unused manifest key)/.test(report);
}

async function locateReport(
  report: string,
  projectDirectory: string,
  readSource: SourceReader,
): Promise<DiagnosticLocation> {
  const [, positionPath, line, column] = POSITION_PATTERN.exec(report) ?? [];
  if (positionPath !== undefined) {
    const path = resolvePath(projectDirectory, positionPath);
    return getManifestLocation(path, Number(line) - 1, Number(column) - 1);
  }

  const [, manifestDirectory = '.'] = findFirstMatch(MANIFEST_DIRECTORY_PATTERNS, report);
  const manifestPath = resolvePath(projectDirectory, `${manifestDirectory}/Cargo.toml`);
  async function searchManifests(
    findRange: (manifestText: string) => TextRange | null,
  ): Promise<DiagnosticLocation | null> {
    // A member can inherit a dependency from the workspace's manifest.
    for (const path of uniq([manifestPath, `${projectDirectory}/Cargo.toml`])) {
      const range = findRange((await readSource(path))?.toString() ?? '');
      if (range !== null) return { fileUri: convertPathToUri(path), range };
    }
    return null;
  }

  const [, key, value] = findFirstMatch(SUBJECT_PATTERNS, report);
  if (key === undefined) return getManifestLocation(manifestPath);
  const valueLocation =
    value === undefined ? null : await searchManifests((text) => findValueRange(text, key, value));
  return (
    valueLocation ??
    (await searchManifests((text) => findKeyRange(text, key))) ??
    getManifestLocation(manifestPath)
  );
}

/**
 * Keeps the first line, which names the failure, and the last causes, since a row shows few lines.
 */
function summarizeReport(report: string): string {
  const headline = /^\w+: (.*)/.exec(report)?.[1]?.replace(/ \(\/.*\)`/, '`') ?? '';
  const causes = [...report.matchAll(/^Caused by:\n +(?!process didn't exit)(\S.*)/gm)];
  const reasons = causes.slice(-2).map(([, cause]) => cause);
  const isHeadlineRedundant = headline.startsWith('failed to parse manifest') && reasons.length > 0;
  const summary = (isHeadlineRedundant ? reasons : [headline, ...reasons]).join('\n');
  return findUnmetRequirement(report) ?? summary;
}

/** Converts what cargo reports only on stderr, such as an invalid manifest or a failed script. */
export function convertCargoReports(
  stderr: string,
  projectDirectory: string,
  readSource: SourceReader,
): Promise<Diagnostic[]> {
  const reports = stderr.split(/^(?=error: |warning: | +Finished )/m).filter(isProblem);
  const shortenPaths = (text: string): string => text.split(`${projectDirectory}/`).join('');
  return Promise.all(
    reports.map(async (report) => ({
      ...(await locateReport(report, projectDirectory, readSource)),
      severity: report.startsWith('error') ? 'error' : 'warning',
      message: shortenPaths(summarizeReport(report)),
      fullMessage: shortenPaths(report).slice(0, MAX_FULL_MESSAGE_LENGTH).trimEnd(),
    })),
  );
}
