import { findMarks } from '@/lib/editor/decorations';
import type { SearchQuery } from '@/lib/search/SearchQuery';
import { registerCleanup } from '@tests/support/cleanup';
import { startEditing } from '@tests/support/editingSession';
import { waitUntil } from '@tests/support/waitUntil';

import { createFindStore } from './findStore';

async function startFind(text: string, query: Partial<SearchQuery>, replacement = '') {
  const session = await startEditing({ 'src/main.rs': text, 'src/lib.rs': 'a' });
  const store = createFindStore(session.stores);
  const find = store.getState();
  registerCleanup(find.dispose);
  const waitForSearch = () => waitUntil(() => !store.getState().isSearching);
  find.openFind();
  find.updateQuery(query);
  find.setReplacement(replacement);
  await waitForSearch();
  return {
    ...session,
    store,
    find,
    waitForSearch,
    listMatchOffsets: () => store.getState().matches.map((match) => match.from),
    getText: () => session.getActiveFile().content.toString(),
    getSelectionStart: () => session.getActiveFile().editorState.selection.main.from,
  };
}

test.each<[Partial<SearchQuery>, number[]]>([
  [{ text: 'vec' }, [0, 4, 9]],
  [{ text: 'vec', isCaseSensitive: true }, [4, 9]],
  [{ text: 'vec', isWholeWord: true }, [0, 4]],
  [{ text: 'c.' }, [6]],
  [{ text: '^v.c', isRegex: true }, [0, 9]],
  [{ text: '' }, []],
])('finds %j', async (query, expectedOffsets) => {
  const { listMatchOffsets } = await startFind('Vec vec.\nvecé', query);

  expect(listMatchOffsets()).toEqual(expectedOffsets);
});

test('reports an invalid regex', async () => {
  const { store } = await startFind('a', { text: '(', isRegex: true });

  expect(store.getState().errorMessage).toBe('Invalid regular expression');
});

test('finishes a regex on which a backtracking engine hangs', async () => {
  const { listMatchOffsets } = await startFind('a'.repeat(80), {
    text: '(\\w+\\s*)+;',
    isRegex: true,
  });

  expect(listMatchOffsets()).toEqual([]);
});

test.each([
  ['next', [1, 2, 0]],
  ['previous', [2, 1, 0]],
] as const)('%s visits each match and wraps around', async (direction, expectedIndexes) => {
  const { find, store } = await startFind('aa a', { text: 'a' });

  const indexes = expectedIndexes.map(() => {
    find.selectMatch(direction);
    return store.getState().selectedIndex;
  });

  expect(indexes).toEqual(expectedIndexes);
});

test('Replace moves past a replacement that contains the query', async () => {
  const { find, getSelectionStart, getText, waitForSearch } = await startFind(
    'a a',
    { text: 'a' },
    'aa',
  );

  find.replaceMatch();
  await waitForSearch();

  expect(getText()).toBe('aa a');
  expect(getSelectionStart()).toBe(3);
});

test('Replace all is one undo step', async () => {
  const { find, getActiveFile, getText } = await startFind('a\nb a', { text: 'a' }, '$0');

  find.replaceAllMatches();

  expect(getText()).toBe('$0\nb $0');
  expect(getActiveFile().undoStack).toHaveLength(1);
});

test.each([
  ['expands groups and escapes', 'x=1', '(\\w)=(\\d)', '$2\\n$$$1', '1\n$x'],
  ['expands a named group', 'x=1', '(?P<key>\\w)=', '${key}_', 'x_1'],
  ['ends a group number before a letter', 'a', '(a)', '$1_new', 'a_new'],
  ["keeps a macro's variable", 'a', 'a', '$value', '$value'],
  ['skips the empty match after a match', 'red', '(.*)', '"$1",', '"red",'],
  ['adds nothing after the final line break', 'a\n\nb\n', '^', '// ', '// a\n// \n// b\n'],
  ['takes a word that is not ASCII whole', 'größe', '\\w+', '<$0>', '<größe>'],
])('a regex Replace all %s', async (_description, text, pattern, replacement, expectedText) => {
  const { find, getText } = await startFind(text, { text: pattern, isRegex: true }, replacement);

  find.replaceAllMatches();

  expect(getText()).toBe(expectedText);
});

test('matches from before an edit are never replaced', async () => {
  const { fileId, find, getText, typeText } = await startFind('a', { text: 'a' }, 'b');
  typeText(fileId, 'xyz ', 0);

  find.replaceAllMatches();

  expect(getText()).toBe('xyz a');
});

test('searches again after an edit', async () => {
  const { fileId, listMatchOffsets, typeText, waitForSearch } = await startFind('a', { text: 'a' });

  typeText(fileId, ' a');
  await waitForSearch();

  expect(listMatchOffsets()).toEqual([0, 2]);
});

test('searches the new file after a tab switch', async () => {
  const { listMatchOffsets, openFile, waitForSearch } = await startFind('  a a', { text: 'a' });

  await openFile('src/lib.rs');
  await waitForSearch();

  expect(listMatchOffsets()).toEqual([0]);
});

test('marks the matches until it closes', async () => {
  const { find, getActiveFile } = await startFind('a a', { text: 'a' });
  const listBackgrounds = () =>
    findMarks(getActiveFile().editorState, { from: 0, to: 3 }).map(({ style }) => style.background);
  expect(listBackgrounds()).toEqual(['match', 'match', 'activeMatch']);

  find.closeFind();

  expect(listBackgrounds()).toEqual([]);
});

test('keeps its regex when it is opened again on one of the matches', async () => {
  const { find, store } = await startFind('x = 12', { text: '\\d+', isRegex: true });

  find.openFind();

  expect(store.getState().query.text).toBe('\\d+');
});

test('matches the selected text literally although Regex is on', async () => {
  const session = await startFind('f(a) fa f(a)', { text: '', isRegex: true });
  session.actions.dispatchTransaction(session.fileId, { selection: { anchor: 0, head: 4 } });

  session.find.openFind();
  await session.waitForSearch();

  expect(session.listMatchOffsets()).toEqual([0, 8]);
});

test('opens with the selected text as its query', async () => {
  const { actions, fileId, find, store } = await startFind('let count', { text: '' });
  actions.dispatchTransaction(fileId, { selection: { anchor: 4, head: 9 } });

  find.openFind();

  expect(store.getState().query.text).toBe('count');
});
