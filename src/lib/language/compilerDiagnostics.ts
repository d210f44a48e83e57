import { compact, upperFirst } from 'es-toolkit';
import { z } from 'zod';

import {
  findReportedSpan,
  getSpanRange,
  isWorkspaceSpan,
  type Span,
  spanSchema,
} from '@/lib/cargo/rustcSpan';
import type { Diagnostic } from '@/lib/model/diagnostic';
import { getParentDirectory, isInsideDirectory, normalizePath } from '@/lib/paths';

import { convertPathToUri } from './fileUri';

/** A report on generated code can run to megabytes, which no screen can show. */
export const MAX_FULL_MESSAGE_LENGTH = 10_000;

const UNSTABLE_FEATURE_CODE = 'E0554';

const noteSchema = z.object({ message: z.string(), spans: z.array(spanSchema) });

const compilerMessageSchema = z.object({
  package_id: z.string().default(''),
  manifest_path: z.string().default(''),
  target: z.object({ kind: z.array(z.string()) }).optional(),
  message: noteSchema.extend({
    level: z.string(),
    code: z.object({ code: z.string() }).nullish(),
    rendered: z.string().nullish(),
    children: z.array(noteSchema).default([]),
  }),
});

type Note = z.infer<typeof noteSchema>;
type CompilerMessage = z.infer<typeof compilerMessageSchema>;
export type DiagnosticLocation = Pick<Diagnostic, 'fileUri' | 'range'>;

/** Each of `spans` has an absolute `file_name` and a `suggested_replacement`. */
export interface Suggestion {
  title: string;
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

function getSpanPath({ file_name: name }: Span, projectDirectory: string): string {
  return normalizePath(name.startsWith('/') ? name : `${projectDirectory}/${name}`);
}

/** Follows macro expansions out of std, downloaded crates and `<generated>` code. */
function findLocalSpan(span: Span | undefined, localDirectories: string[]): Span | undefined {
  if (span === undefined || isWorkspaceSpan(span)) return span;
  const isLocal = localDirectories.some((path) => isInsideDirectory(span.file_name, path));
  return isLocal ? span : findLocalSpan(span.expansion?.span, localDirectories);
}

/**
 * rustc lists the parts of one suggestion and the alternatives to it in the same array. Parts never
 * start at the same position, and one-part alternatives always do. A mix cannot be told apart.
 */
function splitAlternatives(spans: Span[]): Span[][] {
  const starts = new Set(spans.map((span) => `${span.line_start}:${span.column_start}`));
  if (starts.size === spans.length) return [spans];
  return starts.size === 1 ? spans.map((span) => [span]) : [];
}

function convertSuggestion({ message, spans }: Note, projectDirectory: string): Suggestion[] {
  const isApplicable = (span: Span): boolean =>
    typeof span.suggested_replacement === 'string' &&
    isInsideDirectory(getSpanPath(span, projectDirectory), projectDirectory);
  if (spans.length === 0 || !spans.every(isApplicable)) return [];

  return splitAlternatives(spans).map((parts) => {
    const preview = parts.length === 1 ? parts[0]?.suggested_replacement?.trim() : undefined;
    const title = compact([upperFirst(message), preview && `\`${preview}\``]).join(': ');
    return {
      title,
      spans: parts.map((span) => ({ ...span, file_name: getSpanPath(span, projectDirectory) })),
    };
  });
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
  if (compilerMessage === null) return null;
  const { level, message, code, rendered, spans, children } = compilerMessage.message;

  // Many crates have benchmarks for nightly Rust, which no build on the phone compiles.
  const isBenchmark = compilerMessage.target?.kind.includes('bench');
  if (isBenchmark && code?.code === UNSTABLE_FEATURE_CODE) return null;

  const isError = level.startsWith('error');
  const details = {
    severity: isError ? ('error' as const) : ('warning' as const),
    code: code?.code,
    fullMessage: rendered?.slice(0, MAX_FULL_MESSAGE_LENGTH).trimEnd(),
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
    fileUri: convertPathToUri(getSpanPath(span, projectDirectory)),
    range: getSpanRange(span),
    message: compact([message, primarySpan?.label]).join('\n'),
    suggestions: children.flatMap((note) => convertSuggestion(note, projectDirectory)),
  };
}
