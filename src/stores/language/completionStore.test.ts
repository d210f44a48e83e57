import {
  advancePastDebounces,
  createFakeLanguageSession,
} from '@tests/support/fakeLanguageSession';

async function startSession() {
  const session = await createFakeLanguageSession({ 'notes.txt': '' });
  await session.startServer();
  await session.setText('s$0');
  const listLabels = () =>
    session.stores.completion.getState().completions.map(({ label }) => label);
  return { ...session, listLabels };
}

test('filters a response by what was typed while it was pending', async () => {
  const session = await startSession();

  session.typeText('.cou');
  await advancePastDebounces();

  expect(session.listLabels()).toEqual(['count']);
});

test('drops a response for a name that the user has left', async () => {
  const session = await startSession();
  session.typeText('.');
  jest.advanceTimersByTime(0);

  session.typeText('; ');
  await advancePastDebounces();

  expect(session.listLabels()).toEqual([]);
});

test('closes when the cursor moves', async () => {
  const session = await startSession();
  session.typeText('.');
  await advancePastDebounces();

  const { dispatchTransaction } = session.stores.openFiles.getState();
  dispatchTransaction(session.getActiveFile().id, { selection: { anchor: 0 } });

  expect(session.listLabels()).toEqual([]);
});

test('closes when another tab becomes active', async () => {
  const session = await startSession();
  session.typeText('.');
  await advancePastDebounces();

  await session.openFile('Cargo.toml');

  expect(session.listLabels()).toEqual([]);
});

test.each([
  ['src/main.rs', 'co'],
  ['notes.txt', undefined],
])('after typing a name in %s, the completed prefix is %j', async (path, expectedPrefix) => {
  const session = await startSession();
  await session.setText('package.$0', path);

  session.typeText('co');
  await advancePastDebounces();

  expect(session.stores.completion.getState().prefix?.text).toBe(expectedPrefix);
});

test('says so when the server does not give the import of an inserted name', async () => {
  const session = await startSession();
  session.typeText('.cou');
  await advancePastDebounces();
  const { completions, acceptCompletion } = session.stores.completion.getState();

  void acceptCompletion({ ...completions[0]!, template: 'unknown', importPath: 'a::Trait' });
  await advancePastDebounces();

  expect(session.getToast()).toMatch(/^Cannot import a::Trait/);
});
