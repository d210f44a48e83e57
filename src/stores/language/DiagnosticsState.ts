import type { StoreApi } from 'zustand/vanilla';

import type { AnalyzedProject } from '@/api/lsp/AnalyzedProject';
import type { CombinedFixes } from '@/api/lsp/check/combineFixes';
import type { Disposable } from '@/lib/DisposableStore';
import type { OpenFile } from '@/lib/documents/OpenFile';
import type { Diagnostic } from '@/lib/model/diagnostic';

export interface DiagnosticsData {
  projectId: string | null;
  /** Keyed by absolute path. Each list is in text order, and none is empty. */
  diagnosticsByPath: ReadonlyMap<string, readonly Diagnostic[]>;
  /** The open Rust files that rust-analyzer reports as belonging to no crate. */
  unlinkedPaths: readonly string[];
  /** True from an edit until the positions in `diagnosticsByPath` have followed it. */
  isTyping: boolean;
  /** True from a change until the compiler has checked it. Its fixes are then out of date. */
  isChecking: boolean;
  /** Why the compiler could not check the project, or null. */
  checkError: unknown;
  /** Computes Fix all for the current text, and changes nothing. Null without a project. */
  computeAllFixes: (() => Promise<CombinedFixes>) | null;
}

interface DiagnosticsState extends DiagnosticsData {
  /** Lists the problems of `project`. The release resolves when the check has exited. */
  trackProblems: (project: AnalyzedProject) => Disposable;
}

export type DiagnosticsStore = StoreApi<DiagnosticsState>;

export const EMPTY_DIAGNOSTICS: DiagnosticsData = {
  projectId: null,
  diagnosticsByPath: new Map(),
  unlinkedPaths: [],
  isTyping: false,
  isChecking: false,
  checkError: null,
  computeAllFixes: null,
};

export function selectHasErrors(state: DiagnosticsData, projectId: string): boolean {
  const diagnostics = state.projectId === projectId ? [...state.diagnosticsByPath.values()] : [];
  return diagnostics.flat().some((diagnostic) => diagnostic.severity === 'error');
}

/** Returns a new array with the diagnostics that touch the cursor's line. */
export function selectLineDiagnostics(
  { diagnosticsByPath }: Pick<DiagnosticsData, 'diagnosticsByPath'>,
  { path, cursorLine }: Pick<OpenFile, 'path' | 'cursorLine'>,
): Diagnostic[] {
  return (diagnosticsByPath.get(path) ?? []).filter(
    ({ range }) => range.startLine <= cursorLine && cursorLine <= range.endLine,
  );
}
