import { noop } from 'es-toolkit';

import type { AnalyzedProject } from '@/api/lsp/AnalyzedProject';
import type { IndexingMonitor } from '@/api/lsp/IndexingMonitor';
import { isCompileTimeSource } from '@/api/lsp/isCompileTimeSource';
import { isServerHung } from '@/api/lsp/requests/isServerHung';
import type { System } from '@/api/System';
import type { Unsubscribe } from '@/lib/emitter';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import type { LanguageServerStore } from './LanguageServerState';

interface RecoveryDependencies {
  system: System;
  openFiles: OpenFilesStore;
  languageServer: LanguageServerStore;
  indexing: IndexingMonitor;
}

/** The server has no timeout for a build script or macro, even after a save has fixed its loop. */
export function recoverFromEndlessLoops(
  { system, openFiles, languageServer, indexing }: RecoveryDependencies,
  { projectId, projectDirectory }: AnalyzedProject,
): Unsubscribe {
  async function handleSave(path: string): Promise<void> {
    const { client, status, restartServer } = languageServer.getState();
    if (status === 'indexing') {
      const isOutdated = await isCompileTimeSource(system.fileSystem, projectDirectory, path);
      if (isOutdated) indexing.recordCompileTimeChange();
    } else if (client !== null && (await isServerHung(client))) {
      restartServer();
    }
  }

  return openFiles.getState().onFileEvent(({ type, file }) => {
    // The check reports a manifest that cannot be read.
    if (type === 'saved' && file.projectId === projectId) handleSave(file.path).catch(noop);
  });
}
