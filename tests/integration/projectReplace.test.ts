import { spawnSync } from 'node:child_process';

import fc from 'fast-check';

import type { SearchQuery } from '@/lib/search/SearchQuery';
import { createProjectSearchStore } from '@/stores/search/projectSearchStore';
import { type ProjectFiles, startEditing } from '@tests/support/editingSession';
import { createTestHostServices } from '@tests/support/testServices';
import { createTextArbitrary } from '@tests/support/textArbitraries';
import { waitUntil } from '@tests/support/waitUntil';

async function startProject(files: ProjectFiles) {
  const session = await startEditing(files, { services: await createTestHostServices() });
  const store = createProjectSearchStore(session.stores);
  const search = store.getState();
  return {
    session,
    search,
    readText: async (path: string) =>
      session.getFile(await session.openFile(path)).content.toString(),
    previewReplacement: async (query: Partial<SearchQuery>, replacement: string) => {
      search.updateQuery(query);
      search.setReplacement(replacement);
      search.refreshResult();
      await waitUntil(() => !store.getState().isSearching);
    },
  };
}

function replaceWithRipgrep(input: string, query: SearchQuery, replacement: string): string {
  const args = [
    '--no-config',
    '--passthru',
    query.isCaseSensitive ? '--case-sensitive' : '--ignore-case',
    ...(query.isRegex ? [] : ['--fixed-strings']),
    ...(query.isWholeWord ? ['--word-regexp'] : []),
    ...['--replace', replacement, '--regexp', query.text, '-'],
  ];
  return spawnSync('rg', args, { input, encoding: 'utf8' }).stdout;
}

test('gives the text of rg --replace', async () => {
  const { session, search, previewReplacement, readText } = await startProject({ 'a.rs': '' });
  const cases = [
    { text: 'qé', isRegex: false, replacement: '🦀' },
    { text: 'q.', isRegex: false, replacement: '' },
    { text: 'q+', isRegex: true, replacement: 'z' },
    { text: '(q)(é|z)?', isRegex: true, replacement: '${2}-$1$$' },
    { text: '(?P<name>qz*)', isRegex: true, replacement: '<${name}$0>' },
  ];
  await fc.assert(
    fc.asyncProperty(
      createTextArbitrary(['q', 'Q', 'z', 'é', 'É', '🦀', '.', ' ', '\n'], 40),
      fc.constantFrom(...cases),
      fc.record({ isCaseSensitive: fc.boolean(), isWholeWord: fc.boolean() }),
      async (lines, { replacement, ...pattern }, options) => {
        const [text, query] = [`${lines}\n`, { ...pattern, ...options }];
        const to = session.getFile(session.fileId).content.length;
        session.actions.dispatchTransaction(session.fileId, {
          changes: { from: 0, to, insert: text },
        });
        await previewReplacement(query, replacement);

        await search.replaceAllMatches();

        expect(await readText('a.rs')).toBe(replaceWithRipgrep(text, query, replacement));
      },
    ),
    { numRuns: 60 },
  );
});

test('replaces all of a whole word at the start of a later line', async () => {
  const project = await startProject({ 'a.rs': 'qqq\nqq q\n' });
  await project.previewReplacement({ text: 'q+', isRegex: true, isWholeWord: true }, 'z');

  await project.search.replaceAllMatches();

  expect(await project.readText('a.rs')).toBe('z\nz z\n');
});

test('covers unsaved text and a closed file with a BOM and CRLF', async () => {
  const project = await startProject({ 'a.rs': 'old', 'b.rs': '\uFEFFold\r\né old\r\n' });
  project.session.typeText(project.session.fileId, 'old\n', 0);
  await project.previewReplacement({ text: 'old' }, 'new');

  await project.search.replaceAllMatches();

  expect(await project.readText('a.rs')).toBe('new\nnew');
  expect(await project.readText('b.rs')).toBe('new\né new\n');
});

test('one Undo restores every file', async () => {
  const { session, ...project } = await startProject({ 'a.rs': 'old', 'b.rs': 'old old' });
  await project.previewReplacement({ text: 'old' }, 'new');
  await project.search.replaceAllMatches();

  session.actions.undoEdit(session.fileId);

  await waitUntil(() => session.getFile(session.fileId).redoStack.length === 1);
  expect([await project.readText('a.rs'), await project.readText('b.rs')]).toEqual([
    'old',
    'old old',
  ]);
});

test('skips an excluded file', async () => {
  const project = await startProject({ 'a.rs': 'old', 'b.rs': 'old' });
  await project.previewReplacement({ text: 'old' }, 'new');
  project.search.toggleExclusion('b.rs');

  await project.search.replaceAllMatches();

  expect([await project.readText('a.rs'), await project.readText('b.rs')]).toEqual(['new', 'old']);
});

test('changes nothing when a line has changed since the preview', async () => {
  const { session, ...project } = await startProject({ 'a.rs': 'old', 'b.rs': 'old' });
  await project.previewReplacement({ text: 'old' }, 'new');
  session.typeText(session.fileId, 'b', 0);

  await project.search.replaceAllMatches();

  expect(session.getToast()).toMatch(/a\.rs changed in the meantime/);
  expect(await project.readText('b.rs')).toBe('old');
});

test('refuses groups in a pattern that only ripgrep understands', async () => {
  const project = await startProject({ 'a.rs': 'old' });
  await project.previewReplacement({ text: '(?x) (o) ld', isRegex: true }, '$1');

  await project.search.replaceAllMatches();

  expect(project.session.getToast()).toMatch(/cannot be used with this pattern/);
});
