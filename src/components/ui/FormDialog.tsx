import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { Notice } from './Notice';

/** From this width in dp, a short window has the buttons beside the fields, above the keyboard. */
const MIN_WIDE_LAYOUT_WIDTH = 640;

interface FormDialogProps extends Omit<DialogProps, 'isWide'> {
  submitLabel: string;
  isSubmitting: boolean;
  /** An error that belongs to no single field. */
  errorMessage?: string;
  onSubmit: () => Promise<void>;
}

/**
 * A dialog of fields with Cancel and a submit button. Focus the first field in `onShow`: Android
 * opens the keyboard only for a field that takes focus after its window is shown.
 */
export function FormDialog({
  submitLabel,
  isSubmitting,
  errorMessage,
  onSubmit,
  children,
  ...dialogProps
}: FormDialogProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const isWide = useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH && isShortWindow;
  return (
    <Dialog {...dialogProps} isWide={isWide}>
      <View className={clsx('gap-3', isWide && 'flex-row items-center')}>
        <View className={clsx('gap-3', isWide && 'flex-1')}>
          {children}
          {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
        </View>
        <View className={clsx('flex-row flex-wrap gap-3', isWide && 'w-56')}>
          <Button
            label="Cancel"
            variant="outline"
            className="grow"
            onPress={dialogProps.onCancel}
          />
          <Button
            label={submitLabel}
            className="grow"
            isBusy={isSubmitting}
            onPress={() => void onSubmit()}
          />
        </View>
      </View>
    </Dialog>
  );
}
