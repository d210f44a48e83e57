import type { DocumentSync } from '@/api/lsp/DocumentSync';
import type { OpenFile } from '@/lib/documents/OpenFile';
import type { Unsubscribe } from '@/lib/emitter';
import { isRustFile } from '@/lib/language/sourceFile';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectProjectFiles } from '../openFiles/selectors';

/** Sends the project's open Rust files to the server. It reads read-only files from disk. */
export function synchronizeDocuments(
  openFiles: OpenFilesStore,
  projectId: string,
  documents: DocumentSync,
): Unsubscribe {
  function openDocument(file: OpenFile): void {
    if (isRustFile(file) && !file.isReadOnly) documents.openDocument(file);
  }

  selectProjectFiles(openFiles.getState(), projectId).forEach(openDocument);

  return openFiles.getState().onFileEvent((event) => {
    const { file } = event;
    if (file.projectId !== projectId) return;
    switch (event.type) {
      case 'opened':
        openDocument(file);
        break;
      case 'changed':
        documents.changeDocument(file, event.transaction);
        break;
      case 'saved':
        documents.notifySaved(file.path);
        break;
      case 'renamed':
        documents.closeDocument(event.oldPath);
        openDocument(file);
        break;
      case 'closed':
        documents.closeDocument(file.path);
        break;
      case 'selected':
        break;
    }
  });
}
