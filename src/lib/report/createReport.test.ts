import fc from 'fast-check';

import { rustcDiagnosticSchema } from '@/lib/cargo/rustcDiagnostic';
import { createDocument } from '@/lib/documents/textFormat';
import { listExcerpts } from '@/lib/model/compilerReport';

import { createReport } from './createReport';
import { getHunkRows } from './hunkRows';
import { locateLabels } from './locateLabels';
import { listLabels } from './reportLabels';
import { splitMarkedLine } from './splitMarkedLine';

/** A span over the first `name` in `lineText`. */
function createSpan(lineNumber: number, lineText: string, name: string, fields: object = {}) {
  const column = Array.from(lineText.slice(0, lineText.indexOf(name))).length + 1;
  return {
    file_name: 'src/main.rs',
    line_start: lineNumber,
    column_start: column,
    column_end: column + name.length,
    text: [{ text: lineText }],
    ...fields,
  };
}

function parseReport(spans: object[], children: object[] = []) {
  return createReport(
    rustcDiagnosticSchema.parse({ level: 'error', message: '', spans, children }),
  );
}

test('numbers the labels in text order, and continues in the notes', () => {
  const createLabel = (lineNumber: number, label: string) =>
    createSpan(lineNumber, 'a', 'a', { label });

  const report = parseReport(
    [createLabel(10, 'used'), createLabel(9, 'moved')],
    [{ message: '', spans: [createLabel(1, 'declared')] }],
  )!;

  expect(listLabels(listExcerpts(report)).map(({ number, text }) => `${number} ${text}`)).toEqual([
    '1 moved',
    '2 used',
    '3 declared',
  ]);
});

test('omits the notes that point to the file of a long type name', () => {
  const messages = [
    'this is a note',
    "the full name for the type has been written to '/hello/target/hello.long-type-1.txt'",
    'consider using `--verbose` to print the full type name to the console',
  ];

  const report = parseReport(
    [],
    messages.map((message) => ({ message, spans: [] })),
  )!;

  expect(report.notes.map(({ message }) => message)).toEqual(['this is a note']);
});

test.each([
  ['an indented line', '\t    drop(name);'],
  ['a line with an emoji', 'f("🦀", name);'],
  ['a very long line', `${'a + '.repeat(2_000)}name${' + b'.repeat(2_000)}`],
])('marks the right text in %s', (_description, lineText) => {
  const { text, marks } = parseReport([createSpan(1, lineText, 'name')])!.excerpts[0]!;

  expect(text.slice(marks[0]!.from, marks[0]!.to)).toBe('name');
});

test.each([
  ['/rust/library/core/src/macros.rs', ['wrong']],
  ['src/macros.rs', ['wrong', 'in this macro invocation']],
])('shows the call of a macro from %s', (path, expectedLabels) => {
  const expansion = { span: createSpan(7, 'call!();', 'call') };
  const span = createSpan(1, 'body', 'body', { file_name: path, label: 'wrong', expansion });

  const { excerpts } = parseReport([span])!;

  expect(excerpts.at(-1)?.text).toBe('call!();');
  expect(listLabels(excerpts).map(({ text }) => text)).toEqual(expectedLabels);
});

test('makes no report of a message that is too large to show', () => {
  expect(parseReport([], [{ message: 'a'.repeat(1_000_000), spans: [] }])).toBeUndefined();
});

test.each([
  ['  drop(name);', [{ number: 1, from: 7, to: 11 }]],
  ['\n  drop(name);', []],
])('puts a number in the code only where its line still is: %j', (text, expectedLabels) => {
  const report = parseReport([createSpan(1, '  drop(name);', 'name', { label: 'moved' })])!;
  const file = { path: '/demo/src/main.rs', content: createDocument(text) };

  expect(locateLabels(report, '/demo', file)).toMatchObject(expectedLabels);
});

test('a diff marks the words that a fix adds', () => {
  const hunk = { path: '', line: 2, oldText: '    let x = 5;', newText: '    let mut x = 5;' };

  expect(getHunkRows(hunk)).toEqual([
    { kind: 'removed', line: 2, text: 'let x = 5;', changedRanges: [] },
    { kind: 'added', line: 2, text: 'let mut x = 5;', changedRanges: [{ from: 4, to: 8 }] },
  ]);
});

test.each([
  ['drop(name);', 'drop(name.clone());'],
  ['names.first();', 'names.first().clone();'],
])('a diff from %j to %j marks the added call whole', (oldText, newText) => {
  const { changedRanges } = getHunkRows({ path: '', line: 0, oldText, newText })[1]!;

  expect(changedRanges.map(({ from, to }) => newText.slice(from, to))).toEqual(['.clone()']);
});

test('the segments of a line keep all of its text and each of its marks', () => {
  const text = 'let (a, b) = (&mut text, "two"); // Note.';
  const offsets = fc.nat(text.length);
  fc.assert(
    fc.property(fc.array(fc.record({ from: offsets, to: offsets })), (marks) => {
      const segments = splitMarkedLine(text, marks);

      expect(segments.map((segment) => segment.text).join('')).toBe(text);
      expect(segments.flatMap((segment) => segment.startingMarks)).toHaveLength(marks.length);
    }),
  );
});

describe('a span over several lines', () => {
  /** It starts on line 1, and ends before the last character of `lineTexts`. */
  function createLongSpan(lineTexts: string[]) {
    return {
      file_name: 'src/main.rs',
      line_start: 1,
      line_end: lineTexts.length,
      column_end: lineTexts.at(-1)!.length,
      text: lineTexts.map((text) => ({ text })),
    };
  }

  test('shows its later lines, marked up to its end', () => {
    const report = parseReport([createLongSpan(['scores', '    .iter()', '    .max();'])])!;

    expect(report.excerpts[0]!.continuation).toEqual([
      { line: 1, text: '.iter()', to: '.iter()'.length },
      { line: 2, text: '.max();', to: '.max()'.length },
    ]);
  });

  test('leaves out the middle when it is long', () => {
    const report = parseReport([createLongSpan(Array<string>(100).fill('f();'))])!;

    expect(report.excerpts[0]!.continuation!.map(({ line }) => line)).toEqual([1, 2, 3, 99]);
  });

  test('does not repeat a line that has a span of its own', () => {
    const report = parseReport([createLongSpan(['if a {', 'b', '};']), createSpan(2, 'b', 'b')])!;

    expect(report.excerpts[0]!.continuation).toBeUndefined();
  });
});
