import type { Text, Transaction } from '@codemirror/state';
import { debounce } from 'es-toolkit';
import * as lsp from 'vscode-languageserver-protocol';

import { getTextRange } from '@/lib/documents/positions';
import { convertPathToUri } from '@/lib/language/fileUri';

import { encodeRange } from './conversions';

/** Each `didChange` restarts the server's analysis, so a burst of keystrokes is sent as one. */
const CHANGE_DEBOUNCE_MS = 200;

interface SyncedDocument {
  path: string;
  content: Text;
  version: number;
}

/**
 * Synchronizes the server's copy of each open document with the editor's. All methods are
 * synchronous.
 */
export interface DocumentSync {
  openDocument: (document: SyncedDocument) => void;
  /** Like `closeDocument`, it ignores a document that is not open. */
  changeDocument: (document: SyncedDocument, transaction: Transaction) => void;
  closeDocument: (path: string) => void;
  /** Saving a manifest or a build script makes the server load it again. */
  notifySaved: (path: string) => void;
  isDocumentOpen: (path: string) => boolean;
  /** Returns a new map from the path of each open document to its text. */
  getContents: () => Map<string, Text>;
  flushChanges: () => void;
  /** Increases with every change of any open document. */
  getChangeCount: () => number;
  dispose: () => void;
}

/** The protocol applies changes in sequence, so the last one in the text is listed first. */
function encodeChanges({
  changes,
  startState,
}: Transaction): lsp.TextDocumentContentChangePartial[] {
  const contentChanges: lsp.TextDocumentContentChangePartial[] = [];
  changes.iterChanges((from, to, _newFrom, _newTo, insertedText) => {
    const range = encodeRange(getTextRange(startState.doc, { from, to }));
    contentChanges.push({ range, text: insertedText.toString() });
  });
  return contentChanges.reverse();
}

export function createDocumentSync(connection: lsp.MessageConnection): DocumentSync {
  const openContents = new Map<string, Text>();
  const pendingChanges = new Map<string, lsp.DidChangeTextDocumentParams>();
  const scheduleFlush = debounce(flushChanges, CHANGE_DEBOUNCE_MS);
  let changeCount = 0;

  function flushChanges(): void {
    for (const params of pendingChanges.values()) {
      void connection.sendNotification(lsp.DidChangeTextDocumentNotification.type, params);
    }
    pendingChanges.clear();
  }

  return {
    isDocumentOpen: (path) => openContents.has(path),
    getContents: () => new Map(openContents),
    flushChanges,
    getChangeCount: () => changeCount,
    openDocument({ path, content, version }) {
      openContents.set(path, content);
      const uri = convertPathToUri(path);
      void connection.sendNotification(lsp.DidOpenTextDocumentNotification.type, {
        textDocument: { uri, languageId: 'rust', version, text: content.toString() },
      });
    },
    changeDocument({ path, content, version }, transaction) {
      if (!openContents.has(path)) return;
      openContents.set(path, content);
      const previousChanges = pendingChanges.get(path)?.contentChanges ?? [];
      pendingChanges.set(path, {
        textDocument: { uri: convertPathToUri(path), version },
        contentChanges: [...previousChanges, ...encodeChanges(transaction)],
      });
      changeCount++;
      scheduleFlush();
    },
    closeDocument(path) {
      if (!openContents.delete(path)) return;
      pendingChanges.delete(path);
      void connection.sendNotification(lsp.DidCloseTextDocumentNotification.type, {
        textDocument: { uri: convertPathToUri(path) },
      });
    },
    notifySaved(path) {
      flushChanges();
      void connection.sendNotification(lsp.DidSaveTextDocumentNotification.type, {
        textDocument: { uri: convertPathToUri(path) },
      });
    },
    dispose: scheduleFlush.cancel,
  };
}
