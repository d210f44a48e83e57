import { buf as computeCrc32 } from 'crc-32';

import type { SavedText } from '@/lib/documents/fileState';
import { getPositionAtOffset } from '@/lib/documents/positions';
import { decodeText, encodeText, type FormattedText } from '@/lib/documents/textFormat';
import { UserError } from '@/lib/errors';
import type { FileSystemService } from '@/services/FileSystemService';

/** A file is decoded on the JavaScript thread, which a larger one would block for seconds. */
const MAX_FILE_SIZE_MB = 5;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

/** The code view keeps a list item for every line. */
const MAX_LINE_COUNT = 200_000;

interface FileBytes {
  bytes: Uint8Array;
  checksum: number;
}

function assertFileSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new UserError(`It is larger than the editor’s limit of ${MAX_FILE_SIZE_MB} MB.`);
  }
}

function assertLineCountWithinLimit({ content }: FormattedText): void {
  // The empty line that the editor shows after the final line break is not counted.
  const lineCount = content.line(content.lines).length === 0 ? content.lines - 1 : content.lines;
  if (lineCount > MAX_LINE_COUNT) {
    const limit = MAX_LINE_COUNT.toLocaleString('en-US');
    throw new UserError(`It is longer than the editor’s limit of ${limit} lines.`);
  }
}

/** A pasted NUL character would make the saved file count as binary. */
function assertNoNulCharacter(bytes: Uint8Array, { content }: FormattedText): void {
  if (!bytes.includes(0)) return;
  const { line, column } = getPositionAtOffset(content, content.toString().indexOf('\0'));
  throw new UserError(
    `Line ${line + 1} has a NUL character at column ${column + 1}. Delete it, or write it as \\0.`,
  );
}

/** Resolves to null for a missing file. Throws a `UserError` for one that the editor refuses. */
export async function readFileBytes(
  fileSystem: FileSystemService,
  path: string,
): Promise<FileBytes | null> {
  const fileInfo = await fileSystem.getFileInfo(path);
  if (fileInfo === null) return null;
  if (fileInfo.kind !== 'file') throw new UserError('It is not a regular file.');
  assertFileSizeWithinLimit(fileInfo.sizeBytes);
  const bytes = await fileSystem.readFile(path);
  return { bytes, checksum: computeCrc32(bytes) };
}

export function decodeFileBytes({ bytes, checksum }: FileBytes): SavedText {
  const text = decodeText(bytes);
  assertLineCountWithinLimit(text);
  return { ...text, checksum };
}

export async function readTextFile(
  fileSystem: FileSystemService,
  path: string,
): Promise<SavedText> {
  const fileBytes = await readFileBytes(fileSystem, path);
  if (fileBytes === null) throw new UserError('The file no longer exists.');
  return decodeFileBytes(fileBytes);
}

/** Resolves to the checksum of the written bytes. */
export async function writeTextFile(
  fileSystem: FileSystemService,
  path: string,
  text: FormattedText,
): Promise<number> {
  const bytes = encodeText(text);
  // The editor must be able to open the file again.
  assertFileSizeWithinLimit(bytes.length);
  assertLineCountWithinLimit(text);
  assertNoNulCharacter(bytes, text);
  await fileSystem.writeFileAtomically(path, bytes);
  return computeCrc32(bytes);
}
