import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { serveDemoRepository } from '../support/git/serveDemoRepository';
import { expectNoProjectFiles } from '../support/git/transfers';
import { fillField, pressControl, renderApp } from '../support/renderApp';

async function submitCloneForm(url: string) {
  await pressControl('Clone');
  await fillField('Repository URL', url);
  await pressControl('Clone');
}

describe('Clone', () => {
  async function startClone(repositoryName: string) {
    const { services, getUrl } = await serveDemoRepository();
    const app = await renderApp({ services });
    await submitCloneForm(getUrl(repositoryName));
    return { app, url: getUrl(repositoryName) };
  }

  test('check 8: a cloned repository appears in Projects with source = clone', async () => {
    const { app, url } = await startClone('demo');

    await screen.findByRole('tab', { name: 'Editor', selected: true });
    await pressControl('Projects', 'tab');

    expect(await screen.findByRole('button', { name: /^demo,/ })).toBeOnTheScreen();
    expect(app.stores.projects.getState().projects).toMatchObject([
      { source: 'clone', remoteUrl: url },
    ]);
  });

  test('check 8: an invalid URL shows a validation error without starting', async () => {
    const { services } = await renderApp();
    const spawn = jest.spyOn(services.process, 'spawn');

    await submitCloneForm('not a url');

    expect(await screen.findByText(/^Invalid URL/)).toBeOnTheScreen();
    expect(spawn).not.toHaveBeenCalled();
  });

  test('shows why the server refused', async () => {
    await startClone('missing');

    expect(await screen.findByText('Repository not found. Check the URL.')).toBeOnTheScreen();
  });

  test('Cancel returns to the form and leaves no project', async () => {
    const { app } = await startClone('stalled');

    await pressControl('Cancel');

    await screen.findByRole('button', { name: 'Clone', busy: false });
    await expectNoProjectFiles(app);
  });

  test('a link does not start a clone', async () => {
    const { services, getUrl } = await serveDemoRepository();
    const spawn = jest.spyOn(services.process, 'spawn');
    await renderApp({ services });
    await screen.findByText('No projects yet');

    act(() => router.navigate(`/clone?name=demo&url=${encodeURIComponent(getUrl('demo'))}`));

    expect(await screen.findByLabelText('Repository URL')).toHaveDisplayValue('');
    expect(spawn).not.toHaveBeenCalled();
  });
});
