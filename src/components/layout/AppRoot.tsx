import { ExpoRoot } from 'expo-router';
import { type ComponentProps, type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import { AppContext } from '@/hooks/useApp';
import type { Services } from '@/services/Services';
import type { AppRuntime } from '@/stores/startApp';

import { ThemeProvider } from './ThemeProvider';

export interface AppRootProps extends Pick<Services, 'KeyboardInput' | 'softKeyboard'> {
  runtime: AppRuntime;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

/** Gives the routes their stores, services and theme. */
export function AppRoot({ runtime, routes, KeyboardInput, softKeyboard }: AppRootProps): ReactNode {
  const { system, stores } = runtime;
  const app = useMemo(
    () => ({ system, stores, KeyboardInput, softKeyboard }),
    [system, stores, KeyboardInput, softKeyboard],
  );
  const themeName = useStore(stores.settings, (state) => state.themeName);
  const mode = useStore(stores.settings, (state) => state.mode);
  return (
    <AppContext value={app}>
      <ThemeProvider themeName={themeName} mode={mode}>
        <ExpoRoot context={routes} />
      </ThemeProvider>
    </AppContext>
  );
}
