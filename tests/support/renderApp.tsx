import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { AppRoot } from '@/components/layout/AppRoot';
import { createEmitter } from '@/lib/emitter';
import type { AppRuntime } from '@/stores/startApp';
import { createSimulatedHardwareKeyboard } from '@dev/simulatedHardwareKeyboard';
import type { StandInServices } from '@dev/StandInServices';

import { createBackendServices } from './backend';
import { registerCleanup } from './cleanup';
import { startTestApp } from './testApp';
import { TestKeyboardInput } from './TestKeyboardInput';

interface RenderOptions<Fixture> {
  /** Defaults to new services of the Jest project's backend. */
  services?: StandInServices;
  /** Shows first-run setup instead of skipping it. */
  isFirstRun?: boolean;
  hasHardwareKeyboard?: boolean;
  /** Runs before the first render. Its result is returned as `fixture`. */
  prepareApp?: (app: AppRuntime) => Promise<Fixture>;
}

/** Renders the real routes, starting on Projects. */
export async function renderApp<Fixture = undefined>(options: RenderOptions<Fixture> = {}) {
  const services = options.services ?? (await createBackendServices());
  const app = await startTestApp(services);
  if (!options.isFirstRun) await app.stores.settings.getState().updateSettings({ setupDone: true });
  const fixture = (await options.prepareApp?.(app)) as Fixture;

  let keyboardHeight = 0;
  const keyboardHeightChanged = createEmitter();
  const hardwareKeyboard = createSimulatedHardwareKeyboard(options.hasHardwareKeyboard ?? false);
  const { unmount } = render(
    <AppRoot
      runtime={app}
      routes={getMockContext('./app')}
      KeyboardInput={TestKeyboardInput}
      hardwareKeyboard={hardwareKeyboard}
      softKeyboard={{
        isOpen: () => keyboardHeight > 0,
        getHeight: () => keyboardHeight,
        onChange: keyboardHeightChanged.subscribe,
      }}
    />,
  );

  registerCleanup(unmount);

  return {
    ...app,
    services,
    fixture,
    setKeyboardHeight(height: number) {
      keyboardHeight = height;
      act(keyboardHeightChanged.emitEvent);
    },
    /** Presses a hardware key outside the code and the terminal. */
    pressShortcut: (shortcut: string) => act(() => void hardwareKeyboard.pressShortcut(shortcut)),
    /** Ends the app as Android would. `renderApp({ services })` then relaunches it. */
    killApp: async () => {
      await act(app.dispose);
      unmount();
    },
  };
}

/** Waits for an enabled control and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  fireEvent.press(control, { nativeEvent: { pageX: 0, pageY: 0 } });
}

let doubleTapCount = 0;

/** Taps a control, and at once the control that is then at its position, by default the same one. */
export async function doubleTapControl(name: string, secondName = name) {
  // Each call has its own position, so that it does not continue the previous call's series.
  doubleTapCount += 1;
  const tap = {
    timeStamp: performance.now(),
    nativeEvent: { pageX: 1000 * doubleTapCount, pageY: 1 },
  };
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }), tap);
  fireEvent.press(await screen.findByRole('button', { name: secondName, disabled: false }), tap);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
