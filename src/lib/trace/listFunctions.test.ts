import { createDocument } from '../documents/textFormat';
import { createSourceCode } from '../ownership/SourceCode';
import { findFunctionAtLine, listFunctions } from './listFunctions';

const createSource = (text: string) =>
  createSourceCode('/app', '/app/main.rs', createDocument(text));

test.each([
  ['fn sum(numbers: [u8; 3]) -> [[u8; 1]; 2] {}', ['sum']],
  ['trait Shape { fn area(&self) -> f64; fn name(&self) {} }', ['name']],
  ['// fn old() {}\nconst CODE: &str = "fn quoted() {}";', []],
  ['fn apply<F>(call: fn(u8), other: F) where F: Fn() {}', ['apply']],
])('lists the functions with a body in %s', (text, expectedNames) => {
  expect(listFunctions(createSource(text)).map(({ name }) => name)).toEqual(expectedNames);
});

test.each([
  [2, 'inner'],
  [3, 'outer'],
  [4, undefined],
])('finds the innermost function at line %d', (lineNumber, expectedName) => {
  const source = createSource('fn outer() {\nfn inner() {}\n}\n');

  expect(findFunctionAtLine(source, lineNumber)?.name).toBe(expectedName);
});
