import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApp } from '@/hooks/useApp';
import type { SetupPhase } from '@/stores/setup/setupStore';

import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

/** The part of the progress bar that the extraction fills. The test program takes the rest. */
const EXTRACTION_FRACTION = 0.9;

function StepProgress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Spinner size={16} />
        <Text aria-live="polite" variant="label" className="flex-1">
          {label}
        </Text>
        <Text variant="mono" tone="mutedForeground">
          {Math.round(fraction * 100)}%
        </Text>
      </View>
      <ProgressBar label="Setup progress" fraction={fraction} />
    </>
  );
}

interface SetupFooterProps {
  phase: SetupPhase;
  isUpdate: boolean;
}

export function SetupFooter({ phase, isUpdate }: SetupFooterProps): ReactNode {
  const { startSetup, continueAfterWarning, skipInstallation } = useApp().stores.setup.getState();

  switch (phase.name) {
    case 'idle':
    case 'checking':
      return <StepProgress label="Checking this phone…" fraction={0} />;
    case 'extracting':
      return (
        <StepProgress
          label="Unpacking the Rust tools…"
          fraction={phase.fraction * EXTRACTION_FRACTION}
        />
      );
    case 'testing':
      return <StepProgress label="Compiling a test program…" fraction={EXTRACTION_FRACTION} />;
    case 'warning':
      return (
        <>
          <Button label="Continue anyway" onPress={() => void continueAfterWarning()} />
          <Button label="Check again" variant="ghost" onPress={() => void startSetup()} />
        </>
      );
    case 'failed':
      return (
        <>
          <Button label="Retry" onPress={() => void startSetup()} />
          {isUpdate && (
            <Button label="Continue without the tools" variant="ghost" onPress={skipInstallation} />
          )}
        </>
      );
  }
}
