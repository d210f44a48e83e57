import * as lsp from 'vscode-languageserver-protocol';

import type { LanguageClient } from '../LanguageClient';
import { NoResponseError } from '../NoResponseError';
import { PING_METHOD } from '../superviseRequests';

const PING_REQUEST = new lsp.RequestType<object, null, unknown>(PING_METHOD);

/** A server that applies an edit first waits for each macro that it is expanding. */
export async function isServerHung(client: LanguageClient): Promise<boolean> {
  try {
    await client.superviseRequests(client.sendRequest(PING_REQUEST, {}));
    return false;
  } catch (error) {
    return error instanceof NoResponseError && error.reason === 'serverUnresponsive';
  }
}
