import { decodeUtf8, encodeUtf8 } from '@/lib/utf8';
import type { SystemServices } from '@/services/Services';

/** The behavior that every `FileSystemService` has. */
export function testFileSystemServiceContract(createServices: () => Promise<SystemServices>) {
  /** Creates `<directory>/a.txt` with the text "old text". */
  async function createFixture() {
    const { fileSystem, toolchain } = await createServices();
    const directory = `${(await toolchain.getLayout()).dataDirectory}/parent/child`;
    const path = `${directory}/a.txt`;
    await fileSystem.createDirectory(directory);
    await fileSystem.writeFileAtomically(path, encodeUtf8('old text'));
    const readText = async (filePath: string) => decodeUtf8(await fileSystem.readFile(filePath));
    return { fileSystem, directory, path, readText };
  }

  test('replaces a file with shorter content', async () => {
    const { fileSystem, path, readText } = await createFixture();

    await fileSystem.writeFileAtomically(path, encodeUtf8('new'));

    expect(await readText(path)).toBe('new');
  });

  test('does not recreate a missing parent directory on write', async () => {
    const { fileSystem, directory } = await createFixture();

    const result = fileSystem.writeFileAtomically(`${directory}/missing/a.txt`, encodeUtf8(''));

    await expect(result).rejects.toMatchObject({ code: 'ENOENT' });
  });

  test('moves the file key with a directory', async () => {
    const { fileSystem, directory } = await createFixture();
    const { fileKey } = (await fileSystem.getFileInfo(directory))!;

    await fileSystem.movePath(directory, `${directory}-moved`);
    await fileSystem.createDirectory(directory);

    expect(await fileSystem.getFileInfo(`${directory}-moved`)).toMatchObject({ fileKey });
    expect(await fileSystem.getFileInfo(directory)).not.toMatchObject({ fileKey });
  });

  test('appends to a file', async () => {
    const { fileSystem, path, readText } = await createFixture();

    await fileSystem.appendFile(path, encodeUtf8('!'));

    expect(await readText(path)).toBe('old text!');
  });

  test('syncs only a file that exists', async () => {
    const { fileSystem, path } = await createFixture();

    await fileSystem.syncFile(path);

    await expect(fileSystem.syncFile(`${path}-missing`)).rejects.toMatchObject({ code: 'ENOENT' });
  });

  test('lists one level, without temporary files', async () => {
    const { fileSystem, directory } = await createFixture();
    await fileSystem.createDirectory(`${directory}/-b #%[я]/nested`);

    expect(new Set(await fileSystem.listDirectory(directory))).toEqual(
      new Set([
        { name: 'a.txt', kind: 'file', isSymlink: false },
        { name: '-b #%[я]', kind: 'directory', isSymlink: false },
      ]),
    );
  });

  test('describes a file', async () => {
    const { fileSystem, path } = await createFixture();

    expect(await fileSystem.getFileInfo(path)).toMatchObject({ kind: 'file', sizeBytes: 8 });
  });

  test('moves a directory with its content', async () => {
    const { fileSystem, directory, readText } = await createFixture();

    await fileSystem.movePath(directory, `${directory}-moved`);

    expect(await readText(`${directory}-moved/a.txt`)).toBe('old text');
  });

  test('refuses to move onto an existing path', async () => {
    const { fileSystem, directory, path } = await createFixture();
    await fileSystem.writeFileAtomically(`${directory}/b.txt`, encodeUtf8(''));

    await expect(fileSystem.movePath(`${directory}/b.txt`, path)).rejects.toMatchObject({
      code: 'EEXIST',
    });
  });

  test('deletes recursively, and accepts a missing path', async () => {
    const { fileSystem, directory, path } = await createFixture();

    await fileSystem.deletePath(directory);
    await fileSystem.deletePath(directory);

    expect(await fileSystem.getFileInfo(path)).toBeNull();
  });
}
