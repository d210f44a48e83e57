import { explainBuildError, explainFailure } from './explainFailure';

test.each([
  ['this version of Cargo is older than the `2027` edition, and only supports', '2027 edition'],
  ['lock file version `9` was found, but this version of Cargo', 'Cargo.lock has version 9'],
  ['error[E0554]: `#![feature]` may not be used on the stable release channel', 'nightly Rust'],
  ['cmake: the extra build tools are not unpacked.', 'Unpack them'],
  ['The system library `alsa` required by crate `alsa-sys` was not found.', 'library “alsa”'],
  ['Could not run `pkg-config --libs --cflags gtk4 gtk4 >= 4.0`', 'library “gtk4”'],
  ['Could not find directory of OpenSSL installation', 'library “OpenSSL”'],
  ['/usr/bin/ld: cannot find -lsqlite3: No such file or directory', 'library “sqlite3”'],
  ['wrapper.c:1:10: fatal error: zlib.h: No such file or directory', 'header “zlib.h”'],
  ['rustc-LLVM ERROR: IO failure on output stream: No space left on device', 'out of storage'],
  ['collect2: fatal error: ld terminated with signal 7 [Bus error]', 'out of storage'],
])('explains %j', (errorText, expectedPhrase) => {
  expect(explainBuildError(errorText)).toContain(expectedPhrase);
});

test('adds nothing to an ordinary compiler error', () => {
  const summary = { errorText: 'error[E0308]: mismatched types', hasProgramStarted: false };

  expect(explainFailure(101, summary)).toBeNull();
});

test('does not report a killed compiler for source code that mentions SIGKILL', () => {
  const errorText = 'error[E0425]: cannot find value `SIGKILL` in this scope';

  expect(explainFailure(101, { errorText, hasProgramStarted: false })).toBeNull();
});

test('offers one job when cargo itself is killed', () => {
  const failure = explainFailure(137, { errorText: '', hasProgramStarted: false });

  expect(failure?.canRetryWithOneJob).toBe(true);
});

test('does not offer one job when the program is killed', () => {
  expect(explainFailure(137, { errorText: '', hasProgramStarted: true })).toEqual({
    message: expect.stringContaining('stopped the program'),
    canRetryWithOneJob: false,
  });
});
