import { isEqual } from 'es-toolkit';

import { getErrorMessage } from '@/lib/errors';
import type { FileLocation } from '@/lib/model/position';

import { FULL_SCOPE } from '../AnalysisScope';
import type { LanguageClient } from '../LanguageClient';
import { requestServerTokens } from './semanticTokens';

/** Tells whether the server lacks the file of `location`, or the definition of the name there. */
export async function checkNeedsFullScope(
  client: LanguageClient,
  location: FileLocation,
  abortSignal: AbortSignal,
): Promise<boolean> {
  if (isEqual(client.scope, FULL_SCOPE)) return false;

  const { path, line, column } = location;
  const range = { startLine: line, startCol: column, endLine: line, endCol: column + 1 };
  try {
    const tokens = await requestServerTokens(client, path, range, abortSignal);
    return tokens?.some(({ type }) => type === 'unresolvedReference') ?? false;
  } catch (error) {
    if (getErrorMessage(error).startsWith('file not found')) return true;
    throw error;
  }
}
