import type { FileSystemService } from '@/services/FileSystemService';

import { writeTextFiles } from '../files/writeTextFiles';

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
  await writeTextFiles(fileSystem, directory, allFiles);
}
