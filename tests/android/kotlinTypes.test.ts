import { readdirSync, readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import { getErrorMessage } from '@/lib/errors';
import { runMaven } from '@tests/support/kotlinCore';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';

// The compiler gets the modules and Expo's sources, and no Android class. It fails in each file
// that needs one, and still checks the others, their calls into the failing files included.

const INJECTED_ERRORS_PATH = resolve('tests/android/fixtures/PlantedErrors.kt');

/** An import, or the definition of a view, whose class must extend Android's. */
const ANDROID_CLASS_PATTERN = /^import android\.|^ +View\(/m;

/** Expo overloads these for `Bundle` and `CoroutineScope`, and a missing type accepts any value. */
const AMBIGUOUS_CALL_PATTERN = /^(sendEvent|runOnQueue)\(/;

const ERROR_LINE_PATTERN = /^\[ERROR\] (.+\.kt): \((\d+), (\d+)\) (.*)$/gm;

const checkedPaths = readdirSync('modules', { recursive: true, encoding: 'utf8' })
  .filter((path) => /\/src\/main\/.*\.kt$/.test(path))
  .map((path) => resolve('modules', path))
  .filter((path) => !ANDROID_CLASS_PATTERN.test(readFileSync(path, 'utf8')));

let compilerOutput: string;

function listErrors(path: string) {
  const lines = readFileSync(path, 'utf8').split('\n');
  return [...compilerOutput.matchAll(ERROR_LINE_PATTERN)]
    .filter(([, errorPath]) => errorPath === path)
    .flatMap(([, , lineNumber, column, message]) => {
      const line = lines[Number(lineNumber) - 1]!;
      const isSpurious =
        message!.startsWith('Overload resolution ambiguity') &&
        AMBIGUOUS_CALL_PATTERN.test(line.slice(Number(column) - 1));
      return isSpurious ? [] : [{ path, line, message }];
    });
}

// The first run downloads the Kotlin compiler.
beforeAll(async () => {
  const args = [`-DbuildDirectory=${await createTemporaryDirectory()}`, 'kotlin:compile@bindings'];
  compilerOutput = await runMaven(args).catch(getErrorMessage);
}, 600_000);

test('the Kotlin that needs no Android class has no type error', () => {
  expect(checkedPaths.flatMap(listErrors)).toEqual([]);
});

test('the type check finds the injected errors', () => {
  const lines = readFileSync(INJECTED_ERRORS_PATH, 'utf8').split('\n');

  expect(listErrors(INJECTED_ERRORS_PATH).map(({ line }) => line)).toEqual(
    lines.filter((line) => line.endsWith('// error')),
  );
});

test('the type check covers every module definition of the toolchain package', () => {
  const config = JSON.parse(readFileSync('modules/toolchain/expo-module.config.json', 'utf8')) as {
    android: { modules: string[] };
  };
  const classNames = config.android.modules.map((name) => name.split('.').at(-1));

  expect(checkedPaths.map((path) => basename(path, '.kt'))).toEqual(
    expect.arrayContaining(classNames),
  );
});
