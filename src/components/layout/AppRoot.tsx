import { ExpoRoot } from 'expo-router';
import { type ComponentProps, type ReactNode, useMemo } from 'react';

import { AppContext, useAppStore } from '@/hooks/useApp';
import type { KeyboardServices } from '@/services/Services';
import type { AppRuntime } from '@/stores/startApp';

import { ThemeProvider } from './ThemeProvider';
import { UncaughtErrorHost } from './UncaughtErrorHost';

export interface AppRootProps extends KeyboardServices {
  runtime: AppRuntime;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

/** Subscribes below `AppRoot`, because each render of `ExpoRoot` remounts every screen. */
function SettingsThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const themeName = useAppStore('settings', (state) => state.themeName);
  const mode = useAppStore('settings', (state) => state.mode);
  return (
    <ThemeProvider themeName={themeName} mode={mode}>
      {children}
    </ThemeProvider>
  );
}

/** Gives the routes their stores, services and theme. */
export function AppRoot({
  runtime,
  routes,
  KeyboardInput,
  softKeyboard,
  hardwareKeyboard,
}: AppRootProps): ReactNode {
  const { system, stores } = runtime;
  const app = useMemo(
    () => ({ system, stores, KeyboardInput, softKeyboard, hardwareKeyboard }),
    [system, stores, KeyboardInput, softKeyboard, hardwareKeyboard],
  );
  return (
    <AppContext value={app}>
      <SettingsThemeProvider>
        <ExpoRoot context={routes} />
        <UncaughtErrorHost />
      </SettingsThemeProvider>
    </AppContext>
  );
}
