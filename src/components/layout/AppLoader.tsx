import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useAsyncValue } from '@/hooks/useAsyncValue';
import { APP_VERSION } from '@/lib/appVersion';
import { formatErrorChain } from '@/lib/errorReport';
import { describeError } from '@/lib/errors';
import { DEFAULT_SETTINGS } from '@/lib/model/settings';
import type { AppRuntime } from '@/stores/startApp';
import { FONT_ASSETS } from '@/theme/fontAssets';

import { AppRoot, type AppRootProps } from './AppRoot';
import { ErrorBoundary } from './ErrorBoundary';
import { ErrorScreen } from './ErrorScreen';
import { ThemeProvider } from './ThemeProvider';

interface AppLoaderProps extends Omit<AppRootProps, 'runtime'> {
  getRuntime: () => Promise<AppRuntime>;
}

function renderStartFailure(error: unknown, retry: () => void): ReactNode {
  return (
    <ThemeProvider themeName={DEFAULT_SETTINGS.themeName} mode={DEFAULT_SETTINGS.mode}>
      <ErrorScreen
        message={`Peacrab could not start. ${describeError(error)}`}
        reportText={`Peacrab ${APP_VERSION}\n\n${formatErrorChain(error)}`}
        actionLabel="Retry"
        onAction={retry}
      />
    </ThemeProvider>
  );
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
  if (runtime.status === 'failed') return renderStartFailure(runtime.error, runtime.reloadValue);
  return (
    <ErrorBoundary renderFallback={renderStartFailure}>
      <AppRoot runtime={runtime.value} {...rootProps} />
    </ErrorBoundary>
  );
}
