import { readFileSync } from 'node:fs';

import { formatManifest, startLoopbackRegistry } from '@tests/support/loopbackRegistry';
import { createRunFixture } from '@tests/support/runs';
import { createTestHostServices } from '@tests/support/testServices';

const MANIFEST = formatManifest('hello', '[dependencies]\ngreeting = "1"');
const VARIABLE_NAMES = ['project_variable', 'dependency_variable'];
const GREETING_CRATE = {
  name: 'greeting',
  version: '1.0.0',
  source: 'pub fn print_number(dependency_variable: u8) { println!("{dependency_variable}"); }',
};

async function runProject(files: Record<string, string>) {
  const fixture = await createRunFixture(await createTestHostServices(), {
    'Cargo.toml': MANIFEST,
    'src/main.rs':
      'fn main() { let project_variable = 1; greeting::print_number(project_variable); }',
    ...files,
  });
  await startLoopbackRegistry(fixture.system, [GREETING_CRATE]);
  const { text } = await fixture.runToEnd();
  const listDebugVariables = () =>
    VARIABLE_NAMES.filter((name) =>
      readFileSync(`${fixture.directory}/target/debug/hello`).includes(name),
    );
  const hasDependencyLines = (profileDirectory: string) =>
    readFileSync(`${fixture.directory}/target/${profileDirectory}/hello`).includes(
      'greeting-1.0.0',
    );
  return { ...fixture, text, listDebugVariables, hasDependencyLines };
}

test('a project whose dev profile has no debug level gets no debuginfo for variables', async () => {
  const { listDebugVariables } = await runProject({
    'Cargo.toml': `${MANIFEST}[profile.dev]\n# debug = true\npanic = "abort"\n[profile.release]\ndebug = true`,
  });

  expect(listDebugVariables()).toEqual([]);
});

test.each([
  ['a table', { 'Cargo.toml': `${MANIFEST}[ profile.dev ] # All\r\n"debug" = true` }],
  ['an inline table', { 'Cargo.toml': `${MANIFEST}[profile]\ndev = { debug = 2 }` }],
  ['a dotted key after a BOM', { 'Cargo.toml': `\uFEFFprofile.dev.debug = true\n${MANIFEST}` }],
  ['cargo’s configuration', { '.cargo/config.toml': '[profile.dev]\ndebug = true' }],
])('a debug level in %s applies to every crate', async (_title, files) => {
  const { listDebugVariables } = await runProject(files);

  expect(listDebugVariables()).toEqual(VARIABLE_NAMES);
});

test('the debug level of one package applies to that package', async () => {
  const { listDebugVariables } = await runProject({
    'Cargo.toml': `${MANIFEST}[profile.dev.package.greeting]\ndebug = true`,
  });

  expect(listDebugVariables()).toEqual(['dependency_variable']);
});

test('a dependency has no line tables by default', async () => {
  const { hasDependencyLines } = await runProject({
    'Cargo.toml': `${MANIFEST}[profile.release]\ndebug = "line-tables-only"`,
  });

  expect(hasDependencyLines('debug')).toBe(false);
});

test('a dependency gets the line tables that the project asks for after a Run', async () => {
  const { hasDependencyLines, runToEnd, writeText } = await runProject({});

  await writeText('Cargo.toml', `${MANIFEST}[profile.dev.package."*"]\ndebug = "line-tables-only"`);
  await runToEnd();

  expect(hasDependencyLines('debug')).toBe(true);
});

test('a dependency keeps the line tables of the release profile', async () => {
  const { system, directory, hasDependencyLines } = await runProject({
    'Cargo.toml': `${MANIFEST}[profile.release]\ndebug = "line-tables-only"`,
  });

  await system.processRunner.runCommand({
    program: 'cargo',
    args: ['build', '-r'],
    cwd: directory,
  });

  expect(hasDependencyLines('release')).toBe(true);
});

test('a debug level that is added after a Run applies to the next one', async () => {
  const { listDebugVariables, runToEnd, writeText } = await runProject({});

  await writeText('Cargo.toml', `${MANIFEST}[profile.dev]\ndebug = true`);
  await runToEnd();

  expect(listDebugVariables()).toEqual(VARIABLE_NAMES);
});

test('the project’s own rustc wrapper stays in effect', async () => {
  const { text } = await runProject({
    '.cargo/config.toml': 'build.rustc-wrapper = "absent-wrapper"',
  });

  expect(text).toContain('could not execute process `absent-wrapper');
});
