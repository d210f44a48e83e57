import * as lsp from 'vscode-languageserver-protocol';

import { parseExpressionHover } from '@/lib/language/hoverText';
import type { FileLocation, TextRange } from '@/lib/model/position';

import { decodeRange } from '../conversions';
import type { LanguageClient } from '../LanguageClient';

/** rust-analyzer's extension of hover, which takes a range as its position. */
const RANGE_HOVER_REQUEST = new lsp.RequestType<
  { textDocument: lsp.TextDocumentIdentifier; position: lsp.Range },
  lsp.Hover | null,
  unknown
>(lsp.HoverRequest.method);

interface TypedExpression {
  typeText: string;
  range: TextRange;
}

/**
 * Describes the smallest expression or pattern that contains `range`. Among the arguments of a
 * macro, that is the whole macro call.
 */
export async function requestExpressionType(
  client: LanguageClient,
  path: string,
  { startLine, startCol, endLine, endCol }: TextRange,
  abortSignal?: AbortSignal,
): Promise<TypedExpression | null> {
  const position = lsp.Range.create(startLine, startCol, endLine, endCol);
  const params = { textDocument: client.encodeDocument(path), position };
  const hover = await client.sendRequest(RANGE_HOVER_REQUEST, params, abortSignal);
  if (!lsp.MarkupContent.is(hover?.contents) || hover.range === undefined) return null;
  const typeText = parseExpressionHover(hover.contents.value);
  return typeText === null ? null : { typeText, range: decodeRange(hover.range) };
}

/** Resolves to the type of the expression whose last character is at `location`. */
export async function requestReceiverType(
  client: LanguageClient,
  { path, line, column }: FileLocation,
): Promise<string | null> {
  const range = { startLine: line, startCol: column, endLine: line, endCol: column + 1 };
  const expression = await requestExpressionType(client, path, range);
  const isReceiver = expression?.range.endLine === line && expression.range.endCol === range.endCol;
  return isReceiver ? expression.typeText : null;
}
