import closeLine from '@iconify-icons/ri/close-line';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { type GestureResponderEvent, type LayoutChangeEvent, View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import { useApp, useAppStore } from '@/hooks/useApp';

import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface FileTabProps {
  fileId: string;
  title: string;
  isActive: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
  onLongPress: (event: GestureResponderEvent) => void;
}

export function FileTab({
  fileId,
  title,
  isActive,
  onLayout,
  onLongPress,
}: FileTabProps): ReactNode {
  const { activateTab, closeFile } = useApp().stores.openFiles.getState();
  const isDirty = useAppStore('openFiles', (state) => state.files[fileId]?.isDirty);
  const viewId = useAppStore('openFiles', (state) => state.files[fileId]?.viewId);

  return (
    <View
      className={clsx('flex-row items-center border-r border-border', isActive && 'bg-background')}
      onLayout={onLayout}
    >
      <Pressable
        role="tab"
        aria-selected={isActive}
        className="h-11 max-w-56 min-w-11 justify-center pr-1 pl-3 active:opacity-60"
        onPress={() => {
          playHaptic('selection');
          if (viewId !== undefined) activateTab(viewId);
        }}
        onLongPress={onLongPress}
      >
        <Text
          variant="label"
          tone={isActive ? 'foreground' : 'mutedForeground'}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {title}
        </Text>
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Close ${title}`}
        className="size-11 items-center justify-center active:bg-muted"
        onPress={() => void closeFile(fileId)}
      >
        <Icon icon={closeLine} size={16} />
      </Pressable>
      {/* Positioned absolutely, so that the tabs do not shift when the user starts typing. */}
      {isDirty && (
        <View
          accessible
          role="img"
          aria-label={`Unsaved changes in ${title}`}
          className="pointer-events-none absolute right-9 size-2 rounded-full bg-accent"
        />
      )}
      {isActive && <View className="absolute inset-x-0 bottom-0 h-0.5 bg-accent" />}
    </View>
  );
}
