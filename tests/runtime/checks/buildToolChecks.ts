import type { Sandbox } from '@tests/support/sandbox/Sandbox';

/** Finds and loads libclang as bindgen does, and prints the number of errors in a C file. */
const LIBCLANG_SCRIPT = `
  printf '#include <%s.h>\\n' stddef stdio > sample.c
  python3 - "$(llvm-config --prefix)/lib/libclang.so" <<'END'
import ctypes, sys
clang = ctypes.CDLL(sys.argv[1])
clang.clang_createIndex.restype = clang.clang_parseTranslationUnit.restype = ctypes.POINTER(ctypes.c_char)
unit = clang.clang_parseTranslationUnit(clang.clang_createIndex(0, 1), b"sample.c", None, 0, None, 0, 0)
assert unit
print(clang.clang_getNumDiagnostics(unit))
END`;

export function defineBuildToolChecks(getSandbox: () => Sandbox) {
  test('a build script compiles C++ with CMake', async () => {
    const cwd = await getSandbox().copyFixture('cmake-library');

    expect(await getSandbox().runScript('cargo run', { cwd })).toBe('4 digits');
  });

  test.each([
    ['Perl loads a compiled module', `perl -MDigest::MD5=md5_hex -e 'print length md5_hex'`, '32'],
    [
      'a Python script starts a child process',
      `printf '%s\\n' '#!/usr/bin/env python3' 'import subprocess' 'subprocess.run(["echo", "child"])' > script
       chmod +x script
       ./script`,
      'child',
    ],
    ['libclang finds the system headers', LIBCLANG_SCRIPT, '0'],
    [
      'Ninja runs a rule',
      `printf '%s\\n' 'rule write' '  command = echo built > $out' 'build output: write' > build.ninja
       ninja --quiet
       cat output`,
      'built',
    ],
    [
      'protoc finds the well-known types',
      `printf '\\x08\\x03' | protoc --decode=google.protobuf.Duration google/protobuf/duration.proto`,
      'seconds: 3',
    ],
    [
      'a C program links the system SQLite',
      `echo 'int main(void) { printf("%d", sqlite3_complete("SELECT 1;")); }' > probe.c
       cc -include sqlite3.h -include stdio.h probe.c $(pkg-config --libs sqlite3)
       ./a.out`,
      '1',
    ],
  ])('%s', async (_description, script, expectedOutput) => {
    expect(await getSandbox().runScript(script)).toBe(expectedOutput);
  });
}
