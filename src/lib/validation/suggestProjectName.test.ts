import fc from 'fast-check';

import { createProjectNameSchema } from './projectName';
import { suggestProjectName } from './suggestProjectName';

test.each([
  ['RustPython', 'rustpython'],
  ['serde-1.0.200.crate', 'serde'],
  ['winit-0.31.0-beta.5.tar.gz', 'winit'],
  ['ripgrep-master.zip', 'ripgrep'],
  ['My Café (1).tar.gz', 'my-cafe-1'],
  ['2048-game.zip', 'game'],
  ['привет', 'project'],
])('converts %j to %j', (sourceName, expectedName) => {
  expect(suggestProjectName(sourceName, [])).toBe(expectedName);
});

test('adds a number to a name that is in use', () => {
  expect(suggestProjectName('demo', ['demo', 'demo-2'])).toBe('demo-3');
});

test('every suggestion is a valid name', () => {
  fc.assert(
    fc.property(fc.string({ size: 'large' }), (sourceName) => {
      const existingNames = [suggestProjectName(sourceName, [])];
      const name = suggestProjectName(sourceName, existingNames);
      expect(createProjectNameSchema(existingNames).parse(name)).toBe(name);
    }),
  );
});
