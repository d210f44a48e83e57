import { createFakeServices } from '@dev/fake/createFakeServices';

import { readImage } from './readImage';

function createGifHeader(width: number, height: number, sizeBytes = 16) {
  const bytes = Buffer.alloc(sizeBytes);
  bytes.write('GIF89a');
  bytes.writeUInt16LE(width, 6);
  bytes.writeUInt16LE(height, 8);
  return bytes;
}

async function readBytes(bytes: Uint8Array) {
  const { fileSystem } = createFakeServices();
  await fileSystem.createDirectory('/data');
  await fileSystem.writeFileAtomically('/data/image', bytes);
  return readImage(fileSystem, '/data/image');
}

test('reads the type and size from the header', async () => {
  expect(await readBytes(createGifHeader(30, 20))).toEqual({
    uri: expect.stringMatching(/^data:image\/gif;base64,R0lG/),
    width: 30,
    height: 20,
  });
});

test.each([
  ['text', Buffer.from('<svg width="1" height="1"/>')],
  ['an image with no height', createGifHeader(30, 0)],
  ['an image of 100 megapixels', createGifHeader(10_000, 10_000)],
  ['a file of 4 MB', createGifHeader(30, 20, 4_000_000)],
])('refuses %s', async (_description, bytes) => {
  expect(await readBytes(bytes)).toBeNull();
});
