import { compact, groupBy, upperFirst } from 'es-toolkit';
import { resolve } from 'pathe';
import { z } from 'zod';

import {
  findWorkspaceSpan,
  getSpanRange,
  isWorkspaceSpan,
  type Span,
  spanSchema,
} from '@/lib/cargo/rustcSpan';
import type { Diagnostic, DiagnosticFix } from '@/lib/model/diagnostic';
import { normalizePath } from '@/lib/paths';

import { convertPathToUri } from './fileUri';

/** A report on generated code can run to megabytes, which no screen can show. */
const MAX_FULL_MESSAGE_LENGTH = 10_000;

const UNSTABLE_FEATURE_CODE = 'E0554';

const noteSchema = z.object({ message: z.string(), spans: z.array(spanSchema) });

const compilerMessageSchema = z.object({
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
type DiagnosticLocation = Pick<Diagnostic, 'fileUri' | 'range'>;

/** Other lines are cargo's other messages, or what a procedural macro printed. */
function parseCompilerMessage(line: string): CompilerMessage | null {
  if (!line.startsWith('{"reason":"compiler-message"')) return null;
  try {
    return compilerMessageSchema.parse(JSON.parse(line));
  } catch {
    return null;
  }
}

function getSpanPath(span: Span, projectDirectory: string): string {
  return normalizePath(`${projectDirectory}/${span.file_name}`);
}

function createFix(title: string, spans: Span[], projectDirectory: string): DiagnosticFix {
  const spansByPath = groupBy(spans, (span) => getSpanPath(span, projectDirectory));
  return {
    title,
    operations: Object.entries(spansByPath).map(([path, fileSpans]) => ({
      type: 'edit',
      path,
      edits: fileSpans.map((span) => ({
        range: getSpanRange(span),
        newText: span.suggested_replacement ?? '',
      })),
    })),
  };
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

function convertSuggestion({ message, spans }: Note, projectDirectory: string): DiagnosticFix[] {
  const isApplicable = (span: Span): boolean =>
    typeof span.suggested_replacement === 'string' && isWorkspaceSpan(span);
  if (spans.length === 0 || !spans.every(isApplicable)) return [];

  return splitAlternatives(spans).map((parts) => {
    const preview = parts.length === 1 ? parts[0]?.suggested_replacement?.trim() : undefined;
    const title = compact([upperFirst(message), preview && `\`${preview}\``]).join(': ');
    return createFix(title, parts, projectDirectory);
  });
}

function getManifestLocation(manifestPath: string, line = 0, column = 0): DiagnosticLocation {
  return {
    fileUri: convertPathToUri(manifestPath),
    range: { startLine: line, startCol: column, endLine: line, endCol: column },
  };
}

/** Converts one line of `cargo check --message-format=json`. Returns null when it shows nothing. */
export function parseCompilerDiagnostic(line: string, projectDirectory: string): Diagnostic | null {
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
  const span = primarySpan && findWorkspaceSpan(primarySpan);
  if (span === undefined || !isWorkspaceSpan(span)) {
    const location = getManifestLocation(`${projectDirectory}/Cargo.toml`);
    return isError ? { ...details, ...location, message } : null;
  }
  return {
    ...details,
    fileUri: convertPathToUri(getSpanPath(span, projectDirectory)),
    range: getSpanRange(span),
    message: compact([message, primarySpan?.label]).join('\n'),
    fixes: children.flatMap((note) => convertSuggestion(note, projectDirectory)),
  };
}

/** Converts a failure that cargo reports only on stderr, such as an invalid manifest. */
export function parseCargoFailure(stderr: string, projectDirectory: string): Diagnostic {
  const [, manifestPath = 'Cargo.toml', line = '1', column = '1'] =
    /^ *--> (.*Cargo\.toml):(\d+):(\d+)$/m.exec(stderr) ?? [];
  const path = resolve(projectDirectory, manifestPath);
  return {
    ...getManifestLocation(path, Number(line) - 1, Number(column) - 1),
    severity: 'error',
    message: /^error: (.*)/m.exec(stderr)?.[1] ?? 'cargo cannot check this project',
    fullMessage: stderr.slice(0, MAX_FULL_MESSAGE_LENGTH).trimEnd(),
  };
}
