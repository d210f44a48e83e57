import type { ReactNode } from 'react';

import { AppFrame } from '@/components/layout/AppFrame';
import { RootStack } from '@/components/layout/RootStack';

export { ErrorScreen as ErrorBoundary } from '@/components/layout/ErrorScreen';

export default function RootLayout(): ReactNode {
  return (
    <AppFrame>
      <RootStack />
    </AppFrame>
  );
}
