import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CargoOperation } from '@/hooks/useCargoOperation';

import { Button, type ButtonProps } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** The button that starts `operation`, with its Cancel and its error. */
export function OperationButton({
  operation,
  ...buttonProps
}: ButtonProps & { operation: CargoOperation }): ReactNode {
  const { isRunning, errorMessage, cancelOperation } = operation;
  return (
    <View className="gap-3 px-4 pt-4">
      <Button {...buttonProps} isBusy={isRunning} />
      {isRunning && <Button label="Cancel" variant="ghost" onPress={cancelOperation} />}
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
    </View>
  );
}
