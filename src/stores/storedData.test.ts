import { readdirSync, readFileSync, statSync } from 'node:fs';

import { omit } from 'es-toolkit';

import { readLogEvents } from '@/api/build/runLog';
import { createPackageStorage } from '@/api/packaging/PackageStorage';
import { createSigningKeys } from '@/api/packaging/SigningKeys';
import { getPlainText } from '@/lib/output/OutputBuffer';
import { getParentDirectory } from '@/lib/paths';
import { decodeUtf8 } from '@/lib/utf8';
import { createFakeServices } from '@dev/fake/createFakeServices';
import records from '@tests/fixtures/stored-data/v1/records.json';
import v2Records from '@tests/fixtures/stored-data/v2/records.json';
import { startTestApp } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

import { createCompletionRanker } from './language/CompletionRanker';
import { selectActiveFile, selectTabLayout } from './openFiles/selectors';
import { getProject } from './projects/ProjectsState';

// Users' phones hold data like this fixture. When a test here fails, migrate the data in the app,
// and never edit the fixture: see docs/data-formats.md.
const FIXTURE_DIRECTORY = `${__dirname}/../../tests/fixtures/stored-data`;

const RECORDS_BY_VERSION = { v1: records, v2: v2Records };

function readFixtureFile(path: string, version = 'v1') {
  return new Uint8Array(readFileSync(`${FIXTURE_DIRECTORY}/${version}/files/${path}`));
}

/** Each version's data is written over that of the versions before it. */
async function startAppOnFixture(versions: (keyof typeof RECORDS_BY_VERSION)[] = ['v1']) {
  const services = createFakeServices();
  for (const version of versions) {
    for (const [key, record] of Object.entries(RECORDS_BY_VERSION[version])) {
      await services.keyValue.setItem(key, JSON.stringify(record));
    }
    const directory = `${FIXTURE_DIRECTORY}/${version}/files`;
    for (const path of readdirSync(directory, { recursive: true, encoding: 'utf8' })) {
      if (statSync(`${directory}/${path}`).isDirectory()) continue;
      await services.fileSystem.createDirectory(getParentDirectory(`/data/${path}`));
      await services.fileSystem.writeFileAtomically(
        `/data/${path}`,
        readFixtureFile(path, version),
      );
    }
  }
  const { system, stores } = await startTestApp(services);
  await waitUntil(() => !stores.openFiles.getState().isRestoring);
  return { system, ...stores };
}

describe('data stored in format version 1', () => {
  test('opens with no error message', async () => {
    const { feedback } = await startAppOnFixture();

    expect(feedback.getState().toast).toBeNull();
  });

  test('keeps the settings', async () => {
    const { settings } = await startAppOnFixture();

    expect(settings.getState()).toMatchObject(records['settings/user'].data);
  });

  test('keeps the projects', async () => {
    const { projects } = await startAppOnFixture();

    expect(projects.getState().projects).toMatchObject([
      records['projects/project1'].data,
      records['projects/project2'].data,
    ]);
  });

  test('keeps the tabs and their cursors', async () => {
    const { openFiles } = await startAppOnFixture();

    expect(Object.values(openFiles.getState().files)).toMatchObject([
      { path: '/data/workspace/hello/Cargo.toml', cursorLine: 2, cursorCol: 7, isDirty: false },
      { path: '/data/workspace/hello/src/main.rs', cursorLine: 1, cursorCol: 4, isDirty: true },
    ]);
  });

  test('keeps the active tab', async () => {
    const { openFiles } = await startAppOnFixture();

    expect(selectActiveFile(openFiles.getState())?.path).toBe('/data/workspace/hello/src/main.rs');
  });

  test('keeps unsaved text, with its BOM and line endings', async () => {
    const { openFiles, system } = await startAppOnFixture();

    await openFiles.getState().saveProjectFiles('project1');

    const bytes = await system.fileSystem.readFile('/data/workspace/hello/src/main.rs');
    expect(Buffer.from(bytes).toString()).toBe(
      '\uFEFFfn main() {\r\n    println!("unsaved 🦀");\r\n}\r\n',
    );
  });

  test('keeps the run target', async () => {
    const { runTargets } = await startAppOnFixture();

    expect(runTargets.getState().configurations).toMatchObject({
      project1: records['runConfigurations/project1'].data.configuration,
    });
  });

  test('keeps the run history', async () => {
    const { builds } = await startAppOnFixture();

    expect(builds.getState().runs).toMatchObject({ run1: records['buildRuns/project1/run1'].data });
  });

  test('keeps each type of event in a log', async () => {
    const { builds } = await startAppOnFixture();

    const output = await builds.getState().readOutput('run1');

    expect(getPlainText(output)).toBe('Compiling hello\nwarning: unused variable');
    expect(output).toMatchObject({
      testResults: [{ name: 'tests::greets', outcome: 'failed', location: { line: 1 } }],
      failure: { message: '1 test failed.' },
    });
  });

  test('keeps the package options', async () => {
    const { packaging, projects } = await startAppOnFixture();

    const values = await packaging
      .getState()
      .readFormValues(getProject(projects.getState(), 'project2'));

    expect(values).toMatchObject(records['packageOptions/project2'].data);
  });

  test('keeps the package icon', async () => {
    const { packaging, projects } = await startAppOnFixture();

    const icon = await packaging.getState().readIcon(getProject(projects.getState(), 'project2'));

    expect(icon).toEqual(readFixtureFile('project-data/project2/icon.png'));
  });

  test('moves the package details into Cargo.toml at launch', async () => {
    const { system } = await startAppOnFixture();

    await waitUntil(
      async () => !(await system.fileSystem.getFileInfo('/data/project-data/project2/icon.png')),
    );

    const manifest = await system.fileSystem.readFile('/data/workspace/counter/Cargo.toml');
    expect(decodeUtf8(manifest)).toBe(
      readFileSync(`${FIXTURE_DIRECTORY}/package-details/Cargo.toml`, 'utf8'),
    );
  });

  test('keeps each artifact with its APK', async () => {
    const { packaging, system } = await startAppOnFixture();
    const expectedArtifact = records['artifacts/artifact1'].data;

    const { artifacts } = packaging.getState();

    expect(artifacts).toMatchObject([expectedArtifact]);
    const path = createPackageStorage(system).getArtifactPath(artifacts[0]!);
    expect(await system.fileSystem.readFile(path)).toEqual(
      readFixtureFile(expectedArtifact.filePath),
    );
  });

  test.each(['debug', 'release'] as const)('keeps the %s signing key', async (variant) => {
    const { system } = await startAppOnFixture();
    const expectedKey = await system.packaging.decodeKeyStore(
      readFixtureFile(`keys/${variant}.p12`),
      await system.packaging.getKeyStorePassword(),
    );

    expect(await createSigningKeys(system).getKey(variant)).toEqual(expectedKey);
  });
});

describe('data with the fields that version 1 lacks', () => {
  const startAppOnBothFixtures = () => startAppOnFixture(['v1', 'v2']);

  test('opens with no error message', async () => {
    const { feedback } = await startAppOnBothFixtures();

    expect(feedback.getState().toast).toBeNull();
  });

  test('keeps the settings', async () => {
    const { settings } = await startAppOnBothFixtures();

    expect(settings.getState()).toMatchObject(v2Records['settings/user'].data);
  });

  test('keeps the projects', async () => {
    const { projects } = await startAppOnBothFixtures();

    expect(projects.getState().projects).toMatchObject([
      v2Records['projects/project1'].data,
      omit(v2Records['projects/project2'].data, ['pendingName', 'directoryIdentity']),
    ]);
  });

  test('keeps a tab of Learn with its address', async () => {
    const { openFiles } = await startAppOnBothFixtures();

    expect(selectTabLayout(openFiles.getState()).panes[1]?.tabs).toMatchObject([
      { kind: 'docs', address: 'book/ch04-01-what-is-ownership?12.25' },
    ]);
  });

  test('lists a run whose program had started as cancelled', async () => {
    const { builds } = await startAppOnBothFixtures();

    expect(builds.getState().runs.run2?.state).toBe('cancelled');
  });

  test('keeps a log that is still in segments', async () => {
    const { builds } = await startAppOnBothFixtures();

    const output = await builds.getState().readOutput('run2');

    expect(getPlainText(output)).toMatch(/head\nolder segment\nnewer segment$/);
  });

  test('keeps every field of the events in a log', async () => {
    const { system } = await startAppOnBothFixtures();
    const { logPath } = v2Records['buildRuns/project1/run2'].data;
    const lines = decodeUtf8(readFixtureFile(logPath, 'v2')).trimEnd().split('\n');

    const events = await readLogEvents(system.fileSystem, `/data/${logPath}`);

    expect(events.slice(0, lines.length)).toEqual(lines.map((line): unknown => JSON.parse(line)));
  });

  test('keeps the counts of accepted completions', async () => {
    const { system } = await startAppOnBothFixtures();
    const readRecord = () => system.keyValue.getItem('completionChoices/user');
    const storedRecord = await readRecord();

    createCompletionRanker(system).recordChoice('Vec.push');
    await waitUntil(async () => (await readRecord()) !== storedRecord);

    expect(await readRecord()).toBe('{"formatVersion":1,"data":[["String.len",1],["Vec.push",4]]}');
  });
});
