import * as lsp from 'vscode-languageserver-protocol';

import type { Diagnostic } from '@/lib/model/diagnostic';

import { decodeDiagnostic } from '../conversions';
import type { LanguageClient } from '../LanguageClient';

/** Resolves to null when the request was dropped. */
export async function requestDiagnostics(
  client: LanguageClient,
  path: string,
): Promise<Diagnostic[] | null> {
  const textDocument = client.encodeDocument(path);
  const report = await client.sendRequest(lsp.DocumentDiagnosticRequest.type, { textDocument });
  if (report?.kind !== lsp.DocumentDiagnosticReportKind.Full) return null;
  return report.items.map((diagnostic) => decodeDiagnostic(textDocument.uri, diagnostic));
}
