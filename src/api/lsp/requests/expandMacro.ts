import * as lsp from 'vscode-languageserver-protocol';

import type { FileLocation } from '@/lib/model/position';

import type { LanguageClient } from '../LanguageClient';

export interface MacroExpansion {
  name: string;
  /** Rust code in which every nested macro is expanded too. */
  expansion: string;
}

const EXPAND_MACRO_REQUEST = new lsp.RequestType<
  lsp.TextDocumentPositionParams,
  MacroExpansion | null,
  unknown
>('rust-analyzer/expandMacro');

export function requestMacroExpansion(
  client: LanguageClient,
  location: FileLocation,
  abortSignal: AbortSignal,
): Promise<MacroExpansion | null> {
  return client.sendUserRequest(EXPAND_MACRO_REQUEST, client.encodeLocation(location), abortSignal);
}
