import type { EditorState } from '@codemirror/state';
import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { countGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme';

import { parseMarkedText } from '@tests/support/markedText';
import { renderRows } from '@tests/support/renderRows';
import {
  applyRandomEdit,
  createDocumentArbitrary,
  createEditsArbitrary,
} from '@tests/support/textArbitraries';

import { addFolds, findFolds, isOffsetHidden, removeFolds } from '../folding/folds';
import { findInlayHints, setInlayHints } from '../inlayHints';
import { getDisplayMap } from './DisplayMap';
import { getLayoutTree, type NodeLayout } from './layoutTree';
import { wrapLine, type WrapOptions } from './wrapLine';

const OPTIONS = { columnCount: 36, tabWidth: 4 };
const FRAGMENTS = ['a', 'word', ' ', '    ', '\t', '.', '漢', '🦀', '👨‍👩‍👧', '🇩🇪', 'e\u0301'];

const gridOptions = {
  columnCount: fc.integer({ min: 8, max: 30 }),
  tabWidth: fc.constantFrom(2, 4, 8),
};
const wrapOptions = fc.record({ ...gridOptions, hasNarrowIndentation: fc.boolean() });
const foldSeeds = fc.array(fc.tuple(fc.nat(), fc.constantFrom(1, 3, 80)));
const hintSeeds = fc.array(
  fc.record({
    lineSeed: fc.nat(),
    offsetSeed: fc.nat(),
    label: fc.constantFrom(': u8', ' impl Iterator<Item = 漢>', 'name: '),
    kind: fc.constantFrom('type' as const, 'parameter' as const),
  }),
  { maxLength: 40, size: 'max' },
);
type Generated<Type> = Type extends fc.Arbitrary<infer Value> ? Value : never;

function listBoundaries({ doc }: EditorState, lineSeed: number) {
  const line = doc.line((lineSeed % doc.lines) + 1);
  return Array.from(graphemeSegments(`${line.text}\n`), ({ index }) => line.from + index);
}

function foldLines(state: EditorState, seeds: [number, number][]) {
  const { doc } = state;
  const folds = seeds.map(([lineSeed, lineCount]) => {
    const header = doc.line((lineSeed % doc.lines) + 1);
    const { to } = doc.line(Math.min(doc.lines, header.number + lineCount));
    return { from: header.to, to, placeholder: '...' };
  });
  const nonEmptyFolds = folds.filter(({ from, to }) => from < to);
  return state.update(addFolds(state, nonEmptyFolds)).state;
}

function addHints(state: EditorState, seeds: Generated<typeof hintSeeds>) {
  const hints = seeds.map(({ lineSeed, offsetSeed, ...hint }) => {
    const offsets = listBoundaries(state, lineSeed);
    return { ...hint, offset: offsets[offsetSeed % offsets.length]! };
  });
  return state.update(setInlayHints(hints)).state;
}

const states = fc
  .tuple(createDocumentArbitrary(FRAGMENTS), foldSeeds, hintSeeds)
  .map(([text, folds, hints]) => addHints(foldLines(parseMarkedText(text), folds), hints));

/** Lays out every line from the top, with no tree and no cache. */
function renderNaively(state: EditorState, options: WrapOptions) {
  const folds = findFolds(state, { from: 0, to: state.doc.length });
  return range(1, state.doc.lines + 1).flatMap((lineNumber) => {
    const line = state.doc.line(lineNumber);
    if (folds.some(({ from, to }) => from < line.from && line.to <= to)) return [];
    const inlays = [
      ...sortBy(findInlayHints(state, line), ['offset', 'kind']),
      ...(folds.some(({ from }) => from === line.to) ? [{ offset: line.to, label: '...' }] : []),
    ];
    let { text } = line;
    const phrases = inlays.map(({ offset, label }) => {
      const index = text.length - (line.to - offset);
      text = text.slice(0, index) + label + text.slice(index);
      return { from: index + label.search(/[^: ]/), to: index + label.length };
    });
    return wrapLine(text, options, phrases).map(
      ({ from, to, startColumn }) => ' '.repeat(startColumn) + text.slice(from, to),
    );
  });
}

function expectNaiveRows(state: EditorState, options: WrapOptions) {
  expect(renderRows(state, options).join('\n')).toBe(renderNaively(state, options).join('\n'));
}

describe('the rows equal those of a naive layout', () => {
  const options = fc.record(gridOptions);

  test('after any edits', () => {
    fc.assert(
      fc.property(states, options, createEditsArbitrary(FRAGMENTS), (start, options, edits) => {
        let state = start;
        for (const edit of edits) {
          getDisplayMap(state, options);
          state = applyRandomEdit(state, edit);
        }
        expectNaiveRows(state, options);
      }),
    );
  });

  test('after folding and unfolding', () => {
    fc.assert(
      fc.property(states, options, foldSeeds, (state, options, folds) => {
        getDisplayMap(state, options);
        const firstHalf = { from: 0, to: Math.floor(state.doc.length / 2) };
        expectNaiveRows(foldLines(state.update(removeFolds(firstHalf)).state, folds), options);
      }),
    );
  });

  test('after the hints are replaced', () => {
    fc.assert(
      fc.property(states, options, hintSeeds, (state, options, hints) => {
        getDisplayMap(state, options);
        expectNaiveRows(addHints(state, hints), options);
      }),
    );
  });
});

test('every visible grapheme boundary survives the round trip through its position', () => {
  fc.assert(
    fc.property(
      states,
      wrapOptions,
      fc.nat(),
      fc.constantFrom(-1, 1),
      (state, options, seed, assoc) => {
        const map = getDisplayMap(state, options);
        const offsets = listBoundaries(state, seed).filter(
          (offset) => !isOffsetHidden(state, offset),
        );
        const positions = offsets.map((offset) => map.getCursorPosition(offset, assoc));
        expect(positions.map((position) => map.getCursorAt(position).head)).toEqual(offsets);
      },
    ),
  );
});

test('a cursor placed in any row with two graphemes of code stays in that row', () => {
  fc.assert(
    fc.property(states, wrapOptions, fc.nat(40), (state, options, column) => {
      const map = getDisplayMap(state, options);
      const rows = range(Math.min(map.rowCount, 100)).filter((row) => {
        const { from, to } = map.getRow(row);
        return countGraphemes(state.sliceDoc(from, to)) >= 2;
      });
      const cursors = rows.map((row) => map.getCursorAt({ row, column }));
      expect(cursors.map(({ head, assoc }) => map.getCursorPosition(head, assoc).row)).toEqual(
        rows,
      );
    }),
  );
});

test('a position below the text is the end of the last visible line', () => {
  const state = foldLines(parseMarkedText('ab\ncd\nef'), [[1, 1]]);

  expect(getDisplayMap(state, OPTIONS).getCursorAt({ row: 5, column: 0 }).head).toBe(5);
});

test("a hidden offset is in the row of its fold's header", () => {
  const state = foldLines(parseMarkedText('a\n'.repeat(500)), [[2, 400]]);

  expect(getDisplayMap(state, OPTIONS).getCursorPosition(600).row).toBe(2);
});

test('a range leaves out the hints at its ends', () => {
  const { state } = parseMarkedText('f(x)').update(
    setInlayHints([
      { offset: 2, label: 'name: ', kind: 'parameter' },
      { offset: 3, label: ': u8', kind: 'type' },
    ]),
  );

  expect(getDisplayMap(state, OPTIONS).getRangePositions({ from: 2, to: 3 })).toEqual({
    start: { row: 0, column: 8 },
    end: { row: 0, column: 9 },
  });
});

test('narrow indentation keeps nine levels apart within half a row', () => {
  const text = range(10).map((level) => `${'    '.repeat(level)}a`);
  const rows = renderRows(parseMarkedText(text.join('\n')), {
    ...OPTIONS,
    hasNarrowIndentation: true,
  });

  expect(rows.map((row) => row.indexOf('a'))).toEqual([0, 4, 6, 8, 10, 12, 13, 14, 15, 16]);
});

test('a keystroke among 5,000 folds lays out one leaf', () => {
  const listLeaves = (layout: NodeLayout): NodeLayout[] =>
    layout.children.length === 0 ? [layout] : layout.children.flatMap(listLeaves);
  const state = foldLines(
    parseMarkedText('fn f() {\n    a();\n}\n\n'.repeat(5_000)),
    range(5_000).map((index) => [index * 4, 2]),
  );
  const oldLeaves = new Set(listLeaves(getLayoutTree(state, OPTIONS)));

  const edit = state.update({ changes: { from: state.doc.line(10_001).from + 3, insert: 'x' } });

  const newLeaves = listLeaves(getLayoutTree(edit.state, OPTIONS));
  expect(newLeaves.filter((leaf) => !oldLeaves.has(leaf))).toHaveLength(1);
});
