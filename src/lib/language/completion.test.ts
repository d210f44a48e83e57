import type { EditorState } from '@codemirror/state';

import { insertTab } from '@/lib/editor/commands/lineCommands';
import { insertTypedText } from '@/lib/editor/commands/typing';
import { formatMarkedText, parseMarkedText } from '@tests/support/markedText';

import {
  type Completion,
  getCompletionPrefix,
  insertCompletion,
  rankCompletions,
} from './completion';
import { selectNextTabStop } from './tabStops';

function createState(text: string) {
  return parseMarkedText(`${text}$0`);
}

function createCompletion(name: string, fields: Partial<Completion> = {}): Completion {
  return {
    label: name,
    name,
    isFromTrait: false,
    isDiscouraged: false,
    kind: 'function',
    typeText: undefined,
    importPath: undefined,
    filterText: name,
    sortText: '5',
    range: { startLine: 0, startCol: 1, endLine: 0, endCol: 1 },
    template: name,
    additionalEdits: [],
    resolveDetails: () => Promise.resolve(null),
    ...fields,
  };
}

function insertTemplate(text: string, template: string) {
  const state = createState(text);
  return state.update(insertCompletion(state, createCompletion(template), 4).spec).state;
}

function typeKeys(startState: EditorState, keys: string) {
  let state = startState;
  for (const key of keys) {
    const spec =
      key === '\t'
        ? (selectNextTabStop(state) ?? insertTab(state, 4))
        : insertTypedText(state, key, 4);
    state = state.update(spec).state;
  }
  return state;
}

/** Types one letter, and completes it to `template`. */
function completeLetter(startState: EditorState, template: string) {
  const { from } = startState.selection.main;
  const state = typeKeys(startState, 'x');
  const range = { startLine: 0, startCol: from, endLine: 0, endCol: from };
  return state.update(insertCompletion(state, createCompletion(template, { range }), 4).spec).state;
}

describe('getCompletionPrefix', () => {
  test.each([
    ['s.co', 'co'],
    ['let größe', 'größe'],
    ['s.', ''],
    ['std::', ''],
    ['0..', undefined],
    ['x: ', undefined],
    ['= 12', undefined],
    ['= 2.', undefined],
    ['0..1_000.', undefined],
    ['2.po', 'po'],
    ['2.5.', ''],
    ['pair.0.', ''],
    ['x2.', ''],
  ])('after %j is %j', (text, expectedPrefix) => {
    expect(getCompletionPrefix(createState(text), false)?.text).toBe(expectedPrefix);
  });

  test('is empty after a space when the user asks for completions', () => {
    expect(getCompletionPrefix(createState('x: '), true)).toEqual({ from: 3, text: '' });
  });
});

describe('rankCompletions', () => {
  test('lists exact, prefix, other-case and fuzzy matches in that order', () => {
    const names = ['list_end', 'other', 'Length', 'length', 'len'];

    const ranked = rankCompletions(
      names.map((name) => createCompletion(name)),
      'len',
    );

    expect(ranked.map(({ label }) => label)).toEqual(['len', 'length', 'Length', 'list_end']);
  });

  test('treats a name with aliases as an exact match', () => {
    const vec = createCompletion('Vec<…>', { filterText: 'Veclistvector' });

    expect(rankCompletions([createCompletion('VecDeque'), vec], 'Vec')[0]).toBe(vec);
  });

  test('keeps the given order among prefix matches', () => {
    const completions = [createCompletion('count'), createCompletion('clone')];

    expect(rankCompletions(completions, 'c')[0]?.label).toBe('count');
  });
});

describe('insertCompletion', () => {
  test('indents with tabs in a file that uses them', () => {
    expect(insertTemplate('\tlo', 'loop {\n    $0\n}').doc.toString()).toBe('\tloop {\n\t\t\n\t}');
  });

  test('leaves Tab its default action after plain text', () => {
    expect(selectNextTabStop(insertTemplate(' co', 'count'))).toBeNull();
  });

  test('clears the tab stops when the cursor leaves the current one', () => {
    const state = insertTemplate(' a', 'add(${1:left}, ${2:right})');

    expect(selectNextTabStop(state.update({ selection: { anchor: 0 } }).state)).toBeNull();
  });
});

describe('a completion inside a tab stop', () => {
  const startCall = () => insertTemplate(' a', 'add(${1:left}, ${2:right})');

  test('keeps the later stops', () => {
    const state = typeKeys(completeLetter(startCall(), 'count'), '\t');

    expect(formatMarkedText(state)).toBe(' add(count, $1right$0)');
  });

  test('has its own stops visited first', () => {
    const state = typeKeys(completeLetter(startCall(), 'max(${1:a}, ${2:b})'), '1\t2\t\t');

    expect(formatMarkedText(state)).toBe(' add(max(1, 2), $1right$0)');
  });
});

test('undoing a completion drops its tab stops', () => {
  const state = insertTemplate(' a', 'add(${1:left}, ${2:right})');
  const changes = { from: 1, to: state.doc.length, insert: 'a' };

  expect(selectNextTabStop(state.update({ changes, selection: { anchor: 2 } }).state)).toBeNull();
});

describe('the closers of a completion', () => {
  test.each([
    ['are typed over', 'Vec<$0>', 'u8>', 'Vec<u8>$0'],
    ['are passed with Tab', 'Vec<$0>', 'u8\t', 'Vec<u8>$0'],
    ['do not close an inner list', 'Vec<$0>', 'Box<u8>>', 'Vec<Box<u8>>$0'],
    ['do not end an arrow', 'Box<$0>', 'fn() -> u8>', 'Box<fn() -> u8>$0'],
    ['include a quote', 'env!("$0")', 'HOME")', 'env!("HOME")$0'],
  ])('%s', (_description, template, keys, expectedText) => {
    expect(formatMarkedText(typeKeys(insertTemplate(' a', template), keys))).toBe(
      ` ${expectedText}`,
    );
  });

  test('nest', () => {
    const state = completeLetter(insertTemplate(' a', 'Vec<$0>'), 'Box<$0>');

    expect(formatMarkedText(typeKeys(state, 'u8>\t'))).toBe(' Vec<Box<u8>>$0');
  });
});
