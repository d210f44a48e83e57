import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { selectActiveFile } from '@/stores/openFiles/selectors';
import storedRecentDocs from '@tests/fixtures/stored-data/recent-docs/v1.json';
import { formatManifest, NOT_FETCHED_MESSAGE } from '@tests/support/loopbackRegistry';
import { fillField, pressControl, renderApp } from '@tests/support/renderApp';
import { respondToDialog, createTestProject } from '@tests/support/testApp';

const PROJECT_FILES = {
  'Cargo.toml': formatManifest('hello', '[dependencies]\nrand = "1"'),
  'src/main.rs': 'fn main() {}\n\n/// Sums two numbers.\nfn add() {}\n',
};

async function openLearnCard(name: RegExp) {
  await screen.findByRole('button', { name: 'New' });
  act(() => router.navigate('/learn'));
  await pressControl(name);
}

async function openVec() {
  await renderApp();
  await openLearnCard(/^Standard library/);
  await pressControl(/^vec,/);
  await pressControl(/^Vec,/);
  await screen.findByRole('heading', { name: 'Vec' });
}

function renderProject() {
  return renderApp({ prepareApp: (app) => createTestProject(app, 'hello', PROJECT_FILES) });
}

describe('a page of std', () => {
  test('starts with the summary and the methods, those through Deref included', async () => {
    await openVec();

    expect(screen.getByText('A list that grows.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'push, Puts a value last.' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^sort,/ })).toBeOnTheScreen();
  });

  test('filters the methods', async () => {
    await openVec();

    await fillField('Filter methods', 'sor');

    expect(screen.getByRole('button', { name: /^sort,/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^push,/ })).toBeNull();
  });

  test('still has the filter after Back from a method', async () => {
    await openVec();
    await fillField('Filter methods', 'sor');
    await pressControl(/^sort,/);
    await screen.findByRole('heading', { name: 'sort' });

    await pressControl('Back');

    expect(await screen.findByLabelText('Filter methods')).toHaveDisplayValue('sor');
  });

  test('runs a method’s example', async () => {
    await openVec();
    await pressControl(/^push,/);

    await pressControl('Run example');

    expect(await screen.findByText('One more')).toBeOnTheScreen();
  });

  test.each(['Clone', 'push'])('follows the link %s of a method', async (name) => {
    await openVec();
    await pressControl(/^resize,/);

    await pressControl(name, 'link');

    expect(await screen.findAllByRole('heading', { name })).not.toHaveLength(0);
  });

  test('navigates from an implementation to its trait', async () => {
    await openVec();
    await pressControl('Traits', 'radio');

    await pressControl('impl<T> Clone for Vec<T>');

    expect(await screen.findByText('For values that can be copied on request.')).toBeOnTheScreen();
  });

  test('shows the source in a sheet while no project is open', async () => {
    await openVec();

    await pressControl('Show source');

    expect(await screen.findByText('pub struct Vec;')).toBeOnTheScreen();
  });
});

describe('the project’s crates', () => {
  test('include its dependencies', async () => {
    await renderProject();
    await openLearnCard(/^Crates/);

    await pressControl('rand');

    expect(await screen.findByText('The crate rand.')).toBeOnTheScreen();
  });

  test('navigate from an item to its line in the editor', async () => {
    const { stores } = await renderProject();
    await openLearnCard(/^Crates/);
    await pressControl('hello');
    await pressControl('add, Sums two numbers.');

    await pressControl('Show source');

    await screen.findByLabelText('Code editor');
    const { doc, selection } = selectActiveFile(stores.openFiles.getState())!.editorState;
    expect(doc.lineAt(selection.main.head).text).toBe('fn add() {}');
  });

  test('are documented again when a file changes', async () => {
    const { fixture, stores } = await renderProject();
    await openLearnCard(/^Crates/);
    await pressControl('hello');
    await screen.findByRole('button', { name: /^add,/ });

    await fixture.writeText('src/main.rs', 'fn main() {}\nstruct Shell;\n');
    await act(stores.openFiles.getState().checkDiskChanges);

    expect(await screen.findByRole('button', { name: 'Shell' })).toBeOnTheScreen();
  });

  test('say that a dependency has to be downloaded', async () => {
    const { services } = await renderProject();
    services.device.state.isOnline = false;

    await openLearnCard(/^Crates/);

    expect(await screen.findAllByText(NOT_FETCHED_MESSAGE)).not.toHaveLength(0);
  });

  test('are listed only once the project is trusted', async () => {
    const app = await renderProject();
    const { fixture, stores } = app;
    await act(() =>
      stores.projects.getState().updateProject(fixture.project.id, { isTrusted: false }),
    );
    await expect(stores.apiDocs.getState().listCrates()).rejects.toThrow('trusted');
    await openLearnCard(/^Crates/);

    await pressControl('Trust project');
    await act(() => respondToDialog(app, 'confirm'));

    expect(await screen.findByRole('button', { name: 'rand' })).toBeOnTheScreen();
  });
});

describe('Search docs', () => {
  test.each([
    ['vec push', 'Vec::push, Method in std::vec', 'Puts a value last.'],
    ['borrow lasts', 'Lifetimes, The Rust Book', /^A lifetime names/],
  ])('opens the result for "%s"', async (query, label, expectedText) => {
    await renderApp();
    await openLearnCard(/^Search docs/);
    await fillField('Search docs', query);

    await pressControl(label);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await renderApp();
    await openLearnCard(/^Search docs/);

    await fillField('Search docs', 'zzz (');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  test('lists the opened results after a relaunch', async () => {
    const { services, killApp } = await renderApp();
    await openLearnCard(/^Search docs/);
    await fillField('Search docs', 'HashMap::entry');
    await pressControl(/^HashMap::entry/);
    await screen.findByText('Gives the slot of a key.');
    await killApp();

    await renderApp({ services });
    await openLearnCard(/^Search docs/);

    expect(await screen.findByRole('button', { name: /^HashMap::entry/ })).toBeOnTheScreen();
  });

  test('lists the results that an earlier release stored', async () => {
    const { services } = await renderApp();
    await services.keyValue.setItem('recentDocs/user', JSON.stringify(storedRecentDocs));

    await openLearnCard(/^Search docs/);

    expect(await screen.findByRole('button', { name: /^Vec::push/ })).toBeOnTheScreen();
  });

  test('finds the items of a documented crate', async () => {
    const { stores } = await renderProject();
    await act(() => stores.apiDocs.getState().readPage('hello/index'));
    await openLearnCard(/^Search docs/);

    await fillField('Search docs', 'add');

    expect(await screen.findByRole('button', { name: 'add, Function in hello' })).toBeOnTheScreen();
  });
});
