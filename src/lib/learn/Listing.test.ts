import fc from 'fast-check';

import { formatListingSource, getFullCode, getVisibleCode, parseListing } from './Listing';

const parseCode = (text: string, lang = '') => parseListing({ type: 'code', text, lang })!;

test('hides the setup lines of an example, but not its attributes', () => {
  expect(getVisibleCode(parseCode('# use a;\n#\n#[test]\nfn b() {}'))).toBe('#[test]\nfn b() {}');
});

test('the visible code is not indented by a hidden `main`', () => {
  const listing = parseCode('# fn main() {\n    if a {\n\n        b();\n    }\n# }');

  expect(getVisibleCode(listing)).toBe('if a {\n\n    b();\n}');
});

test('the full code has the hidden lines without their marks', () => {
  expect(getFullCode(parseCode('# use a;\n    # b();\nc();'))).toBe('use a;\n    b();\nc();');
});

test.each([
  ['', true],
  ['compile_fail,E0382', true],
  ['text', false],
])('a code block marked %j is a listing: %s', (infoString, expected) => {
  expect(parseListing({ type: 'code', text: '', lang: infoString }) !== null).toBe(expected);
});

test('reads the markers, edition and error codes of the info string', () => {
  expect(parseCode('', 'rust, compile_fail,E0382,editable,edition2018')).toMatchObject({
    markers: ['compile_fail'],
    edition: '2018',
    errorCodes: ['E0382'],
  });
});

test('formatted lines parse back unchanged', () => {
  const text = fc.string({ unit: fc.constantFrom('#', ' ', '\t', '!', '[', 'a') });
  const lines = fc.array(fc.record({ text, isHidden: fc.boolean() }), { minLength: 1 });
  fc.assert(
    fc.property(lines, (expected) => {
      expect(parseCode(formatListingSource(expected)).lines).toEqual(expected);
    }),
  );
});
