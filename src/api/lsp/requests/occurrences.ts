import * as lsp from 'vscode-languageserver-protocol';

import type { FileLocation, TextRange } from '@/lib/model/position';

import { decodeRange } from '../conversions';
import type { LanguageClient } from '../LanguageClient';

/** Resolves to the uses of the name at `location` within its file, including its definition. */
export async function requestOccurrences(
  client: LanguageClient,
  location: FileLocation,
  abortSignal: AbortSignal,
): Promise<TextRange[]> {
  const params = client.encodeLocation(location);
  const highlights = await client.sendRequest(
    lsp.DocumentHighlightRequest.type,
    params,
    abortSignal,
  );
  return highlights?.map(({ range }) => decodeRange(range)) ?? [];
}
