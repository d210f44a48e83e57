import type { EditOperation } from '@/lib/documents/FileOperation';

import type { CompilerReport } from './compilerReport';
import type { TextRange } from './position';

/** The most severe comes first. */
export const SEVERITIES = ['error', 'warning', 'info', 'hint'] as const;

export type Severity = (typeof SEVERITIES)[number];

/** A change that the compiler suggests. It applies only to the text that the compiler read. */
export interface DiagnosticFix {
  title: string;
  /** Identifies its diff in the diagnostic's report. */
  suggestionIndex: number;
  /** True when rustc marks the suggestion as `MachineApplicable`. */
  isMachineApplicable: boolean;
  operations: EditOperation[];
}

export interface Diagnostic {
  fileUri: string;
  range: TextRange;
  severity: Severity;
  message: string;
  code?: string;
  /** The compiler's whole report, with source excerpts and notes. */
  report?: CompilerReport;
  /** The tool's own text, where there is no `report`. */
  fullMessage?: string;
  fixes?: DiagnosticFix[];
}

/** Keeps the order within each severity. */
export function sortBySeverity(diagnostics: readonly Diagnostic[]): Diagnostic[] {
  return SEVERITIES.flatMap((severity) =>
    diagnostics.filter((diagnostic) => diagnostic.severity === severity),
  );
}

/** Equal for two reports of one problem. */
export function getDiagnosticKey({ fileUri, range, message }: Diagnostic): string {
  return `${fileUri}:${range.startLine}:${range.startCol}:${message}`;
}
