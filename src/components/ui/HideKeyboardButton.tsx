import type { ReactNode } from 'react';

import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';

import { HIDE_KEYBOARD_ICON } from './hideKeyboardIcon';
import { IconButton } from './IconButton';

/** Hides the keyboard, which restores the top bar. Renders nothing while the keyboard is closed. */
export function HideKeyboardButton({ onPress }: { onPress: () => void }): ReactNode {
  if (!useIsKeyboardOpen()) return null;
  return <IconButton icon={HIDE_KEYBOARD_ICON} label="Hide keyboard" onPress={onPress} />;
}
