import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { createDamagedJsonArbitrary } from '@tests/support/damagedJson';

import { parseRecoveryFile } from './recoveryFormat';
import { serializeText } from './textFormat';

const FIXTURE_PATH = `${__dirname}/../../../tests/fixtures/stored-data/v2/files/project-data/project1/recovery/file1.json`;
const fileText = readFileSync(FIXTURE_PATH, 'utf8');
const [snapshotLine = '', entryLine = ''] = fileText.split('\n');

const readText = (text: string) => serializeText(parseRecoveryFile(text));

test('a journal that is torn anywhere gives the text of its whole entries', () => {
  fc.assert(
    fc.property(fc.integer({ min: snapshotLine.length, max: fileText.length }), (length) => {
      const lineEnd = fileText.lastIndexOf('\n', length);

      expect(readText(fileText.slice(0, length))).toBe(readText(fileText.slice(0, lineEnd)));
    }),
  );
});

test('a damaged entry never makes the snapshot unreadable', () => {
  fc.assert(
    fc.property(createDamagedJsonArbitrary(JSON.parse(entryLine) as object), (damagedLine) => {
      expect(readText(`${snapshotLine}\n${damagedLine}`)).toContain('fn main()');
    }),
    { numRuns: 300 },
  );
});
