import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '@dev/fake/createFakeServices';
import { pressControl, renderApp } from '@tests/support/renderApp';
import { createTestProject } from '@tests/support/testApp';

async function renderEditor(services: FakeServices, isTrusted = true) {
  const app = await renderApp({
    services,
    async prepareApp(runtime) {
      const { project } = await createTestProject(runtime);
      await runtime.stores.projects.getState().updateProject(project.id, { isTrusted });
    },
  });
  await pressControl('Editor', 'tab');
  const expectServerToStart = () =>
    waitFor(() => expect(app.stores.languageServer.getState().status).toBe('ready'));
  return { expectServerToStart };
}

test('an untrusted project gets code intelligence after the confirmation', async () => {
  const { expectServerToStart } = await renderEditor(createFakeServices(), false);

  await pressControl('Trust');
  await pressControl('Trust project');

  await expectServerToStart();
});

test('a spinner shows while the server is indexing', async () => {
  const services = createFakeServices();
  services.process.programs.set('rust-analyzer', ({ stdinText }) => stdinText.then(() => 0));

  await renderEditor(services);

  expect(await screen.findByLabelText('Indexing')).toBeOnTheScreen();
});

test('repeated crashes show "Code intelligence stopped" with a Restart that works', async () => {
  const services = createFakeServices();
  const workingServer = services.process.programs.get('rust-analyzer')!;
  services.process.programs.set('rust-analyzer', () => 101);
  const { expectServerToStart } = await renderEditor(services);
  await screen.findByText('Code intelligence stopped');
  expect(screen.getByText('rust-analyzer exited with code 101.')).toBeOnTheScreen();

  services.process.programs.set('rust-analyzer', workingServer);
  await pressControl('Restart');

  await expectServerToStart();
});

test('a low-memory warning shows that code intelligence is paused', async () => {
  const services = createFakeServices();
  const { expectServerToStart } = await renderEditor(services);
  await expectServerToStart();

  act(services.device.emitLowMemory);

  expect(await screen.findByText('Code intelligence paused')).toBeOnTheScreen();
});
