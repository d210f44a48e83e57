import { createFakeServices } from '@dev/fake/createFakeServices';
import { createRunDriver, createRunFixture } from '@tests/support/runs';
import { startTestApp } from '@tests/support/testApp';

const FILES = { 'src/bin/tool.rs': 'fn main() {}' };

test('says how to choose when a project has several binaries', async () => {
  const { runToEnd } = await createRunFixture(createFakeServices(), FILES);

  expect(await runToEnd()).toMatchObject({
    command: 'cargo run --bin hello',
    text: expect.stringContaining('choose Run target'),
  });
});

test.each([
  ['the open binary while no target is chosen', null, 'cargo run --bin tool'],
  [
    'the chosen target while another is open',
    { kind: 'bin', name: 'hello' },
    'cargo run --bin hello',
  ],
] as const)('runs %s', async (_title, target, expectedCommand) => {
  const { stores, project, directory, runToEnd } = await createRunFixture(
    createFakeServices(),
    FILES,
  );
  await stores.runTargets.getState().updateConfiguration(project.id, { target });

  await stores.openFiles.getState().openFile(`${directory}/src/bin/tool.rs`);

  expect((await runToEnd()).command).toBe(expectedCommand);
});

test('remembers the run target after a relaunch', async () => {
  const { services, stores, project, dispose } = await createRunFixture(
    createFakeServices(),
    FILES,
  );
  const { updateConfiguration } = stores.runTargets.getState();
  await updateConfiguration(project.id, {
    target: { kind: 'bin', name: 'tool' },
    profile: 'release',
  });
  await dispose();

  const { runToEnd } = createRunDriver(await startTestApp(services), project);

  expect((await runToEnd()).command).toBe('cargo run --release --bin tool');
});
