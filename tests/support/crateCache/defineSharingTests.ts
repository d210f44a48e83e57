import { readFileSync } from 'node:fs';

import type { StandInServices } from '@dev/StandInServices';

import { waitUntil } from '../waitUntil';
import { createFilledCacheFixture } from './cacheFixture';
import { ALL_PACKAGES } from './crates';

export function defineSharingTests(createServices: () => Promise<StandInServices>) {
  const runFirstProject = async () => createFilledCacheFixture(await createServices());

  test('a second project compiles no dependency, in Rust or in C', async () => {
    const fixture = await runFirstProject();
    const project = await fixture.createProject('second', fixture.getFiles({ text: 'second' }));

    expect(await fixture.runProject(project)).toContain('<second 1.0.0 0>');
    expect(fixture.listCachedPackages()).toEqual(ALL_PACKAGES);
    expect(readFileSync(`${fixture.homeDirectory}/script-runs`, 'utf8')).toBe('run\n');
  });

  test('the language server and the check use the crates that Run compiled', async () => {
    const { stores, project, runScript, listInstancePaths, instancePaths } =
      await runFirstProject();
    await runScript(project, 'echo "fn never_used() {}" >> src/main.rs');

    stores.session.getState().reportScreenChange({ isEditor: true });
    await waitUntil(() => stores.languageServer.getState().status === 'ready');
    await waitUntil(() => stores.diagnostics.getState().diagnosticsByPath.size > 0);
    await waitUntil(() => !stores.diagnostics.getState().isChecking);

    expect(listInstancePaths()).toEqual(instancePaths);
    const script = 'find ../../project-cache -type f -name "libm[ai]*"';
    expect(await runScript(project, script)).toBe('');
  });

  test('the terminal finds everything fresh after a Run that used the cache', async () => {
    const { createProject, runProject, runScript } = await runFirstProject();
    const project = await createProject('second');
    await runProject(project);

    expect(await runScript(project, 'cd src; cargo build')).not.toContain('Compiling');
  });

  test('a check leaves the cached crates usable for another project', async () => {
    const fixture = await runFirstProject();
    await fixture.runScript(fixture.project, 'cargo check');

    await fixture.runProject(await fixture.createProject('second'));

    expect(fixture.listInstancePaths()).toEqual(fixture.instancePaths);
  });
}
