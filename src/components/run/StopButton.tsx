import stopLine from '@iconify-icons/ri/stop-line';
import { type ReactNode, useState } from 'react';

import { useApp } from '@/hooks/useApp';

import { Button } from '../ui/Button';

interface StopButtonProps {
  runId: string;
  variant: 'outline' | 'ghost';
  accessibilityLabel?: string;
}

/** Stays busy while a program that ignores the interrupt waits to be killed. */
export function StopButton({ runId, ...buttonProps }: StopButtonProps): ReactNode {
  const { stopRun } = useApp().stores.builds.getState();
  const [isStopping, setIsStopping] = useState(false);
  return (
    <Button
      {...buttonProps}
      label="Stop"
      icon={stopLine}
      size="medium"
      isBusy={isStopping}
      onPress={() => {
        setIsStopping(true);
        void stopRun(runId);
      }}
    />
  );
}
