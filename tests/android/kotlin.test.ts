import { readFile } from 'node:fs/promises';

import { runMaven } from '@tests/support/kotlinCore';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';

// The first run downloads the Kotlin compiler.
jest.setTimeout(600_000);

async function runMavenGoal(goal: string) {
  return runMaven([`-DbuildDirectory=${await createTemporaryDirectory()}`, goal]);
}

async function readPom() {
  return (await readFile('modules/pom.xml', 'utf8')).replaceAll(/\s/g, '');
}

test('all Kotlin passes ktlint', async () => {
  expect(await runMavenGoal('ktlint:check')).toContain('BUILD SUCCESS');
});

test('the Kotlin cores pass their tests', async () => {
  expect(await runMavenGoal('test')).toMatch(/Tests run: [1-9]\d*, Failures: 0, Errors: 0/);
});

test("Maven uses React Native's Kotlin version", async () => {
  const catalog = await readFile('node_modules/react-native/gradle/libs.versions.toml', 'utf8');
  const version = /^kotlin = "(.+)"$/m.exec(catalog)![1]!;

  expect(await readPom()).toContain(`<kotlin.version>${version}</kotlin.version>`);
});

test.each(['commons-compress', 'zstd-jni'])("Maven uses Gradle's version of %s", async (name) => {
  const buildScript = await readFile('modules/toolchain/android/build.gradle', 'utf8');
  const version = new RegExp(`:${name}:([^'@]+)`).exec(buildScript)![1]!;

  expect(await readPom()).toContain(`${name}</artifactId><version>${version}</version>`);
});
