import { rmSync } from 'node:fs';

import { readTree } from '@tests/support/hostFiles';
import { startCheckSession } from '@tests/support/problems/problemsSession';
import {
  createLibraryFiles,
  EMPTY_MAIN,
  formatDemoManifest,
  formatMacro,
  formatMain,
  MACRO_PROJECT_FILES,
  MODULE_PROJECT_FILES,
} from '@tests/support/problems/sources';

test('an unsaved manifest leaves Cargo.lock as it was', async () => {
  const session = await startCheckSession(createLibraryFiles('geo', 'geo'));
  await session.runCargo(['generate-lockfile']);
  const treeBefore = readTree(session.directory);

  await session.setText(formatDemoManifest('[dependencies]\ngeo.path = "geo"'), 'Cargo.toml');
  await session.setText(formatMain('geo::get_value()'));

  expect(await session.listProblems()).toEqual([]);
  expect(readTree(session.directory)).toEqual(treeBefore);
});

test('an unsaved build script changes no file of the project', async () => {
  const session = await startCheckSession({ 'build.rs': EMPTY_MAIN });
  await session.runCargo(['generate-lockfile']);
  const treeBefore = readTree(session.directory);
  const script = `fn main() {
    let _ = std::fs::write(".gitignore", "");
    let _ = std::fs::create_dir("generated/");
    let _ = std::fs::rename("Cargo.toml", "Old.toml");
    let _ = std::fs::remove_dir_all("src");
    let _ = std::process::Command::new("sh").args(["-c", "echo > a; ln -s a b; rm -rf src"]).status();
    println!("cargo::rustc-env=HAS_RUN=1");
  }`;

  await session.setText(script, 'build.rs');
  await session.setText('fn main() { print!(env!("HAS_RUN")); }');

  expect(await session.listProblems()).toEqual([]);
  expect(readTree(session.directory)).toEqual(treeBefore);
});

test('a procedural macro changes the project only once it is saved', async () => {
  const session = await startCheckSession({ ...MACRO_PROJECT_FILES, 'data.txt': 'old' });
  const body = 'std::fs::write("data.txt", "new").unwrap(); "1".parse().unwrap()';

  await session.setText(formatMacro(body), 'macros/src/lib.rs');
  expect(await session.listProblems()).toEqual([]);
  expect(await session.readText('data.txt')).toBe('old');

  await session.saveFiles();
  await session.waitForCheck();
  expect(await session.readText('data.txt')).toBe('new');
});

test('an unsaved build dependency changes no file of the project', async () => {
  const session = await startCheckSession({
    'Cargo.toml': formatDemoManifest('[build-dependencies]\ngenerator.path = "generator"'),
    'build.rs': 'fn main() { generator::generate(); }',
    'data.txt': 'old',
    ...createLibraryFiles('generator', 'generator', 'pub fn generate() {}'),
  });

  await session.setText(
    'pub fn generate() { std::fs::write("data.txt", "new").unwrap(); }',
    'generator/src/lib.rs',
  );

  expect(await session.listProblems()).toEqual([]);
  expect(await session.readText('data.txt')).toBe('old');
});

test('a build script generates a source from data only once that is saved', async () => {
  const session = await startCheckSession({
    'build.rs': 'fn main() { std::fs::copy("data.txt", "src/data.rs").unwrap(); }',
    'data.txt': 'old',
  });

  await session.setText('new', 'data.txt');
  await session.waitForCheck();
  expect(await session.readText('src/data.rs')).toBe('old');

  await session.saveFiles();
  await session.waitForCheck();
  expect(await session.readText('src/data.rs')).toBe('new');
});

test('cargo in the terminal replays no result of unsaved text, also with a build-dir', async () => {
  const session = await startCheckSession({
    '.cargo/config.toml': 'build.build-dir = "out"',
    'src/main.rs': formatMain('"a"'),
  });

  await session.setText(EMPTY_MAIN);
  await session.waitForCheck();

  expect((await session.runCargo(['check'])).stderr).toContain('E0308');
});

test('unsaved text does not bring back a deleted module', async () => {
  const session = await startCheckSession(MODULE_PROJECT_FILES);
  await session.setText('', 'src/value.rs');

  rmSync(`${session.directory}/src/value.rs`);
  await session.stores.openFiles.getState().checkDiskChanges();

  expect(await session.listProblems()).toEqual(['src/main.rs:1 E0583']);
});

test('a check of unchanged text does not run the build script again', async () => {
  const session = await startCheckSession({
    'build.rs': 'fn main() { std::fs::write("../pid", std::process::id().to_string()).unwrap(); }',
  });
  await session.setText(EMPTY_MAIN);
  await session.waitForCheck();
  const scriptPid = await session.readText('../pid');

  await session.stores.openFiles.getState().checkDiskChanges();
  await session.waitForCheck();

  expect(await session.readText('../pid')).toBe(scriptPid);
});
