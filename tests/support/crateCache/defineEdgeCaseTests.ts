import { evictCrates } from '@/api/storage/evictCrates';
import { selectExcessEntries } from '@/lib/cargo/crateCacheEviction';
import type { StandInServices } from '@dev/StandInServices';

import { formatManifest } from '../loopbackRegistry';
import { createRunDriver } from '../runs';
import { createCacheFixture, createFilledCacheFixture } from './cacheFixture';
import { ALL_PACKAGES, DEFAULT_OUTPUT } from './crates';

/** Leaves a build as job %1, with its compiler blocked inside the shared crate `native`. */
const BLOCKED_BUILD_SCRIPT = `
  set -m
  touch ~/barrier
  cargo build &> /dev/null &
  until [[ -e ~/blocked ]]; do sleep 0.02; done`;

export function defineEdgeCaseTests(createServices: () => Promise<StandInServices>) {
  const createFixture = async () => createCacheFixture(await createServices());
  const runFirstProject = async () => createFilledCacheFixture(await createServices());

  test('tests and doctests use the crates that Run compiled', async () => {
    const fixture = await runFirstProject();
    const project = await fixture.createProject('second', {
      ...fixture.getFiles(),
      'src/lib.rs':
        '//! ```standalone_crate\n//! assert_eq!(middle::get_text(), "1.0.0");\n//! ```\n',
    });

    const runId = await fixture.stores.runTargets.getState().testOpenPackage(project);

    const { testResults } = await createRunDriver(fixture, project).waitForRunEnd(runId);
    expect(testResults).toMatchObject([{ outcome: 'passed' }]);
    expect(fixture.listInstancePaths()).toEqual(fixture.instancePaths);
  });

  test('the terminal finds everything fresh after a Run that filled the cache', async () => {
    const { project, runScript } = await runFirstProject();

    expect(await runScript(project, 'cargo build')).not.toContain('Compiling');
  });

  test('Run links after a check in the same build directory', async () => {
    const { project, runProject, runScript } = await runFirstProject();

    await runScript(project, 'cargo check; sed -i s/own/edited/ src/main.rs');

    expect(await runProject(project)).toContain('<edited 1.0.0 0>');
  });

  test('a patch and the crates that depend on it stay out of the cache', async () => {
    const { createProject, getFiles, runProject, listCachedPackages } = await createFixture();

    await runProject(await createProject('patched', getFiles({ patchText: 'patch' })));

    expect(listCachedPackages()).toEqual(['macros', 'native', 'native', 'native', 'shell']);
  });

  test('a program can have its own OUT_DIR variable', async () => {
    const { createProject, runScript } = await createFixture();

    const output = await runScript(await createProject('first'), 'OUT_DIR=results cargo run');

    expect(output).toContain(DEFAULT_OUTPUT);
  });

  test('two builds at once compile each crate once', async () => {
    const { createProject, runScript, listCachedPackages } = await createFixture();
    const projects = [await createProject('first'), await createProject('second')];

    await Promise.all(projects.map((project) => runScript(project, 'cargo build')));

    expect(listCachedPackages()).toEqual(ALL_PACKAGES);
  });

  test('the next build replaces what a killed compiler left in the cache', async () => {
    const { createProject, runProject, runScript, listCachedPackages } = await createFixture();
    const project = await createProject('first');
    await runScript(project, `${BLOCKED_BUILD_SCRIPT}; kill -KILL %1; wait; rm ~/barrier`);

    expect(await runProject(project)).toContain(DEFAULT_OUTPUT);
    expect(listCachedPackages().filter((name) => name === 'native')).toHaveLength(3);
  });

  test('a suspended build does not block another project', async () => {
    const { createProject, runScript } = await createFixture();
    const project = await createProject('first');
    await createProject('second');
    const script = `${BLOCKED_BUILD_SCRIPT}
      kill -STOP %1
      rm ~/barrier
      cargo run --manifest-path ../second/Cargo.toml
      kill -KILL %1`;

    expect(await runScript(project, script)).toContain(DEFAULT_OUTPUT);
  });

  test('a clean build shows an edit to a downloaded source', async () => {
    const { project, runProject, runScript } = await runFirstProject();

    await runScript(
      project,
      'sed -i s/1.0.0/edited/g "$CARGO_HOME"/registry/src/*/base-*/src/lib.rs; cargo clean',
    );

    expect(await runProject(project)).toContain('<own edited 0>');
  });

  test('a clean build replaces a truncated library', async () => {
    const { project, runProject, runScript } = await runFirstProject();

    await runScript(project, 'truncate -s0 "$PEACRAB_CRATE_CACHE"/base-*/code/*.rlib; cargo clean');

    expect(await runProject(project)).toContain(DEFAULT_OUTPUT);
  });

  test('Run compiles the dependencies again after Storage has cleared them', async () => {
    const { stores, project, runProject, listCachedPackages } = await runFirstProject();

    await stores.storage.getState().clearCrateCache();

    expect(listCachedPackages()).toEqual([]);
    expect(await runProject(project)).toContain(DEFAULT_OUTPUT);
  });

  test('eviction keeps the crates that a build has just found fresh', async () => {
    const fixture = await runFirstProject();
    const { project, createProject, getFiles, runScript } = fixture;
    await runScript(await createProject('second', getFiles({ isLoud: true })), 'cargo build');
    await runScript(project, 'touch --date=yesterday "$PEACRAB_CRATE_CACHE"/*; cargo build');

    await evictCrates(fixture.system, (entries) => selectExcessEntries(entries, 0));

    expect(fixture.listCachedPackages().filter((name) => name === 'base')).toHaveLength(1);
    expect(await runScript(project, 'cargo build')).not.toContain('Compiling');
  });

  test('Run works in a target directory that plain cargo has filled', async () => {
    const { createProject, runProject, runScript } = await createFixture();
    const project = await createProject('first');

    await runScript(project, 'env -u PEACRAB_CRATE_CACHE cargo build');

    expect(await runProject(project)).toContain(DEFAULT_OUTPUT);
  });

  test.each([
    ['file', 'mv older/main.rs src'],
    ['directory', 'rm -r src; mv older src'],
  ])('Run compiles an older %s that has replaced the source', async (_kind, script) => {
    const { createProject, runProject, runScript } = await createFixture();
    const project = await createProject('first', {
      'older/main.rs': 'fn main() { println!("<moved>"); }\n',
    });
    await runProject(project);

    await runScript(project, script);

    expect(await runProject(project)).toContain('<moved>');
  });

  test('a backtrace has the lines of the project and of a path dependency', async () => {
    const { createProject, runScript } = await createFixture();
    const project = await createProject('first', {
      'Cargo.toml': formatManifest('app', '[dependencies]\nhelper.path = "helper"'),
      'helper/Cargo.toml': formatManifest('helper'),
      'helper/src/lib.rs': 'pub fn fail() {\n    panic!();\n}\n',
      'src/main.rs': 'fn main() {\n\n    helper::fail();\n}\n',
    });

    const output = await runScript(project, '! RUST_BACKTRACE=1 cargo run');

    expect(output).toMatch(/backtrace:.*helper\/src\/lib\.rs:2:5.*src\/main\.rs:3:5/s);
  });
}
