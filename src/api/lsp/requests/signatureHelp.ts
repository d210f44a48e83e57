import * as lsp from 'vscode-languageserver-protocol';

import type { OffsetRange } from '@/lib/documents/positions';
import type { FileLocation } from '@/lib/model/position';

import type { LanguageClient } from '../LanguageClient';

export interface Signature {
  label: string;
  /** Offsets into `label`. Null when the call already has all of its arguments. */
  activeParameter: OffsetRange | null;
}

/** Resolves to null outside a call. */
export async function requestSignature(
  client: LanguageClient,
  location: FileLocation,
  abortSignal?: AbortSignal,
): Promise<Signature | null> {
  const params = client.encodeLocation(location);
  const help = await client.sendRequest(lsp.SignatureHelpRequest.type, params, abortSignal);
  const signature = help?.signatures[help.activeSignature ?? 0];
  if (signature === undefined) return null;

  const parameterIndex = signature.activeParameter ?? help?.activeParameter ?? 0;
  const offsets = signature.parameters?.[parameterIndex]?.label;
  return {
    label: signature.label,
    activeParameter: Array.isArray(offsets) ? { from: offsets[0], to: offsets[1] } : null,
  };
}
