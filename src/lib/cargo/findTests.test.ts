import { findTests } from './findTests';

function listTestPaths(source: string) {
  return findTests(source).flatMap(({ kind, testPaths }) => (kind === 'function' ? testPaths : []));
}

test('gives each module the tests inside it, at any depth', () => {
  const source = `mod tests {
    #[test]
    fn first() { if true {} }
    mod inner {
        #[test]
        fn second() {}
    }
}`;

  expect(findTests(source)).toEqual([
    { kind: 'module', name: 'tests', line: 0, testPaths: ['tests::first', 'tests::inner::second'] },
    { kind: 'function', name: 'first', line: 2, testPaths: ['tests::first'] },
    { kind: 'module', name: 'inner', line: 3, testPaths: ['tests::inner::second'] },
    { kind: 'function', name: 'second', line: 5, testPaths: ['tests::inner::second'] },
  ]);
});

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
  ['a module of helpers', '#[cfg(test)] mod helpers { fn a() {} }'],
])('finds nothing in %s', (_title, source) => {
  expect(findTests(source)).toEqual([]);
});
