import { dirname } from 'pathe';

import { encodeUtf8 } from '@/lib/utf8';
import type { FileSystemService } from '@/services/FileSystemService';

export function formatTestManifest(name: string, additionalTables: string): string {
  return `[package]\nname = "${name}"\nversion = "0.1.0"\nedition = "2021"\n\n${additionalTables}\n`;
}

/** Writes the texts of `files` by relative path, and a manifest unless `files` has one. */
export async function writeTestPackage(
  fileSystem: FileSystemService,
  directory: string,
  files: Record<string, string>,
): Promise<void> {
  // The workspace table keeps cargo from looking for one in a parent directory.
  const allFiles = { 'Cargo.toml': formatTestManifest('check', '[workspace]'), ...files };
  for (const [path, text] of Object.entries(allFiles)) {
    await fileSystem.createDirectory(dirname(`${directory}/${path}`));
    await fileSystem.writeFileAtomically(`${directory}/${path}`, encodeUtf8(text));
  }
}
