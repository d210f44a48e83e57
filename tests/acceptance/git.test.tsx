import { screen, waitFor } from '@testing-library/react-native';

import { encodeUtf8 } from '@/lib/utf8';
import type { AppRuntime } from '@/stores/startApp';

import { serveDemoRepository } from '../support/git/serveDemoRepository';
import { cloneUrl } from '../support/git/transfers';
import { fillField, pressControl, renderApp } from '../support/renderApp';

describe('the Git tab of a clone, offline', () => {
  async function openGitTab(prepareRepository?: (app: AppRuntime) => Promise<void>) {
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
        await prepareRepository?.(app);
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
    await screen.findByText('0 of 1 file selected');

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

  test('merges a branch through a conflict', async () => {
    await openGitTab(async ({ stores, system }) => {
      const { commitFiles, saveIdentity } = stores.gitActions.getState();
      const mainPath = `${system.directories.workspace}/demo/src/main.rs`;
      await saveIdentity({ name: 'Ada', email: 'ada@example.com' });
      await stores.branches.getState().createBranch('fix');
      await commitFiles(['src/main.rs'], 'Fix');
      await stores.branches.getState().switchBranch('main');
      await system.fileSystem.appendFile(mainPath, encodeUtf8('// Note\n'));
      await commitFiles(['src/main.rs'], 'Note');
    });

    await pressControl('Branch: main');
    await pressControl('Actions for fix');
    await pressControl('Merge fix into main', 'menuitem');
    await pressControl('src/main.rs, conflicted');
    await screen.findByText('Theirs: fix');
    await pressControl('Keep both');
    await pressControl('Continue');
    await screen.findByText('No conflicts are left');
    await screen.findByText('Part of the merge');
    await pressControl('Finish merge');

    expect(await screen.findByText(/^3 ahead, 0 behind/)).toBeOnTheScreen();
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
