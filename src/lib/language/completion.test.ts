import { EditorState } from '@codemirror/state';

import {
  type Completion,
  getCompletionPrefix,
  insertCompletion,
  rankCompletions,
} from './completion';
import { selectNextTabStop } from './tabStops';

function createState(text: string) {
  return EditorState.create({ doc: text, selection: { anchor: text.length } });
}

function createCompletion(name: string, fields: Partial<Completion> = {}): Completion {
  return {
    label: name,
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
  return state.update(insertCompletion(state, createCompletion(template), 4)).state;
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

  test('keeps the relevance order of the server among prefix matches', () => {
    const completions = [createCompletion('clone'), createCompletion('count', { sortText: '1' })];

    expect(rankCompletions(completions, 'c')[0]?.label).toBe('count');
  });
});

describe('insertCompletion', () => {
  test('indents with tabs in a file that uses them', () => {
    expect(insertTemplate('\tlo', 'loop {\n    $0\n}').doc.toString()).toBe('\tloop {\n\t\t\n\t}');
  });

  test('leaves Tab its usual meaning after plain text', () => {
    expect(selectNextTabStop(insertTemplate(' co', 'count'))).toBeNull();
  });

  test('forgets the tab stops when the cursor leaves the current one', () => {
    const state = insertTemplate(' a', 'add(${1:left}, ${2:right})');

    expect(selectNextTabStop(state.update({ selection: { anchor: 0 } }).state)).toBeNull();
  });
});
