import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { encodeUtf8 } from '@/lib/utf8';
import { DEMO_FILES } from '@tests/support/demoProject';

import { createZip } from '../support/git/archives';
import { serveDemoRepository } from '../support/git/serveDemoRepository';
import { cloneUrl, expectNoProjectFiles, pickEmptyDirectory } from '../support/git/transfers';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import { createTestProject } from '../support/testApp';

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

  test('a link does not start a build', async () => {
    const { stores } = await renderApp({ prepareApp: createTestProject });
    await screen.findByRole('button', { name: /^hello,/ });

    act(() => router.navigate('/run'));

    await screen.findByRole('button', { name: 'Back' });
    expect(stores.builds.getState().runs).toEqual({});
  });
});

describe('Import and Save to storage', () => {
  test('an imported archive opens with a notice about the Rust that it asks for', async () => {
    const { services } = await renderApp();
    const archivePath = `${await pickEmptyDirectory(services)}/Demo.zip`;
    const files = { ...DEMO_FILES, 'rust-toolchain.toml': '[toolchain]\nchannel = "nightly"\n' };
    await services.fileSystem.writeFileAtomically(archivePath, createZip(files));
    services.documents.state.pickedPath = archivePath;

    await pressControl('Import');
    await pressControl('Choose archive');
    await screen.findByDisplayValue('demo');
    await pressControl('Import');

    expect(await screen.findByText(/asks for Rust nightly/)).toBeOnTheScreen();
  });

  test("a project's menu saves it to storage", async () => {
    await pickEmptyDirectory((await renderApp({ prepareApp: createTestProject })).services);

    fireEvent.press(await screen.findByLabelText('Actions for hello'), {
      nativeEvent: { pageX: 0, pageY: 0 },
    });
    await pressControl('Save to storage', 'menuitem');
    await pressControl('Save as folder');

    expect(await screen.findByText('Saved hello to Documents')).toBeOnTheScreen();
  });

  test('Settings saves every project', async () => {
    await pickEmptyDirectory((await renderApp({ prepareApp: createTestProject })).services);

    await pressControl('Settings', 'tab');
    await pressControl(/Save all projects/);

    expect(await screen.findByText('Saved hello.zip to Documents')).toBeOnTheScreen();
  });
});

describe('the Git tab of a clone, offline', () => {
  async function openGitTab() {
    const { services, getUrl } = await serveDemoRepository();
    await renderApp({
      services,
      async prepareApp(app) {
        const project = (await cloneUrl(app, getUrl('demo')))!;
        services.device.state.isOnline = false;
        await app.stores.projects.getState().updateProject(project.id, { isTrusted: true });
        for (const path of ['src/main.rs', 'src/draft.rs']) {
          const absolutePath = `${app.system.directories.workspace}/demo/${path}`;
          await services.fileSystem.appendFile(absolutePath, encodeUtf8('// Fix\n'));
        }
      },
    });
    await pressControl('Git', 'tab');
  }

  test('has a dot while there are uncommitted changes', async () => {
    await openGitTab();

    expect(await screen.findByHintText('Uncommitted changes')).toBeOnTheScreen();
  });

  test('shows the diff of a changed file', async () => {
    await openGitTab();

    await pressControl('src/main.rs, modified');

    expect(await screen.findByLabelText('Line 4, added: // Fix')).toBeOnTheScreen();
  });

  test('commits the chosen file after asking for a name and an email', async () => {
    await openGitTab();

    await pressControl('Include src/draft.rs', 'checkbox');
    await fillField('Commit message', 'Fix the bug');
    await pressControl('Commit 1 file');
    await fillField('Name', 'Ada');
    await fillField('Email', 'ada@example.com');
    await pressControl('Commit');
    await screen.findByText('1 of 1 file selected');

    expect(await screen.findByText('1 unpushed commit')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Include src/draft.rs');
  });

  test('discards a change after a confirmation', async () => {
    await openGitTab();

    await pressControl('src/main.rs, modified');
    await pressControl('Discard changes');
    await pressControl('Discard');

    expect(await screen.findByText('1 of 1 file selected')).toBeOnTheScreen();
  });

  test('creates a branch and switches back', async () => {
    await openGitTab();

    await pressControl('Branch: main');
    await pressControl('New branch');
    await fillField('Branch name', 'fix');
    await pressControl('Create');
    await waitFor(() => expect(screen.queryByLabelText('Branch name')).not.toBeOnTheScreen());
    await pressControl('Branch: fix');
    await pressControl('main', 'radio');

    expect(await screen.findByLabelText('Branch: main')).toBeOnTheScreen();
  });
});
