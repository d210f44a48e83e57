import { readFileSync } from 'node:fs';

import { parseUnsavedSteps, serializeUnsavedSteps } from './refactoringsFormat';

const FIXTURE_PATH = `${__dirname}/../../../tests/fixtures/stored-data/v2/files/project-data/project1/refactorings.json`;
const fixtureText = readFileSync(FIXTURE_PATH, 'utf8');

test('reads every field of the stored file', () => {
  const steps = parseUnsavedSteps(fixtureText);

  expect(JSON.parse(serializeUnsavedSteps(steps))).toEqual(JSON.parse(fixtureText));
});

test('rejects a step whose edit is missing', () => {
  const fileText = fixtureText.replace('"editIndex":0', '"editIndex":1');

  expect(() => parseUnsavedSteps(fileText)).toThrow('editIndex=1');
});
