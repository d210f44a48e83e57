import { execFileSync } from 'node:child_process';

import { findProject } from '@/stores/projects/ProjectsState';

import { createRunDriver } from '../support/runs';
import { createTestProject, startTestApp } from '../support/testApp';
import { createTestHostServices } from '../support/testServices';

test.each(['test', 'fn', 'build'])(
  'gives the project %s a crate name that cargo accepts',
  async (name) => {
    const app = await startTestApp(await createTestHostServices());

    const { project, readText } = await createTestProject(app, name);

    expect(project.name).toBe(name);
    expect(await readText('Cargo.toml')).toContain(`name = "${name}-app"`);
  },
);

test('a library named std passes its first run', async () => {
  const app = await startTestApp(await createTestHostServices());
  const { createProject } = app.stores.projects.getState();
  const project = await createProject({ name: 'std', packageKind: 'lib' });

  const run = await createRunDriver(app, project).runToEnd();

  expect(run.state).toBe('succeeded');
});

test.each([
  ['mv hello greeter', 'greeter'],
  ['mv hello greeter && sed -i s/hello/greeter/ greeter/Cargo.toml', 'greeter'],
  ['mv hello old && cargo new --quiet hello', 'old'],
  ['cp -a hello copy', 'hello'],
  ['rm -r hello && cargo new --quiet other', undefined],
])('after `%s`, the record belongs to the directory %s', async (script, expectedName) => {
  const app = await startTestApp(await createTestHostServices());
  const { project } = await createTestProject(app);

  execFileSync('sh', ['-c', script], { cwd: app.system.directories.workspace });
  await app.stores.projects.getState().refreshProjects();

  expect(findProject(app.stores.projects.getState(), project.id)?.name).toBe(expectedName);
});
