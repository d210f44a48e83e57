import * as lsp from 'vscode-languageserver-protocol';

import type { FileLocation } from '@/lib/model/position';

import type { LanguageClient } from '../LanguageClient';

/** Resolves to the signature and documentation of the symbol at `location`, as Markdown. */
export async function requestDocumentation(
  client: LanguageClient,
  location: FileLocation,
  abortSignal?: AbortSignal,
): Promise<string | null> {
  const params = client.encodeLocation(location);
  const hover = await client.sendUserRequest(lsp.HoverRequest.type, params, abortSignal);
  if (!lsp.MarkupContent.is(hover?.contents)) return null;
  return client.expandDocumentation(hover.contents.value);
}
