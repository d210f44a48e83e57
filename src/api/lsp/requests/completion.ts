import { uniqBy } from 'es-toolkit';
import * as lsp from 'vscode-languageserver-protocol';

import type { TextEdit } from '@/lib/documents/FileOperation';
import { type Completion, hasName } from '@/lib/language/completion';
import type { SymbolKind } from '@/lib/language/symbolKind';
import type { FileLocation } from '@/lib/model/position';

import { decodeMarkup, decodeRange, decodeTemplate, decodeTextEdit } from '../conversions';
import type { LanguageClient } from '../LanguageClient';

const SYMBOL_KINDS: Partial<Record<lsp.CompletionItemKind, SymbolKind>> = {
  [lsp.CompletionItemKind.Method]: 'function',
  [lsp.CompletionItemKind.Function]: 'function',
  [lsp.CompletionItemKind.Struct]: 'type',
  [lsp.CompletionItemKind.Enum]: 'type',
  [lsp.CompletionItemKind.TypeParameter]: 'type',
  [lsp.CompletionItemKind.Interface]: 'trait',
  [lsp.CompletionItemKind.EnumMember]: 'variant',
  [lsp.CompletionItemKind.Field]: 'field',
  [lsp.CompletionItemKind.Constant]: 'constant',
  [lsp.CompletionItemKind.Value]: 'constant',
  [lsp.CompletionItemKind.Module]: 'module',
  [lsp.CompletionItemKind.Keyword]: 'keyword',
  [lsp.CompletionItemKind.Snippet]: 'snippet',
};

function decodeCompletion(client: LanguageClient, item: lsp.CompletionItem): Completion {
  // rust-analyzer gives every item a plain edit, since `insertReplaceSupport` is not announced.
  const { range, newText } = item.textEdit as lsp.TextEdit;
  const { description, detail = '' } = item.labelDetails ?? {};
  const isDeprecated = item.tags?.includes(lsp.CompletionItemTag.Deprecated) ?? false;
  return {
    label: item.label,
    name: item.label.replace(/^[&*]+(mut )?|[(<].*/g, ''),
    isFromTrait: /\((as|use) /.test(detail),
    isDiscouraged: isDeprecated || /^(\w+ )*unsafe fn/.test(description ?? ''),
    kind: SYMBOL_KINDS[item.kind ?? lsp.CompletionItemKind.Text] ?? 'variable',
    typeText: description,
    importPath: /\(use (.+)\)/.exec(detail)?.[1],
    filterText: item.filterText ?? item.label,
    sortText: item.sortText ?? item.label,
    range: decodeRange(range),
    template: decodeTemplate(newText, item.insertTextFormat),
    additionalEdits: item.additionalTextEdits?.map(decodeTextEdit) ?? [],
    async resolveDetails(abortSignal) {
      const { type } = lsp.CompletionResolveRequest;
      const resolvedItem = await client.sendRequest(type, item, abortSignal);
      if (resolvedItem === null) return null;
      return {
        documentation: await client.expandDocumentation(decodeMarkup(resolvedItem.documentation)),
        additionalEdits: resolvedItem.additionalTextEdits?.map(decodeTextEdit) ?? [],
      };
    },
  };
}

/** The server lists a method for both a type and its `Deref` target, as two identical rows. */
function getItemKey({ label, kind, labelDetails, textEdit }: lsp.CompletionItem): string {
  return [label, kind, labelDetails?.detail, labelDetails?.description, textEdit?.newText].join(
    '\n',
  );
}

/** The items are neither filtered nor sorted. */
export async function requestCompletions(
  client: LanguageClient,
  location: FileLocation,
  abortSignal?: AbortSignal,
): Promise<Completion[]> {
  const params = client.encodeLocation(location);
  const result = await client.sendRequest(lsp.CompletionRequest.type, params, abortSignal);
  const items = Array.isArray(result) ? result : (result?.items ?? []);
  // This kind marks an unresolved import, which the server offers even when it is private.
  const knownItems = items.filter(({ kind }) => kind !== lsp.CompletionItemKind.Reference);
  return uniqBy(knownItems, getItemKey).map((item) => decodeCompletion(client, item));
}

/**
 * Resolves to the edits that import `importPath` for the `name` that ends at `location`: to none
 * when it is in scope already, and to null when the server does not offer it.
 */
export async function requestImportEdits(
  client: LanguageClient,
  location: FileLocation,
  name: string,
  importPath: string,
): Promise<TextEdit[] | null> {
  const completions = await requestCompletions(client, location);
  // An item that has edits before it is resolved also inserts a `&`.
  const completion = completions.find(
    (item) => item.importPath === importPath && item.additionalEdits.length === 0,
  );
  if (completion === undefined) {
    const isInScope = completions.some((item) => hasName(item, name) && !item.importPath);
    return isInScope ? [] : null;
  }
  // The server refuses to resolve an item after the text has changed.
  const details = await completion.resolveDetails().catch(() => null);
  return details?.additionalEdits ?? null;
}
