import { UserError } from '@/lib/errors';
import type { TaskContext } from '@/lib/model/cancellableTask';
import { getBaseName, getExtension } from '@/lib/paths';
import { findUniqueName } from '@/lib/uniqueName';
import type { StorageDocument } from '@/services/DocumentService';

import { findBuildOutput } from '../files/buildOutput';
import type { System } from '../System';
import { runCopy } from './runCopy';

export interface SaveDestination {
  directory: StorageDocument;
  /** The documents that the user confirmed replacing. All others are kept. */
  replacedDocuments: readonly StorageDocument[];
}

/** Ignores case, as Android's shared storage does. */
export function findDocument(
  candidates: readonly StorageDocument[],
  name: string,
): StorageDocument | undefined {
  return candidates.find((candidate) => candidate.name.toLowerCase() === name.toLowerCase());
}

/**
 * Copies a file, or a directory without its build output, and resolves to the new document's name.
 * A replaced document is deleted only after the new one is complete.
 */
export async function saveToStorage(
  system: Pick<System, 'documents' | 'fileSystem' | 'processRunner'>,
  source: { path: string; name: string },
  { directory, replacedDocuments }: SaveDestination,
  context: TaskContext,
): Promise<string> {
  const { documents, fileSystem } = system;
  const isDirectory = (await fileSystem.getFileInfo(source.path))?.kind === 'directory';
  const excludedPaths = isDirectory ? await findBuildOutput(system, source.path) : [];
  const siblings = await documents.listDocuments(directory.uri);
  const extension = getExtension(source.name);
  const uniqueName = findUniqueName(
    getBaseName(source.name, extension),
    extension,
    (name) => findDocument(siblings, name) !== undefined,
  );
  const uri = await runCopy(documents, context, (copyId) =>
    documents.copyToStorage(source.path, directory.uri, uniqueName, { copyId, excludedPaths }),
  );

  const replacedDocument = findDocument(replacedDocuments, source.name);
  // Without a name conflict, the replaced document's URI can now be that of the new copy.
  if (replacedDocument === undefined || uniqueName === source.name) return uniqueName;
  try {
    await documents.deleteDocument(replacedDocument.uri);
    await documents.renameDocument(uri, source.name);
  } catch {
    throw new UserError(`${source.name} could not be replaced. The new copy is ${uniqueName}.`);
  }
  return source.name;
}
