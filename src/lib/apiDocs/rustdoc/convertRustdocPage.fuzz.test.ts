import { range } from 'es-toolkit';
import fc from 'fast-check';

import { UserError } from '@/lib/errors';
import { formatRustdocPage } from '@dev/fake/learn/rustdocPages';
import { createMutatedTextArbitrary, createTextArbitrary } from '@tests/support/textArbitraries';

import { findApiLocation, formatApiLocation, listViewNames } from '../apiLocation';
import { type ApiPageContent, LIST_NAMES } from '../ApiPage';
import { decodeApiPageFile, encodeApiPageFile } from '../apiPageFile';
import { formatApiAddress } from '../apiPaths';
import { highlightSignature } from '../highlightSignature';
import { convertRustdocPage } from './convertRustdocPage';

const PAGE_PATH = 'std/vec/struct.Vec';
const CLONE_LINK = '<a href="../clone/trait.Clone.html">Clone</a>';

const SAMPLE_HTML = formatRustdocPage(
  {
    path: PAGE_PATH,
    kind: 'struct',
    name: 'Vec',
    comment: 'A <a href="#method.push">list</a>.</p><h2 id="examples">Examples</h2><p>',
    source: 'alloc/vec.rs.html#2',
    methods: [
      { name: 'push', suffix: `(value: impl ${CLONE_LINK})`, comment: 'Adds.', example: 'f();' },
    ],
    derefMethods: [{ name: 'sort', suffix: '(&amp;mut self)', comment: 'Sorts.' }],
    implHeaders: [`impl&lt;T&gt; ${CLONE_LINK} for Vec&lt;T&gt;`],
  },
  [],
);

/** A doc comment can hold any HTML, and rustdoc copies it into the page. */
const HTML_FRAGMENTS = [
  ...['<div>', '</div>', '</section>', '<h2 id="__proto__">', '<dl class="item-table"><dt>'],
  ...['<a href="%">', '</a>', '<pre>', '<table><td>', '<!--', '<', '"', '&', '%', '\n', '🦀'],
];

const POSITION_FRAGMENTS = [
  ...['#', '?', '/', '0', '1.5', '-1', 'method.', 'push', 'examples', 'implementations'],
  ...['members', 'description', 'impl-Clone-for-', 'constructor', '__proto__', '\n'],
];

function convertPage(html: string) {
  const context = { pagePath: PAGE_PATH, resolvePath: formatApiAddress, isNoRun: () => false };
  return convertRustdocPage(html, context);
}

async function openPage(content: ApiPageContent) {
  return decodeApiPageFile(await encodeApiPageFile(content));
}

/** Skips the pages that are rejected with a message for the user. Any other error fails. */
function expectOfDamagedPages(expectContent: (content: ApiPageContent) => Promise<void> | void) {
  return fc.assert(
    fc.asyncProperty(createMutatedTextArbitrary(SAMPLE_HTML, HTML_FRAGMENTS), async (html) => {
      const content = await convertPage(html).catch((error: unknown) => {
        if (error instanceof UserError) return null;
        throw error;
      });
      fc.pre(content !== null);
      await expectContent(content);
    }),
    { numRuns: 300 },
  );
}

test('the stored file of a damaged page has all of its rows', async () => {
  await expectOfDamagedPages(async (content) => {
    const page = await openPage(content);

    for (const name of LIST_NAMES) {
      expect(range(page[name].rowCount).map(page[name].getRow)).toEqual(content[name]);
    }
  });
});

test('the highlighted signatures of a damaged page have exactly their code', async () => {
  await expectOfDamagedPages(({ item, detailsByAnchor }) => {
    for (const signature of [item, ...detailsByAnchor.values()].flatMap(
      (each) => each.signatures,
    )) {
      const spans = highlightSignature(signature).flatMap((segment) => segment.spans);
      expect(spans.map(({ text }) => text).join('')).toBe(signature.code);
    }
  });
});

describe('any position', () => {
  const positionArbitrary = createTextArbitrary(POSITION_FRAGMENTS, 5);

  test('leads to a view that the page has', async () => {
    const page = await openPage(await convertPage(SAMPLE_HTML));

    fc.assert(
      fc.property(positionArbitrary, (position) => {
        expect(listViewNames(page)).toContain(findApiLocation(page, position).viewName);
      }),
      { numRuns: 1_000 },
    );
  });

  test('keeps its member through the round trip of its location', async () => {
    const page = await openPage(await convertPage(SAMPLE_HTML));

    fc.assert(
      fc.property(positionArbitrary, (suffix) => {
        const location = findApiLocation(page, `#method.push${suffix}`);
        expect(findApiLocation(page, formatApiLocation(location)).detail).toEqual(location.detail);
      }),
      { numRuns: 1_000 },
    );
  });
});
