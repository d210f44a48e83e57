import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/support/renderApp';
import { createTestProject } from '@tests/support/testApp';

test('marks a project that has no copy outside the app', async () => {
  await renderApp({ prepareApp: createTestProject });

  expect(await screen.findByText('No backup')).toBeOnTheScreen();
});

test('marks a copied project that has since been edited', async () => {
  await renderApp({
    async prepareApp(app) {
      const { project, directory } = await createTestProject(app);
      const { openFile, dispatchTransaction } = app.stores.openFiles.getState();
      const copiedAt = new Date().toISOString();
      await app.stores.projects.getState().updateProject(project.id, { copiedAt });
      const fileId = await openFile(`${directory}/src/main.rs`);
      dispatchTransaction(fileId!, { changes: { from: 0, insert: '// edit\n' } });
    },
  });

  expect(await screen.findByText('No backup')).toBeOnTheScreen();
});

test('Down and Enter open a project', async () => {
  const app = await renderApp({ hasHardwareKeyboard: true, prepareApp: createTestProject });
  await screen.findByText('No backup');

  app.pressShortcut('ArrowDown');
  app.pressShortcut('Enter');

  expect(await screen.findByLabelText('Code editor')).toBeOnTheScreen();
});
