import * as lsp from 'vscode-languageserver-protocol';

import type { SymbolKind } from '@/lib/language/symbolKind';
import type { OutlineEntry, ProjectSymbol } from '@/lib/language/symbols';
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

/** Resolves to the project's symbols that fuzzy-match `term`, up to the server's limit of 128. */
export async function requestProjectSymbols(
  client: LanguageClient,
  term: string,
  abortSignal?: AbortSignal,
): Promise<ProjectSymbol[]> {
  // To rust-analyzer, `#` asks for every kind of symbol, and `*` for those of dependencies too.
  const params = { query: `${term.replace(/[#*\s]/g, '')}#` };
  const symbols = await client.sendUserRequest(
    lsp.WorkspaceSymbolRequest.type,
    params,
    abortSignal,
  );
  return Promise.all(
    ((symbols ?? []) as lsp.WorkspaceSymbol[]).map(
      async ({ name, kind, containerName, location }) => {
        // Each location has a range, since `resolveSupport` is not announced.
        const { uri, range } = location as lsp.Location;
        const path = client.decodeUri(uri);
        const { startLine: line, startCol: column } = await client.decodeFileRange(path, range);
        return {
          name,
          kind: SYMBOL_KINDS[kind] ?? 'variable',
          containerName,
          location: { path, line, column },
        };
      },
    ),
  );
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
