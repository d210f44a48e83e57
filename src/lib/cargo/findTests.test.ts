import { findTests } from './findTests';

function listTestPaths(source: string) {
  return findTests(source).flatMap(({ kind, itemPath }) => (kind === 'function' ? itemPath : []));
}

test('gives each test and its modules a path', () => {
  const source = `mod tests {
    #[test]
    fn first() { if true {} }
    mod inner {
        #[test]
        fn second() {}
    }
}`;

  expect(findTests(source)).toEqual([
    { kind: 'module', name: 'tests', line: 0, itemPath: 'tests' },
    { kind: 'function', name: 'first', line: 2, itemPath: 'tests::first' },
    { kind: 'module', name: 'inner', line: 3, itemPath: 'tests::inner' },
    { kind: 'function', name: 'second', line: 5, itemPath: 'tests::inner::second' },
  ]);
});

test.each(['cases!(a, b);', 'proptest! { #[test] fn a() {} }', '#[rstest] fn a() {}'])(
  'finds a test module that holds only %s',
  (body) => {
    expect(findTests(`#[cfg(test)] mod tests { ${body} }`)).toMatchObject([{ itemPath: 'tests' }]);
  },
);

test.each([
  ['after further attributes', '#[test] #[should_panic(expected = "{")] fn a() {}'],
  ['with the attribute of an async runtime', '#[tokio::test(flavor = "x")] async fn a() {}'],
  ['after braces in literals', `fn f() { '{'; r#"{"#; } #[test] fn a() {}`],
  ['after a module declaration', 'mod other; #[test] fn a() {} fn helper() {}'],
])('finds a test %s', (_title, source) => {
  expect(listTestPaths(source)).toEqual(['a']);
});

test.each([
  ['a comment', '// #[test]\nfn a() {} /* #[test] fn b() {} */'],
  ['a string', 'const SOURCE: &str = "#[test] fn a() {}";'],
  ['a macro definition', 'macro_rules! case { ($name:ident) => { #[test] fn $name() {} } }'],
  ['a module of helpers', '#[cfg(test)] mod helpers { fn a() { todo!() } }'],
  ['an ordinary module that calls a macro', '#[cfg(test)] fn a() {} mod flags { bits!(); }'],
])('finds nothing in %s', (_title, source) => {
  expect(findTests(source)).toEqual([]);
});
