import arrowDownSLine from '@iconify-icons/ri/arrow-down-s-line';
import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

const INDENT_WIDTH = 12;
/** Deeper rows keep this indentation, which leaves room for their value. */
const MAX_INDENT_DEPTH = 8;
const MAX_LINE_COUNT = 4;

interface VariableRowProps {
  name: string;
  text: string;
  isChanged: boolean;
  /** True when `text` says why there is no value. */
  isUnavailable?: boolean;
  typeName?: string;
  depth?: number;
  /** Undefined for a value without children. */
  isExpanded?: boolean;
  onPress?: () => void;
  /** A button at the end of the row. */
  children?: ReactNode;
}

export function VariableRow(props: VariableRowProps): ReactNode {
  const { name, text, isChanged, typeName, depth = 0, isExpanded, onPress } = props;
  const plainTone = props.isUnavailable ? 'mutedForeground' : 'foreground';
  return (
    <View className="flex-row items-center">
      <Pressable
        role={onPress && 'button'}
        aria-label={`${name} = ${text}${isChanged ? ', changed' : ''}`}
        aria-expanded={isExpanded}
        disabled={onPress === undefined}
        className="min-h-11 flex-1 flex-row items-center py-1 pr-3 active:bg-muted"
        style={{ paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }}
        onPress={onPress}
      >
        <View className="w-7 items-center">
          {isExpanded !== undefined && (
            <Icon icon={isExpanded ? arrowDownSLine : arrowRightSLine} size={16} />
          )}
        </View>
        {/* A type that does not fit beside the value wraps to a line of its own. */}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="mono" numberOfLines={MAX_LINE_COUNT} className="shrink">
            <Text variant="mono" tone="mutedForeground">{`${name} = `}</Text>
            <Text variant="mono" tone={isChanged ? 'accent' : plainTone}>
              {text}
            </Text>
          </Text>
          {typeName !== undefined && (
            <Text
              variant="mono"
              tone="mutedForeground"
              numberOfLines={1}
              className="ml-auto shrink text-xs"
            >
              {typeName}
            </Text>
          )}
        </View>
        {isChanged && <View className="ml-2 size-1.5 rounded-full bg-accent" />}
      </Pressable>
      {props.children}
    </View>
  );
}
