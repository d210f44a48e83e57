import type { Transaction } from '@codemirror/state';
import { groupBy, uniqBy } from 'es-toolkit';

import type { Diagnostic } from '@/lib/model/diagnostic';

import { convertUriToPath } from './fileUri';
import { type EditHistory, extendHistory, mapDiagnostics } from './mapDiagnostics';

const SYNTAX_ERROR_CODE = 'syntax-error';

interface FileEntry {
  serverDiagnostics: readonly Diagnostic[];
  compilerDiagnostics: readonly Diagnostic[];
  /** Edits that the two lists have not been moved through yet. */
  pendingEdits?: EditHistory;
  /** Edits that the latest check has not seen. */
  editsSinceCheck?: EditHistory;
}

/** Merges the language server's and the compiler's diagnostics, and follows the user's edits. */
export interface DiagnosticCollection {
  /** Its cost does not depend on the number of diagnostics. */
  recordEdit: (path: string, transaction: Transaction) => void;
  /** `diagnostics` must describe the current text. */
  setServerDiagnostics: (path: string, diagnostics: readonly Diagnostic[]) => void;
  clearServerDiagnostics: () => void;
  /** Call it at the moment that the buffers are read for a check. */
  beginCheck: () => void;
  /** `diagnostics` is null when the compiler could not run. */
  finishCheck: (diagnostics: readonly Diagnostic[] | null) => void;
  /** The compiler's diagnostics stay only when the buffer's text `isOnDisk` at `path`. */
  closeFile: (path: string, options: { isOnDisk: boolean }) => void;
  /** Returns the diagnostics of each file that changed since the last call, in text order. */
  takeChanges: () => Map<string, Diagnostic[]>;
}

/** The two tools give one problem different codes, messages and ranges, but the same line. */
function mergeDiagnostics(
  serverDiagnostics: readonly Diagnostic[],
  compilerDiagnostics: readonly Diagnostic[],
): Diagnostic[] {
  const reportedLines = new Set<string>();
  for (const { severity, range } of compilerDiagnostics) {
    for (let line = range.startLine; line <= range.endLine; line++) {
      reportedLines.add(`${severity}:${line}`);
    }
  }
  const additions = serverDiagnostics.filter(
    ({ severity, range }) => !reportedLines.has(`${severity}:${range.startLine}`),
  );
  // One typo gives a cascade of syntax errors on its line.
  const distinctAdditions = uniqBy(
    additions,
    ({ code = '', range }) => `${code}:${range.startLine}`,
  );
  return [...compilerDiagnostics, ...distinctAdditions].sort(
    ({ range: left }, { range: right }) =>
      left.startLine - right.startLine || left.startCol - right.startCol,
  );
}

function applyPendingEdits(entry: FileEntry): void {
  if (entry.pendingEdits === undefined) return;
  entry.serverDiagnostics = mapDiagnostics(entry.serverDiagnostics, entry.pendingEdits);
  entry.compilerDiagnostics = mapDiagnostics(entry.compilerDiagnostics, entry.pendingEdits);
  entry.pendingEdits = undefined;
}

export function createDiagnosticCollection(): DiagnosticCollection {
  const entries = new Map<string, FileEntry>();
  const changedEntries = new Map<string, FileEntry>();
  /** Server diagnostics in code that compiled. Unless remembered, they return with each edit. */
  const falsePositiveKeys = new Set<string>();
  let isEditedSinceCheck = false;
  let hasCheckPassed = false;

  function getEntryForUpdate(path: string): FileEntry {
    const entry = entries.get(path) ?? { serverDiagnostics: [], compilerDiagnostics: [] };
    entries.set(path, entry);
    changedEntries.set(path, entry);
    return entry;
  }

  function removeFalsePositives(diagnostics: readonly Diagnostic[]): Diagnostic[] {
    return diagnostics.filter(({ fileUri, severity, code, message }) => {
      // The compiler gives no hints, and never sees the syntax of a file that no module declares.
      if (severity === 'hint' || code === SYNTAX_ERROR_CODE) return true;
      const key = `${fileUri}:${message}`;
      if (hasCheckPassed && !isEditedSinceCheck) falsePositiveKeys.add(key);
      return !falsePositiveKeys.has(key);
    });
  }

  return {
    recordEdit(path, transaction) {
      const entry = getEntryForUpdate(path);
      entry.pendingEdits = extendHistory(entry.pendingEdits, transaction);
      entry.editsSinceCheck = extendHistory(entry.editsSinceCheck, transaction);
      isEditedSinceCheck = true;
    },
    setServerDiagnostics(path, diagnostics) {
      const entry = getEntryForUpdate(path);
      applyPendingEdits(entry);
      entry.serverDiagnostics = diagnostics;
    },
    clearServerDiagnostics() {
      for (const path of entries.keys()) getEntryForUpdate(path).serverDiagnostics = [];
    },
    beginCheck() {
      for (const entry of entries.values()) entry.editsSinceCheck = undefined;
      isEditedSinceCheck = false;
      hasCheckPassed = false;
    },
    finishCheck(diagnostics) {
      hasCheckPassed = diagnostics?.every(({ severity }) => severity !== 'error') ?? false;
      for (const path of entries.keys()) getEntryForUpdate(path).compilerDiagnostics = [];
      const diagnosticsByUri = groupBy(diagnostics ?? [], ({ fileUri }) => fileUri);
      for (const [uri, group] of Object.entries(diagnosticsByUri)) {
        const entry = getEntryForUpdate(convertUriToPath(uri));
        applyPendingEdits(entry);
        const { editsSinceCheck } = entry;
        entry.compilerDiagnostics = editsSinceCheck
          ? mapDiagnostics(group, editsSinceCheck)
          : group;
      }
    },
    closeFile(path, { isOnDisk }) {
      const entry = getEntryForUpdate(path);
      applyPendingEdits(entry);
      entry.editsSinceCheck = undefined;
      entry.serverDiagnostics = [];
      if (isOnDisk) return;
      entry.compilerDiagnostics = [];
      isEditedSinceCheck = true;
    },
    takeChanges() {
      const changes = new Map<string, Diagnostic[]>();
      for (const [path, entry] of changedEntries) {
        applyPendingEdits(entry);
        const serverDiagnostics = removeFalsePositives(entry.serverDiagnostics);
        changes.set(path, mergeDiagnostics(serverDiagnostics, entry.compilerDiagnostics));
      }
      changedEntries.clear();
      return changes;
    },
  };
}
