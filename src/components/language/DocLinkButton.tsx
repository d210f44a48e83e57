import bookOpenLine from '@iconify-icons/ri/book-open-line';
import type { ReactNode } from 'react';

import { useOpenDoc } from '@/hooks/learn/useOpenDoc';
import { useApp } from '@/hooks/useApp';
import type { DocLink } from '@/stores/language/LanguageToolsState';

import { Button } from '../ui/Button';

/** Opens a page of Learn from a sheet. */
export function DocLinkButton({ link: { label, address } }: { link: DocLink }): ReactNode {
  const { closeAllPanels } = useApp().stores.languageTools.getState();
  const openDoc = useOpenDoc();
  return (
    <Button
      label={label}
      icon={bookOpenLine}
      variant="outline"
      size="medium"
      className="mx-4 mt-3"
      onPress={() => {
        closeAllPanels();
        openDoc(address);
      }}
    />
  );
}
