import { splitSignature } from './splitSignature';

const LABEL = 'fn draw<F: Fn(u8, u8)>(width: u8, height: u8, on_done: F) -> bool';

function splitAtParameter(parameter: string, maxLength: number) {
  const from = LABEL.indexOf(parameter);
  return splitSignature(LABEL, { from, to: from + parameter.length }, maxLength);
}

test('keeps the whole signature when the parameter ends within maxLength', () => {
  expect(splitAtParameter('height: u8', 50)).toEqual({
    prefix: 'fn draw<F: Fn(u8, u8)>(width: u8, ',
    parameter: 'height: u8',
    suffix: ', on_done: F) -> bool',
  });
});

test('elides the earlier parameters when the parameter ends past maxLength', () => {
  expect(splitAtParameter('on_done: F', 50).prefix).toBe('fn draw(…, ');
});

test('elides the earlier fields of a struct literal', () => {
  const label = 'struct Pen { tip: (u8, u8), width: u8 }';
  const from = label.indexOf('width');

  expect(splitSignature(label, { from, to: from + 9 }, 20).prefix).toBe('struct Pen { …, ');
});

test('omits generics that push the first parameter past maxLength', () => {
  expect(splitAtParameter('width: u8', 20).prefix).toBe('fn draw(');
});

test('keeps the whole signature when no parameter is active', () => {
  expect(splitSignature(LABEL, null, 20)).toEqual({ prefix: '', parameter: '', suffix: LABEL });
});
