import { buf as computeCrc32 } from 'crc-32';
import { parsePatch, type StructuredPatch, type StructuredPatchHunk } from 'diff';

import { encodeLossless } from '../losslessText';

/** One run of changed lines. Each line includes its line break, if it has one. */
export interface Hunk {
  /**
   * Equal only for the same change to the same lines of the same blob, whatever else has changed in
   * the file. Null when the file can only be committed whole, as when it is new or a symlink.
   */
  id: string | null;
  /** The 0-based index of the first line, or of the line that follows when there is none. */
  oldIndex: number;
  newIndex: number;
  removedLines: string[];
  addedLines: string[];
}

/** A regular file in a commit. */
export interface CommittedFile {
  mode: string;
  hash: string;
  text: string;
}

export interface FileDiff {
  hunks: Hunk[];
  /** Null unless the patch has hunks and the old file is a regular one. */
  oldFile: CommittedFile | null;
  isBinary: boolean;
  modeChange: { oldMode: string; newMode: string } | null;
}

/** Splits after each LF, as git does. */
export function splitLines(text: string): string[] {
  const parts = text.split('\n');
  const lastPart = parts.pop() ?? '';
  const lines = parts.map((part) => `${part}\n`);
  if (lastPart !== '') lines.push(lastPart);
  return lines;
}

function parseHunk({ oldStart, newStart, lines }: StructuredPatchHunk, blobHash?: string): Hunk {
  const removedLines: string[] = [];
  const addedLines: string[] = [];
  lines.forEach((line, index) => {
    const lineBreak = lines[index + 1]?.startsWith('\\') ? '' : '\n';
    if (line.startsWith('-')) removedLines.push(line.slice(1) + lineBreak);
    if (line.startsWith('+')) addedLines.push(line.slice(1) + lineBreak);
  });
  const hunk = {
    id: null,
    oldIndex: oldStart - 1,
    newIndex: newStart - 1,
    removedLines,
    addedLines,
  };
  if (blobHash === undefined) return hunk;
  const checksum = computeCrc32(encodeLossless(addedLines.join('')));
  return { ...hunk, id: [blobHash, hunk.oldIndex, removedLines.length, checksum].join(':') };
}

function getPatchPath({ isCreate, oldFileName, newFileName }: StructuredPatch): string | undefined {
  return isCreate ? newFileName : oldFileName;
}

/** Parses the output of `git diff --unified=0 --no-prefix` for one path. */
export function parseFileDiff(patchText: string, oldFile: CommittedFile | null): FileDiff {
  // A change of type is two patches. The files of a directory that has the same path follow them.
  const allPatches = parsePatch(patchText);
  const path = allPatches.map(getPatchPath)[0];
  const patches = allPatches.filter((patch) => getPatchPath(patch) === path);
  const { oldMode, newMode, isDelete } = patches[0] ?? {};
  const blobHash = isDelete ? undefined : oldFile?.hash;
  return {
    hunks: patches.flatMap(({ hunks }) => hunks).map((hunk) => parseHunk(hunk, blobHash)),
    oldFile,
    isBinary: patches.some(({ isBinary }) => isBinary),
    modeChange: oldMode && newMode && oldMode !== newMode ? { oldMode, newMode } : null,
  };
}

/** `hunks` can be any of one diff's hunks, in order. */
export function applyHunks(oldLines: readonly string[], hunks: readonly Hunk[]): string[] {
  const segments: string[][] = [];
  let oldIndex = 0;
  for (const hunk of hunks) {
    segments.push(oldLines.slice(oldIndex, hunk.oldIndex), hunk.addedLines);
    oldIndex = hunk.oldIndex + hunk.removedLines.length;
  }
  return [...segments, oldLines.slice(oldIndex)].flat();
}

/**
 * Returns `workingText` without `hunk`. A diff is of the text that git would commit, so this returns
 * null when `workingText` differs from that by more than CRLF conversion, as under a clean filter.
 */
export function removeHunk(workingText: string, diff: FileDiff, hunk: Hunk): string | null {
  const newText = applyHunks(splitLines(diff.oldFile?.text ?? ''), diff.hunks).join('');
  const isConverted = workingText !== newText;
  if (isConverted && workingText.replaceAll('\r\n', '\n') !== newText) return null;

  const removedText = hunk.removedLines.join('');
  const lines = splitLines(workingText);
  const restoredText = isConverted ? removedText.replace(/\r?\n/g, '\r\n') : removedText;
  lines.splice(hunk.newIndex, hunk.addedLines.length, restoredText);
  return lines.join('');
}
