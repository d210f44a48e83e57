import * as lsp from 'vscode-languageserver-protocol';

import type { TokenKind } from '@/lib/editor/syntax/Language';
import type { TextPosition, TextRange } from '@/lib/model/position';

import { encodeRange } from '../conversions';
import type { LanguageClient } from '../LanguageClient';

/** The line delta, column delta, length, type and modifiers. */
const INTEGERS_PER_TOKEN = 5;

/** Only identifier kinds are listed: the editor's tokenizer classifies all other tokens. */
const TOKEN_KINDS: Partial<Record<string, TokenKind>> = {
  builtinType: 'type',
  const: 'constant',
  constParameter: 'constant',
  enum: 'type',
  enumMember: 'constant',
  function: 'function',
  interface: 'type',
  macro: 'macro',
  method: 'function',
  parameter: 'variable',
  procMacro: 'macro',
  property: 'property',
  static: 'constant',
  struct: 'type',
  typeAlias: 'type',
  typeParameter: 'type',
  union: 'type',
  variable: 'variable',
};

interface ServerToken extends TextPosition {
  length: number;
  /** A name from the server's legend, such as `struct` or `unresolvedReference`. */
  type: string;
}

interface SemanticToken extends TextPosition {
  length: number;
  kind: TokenKind;
}

/** Resolves to null when the request was dropped. */
export async function requestServerTokens(
  client: LanguageClient,
  path: string,
  range: TextRange,
  abortSignal?: AbortSignal,
): Promise<ServerToken[] | null> {
  const params = { textDocument: client.encodeDocument(path), range: encodeRange(range) };
  const result = await client.sendRequest(lsp.SemanticTokensRangeRequest.type, params, abortSignal);
  if (result === null) return null;

  const typeNames = client.capabilities.semanticTokensProvider?.legend.tokenTypes ?? [];
  const tokens: ServerToken[] = [];
  let line = 0;
  let column = 0;
  for (let index = 0; index < result.data.length; index += INTEGERS_PER_TOKEN) {
    const [lineDelta = 0, columnDelta = 0, length = 0, typeIndex = 0] = result.data.slice(
      index,
      index + INTEGERS_PER_TOKEN,
    );
    line += lineDelta;
    column = lineDelta === 0 ? column + columnDelta : columnDelta;
    tokens.push({ line, column, length, type: typeNames[typeIndex] ?? '' });
  }
  return tokens;
}

/** Like `requestServerTokens`, for only the tokens that the editor colors. */
export async function requestSemanticTokens(
  ...args: Parameters<typeof requestServerTokens>
): Promise<SemanticToken[] | null> {
  const tokens = await requestServerTokens(...args);
  if (tokens === null) return null;
  return tokens.flatMap(({ line, column, length, type }) => {
    const kind = TOKEN_KINDS[type];
    return kind === undefined ? [] : { line, column, length, kind };
  });
}
