import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { parseShellReport } from './shellIntegration';

test('reads the report of a prompt in any directory', () => {
  const names = createTextArbitrary(['a', '/', ';', ' ', '1', 'command', '\u2028', '🦀'], 8);
  fc.assert(
    fc.property(names, fc.array(fc.nat()), (name, jobPids) => {
      const report = parseShellReport(`prompt;${jobPids.join(' ')};/${name}`);

      expect(report).toEqual({
        isCommandRunning: false,
        jobPids,
        hasSuspendedJob: false,
        cwd: `/${name}`,
      });
    }),
  );
});
