import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { AppCommands } from '../commands/AppCommands';
import { SessionEvents } from './SessionEvents';

export function RootStack(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <SessionEvents />
      <AppCommands />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      />
    </>
  );
}
