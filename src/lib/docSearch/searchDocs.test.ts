import { sum } from 'es-toolkit';
import fc from 'fast-check';

import { createApiDocument } from './apiDocument';
import { buildSearchIndex, type SearchDocument } from './buildSearchIndex';
import { MAX_RESULT_COUNT, searchDocs } from './searchDocs';
import { decodeSearchIndex, encodeSearchIndex } from './SearchIndex';

function createWordArbitrary(minLength: number) {
  return fc.string({ unit: fc.constantFrom('b', 'c', '_', 'é'), minLength, maxLength: 3 });
}

/** The weights are fifteenths, which the index stores exactly. */
function createDocumentsArbitrary(wordArbitrary: fc.Arbitrary<string>, maxLength: number) {
  const weightArbitrary = fc.integer({ min: 1, max: 15 }).map((count) => count / 15);
  const termsArbitrary = fc.array(fc.tuple(wordArbitrary, weightArbitrary), {
    maxLength: 40,
    size: 'max',
  });
  return fc
    .array(termsArbitrary, { maxLength, size: 'max' })
    .map((termLists) => termLists.map((terms, index) => createDocument(String(index), terms)));
}

function createDocument(title: string, terms: [string, number][]): SearchDocument {
  return { entry: { address: title, title, context: '', kind: '' }, weightsByTerm: new Map(terms) };
}

async function findTitles(documents: SearchDocument[], query: string) {
  const index = decodeSearchIndex(encodeSearchIndex(await buildSearchIndex(documents)));
  return searchDocs([index], query).map(({ title }) => title);
}

test('finds exactly the entries in which every word starts a term', async () => {
  const wordArbitrary = createWordArbitrary(1);
  await fc.assert(
    fc.asyncProperty(
      createDocumentsArbitrary(wordArbitrary, MAX_RESULT_COUNT),
      fc.array(wordArbitrary, { minLength: 1, maxLength: 3 }),
      async (documents, words) => {
        const expectedTitles = documents
          .filter(({ weightsByTerm }) =>
            words.every((word) => [...weightsByTerm.keys()].some((term) => term.startsWith(word))),
          )
          .map(({ entry }) => entry.title);

        const titles = await findTitles(documents, words.join(' '));

        expect(titles.sort()).toEqual(expectedTitles.sort());
      },
    ),
  );
});

test('returns the entries with the highest sums of weights, in that order', async () => {
  const wordArbitrary = createWordArbitrary(3);
  await fc.assert(
    fc.asyncProperty(
      createDocumentsArbitrary(wordArbitrary, 200),
      fc.array(wordArbitrary, { minLength: 1, maxLength: 2 }),
      async (documents, words) => {
        const getScore = ({ weightsByTerm }: SearchDocument) =>
          Math.round(15 * sum(words.map((word) => weightsByTerm.get(word) ?? NaN)));
        const expectedScores = documents
          .map(getScore)
          .filter(Number.isFinite)
          .sort((left, right) => right - left);

        const titles = await findTitles(documents, words.join(' '));

        const scores = titles.map((title) => getScore(documents[Number(title)]!));
        expect(scores).toEqual(expectedScores.slice(0, MAX_RESULT_COUNT));
      },
    ),
    { numRuns: 40 },
  );
});

test('returns the fields of an entry unchanged, wherever the file starts in its buffer', async () => {
  const fieldArbitrary = fc.string({ unit: 'grapheme' });
  const entryArbitrary = fc.record({
    address: fieldArbitrary,
    title: fieldArbitrary,
    context: fieldArbitrary,
    kind: fieldArbitrary,
  });
  await fc.assert(
    fc.asyncProperty(entryArbitrary, fc.nat(4), async (entry, offset) => {
      const index = await buildSearchIndex([{ entry, weightsByTerm: new Map([['x', 1]]) }]);
      const bytes = Uint8Array.from([...new Uint8Array(offset), ...encodeSearchIndex(index)]);

      expect(searchDocs([decodeSearchIndex(bytes.subarray(offset))], 'x')).toEqual([entry]);
    }),
  );
});

test('finds the best of more matches than it examines', async () => {
  const documents = Array.from({ length: 5_000 }, (_, index) =>
    createDocument(String(index), [['common', index === 4_321 ? 0.9 : 0.5]]),
  );

  expect((await findTitles(documents, 'com'))[0]).toBe('4321');
});

test('merges the results of several indexes by score', async () => {
  const indexes = await Promise.all([
    buildSearchIndex([createDocument('low', [['x', 0.2]]), createDocument('high', [['x', 0.9]])]),
    buildSearchIndex([createDocument('middle', [['x', 0.5]])]),
  ]);

  expect(searchDocs(indexes, 'x').map(({ title }) => title)).toEqual(['high', 'middle', 'low']);
});

test.each([
  ['queue', 'Queue'],
  ['push', 'Queue::push'],
  ['queue push', 'Queue::push'],
  ['push queue', 'Queue::push'],
  ['JobQueue::push()', 'JobQueue::push'],
  ['job queue', 'JobQueue'],
  ['push back', 'Queue::push_back'],
  ['demo::jobs::JobQ', 'JobQueue'],
  ['what the queue', 'Queue'],
  ['::', undefined],
])('finds for "%s" first %s', async (query, expectedTitle) => {
  const documents = [
    createApiDocument('demo/jobs/struct.JobQueue', 'method.push', 0.9),
    createApiDocument('demo/jobs/struct.JobQueue', '', 1),
    createApiDocument('demo/struct.Queue', 'method.push_back', 1),
    createApiDocument('demo/struct.Queue', 'method.push', 1),
    createApiDocument('demo/struct.Queue', '', 1),
  ];

  expect((await findTitles(documents, query))[0]).toBe(expectedTitle);
});
