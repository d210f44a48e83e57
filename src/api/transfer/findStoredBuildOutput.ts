import { createEntryLimitError, type ImportLimits } from '@/lib/archive/importRules';
import { DEFAULT_PROFILE_PATHS, isBuildOutputDirectory } from '@/lib/cargo/projectLayout';
import type { DocumentService, StorageDocument } from '@/services/DocumentService';

/** Resolves to the relative paths that an import skips, given the entries of the picked directory. */
export async function findStoredBuildOutput(
  documents: DocumentService,
  rootEntries: readonly StorageDocument[],
  { maxEntryCount }: ImportLimits,
  abortSignal: AbortSignal,
): Promise<string[]> {
  const paths = [...DEFAULT_PROFILE_PATHS];
  let entryCount = 0;

  async function visitEntries(entries: readonly StorageDocument[], prefix: string): Promise<void> {
    entryCount += entries.length;
    if (entryCount > maxEntryCount) throw createEntryLimitError();
    for (const { name, uri, isDirectory } of entries) {
      const path = prefix + name;
      if (!isDirectory || name === '.git' || paths.includes(path)) continue;
      if (abortSignal.aborted) throw new Error(`The import was cancelled: path=${path}`);
      const children = await documents.listDocuments(uri);
      const childNames = children.map((child) => child.name);
      if (isBuildOutputDirectory(name, childNames)) paths.push(path);
      else await visitEntries(children, `${path}/`);
    }
  }

  await visitEntries(rootEntries, '');
  return paths;
}
