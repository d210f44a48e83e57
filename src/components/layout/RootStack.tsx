import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { SessionEvents } from './SessionEvents';

export function RootStack(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <SessionEvents />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      />
    </>
  );
}
