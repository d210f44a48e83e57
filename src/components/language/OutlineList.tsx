import nodeTree from '@iconify-icons/ri/node-tree';
import type { ReactNode } from 'react';

import { useAppStore } from '@/hooks/useApp';
import type { OutlineEntry } from '@/lib/language/symbols';

import { EmptyState } from '../ui/EmptyState';
import { Pressable } from '../ui/Pressable';
import { SheetList } from '../ui/SheetList';
import { SheetMessage } from './SheetMessage';
import { SymbolLabel } from './SymbolLabel';

const INDENT_WIDTH = 16;

export function OutlineList({ entries }: { entries: readonly OutlineEntry[] }): ReactNode {
  const jumpToLocation = useAppStore('languageTools', (state) => state.jumpToLocation);

  if (entries.length === 0) {
    return (
      <SheetMessage>
        <EmptyState
          icon={nodeTree}
          title="Nothing to list"
          message="The functions, types and modules of this file appear here."
        />
      </SheetMessage>
    );
  }
  return (
    <SheetList
      data={entries}
      onActivateItem={({ location }) => void jumpToLocation(location)}
      renderItem={({ item: { name, kind, detail, depth, location } }) => (
        <Pressable
          role="button"
          aria-label={`${name}, ${kind}`}
          className="min-h-11 flex-row items-center gap-2 border-b border-border pr-4 active:bg-muted"
          style={{ paddingLeft: (depth + 1) * INDENT_WIDTH }}
          onPress={() => void jumpToLocation(location)}
        >
          <SymbolLabel kind={kind} name={name} detail={detail} />
        </Pressable>
      )}
    />
  );
}
