import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fake/createFakeServices';
import { fillField, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestProject } from '@tests/support/testApp';

describe('a Create that ends after the user has left the form', () => {
  async function leaveSlowCreate() {
    const services = createFakeServices();
    const app = await renderApp({ services, prepareApp: createTestProject });
    const runCargo = services.process.programs.get('cargo')!;
    services.process.programs.set('cargo', async (context) => {
      if (context.args[0] === 'new') await pressControl('Back');
      return runCargo(context);
    });
    await pressControl('New');
    await fillField('Project name', 'slow');
    await pressControl('Create');
    await screen.findByText('Created “slow”');
    return app;
  }

  test('does not jump to the Editor', async () => {
    await leaveSlowCreate();

    expect(screen.getByRole('tab', { name: 'Projects' })).toBeSelected();
  });

  test('does not replace the open project', async () => {
    const { fixture, stores } = await leaveSlowCreate();

    expect(stores.projects.getState().activeProjectId).toBe(fixture.project.id);
  });
});
