import { addPosixErrorCode } from './posixErrorCode';

test("takes the code from Android's exception text", () => {
  const error = new Error(
    "Call to function 'FileSystemFile.bytes' has been rejected.\n→ Caused by: java.io.FileNotFoundException: /data/a.rs: open failed: ENOENT (No such file or directory)",
  );

  expect(addPosixErrorCode(error)).toMatchObject({ code: 'ENOENT' });
});

test('returns an error that names no code as it is', () => {
  const error = new Error('Cannot read /data/ENOENT.rs');

  expect(addPosixErrorCode(error)).toBe(error);
});
