import { describeError, DISK_FULL_MESSAGE } from './errors';

test.each([
  'No space left on device (os error 28) at path "/demo/Cargo.tomlQP55LQ"',
  "fatal: sha1 file '/demo/.git/index.lock' write error. Out of diskspace",
  "fatal: cannot update ref 'refs/heads/main': couldn't write '/demo/.git/refs/heads/main.lock'",
  'error: failed to write new configuration file /home/.gitconfig.lock',
  'demo could not be compressed.\n: Write error\nbsdtar exited with code 1.',
  'collect2: fatal error: ld terminated with signal 7 [Bus error]',
  'database or disk is full (code 13 SQLITE_FULL)',
])('names the full disk behind %j', (message) => {
  expect(describeError(new Error(message))).toBe(DISK_FULL_MESSAGE);
});

test('keeps the message of an error with another cause', () => {
  const message = "fatal: Unable to create '/demo/.git/index.lock': File exists.";

  expect(describeError(new Error(message))).toBe(message);
});
