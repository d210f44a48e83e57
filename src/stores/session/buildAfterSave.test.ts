import { MAX_SHORT_BUILD_MS } from '@/api/build/BackgroundBuilder';
import type { Diagnostic } from '@/lib/model/diagnostic';
import { createFakeServices } from '@dev/fake/createFakeServices';
import { runFakeCargo } from '@dev/fake/programs/cargo';
import { registerCleanup } from '@tests/support/cleanup';
import { createRunFixture } from '@tests/support/runs';

import { BACKGROUND_BUILD_DELAY_MS } from './buildAfterSave';

const BUILD_DURATION_MS = 2_000;

/** A project that has run once, under fake timers, with a `cargo build` that takes time. */
async function createFixture() {
  const fixture = await createRunFixture(createFakeServices());
  const { services, stores, directory } = fixture;
  const { openFile, dispatchTransaction, saveFile } = stores.openFiles.getState();
  await stores.settings.getState().updateSettings({ autoSaveDelaySec: 0 });
  await fixture.runToEnd();

  jest.useFakeTimers();
  registerCleanup(jest.useRealTimers);
  const durationsMs: Record<string, number> = { build: BUILD_DURATION_MS };
  services.process.programs.set('cargo', async (context) => {
    const durationMs = durationsMs[context.args[0]!];
    if (durationMs !== undefined) await new Promise((resolve) => setTimeout(resolve, durationMs));
    return runFakeCargo(context);
  });

  async function editFile(path = 'src/main.rs') {
    const fileId = (await openFile(`${directory}/${path}`))!;
    dispatchTransaction(fileId, { changes: { from: 0, insert: '\n' } });
    return fileId;
  }

  return {
    ...fixture,
    durationsMs,
    editFile,
    saveEdit: async (path?: string) => {
      await saveFile(await editFile(path));
      await jest.advanceTimersByTimeAsync(BACKGROUND_BUILD_DELAY_MS);
    },
    listBuilds: () => services.process.spawnRecords.filter(({ args }) => args[0] === 'build'),
  };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

test('builds offline after a save, without a BuildRun', async () => {
  const { stores, saveEdit, listBuilds } = await createFixture();

  await saveEdit();

  expect(listBuilds()).toMatchObject([{ args: expect.arrayContaining(['--offline']) }]);
  expect(Object.keys(stores.builds.getState().runs)).toHaveLength(1);
});

function reportError({ stores, project }: Fixture) {
  const range = { startLine: 0, startCol: 0, endLine: 0, endCol: 1 };
  const diagnostic = {
    fileUri: 'file:///a.rs',
    range,
    severity: 'error',
    message: '',
  } as Diagnostic;
  stores.diagnostics.setState({
    projectId: project.id,
    diagnosticsByPath: new Map([['/a.rs', [diagnostic]]]),
  });
}

async function runLongBuild({ durationsMs, startRun }: Fixture) {
  durationsMs.run = MAX_SHORT_BUILD_MS + 1;
  await startRun();
  await jest.advanceTimersByTimeAsync(durationsMs.run);
}

test.each<[string, (fixture: Fixture) => unknown]>([
  ['the setting is off', ({ stores }) => stores.settings.setState({ backgroundBuild: false })],
  ['battery saver is on', ({ services }) => (services.device.state.isBatterySaverOn = true)],
  ['storage is low', ({ services }) => (services.device.state.freeStorageBytes = 0)],
  ['memory is low', ({ services }) => services.device.emitLowMemory()],
  ['the project has an error', reportError],
  ['the last build was long', runLongBuild],
  [
    'the build output was deleted',
    ({ stores, project }) => stores.storage.getState().deleteBuildOutput(project),
  ],
  ['the manifest has changed since the last Run', ({ saveEdit }) => saveEdit('Cargo.toml')],
])('does not build when %s', async (_title, prepareCondition) => {
  const fixture = await createFixture();
  await prepareCondition(fixture);

  await fixture.saveEdit();

  expect(fixture.listBuilds()).toEqual([]);
});

test('waits until the compiler has checked the saved text', async () => {
  const { stores, saveEdit, listBuilds } = await createFixture();
  stores.diagnostics.setState({ isChecking: true });

  await saveEdit();
  expect(listBuilds()).toHaveLength(0);

  stores.diagnostics.setState({ isChecking: false });
  await jest.advanceTimersByTimeAsync(BACKGROUND_BUILD_DELAY_MS);
  expect(listBuilds()).toHaveLength(1);
});

test('does not build for the save that Run makes', async () => {
  const { editFile, startRun, listBuilds } = await createFixture();
  await editFile();

  await startRun();
  await jest.advanceTimersByTimeAsync(BACKGROUND_BUILD_DELAY_MS);

  expect(listBuilds()).toEqual([]);
});

test('stops for a user’s command', async () => {
  const { stores, project, saveEdit, listBuilds } = await createFixture();
  await saveEdit();

  await stores.runTargets.getState().runSubcommand(project, 'clippy');
  await jest.advanceTimersByTimeAsync(0);

  expect(listBuilds()).toMatchObject([{ receivedSignals: ['INT'] }]);
});

test('stops for a command in the terminal', async () => {
  const { stores, project, durationsMs, saveEdit, listBuilds } = await createFixture();
  durationsMs.test = BUILD_DURATION_MS;
  await saveEdit();

  await stores.terminal.getState().startSession(project, { program: 'cargo', args: ['test'] });

  expect(listBuilds()).toMatchObject([{ receivedSignals: ['INT'] }]);
});

test('stops for a Run that saves newer text', async () => {
  const { saveEdit, editFile, startRun, listBuilds } = await createFixture();
  await saveEdit();
  await editFile();

  await startRun();

  expect(listBuilds()).toMatchObject([{ receivedSignals: ['INT'] }]);
});

test('finishes for a Run of the same text', async () => {
  const { saveEdit, startRun, getRun, listBuilds } = await createFixture();
  await saveEdit();

  const runId = await startRun();
  await jest.advanceTimersByTimeAsync(BUILD_DURATION_MS);

  expect(listBuilds()).toMatchObject([{ exitCode: 0 }]);
  expect(getRun(runId).state).toBe('succeeded');
});
