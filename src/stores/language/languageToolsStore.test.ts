import { recordPressedOffset } from '@/lib/editor/pressedOffset';
import { createFakeLanguageSession } from '@tests/support/fakeLanguageSession';

const MARKED_TEXT = 'fn run() { $0run() }';

test('a jump that was asked for during indexing happens when indexing ends', async () => {
  const session = await createFakeLanguageSession();
  await session.setText(MARKED_TEXT);
  session.showEditor();

  await session.tools.navigateToSymbol('definition');

  expect(session.getMarkedText()).toBe('fn $0run() { run() }');
});

test('a jump says that it is waiting for indexing', async () => {
  const session = await createFakeLanguageSession();
  await session.setText(MARKED_TEXT);
  session.showEditor();

  await session.tools.navigateToSymbol('definition');

  expect(session.getToast()).toBe('Waiting for indexing to finish');
});

test('a jump is dropped when the user types before the response', async () => {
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

describe('after a long press on the second name of a selection', () => {
  const text = 'fn outer() {} fn inner() {} fn main() { outer(inner()) }';

  async function pressInnerName() {
    const session = await createFakeLanguageSession({ 'src/main.rs': text });
    await session.startServer();
    const { dispatchTransaction } = session.stores.openFiles.getState();
    const { id, editorState } = session.getActiveFile();
    dispatchTransaction(id, {
      selection: { anchor: text.lastIndexOf('outer'), head: text.length },
    });
    dispatchTransaction(id, recordPressedOffset(editorState, text.lastIndexOf('inner')));
    const moveCursor = (anchor: number) => dispatchTransaction(id, { selection: { anchor } });
    return { ...session, moveCursor };
  }

  test('a jump follows the pressed name', async () => {
    const session = await pressInnerName();

    await session.tools.navigateToSymbol('definition');

    expect(session.getMarkedText()).toContain('fn $0inner');
  });

  test('a jump follows the cursor once it has moved', async () => {
    const session = await pressInnerName();
    session.moveCursor(text.lastIndexOf('outer'));

    await session.tools.navigateToSymbol('definition');

    expect(session.getMarkedText()).toContain('fn $0outer');
  });
});

test('Outline does not wait for indexing', async () => {
  const session = await createFakeLanguageSession();
  await session.startServer();
  await session.setText('fn run() {}');
  session.stores.languageServer.setState({ status: 'indexing' });

  await session.tools.showOutline();

  expect(session.getPanel('outline').entries).toMatchObject([{ name: 'run' }]);
});
