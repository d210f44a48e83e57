import { createFakeServices } from '@dev/fake/createFakeServices';
import { NOT_FETCHED_MESSAGE } from '@tests/support/loopbackRegistry';
import { createTestExample, startPractice } from '@tests/support/practice';
import { ECHO_SOURCE } from '@tests/support/runs';
import { respondToDialog, createTestProject } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

const GREETING_EXAMPLE = createTestExample('println!("hello");');
const BUILD_REQUEST = { projectId: null, priority: 'user', cause: 'a build' } as const;

async function startWaitingExample() {
  const session = await startPractice(createFakeServices());
  const { getState } = session.stores.examples;
  void getState().startExample(createTestExample(ECHO_SOURCE));
  await waitUntil(() => Boolean(getState().runs[0]?.input));
  return session;
}

test('a new example stops the one that is running', async () => {
  const { runExample, stores } = await startWaitingExample();

  await runExample(GREETING_EXAMPLE);

  expect(stores.examples.getState().runs.map(({ result }) => result)).toEqual([
    'stopped',
    'success',
  ]);
});

test('a running example holds no cargo lease', async () => {
  const { system } = await startWaitingExample();
  const onWait = jest.fn();

  await system.cargoScheduler.acquireLease({ ...BUILD_REQUEST, onWait });

  expect(onWait).not.toHaveBeenCalled();
});

test('an example waits for a build', async () => {
  const { runExample, stores, system } = await startPractice(createFakeServices());
  const lease = await system.cargoScheduler.acquireLease(BUILD_REQUEST);

  const run = runExample(GREETING_EXAMPLE);
  await waitUntil(() => stores.examples.getState().runs[0]?.stepLabel === 'Waiting for a build');
  lease.release();

  expect(await run).toMatchObject({ result: 'success' });
});

test('an example that needs a download says so offline', async () => {
  const { runExample, services } = await startPractice(createFakeServices());
  services.device.state.isOnline = false;

  expect(await runExample(createTestExample('use rand::Rng;'))).toMatchObject({
    result: 'error',
    failure: NOT_FETCHED_MESSAGE,
  });
});

test('an example does not build the crates of a project that is not trusted', async () => {
  const session = await startPractice(createFakeServices());
  const { project } = await createTestProject(session);
  await session.stores.projects.getState().updateProject(project.id, { isTrusted: false });

  const run = session.runExample(createTestExample('hello::greet();', 'rust', 'api'));
  await respondToDialog(session, null);

  expect(await run).toMatchObject({ result: 'error', text: '' });
});
