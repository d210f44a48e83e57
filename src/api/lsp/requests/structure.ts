import * as lsp from 'vscode-languageserver-protocol';

import type { SymbolKind } from '@/lib/language/symbolKind';
import type { FileLocation, TextRange } from '@/lib/model/position';

import { decodeRange } from '../conversions';
import type { LanguageClient } from '../LanguageClient';

const SYMBOL_KINDS: Partial<Record<lsp.SymbolKind, SymbolKind>> = {
  [lsp.SymbolKind.Function]: 'function',
  [lsp.SymbolKind.Method]: 'function',
  [lsp.SymbolKind.Struct]: 'type',
  [lsp.SymbolKind.Enum]: 'type',
  [lsp.SymbolKind.TypeParameter]: 'type',
  [lsp.SymbolKind.Interface]: 'trait',
  [lsp.SymbolKind.EnumMember]: 'variant',
  [lsp.SymbolKind.Field]: 'field',
  [lsp.SymbolKind.Constant]: 'constant',
  [lsp.SymbolKind.Module]: 'module',
  [lsp.SymbolKind.Object]: 'implementation',
};

export interface OutlineEntry {
  name: string;
  kind: SymbolKind;
  /** The type or signature. */
  detail: string | undefined;
  /** 0 for a top-level item. */
  depth: number;
  location: FileLocation;
}

function flattenSymbols(
  symbols: readonly lsp.DocumentSymbol[],
  path: string,
  depth: number,
): OutlineEntry[] {
  return symbols.flatMap(({ name, kind, detail, selectionRange: { start }, children = [] }) => [
    {
      name,
      kind: SYMBOL_KINDS[kind] ?? 'variable',
      detail,
      depth,
      location: { path, line: start.line, column: start.character },
    },
    ...flattenSymbols(children, path, depth + 1),
  ]);
}

export async function requestOutline(
  client: LanguageClient,
  path: string,
  abortSignal?: AbortSignal,
): Promise<OutlineEntry[]> {
  const params = { textDocument: client.encodeDocument(path) };
  const symbols = await client.sendUserRequest(lsp.DocumentSymbolRequest.type, params, abortSignal);
  // The symbols form a tree, since `hierarchicalDocumentSymbolSupport` is announced.
  return flattenSymbols((symbols ?? []) as lsp.DocumentSymbol[], path, 0);
}

/** Resolves to the ranges of the syntax nodes around `location`, innermost first. */
export async function requestEnclosingRanges(
  client: LanguageClient,
  location: FileLocation,
  abortSignal?: AbortSignal,
): Promise<TextRange[]> {
  const { textDocument, position } = client.encodeLocation(location);
  const params = { textDocument, positions: [position] };
  const result = await client.sendUserRequest(lsp.SelectionRangeRequest.type, params, abortSignal);
  const ranges: TextRange[] = [];
  for (let node = result?.[0]; node !== undefined; node = node.parent) {
    ranges.push(decodeRange(node.range));
  }
  return ranges;
}
