import { noop } from 'es-toolkit';
import fc from 'fast-check';

import { splitIntoChunks } from '@tests/support/splitIntoChunks';
import { createTextArbitrary } from '@tests/support/textArbitraries';

import { createRecordingBuilder } from './TraceRecording';
import { RECORD_PREFIX } from './traceScript';

const outputArbitrary = createTextArbitrary(['a', '\n', '"', '\\', '🦀', RECORD_PREFIX], 5);

test('records any output of the program, wherever the text of gdb is split', () => {
  fc.assert(
    fc.property(fc.array(outputArbitrary), fc.array(fc.nat()), (texts, offsets) => {
      const onEnd = jest.fn();
      const builder = createRecordingBuilder({ onProgress: noop, onEnd });
      const lines = texts.map(
        (text) => `2\tf();\n${RECORD_PREFIX}${JSON.stringify({ type: 'output', text })}\n`,
      );

      splitIntoChunks(lines.join(''), offsets).forEach(builder.appendText);
      builder.endRecording('exit');

      expect(onEnd).toHaveBeenCalledWith({ steps: [], output: texts.join(''), endReason: 'exit' });
    }),
  );
});
