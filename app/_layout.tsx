import type { ReactNode } from 'react';

import { AppFrame } from '@/components/layout/AppFrame';
import { RootStack } from '@/components/layout/RootStack';
import { SetupGate } from '@/components/setup/SetupGate';

export { RenderErrorScreen as ErrorBoundary } from '@/components/layout/RenderErrorScreen';

export default function RootLayout(): ReactNode {
  return (
    <AppFrame>
      <SetupGate>
        <RootStack />
      </SetupGate>
    </AppFrame>
  );
}
