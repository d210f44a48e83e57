import arrowDownSLine from '@iconify-icons/ri/arrow-down-s-line';
import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import type { ReactNode } from 'react';

import { formatCount } from '@/lib/formatCount';

import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface BuildOutputToggleProps {
  warningCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

/** Replaces cargo's collapsed output once the program has started. */
export function BuildOutputToggle({
  warningCount,
  isExpanded,
  onPress,
}: BuildOutputToggleProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      className="min-h-11 flex-row items-center gap-1.5 active:opacity-60"
      onPress={onPress}
    >
      <Text variant="caption" tone="mutedForeground">
        Cargo output
      </Text>
      {warningCount > 0 && (
        <Text variant="caption" tone="warning">
          {formatCount(warningCount, 'warning')}
        </Text>
      )}
      <Icon icon={isExpanded ? arrowDownSLine : arrowRightSLine} size={18} />
    </Pressable>
  );
}
