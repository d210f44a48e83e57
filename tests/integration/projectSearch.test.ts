import { listProjectPaths } from '@/api/ripgrep/listProjectPaths';
import { createPathRanker } from '@/lib/search/pathRanker';
import type { SearchQuery } from '@/lib/search/SearchQuery';
import { createProjectSearchStore } from '@/stores/search/projectSearchStore';
import { createFakeServices } from '@dev/fake/createFakeServices';
import {
  type EditingSession,
  type ProjectFiles,
  startEditing,
} from '@tests/support/editingSession';
import { createTestHostServices } from '@tests/support/testServices';
import { waitUntil } from '@tests/support/waitUntil';

async function runSearch(session: EditingSession, query: Partial<SearchQuery>) {
  const store = createProjectSearchStore(session.stores);
  store.getState().updateQuery(query);
  await waitUntil(() => !store.getState().isSearching);
  const { result, errorMessage } = store.getState();
  const locations = result?.files.flatMap(({ path, lines }) =>
    lines.map(({ line, column }) => `${path}:${line}:${column}`),
  );
  return { result, errorMessage, locations };
}

describe.each([
  ['ripgrep', createTestHostServices],
  ['the fake', createFakeServices],
])('project search on %s', (_backendName, createServices) => {
  const startProject = async (files: ProjectFiles) =>
    startEditing(files, { services: await createServices() });

  test.each<[Partial<SearchQuery>, number[]]>([
    [{ text: 'item' }, [0, 1, 2]],
    [{ text: 'Item', isCaseSensitive: true }, [0]],
    [{ text: 'item', isWholeWord: true }, [0, 1]],
    [{ text: 'item(' }, [1]],
    [{ text: '-> it' }, [2]],
    [{ text: 'item[s]$', isRegex: true }, [2]],
    [{ text: 'absent' }, []],
  ])('finds %j', async (query, expectedLines) => {
    const session = await startProject({ 'a.rs': 'Item\r\nitem()\r\n-> items\r\n' });

    const { result } = await runSearch(session, query);

    expect(result?.files.flatMap(({ lines }) => lines.map(({ line }) => line))).toEqual(
      expectedLines,
    );
  });

  test('gives editor columns after a BOM and an emoji', async () => {
    const session = await startProject({ 'a.rs': '\uFEFF🦀é needle' });

    expect((await runSearch(session, { text: 'needle' })).locations).toEqual(['a.rs:0:4']);
  });

  test('covers dotfiles and special characters, but not .git or build output', async () => {
    const paths = [
      '-a [1] #é.rs',
      '.cargo/config.toml',
      'src/target/mod.rs',
      '.git/x',
      'fuzz/target/CACHEDIR.TAG',
    ];
    const session = await startProject(Object.fromEntries(paths.map((path) => [path, 'needle'])));

    const { result } = await runSearch(session, { text: 'needle' });

    expect(result?.files.map(({ path }) => path)).toEqual(paths.slice(0, 3));
  });

  test('searches unsaved text in place of the saved file', async () => {
    const session = await startProject({ 'a.rs': 'needle', 'b.rs': 'needle' });
    session.typeText(session.fileId, '\n\n', 0);

    expect((await runSearch(session, { text: 'needle' })).locations).toEqual([
      'a.rs:2:0',
      'b.rs:0:0',
    ]);
  });

  test('stops at 1,000 results and says so', async () => {
    const session = await startProject({ 'a.rs': 'needle\n'.repeat(5_000) });

    const { result } = await runSearch(session, { text: 'needle' });

    expect(result).toMatchObject({ resultCount: 1_000, isTruncated: true });
  });

  test('reports an invalid regex', async () => {
    const session = await startProject({ 'a.rs': '' });

    const { errorMessage } = await runSearch(session, { text: '(', isRegex: true });

    expect(errorMessage).toBe('Invalid regular expression');
  });

  test('Go to file ranks the closest name first', async () => {
    const paths = [
      'src/parser/expr.rs',
      'src/compare_server.rs',
      'src/parser.rs',
      'target/CACHEDIR.TAG',
      'target/debug/parser.rs',
    ];
    const { disk, stores } = await startProject(
      Object.fromEntries(paths.map((path) => [path, ''])),
    );

    const rankPaths = createPathRanker(await listProjectPaths(stores.system, disk.directory));

    expect(rankPaths('parser').map(({ path }) => path)).toEqual([
      'src/parser.rs',
      'src/parser/expr.rs',
      'src/compare_server.rs',
    ]);
  });
});

test('ripgrep skips ignored, binary and non-UTF-8 files', async () => {
  const files = {
    'a.rs': 'needle',
    '.gitignore': '*.log',
    'run.log': 'needle',
    'data.bin': 'needle\0',
    'latin1.txt': Buffer.from('needle caf\xe9', 'latin1'),
  };
  const session = await startEditing(files, { services: await createTestHostServices() });

  expect((await runSearch(session, { text: 'needle' })).locations).toEqual(['a.rs:0:0']);
});

test('an unreadable file, for which ripgrep exits with 2, does not fail the search', async () => {
  const services = createFakeServices();
  services.process.programs.set('rg', () => 2);
  const session = await startEditing({ 'a.rs': '' }, { services });

  expect((await runSearch(session, { text: 'needle' })).locations).toEqual([]);
});

test('an unsaved file with a backslash in its name is listed once', async () => {
  const services = await createTestHostServices();
  const session = await startEditing({ 'a\\b.rs': 'needle' }, { services });
  session.typeText(session.fileId, ' ', 0);

  expect((await runSearch(session, { text: 'needle' })).locations).toEqual(['a\\b.rs:0:1']);
});
