import * as lsp from 'vscode-languageserver-protocol';

import type { FileLocation } from '@/lib/model/position';

import type { LanguageClient } from '../LanguageClient';

/** Resolves to Markdown in which the documentation of std is only a reference. */
export async function requestHover(
  client: LanguageClient,
  location: FileLocation,
  abortSignal?: AbortSignal,
): Promise<string | null> {
  const params = client.encodeLocation(location);
  const hover = await client.sendUserRequest(lsp.HoverRequest.type, params, abortSignal);
  return lsp.MarkupContent.is(hover?.contents) ? hover.contents.value : null;
}

/** Resolves to the signature and documentation of the symbol at `location`, as Markdown. */
export async function requestDocumentation(
  client: LanguageClient,
  location: FileLocation,
  abortSignal?: AbortSignal,
): Promise<string | null> {
  const hover = await requestHover(client, location, abortSignal);
  return hover === null ? null : client.expandDocumentation(hover);
}
