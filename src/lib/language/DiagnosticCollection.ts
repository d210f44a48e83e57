import type { Transaction } from '@codemirror/state';
import { differenceBy, groupBy, uniqBy } from 'es-toolkit';

import type { Diagnostic } from '@/lib/model/diagnostic';

import { convertUriToPath } from './fileUri';
import { type EditHistory, extendHistory, mapDiagnostics } from './mapDiagnostics';

export const SYNTAX_ERROR_CODE = 'syntax-error';

interface FileEntry {
  serverDiagnostics: readonly Diagnostic[];
  compilerDiagnostics: readonly Diagnostic[];
  /**
   * The server's diagnostics in code that compiled. They are stored so that edits do not show them
   * again.
   */
  falsePositives: readonly Diagnostic[];
  /** Edits that the two lists have not been mapped through yet. */
  pendingEdits?: EditHistory;
  /** Edits made after the latest check read the buffers. */
  editsSinceCheck?: EditHistory;
}

/** Merges the language server's and the compiler's diagnostics, and maps them through edits. */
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
  /**
   * Replaces the errors of a build. They are not mapped through edits, so each edit must clear
   * them.
   */
  setBuildErrors: (errors: readonly Diagnostic[]) => void;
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

/** The compiler reports no hints, and never parses a file that no module declares. */
function isRefutable({ severity, code }: Diagnostic): boolean {
  return severity !== 'hint' && code !== SYNTAX_ERROR_CODE;
}

function countMessages(diagnostics: readonly Diagnostic[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { message } of diagnostics) counts.set(message, (counts.get(message) ?? 0) + 1);
  return counts;
}

/**
 * Returns those of the server's new `diagnostics` that repeat `falsePositives`. A message that the
 * server has since cleared was only stale, and one that occurs more often than before may be valid.
 */
function findRepeatedFalsePositives(
  falsePositives: readonly Diagnostic[],
  diagnostics: readonly Diagnostic[],
): Diagnostic[] {
  const oldCounts = countMessages(falsePositives);
  const newCounts = countMessages(diagnostics);
  return diagnostics.filter(
    ({ message }) => (newCounts.get(message) ?? 0) <= (oldCounts.get(message) ?? 0),
  );
}

/** The messages can differ, because Clippy writes `std::string::String` for rustc's `String`. */
function omitReportedErrors(
  buildErrors: readonly Diagnostic[],
  checkDiagnostics: readonly Diagnostic[],
): Diagnostic[] {
  return differenceBy(buildErrors, checkDiagnostics, ({ fileUri, range, severity }) =>
    [fileUri, range.startLine, range.startCol, severity].join(':'),
  );
}

function listVisibleDiagnostics(
  entry: FileEntry,
  buildErrors: readonly Diagnostic[],
): Diagnostic[] {
  const hiddenMessages = countMessages(entry.falsePositives);
  return mergeDiagnostics(
    entry.serverDiagnostics.filter(({ message }) => !hiddenMessages.has(message)),
    [...entry.compilerDiagnostics, ...omitReportedErrors(buildErrors, entry.compilerDiagnostics)],
  );
}

export function createDiagnosticCollection(): DiagnosticCollection {
  const entries = new Map<string, FileEntry>();
  const changedEntries = new Map<string, FileEntry>();
  let buildErrors: readonly Diagnostic[] = [];
  let isEditedSinceCheck = false;
  let hasCheckPassed = false;

  function getEntryForUpdate(path: string): FileEntry {
    const entry = entries.get(path) ?? {
      serverDiagnostics: [],
      compilerDiagnostics: [],
      falsePositives: [],
    };
    entries.set(path, entry);
    changedEntries.set(path, entry);
    return entry;
  }

  function setBuildErrors(errors: readonly Diagnostic[]): void {
    for (const { fileUri } of [...buildErrors, ...errors]) {
      getEntryForUpdate(convertUriToPath(fileUri));
    }
    buildErrors = errors;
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
      entry.falsePositives = findRepeatedFalsePositives(entry.falsePositives, diagnostics);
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
      setBuildErrors(omitReportedErrors(buildErrors, diagnostics ?? []));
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
    setBuildErrors,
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
      const buildErrorsByPath = groupBy(buildErrors, ({ fileUri }) => convertUriToPath(fileUri));
      for (const [path, entry] of changedEntries) {
        applyPendingEdits(entry);
        if (hasCheckPassed && !isEditedSinceCheck) {
          entry.falsePositives = entry.serverDiagnostics.filter(isRefutable);
        }
        changes.set(path, listVisibleDiagnostics(entry, buildErrorsByPath[path] ?? []));
      }
      changedEntries.clear();
      return changes;
    },
  };
}
