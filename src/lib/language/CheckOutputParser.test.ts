import fc from 'fast-check';

import recordedMessages from '@dev/fake/programs/cargo/recordings/messages.json';

import { createCheckOutputParser } from './CheckOutputParser';

const STATUS_LINES = '   Compiling ring v0.17.8\n\x1b[K    Checking demo v0.1.0 (/demo)\n';

function formatProgressLine(units: string) {
  return `    Building [=====>      ] 2/4: ${units}      \r`;
}

test.each([
  { units: 'demo(build), ring(build)', expected: true },
  { units: 'ring', expected: true },
  { units: 'demo(bin), demo(bin test)', expected: false },
])('isCompilingDependency is $expected while cargo runs $units', ({ units, expected }) => {
  const parser = createCheckOutputParser('/demo');

  parser.appendStderr(STATUS_LINES + formatProgressLine(units));

  expect(parser.isCompilingDependency()).toBe(expected);
});

test('lists a problem once when two units report it', () => {
  const parser = createCheckOutputParser('/demo');

  parser.appendStdout(`${JSON.stringify(recordedMessages.mismatchedTypes)}\n`.repeat(2));

  expect(parser.finishParsing().diagnostics).toHaveLength(1);
});

test('keeps only the reports of stderr, wherever it is split', () => {
  const stderr = `${STATUS_LINES}${formatProgressLine('ring')}\x1b[Kerror: failed\n`;
  fc.assert(
    fc.property(fc.nat(stderr.length), (offset) => {
      const parser = createCheckOutputParser('/demo');

      parser.appendStderr(stderr.slice(0, offset));
      parser.appendStderr(stderr.slice(offset));

      expect(parser.finishParsing().stderr).toBe('error: failed\n');
    }),
  );
});
