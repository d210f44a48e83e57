import type { ReactNode } from 'react';

import { useAppStore } from '@/hooks/useApp';
import type { CodeAction } from '@/stores/language/LanguageToolsState';

import { SheetList } from '../ui/SheetList';
import { CodeActionRow } from './CodeActionRow';

export function CodeActionList({ actions }: { actions: readonly CodeAction[] }): ReactNode {
  const applyCodeAction = useAppStore('languageTools', (state) => state.applyCodeAction);
  return (
    <SheetList
      data={actions}
      onActivateItem={(action) => void applyCodeAction(action)}
      renderItem={({ item }) => (
        <CodeActionRow
          title={item.title}
          isQuickFix={item.isQuickFix}
          className="border-b px-4 py-3"
          onPress={() => void applyCodeAction(item)}
        />
      )}
    />
  );
}
