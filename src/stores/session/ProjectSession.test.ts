import { delay } from 'es-toolkit';

import { runFakeCargo } from '@dev/fake/programs/cargo';
import {
  advancePastDebounces,
  createFakeLanguageSession,
} from '@tests/support/fakeLanguageSession';
import { formatManifest } from '@tests/support/loopbackRegistry';
import { createTestProject } from '@tests/support/testApp';

const TWO_BINARY_FILES = {
  'Cargo.toml': formatManifest('demo', '[features]\nloud = []'),
  'src/bin/other.rs': 'fn main() {}',
};

/** Ends during the second `advancePastDebounces`. */
const SLOW_BUILD_DURATION_MS = 3_000;

async function startSession(files?: Record<string, string>) {
  const session = await createFakeLanguageSession(files);
  await session.startServer();
  return session;
}

test('reloads the visible file when it changes on disk', async () => {
  const session = await startSession();

  await session.writeText('src/main.rs', 'fn changed() {}');
  await advancePastDebounces();

  expect(session.getActiveFile().content.toString()).toBe('fn changed() {}');
});

test('does not poll the disk while another screen is visible', async () => {
  const session = await startSession();
  session.stores.session.getState().reportScreenChange({ isEditor: false });

  await session.writeText('src/main.rs', 'fn changed() {}');
  await advancePastDebounces();

  expect(session.getActiveFile().content.toString()).toContain('Hello, world!');
});

test('leaves no process and no problem when another project opens', async () => {
  const session = await startSession({ 'src/main.rs': 'let y: i32 = "a";' });
  session.stores.session.getState().reportScreenChange({ isEditor: false });

  await createTestProject(session, 'other');
  await advancePastDebounces();

  const { spawnRecords } = session.services.process;
  expect(spawnRecords.filter(({ exitCode }) => exitCode === null)).toEqual([]);
  expect(session.listDiagnostics()).toEqual([]);
});

test('analyzes a renamed project in its new directory', async () => {
  const session = await startSession();

  await session.stores.projects.getState().renameProject(session.project.id, 'renamed');
  await advancePastDebounces();

  expect(session.getServerState()).toMatchObject({
    status: 'ready',
    project: { projectDirectory: expect.stringMatching(/\/renamed$/) },
  });
});

test('a GUI crate in Cargo.toml makes the open project a GUI project', async () => {
  const { stores, writeText } = await startSession();

  await writeText('Cargo.toml', formatManifest('demo', '[dependencies]\nwinit = "0.30"'));
  await stores.openFiles.getState().checkDiskChanges();
  await advancePastDebounces();

  expect(stores.projects.getState().projects).toMatchObject([{ kind: 'gui' }]);
});

test('nothing else starts while a repeated Run compiles', async () => {
  const { stores, project, services } = await startSession();
  const { programs, spawnRecords } = services.process;
  async function startRun() {
    await stores.runTargets.getState().runProject(project);
    await advancePastDebounces();
  }
  // The first Run writes Cargo.lock, so the second reads the workspace once more.
  await startRun();
  await startRun();
  programs.set('cargo', async (context) => {
    if (context.args[0] === 'run') await delay(SLOW_BUILD_DURATION_MS);
    return runFakeCargo(context);
  });
  const previousCount = spawnRecords.length;

  await startRun();

  const subcommands = spawnRecords.slice(previousCount).map(({ args }) => args[0]);
  await advancePastDebounces();
  expect(subcommands).toEqual(['run']);
});

describe('a change of the run target', () => {
  test.each([
    ['a feature', { features: ['loud'] }, 2],
    ['a variable', { environmentText: 'GREETING=hi' }, 2],
    ['the profile', { profile: 'release' as const }, 2],
    ['the arguments', { argumentsText: '--help' }, 1],
    ['the binary', { target: { kind: 'bin' as const, name: 'other' } }, 1],
  ])(
    'restarts the server only if the compiler sees it: %s',
    async (_title, changes, expectedCount) => {
      const { stores, project, listServers } = await startSession(TWO_BINARY_FILES);

      await stores.runTargets.getState().updateConfiguration(project.id, changes);
      await advancePastDebounces();

      expect(listServers()).toHaveLength(expectedCount);
    },
  );
});
