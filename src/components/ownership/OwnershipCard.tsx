import refreshLine from '@iconify-icons/ri/refresh-line';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { useIsEditorCompact } from '@/hooks/editor/useIsEditorCompact';
import { useOwnershipView } from '@/hooks/ownership/useOwnershipView';
import { useApp } from '@/hooks/useApp';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { OwnershipView } from '@/stores/ownership/ownershipStore';

import { MessageText } from '../language/MessageText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Spinner } from '../ui/Spinner';
import { CloseOwnershipButton } from './CloseOwnershipButton';
import { OwnershipSteps } from './OwnershipSteps';

function describeStatus({ name, result }: OwnershipView): string {
  if (result.status === 'unknown') return result.reason;
  return result.status === 'loading'
    ? `Asking the compiler about \`${name}\`…`
    : `The ownership of \`${name}\` may have changed.`;
}

function OwnershipStatus({ view }: { view: OwnershipView }): ReactNode {
  const { updateOwnership } = useApp().stores.ownership.getState();
  const { status } = view.result;
  return (
    <View className="flex-row items-center pl-1">
      {status === 'loading' && (
        <View className="pl-2">
          <Spinner />
        </View>
      )}
      <MessageText
        message={describeStatus(view)}
        variant="caption"
        aria-live="polite"
        className="flex-1 p-2"
      />
      {status === 'outdated' && (
        <Button
          label="Update"
          variant="ghost"
          size="medium"
          onPress={() => void updateOwnership()}
        />
      )}
      {status === 'unknown' && (
        <IconButton icon={refreshLine} label="Retry" onPress={() => void updateOwnership()} />
      )}
      <CloseOwnershipButton />
    </View>
  );
}

/** In a narrow window, the card and the output panel together leave two lines of code. */
function useCloseWhenPanelOpens(): void {
  const { ownership, runPanel } = useApp().stores;
  const isNarrow = useWindowLayout() === 'narrow';
  useEffect(
    () =>
      runPanel.subscribe(({ isOpen }, previousState) => {
        if (isNarrow && isOpen && !previousState.isOpen) ownership.getState().closeOwnership();
      }),
    [isNarrow, ownership, runPanel],
  );
}

/** Explains the ownership bar. It lies below the code, so it covers none. */
export function OwnershipCard(): ReactNode {
  const view = useOwnershipView();
  const isCompact = useIsEditorCompact();
  useCloseWhenPanelOpens();
  if (view === null || isCompact) return null;
  return (
    <Card className="m-2 max-h-1/2">
      {view.result.status === 'ready' ? (
        <OwnershipSteps report={view.result.report} eventIndex={view.result.eventIndex} />
      ) : (
        <OwnershipStatus view={view} />
      )}
    </Card>
  );
}
