import { parseCompilerDiagnostic } from './compilerDiagnostics';

function createSpan(column: number, fields: object = {}) {
  return { file_name: 'src/main.rs', line_start: 1, column_start: column, ...fields };
}

function parseMessage(fields: object) {
  const message = { level: 'error', message: 'failed', spans: [createSpan(1)], ...fields };
  return parseCompilerDiagnostic(JSON.stringify({ reason: 'compiler-message', message }), '/demo');
}

function parseSuggestions(replacementsByColumn: [number, string][]) {
  const spans = replacementsByColumn.map(([column, text]) =>
    createSpan(column, { suggested_replacement: text }),
  );
  return parseMessage({ children: [{ message: 'try this', spans }] })?.suggestions;
}

test('makes one fix of replacements at different positions', () => {
  expect(
    parseSuggestions([
      [1, 'Some('],
      [5, ')'],
    ]),
  ).toMatchObject([
    {
      title: 'Try this',
      spans: [{ suggested_replacement: 'Some(' }, { suggested_replacement: ')' }],
    },
  ]);
});

test('makes a fix of each replacement at the same position', () => {
  expect(
    parseSuggestions([
      [1, 'use a;\n'],
      [1, 'use b;\n'],
    ]),
  ).toMatchObject([{ title: 'Try this: `use a;`' }, { title: 'Try this: `use b;`' }]);
});

test('separates alternatives that have several parts each', () => {
  expect(
    parseSuggestions([
      [1, 'Ok('],
      [5, ')'],
      [1, 'Err('],
      [5, ')'],
    ])?.map(({ spans }) => spans.map((span) => span.suggested_replacement).join('')),
  ).toEqual(['Ok()', 'Err()']);
});

test('offers no fix when the parts of alternatives are ambiguous', () => {
  expect(
    parseSuggestions([
      [1, 'Ok('],
      [5, ')'],
      [1, '&'],
    ]),
  ).toEqual([]);
});

test('puts an error in a dependency on the manifest', () => {
  const spans = [createSpan(1, { file_name: '/registry/itoa/src/lib.rs' })];

  expect(parseMessage({ spans })?.fileUri).toBe('file:///demo/Cargo.toml');
});

test('ignores a note that has no position', () => {
  expect(parseMessage({ level: 'failure-note', spans: [] })).toBeNull();
});

test('ignores what a procedural macro prints', () => {
  expect(parseCompilerDiagnostic('{"reason":"compiler-message" oops', '/demo')).toBeNull();
});
