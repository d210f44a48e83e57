import alertLine from '@iconify-icons/ri/alert-line';
import checkboxCircleLine from '@iconify-icons/ri/checkbox-circle-line';
import errorWarningLine from '@iconify-icons/ri/error-warning-line';
import informationLine from '@iconify-icons/ri/information-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextWithActions } from './TextWithActions';

const ICONS_BY_TONE = {
  info: informationLine,
  success: checkboxCircleLine,
  warning: alertLine,
  error: errorWarningLine,
};

const noticeStyles = tv({
  base: 'min-h-11 flex-row items-center gap-3 border-border bg-surface px-3',
  variants: { variant: { card: 'rounded-xl border py-1', banner: 'border-b py-0.5' } },
});

interface NoticeProps {
  tone: keyof typeof ICONS_BY_TONE;
  title?: string;
  message: string;
  /** A card sits among a form's fields. A banner spans the screen under a bar. */
  variant?: 'card' | 'banner';
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  message,
  variant = 'card',
  children,
}: NoticeProps): ReactNode {
  return (
    <View aria-live="polite" className={noticeStyles({ variant })}>
      <Icon icon={ICONS_BY_TONE[tone]} tone={tone} />
      <TextWithActions actions={children} className="py-2">
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="caption" tone={title === undefined ? 'foreground' : 'mutedForeground'}>
          {message}
        </Text>
      </TextWithActions>
    </View>
  );
}
