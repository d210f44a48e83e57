import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';

import type { Diagnostic } from '@/lib/model/diagnostic';
import { createFakeServices } from '@dev/fake/createFakeServices';
import { renderAnalyzedProject } from '@tests/support/renderAnalyzedProject';
import { pressControl, renderApp } from '@tests/support/renderApp';

const findHeading = (name: string) => screen.findByRole('heading', { name });

async function openBook(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressControl('Learn');
  await pressControl(/^The Rust Book/);
  return app;
}

async function openFromContents(title: string | RegExp) {
  await pressControl('Contents');
  await pressControl(title);
}

test('Projects reads none of the content', async () => {
  const services = createFakeServices();
  const prepareLearnContent = jest.spyOn(services.toolchain, 'prepareLearnContent');

  await renderApp({ services });
  await screen.findByRole('button', { name: 'Learn' });

  expect(prepareLearnContent).not.toHaveBeenCalled();
});

test('a book opens at its first page before any project exists', async () => {
  await openBook();

  expect(await findHeading('A first program')).toBeOnTheScreen();
});

test('Next and Previous turn the page', async () => {
  await openBook();

  await pressControl('Next: 3.2 Types');
  await pressControl('Next: 4 Ownership');
  await pressControl('Previous: 3.2 Types');

  expect(await findHeading('Types')).toBeOnTheScreen();
});

test('Contents opens a chapter', async () => {
  await openBook();

  await openFromContents('10.3 Lifetimes');

  expect(await findHeading('Lifetimes')).toBeOnTheScreen();
});

test('Contents lists the sections of the current page', async () => {
  await openBook();
  await openFromContents('4.1 One owner at a time');

  await pressControl('Contents');

  expect(await screen.findByRole('button', { name: 'Moves' })).toBeOnTheScreen();
});

test('a link opens another book', async () => {
  await openBook();

  await pressControl('moves', 'link');
  await pressControl('E0382', 'link');

  expect(await findHeading('Error index')).toBeOnTheScreen();
});

test('Back returns through the followed links before it closes the book', async () => {
  await openBook();
  await pressControl('moves', 'link');
  await findHeading('Moves');

  await pressControl('Back');
  await findHeading('A first program');
  await pressControl('Back');

  expect(await findHeading('Learn')).toBeOnTheScreen();
});

test('a web link opens in the browser', async () => {
  await openBook();
  await openFromContents('10.3 Lifetimes');

  await pressControl('the forum', 'link');

  expect(openURL).toHaveBeenCalledWith('https://users.rust-lang.org/');
});

test('Continue on Projects returns to the last page after a relaunch', async () => {
  const { services, killApp } = await openBook();
  await openFromContents('10.3 Lifetimes');
  await waitFor(async () =>
    expect(await services.keyValue.getItem('reading/book')).toContain('Lifetimes'),
  );
  await killApp();

  await renderApp({ services });
  await pressControl('Continue reading');

  expect(await findHeading('Lifetimes')).toBeOnTheScreen();
});

test('a page that was read to its end counts toward its book', async () => {
  await openBook();
  fireEvent(await screen.findByLabelText('1 A first program'), 'endReached');

  await pressControl('Back');

  expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
});

test('a missing page offers a return to Learn', async () => {
  await renderApp();
  await screen.findByRole('button', { name: 'Learn' });

  act(() => router.push({ pathname: '/docs', params: { address: 'book/removed' } }));
  await pressControl('Open Learn');

  expect(await findHeading('Learn')).toBeOnTheScreen();
});

test('Retry reads a page that could not be read', async () => {
  const services = createFakeServices();
  const prepareLearnContent = jest.spyOn(services.toolchain, 'prepareLearnContent');
  prepareLearnContent.mockRejectedValue(new Error('Planted error'));
  await openBook({ services });
  await findHeading('Cannot read the page');
  prepareLearnContent.mockRestore();

  await pressControl('Retry');

  expect(await findHeading('A first program')).toBeOnTheScreen();
});

describe('with a project open', () => {
  async function openBookTab() {
    const { stores } = await renderAnalyzedProject();
    act(() => stores.commands.getState().runCommand('showLearn'));
    await pressControl(/^The Rust Book/);
  }

  test('a book opens as a tab', async () => {
    await openBookTab();

    expect(
      await screen.findByRole('tab', { name: 'The Rust Book', selected: true }),
    ).toBeOnTheScreen();
  });

  test("Android's Back returns from a followed link", async () => {
    await openBookTab();
    await pressControl('The Rust Book', 'tab');
    await pressControl('moves', 'link');
    await findHeading('Moves');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await findHeading('A first program')).toBeOnTheScreen();
  });

  test("an error's explanation links to its chapter", async () => {
    const { stores } = await renderAnalyzedProject();
    await act(() =>
      stores.languageTools.getState().showExplanation({ code: 'E0308' } as Diagnostic),
    );

    await pressControl('Read the chapter in the Rust Book');

    expect(await findHeading('Types')).toBeOnTheScreen();
  });
});
