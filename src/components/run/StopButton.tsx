import stopFill from '@iconify-icons/ri/stop-fill';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useApp } from '@/hooks/useApp';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Spinner } from '../ui/Spinner';

interface StopButtonProps {
  runId: string;
  variant: 'ghost' | 'icon';
  accessibilityLabel?: string;
}

/** Shows a spinner until the process exits, which takes until SIGKILL if it ignores SIGINT. */
export function StopButton({
  runId,
  variant,
  accessibilityLabel = 'Stop',
}: StopButtonProps): ReactNode {
  const { stopRun } = useApp().stores.builds.getState();
  const [isStopping, setIsStopping] = useState(false);

  function requestStop(): void {
    setIsStopping(true);
    void stopRun(runId);
  }

  if (variant !== 'icon') {
    return (
      <Button
        label="Stop"
        accessibilityLabel={accessibilityLabel}
        icon={stopFill}
        variant={variant}
        size="medium"
        isBusy={isStopping}
        onPress={requestStop}
      />
    );
  }
  if (isStopping) {
    return (
      <View className="size-11 items-center justify-center">
        <Spinner label="Stopping" />
      </View>
    );
  }
  return (
    <IconButton icon={stopFill} label={accessibilityLabel} tone="error" onPress={requestStop} />
  );
}
