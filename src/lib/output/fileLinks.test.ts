import { findFileLinks } from './fileLinks';

test.each([
  [' --> src/main.rs:2:18', ['src/main.rs:2:18']],
  [' --> src/my notes/#1 [é].rs:2:18', ['src/my notes/#1 [é].rs:2:18']],
  ["thread 'main' (7) panicked at src/main.rs:4:5:", ['src/main.rs:4:5']],
  ['             at ./src/lib.rs:10:9', ['./src/lib.rs:10:9']],
  ['[src/main.rs:3:5] value = 1', ['src/main.rs:3:5']],
  ['a.rs:1 and (Cargo.toml:7:1)', ['a.rs:1', 'Cargo.toml:7:1']],
  ['Current exercise: exercises/00_intro/intro2.rs', ['exercises/00_intro/intro2.rs']],
  ['See docs.rs or https://docs.rs', []],
  ['             at /rustc/5980761/library/core/src/panicking.rs:80:14', []],
  ['Listening on 127.0.0.1:7878 at 12:30:45', []],
  ['https://example.com:8080/', []],
  ['Connected to example.com:8080 and git@db.internal:22', []],
  ['proto/user.proto:3 and user.proto:3:1', ['proto/user.proto:3', 'user.proto:3:1']],
])('finds the links in %j', (text, expectedTexts) => {
  const linkTexts = findFileLinks(text).map((link) => text.slice(link.startIndex, link.endIndex));

  expect(linkTexts).toEqual(expectedTexts);
});

test('reports lines and columns from 0', () => {
  expect(findFileLinks('src/a.rs:3:5 src/b.rs:7')).toMatchObject([
    { path: 'src/a.rs', line: 2, column: 4 },
    { path: 'src/b.rs', line: 6, column: 0 },
  ]);
});
