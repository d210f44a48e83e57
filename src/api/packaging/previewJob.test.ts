import { createFakeServices } from '@dev/fake/createFakeServices';
import { createPosixError } from '@dev/posixError';
import { formatManifest } from '@tests/support/loopbackRegistry';
import { createGuiProject } from '@tests/support/packaging/guiProject';
import { createRunDriver, createRunFixture } from '@tests/support/runs';
import { startTestApp } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

async function createFixture() {
  const services = createFakeServices();
  const app = await startTestApp(services);
  return {
    ...createRunDriver(app, await createGuiProject(app)),
    app,
    packaging: services.packaging,
  };
}

async function openPreview() {
  const fixture = await createFixture();
  const runId = await fixture.startRun();
  await waitUntil(() => fixture.packaging.getPreviewRequest() !== undefined);
  return { ...fixture, runId };
}

test('Run opens the library that was built for Android', async () => {
  const { packaging } = await openPreview();

  expect(packaging.getPreviewRequest()?.libraryPath).toMatch(
    /\/aarch64-linux-android\/debug\/lib\w+\.so$/,
  );
});

test('Run previews a binary project that has just gained a GUI crate', async () => {
  const { writeText, runToEnd } = await createRunFixture(createFakeServices());
  await writeText('Cargo.toml', formatManifest('hello', '[dependencies]\nwinit = "0.30"'));

  expect(await runToEnd()).toMatchObject({ command: 'preview (debug)' });
});

test('closing the preview ends the run as a success, with its output', async () => {
  const { packaging, runId, waitForRunEnd } = await openPreview();

  packaging.exitPreview(0, 'Cleared 2 strokes\n');

  expect(await waitForRunEnd(runId)).toMatchObject({
    state: 'succeeded',
    text: expect.stringContaining('Cleared 2 strokes'),
  });
});

test.each([
  [3, 'The app exited with code 3.'],
  [101, 'The app panicked.'],
  [137, 'Android stopped the app.'],
  [139, 'The app crashed.'],
])('exit code %d fails the run with "%s"', async (exitCode, message) => {
  const { packaging, runId, waitForRunEnd } = await openPreview();

  packaging.exitPreview(exitCode);

  expect(await waitForRunEnd(runId)).toMatchObject({ state: 'failed', failure: { message } });
});

test('Stop closes the preview and cancels the run', async () => {
  const { packaging, runId, stopRun, getRun } = await openPreview();

  await stopRun(runId);

  expect(packaging.getPreviewRequest()).toBeUndefined();
  expect(getRun(runId).state).toBe('cancelled');
});

test('Run again replaces the open preview', async () => {
  const { app, runId, startRun, getRun } = await openPreview();

  const secondRunId = await startRun();
  await waitUntil(() => secondRunId in app.stores.builds.getState().programs);

  expect([getRun(runId).state, getRun(secondRunId).state]).toEqual(['cancelled', 'running']);
});

test('Run in a second project leaves the first preview open and says why', async () => {
  const { app, runId, getRun } = await openPreview();
  const secondProject = await createGuiProject(app, 'egui', 'second');

  const { failure } = await createRunDriver(app, secondProject).runToEnd();

  expect(failure?.message).toContain('Another preview is open');
  expect(getRun(runId).state).toBe('running');
});

test('a start that Android drops asks the user to run again', async () => {
  const { packaging, runToEnd } = await createFixture();
  jest.spyOn(packaging, 'runPreview').mockRejectedValue(createPosixError('ETIMEDOUT', 'libapp.so'));

  expect((await runToEnd()).failure?.message).toContain('only while Peacrab is on screen');
});
