import { existsSync, readFileSync } from 'node:fs';

import { registerCleanup } from '@tests/support/cleanup';
import { isProcessAlive } from '@tests/support/isProcessAlive';
import { startCheckSession } from '@tests/support/problems/problemsSession';
import {
  createLibraryFiles,
  EMPTY_MAIN,
  formatDemoManifest,
  formatMacro,
  formatMain,
  MACRO_PROJECT_FILES,
} from '@tests/support/problems/sources';
import { waitUntil } from '@tests/support/waitUntil';

/** Longer than the check's debounce, so that each keystroke requests a check. */
const KEYSTROKE_INTERVAL_MS = 1_000;

test.each([
  {
    path: 'build.rs',
    files: { 'build.rs': EMPTY_MAIN },
    formatSource: (statements: string) => `fn main() { ${statements} }`,
  },
  {
    path: 'macros/src/lib.rs',
    files: MACRO_PROJECT_FILES,
    formatSource: (statements: string) => formatMacro(`${statements} "1".parse().unwrap()`),
  },
])('recovers when an endless loop is removed from $path', async ({ path, files, formatSource }) => {
  const session = await startCheckSession(files);
  const pidPath = `${session.system.directories.data}/pid`;
  const readPid = () => (existsSync(pidPath) ? Number(readFileSync(pidPath, 'utf8')) : 0);
  const writePid = `std::fs::write("${pidPath}", std::process::id().to_string()).unwrap();`;
  await session.setText(formatSource(`${writePid} loop { std::thread::park() }`), path);
  await waitUntil(() => readPid() > 0);

  await session.setText(formatSource(''), path);
  await session.setText(formatMain('"a"'));

  expect(await session.listProblems()).toEqual(['src/main.rs:1 E0308']);
  expect(isProcessAlive(readPid())).toBe(false);
});

test('gets past a slow path dependency while the user keeps typing', async () => {
  const session = await startCheckSession({
    ...createLibraryFiles('slow', 'slow'),
    'slow/build.rs': 'fn main() { std::thread::sleep(std::time::Duration::from_secs(5)); }',
  });
  await session.setText(formatDemoManifest('[dependencies]\nslow.path = "slow"'), 'Cargo.toml');
  await session.setText(`${formatMain('slow::get_value(1)')}$0`);

  const timer = setInterval(() => session.typeText(' '), KEYSTROKE_INTERVAL_MS);
  registerCleanup(() => clearInterval(timer));
  await waitUntil(() => session.listDiagnostics().length > 0);

  expect(session.listDiagnostics()).toMatchObject([{ code: 'E0061' }]);
});

test('reports a failed build script with its output, beside an error in another member', async () => {
  const session = await startCheckSession({
    'Cargo.toml': formatDemoManifest('[workspace]\nmembers = ["geo"]'),
    'src/main.rs': formatMain('"a"'),
    ...createLibraryFiles('geo', 'geo'),
    'geo/build.rs': 'fn main() { panic!("try --offline") }',
  });

  expect(await session.listProblems()).toEqual(['geo/Cargo.toml:1 error', 'src/main.rs:1 E0308']);
  expect(session.listDiagnostics()).toContainEqual(
    expect.objectContaining({ fullMessage: expect.stringContaining('try --offline') }),
  );
});

test('reports a procedural macro that ends the compiler', async () => {
  const session = await startCheckSession({
    ...MACRO_PROJECT_FILES,
    'macros/src/lib.rs': formatMacro('std::process::abort()'),
  });

  expect(await session.listProblems()).toEqual(['Cargo.toml:1 error']);
});
