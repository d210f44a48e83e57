import fc from 'fast-check';
import { parse as parseToml } from 'smol-toml';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { wrapRunners } from './runnerConfig';

const argumentArbitrary = createTextArbitrary(
  ['a', ' ', '"', '\\', ']', '\n', ' # /b', '.runner = ', 'é'],
  4,
);

/** As `cargo config get --show-origin` prints it. */
function formatRunner(command: readonly string[]) {
  const lines = command.map((part) => `    ${JSON.stringify(part)}, # /demo/.cargo/config.toml\n`);
  return `target."cfg(unix)".runner = [\n${lines.join('')}]\n`;
}

test('a configured runner keeps any arguments', () => {
  fc.assert(
    fc.property(fc.array(argumentArbitrary, { maxLength: 3 }), (runnerArgs) => {
      const configText = formatRunner(['./run.sh', ...runnerArgs]);

      const { args } = wrapRunners(configText, { cwd: '/demo', env: {} }, (runner) => [...runner]);

      expect(parseToml(args[1]!)).toEqual({
        target: { 'cfg(unix)': { runner: ['/demo/run.sh', ...runnerArgs] } },
      });
    }),
    { numRuns: 300 },
  );
});
