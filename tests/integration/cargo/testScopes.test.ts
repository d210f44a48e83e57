import type { TestScope } from '@/lib/cargo/testTargets';
import { formatManifest } from '@tests/support/loopbackRegistry';
import {
  countResults,
  createLibraryFixture,
  formatDoctest,
} from '@tests/support/testResults/testProject';
import { createTestHostServices } from '@tests/support/testServices';

const WORKSPACE_FILES = {
  'Cargo.toml': '[workspace]\nresolver = "3"\nmembers = ["app", "geo"]\ndefault-members = ["app"]',
  'app/Cargo.toml': formatManifest('app'),
  'app/src/main.rs': 'fn main() {} #[test] fn works() {}',
  'geo/Cargo.toml': formatManifest('geo'),
  'geo/src/lib.rs': `${formatDoctest('assert!(false);')}#[test] fn works() { panic!(); }`,
};

async function createFixture(files: Record<string, string>) {
  const fixture = await createLibraryFixture(await createTestHostServices(), files);
  const runTests = async (scope: TestScope) =>
    fixture.waitForRunEnd(await fixture.runTargets.runTests(fixture.project, scope));
  const runItem = (kind: 'function' | 'module', path: string, itemPath: string) =>
    runTests({ kind, filePath: `${fixture.directory}/${path}`, itemPath });
  return { ...fixture, runTests, runItem };
}

test('runs only the selected test, not others whose names contain its name', async () => {
  const { runItem } = await createFixture({
    'src/lib.rs': 'mod shapes; #[test] fn has_area() {}',
    'src/shapes.rs': '#[test] fn has_area() {} #[test] fn has_area_of_zero() {}',
  });

  const { testResults } = await runItem('function', 'src/shapes.rs', 'has_area');

  expect(testResults).toMatchObject([{ name: 'shapes::has_area', outcome: 'passed' }]);
});

test('runs an ignored test on request', async () => {
  const { runItem } = await createFixture({ 'src/lib.rs': '#[test] #[ignore] fn is_slow() {}' });

  const { testResults } = await runItem('function', 'src/lib.rs', 'is_slow');

  expect(testResults).toMatchObject([{ outcome: 'passed' }]);
});

test('shows what a single passing test prints', async () => {
  const { runItem } = await createFixture({
    'src/lib.rs': '#[test] fn prints() { println!("I got {}", 2 + 2); }',
  });

  expect((await runItem('function', 'src/lib.rs', 'prints')).text).toContain('I got 4');
});

test('fails a selected test whose file no module declares', async () => {
  const { runItem } = await createFixture({ 'src/orphan.rs': '#[test] fn works() {}' });

  expect(await runItem('function', 'src/orphan.rs', 'works')).toMatchObject({
    state: 'failed',
    failure: { message: expect.stringContaining('No test ran') },
  });
});

test('tests the member whose file is open, and links into it', async () => {
  const { directory, runTests } = await createFixture(WORKSPACE_FILES);

  const run = await runTests({ kind: 'package', filePath: `${directory}/geo/src/lib.rs` });

  expect(run.testResults).toMatchObject([
    { outcome: 'failed', location: { path: 'geo/src/lib.rs', line: 4 } },
    { outcome: 'failed', location: { path: 'geo/src/lib.rs', line: 1 } },
  ]);
});

test('counts the tests of all members as cargo does', async () => {
  const { runTests, countCargoResults } = await createFixture(WORKSPACE_FILES);

  const counts = countResults(await runTests({ kind: 'workspace' }));

  expect(counts).toEqual(await countCargoResults(['--workspace']));
  expect(counts).toMatchObject({ passed: 1, failed: 2 });
});

test('shows no event, script or temporary file in the output', async () => {
  const { runTests } = await createFixture(WORKSPACE_FILES);

  const { text } = await runTests({ kind: 'workspace' });

  expect(text).toContain('test works ... FAILED');
  expect(text).not.toMatch(/"type"|scripts\/|doctest_bundle/);
});
