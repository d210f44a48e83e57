import * as lsp from 'vscode-languageserver-protocol';

import { createByteConnection } from '@/api/lsp/connection';
import {
  advancePastDebounces,
  createFakeLanguageSession,
} from '@tests/support/fakeLanguageSession';
import { createTestProject } from '@tests/support/testApp';

async function startSession() {
  const session = await createFakeLanguageSession();
  await session.startServer();
  return session;
}

/** Starts a server that responds to `initialize`, and then does only what the test makes it do. */
async function startManualServer() {
  const session = await createFakeLanguageSession();
  const handleOpen = jest.fn();
  let server!: lsp.MessageConnection;
  session.services.process.programs.set('rust-analyzer', async (context) => {
    const { connection, receiveBytes } = createByteConnection(context.writeStdout);
    context.onStdin(receiveBytes);
    server = connection;
    server.onRequest(lsp.InitializeRequest.type, () => ({ capabilities: {} }));
    server.onNotification(lsp.DidOpenTextDocumentNotification.type, handleOpen);
    await context.stdinText;
    return 0;
  });
  await session.startServer();
  return { session, server, handleOpen };
}

describe('start', () => {
  test('waits until the editor shows the project', async () => {
    const session = await createFakeLanguageSession();

    await advancePastDebounces();

    expect(session.listServers()).toEqual([]);
  });

  test('reports indexing until the server has loaded the project', async () => {
    const { showEditor, getServerState } = await createFakeLanguageSession();

    showEditor();
    expect(getServerState().status).toBe('indexing');

    await advancePastDebounces();
    expect(getServerState().status).toBe('ready');
  });

  test('opens documents when the server has scanned the files', async () => {
    const { server, handleOpen } = await startManualServer();
    expect(handleOpen).not.toHaveBeenCalled();

    void server.sendProgress(lsp.WorkDoneProgress.type, 'rustAnalyzer/Roots Scanned', {
      kind: 'end',
    });
    await advancePastDebounces();

    expect(handleOpen).toHaveBeenCalledTimes(1);
  });

  test('keeps reporting indexing when the server begins to load again at once', async () => {
    const { session, server } = await startManualServer();

    void server.sendNotification('experimental/serverStatus', { health: 'ok', quiescent: true });
    void server.sendNotification('experimental/serverStatus', { health: 'ok', quiescent: false });
    await advancePastDebounces();

    expect(session.getServerState().status).toBe('indexing');
  });

  test('runs no program in a project until it is trusted', async () => {
    const session = await createFakeLanguageSession();
    const { updateProject } = session.stores.projects.getState();
    await updateProject(session.project.id, { isTrusted: false });
    const previousSpawnCount = session.services.process.spawnRecords.length;

    await session.startServer();
    session.typeText('s.co');
    await advancePastDebounces();
    expect(session.services.process.spawnRecords).toHaveLength(previousSpawnCount);

    await updateProject(session.project.id, { isTrusted: true });
    await advancePastDebounces();
    expect(session.getServerState().status).toBe('ready');
  });

  test('waits for the exit of the server of the previous project', async () => {
    const session = await startSession();
    const { pid } = session.listServers()[0]!;
    // A process with paused output has its exit reported late.
    session.services.process.pauseOutput(pid);

    await createTestProject(session, 'other');
    await advancePastDebounces();
    expect(session.listServers()).toHaveLength(1);

    session.services.process.resumeOutput(pid);
    await advancePastDebounces();
    expect(session.listServers()).toMatchObject([{ exitCode: 130 }, { exitCode: null }]);
  });
});

describe('after a crash', () => {
  test('restarts three times', async () => {
    const session = await startSession();

    await session.crashServer(3);

    expect(session.getServerState().status).toBe('ready');
  });

  test('stops with the cause at the fourth in five minutes', async () => {
    const session = await startSession();

    await session.crashServer(4);

    expect(session.getServerState()).toMatchObject({
      status: 'stopped',
      statusMessage: expect.stringContaining('low on memory'),
    });
  });

  test('does not count restarts older than five minutes', async () => {
    const session = await startSession();
    await session.crashServer(3);
    await jest.advanceTimersByTimeAsync(5 * 60_000);

    await session.crashServer();

    expect(session.getServerState().status).toBe('ready');
  });

  test('allows three more restarts after Restart', async () => {
    const session = await startSession();
    await session.crashServer(4);

    session.getServerState().restartServer();
    await advancePastDebounces();
    await session.crashServer(3);

    expect(session.getServerState().status).toBe('ready');
  });

  test('gives the new server the unsaved text', async () => {
    const session = await startSession();
    await session.setText('fn unsaved() { $0unsaved() }');

    await session.crashServer();
    await session.tools.navigateToSymbol('definition');

    expect(session.getMarkedText()).toBe('fn $0unsaved() { unsaved() }');
  });

  test('shows the panic message of the server without its backtrace', async () => {
    const session = await createFakeLanguageSession();
    session.services.process.programs.set('rust-analyzer', ({ writeStderr }) => {
      writeStderr("thread 'main' panicked at main.rs:1:1:\ninvalid sysroot\nstack backtrace:\n");
      return 2;
    });

    await session.startServer();

    expect(session.getServerState().statusMessage).toBe(
      'rust-analyzer exited with code 2. invalid sysroot',
    );
  });
});

describe('on low memory', () => {
  test('ends the server and lets the build continue', async () => {
    const session = await startSession();
    await session.startBuild();

    session.services.device.emitLowMemory();
    await advancePastDebounces();

    expect(session.getServerState().status).toBe('paused');
    expect(session.listServers()).toMatchObject([{ exitCode: 130 }]);
    expect(Object.values(session.stores.builds.getState().runs)).toMatchObject([
      { state: 'running' },
    ]);
  });

  test('starts again without the full scope', async () => {
    const session = await startSession();
    session.getServerState().loadFullScope();
    await advancePastDebounces();
    session.services.device.emitLowMemory();

    session.getServerState().restartServer();
    await advancePastDebounces();

    expect(session.getServerState().client?.scope.stdView).toBe('reduced');
  });

  test('starts again when the build ends', async () => {
    const session = await startSession();
    const finishBuild = await session.startBuild();
    session.services.device.emitLowMemory();

    await finishBuild();

    expect(session.getServerState().status).toBe('ready');
  });
});

test('the server has exited when its project is deleted', async () => {
  const session = await startSession();

  await session.stores.projects.getState().deleteProject(session.project.id);

  expect(session.listServers()).toMatchObject([{ exitCode: 130 }]);
});

test('a project’s first server starts only after its build', async () => {
  const session = await createFakeLanguageSession();
  const finishBuild = await session.startBuild();
  await session.startServer();
  expect(session.listServers()).toHaveLength(0);

  await finishBuild();

  expect(session.getServerState().status).toBe('ready');
});

test('a later server starts beside a build', async () => {
  const session = await createFakeLanguageSession();
  const cacheDirectory = `${session.system.directories.projectCache}/${session.project.id}`;
  session.services.fileSystem.writeText(`${cacheDirectory}/server-output/target/file`, '');
  await session.startBuild();

  await session.startServer();

  expect(session.getServerState().status).toBe('ready');
});
