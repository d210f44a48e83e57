import lightbulbLine from '@iconify-icons/ri/lightbulb-line';
import toolsLine from '@iconify-icons/ri/tools-line';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { MessageText } from './MessageText';

interface CodeActionRowProps {
  title: string;
  isQuickFix: boolean;
  onPress: () => void;
  className: string;
}

export function CodeActionRow({
  title,
  isQuickFix,
  onPress,
  className,
}: CodeActionRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={clsx(
        'min-h-11 flex-row items-center gap-3 border-border active:bg-muted',
        className,
      )}
      onPress={onPress}
    >
      {isQuickFix ? <Icon icon={lightbulbLine} tone="accent" /> : <Icon icon={toolsLine} />}
      <MessageText message={title} numberOfLines={4} className="flex-1 text-[15px]" />
    </Pressable>
  );
}
