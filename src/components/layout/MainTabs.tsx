import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { TopBar } from './TopBar';

export function MainTabs(): ReactNode {
  const { colors } = useTheme();
  return (
    <Tabs
      backBehavior="history"
      tabBar={({ state }) => <TopBar activeRouteName={state.routeNames[state.index]} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: 'top',
        sceneStyle: { backgroundColor: colors.background },
      }}
    />
  );
}
