import { createByteConnection } from '@/api/lsp/connection';
import { DISABLED_DIAGNOSTIC_CODES } from '@/api/lsp/initializeParams';
import { STD_SOURCE_PATH } from '@/lib/runtime/layout';
import type { Sandbox } from '@tests/support/sandbox/Sandbox';

interface ServerStatus {
  health: string;
  quiescent: boolean;
}

/** The call of `get_number!` in the fixture's main.rs. */
const MACRO_POSITION = { line: 0, character: 30 };

/** Opens the native-code fixture, and resolves when the server has loaded it. */
async function startLanguageServer({ machine, processRunner, copyFixture }: Sandbox) {
  const cwd = await copyFixture('native-code');
  const env = { RUST_SRC_PATH: `${machine.layout.rootDirectory}/${STD_SOURCE_PATH}/reduced` };
  const { connection, receiveBytes } = createByteConnection((bytes) => child.write(bytes));
  const command = { program: 'rust-analyzer', args: [], cwd, env };
  const child = await processRunner.startProcess(command, { onStdout: receiveBytes });

  const quiescentStatus = new Promise<ServerStatus>((resolve) => {
    connection.onNotification('experimental/serverStatus', (status: ServerStatus) => {
      if (status.quiescent) resolve(status);
    });
  });
  await connection.sendRequest('initialize', {
    rootUri: `file://${cwd}`,
    capabilities: { experimental: { serverStatusNotification: true } },
    initializationOptions: {
      checkOnSave: false,
      cachePriming: { enable: false },
      diagnostics: { disabled: DISABLED_DIAGNOSTIC_CODES },
    },
  });
  await connection.sendNotification('initialized', {});
  return { child, connection, mainUri: `file://${cwd}/src/main.rs`, status: await quiescentStatus };
}

export function defineLanguageServerChecks(getSandbox: () => Sandbox) {
  let server: Awaited<ReturnType<typeof startLanguageServer>>;

  beforeAll(async () => {
    server = await startLanguageServer(getSandbox());
  });

  afterAll(() => {
    server.connection.dispose();
    server.child.killProcess();
  });

  test('is healthy', () => {
    expect(server.status).toMatchObject({ health: 'ok' });
  });

  test('expands a proc macro', async () => {
    const result = await server.connection.sendRequest('rust-analyzer/expandMacro', {
      textDocument: { uri: server.mainUri },
      position: MACRO_POSITION,
    });

    expect(result).toMatchObject({ expansion: '21\n' });
  });

  test('reports no diagnostic for code that a cfg attribute excludes', async () => {
    const { connection, mainUri: uri } = server;
    const text = '#[cfg(windows)]\nfn excluded() {}\nfn main() {}\n';
    await connection.sendNotification('textDocument/didOpen', {
      textDocument: { uri, languageId: 'rust', version: 1, text },
    });

    const result = await connection.sendRequest('textDocument/diagnostic', {
      textDocument: { uri },
    });

    expect(result).toMatchObject({ items: [] });
  });
}
