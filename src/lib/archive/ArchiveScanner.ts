import { sumBy, takeWhile } from 'es-toolkit';

import { UserError } from '@/lib/errors';

import {
  CARGO_MANIFEST_NAME,
  DEFAULT_PROFILE_PATHS,
  DEFAULT_TARGET_DIRECTORY_NAME,
  isBuildOutputDirectory,
} from '../cargo/projectLayout';
import type { ArchiveEntry } from './archiveEntry';
import { findProjectRoot } from './findProjectRoot';
import { assertWithinLimits, type ImportLimits } from './importRules';

/** The phone's file system allocates whole blocks, which many small files make significant. */
const BLOCK_SIZE_BYTES = 4096;
const MACOS_METADATA_DIRECTORY = '__MACOSX';
const MACOS_METADATA_FILE_PATTERN = /^(\._|\.DS_Store$)/;
const NON_ASCII_PATTERN = /[^ -~]/;

export interface ExtractionPlan {
  /** The project's directory inside the archive. Empty when the project is at the top level. */
  rootPath: string;
  /** The files beside that directory, such as a README. */
  skippedFileCount: number;
  excludedPaths: string[];
  /** Whether the tar of macOS has stored file attributes as `._<name>` entries. */
  hasAppleDoubleFiles: boolean;
  diskUsageBytes: number;
  /** Whether the owner could not read, change or delete some entry as the archive stores it. */
  needsPermissions: boolean;
}

/** Checks an archive's listing in one pass. For most entries it keeps only totals. */
export interface ArchiveScanner {
  /** Throws a `UserError` as soon as the archive is known to be unsafe or too large. */
  addEntry: (entry: ArchiveEntry) => void;
  /** Throws a `UserError` unless the entries are one project that can be unpacked safely. */
  createPlan: () => ExtractionPlan;
}

export class DuplicateNameError extends UserError {
  constructor(path: string) {
    super(`This archive has two files named “${path}”. Rename one, then pack it again.`);
  }
}

/** Totals of entries that are all unpacked or all skipped. */
interface EntryGroup {
  entryCount: number;
  byteCount: number;
  /** The symlink whose target has the lowest depth, and that depth. */
  outermostLink: { path: string; depth: number };
  /** The names directly inside the group's directory. */
  entryNames: Set<string>;
}

function createEntryGroup(): EntryGroup {
  const outermostLink = { path: '', depth: Infinity };
  return { entryCount: 0, byteCount: 0, outermostLink, entryNames: new Set() };
}

function splitPath(path: string): string[] {
  return path.split('/').filter((segment) => segment !== '' && segment !== '.');
}

function isOutsideArchive(path: string): boolean {
  return /^\/|(^|\/)\.\.(\/|$)/.test(path);
}

/**
 * A `..` after a path segment counts as escaping the archive, because that segment can be a
 * symlink.
 */
function getLinkDepth(linkSegments: string[], linkTarget: string): number {
  const targetSegments = splitPath(linkTarget);
  const parentCount = takeWhile(targetSegments, (segment) => segment === '..').length;
  if (linkTarget.startsWith('/') || targetSegments.includes('..', parentCount)) return -1;
  return linkSegments.length - 1 - parentCount;
}

/** Whether an import refuses the symlink at `path`, which is relative to its project. */
export function isEscapingSymlink(path: string, linkTarget: string): boolean {
  return getLinkDepth(splitPath(path), linkTarget) < 0;
}

function getAppleDoublePath(segments: string[]): string {
  return [...segments.slice(0, -1), `._${segments.at(-1) ?? ''}`].join('/');
}

function createEscapeError(path: string): UserError {
  return new UserError(`The link or path “${path}” points outside the project, which is unsafe.`);
}

export function createArchiveScanner(limits: ImportLimits): ArchiveScanner {
  const sourceGroup = createEntryGroup();
  // One group for each `target` directory and each directory directly in it. Whether they are build
  // output is known only at the end of the listing.
  const groupsByPath = new Map<string, EntryGroup>();
  const manifestDirectories = new Set<string>();
  const symlinkPaths = new Set<string>();
  const nonAsciiFilePaths = new Set<string>();
  const fileCountsByDirectory = new Map<string, number>();
  let previousPath = '';
  let hasAppleDoubleFiles = false;
  let needsPermissions = false;

  function assertSupported({ type, path, linkTarget }: ArchiveEntry): void {
    if (isOutsideArchive(path)) throw createEscapeError(path);
    if (type === 'hardLink') {
      // A hard link to a symlink would repeat its relative target in another directory.
      const isSymlinkCopy = symlinkPaths.has(splitPath(linkTarget).join('/'));
      if (isSymlinkCopy || isOutsideArchive(linkTarget)) throw createEscapeError(path);
    }
    if (type === 'other') {
      throw new UserError(`This archive holds “${path}”, which is not a file or a folder.`);
    }
    // Windows can write names in a legacy code page, and the zip does not say which.
    if (path.includes('\uFFFD')) {
      throw new UserError(
        `The name “${path}” is not stored as Unicode. Unpack the archive first, then import the folder.`,
      );
    }
  }

  /** bsdtar converts names to NFC, after which one spelling of `é` would overwrite the other. */
  function assertDistinctName({ type, path }: ArchiveEntry): void {
    if (type === 'directory' || !NON_ASCII_PATTERN.test(path)) return;
    if (nonAsciiFilePaths.has(path)) throw new DuplicateNameError(path);
    nonAsciiFilePaths.add(path);
  }

  /** Records the entry in the group of its ancestor at `depth`, and returns that group. */
  function addToGroup(segments: string[], depth: number): EntryGroup {
    const path = segments.slice(0, depth).join('/');
    const group = groupsByPath.get(path) ?? createEntryGroup();
    const entryName = segments[depth];
    if (entryName !== undefined) group.entryNames.add(entryName);
    groupsByPath.set(path, group);
    return group;
  }

  function getGroup(segments: string[]): EntryGroup {
    const targetDepth = segments.indexOf(DEFAULT_TARGET_DIRECTORY_NAME) + 1;
    if (targetDepth === 0) return sourceGroup;
    const targetGroup = addToGroup(segments, targetDepth);
    return segments.length > targetDepth + 1 ? addToGroup(segments, targetDepth + 1) : targetGroup;
  }

  function isBuildOutput(path: string, { entryNames }: EntryGroup, rootDepth: number): boolean {
    const segments = splitPath(path);
    const projectPath = segments.slice(rootDepth).join('/');
    if (DEFAULT_PROFILE_PATHS.includes(projectPath)) return true;
    // The project's `target` can be a link to build output elsewhere.
    if (projectPath === DEFAULT_TARGET_DIRECTORY_NAME && symlinkPaths.has(path)) return true;
    return isBuildOutputDirectory(segments.at(-1) ?? '', [...entryNames]);
  }

  function recordFile(fileSegments: string[]): void {
    const fileName = fileSegments.at(-1) ?? '';
    if (MACOS_METADATA_FILE_PATTERN.test(fileName)) return;
    const directory = fileSegments.slice(0, -1).join('/');
    if (fileName === CARGO_MANIFEST_NAME) manifestDirectories.add(directory);
    fileCountsByDirectory.set(directory, (fileCountsByDirectory.get(directory) ?? 0) + 1);
  }

  function addEntry(entry: ArchiveEntry): void {
    assertSupported(entry);
    assertDistinctName(entry);
    const segments = splitPath(entry.path);
    if (segments[0] === MACOS_METADATA_DIRECTORY) return;
    if (entry.type !== 'directory') recordFile(segments);
    // macOS puts `._<name>` directly before `<name>`. Without that pair, it can be a user's file.
    hasAppleDoubleFiles ||= previousPath === getAppleDoublePath(segments);
    previousPath = segments.join('/');
    needsPermissions ||= !entry.permissions.startsWith(entry.type === 'directory' ? 'rwx' : 'rw');

    const group = getGroup(segments);
    group.entryCount++;
    group.byteCount += Math.ceil(entry.sizeBytes / BLOCK_SIZE_BYTES) * BLOCK_SIZE_BYTES;
    if (entry.type === 'symlink') {
      symlinkPaths.add(segments.join('/'));
      const depth = getLinkDepth(segments, entry.linkTarget);
      if (depth < group.outermostLink.depth) group.outermostLink = { path: entry.path, depth };
    }
    assertWithinLimits(sourceGroup, limits);
  }

  function createPlan(): ExtractionPlan {
    const root = findProjectRoot(manifestDirectories, fileCountsByDirectory);
    const rootDepth = splitPath(root.rootPath).length;
    const excludedPaths = new Set([MACOS_METADATA_DIRECTORY]);
    const groups = [sourceGroup];
    for (const [path, group] of groupsByPath) {
      if (excludedPaths.has(splitPath(path).slice(0, -1).join('/'))) continue;
      if (isBuildOutput(path, group, rootDepth)) excludedPaths.add(path);
      else groups.push(group);
    }

    for (const { outermostLink } of groups) {
      if (outermostLink.depth < rootDepth) throw createEscapeError(outermostLink.path);
    }
    const entryCount = sumBy(groups, (group) => group.entryCount);
    const byteCount = sumBy(groups, (group) => group.byteCount);
    assertWithinLimits({ entryCount, byteCount }, limits);
    return {
      ...root,
      excludedPaths: [...excludedPaths],
      hasAppleDoubleFiles,
      diskUsageBytes: byteCount,
      needsPermissions,
    };
  }

  return { addEntry, createPlan };
}
