import { FULL_SCREEN_SOURCE, SINGLE_KEY_SOURCE } from '@tests/support/interactivePrograms';
import { createRunFixture } from '@tests/support/runs';
import { createTestHostServices } from '@tests/support/testServices';
import { waitUntil } from '@tests/support/waitUntil';

async function createFixture(source: string) {
  const fixture = await createRunFixture(await createTestHostServices(), { 'src/main.rs': source });

  async function waitForKeyMode(runId: string) {
    const findScreen = () => fixture.stores.builds.getState().programs[runId]?.screen;
    await waitUntil(() => findScreen()?.readsKeys === true);
    return findScreen()!.pty;
  }

  return { ...fixture, waitForKeyMode };
}

test('gives single keys to a program in raw mode, starting with those typed before', async () => {
  const { startRun, waitForInput, waitForKeyMode, waitForRunEnd } = await createFixture(
    SINGLE_KEY_SOURCE.replace('enter_raw_mode();', 'read_through(b"\\n"); enter_raw_mode();'),
  );
  const runId = await startRun();
  const input = await waitForInput(runId);

  input.sendLine('name');
  input.setDraft('a');
  (await waitForKeyMode(runId)).sendKeys([{ key: 'b' }, { key: 'q' }]);

  expect((await waitForRunEnd(runId)).text).toMatch(/hello`\nname\nPress q\nBefore q: "ab"$/);
});

test('keeps the last frame of a full-screen program that is stopped', async () => {
  const { startRun, stopRun, waitForKeyMode, waitForRunEnd } =
    await createFixture(FULL_SCREEN_SOURCE);
  const runId = await startRun();
  const { emulator } = await waitForKeyMode(runId);
  await waitUntil(() => emulator.getFrame().isAlternateScreen);

  await stopRun(runId);

  expect((await waitForRunEnd(runId)).text).toMatch(/hello`\n\n\n {4}@$/);
});

test('logs only the final state of progress bars that redraw earlier lines', async () => {
  const { runToEnd } = await createFixture(`fn main() {
    for number in 0..3000 { println!("line {number}"); }
    println!("a 0%\\nb 0%");
    println!("\\x1b[2Aa 100%\\nb 100%");
  }`);

  const lines = (await runToEnd()).text.split('hello`\n')[1]!.split('\n');

  const numberedLines = Array.from({ length: 3000 }, (_, number) => `line ${number}`);
  expect(lines).toEqual([...numberedLines, 'a 100%', 'b 100%']);
});

test('starts a program on a color terminal of the display’s size', async () => {
  const { stores, runToEnd } = await createFixture(`fn main() {
    println!("{}", std::env::var("TERM").unwrap());
    std::process::Command::new("stty").arg("size").status().unwrap();
  }`);
  stores.builds.getState().resizeDisplay({ columnCount: 33, rowCount: 11 });

  expect((await runToEnd()).text).toMatch(/xterm-256color\n11 33$/);
});

test('Rerun failed runs the failed test and doctest, and no other', async () => {
  const { stores, project, waitForRunEnd } = await createRunFixture(
    await createTestHostServices(),
    {
      'src/lib.rs': `/// \`\`\`\n/// panic!();\n/// \`\`\`\npub fn documented() {}
        #[test] fn passes() {}
        #[test] fn fails() { panic!() }`,
    },
  );
  const { rerunFailedTests, testOpenPackage } = stores.runTargets.getState();
  const firstRun = await waitForRunEnd(await testOpenPackage(project));

  const { testResults } = await waitForRunEnd(await rerunFailedTests(project, firstRun));

  expect(testResults.map(({ name }) => name)).toEqual([
    'fails',
    'src/lib.rs - documented (line 1)',
  ]);
});
