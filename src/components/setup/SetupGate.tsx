import type { ReactNode } from 'react';

import { useAppStore } from '@/hooks/useApp';

import { SetupScreen } from './SetupScreen';

/** Mounts `children` only when the toolchain is installed, so no screen can use a missing one. */
export function SetupGate({ children }: { children: ReactNode }): ReactNode {
  const isSetupDone = useAppStore('settings', (state) => state.setupDone);
  const isInstallationPending = useAppStore('setup', (state) => state.isInstallationPending);
  return isSetupDone && !isInstallationPending ? children : <SetupScreen />;
}
