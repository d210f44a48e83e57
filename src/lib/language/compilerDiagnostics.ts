import { compact, upperFirst } from 'es-toolkit';
import { z } from 'zod';

import {
  isErrorDiagnostic,
  listSuggestions,
  rustcDiagnosticSchema,
  type RustcSuggestion,
} from '@/lib/cargo/rustcDiagnostic';
import { findReportedSpan, getSpanRange, isWorkspaceSpan, type Span } from '@/lib/cargo/rustcSpan';
import type { Diagnostic, DiagnosticFix } from '@/lib/model/diagnostic';
import { getParentDirectory, isInsideDirectory, resolvePath } from '@/lib/paths';
import { createReport } from '@/lib/report/createReport';

import { convertPathToUri } from './fileUri';

/** A report on generated code can be megabytes long, which is too large to render. */
export const MAX_FULL_MESSAGE_LENGTH = 10_000;

const UNSTABLE_FEATURE_CODE = 'E0554';

const compilerMessageSchema = z.object({
  package_id: z.string().default(''),
  manifest_path: z.string().default(''),
  target: z.object({ kind: z.array(z.string()) }).optional(),
  message: rustcDiagnosticSchema,
});

type CompilerMessage = z.infer<typeof compilerMessageSchema>;
export type DiagnosticLocation = Pick<Diagnostic, 'fileUri' | 'range'>;

/** Each of `spans` has an absolute `file_name` and a `suggested_replacement`. */
export interface Suggestion extends Omit<DiagnosticFix, 'operations'> {
  spans: Span[];
}

export interface CompilerDiagnostic extends Diagnostic {
  suggestions: Suggestion[];
}

/** Other lines are cargo's other messages, or what a procedural macro printed. */
function parseCompilerMessage(line: string): CompilerMessage | null {
  if (!line.startsWith('{"reason":"compiler-message"')) return null;
  try {
    return compilerMessageSchema.parse(JSON.parse(line));
  } catch {
    return null;
  }
}

/** Many crates have benchmarks that need nightly Rust, and no build in the app compiles them. */
function isNightlyBenchmarkError({ target, message }: CompilerMessage): boolean {
  return target?.kind.includes('bench') === true && message.code?.code === UNSTABLE_FEATURE_CODE;
}

/** True for a line whose error fails cargo, but which `parseCompilerDiagnostic` omits. */
export function isOmittedError(line: string): boolean {
  const compilerMessage = parseCompilerMessage(line);
  return compilerMessage !== null && isNightlyBenchmarkError(compilerMessage);
}

/** Follows macro expansions out of std, downloaded crates and `<generated>` code. */
function findLocalSpan(span: Span | undefined, localDirectories: string[]): Span | undefined {
  if (span === undefined || isWorkspaceSpan(span)) return span;
  const isLocal = localDirectories.some((path) => isInsideDirectory(span.file_name, path));
  return isLocal ? span : findLocalSpan(span.expansion?.span, localDirectories);
}

function convertSuggestion(
  { index, note, spans }: RustcSuggestion,
  projectDirectory: string,
): Suggestion[] {
  const parts = spans.map((span) => ({
    ...span,
    file_name: resolvePath(projectDirectory, span.file_name),
  }));
  if (!parts.every((span) => isInsideDirectory(span.file_name, projectDirectory))) return [];

  const preview = parts.length === 1 ? parts[0]?.suggested_replacement?.trim() : undefined;
  return [
    {
      title: compact([upperFirst(note.message), preview && `\`${preview}\``]).join(': '),
      suggestionIndex: index,
      isMachineApplicable:
        parts.length === note.spans.length &&
        parts.every((span) => span.suggestion_applicability === 'MachineApplicable'),
      spans: parts,
    },
  ];
}

export function getManifestLocation(
  manifestPath: string,
  line = 0,
  column = 0,
): DiagnosticLocation {
  return {
    fileUri: convertPathToUri(manifestPath),
    range: { startLine: line, startCol: column, endLine: line, endCol: column },
  };
}

/** Converts one line of `cargo check --message-format=json`. Returns null when it shows nothing. */
export function parseCompilerDiagnostic(
  line: string,
  projectDirectory: string,
): CompilerDiagnostic | null {
  const compilerMessage = parseCompilerMessage(line);
  if (compilerMessage === null || isNightlyBenchmarkError(compilerMessage)) return null;
  const diagnostic = compilerMessage.message;
  const { message, code, rendered, spans } = diagnostic;

  const isError = isErrorDiagnostic(diagnostic);
  const report = createReport(diagnostic);
  const details = {
    severity: isError ? ('error' as const) : ('warning' as const),
    code: code?.code,
    report,
    fullMessage: report ? undefined : rendered?.slice(0, MAX_FULL_MESSAGE_LENGTH).trimEnd(),
  };
  const primarySpan = spans.find((span) => span.is_primary);
  const localDirectories = compilerMessage.package_id.startsWith('path+')
    ? [projectDirectory, getParentDirectory(compilerMessage.manifest_path)]
    : [];
  const reportedSpan = primarySpan && findReportedSpan(primarySpan, rendered ?? '');
  const span = findLocalSpan(reportedSpan, localDirectories);
  if (span === undefined) {
    const location = getManifestLocation(`${projectDirectory}/Cargo.toml`);
    return isError ? { ...details, ...location, message, suggestions: [] } : null;
  }
  return {
    ...details,
    fileUri: convertPathToUri(resolvePath(projectDirectory, span.file_name)),
    range: getSpanRange(span),
    message: compact([message, primarySpan?.label]).join('\n'),
    suggestions: listSuggestions(diagnostic).flatMap((suggestion) =>
      convertSuggestion(suggestion, projectDirectory),
    ),
  };
}
