import { requestCompletions } from '@/api/lsp/requests/completion';
import { requestLocations } from '@/api/lsp/requests/navigation';
import { getSelectionStart } from '@/lib/language/sourceFile';
import { type SharedLanguageSession, startSharedSession } from '@tests/support/languageSession';

const OMITTED_PATH_PATTERN = /\/(portable-simd|stdarch|std_detect|test|sys)\//;

let reducedSession: SharedLanguageSession;
let fullSession: SharedLanguageSession;

beforeAll(async () => {
  reducedSession = await startSharedSession();
  fullSession = await startSharedSession({ 'src/main.rs': 'use std::simd;' });
});

afterAll(async () => {
  await reducedSession.endSession();
  await fullSession.endSession();
});

async function prepareRequest(session: SharedLanguageSession, markedText: string) {
  await session.setText(markedText);
  const client = session.stores.languageServer.getState().client!;
  return { client, location: getSelectionStart(session.getActiveFile()) };
}

async function listCompletions(session: SharedLanguageSession, markedText: string) {
  const { client, location } = await prepareRequest(session, markedText);
  const completions = await requestCompletions(client, location);
  return completions.map(({ filterText }) => filterText).sort();
}

async function listImplementations(session: SharedLanguageSession, markedText: string) {
  const { client, location } = await prepareRequest(session, markedText);
  const locations = await requestLocations(client, 'implementation', location);
  return locations.filter(({ path }) => !OMITTED_PATH_PATTERN.test(path));
}

async function implementDefaultMembers(session: SharedLanguageSession, traitPath: string) {
  await session.setText(`struct Item;\nimpl $0${traitPath} for Item {}\nfn main() {}`);
  await session.tools.showCodeActions();
  const { actions } = session.getPanel('codeActions');
  const action = actions.find(({ title }) => title === 'Implement default members');
  await session.tools.applyCodeAction(action!);
  return session.getActiveFile().content.toString();
}

test('a project that names std::simd gets the full standard library', async () => {
  expect(await listCompletions(fullSession, 'use std::simd::$0')).toContain('Mask');
});

test.each([
  'i64',
  'String',
  'std::fs::File',
  'std::num::NonZeroU8',
  'std::sync::atomic::AtomicU32',
  'std::env::consts',
  'std::thread',
])('%s has the same members in the reduced and the full sources', async (path) => {
  const markedText = `fn main() { ${path}::$0 }`;

  const expectedNames = await listCompletions(fullSession, markedText);

  expect(expectedNames.length).toBeGreaterThan(5);
  expect(await listCompletions(reducedSession, markedText)).toEqual(expectedNames);
});

test.each([
  'fmt::$0Debug',
  'hash::$0Hash',
  'cmp::$0Ord',
  'ops::$0Add',
  'convert::$0From',
  'iter::$0Iterator',
])('%s has the same implementations in the reduced and the full sources', async (path) => {
  const markedText = `use std::${path};`;

  const expectedLocations = await listImplementations(fullSession, markedText);

  expect(expectedLocations.length).toBeGreaterThan(5);
  expect(await listImplementations(reducedSession, markedText)).toEqual(expectedLocations);
});

test.each(['Ord', 'Iterator', 'std::io::Write', 'std::fmt::Write', 'std::hash::Hasher'])(
  '%s has the same default members in the reduced and the full sources',
  async (traitPath) => {
    const expectedText = await implementDefaultMembers(fullSession, traitPath);

    expect(expectedText).toMatch(/^ {4}fn /m);
    expect(await implementDefaultMembers(reducedSession, traitPath)).toBe(expectedText);
  },
);
