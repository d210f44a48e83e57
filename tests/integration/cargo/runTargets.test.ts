import { formatManifest } from '@tests/support/loopbackRegistry';
import { createRunFixture } from '@tests/support/runs';
import { createTestHostServices } from '@tests/support/testServices';
import { waitUntil } from '@tests/support/waitUntil';

async function createFixture(files: Record<string, string> = {}) {
  const fixture = await createRunFixture(await createTestHostServices(), files);
  return { ...fixture, runTargets: fixture.stores.runTargets.getState() };
}

test('runs an example of a workspace member with the chosen settings', async () => {
  const { runTargets, project, runToEnd } = await createFixture({
    'Cargo.toml': '[workspace]\nresolver = "3"\nmembers = ["app", "shapes"]\n',
    'app/Cargo.toml': formatManifest('app'),
    'app/src/main.rs': 'fn main() {}',
    'shapes/Cargo.toml': formatManifest('shapes', '[features]\ncolor = []'),
    'shapes/src/lib.rs': '',
    'shapes/examples/demo.rs': `fn main() {
      println!("{:?}", std::env::args().skip(1).collect::<Vec<_>>());
      println!("{}", std::env::var("GREETING").unwrap());
      println!("color={} debug={}", cfg!(feature = "color"), cfg!(debug_assertions));
    }`,
  });

  await runTargets.updateConfiguration(project.id, {
    packageName: 'shapes',
    target: { kind: 'example', name: 'demo' },
    argumentsText: '--name "two words" $HOME',
    environmentText: 'GREETING="good day"',
    features: ['color'],
    profile: 'release',
  });

  expect((await runToEnd()).text).toContain(
    '["--name", "two words", "$HOME"]\ngood day\ncolor=true debug=false',
  );
});

test('links an error in a file with an unusual name, counting columns in UTF-16', async () => {
  const path = 'src/-my #1 [100%] модуль.rs';
  const { runToEnd } = await createFixture({
    'src/main.rs': '#[path = "-my #1 [100%] модуль.rs"] mod other; fn main() {}',
    [path]: 'const A: (&str, i32) = ("🦀", "a");',
  });

  const { rows } = await runToEnd();

  expect(rows.find((row) => row.kind === 'message')?.message.location).toEqual({
    path,
    line: 0,
    column: 30,
  });
});

test('shows Clippy’s warnings', async () => {
  const { runTargets, project, waitForRunEnd } = await createFixture({
    'src/main.rs': 'fn get_one() -> u8 { return 1; } fn main() { get_one(); }',
  });

  const { text } = await waitForRunEnd(await runTargets.runSubcommand(project, 'clippy'));

  expect(text.match(/warning: unneeded `return`/g)).toHaveLength(1);
});

test('lists build output in Storage until Clean removes it', async () => {
  const { stores, runTargets, project, runToEnd, waitForRunEnd } = await createFixture();
  const { measureUsage } = stores.storage.getState();
  await runToEnd();
  expect((await measureUsage()).buildOutputs[0]?.sizeBytes).toBeGreaterThan(100_000);

  await waitForRunEnd(await runTargets.cleanProject(project));

  expect((await measureUsage()).buildOutputs).toEqual([]);
});

test('compiles nothing on Run after Run in terminal', async () => {
  const { stores, runTargets, project, runToEnd } = await createFixture();
  await runTargets.runInTerminal(project);
  await waitUntil(() => stores.terminal.getState().sessions[0]?.state === 'exited');

  expect(await runToEnd()).toMatchObject({
    state: 'succeeded',
    text: expect.not.stringContaining('Compiling'),
  });
});

test('compiles nothing on Run after a background build', async () => {
  const { stores, directory, readText, runToEnd } = await createFixture();
  const { openFile, dispatchTransaction, saveFile } = stores.openFiles.getState();
  await runToEnd();
  const fileId = (await openFile(`${directory}/src/main.rs`))!;
  const from = (await readText('src/main.rs')).indexOf('world');
  dispatchTransaction(fileId, { changes: { from, insert: 'prebuilt ' } });
  await saveFile(fileId);
  await waitUntil(async () =>
    (await readText('target/debug/hello').catch(() => '')).includes('prebuilt world'),
  );

  const { text } = await runToEnd();

  expect(text).toContain('Hello, prebuilt world!');
  expect(text).not.toContain('Compiling');
});
