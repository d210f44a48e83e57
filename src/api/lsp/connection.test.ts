import fc from 'fast-check';

import { decodeUtf8, encodeUtf8 } from '@/lib/utf8';

import { createByteConnection } from './connection';

const FRAME = 'Content-Length: 55\r\n\r\n{"jsonrpc":"2.0","method":"note","params":{"a":"🦀"}}';

test('counts the length of a message in bytes', async () => {
  let sentText = '';
  const { connection } = createByteConnection((bytes) => (sentText += decodeUtf8(bytes)));

  await connection.sendNotification('note', { a: '🦀' });

  expect(sentText).toBe(FRAME);
});

test('decodes complete frames for any chunk size', async () => {
  const bytes = encodeUtf8(FRAME.repeat(3));
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: bytes.length }), async (chunkSize) => {
      const { connection, receiveBytes } = createByteConnection(jest.fn());
      const receivedParams: unknown[] = [];
      connection.onNotification('note', (params) => void receivedParams.push(params));

      for (let offset = 0; offset < bytes.length; offset += chunkSize) {
        receiveBytes(bytes.slice(offset, offset + chunkSize));
      }
      await new Promise(setImmediate);

      expect(receivedParams).toEqual([{ a: '🦀' }, { a: '🦀' }, { a: '🦀' }]);
    }),
  );
});

test('reports an oversized message from its header alone', () => {
  const { connection, receiveBytes } = createByteConnection(jest.fn());
  const messages: string[] = [];
  connection.onError(([error]) => messages.push(error.message));

  receiveBytes(encodeUtf8(`Content-Length: ${33 * 1024 * 1024}\r\n\r\n`));

  expect(messages).toEqual([expect.stringContaining('32 MB')]);
});
