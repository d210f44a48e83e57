import { execFileSync } from 'node:child_process';
import { chmod } from 'node:fs/promises';

import { MAX_LOG_BYTES } from '@/api/build/runLog';
import { MAX_LINE_LENGTH } from '@/lib/output/ansiLines';
import { getPlainText, HEAD_ROW_COUNT, TAIL_ROW_COUNT } from '@/lib/output/OutputBuffer';
import { formatManifest } from '@tests/support/loopbackRegistry';
import { createRunFixture } from '@tests/support/runs';
import { createTestHostServices } from '@tests/support/testServices';
import { waitUntil } from '@tests/support/waitUntil';

async function createFixture(files: Record<string, string>) {
  return createRunFixture(await createTestHostServices(), files);
}

/** A zombie has ended, even where no init process reaps it. */
function listLivePids() {
  const lines = execFileSync('ps', ['-A', '-o', 'pid=,stat='], { encoding: 'utf8' }).split('\n');
  return lines.filter((line) => !line.includes('Z')).map((line) => parseInt(line, 10));
}

test.each([
  ['lines without end', 'println'],
  ['one endless line', 'print'],
])('bounds the screen and the log, and stops, when a program prints %s', async (_title, macro) => {
  const { stores, system, startRun, stopRun, waitForRunEnd } = await createFixture({
    'src/main.rs': `fn main() { loop { ${macro}!("{}", "é".repeat(500)); } }`,
  });
  const runId = await startRun();
  const readOutput = () => stores.builds.getState().readOutput(runId);
  await waitUntil(async () => ((await readOutput()).rows.at(-1)?.index ?? 0) > 2 * TAIL_ROW_COUNT);

  const screenText = getPlainText(await readOutput());
  await stopRun(runId);

  const { state, logPath } = await waitForRunEnd(runId);
  const logInfo = await system.fileSystem.getFileInfo(`${system.directories.data}/${logPath}`);
  expect(screenText.length).toBeLessThan((HEAD_ROW_COUNT + TAIL_ROW_COUNT) * (MAX_LINE_LENGTH + 1));
  expect(logInfo?.sizeBytes).toBeLessThanOrEqual(MAX_LOG_BYTES);
  expect(state).toBe('cancelled');
});

test('keeps the first line and a panic around more output than a log holds', async () => {
  const { runToEnd } = await createFixture({
    'src/main.rs': `fn main() {
      println!("first");
      for _ in 0..30_000 { println!("{}", "x".repeat(500)); }
      panic!("last");
    }`,
  });

  const { text } = await runToEnd();

  expect(text.slice(0, 1_000)).toContain('\nfirst\n');
  expect(text.slice(-1_000)).toContain('\nlast\n');
});

test('leaves no descendant after Stop during a build script', async () => {
  const { readText, startRun, stopRun } = await createFixture({
    pid: '',
    'build.rs': `fn main() {
      let script = "trap '' INT; echo $$ > pid; exec sleep 600";
      std::process::Command::new("sh").args(["-c", script]).status().unwrap();
    }`,
  });
  const runId = await startRun();
  await waitUntil(async () => (await readText('pid')) !== '');
  const pid = Number(await readText('pid'));
  expect(listLivePids()).toContain(pid);

  await stopRun(runId);

  await waitUntil(() => !listLivePids().includes(pid), 10_000);
});

test('offers one job after rustc is killed, and builds with it', async () => {
  const { system, project, directory, runToEnd } = await createFixture({
    '.cargo/config.toml': '[build]\nrustc-workspace-wrapper = "./wrapper.sh"\n',
    'wrapper.sh': `#!/bin/sh
      if [ "$CARGO_CRATE_NAME" = hello ] && [ "$CARGO_BUILD_JOBS" != 1 ]; then kill -KILL $$; fi
      exec "$@"`,
  });
  await chmod(`${directory}/wrapper.sh`, 0o755);

  expect((await runToEnd()).failure).toEqual({
    message: expect.stringContaining('Android stopped the compiler'),
    canRetryWithOneJob: true,
  });

  system.cargoScheduler.limitToOneJob(project.id);
  expect((await runToEnd()).state).toBe('succeeded');
});

test.each([
  [
    'the required Rust version',
    { 'Cargo.toml': formatManifest('hello', 'rust-version = "1.900"') },
    'hello@1.0.0 requires 1.900',
  ],
  [
    'a future edition',
    { 'Cargo.toml': '[package]\nname = "hello"\nedition = "2039"\n' },
    'the 2039 edition',
  ],
  [
    'a missing system library',
    { 'src/main.rs': '#[link(name = "absent")] unsafe extern "C" {} fn main() {}' },
    'the system library “absent”',
  ],
])('names %s', async (_title, files, expectedPhrase) => {
  const { runToEnd } = await createFixture(files);

  expect((await runToEnd()).failure?.message).toContain(expectedPhrase);
});

test('shows the line of a manifest error', async () => {
  const { runToEnd } = await createFixture({ 'Cargo.toml': '[package]\nname = \n' });

  expect(await runToEnd()).toMatchObject({
    state: 'failed',
    text: expect.stringContaining('--> Cargo.toml:2:'),
  });
});
