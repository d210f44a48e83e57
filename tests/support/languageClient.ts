import { identity } from 'es-toolkit';

import { FULL_SCOPE } from '@/api/lsp/AnalysisScope';
import { type ByteConnection, createByteConnection } from '@/api/lsp/connection';
import { createLanguageClient } from '@/api/lsp/LanguageClient';
import { createFakeFileSystem } from '@dev/fake/fakeFileSystem';

import { registerCleanup } from './cleanup';

/** Connects a client to a `server` on which the test registers its own handlers. */
export function createClientFixture() {
  const server: ByteConnection = createByteConnection((bytes) => receiveBytes(bytes));
  const { connection, receiveBytes } = createByteConnection(server.receiveBytes);
  registerCleanup(() => connection.dispose());
  const client = createLanguageClient({
    connection,
    capabilities: {},
    scope: FULL_SCOPE,
    fileSystem: createFakeFileSystem(),
    stdSources: {
      serverDirectory: '/std',
      getServerPath: identity,
      getUserPath: identity,
      expandDocumentation: jest.fn(),
    },
  });
  return { client, connection, server: server.connection };
}
