import { parseText } from '@/lib/documents/textFormat';
import { createFakeServices } from '@dev/fake/createFakeServices';

import { readTextFile, writeTextFile } from './textFiles';

async function saveAndReopen(text: string) {
  const { fileSystem } = createFakeServices();
  await writeTextFile(fileSystem, '/file.rs', parseText(text));
  return (await readTextFile(fileSystem, '/file.rs')).content;
}

test.each([
  ['with', 'a\n'],
  ['without', 'a'],
])('accepts 200,000 lines %s a final line break', async (_description, lastLine) => {
  const text = 'a\n'.repeat(199_999) + lastLine;

  expect(await saveAndReopen(text)).toHaveLength(text.length);
});

test('refuses 200,001 lines', async () => {
  await expect(saveAndReopen(`${'a\n'.repeat(200_000)}a`)).rejects.toThrow('200,000 lines');
});

test('refuses to save a NUL, with which the file would not open, and names its position', async () => {
  await expect(saveAndReopen('one\r\ntwo\0')).rejects.toThrow(
    'Line 2 has a NUL character at column 4',
  );
});
