import './styles/index.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppLoader } from './components/layout/AppLoader';
import type { Services } from './services/Services';
import { type AppRuntime, startApp } from './stores/startApp';

/** The one place where the app meets its platform. */
export function registerApp({
  KeyboardInput,
  softKeyboard,
  hardwareKeyboard,
  ...systemServices
}: Services): void {
  const routes = require.context('../app');
  let runtime: Promise<AppRuntime> | undefined;

  /** Android can recreate the activity in a live process. Its builds and terminals go on. */
  function getRuntime(): Promise<AppRuntime> {
    runtime ??= startApp(systemServices).catch((error: unknown) => {
      runtime = undefined;
      throw error;
    });
    return runtime;
  }

  function App(): ReactNode {
    return (
      <AppLoader
        getRuntime={getRuntime}
        routes={routes}
        KeyboardInput={KeyboardInput}
        softKeyboard={softKeyboard}
        hardwareKeyboard={hardwareKeyboard}
      />
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
