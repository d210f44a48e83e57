import { createFakeServices } from '@dev/fake/createFakeServices';
import records from '@tests/fixtures/stored-data/v2/commitDraft.json';
import { createTestProject, startTestApp } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

import { selectMessages, selectSelections } from './commitDraftsStore';

async function readStoredDrafts() {
  const services = createFakeServices();
  for (const [key, record] of Object.entries(records)) {
    await services.keyValue.setItem(key, JSON.stringify(record));
  }
  const { commitDrafts } = (await startTestApp(services)).stores;
  await waitUntil(() => commitDrafts.getState().isLoaded);
  return commitDrafts.getState();
}

test('opens stored messages', async () => {
  const { projectId, ...expectedMessages } = records['commitMessages/project1'].data;

  expect(selectMessages(await readStoredDrafts(), projectId)).toEqual(expectedMessages);
});

test('opens stored selections', async () => {
  const { projectId, selections } = records['commitSelections/project1'].data;

  expect([...selectSelections(await readStoredDrafts(), projectId)]).toEqual(selections);
});

test('deleting a project deletes its draft', async () => {
  const app = await startTestApp(createFakeServices());
  const { project } = await createTestProject(app);
  app.stores.commitDrafts.getState().updateMessages(project.id, { message: 'Fix' });
  app.stores.commitDrafts.getState().setSelection(project.id, ['.env'], 'none');

  await app.stores.projects.getState().deleteProject(project.id);

  const keys = await app.system.keyValue.getAllKeys();
  expect(keys.filter((key) => key.startsWith('commit'))).toEqual([]);
});
