import { noop } from 'es-toolkit';
import fc from 'fast-check';

import { stripAnsi } from '@/lib/output/ansiLines';
import type { TestResult } from '@/lib/output/outputEvent';
import { splitIntoChunks } from '@tests/support/splitIntoChunks';
import { createTextArbitrary } from '@tests/support/textArbitraries';

import { createTestOutputParser } from './testOutput';

const EXECUTABLE = {
  key: 'app/api',
  crateName: 'api',
  sourcePath: 'tests/api.rs',
  hasCustomHarness: false,
};

function formatEvent(type: string, fields: object) {
  return `{ "type": "${type}", ${JSON.stringify(fields).slice(1)}\n`;
}

function formatTestEvent(event: string, name: string, fields: object = {}) {
  return formatEvent('test', { name, event, ...fields });
}

function formatPanic(threadName: string, location: string) {
  return `\nthread '${threadName}' (7) panicked at ${location}:\nError: invalid\n`;
}

/** The output of an executable whose tests `a` and `b` are on lines 1 and 2, and have started. */
function formatSuite(body: string, exitCode = 101) {
  return [
    formatEvent('executable', { event: 'started', key: EXECUTABLE.key }),
    ...['a', 'b'].map((name, index) =>
      formatTestEvent('discovered', name, {
        source_path: 'tests/api.rs',
        start_line: index + 1,
        start_col: 1,
      }),
    ),
    formatEvent('suite', { event: 'started', test_count: 2 }),
    formatTestEvent('started', 'a'),
    formatTestEvent('started', 'b'),
    body,
    formatEvent('executable', { event: 'exited', code: exitCode }),
  ].join('');
}

function formatCustomHarness(text: string, exitCode: number) {
  const startEvent = formatEvent('executable', { event: 'started', key: EXECUTABLE.key });
  return startEvent + text + formatEvent('executable', { event: 'exited', code: exitCode });
}

function parseOutput(...chunks: string[]) {
  const results: TestResult[] = [];
  let text = '';
  const parser = createTestOutputParser([EXECUTABLE], {
    onEvent(event) {
      if (event.type === 'test') results[event.result.index] = event.result;
      if (event.type === 'text') text += event.text;
    },
    onDoctestFailure: noop,
  });
  for (const chunk of chunks) parser.appendText(chunk);
  parser.finishOutput();
  return { results, text: stripAnsi(text) };
}

function formatFailingSuite(stdout: string) {
  const totals = { passed: 1, failed: 1, ignored: 0, measured: 0, filtered_out: 3, exec_time: 0.5 };
  return formatSuite(
    formatTestEvent('failed', 'a', { stdout }) +
      formatTestEvent('ok', 'b') +
      formatEvent('suite', { event: 'failed', ...totals }),
  );
}

test('shows the events in libtest’s text format', () => {
  expect(parseOutput(formatFailingSuite('Error: 1\n')).text).toBe(`
running 2 tests
test a ... FAILED
Error: 1

test b ... ok

test result: FAILED. 1 passed; 1 failed; 0 ignored; 0 measured; 3 filtered out; finished in 0.50s

`);
});

test.each([
  ['its panic', formatPanic('a', 'src/lib.rs:5:9'), { path: 'src/lib.rs', line: 4, column: 8 }],
  [
    'its function when the panic is outside the project',
    formatPanic('a', '/cargo/registry/lib.rs:5:9'),
    { path: 'tests/api.rs', line: 0, column: 0 },
  ],
])('links a failure to %s', (_title, stdout, expectedLocation) => {
  expect(parseOutput(formatFailingSuite(stdout)).results[0]?.location).toEqual(expectedLocation);
});

test('gives each failure its own panic under --nocapture', () => {
  const panics = formatPanic('a', 'src/a.rs:1:1') + formatPanic('b', 'src/b.rs:1:1');
  const events = formatTestEvent('failed', 'a') + formatTestEvent('failed', 'b');

  const { results } = parseOutput(formatSuite(panics + events));

  expect(results.map(({ location }) => location?.path)).toEqual(['src/a.rs', 'src/b.rs']);
});

test.each([
  [139, 'crashed with a segmentation fault'],
  [0, 'exited with code 0'],
])('fails the test that was running at exit code %d', (exitCode, expectedCause) => {
  const { results } = parseOutput(formatSuite(formatTestEvent('ok', 'a'), exitCode));

  expect(results).toMatchObject([
    { name: 'a', outcome: 'passed' },
    { name: 'b', outcome: 'failed', output: expect.stringContaining(expectedCause) },
  ]);
});

test('fails no test when the run is stopped', () => {
  expect(parseOutput(formatTestEvent('started', 'a')).results).toEqual([]);
});

test('reports a custom harness that fails without naming a test', () => {
  expect(parseOutput(formatCustomHarness('bad input\n', 2)).results).toMatchObject([
    {
      name: 'tests/api.rs',
      outcome: 'failed',
      output: 'bad input\nThe test program exited with code 2.',
    },
  ]);
});

test('reads the results of a custom harness from text like libtest’s', () => {
  const text = 'test a  ... FAILED\ntest bb ... ok\nfailures:\n---- a ----\nwrong\nfailures:\n';

  expect(parseOutput(formatCustomHarness(text, 101)).results).toMatchObject([
    { name: 'a', outcome: 'failed', output: 'wrong' },
    { name: 'bb', outcome: 'passed' },
  ]);
});

test('reads the results that follow the output of a passing test', () => {
  const text = 'test a ... ok\nsuccesses:\n---- a stdout ----\nhi\nsuccesses:\ntest b ... ok\n';

  expect(parseOutput(formatCustomHarness(text, 0)).results).toHaveLength(2);
});

test('passes on all text that is not an event, however the stream is split', () => {
  const textArbitrary = createTextArbitrary(['{', ' ', '{ "type": "', '"', '}', '\n', 'a'], 20);
  fc.assert(
    fc.property(textArbitrary, fc.array(fc.nat()), (text, offsets) => {
      const stream = text + formatTestEvent('started', 'a') + text;

      expect(parseOutput(...splitIntoChunks(stream, offsets)).text).toBe(text + text);
    }),
  );
});

test('keeps the end of a failure’s output, wherever an oversized event is truncated', () => {
  const textArbitrary = createTextArbitrary(['\\', '"', '\n', '\x01', 'u', '1', '🦀'], 8);
  fc.assert(
    fc.property(textArbitrary, fc.nat(10), (text, paddingLength) => {
      const stdout = `${'x'.repeat(paddingLength)}${''.padEnd(1_200_000, `${text}\\`)}end`;
      const stream = formatFailingSuite(stdout);
      const cutOffset = stream.indexOf('end"') - paddingLength;

      const { results } = parseOutput(stream.slice(0, cutOffset), stream.slice(cutOffset));

      expect(results[0]?.output.slice(-100)).toBe(stdout.slice(-100));
    }),
    { numRuns: 20 },
  );
});
