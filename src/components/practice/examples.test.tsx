import { act, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';

import { getPageFilePath } from '@/lib/learn/books';
import { encodePageFile } from '@/lib/learn/pageFile';
import { parsePageContent } from '@/lib/markdown/markdownPage';
import { createFakeServices } from '@dev/fake/createFakeServices';
import { createPracticeDriver, SAMPLE_PAGE } from '@tests/support/practice';
import { fillField, pressControl, renderApp } from '@tests/support/renderApp';
import { ECHO_SOURCE, TYPE_ERROR_SOURCE } from '@tests/support/runs';

/** Shows a page with one listing, while no project exists. */
async function renderListing(code: string, lang = 'rust') {
  const services = createFakeServices();
  const directory = await services.toolchain.prepareLearnContent('books');
  const pageText = encodePageFile(parsePageContent(`~~~${lang}\n${code}\n~~~`));
  services.fileSystem.writeText(
    `${directory}/${getPageFilePath('book', SAMPLE_PAGE.path)}`,
    pageText,
  );
  const app = await renderApp({ services });
  await screen.findByRole('button', { name: 'Learn' });
  act(() => router.push({ pathname: '/docs', params: { address: `book/${SAMPLE_PAGE.path}` } }));
  await screen.findByRole('button', { name: 'Copy code' });
  return { ...app, ...createPracticeDriver(app) };
}

async function findOutput(text: RegExp) {
  return within(await screen.findByLabelText('Example output')).findByText(text);
}

test('Run example shows the output of shown and hidden lines in place', async () => {
  await renderListing('# println!("hidden");\nprintln!("shown");');

  await pressControl('Run example');

  expect(await findOutput(/hidden\s+shown/)).toBeOnTheScreen();
});

test('an example that reads input gets a field', async () => {
  await renderListing(ECHO_SOURCE);

  await pressControl('Run example');
  await fillField('Program input', '7');
  await pressControl('Send');

  expect(await findOutput(/^You guessed: 7/)).toBeOnTheScreen();
});

test('Stop ends an example', async () => {
  await renderListing(ECHO_SOURCE);

  await pressControl('Run example');
  await screen.findByLabelText('Program input');
  await pressControl('Stop example');

  expect(await screen.findByText('Stopped')).toBeOnTheScreen();
});

test('leaving the page ends its example', async () => {
  const { stores } = await renderListing(ECHO_SOURCE);
  await pressControl('Run example');
  await screen.findByLabelText('Program input');

  await pressControl('Back');

  await waitFor(() =>
    expect(stores.examples.getState().runs).toMatchObject([{ result: 'stopped' }]),
  );
});

test('a listing that is meant to fail says so, and shows its error', async () => {
  await renderListing(TYPE_ERROR_SOURCE, 'rust,compile_fail');
  expect(screen.getByText('This example is meant not to compile.')).toBeOnTheScreen();

  await pressControl('Run example');

  await screen.findByText('Does not compile, as intended');
  expect(screen.getByText('error E0308')).toBeOnTheScreen();
});

test('a listing that fails without a marker says that the reader is not at fault', async () => {
  await renderListing(TYPE_ERROR_SOURCE, 'rust,ignore,mdbook-runnable');

  await pressControl('Run example');

  expect(await screen.findByText(/^You did nothing wrong/)).toBeOnTheScreen();
});

test('a tap on an error opens its line in a scratch', async () => {
  const { getFile } = await renderListing(TYPE_ERROR_SOURCE, 'rust,compile_fail');
  await pressControl('Run example');

  await pressControl(/mismatched types/, 'link');

  await waitFor(() =>
    expect(getFile().editorState.selection.main.head).toBe(TYPE_ERROR_SOURCE.indexOf('"a"')),
  );
});

test('a fragment has no Run example', async () => {
  await renderListing('let a = b;', 'rust,ignore');

  expect(screen.queryByRole('button', { name: 'Run example' })).toBeNull();
});

test('one tap returns from a scratch to its page', async () => {
  await renderListing('println!("hello");');

  await pressControl('Edit');
  await pressControl('Back to page');

  expect(await screen.findByRole('button', { name: 'Run example' })).toBeOnTheScreen();
});

test("Android's Back closes a scratch's output first, and then returns to the page", async () => {
  const { stores } = await renderListing('println!("hello");');
  const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await pressControl('Edit');
  await pressControl('Run');
  await screen.findByText('Success');

  pressBack();
  expect(stores.runPanel.getState().isOpen).toBe(false);
  expect(screen.getByRole('button', { name: 'Back to page' })).toBeOnTheScreen();

  pressBack();
  expect(await screen.findByRole('button', { name: 'Run example' })).toBeOnTheScreen();
});

test('Save as project opens the new project', async () => {
  const { getProject } = await renderListing('println!("hello");');
  await pressControl('Edit');

  await pressControl('Scratch actions');
  await pressControl('Save as project', 'menuitem');
  await fillField('Project name', 'mine');
  await pressControl('Create');

  await waitFor(() => expect(getProject().name).toBe('mine'));
});
