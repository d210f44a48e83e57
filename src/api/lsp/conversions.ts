import * as lsp from 'vscode-languageserver-protocol';

import type { TextEdit } from '@/lib/documents/FileOperation';
import { escapeSnippetText } from '@/lib/language/snippet';
import { type Diagnostic, SEVERITIES } from '@/lib/model/diagnostic';
import type { TextRange } from '@/lib/model/position';

export function decodeRange({ start, end }: lsp.Range): TextRange {
  return {
    startLine: start.line,
    startCol: start.character,
    endLine: end.line,
    endCol: end.character,
  };
}

/** Converts a range in text that starts with a BOM to the same range in the text without it. */
export function skipBom({ start, end }: lsp.Range): lsp.Range {
  const shiftPosition = ({ line, character }: lsp.Position): lsp.Position => ({
    line,
    character: line === 0 ? Math.max(character - 1, 0) : character,
  });
  return { start: shiftPosition(start), end: shiftPosition(end) };
}

export function encodeRange(range: TextRange): lsp.Range {
  return {
    start: { line: range.startLine, character: range.startCol },
    end: { line: range.endLine, character: range.endCol },
  };
}

export function decodeTextEdit({ range, newText }: lsp.TextEdit): TextEdit {
  return { range: decodeRange(range), newText };
}

/** Returns `text` in snippet syntax. */
export function decodeTemplate(text: string, format: lsp.InsertTextFormat | undefined): string {
  return format === lsp.InsertTextFormat.Snippet ? text : escapeSnippetText(text);
}

export function decodeMarkup(markup: string | lsp.MarkupContent | undefined): string {
  return typeof markup === 'object' ? markup.value : (markup ?? '');
}

export function decodeDiagnostic(fileUri: string, diagnostic: lsp.Diagnostic): Diagnostic {
  return {
    fileUri,
    range: decodeRange(diagnostic.range),
    severity: SEVERITIES[(diagnostic.severity ?? 1) - 1] ?? 'error',
    message: decodeMarkup(diagnostic.message),
    code: diagnostic.code?.toString(),
  };
}
