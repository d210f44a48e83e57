import { requestProjectSymbols } from '@/api/lsp/requests/structure';
import { findMarks } from '@/lib/editor/decorations';
import { type SharedLanguageSession, startSharedSession } from '@tests/support/languageSession';
import { waitUntil } from '@tests/support/waitUntil';

const LIBRARY = `pub trait Shape {
    /// Returns the area.
    fn area(&self) -> f64;
}
pub struct Circle { pub radius: f64 }
pub struct Square;
impl Shape for Circle { fn area(&self) -> f64 { self.radius } }
impl Shape for Square { fn area(&self) -> f64 { 1.0 } }
`;

let session: SharedLanguageSession;

beforeAll(async () => {
  session = await startSharedSession({ 'src/lib.rs': LIBRARY });
});

afterAll(() => session.endSession());

afterEach(() => session.tools.closePanel());

async function readDocumentation(markedText: string) {
  await session.setText(markedText);
  await session.tools.showDocumentation();
  const { declarations = [], markdown } = session.getPanel('documentation');
  return [...declarations, markdown].join('\n');
}

test.each([
  { kind: 'definition', code: 'c.$0area()', expected: 'for Circle { fn $0area' },
  { kind: 'declaration', code: 'c.$0area()', expected: '    fn $0area(&self) -> f64;' },
  { kind: 'typeDefinition', code: '$0c.area()', expected: 'pub struct $0Circle' },
  { kind: 'implementation', code: '$0Square.area()', expected: 'impl Shape for $0Square' },
] as const)('goes to the $kind', async ({ kind, code, expected }) => {
  await session.setText(`use demo::*; fn run(c: Circle) { /* 🦀 */ ${code}; }`);

  await session.tools.navigateToSymbol(kind);

  expect(session.getMarkedText()).toContain(expected);
});

test('lists several implementations', async () => {
  await session.setText('use demo::$0Shape;');

  await session.tools.navigateToSymbol('implementation');

  expect(session.getPanel('locations').locations).toMatchObject([{ line: 6 }, { line: 7 }]);
});

test('lists the references in all files', async () => {
  await session.setText('fn run(c: demo::Circle) { c.$0radius; }');

  await session.tools.navigateToSymbol('references');

  expect(session.getPanel('locations').locations).toEqual([
    { path: `${session.directory}/src/lib.rs`, line: 4, column: 24 },
    { path: `${session.directory}/src/lib.rs`, line: 6, column: 53 },
    { path: `${session.directory}/src/main.rs`, line: 0, column: 28 },
  ]);
});

test('says so when there is no definition', async () => {
  await session.setText('fn main() { $0missing(); }');

  await session.tools.navigateToSymbol('definition');

  expect(session.getToast()).toBe('No definition found');
});

describe('a jump into std', () => {
  const MAIN = 'fn main() { String::$0new(); }';

  beforeEach(async () => {
    await session.setText(MAIN);
    await session.tools.navigateToSymbol('definition');
  });

  test('opens the source with its comments, read-only', () => {
    expect(session.getMarkedText()).toContain('pub const fn $0new() -> String');
    expect(session.getMarkedText()).toContain('/// Creates a new empty `String`.');
    expect(session.getActiveFile().isReadOnly).toBe(true);
  });

  test('can continue from there', async () => {
    const { path, cursorLine, cursorCol } = session.getActiveFile();
    const column = cursorCol + 'new() -> '.length;
    await session.tools.jumpToLocation({ path, line: cursorLine, column });

    await session.tools.navigateToSymbol('definition');

    expect(session.getMarkedText()).toContain('pub struct $0String');
  });

  test('is undone by Back', async () => {
    await session.stores.openFiles.getState().jumpBack();

    expect(session.getMarkedText()).toBe(MAIN);
  });
});

test.each([
  { name: 'a project item', code: 'demo::Shape::$0area', expected: 'Returns the area.' },
  { name: 'a std type', code: '$0Vec::<u8>::new()', expected: '# Capacity and reallocation' },
  { name: 'a std module', code: 'std::$0fmt::Error', expected: '## Positional parameters' },
  {
    name: 'a method with macro values',
    code: '1u16.$0swap_bytes()',
    expected: 'let n = 0x1234u16;',
  },
  { name: 'an integer method', code: '1u16.$0count_ones()', expected: 'let max = u16::MAX;' },
])('shows the whole documentation of $name', async ({ code, expected }) => {
  expect(await readDocumentation(`fn main() { ${code}; }`)).toContain(expected);
});

test('outlines a file with its nesting', async () => {
  await session.setText('struct Point { x: u8 }\nfn main() { let local = 1; }');

  await session.tools.showOutline();

  expect(session.getPanel('outline').entries).toMatchObject([
    { name: 'Point', kind: 'type', depth: 0 },
    { name: 'x', kind: 'field', depth: 1 },
    { name: 'main', kind: 'function', depth: 0, location: { line: 1, column: 3 } },
  ]);
});

test("finds a project's methods by some of their letters", async () => {
  const symbols = await requestProjectSymbols(
    session.stores.languageServer.getState().client!,
    'ara',
  );

  expect(
    symbols
      .filter(({ name }) => name === 'area')
      .map(({ location }) => location.line)
      .sort(),
  ).toEqual([2, 6, 7]);
});

test('expands the selection one syntax node at a time', async () => {
  await session.setText('fn main() { 1 + $12$0 * 3; }');

  await session.tools.expandSelection();
  expect(session.getMarkedText()).toBe('fn main() { 1 + $12 * 3$0; }');

  await session.tools.expandSelection();
  expect(session.getMarkedText()).toBe('fn main() { $11 + 2 * 3$0; }');
});

test('colors names by what they refer to', async () => {
  await session.setText('fn run() {\n    let _ = ("🦀", run, demo::Square);\n}');
  function describeColors() {
    const { editorState, content } = session.getActiveFile();
    return findMarks(editorState, content.line(2)).flatMap(({ from, to, style }) =>
      style.tokenKind && from < to ? [`${content.sliceString(from, to)} ${style.tokenKind}`] : [],
    );
  }

  await waitUntil(() => describeColors().length > 0);

  expect(describeColors()).toEqual(['run function', 'Square type']);
});
