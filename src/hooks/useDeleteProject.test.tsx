import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { createFakeServices } from '@dev/fake/createFakeServices';
import { pressControl, renderApp } from '@tests/support/renderApp';
import { createTestProject, startTestApp } from '@tests/support/testApp';

async function expectDeletionWarning(pattern: RegExp) {
  await pressControl('Actions for hello');
  await pressControl('Delete', 'menuitem');
  await screen.findByText('Delete “hello”?');
  expect(screen.getByText(pattern)).toBeOnTheScreen();
}

test.each([true, false])(
  'counts the unsaved file of a project that has not been open since the start: isTrusted=%s',
  async (isTrusted) => {
    const services = createFakeServices();
    const app = await startTestApp(services);
    const { openFile, dispatchTransaction, flushSession } = app.stores.openFiles.getState();
    await app.stores.settings.getState().updateSettings({ autoSaveDelaySec: 0 });
    const { project, directory } = await createTestProject(app);
    await app.stores.projects.getState().updateProject(project.id, { isTrusted });
    const fileId = await openFile(`${directory}/src/main.rs`);
    dispatchTransaction(fileId!, { changes: { from: 0, insert: '// Unsaved\n' } });
    await createTestProject(app, 'other');
    await flushSession();
    await app.dispose();

    await renderApp({ services });

    await expectDeletionWarning(/1 unsaved file/);
  },
);

test('says that it ends the command in a terminal session of the project', async () => {
  const services = createFakeServices();
  services.process.programs.set('nano', () => new Promise(noop));

  await renderApp({
    services,
    async prepareApp(app) {
      const { project } = await createTestProject(app);
      await app.stores.terminal.getState().startSession(project, { program: 'nano', args: [] });
    },
  });

  await expectDeletionWarning(/terminal sessions has not finished/);
});
