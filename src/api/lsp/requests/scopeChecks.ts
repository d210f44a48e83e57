import { getErrorMessage } from '@/lib/errors';
import type { FileLocation } from '@/lib/model/position';
import { isInsideDirectory } from '@/lib/paths';

import type { LanguageClient } from '../LanguageClient';
import { requestServerTokens } from './semanticTokens';

/** Resolves to true when the server's scope is too small for a query at `location`. */
export type ScopeCheck = (
  client: LanguageClient,
  location: FileLocation,
  abortSignal: AbortSignal,
) => Promise<boolean>;

/** Resolves to null when the server has not loaded the file. */
async function requestTokenTypes(
  client: LanguageClient,
  { path, line, column }: FileLocation,
  abortSignal: AbortSignal,
): Promise<string[] | null> {
  const { excludedCrates, excludedFilePaths } = client.scope;
  if (excludedFilePaths.includes(path)) return null;
  if (excludedCrates.some(({ directory }) => isInsideDirectory(path, directory))) return null;

  const range = { startLine: line, startCol: column, endLine: line, endCol: column + 1 };
  try {
    const tokens = await requestServerTokens(client, path, range, abortSignal);
    return tokens?.map(({ type }) => type) ?? [];
  } catch (error) {
    if (getErrorMessage(error).startsWith('file not found')) return null;
    throw error;
  }
}

export const isFileOutOfScope: ScopeCheck = async (client, location, abortSignal) =>
  (await requestTokenTypes(client, location, abortSignal)) === null;

export const isDefinitionOutOfScope: ScopeCheck = async (client, location, abortSignal) => {
  const tokenTypes = await requestTokenTypes(client, location, abortSignal);
  return tokenTypes === null || tokenTypes.includes('unresolvedReference');
};
