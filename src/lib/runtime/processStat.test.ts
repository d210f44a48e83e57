import fc from 'fast-check';

import { parseProcessStat } from './processStat';

test('reads the same fields whatever the name of the program is', () => {
  const names = fc.string({ unit: fc.constantFrom('a', '1', ' ', '(', ')', '\n') });

  fc.assert(
    fc.property(names, (name) => {
      const text = `70 (${name}) S 69 68 67 34816 70 4194304 95 0 0 0 1 20 300 4000 20 0 1 0\n`;

      expect(parseProcessStat(text)).toEqual({
        groupId: 68,
        sessionId: 67,
        ptyPath: '/dev/pts/0',
        cpuTimeMs: 43_210,
      });
    }),
  );
});

test.each([
  [0, null],
  [1025, null],
  [34_823, '/dev/pts/7'],
  [1_083_436, '/dev/pts/300'],
])('the terminal number %d is the pty %s', (deviceNumber, expectedPath) => {
  expect(parseProcessStat(`70 (cat) S 69 68 67 ${deviceNumber}`).ptyPath).toBe(expectedPath);
});
