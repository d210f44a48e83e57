import { createFakeLanguageSession } from '@tests/support/fakeLanguageSession';

const MARKED_TEXT = 'fn run() { $0run() }';

test('a jump that was asked for during indexing happens when indexing ends', async () => {
  const session = await createFakeLanguageSession();
  await session.setText(MARKED_TEXT);
  session.getServerState().requestServer(session.project.id);

  await session.tools.navigateToSymbol('definition');

  expect(session.getMarkedText()).toBe('fn $0run() { run() }');
});

test('a jump says that it is waiting for indexing', async () => {
  const session = await createFakeLanguageSession();
  await session.setText(MARKED_TEXT);
  session.getServerState().requestServer(session.project.id);

  await session.tools.navigateToSymbol('definition');

  expect(session.getToast()).toBe('Waiting for indexing to finish');
});

test('a jump is dropped when the user types before the answer', async () => {
  const session = await createFakeLanguageSession();
  await session.startServer();
  await session.setText(MARKED_TEXT);

  const jump = session.tools.navigateToSymbol('definition');
  session.typeText(' ');
  await jump;

  expect(session.getMarkedText()).toBe('fn run() {  $0run() }');
  expect(session.getToast()).toBeUndefined();
});

test('a jump says why it fails while the server is paused', async () => {
  const session = await createFakeLanguageSession();
  await session.startServer();
  session.services.device.emitLowMemory();

  await session.tools.navigateToSymbol('definition');

  expect(session.getToast()).toBe('Cannot find the definition: Code intelligence is not running.');
});
