import { isEqual } from 'es-toolkit';

import { registerCleanup } from '@tests/support/cleanup';
import type { KeyModifiers } from '@tests/support/SimulatedKeyboard';

import { getWindowRect } from '../fabric/geometry';
import {
  isModal,
  isParagraph,
  listDrawnViews,
  type NativeView,
  type Rect,
} from '../fabric/NativeView';
import type { GestureName } from '../native/GestureHandlers';
import { type LaunchOptions, startAppProcess } from './AppProcess';
import type { Phone } from './Phone';
import {
  describeView,
  getAccessibleName,
  getParagraphText,
  getRole,
  matchesPattern,
  type TextPattern,
} from './queries';
import { locateTouch, performTouch } from './touch';
import { assertNoErrors, waitFor } from './waitFor';

export type App = Awaited<ReturnType<typeof launchApp>>;

/** Starts the app, which ends with the current test, and returns a driver for user actions. */
export async function launchApp(phone: Phone, options: LaunchOptions = {}) {
  const appProcess = await startAppProcess(phone, options);
  const { engine, surface, softKeyboard } = appProcess;
  let textChangeCount = 0;
  registerCleanup(appProcess.killProcess);

  function getView(description: string, isMatch: (view: NativeView) => boolean) {
    const view = listDrawnViews(surface.getTopWindow()).findLast(isMatch);
    if (view === undefined) throw new Error(`No view matches: ${description}`);
    return view;
  }

  function getText(text: TextPattern) {
    return getView(
      `text=${String(text)}`,
      (view) => isParagraph(view) && matchesPattern(getParagraphText(view), text),
    );
  }

  function getLabel(label: TextPattern) {
    return getView(`label=${String(label)}`, ({ props }) =>
      matchesPattern(props.accessibilityLabel ?? '', label),
    );
  }

  /** Of several enabled controls that match, returns the one in front. */
  function getControl(name: TextPattern, role: string) {
    return getView(
      `role=${role} name=${String(name)}`,
      (view) =>
        getRole(view) === role &&
        !view.props.accessibilityState?.disabled &&
        matchesPattern(getAccessibleName(view), name),
    );
  }

  /** Waits until the view's position is stable and uncovered, and touches it once. */
  async function touchView(
    getTouchedView: () => NativeView,
    gestureName: GestureName = 'TapGestureHandler',
  ) {
    let previousRect: Rect | undefined;
    const touch = await waitFor(appProcess, () => {
      const view = getTouchedView();
      // A list that is opening can scroll back, which `locateTouch` would undo unnoticed.
      const rect = getWindowRect(view);
      const locatedTouch = locateTouch(appProcess, view);
      const isMoving = !isEqual(rect, previousRect);
      previousRect = getWindowRect(view);
      if (isMoving) throw new Error(`${describeView(view)} is moving`);
      return locatedTouch;
    });
    await performTouch(appProcess, touch, gestureName);
    await flushEvents();
    return touch.target;
  }

  /** Resolves once the app has handled the events that were sent so far. */
  async function flushEvents() {
    await new Promise<void>((resolve) => engine.postTask(resolve));
    assertNoErrors(appProcess);
  }

  function waitForInputConnection() {
    return waitFor(appProcess, () => {
      const view = softKeyboard.getFocusedView();
      if (view === null) throw new Error('No view has the input focus');
      return appProcess.getInputConnection(view);
    });
  }

  return {
    ...appProcess,
    findText: (text: TextPattern) => waitFor(appProcess, () => getText(text)),
    findLabel: (label: TextPattern) => waitFor(appProcess, () => getLabel(label)),
    findControl: (name: TextPattern, role = 'button') =>
      waitFor(appProcess, () => getControl(name, role)),
    tapControl: (name: TextPattern, role = 'button') => touchView(() => getControl(name, role)),
    longPressButton: (name: TextPattern) =>
      touchView(() => getControl(name, 'button'), 'LongPressGestureHandler'),
    tapText: (text: TextPattern) => touchView(() => getText(text)),
    longPressText: (text: TextPattern) => touchView(() => getText(text), 'LongPressGestureHandler'),
    /** Taps a text field and replaces its text. */
    fillField: async (label: string, text: string) => {
      const field = await touchView(() => getControl(label, 'textbox'));
      surface.dispatchEvent(field, 'topChange', { text, eventCount: ++textChangeCount });
      await flushEvents();
    },
    /** Types into the editor or the terminal, one code point at a time. */
    typeText: async (text: string) => {
      const inputConnection = await waitForInputConnection();
      for (const character of text) {
        inputConnection.commitText(character);
        await flushEvents();
      }
    },
    pressKey: async (key: string, modifiers?: KeyModifiers) => {
      (await waitForInputConnection()).pressKey(key, modifiers);
      await flushEvents();
    },
    pressBack: async () => {
      const topWindow = surface.getTopWindow();
      if (softKeyboard.isOpen()) softKeyboard.closeKeyboard();
      else if (isModal(topWindow)) surface.dispatchEvent(topWindow, 'topRequestClose');
      else engine.emitDeviceEvent('hardwareBackPress');
      await flushEvents();
    },
  };
}
