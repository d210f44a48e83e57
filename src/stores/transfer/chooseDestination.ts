import { findDocument, type SaveDestination } from '@/api/documents/saveToStorage';
import { CARGO_MANIFEST_NAME } from '@/lib/cargo/projectLayout';
import type { DocumentService, StorageDocument } from '@/services/DocumentService';

import type { FeedbackStore } from '../feedback/feedbackStore';

/** A project named `notes` must not offer to delete the user's own `Notes` directory. */
async function isReplaceable(
  documents: DocumentService,
  { uri, isDirectory }: StorageDocument,
): Promise<boolean> {
  if (!isDirectory) return true;
  return findDocument(await documents.listDocuments(uri), CARGO_MANIFEST_NAME) !== undefined;
}

/** Asks where to save `names`, and how to resolve conflicts. Resolves to null on Cancel. */
export async function chooseDestination(
  documents: DocumentService,
  feedback: FeedbackStore,
  names: readonly string[],
): Promise<SaveDestination | null> {
  const directory = await documents.pickDirectory();
  if (directory === null) return null;
  const siblings = await documents.listDocuments(directory.uri);
  const conflicts = [];
  for (const name of names) {
    const sibling = findDocument(siblings, name);
    if (sibling !== undefined && (await isReplaceable(documents, sibling))) conflicts.push(sibling);
  }
  if (conflicts.length === 0) return { directory, replacedDocuments: [] };

  const conflictingNames = conflicts.map(({ name }) => `“${name}”`).join(', ');
  const choice = await feedback.getState().requestChoice({
    title: 'Keep both or replace?',
    message: `${directory.name} already has ${conflictingNames}. Replacing deletes what is there now.`,
    choices: [
      { value: 'keepBoth', label: 'Keep both' },
      { value: 'replace', label: 'Replace', isDestructive: true },
    ],
  });
  if (choice === null) return null;
  return { directory, replacedDocuments: choice === 'replace' ? conflicts : [] };
}
