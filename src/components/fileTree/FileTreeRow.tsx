import arrowDownLine from '@iconify-icons/ri/arrow-down-s-line';
import arrowRightLine from '@iconify-icons/ri/arrow-right-s-line';
import moreLine from '@iconify-icons/ri/more-2-line';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import { useAppStore } from '@/hooks/useApp';
import type { TreeEntry, TreeRow } from '@/lib/fileTree/treeRows';
import { selectFocusedPath } from '@/stores/openFiles/selectors';

import { DirectoryIcon, FileIcon } from '../files/FileIcon';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { ProblemCount } from './ProblemCount';

const INDENT_WIDTH = 14;
/** Deeper rows get no further indentation, which leaves width for their names. */
const MAX_INDENT_DEPTH = 8;

interface FileTreeRowProps extends TreeRow {
  onOpen: () => void;
  onMenuRequest: (entry: TreeEntry, event: GestureResponderEvent) => void;
}

export function FileTreeRow({
  entry,
  depth,
  isExpanded,
  onOpen,
  onMenuRequest,
}: FileTreeRowProps): ReactNode {
  const isActive = useAppStore('openFiles', (state) => selectFocusedPath(state) === entry.path);

  return (
    <View className={clsx('flex-row items-center pr-1', isActive && 'bg-selection')}>
      <Pressable
        role="button"
        aria-label={entry.name}
        aria-selected={isActive}
        aria-expanded={entry.isDirectory ? isExpanded : undefined}
        className="min-h-11 flex-1 flex-row items-center gap-1.5 pl-2 active:bg-muted"
        onPress={() => {
          playHaptic('selection');
          onOpen();
        }}
        onLongPress={(event) => {
          playHaptic('medium');
          onMenuRequest(entry, event);
        }}
      >
        <View
          className="w-4"
          style={{ marginLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }}
        >
          {entry.isDirectory && (
            <Icon icon={isExpanded ? arrowDownLine : arrowRightLine} size={16} />
          )}
        </View>
        {entry.isDirectory ? (
          <DirectoryIcon isExpanded={isExpanded} />
        ) : (
          <FileIcon path={entry.path} />
        )}
        <Text numberOfLines={1} ellipsizeMode="middle" className="ml-0.5 flex-1 text-[15px]">
          {entry.name}
        </Text>
        {!isExpanded && <ProblemCount entry={entry} />}
      </Pressable>
      <IconButton
        icon={moreLine}
        label={`Actions for ${entry.name}`}
        onPress={(event) => onMenuRequest(entry, event)}
      />
    </View>
  );
}
