import { range } from 'es-toolkit';

import { readBookPage, readContents } from '@/api/learn/readBooks';
import type { System } from '@/api/System';
import type { BookId } from '@/lib/learn/books';
import { parseListing } from '@/lib/learn/Listing';
import { listBlocks } from '@/lib/markdown/tokens';
import { createExample } from '@/lib/practice/Example';
import { listCrateNames } from '@/lib/practice/listCrateNames';

import { NOT_FETCHED_MESSAGE } from '../support/loopbackRegistry';
import { startPractice } from '../support/practice';
import { createSandboxServices } from '../support/sandbox/createSandboxServices';
import { INSTALL_TIMEOUT_MS, installLocalToolchain } from '../support/sandbox/localMachine';

const SWEEP_TIMEOUT_MS = 2 * 60 * 60_000;

/** The pages with listings that need a download, and the crate that they need. */
const CRATES_BY_PAGE: Record<string, Record<string, string>> = {
  book: {
    'ch02-00-guessing-game-tutorial': 'rand',
    'ch07-04-bringing-paths-into-scope-with-the-use-keyword': 'rand',
    'ch09-03-to-panic-or-not-to-panic': 'rand',
    'ch17-01-futures-and-syntax': 'trpl',
    'ch17-02-concurrency-with-async': 'trpl',
    'ch17-03-more-futures': 'trpl',
    'ch17-04-streams': 'trpl',
    'ch17-05-traits-for-async': 'trpl',
    'ch17-06-futures-tasks-threads': 'trpl',
    'ch20-03-advanced-types': 'rand',
  },
  'rust-by-example': { 'scope/lifetime/static_lifetime': 'rand' },
};

beforeAll(installLocalToolchain, INSTALL_TIMEOUT_MS);

async function listExamples(system: System, bookId: BookId, path: string) {
  const { page } = (await readBookPage(system, bookId, path))!;
  return listBlocks(range(page.blockTypes.length).flatMap((index) => page.getBlock(index) ?? []))
    .flatMap((block) => (block.type === 'code' ? (parseListing(block) ?? []) : []))
    .flatMap((listing) => createExample(listing, bookId) ?? []);
}

test.each(['book', 'rust-by-example'] as const)(
  'every runnable listing of %s gives its marked result offline',
  async (bookId) => {
    const { runExample, services, stores, system } = await startPractice(
      await createSandboxServices(),
    );
    services.device.state.isOnline = false;
    stores.examples.subscribe(({ runs }) => runs.at(-1)?.input?.endInput());
    const cratesByPage: Record<string, string> = {};
    const mismatches = [];
    let matchCount = 0;

    for (const { path } of await readContents(system, bookId)) {
      for (const example of await listExamples(system, bookId, path)) {
        // An unmarked listing can loop forever.
        const subcommand = example.expectedResult === null ? 'build' : example.subcommand;
        const { result, failure, text } = await runExample({ ...example, subcommand });
        if (failure === NOT_FETCHED_MESSAGE)
          cratesByPage[path] = listCrateNames(example.source).join();
        else if (result === example.expectedResult) matchCount++;
        else if (example.expectedResult !== null)
          mismatches.push({ path, ...example, result, text });
      }
    }

    expect(mismatches).toEqual([]);
    expect(cratesByPage).toEqual(CRATES_BY_PAGE[bookId]);
    expect(matchCount).toBeGreaterThan(150);
  },
  SWEEP_TIMEOUT_MS,
);

test.each([
  ['book', 'ch02-00-guessing-game-tutorial'],
  ['book', 'ch17-02-concurrency-with-async'],
  ['rust-by-example', 'scope/lifetime/static_lifetime'],
] as const)(
  'the last listing with a crate in %s/%s compiles once it is downloaded',
  async (bookId, path) => {
    const { runExample, system } = await startPractice(await createSandboxServices());
    const examples = await listExamples(system, bookId, path);
    const example = examples.findLast(({ source }) => listCrateNames(source).length > 0)!;

    expect(await runExample({ ...example, subcommand: 'build' })).toMatchObject({
      result: 'success',
    });
  },
  SWEEP_TIMEOUT_MS,
);
