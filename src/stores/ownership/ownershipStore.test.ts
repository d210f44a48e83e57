import { decodeUtf8, encodeUtf8 } from '@/lib/utf8';
import { RECORDED_FUNCTION } from '@dev/fake/programs/cargo/replayMirDump';
import {
  advancePastDebounces,
  createFakeLanguageSession,
} from '@tests/support/fakeLanguageSession';

async function createSession(markedText = RECORDED_FUNCTION.replace('(name)', '($0name)')) {
  const session = await createFakeLanguageSession({ 'src/other.rs': '' });
  await session.setText(markedText);
  await session.startServer();
  const { getState } = session.stores.ownership;
  return {
    ...session,
    ownership: getState(),
    getResult: () => getState().view?.result,
    showOwnership: () => Promise.all([getState().showOwnership(), advancePastDebounces()]),
  };
}

test('moves the cursor to the selected event', async () => {
  const session = await createSession();
  await session.showOwnership();

  session.ownership.selectEvent(1);

  expect(session.getMarkedText()).toContain('let view = &$0name;');
});

test('invalidates the report when another file is edited', async () => {
  const session = await createSession();
  await session.showOwnership();

  await session.setText('fn other() {}', 'src/other.rs');

  expect(session.getResult()).toEqual({ status: 'outdated' });
});

test('keeps the report when its file is saved and the disk is checked, as by a build', async () => {
  const session = await createSession();
  await session.showOwnership();
  const { saveFile, checkDiskChanges } = session.stores.openFiles.getState();

  await saveFile(session.getActiveFile().id);
  await checkDiskChanges();
  await advancePastDebounces();

  expect(session.getResult()?.status).toBe('ready');
});

test('invalidates the report when a file without a tab changes on disk', async () => {
  const session = await createSession();
  await session.showOwnership();
  const otherPath = session.getActiveFile().path.replace('main.rs', 'other.rs');

  await session.system.fileSystem.writeFileAtomically(otherPath, encodeUtf8('fn other() {}'));
  await session.stores.openFiles.getState().checkDiskChanges();
  await advancePastDebounces();

  expect(session.getResult()).toEqual({ status: 'outdated' });
});

test('drops the response for text that was edited meanwhile', async () => {
  const session = await createSession();

  const completion = session.showOwnership();
  session.typeText(' ');
  await completion;

  expect(session.getResult()).toEqual({ status: 'outdated' });
});

test('closes with its file', async () => {
  const session = await createSession();
  await session.showOwnership();
  const { saveFile, closeFile } = session.stores.openFiles.getState();

  await saveFile(session.getActiveFile().id);
  await closeFile(session.getActiveFile().id);

  expect(session.getResult()).toBeUndefined();
});

test('says so when the dump has an unknown format', async () => {
  const session = await createSession();
  const { fileSystem } = session.system;
  const { readFile } = fileSystem;
  jest
    .spyOn(fileSystem, 'readFile')
    .mockImplementation(async (path) =>
      encodeUtf8(decodeUtf8(await readFile(path)).replace('move _1', 'take _1')),
    );

  await session.showOwnership();

  expect(session.getResult()).toEqual({
    status: 'unknown',
    reason: "Peacrab can't read this compiler's analysis of the function.",
  });
});

test('asks for a variable when the cursor is at no name', async () => {
  const session = await createSession('fn main() { $0 }');

  await session.showOwnership();

  expect(session.getToast()).toBe('Long press the name of a variable first');
});

test('starts no compiler for a name outside any function', async () => {
  const session = await createSession('struct $0Town;');
  const checkCount = session.listChecks().length;

  await session.showOwnership();

  expect(session.getResult()?.status).toBe('unknown');
  expect(session.listChecks()).toHaveLength(checkCount);
});
