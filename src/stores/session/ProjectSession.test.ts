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
