import fc from 'fast-check';

import type { BlockToken } from '@/lib/markdown/tokens';
import { encodeUtf8 } from '@/lib/utf8';

import { decodePageFile, encodePageFile } from './pageFile';

test('each block decodes as it was encoded', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary' })), (texts) => {
      const blocks = texts.map((text): BlockToken => ({ type: 'code', text }));

      const page = decodePageFile(
        encodeUtf8(encodePageFile({ blocks, blockIndexesByAnchor: { é: 0 } })),
      );

      expect(page.blockTypes.map((_type, index) => page.getBlock(index))).toEqual(blocks);
    }),
  );
});

test('decoding one block parses no other', () => {
  const blocks: BlockToken[] = [{ type: 'hr' }, { type: 'code', text: 'truncated' }];
  const truncatedText = encodePageFile({ blocks, blockIndexesByAnchor: {} }).slice(0, -5);

  expect(decodePageFile(encodeUtf8(truncatedText)).getBlock(0)).toEqual({ type: 'hr' });
});
