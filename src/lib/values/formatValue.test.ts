import { formatType, formatValue } from './formatValue';

test.each([
  ['alloc::vec::Vec<alloc::string::String, alloc::alloc::Global>', 'Vec<String>'],
  ["&'?3 mut std::vec::Vec<&'?4 str>", '&mut Vec<&str>'],
  ['app::main::{closure_env#0}', '{closure_env#0}'],
])('shortens the type %s', (type, expectedType) => {
  expect(formatType(type)).toBe(expectedType);
});

test.each([
  ['0.10000000149011612', 4, '0.1'],
  ['0.10000000149011612', 8, '0.10000000149011612'],
  ['1e+16', 8, '1e16'],
  ['1000000000000000.0', 8, '1000000000000000.0'],
])('writes the float %s of %d bytes as Rust does', (text, byteCount, expectedText) => {
  expect(formatValue({ kind: 'float', text, byteCount })).toBe(expectedText);
});
