import { SAMPLE_CATALOG } from '@dev/fake/learn/sampleExercises';

import { findNextExercise } from './exercises';

test.each([
  [undefined, [], 'greeting'],
  ['greeting', ['legs'], 'claws'],
  ['claws', ['greeting'], 'legs'],
  ['legs', ['greeting', 'claws'], undefined],
])('after %s, with %j solved, comes %s', (currentName, solvedNames, expectedName) => {
  expect(findNextExercise(SAMPLE_CATALOG.exercises, solvedNames, currentName)?.name).toBe(
    expectedName,
  );
});
