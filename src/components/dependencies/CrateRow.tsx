import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface CrateRowProps {
  name: string;
  description: string;
  /** Its match in `name` is shown in the accent color. */
  query?: string;
  /** A control of its own at the end of the row. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function CrateRow({
  name,
  description,
  query = '',
  trailing,
  onPress,
}: CrateRowProps): ReactNode {
  const matchIndex = name.toLowerCase().indexOf(query.toLowerCase());
  const [matchStart, matchEnd] =
    matchIndex === -1 ? [0, 0] : [matchIndex, matchIndex + query.length];
  return (
    <View className="flex-row items-center border-b border-border pr-1">
      <Pressable
        role="button"
        aria-label={`${name}, ${description}`}
        className="min-h-11 flex-1 px-4 py-2.5 active:bg-muted"
        onPress={onPress}
      >
        <Text>
          {name.slice(0, matchStart)}
          <Text tone="accent">{name.slice(matchStart, matchEnd)}</Text>
          {name.slice(matchEnd)}
        </Text>
        {description !== '' && (
          <Text variant="caption" tone="mutedForeground" numberOfLines={2}>
            {description}
          </Text>
        )}
      </Pressable>
      {trailing}
    </View>
  );
}
