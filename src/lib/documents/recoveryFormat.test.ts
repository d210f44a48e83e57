import { readFileSync } from 'node:fs';

import { parseRecoveryFile } from './recoveryFormat';
import { serializeText } from './textFormat';

const FIXTURE_DIRECTORY = `${__dirname}/../../../tests/fixtures/stored-data`;

test.each([
  ['v1', '\uFEFFfn main() {\r\n    println!("unsaved 🦀");\r\n}\r\n'],
  ['v2', '\uFEFF// Entry point\r\nfn main() {\r\n    println!("journal 🦀");\r\n}\n'],
])('reads the stored recovery file of %s', (version, expectedText) => {
  const path = `${FIXTURE_DIRECTORY}/${version}/files/project-data/project1/recovery/file1.json`;

  const copy = parseRecoveryFile(readFileSync(path, 'utf8'));

  expect(copy).toMatchObject({ projectName: 'hello', path: 'src/main.rs', isDirty: true });
  expect(serializeText(copy)).toBe(expectedText);
});

test('rejects a format version that it does not know', () => {
  expect(() => parseRecoveryFile('{"formatVersion":3,"data":{}}')).toThrow('formatVersion');
});
