import { MissingDependenciesError } from '@/api/lsp/check/checkProject';
import type { StandInServices } from '@dev/StandInServices';

import { detachCleanups } from '../cleanup';
import { formatManifest, type RegistryCrate, startLoopbackRegistry } from '../loopbackRegistry';
import { type ProblemsSession, startCheckSession } from './problemsSession';
import { createLibraryFiles, formatDemoManifest } from './sources';

const MISSPELLED_FEATURE = 'greeting = { version = "1", features = ["luod"] }';
const MISSPELLED_NAME = 'greting = "1"';
const MISSPELLED_VERSION = 'greeting = "11"';

/** These read cargo's prose, which can differ between its versions. */
export function defineManifestTests(createServices: () => Promise<StandInServices>) {
  let session: ProblemsSession;
  let endSession: () => Promise<void>;

  async function setDependencies(lines: string) {
    await session.setText(formatDemoManifest(`[dependencies]\n${lines}`), 'Cargo.toml');
    await session.waitForCheck();
  }

  beforeAll(async () => {
    session = await startCheckSession(
      {
        'Cargo.toml': formatDemoManifest('[dependencies]\ngreeting = "1"'),
        'member/Cargo.toml': formatManifest('member', '[dependencies]\ngreeting.workspace = true'),
        'member/src/lib.rs': '',
        ...createLibraryFiles('geo', 'geo'),
      },
      createServices,
    );
    await startLoopbackRegistry(session.system);
    await session.stores.dependencies.getState().downloadDependencies(session.project);
    endSession = detachCleanups();
  });

  afterAll(() => endSession());

  test.each([
    { lines: MISSPELLED_FEATURE, markedText: 'luod', reason: 'does not have' },
    { lines: MISSPELLED_VERSION, markedText: '11', reason: 'requirement `greeting = "^11"`' },
    { lines: 'greeting = "1..0"', markedText: '1..0', reason: 'unexpected character' },
    { lines: 'greeting = { versoin = "1" }', markedText: 'greeting', reason: 'without providing' },
    { lines: 'geo.path = "../goe"', markedText: 'geo', reason: '/workspace/goe' },
    { lines: 'goe.path = "geo"', markedText: 'goe', reason: 'no matching package' },
    { lines: '[features]\nall = ["fsat"]', markedText: 'fsat', reason: 'neither a dependency' },
    {
      lines: `[workspace]\nmembers = ["member"]\n[workspace.dependencies]\n${MISSPELLED_FEATURE}`,
      markedText: 'luod',
      reason: 'does not have',
    },
  ])(
    'shows the reason of cargo at $markedText in $lines',
    async ({ lines, markedText, reason }) => {
      await setDependencies(lines);

      expect(session.describeErrors()).toEqual([`Cargo.toml error ${markedText}`]);
      expect(session.listDiagnostics()[0]?.message).toContain(reason);
      await session.saveFiles();
      expect((await session.runCargo(['check'])).stderr).toContain(reason);
    },
  );

  test('warns of a misspelled key on its line', async () => {
    await setDependencies('greeting = { version = "1", feature = ["loud"] }');

    expect(await session.listProblems()).toEqual(['Cargo.toml:6 warning']);
  });

  test.each([
    { lines: MISSPELLED_FEATURE, isOnline: true, reason: '`luod`' },
    { lines: MISSPELLED_FEATURE, isOnline: false, reason: '`luod`' },
    { lines: MISSPELLED_VERSION, isOnline: true, reason: '"^11"' },
    { lines: MISSPELLED_VERSION, isOnline: false, reason: '"^11"' },
  ])('Run names $reason with isOnline=$isOnline', async ({ lines, isOnline, reason }) => {
    await setDependencies(lines);
    session.services.device.state.isOnline = isOnline;

    expect((await session.runToEnd()).failure?.message).toContain(reason);
    expect(session.getProject().depsFetched).toBe(true);
  });

  async function startRegistrySession(lines: string, crates?: RegistryCrate[]) {
    const files = { 'Cargo.toml': formatDemoManifest(`[dependencies]\n${lines}`) };
    const newSession = await startCheckSession(files, createServices);
    await startLoopbackRegistry(newSession.system, crates);
    return newSession;
  }

  test.each([MISSPELLED_FEATURE, MISSPELLED_NAME])(
    'shows the reason after the first download of %s has failed',
    async (lines) => {
      const newSession = await startRegistrySession(lines);

      await newSession.runToEnd();

      expect(await newSession.listProblems()).toEqual(['Cargo.toml:6 error']);
    },
  );

  test('asks for a download of a version that is newer than the cached index', async () => {
    const crates = [{ name: 'greeting', version: '1.0.0', source: '' }];
    const newSession = await startRegistrySession('greeting = "1"', crates);
    const { dependencies, diagnostics } = newSession.stores;
    await dependencies.getState().downloadDependencies(newSession.project);
    crates.push({ name: 'greeting', version: '2.0.0', source: '' });

    await newSession.setText(formatDemoManifest('[dependencies]\ngreeting = "2"'), 'Cargo.toml');
    await newSession.waitForCheck();

    expect(newSession.describeErrors()).toEqual([]);
    expect(diagnostics.getState().checkError).toBeInstanceOf(MissingDependenciesError);
  });
}
