import { readdirSync, readFileSync, statSync } from 'node:fs';

import { createPackageStorage } from '@/api/packaging/PackageStorage';
import { createSigningKeys } from '@/api/packaging/SigningKeys';
import { getPlainText } from '@/lib/output/OutputBuffer';
import { getParentDirectory } from '@/lib/paths';
import { decodeUtf8 } from '@/lib/utf8';
import { createFakeServices } from '@dev/fake/createFakeServices';
import records from '@tests/fixtures/stored-data/v1/records.json';
import { startTestApp } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

import { selectActiveFile } from './openFiles/selectors';
import { getProject } from './projects/ProjectsState';

// Users' phones hold data like this fixture. When a test here fails, migrate the data in the app,
// and never edit the fixture: see docs/data-formats.md.
const FIXTURE_DIRECTORY = `${__dirname}/../../tests/fixtures/stored-data/v1/files`;

function readFixtureFile(path: string) {
  return new Uint8Array(readFileSync(`${FIXTURE_DIRECTORY}/${path}`));
}

async function startAppOnFixture() {
  const services = createFakeServices();
  for (const [key, record] of Object.entries(records)) {
    await services.keyValue.setItem(key, JSON.stringify(record));
  }
  for (const path of readdirSync(FIXTURE_DIRECTORY, { recursive: true, encoding: 'utf8' })) {
    if (statSync(`${FIXTURE_DIRECTORY}/${path}`).isDirectory()) continue;
    await services.fileSystem.createDirectory(getParentDirectory(`/data/${path}`));
    await services.fileSystem.writeFileAtomically(`/data/${path}`, readFixtureFile(path));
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
      readFileSync(`${FIXTURE_DIRECTORY}/../../package-details/Cargo.toml`, 'utf8'),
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
