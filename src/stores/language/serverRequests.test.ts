import { decodeUtf8 } from '@/lib/utf8';
import { createFakeLanguageSession } from '@tests/support/fakeLanguageSession';

const MINUTE_MS = 60_000;

/** The first `serverCount` servers exit or hang when they receive a request for `method`. */
async function startFaultySession(
  fault: 'exits' | 'hangs',
  method: string,
  serverCount = Infinity,
) {
  const session = await createFakeLanguageSession();
  await session.startServer();
  await session.setText('fn run() { $0run() }');
  const processService = session.services.process;
  const { write } = processService;
  const faultyPids = new Set<number>();

  processService.write = (pid, bytes) => {
    if (faultyPids.size < serverCount && decodeUtf8(bytes).includes(`textDocument/${method}"`)) {
      faultyPids.add(pid);
      if (fault === 'exits') processService.signal(pid, 'KILL');
    }
    if (!faultyPids.has(pid)) write(pid, bytes);
  };
  return session;
}

type Tools = Awaited<ReturnType<typeof startFaultySession>>['tools'];

describe.each(['exits', 'hangs'] as const)('when the server %s during a request', (fault) => {
  test('the next server responds to it', async () => {
    const { getPanel, tools } = await startFaultySession(fault, 'references', 1);

    void tools.navigateToSymbol('references');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getPanel('locations').locations).toHaveLength(2);
  });

  test.each<[string, (tools: Tools) => Promise<void>]>([
    ['references', (tools) => tools.navigateToSymbol('references')],
    ['definition', (tools) => tools.navigateToSymbol('definition')],
    ['hover', (tools) => tools.showDocumentation()],
    ['documentSymbol', (tools) => tools.showOutline()],
    ['selectionRange', (tools) => tools.expandSelection()],
    ['codeAction', (tools) => tools.showCodeActions()],
    ['prepareRename', (tools) => tools.showRenamePrompt()],
  ])('for %s and the next one does too, the user sees the failure', async (method, runCommand) => {
    const { getToast, stores, tools } = await startFaultySession(fault, method);

    void runCommand(tools);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getToast()).toMatch(/^Cannot .*: rust-analyzer stopped/);
    expect(stores.languageTools.getState().isWaiting).toBe(false);
  });

  test('for rename and the next one does too, the prompt gets the failure', async () => {
    const { getActiveFile, tools } = await startFaultySession(fault, 'rename');
    const handleFailure = jest.fn();

    tools
      .renameSymbol({ type: 'rename', file: getActiveFile(), name: 'run' }, 'start')
      .catch(handleFailure);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(handleFailure).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining('rust-analyzer stopped') }),
    );
  });
});

test('a request fails when indexing never ends', async () => {
  const session = await createFakeLanguageSession();
  session.services.process.write = jest.fn();
  await session.startServer();

  void session.tools.navigateToSymbol('references');
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(session.getToast()).toContain('rust-analyzer took too long');
});
