import closeLine from '@iconify-icons/ri/close-line';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useKeyLayer } from '@/hooks/keyboard/useKeyLayer';
import { useApp } from '@/hooks/useApp';
import { useBackHandler } from '@/hooks/useBackHandler';

import { IconButton } from '../ui/IconButton';

/** Back and Escape do the same while it is shown. */
export function CloseOwnershipButton(): ReactNode {
  const { closeOwnership } = useApp().stores.ownership.getState();
  const isScreenFocused = useIsFocused();
  useBackHandler(isScreenFocused, closeOwnership);
  useKeyLayer({ Escape: closeOwnership }, { isEnabled: isScreenFocused });
  return <IconButton icon={closeLine} label="Close ownership" onPress={closeOwnership} />;
}
