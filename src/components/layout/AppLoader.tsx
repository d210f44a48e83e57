import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useAsyncValue } from '@/hooks/useAsyncValue';
import { DEFAULT_SETTINGS } from '@/lib/model/settings';
import type { AppRuntime } from '@/stores/startApp';
import { FONT_ASSETS } from '@/theme/fontAssets';

import { AppRoot, type AppRootProps } from './AppRoot';
import { ErrorScreen } from './ErrorScreen';
import { ThemeProvider } from './ThemeProvider';

interface AppLoaderProps extends Omit<AppRootProps, 'runtime'> {
  getRuntime: () => Promise<AppRuntime>;
}

/** Keeps the splash screen up until the fonts and the stores have loaded. */
export function AppLoader({ getRuntime, ...rootProps }: AppLoaderProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const runtime = useAsyncValue(getRuntime);
  const isLoading = runtime.status === 'loading' || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (runtime.status === 'loaded') return <AppRoot runtime={runtime.value} {...rootProps} />;
  return (
    <ThemeProvider themeName={DEFAULT_SETTINGS.themeName} mode={DEFAULT_SETTINGS.mode}>
      <ErrorScreen error={runtime.error} retry={runtime.reloadValue} />
    </ThemeProvider>
  );
}
