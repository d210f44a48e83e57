import { act, screen, waitFor, within } from '@testing-library/react-native';

import { selectActiveFile } from '@/stores/openFiles/selectors';
import { tapCode, tapGutter } from '@tests/support/codeEditor';
import { fillField, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestProject } from '@tests/support/testApp';

const OLD_SOURCE = 'fn main() {\n    let width = 1;\n    run();\n}\n';
const NEW_SOURCE = 'fn main() {\n    let width = 2;\n    run();\n    dbg!(width);\n}\n';

/** The project has one unpushed commit, a changed `src/main.rs` and a new `.env`. */
async function renderChanges(tabName = 'Git', newSource = NEW_SOURCE) {
  const app = await renderApp({
    async prepareApp(runtime) {
      const { gitActions, openFiles, settings } = runtime.stores;
      const project = await createTestProject(runtime, 'hello', { 'src/main.rs': OLD_SOURCE });
      await settings.getState().updateSettings({ autoSaveDelaySec: 0 });
      await gitActions.getState().saveIdentity({ name: 'Ada', email: 'ada@example.com' });
      await gitActions.getState().commitFiles(['.gitignore', 'Cargo.toml', 'src/main.rs'], 'Start');
      await project.writeText('src/main.rs', newSource);
      await project.writeText('.env', 'KEY=1\n');
      await openFiles.getState().openFile(`${project.directory}/src/main.rs`);
      await openFiles.getState().checkDiskChanges();
      return project;
    },
  });
  await pressControl(tabName, 'tab');
  return { ...app, getFile: () => selectActiveFile(app.stores.openFiles.getState())! };
}

async function renderDiff() {
  const app = await renderChanges();
  await pressControl('src/main.rs, modified');
  return app;
}

const findCheckbox = (name: string) => screen.findByRole('checkbox', { name });

describe('the diff', () => {
  test('marks the changed words', async () => {
    await renderDiff();

    const row = await screen.findByLabelText(/^Line 2, added/);

    expect(within(row).getByTestId('changed-words')).toHaveTextContent('2');
  });

  test('has the directory under its title', async () => {
    await renderDiff();

    await screen.findByRole('heading', { name: 'main.rs' });

    expect(screen.getByText('src')).toBeVisible();
  });

  test('shows unsaved text without saving it', async () => {
    const { stores, getFile } = await renderChanges();
    const changes = { from: 0, insert: '// Unsaved\n' };
    act(() => stores.openFiles.getState().dispatchTransaction(getFile().id, { changes }));

    await pressControl('src/main.rs, modified');

    await screen.findByLabelText('Line 1, added: // Unsaved');
    expect(getFile().isDirty).toBe(true);
  });

  test.each([
    ['Open file', 1],
    ['Edit line 4', 3],
  ])('%s moves the cursor of the open file to line index %i', async (label, expectedLine) => {
    const { getFile } = await renderDiff();

    await pressControl(label);

    await waitFor(() => expect(getFile().cursorLine).toBe(expectedLine));
  });

  test('a cleared hunk stays out of the commit', async () => {
    await renderDiff();
    await pressControl('Include line 4', 'checkbox');
    await pressControl('Back');
    await fillField('Commit message', 'Widen');

    await pressControl('Commit 2 files');

    await screen.findByText('0 of 1 file selected');
    await pressControl('src/main.rs, modified');
    await screen.findByLabelText(/^Line 4, added/);
    expect(screen.getByLabelText(/^Line 2, context: .* 2;/)).toBeOnTheScreen();
  });

  test('says when a selected hunk has changed', async () => {
    const { fixture } = await renderDiff();
    await pressControl('Include line 4', 'checkbox');
    await pressControl('Back');
    await fixture.writeText('src/main.rs', NEW_SOURCE.replace('2', '3'));

    await pressControl('src/main.rs, modified');

    await screen.findByText(/^Lines that you had selected have changed/);
    expect(await findCheckbox('Include line 2')).not.toBeChecked();
  });

  test('reverts a hunk after a confirmation', async () => {
    const { getFile } = await renderDiff();

    await pressControl('Revert line 4');
    await pressControl('Revert');

    await waitFor(() => expect(screen.queryByLabelText(/dbg!/)).not.toBeOnTheScreen());
    expect(getFile().content.toString()).toBe(OLD_SOURCE.replace('1', '2'));
  });

  test('adds a new file to .gitignore', async () => {
    await renderChanges();

    await pressControl('.env, untracked');
    await pressControl('Add to .gitignore');

    await screen.findByRole('button', { name: '.gitignore, modified' });
    expect(screen.queryByLabelText('.env, untracked')).not.toBeOnTheScreen();
  });

  test('steps through the files of a commit', async () => {
    await renderChanges();
    await pressControl(/^Start/);
    await pressControl('src/main.rs, added');

    await pressControl('Previous file');

    expect(await screen.findByRole('heading', { name: /Cargo.toml|.gitignore/ })).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  test('a cleared file stays cleared after a commit', async () => {
    await renderChanges();
    await pressControl('Include .env', 'checkbox');
    await fillField('Commit message', 'Widen');

    await pressControl('Commit 1 file');

    await screen.findByText('2 unpushed commits');
    expect(await findCheckbox('Include .env')).not.toBeChecked();
  });

  test('survives a relaunch', async () => {
    const { killApp, services } = await renderDiff();
    await pressControl('Include line 4', 'checkbox');
    await pressControl('Back');
    await pressControl('Include .env', 'checkbox');
    await fillField('Commit message', 'Widen');

    await killApp();
    await renderApp({ services });
    await pressControl('Git', 'tab');

    expect(await findCheckbox('Include .env')).not.toBeChecked();
    expect(await findCheckbox('Include src/main.rs')).toBePartiallyChecked();
    expect(screen.getByLabelText('Commit message')).toHaveDisplayValue('Widen');
  });
});

describe('the last commit', () => {
  async function startAmendment() {
    await renderChanges();
    await fillField('Commit message', 'Typed');
    await pressControl(/^Start/);
    await pressControl('Amend last commit');
    await screen.findByDisplayValue('Start');
  }

  test('Amend replaces it', async () => {
    await startAmendment();
    await fillField('Commit message', 'Begin');

    await pressControl('Amend with 2 files');

    await screen.findByText('Begin');
    expect(screen.getByText('1 unpushed commit')).toBeOnTheScreen();
  });

  test('cancelling Amend brings back the typed message', async () => {
    await startAmendment();

    await pressControl('Cancel amend');

    expect(screen.getByLabelText('Commit message')).toHaveDisplayValue('Typed');
  });

  test('Undo turns it into the draft', async () => {
    await renderChanges();

    await pressControl(/^Start/);
    await pressControl('Undo last commit');

    await screen.findByText('No commits yet');
    expect(screen.getByLabelText('Commit message')).toHaveDisplayValue('Start');
  });
});

test('stashed changes can be restored', async () => {
  await renderChanges();
  await pressControl('Stash changes');
  await pressControl('Stash everything');
  await screen.findByText('No uncommitted changes');

  await pressControl(/^Restore On /);

  expect(await screen.findByText('2 of 2 files selected')).toBeOnTheScreen();
});

describe('a tap on a gutter mark', () => {
  async function tapChangedLine(lineIndex: number, newSource?: string) {
    const app = await renderChanges('Editor', newSource);
    await screen.findByLabelText('Changed line');
    tapGutter(app, lineIndex);
    return app;
  }

  test('shows the old text', async () => {
    await tapChangedLine(1);

    expect(await screen.findByTestId('old-text')).toHaveTextContent(/let width = 1;/);
  });

  test('offers a Revert that Undo takes back', async () => {
    const { getFile } = await tapChangedLine(1);

    await pressControl('Revert');
    expect(getFile().content.toString()).toBe(NEW_SOURCE.replace('2', '1'));
    await pressControl('Undo');

    expect(getFile().content.toString()).toBe(NEW_SOURCE);
  });

  test('beside a fold arrow offers Fold', async () => {
    await tapChangedLine(0, `pub ${OLD_SOURCE}`);

    await pressControl('Fold');

    expect(await screen.findByTestId('folded-arrow')).toBeOnTheScreen();
  });

  test('shows it until the cursor moves', async () => {
    const app = await tapChangedLine(1);
    await screen.findByTestId('old-text');

    tapCode(app, 3, 12);

    expect(screen.queryByTestId('old-text')).not.toBeOnTheScreen();
  });
});

describe('the commit author in Settings', () => {
  async function saveName(name: string) {
    await renderChanges('Settings');
    await screen.findByText('Ada <ada@example.com>');
    await pressControl(/^Commit author/);
    await fillField('Name', name);
    await pressControl('Save');
  }

  test('can be changed', async () => {
    await saveName('Grace');

    expect(await screen.findByText('Grace <ada@example.com>')).toBeOnTheScreen();
  });

  test('cannot be a name that git refuses', async () => {
    await saveName('.');

    expect(await screen.findByText(/more than punctuation/)).toBeOnTheScreen();
  });
});
