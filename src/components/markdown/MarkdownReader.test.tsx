import { fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import type { ContextType } from 'react';

import { AppContext } from '@/hooks/useApp';
import { parseMarkdownPage } from '@/lib/markdown/markdownPage';

import { MarkdownReader } from './MarkdownReader';

/** The height that the mocked FlashList layout reports for every row. */
const ROW_HEIGHT = 22;

function renderLongPage() {
  const page = parseMarkdownPage(
    range(1000)
      .map((index) => `Paragraph ${index}`)
      .join('\n\n'),
  );
  const getBlock = jest.spyOn(page, 'getBlock');
  const onAddressChange = jest.fn();
  const app = { softKeyboard: { isOpen: () => false } } as ContextType<typeof AppContext>;
  render(
    <AppContext value={app}>
      <MarkdownReader page={page} label="Page" address="" onAddressChange={onAddressChange} />
    </AppContext>,
  );
  return { getBlock, onAddressChange };
}

function scrollPage(y: number) {
  fireEvent.scroll(screen.getByLabelText('Page'), { nativeEvent: { contentOffset: { x: 0, y } } });
}

test('a long page reads only its first blocks', async () => {
  const { getBlock } = renderLongPage();

  await screen.findByText('Paragraph 0');

  expect(getBlock).not.toHaveBeenCalledWith(100);
});

test('a recycled row shows its new block', async () => {
  renderLongPage();
  await screen.findByText('Paragraph 0');

  scrollPage(200 * ROW_HEIGHT);

  expect(screen.getByText('Paragraph 200')).toBeOnTheScreen();
});

test('closing reports the position within the first visible block', async () => {
  const { onAddressChange } = renderLongPage();
  await screen.findByText('Paragraph 0');
  scrollPage(2.5 * ROW_HEIGHT);

  screen.unmount();

  expect(onAddressChange).toHaveBeenLastCalledWith('2.50');
});
