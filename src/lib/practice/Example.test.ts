import { createTestExample } from '@tests/support/practice';

const MAIN = 'fn main() {}';

test.each([
  ['rust', 'success'],
  ['rust,should_panic', 'failure'],
  ['rust,compile_fail,E0382', 'compileError'],
  ['rust,ignore,does_not_compile', 'compileError'],
  ['rust,ignore', null],
])('a listing marked %s expects %s', (lang, expectedResult) => {
  expect(createTestExample(MAIN, lang)).toMatchObject({ expectedResult });
});

test('compiles hidden lines', () => {
  expect(createTestExample('# fn main() {\nlet a = 1;\n# }').source).toBe(
    'fn main() {\nlet a = 1;\n}\n',
  );
});

test('only compiles a no_run listing', () => {
  expect(createTestExample(MAIN, 'no_run').subcommand).toBe('build');
});

test('tests a listing that has tests and no main', () => {
  expect(createTestExample('#[test]\nfn adds() {}', 'rust,noplayground').subcommand).toBe('test');
});

test("keeps the items of a book's failing library at the crate's root", () => {
  expect(createTestExample('pub mod inn {}', 'rust,ignore,does_not_compile').source).toContain(
    '\npub mod inn {}',
  );
});

test('a listing that names its crate is not an example', () => {
  expect(createTestExample('#![crate_name = "rary"]')).toBeNull();
});

test('two views of one program are two examples', () => {
  expect(createTestExample('# one();\ntwo();')).not.toEqual(createTestExample('one();\n# two();'));
});

test.each([
  ['a fragment', 'let a = b;', 'book'],
  ['a program of several files', `mod garden;\n${MAIN}`, 'book'],
  ['a program with its own library', `use minigrep::search;\n${MAIN}`, 'book'],
  ['API documentation', MAIN, 'api'],
] as const)('an ignored listing is not an example as %s', (_name, code, source) => {
  expect(createTestExample(code, 'rust,ignore', source)).toBeNull();
});
