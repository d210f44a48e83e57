import { DISK_FULL_MESSAGE, isDiskFullError } from '@/lib/errors';
import { ANDROID_FAILURE_CAUSES } from '@/lib/gui/androidFailures';
import type { RunFailure } from '@/lib/output/outputEvent';
import { SIGKILL_EXIT_CODE } from '@/lib/process/exitCodes';

import type { CargoSummary } from './CargoOutputParser';

/** How cargo reports a killed rustc or build script, and how gcc reports a killed linker. */
const KILLED_CHILD_PATTERN = /signal: 9[, (]+SIGKILL|signal 9 \[Killed\]/;

/** Cargo's reasons for a feature, and for a version in a local manifest, that no release has. */
const MISSING_FEATURE_PATTERN = /package `\S+` depends on `\S+`,? with features?:? `.*/;
const MISSING_VERSION_PATTERN =
  /failed to select a version for the requirement `.*`(?=.*\n(?:.+\n)*?required by package `\S+ v\S+ \(\/)/;

/** A missing path dependency cannot be fixed by a download, unlike a registry dependency. */
const MISSING_PATH_PATTERN = /no matching package .*\n(?:.+\n)*?location searched: \/.*/;

/** The groups are the package's name and the source that lacks it. */
const UNKNOWN_PACKAGE_PATTERN =
  /no matching package [^`]*`(.+?)`.*\n(?:.+\n)*?location searched: (.*)/;

const KILLED_COMPILER_FAILURE: RunFailure = {
  message:
    'Android stopped the compiler, most likely because the phone ran low on memory. Building one crate at a time needs less.',
  canRetryWithOneJob: true,
};

const PROGRAM_MESSAGES_BY_EXIT_CODE: Record<number, string> = {
  134: 'The program aborted.',
  [SIGKILL_EXIT_CODE]: 'Android stopped the program, most likely for using too much memory.',
  139: 'The program crashed with a segmentation fault.',
};

function describeMissingLibrary(name: string): string {
  return `This project needs the system library “${name}”, which Peacrab does not include. Look for a pure Rust or “vendored” feature of the crate that uses it.`;
}

function describeNewerRust(requirement: string): string {
  return `This project needs a newer Rust than Peacrab has: ${requirement}.`;
}

/** The first pattern that matches explains the failure. `getMessage` receives its groups. */
const BUILD_FAILURE_CAUSES: { pattern: RegExp; getMessage: (...groups: string[]) => string }[] = [
  ...ANDROID_FAILURE_CAUSES,
  {
    pattern: /the extra build tools are not unpacked/,
    getMessage: () =>
      'This project needs the extra build tools. Unpack them under Storage in Settings, and build again.',
  },
  {
    pattern:
      /rustc (\S+) is not supported by the following packages?:\s+(\S+) requires rustc (\S+)/,
    getMessage: (installedVersion, packageName, requiredVersion) =>
      describeNewerRust(`${packageName} requires ${requiredVersion}, not ${installedVersion}`),
  },
  {
    pattern: /this version of Cargo is older than the `(\d+)` edition/,
    getMessage: (edition) => describeNewerRust(`it uses the ${edition} edition`),
  },
  {
    pattern: /lock file version `(\d+)` was found/,
    getMessage: (version) => describeNewerRust(`its Cargo.lock has version ${version}`),
  },
  {
    pattern: /error\[E0554\]|requires a nightly version of Cargo/,
    getMessage: () => 'This project needs nightly Rust. Peacrab has the stable release.',
  },
  { pattern: /The system library `(.+?)` required by crate/, getMessage: describeMissingLibrary },
  { pattern: /pkg-config(?: --\S+)+ '?([\w.+-]+)/, getMessage: describeMissingLibrary },
  { pattern: /Could not find directory of (OpenSSL)/, getMessage: describeMissingLibrary },
  {
    pattern: /(?:unable to find library|cannot find) -l([\w.+-]+)/,
    getMessage: describeMissingLibrary,
  },
  {
    pattern: /fatal error: (\S+): No such file or directory/,
    getMessage: (header) =>
      `This project needs the C header “${header}”, from a system library that Peacrab does not include.`,
  },
];

/** Returns cargo's reason when no known release has the feature or version that a manifest asks for. */
export function findRegistryRequirement(errorText: string): string | undefined {
  return (MISSING_FEATURE_PATTERN.exec(errorText) ?? MISSING_VERSION_PATTERN.exec(errorText))?.[0];
}

/** Returns `<name> in <source>` when cargo knows no package of that name. */
export function findUnknownPackage(errorText: string): string | undefined {
  return UNKNOWN_PACKAGE_PATTERN.exec(errorText)?.slice(1).join(' in ');
}

/** Returns cargo's reason when a manifest asks for a feature, version or path that does not exist. */
export function findUnmetRequirement(errorText: string): string | undefined {
  return findRegistryRequirement(errorText) ?? MISSING_PATH_PATTERN.exec(errorText)?.[0];
}

/**
 * Tests the stderr of a command that ran with `--offline` or `--frozen`. A version conflict counts,
 * because cargo then chooses only among the versions that it has downloaded.
 */
export function isMissingDependencyFailure(stderr: string): boolean {
  // Cargo compiles only after all downloads, so any later match is a build script's own output.
  if (/could not compile|failed to run custom build command/.test(stderr)) return false;
  if (findUnmetRequirement(stderr) !== undefined) return false;
  return /--offline|--frozen|offline mode|failed to select a version/.test(stderr);
}

export function isCompilerKilled(exitCode: number, errorText: string): boolean {
  return exitCode === SIGKILL_EXIT_CODE || KILLED_CHILD_PATTERN.test(errorText);
}

export function explainBuildError(errorText: string): string | undefined {
  if (isDiskFullError(errorText)) return DISK_FULL_MESSAGE;
  for (const { pattern, getMessage } of BUILD_FAILURE_CAUSES) {
    const match = pattern.exec(errorText);
    if (match !== null) return getMessage(...match.slice(1));
  }
  const reason = findUnmetRequirement(errorText);
  return reason && `Check Cargo.toml: ${reason}`;
}

/** Returns null when the output needs no explanation, as with a compiler error or a panic. */
export function explainFailure(
  exitCode: number,
  { errorText, hasProgramStarted }: Pick<CargoSummary, 'errorText' | 'hasProgramStarted'>,
): RunFailure | null {
  if (isCompilerKilled(exitCode, errorText) && !hasProgramStarted) return KILLED_COMPILER_FAILURE;
  const message = hasProgramStarted
    ? PROGRAM_MESSAGES_BY_EXIT_CODE[exitCode]
    : explainBuildError(errorText);
  return message === undefined ? null : { message, canRetryWithOneJob: false };
}
