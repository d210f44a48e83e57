import { debounce, partition, xor } from 'es-toolkit';

import { requestDiagnostics } from '@/api/lsp/requests/diagnostics';
import type { PublishedDiagnostics } from '@/api/lsp/runLanguageServer';
import { createDisposableStore } from '@/lib/DisposableStore';
import type { Unsubscribe } from '@/lib/emitter';

import { selectFileByPath } from '../openFiles/selectors';
import type { DiagnosticsSession } from './DiagnosticsSession';

/** Leaves the server time to publish by itself, which makes the request unnecessary. */
const REQUEST_DELAY_MS = 500;

/** The server underlines the whole file with this diagnostic. The app shows a banner instead. */
const UNLINKED_FILE_CODE = 'unlinked-file';

/**
 * Accepts the server's diagnostics only for the current text of a fully loaded project. The server
 * publishes a list only when it differs from the last one, so a list that was dropped or edited
 * over is requested again.
 */
export function trackServerDiagnostics({
  openFiles,
  languageServer,
  collection,
  publishChanges,
  getState,
  setState,
}: DiagnosticsSession): Unsubscribe {
  const pathsWithDiagnostics = new Set<string>();
  const outdatedPaths = new Set<string>();
  const scheduleRequests = debounce(() => {
    for (const path of outdatedPaths) void requestCurrentDiagnostics(path);
  }, REQUEST_DELAY_MS);

  function markOutdated(path: string): void {
    outdatedPaths.add(path);
    scheduleRequests();
  }

  function setUnlinked(path: string, isUnlinked: boolean): void {
    const { unlinkedPaths } = getState();
    if (unlinkedPaths.includes(path) !== isUnlinked) {
      setState({ unlinkedPaths: xor(unlinkedPaths, [path]) });
    }
  }

  function receiveDiagnostics({ path, version, diagnostics }: PublishedDiagnostics): void {
    const file = selectFileByPath(openFiles.getState(), path);
    const isStale = version !== undefined && version !== file?.version;
    if (isStale || languageServer.getState().status !== 'ready') {
      markOutdated(path);
      return;
    }
    outdatedPaths.delete(path);
    if (diagnostics.length > 0) pathsWithDiagnostics.add(path);
    else pathsWithDiagnostics.delete(path);
    const [unlinkedNotices, problems] = partition(
      diagnostics,
      ({ code }) => code === UNLINKED_FILE_CODE,
    );
    setUnlinked(path, unlinkedNotices.length > 0);
    collection.setServerDiagnostics(path, problems);
    publishChanges();
  }

  async function requestCurrentDiagnostics(path: string): Promise<void> {
    const { client, status } = languageServer.getState();
    const file = selectFileByPath(openFiles.getState(), path);
    if (client === null || status !== 'ready' || file === undefined) return;
    // After a failure the path stays outdated, and the next edit repeats the request.
    const diagnostics = await requestDiagnostics(client, path).catch(() => null);
    if (diagnostics !== null) receiveDiagnostics({ path, version: file.version, diagnostics });
  }

  const subscriptions = createDisposableStore(
    languageServer.getState().onDiagnostics(receiveDiagnostics),
    languageServer.subscribe(({ client, status }) => {
      if (status === 'ready') scheduleRequests();
      if (client !== null) return;
      setState({ unlinkedPaths: [] });
      collection.clearServerDiagnostics();
      publishChanges();
    }),
    openFiles.getState().onFileEvent(({ type, file: { path } }) => {
      if (type === 'closed') setUnlinked(path, false);
      const isAffected = pathsWithDiagnostics.has(path) || outdatedPaths.has(path);
      if (type === 'changed' && isAffected) markOutdated(path);
    }),
  );
  return () => {
    subscriptions.dispose();
    scheduleRequests.cancel();
  };
}
