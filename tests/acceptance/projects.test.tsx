import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '../support/renderApp';
import { createTestProject } from '../support/testApp';

async function openProjectMenu() {
  const app = await renderApp({ prepareApp: createTestProject });
  const row = await screen.findByRole('button', { name: /^hello,/ });
  fireEvent(row, 'longPress', { nativeEvent: { pageX: 100, pageY: 100 } });
  return app;
}

test('offers New, Clone and Import when there are no projects', async () => {
  await renderApp();

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^(New|Clone|Import)$/ })).toHaveLength(3);
});

test('lists a new library with its kind and build status', async () => {
  await renderApp();

  await pressControl('New');
  await fillField('Project name', 'shapes');
  await pressControl('Library', 'radio');
  await pressControl('Create');
  await screen.findByRole('tab', { name: 'Editor', selected: true });
  await pressControl('Projects', 'tab');

  expect(await screen.findByLabelText('shapes, Library, Not built')).toBeOnTheScreen();
});

test('shows the error of a duplicate name beside the field', async () => {
  await renderApp({ prepareApp: createTestProject });

  await pressControl('New');
  await fillField('Project name', 'hello');
  await pressControl('Create');

  expect(await screen.findByText('A project with this name already exists.')).toBeOnTheScreen();
});

test('renames a project from its long-press menu', async () => {
  await openProjectMenu();

  await pressControl('Rename', 'menuitem');
  await fillField('Project name', 'greeter');
  await pressControl('Rename');

  expect(await screen.findByRole('button', { name: /^greeter,/ })).toBeOnTheScreen();
});

test('deletes a project after confirmation', async () => {
  const { system, fixture } = await openProjectMenu();

  await pressControl('Delete', 'menuitem');
  await pressControl('Delete');

  await screen.findByText('No projects yet');
  expect(await system.fileSystem.getFileInfo(fixture.directory)).toBeNull();
});

test('keeps a project when its deletion is cancelled', async () => {
  const { fixture } = await openProjectMenu();

  await pressControl('Delete', 'menuitem');
  await pressControl('Cancel');

  await waitFor(() => expect(screen.queryByText('Delete “hello”?')).not.toBeOnTheScreen());
  expect(await fixture.readText('src/main.rs')).toContain('fn main');
});

test('follows a rename by the terminal as soon as the user leaves that tab', async () => {
  const { fixture, system } = await renderApp({ prepareApp: createTestProject });
  await pressControl('Terminal', 'tab');
  await screen.findByLabelText('Terminal output');
  await system.fileSystem.movePath(fixture.directory, `${system.directories.workspace}/greeter`);

  await pressControl('Settings', 'tab');

  expect((await screen.findAllByText('greeter'))[0]).toBeOnTheScreen();
});
