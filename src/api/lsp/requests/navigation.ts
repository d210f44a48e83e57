import { sortBy, uniqBy } from 'es-toolkit';
import * as lsp from 'vscode-languageserver-protocol';

import type { FileLocation } from '@/lib/model/position';

import type { LanguageClient } from '../LanguageClient';

const REQUEST_TYPES = {
  declaration: lsp.DeclarationRequest.type,
  definition: lsp.DefinitionRequest.type,
  typeDefinition: lsp.TypeDefinitionRequest.type,
  implementation: lsp.ImplementationRequest.type,
};

export type NavigationKind = keyof typeof REQUEST_TYPES | 'references';

/** Resolves to the related locations of the symbol at `location`, in path and line order. */
export async function requestLocations(
  client: LanguageClient,
  kind: NavigationKind,
  location: FileLocation,
  abortSignal?: AbortSignal,
): Promise<FileLocation[]> {
  const params = client.encodeLocation(location);
  const referenceParams = { ...params, context: { includeDeclaration: true } };
  const result =
    kind === 'references'
      ? await client.sendUserRequest(lsp.ReferencesRequest.type, referenceParams, abortSignal)
      : await client.sendUserRequest(REQUEST_TYPES[kind], params, abortSignal);

  // The server sends no `LocationLink`, since `linkSupport` is not announced.
  const locations = await Promise.all(
    ([result ?? []].flat() as lsp.Location[]).map(async ({ uri, range }) => {
      const path = client.decodeUri(uri);
      const { startLine, startCol } = await client.decodeFileRange(path, range);
      return { path, line: startLine, column: startCol };
    }),
  );
  const distinctLocations = uniqBy(locations, (target) => JSON.stringify(target));
  return sortBy(distinctLocations, ['path', 'line', 'column']);
}
