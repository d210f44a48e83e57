import * as lsp from 'vscode-languageserver-protocol';

import type { InlayHint } from '@/lib/editor/inlayHints';
import type { TextPosition, TextRange } from '@/lib/model/position';

import { encodeRange } from '../conversions';
import type { LanguageClient } from '../LanguageClient';

type ServerHint = TextPosition & Omit<InlayHint, 'offset'>;

/** The server's name for a type that it cannot infer, which Rust itself writes as `_`. */
const UNKNOWN_TYPE = '{unknown}';

function decodeHint({
  position,
  label,
  kind,
  paddingLeft,
  paddingRight,
}: lsp.InlayHint): ServerHint {
  const text = typeof label === 'string' ? label : label.map(({ value }) => value).join('');
  return {
    line: position.line,
    column: position.character,
    label:
      (paddingLeft ? ' ' : '') + text.replaceAll(UNKNOWN_TYPE, '_') + (paddingRight ? ' ' : ''),
    kind: kind === lsp.InlayHintKind.Parameter ? 'parameter' : 'type',
  };
}

/** Resolves to null when the request was dropped. */
export async function requestInlayHints(
  client: LanguageClient,
  path: string,
  range: TextRange,
  abortSignal: AbortSignal,
): Promise<ServerHint[] | null> {
  const params = { textDocument: client.encodeDocument(path), range: encodeRange(range) };
  const hints = await client.sendRequest(lsp.InlayHintRequest.type, params, abortSignal);
  return hints?.map(decodeHint) ?? null;
}
