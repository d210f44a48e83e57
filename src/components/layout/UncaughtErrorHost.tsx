import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { useAppStore } from '@/hooks/useApp';

import { ErrorScreen } from './ErrorScreen';

/** Covers the screens without unmounting them, so that Continue returns to the same state. */
export function UncaughtErrorHost(): ReactNode {
  const report = useAppStore('errors', (state) => state.visibleReport);
  const dismissReport = useAppStore('errors', (state) => state.dismissReport);
  if (report === null) return null;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={dismissReport}>
      <ErrorScreen
        message="The last action may not have finished. Your open files, builds and terminals are still there."
        reportText={report.text}
        actionLabel="Continue"
        onAction={dismissReport}
      />
    </Modal>
  );
}
