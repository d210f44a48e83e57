import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useId, useState } from 'react';

import { useDocNavigation, useHasDocHistory } from '@/hooks/learn/useDocNavigation';
import { useStopExampleOnLeave } from '@/hooks/practice/useStopExampleOnLeave';
import { useApp } from '@/hooks/useApp';
import { useBackHandler } from '@/hooks/useBackHandler';
import { parseDocAddress } from '@/lib/learn/DocAddress';

import { StackScreen } from '../layout/StackScreen';
import { getDocKind } from './docKinds';

/**
 * Shows books and API pages while no project is open. Back pops the link history, then closes the
 * screen.
 */
export function DocScreen(): ReactNode {
  const { clearHistory } = useApp().stores.docHistory.getState();
  const params = useLocalSearchParams<{ address?: string }>();
  const [address, setAddress] = useState(() => parseDocAddress(params.address ?? ''));
  const viewerId = useId();
  const navigation = useDocNavigation(viewerId, address, setAddress);
  const hasHistory = useHasDocHistory(viewerId);
  const { title, renderPage, renderActions } = getDocKind(address);
  useStopExampleOnLeave(address);
  useBackHandler(useIsFocused() && hasHistory, navigation.navigateBack);
  useEffect(() => () => clearHistory(viewerId), [clearHistory, viewerId]);

  return (
    <StackScreen
      title={title}
      actions={renderActions?.(navigation)}
      onBack={hasHistory ? navigation.navigateBack : undefined}
    >
      {renderPage(navigation)}
    </StackScreen>
  );
}
