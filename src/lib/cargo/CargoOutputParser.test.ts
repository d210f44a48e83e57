import fc from 'fast-check';

import { createOutputBuffer, getPlainText } from '@/lib/output/OutputBuffer';
import recordedMessages from '@dev/fake/programs/cargo/recordings/messages.json';
import { splitIntoChunks } from '@tests/support/splitIntoChunks';
import { createTextArbitrary } from '@tests/support/textArbitraries';

import { createCargoOutputParser } from './CargoOutputParser';

const formatLine = (message: object) => `${JSON.stringify(message)}\r\n`;
const BUILD_FINISHED_LINE = formatLine(recordedMessages.buildSucceeded);
const RUNNING_LINE = '     Running `demo`\r\n';
const FAILURE_SUMMARY_LINE = '\x1b[K\x1b[91merror\x1b[0m: could not compile `demo`';

function createFixture() {
  const { applyEvent, getOutput } = createOutputBuffer();
  const listener = { onEvent: applyEvent, onProgress: jest.fn(), onCompiled: jest.fn() };
  const getText = () => getPlainText(getOutput());
  return { parser: createCargoOutputParser(listener), listener, getOutput, getText };
}

function parseMessageLocation(span: object) {
  const { parser, getOutput } = createFixture();
  const message = { level: 'error', message: 'mismatched types', spans: [span] };
  parser.appendText(formatLine({ reason: 'compiler-message', message }));
  const [row] = getOutput().rows;
  return row?.kind === 'message' ? row.message.location : undefined;
}

test('decodes a JSON line however it is split', () => {
  fc.assert(
    fc.property(fc.array(fc.nat()), (offsets) => {
      const { parser, getOutput } = createFixture();
      const line = formatLine(recordedMessages.mismatchedTypes);

      splitIntoChunks(line, offsets).forEach(parser.appendText);

      expect(getOutput().rows).toMatchObject([
        { message: { isError: true, location: { path: 'src/main.rs', line: 1, column: 17 } } },
      ]);
    }),
  );
});

test('links a span that has only a file and a line', () => {
  const location = parseMessageLocation({ file_name: 'src/main.rs', line_start: 5 });

  expect(location).toEqual({ path: 'src/main.rs', line: 4, column: 0 });
});

test('links an error inside a std macro to the call in the project', () => {
  const location = parseMessageLocation({
    file_name: '/rustc/5980761/library/core/src/macros/mod.rs',
    line_start: 40,
    expansion: { span: { file_name: 'src/lib.rs', line_start: 3, column_start: 5 } },
  });

  expect(location).toEqual({ path: 'src/lib.rs', line: 2, column: 4 });
});

test('reports the progress bar instead of showing it', () => {
  const { parser, listener, getText } = createFixture();

  parser.appendText('\x1b[1m    Building\x1b[0m [===>   ] 8/15: rand  \r\x1b[K   Compiling a\n');

  expect(listener.onProgress).toHaveBeenCalledWith({ completedUnitCount: 8, totalUnitCount: 15 });
  expect(getText()).toBe('Compiling a');
});

test('leaves the package’s directory out of a status line', () => {
  const { parser, getText } = createFixture();

  parser.appendText('\x1b[1m\x1b[92m   Compiling\x1b[0m demo v0.1.0 (/data/workspace/demo)\n');

  expect(getText()).toBe('Compiling demo v0.1.0');
});

test('shows what a procedural macro prints during the build', () => {
  const { parser, getText } = createFixture();

  parser.appendText('expanding {"a": 1}\n');

  expect(getText()).toBe('expanding {"a": 1}');
});

test('does not parse JSON that the program prints as a cargo message', () => {
  const { parser, getText } = createFixture();

  parser.appendText(BUILD_FINISHED_LINE + RUNNING_LINE + BUILD_FINISHED_LINE);

  expect(getText()).toBe(`Running \`demo\`\n${BUILD_FINISHED_LINE.trim()}`);
});

test('shows a prompt that has no line break', () => {
  const { parser, getText } = createFixture();

  parser.appendText(`${BUILD_FINISHED_LINE}${RUNNING_LINE}Guess: `);

  expect(getText()).toBe('Running `demo`\nGuess: ');
});

test('gives a filter the text that the program wrote, however the pty’s stream is split', () => {
  const programText = createTextArbitrary(['a', '\r', '\n'], 12).map((text) => `${text}.`);
  fc.assert(
    fc.property(programText, fc.array(fc.nat()), (text, offsets) => {
      let filteredText = '';
      const parser = createCargoOutputParser({
        onEvent: jest.fn(),
        outputFilter: { appendText: (chunk) => (filteredText += chunk), finishOutput: jest.fn() },
      });
      const stream = BUILD_FINISHED_LINE + RUNNING_LINE + text.replaceAll('\n', '\r\n');

      splitIntoChunks(stream, offsets).forEach(parser.appendText);

      expect(filteredText).toBe(`     Running \`demo\`\n${text}`);
    }),
  );
});

test('reports a progress bar before more output follows it', () => {
  const { parser, listener } = createFixture();

  parser.appendText('    Building [===>   ] 8/15: rand  \r');

  expect(listener.onProgress).toHaveBeenCalledWith({ completedUnitCount: 8, totalUnitCount: 15 });
});

test('decodes a JSON line that follows an erased progress bar', () => {
  const { parser, getOutput } = createFixture();

  parser.appendText(`Building [] 0/1: a\r\x1b[K${formatLine(recordedMessages.mismatchedTypes)}`);

  expect(getOutput().rows).toMatchObject([{ kind: 'message' }]);
});

test('shows a last line that has no line break', () => {
  const { parser, getText } = createFixture();

  parser.appendText(FAILURE_SUMMARY_LINE);
  parser.finishParsing();

  expect(getText()).toBe('error: could not compile `demo`');
});

test('does not report a compilation when every artifact is fresh', () => {
  const { parser, listener } = createFixture();

  parser.appendText(
    formatLine({ ...recordedMessages.artifact, fresh: true }) + BUILD_FINISHED_LINE,
  );

  expect(listener.onCompiled).not.toHaveBeenCalled();
});
