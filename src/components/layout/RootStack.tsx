import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { AppCommands } from '../commands/AppCommands';
import { BuildToolsBanner } from '../setup/BuildToolsBanner';
import { SessionEvents } from './SessionEvents';

export function RootStack(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <SessionEvents />
      <AppCommands />
      <BuildToolsBanner />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      />
    </>
  );
}
