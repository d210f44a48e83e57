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
