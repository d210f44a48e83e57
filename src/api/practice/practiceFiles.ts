import { parse as parseToml } from 'smol-toml';
import type { z } from 'zod';

import { CARGO_MANIFEST_NAME } from '@/lib/cargo/projectLayout';
import { UserError } from '@/lib/errors';
import { getBaseName } from '@/lib/paths';
import {
  formatPracticeManifest,
  type PracticeManifest,
  practiceManifestSchema,
} from '@/lib/practice/practiceManifest';
import type { FileSystemService } from '@/services/FileSystemService';

import { readOptionalText } from '../files/readOptionalText';
import { writeChangedFiles } from '../files/writeTextFiles';

/** A project of many small programs, of which Cargo.toml names one at a time. */
export interface PracticeKind<Index> {
  /** The name of a new project. */
  projectName: string;
  /** The JSON file that identifies this kind of project, even when it is renamed or copied. */
  indexFileName: string;
  indexSchema: z.ZodType<Index>;
}

export interface PracticeFiles<Index> {
  index: Index;
  manifest: PracticeManifest;
}

/** Resolves to null for a missing file. A file that cannot be parsed is not modified. */
async function readParsedFile<Value>(
  fileSystem: FileSystemService,
  directory: string,
  fileName: string,
  parseText: (text: string) => Value,
): Promise<Value | null> {
  const text = await readOptionalText(fileSystem, `${directory}/${fileName}`);
  try {
    return text === null ? null : parseText(text);
  } catch (error) {
    const message = `${fileName} in “${getBaseName(directory)}” has an error. Open it there and undo the last change.`;
    throw new UserError(message, { cause: error });
  }
}

export function readPracticeIndex<Index>(
  fileSystem: FileSystemService,
  directory: string,
  { indexFileName, indexSchema }: PracticeKind<Index>,
): Promise<Index | null> {
  return readParsedFile(fileSystem, directory, indexFileName, (text) =>
    indexSchema.parse(JSON.parse(text)),
  );
}

export function readPracticeManifest(
  fileSystem: FileSystemService,
  directory: string,
): Promise<PracticeManifest | null> {
  return readParsedFile(fileSystem, directory, CARGO_MANIFEST_NAME, (text) =>
    practiceManifestSchema.parse(parseToml(text)),
  );
}

export function writePracticeIndex<Index>(
  fileSystem: FileSystemService,
  directory: string,
  { indexFileName }: PracticeKind<Index>,
  index: Index,
): Promise<void> {
  return writeChangedFiles(fileSystem, directory, {
    [indexFileName]: `${JSON.stringify(index, null, 2)}\n`,
  });
}

export function writePracticeManifest(
  fileSystem: FileSystemService,
  directory: string,
  manifest: PracticeManifest,
): Promise<void> {
  return writeChangedFiles(fileSystem, directory, {
    [CARGO_MANIFEST_NAME]: formatPracticeManifest(manifest),
  });
}
