import listUnordered from '@iconify-icons/ri/list-unordered';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';

import { readBookPage } from '@/api/learn/readBooks';
import { useCommands } from '@/hooks/commands/useCommands';
import type { DocNavigation } from '@/hooks/learn/useDocNavigation';
import { useApp } from '@/hooks/useApp';
import type { BookId } from '@/lib/learn/books';

import { AsyncContent } from '../ui/AsyncContent';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { ContentsList } from './ContentsList';

interface ContentsButtonProps {
  bookId: BookId;
  path: string;
  navigation: DocNavigation;
}

/** Opens the book's table of contents in a sheet, at the page that is being read. */
export function ContentsButton({ bookId, path, navigation }: ContentsButtonProps): ReactNode {
  const { system } = useApp();
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);
  const loadPage = useCallback(
    // The contents must also open for a page that the book no longer has.
    async () => (await readBookPage(system, bookId, path)) ?? readBookPage(system, bookId, ''),
    [bookId, path, system],
  );
  const command = {
    id: 'showContents',
    label: 'Contents',
    icon: listUnordered,
    runCommand: () => setIsOpen(true),
  };
  useCommands(isFocused ? [command] : []);

  return (
    <>
      <IconButton icon={command.icon} label={command.label} onPress={command.runCommand} />
      <Sheet isOpen={isOpen && isFocused} isTall title="Contents" onClose={() => setIsOpen(false)}>
        <AsyncContent subject="the contents" loadValue={loadPage}>
          {(bookPage) =>
            bookPage && (
              <ContentsList
                bookPage={bookPage}
                onSelect={(address) => {
                  setIsOpen(false);
                  navigation.replaceAddress(address);
                }}
              />
            )
          }
        </AsyncContent>
      </Sheet>
    </>
  );
}
