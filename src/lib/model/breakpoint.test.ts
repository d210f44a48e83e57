import { breakpointFormSchema } from './breakpoint';

function isValidForm(fields: object) {
  const emptyForm = { condition: '', hitCount: '', logMessage: '' };
  return breakpointFormSchema.safeParse({ ...emptyForm, ...fields }).success;
}

test.each([
  { condition: 'index = 3' },
  { condition: 'mask <<= 1' },
  { logMessage: '{total += 1}' },
])('refuses the assignment in %j', (fields) => {
  expect(isValidForm(fields)).toBe(false);
});

test.each([
  {},
  { condition: 'index == 3 || index >= 7' },
  { condition: 'line != "a=b"' },
  { condition: "symbol == '='" },
  { logMessage: 'total = {total}' },
])('accepts %j', (fields) => {
  expect(isValidForm(fields)).toBe(true);
});
