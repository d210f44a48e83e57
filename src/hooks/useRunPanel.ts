import { noop } from 'es-toolkit';
import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';

import type { BuildRun } from '@/lib/model/buildRun';
import { listProjectRuns } from '@/stores/builds/BuildsState';
import { selectHasModalLayer } from '@/stores/commands/keyLayersStore';

import { useEditor } from './editor/useEditor';
import { useIsCompactLayout } from './files/useIsCompactLayout';
import { showTab } from './navigation';
import { useApp, useAppStore } from './useApp';
import { useWindowLayout } from './useWindowLayout';

const PATHS_WITH_OUTPUT = ['/editor', '/run'];
const USER_EVENTS = ['select', 'input', 'delete'];

/** The run of the open project that Run Output shows. */
export function useShownRun(): BuildRun | undefined {
  const projectId = useAppStore('projects', (state) => state.activeProjectId);
  const selectedRunId = useAppStore('runPanel', (state) => state.selectedRunId);
  return useAppStore('builds', (state) => {
    const runs = projectId === null ? [] : listProjectRuns(state, projectId);
    return runs.find(({ id }) => id === selectedRunId) ?? runs[0];
  });
}

/** Returns a function that goes to the Editor from a screen that has no Run Output. */
export function useRevealOutput(): () => void {
  const pathname = usePathname();
  return () => {
    if (!PATHS_WITH_OUTPUT.includes(pathname)) showTab('/editor');
  };
}

/** True for a full-screen program, and for any that is typed into above a keyboard that leaves little room. */
export function useIsPanelMaximized(): boolean {
  const runId = useShownRun()?.id ?? '';
  const emulator = useAppStore('builds', (state) => state.programs[runId]?.screen?.pty.emulator);
  const isAlternateScreen = useSyncExternalStore(
    emulator?.subscribe ?? (() => noop),
    () => emulator?.getFrame().isAlternateScreen === true,
  );
  const hasFocus = useAppStore('runPanel', (state) => state.hasFocus);
  const isCompact = useIsCompactLayout();
  return isAlternateScreen || (hasFocus && isCompact);
}

/** Calls `onActivity` when the user taps or edits the code while `isEnabled`. */
function useCodeActivity(isEnabled: boolean, onActivity: () => void): void {
  const editor = useEditor();
  const handleActivity = useEffectEvent(onActivity);
  useEffect(() => {
    if (!isEnabled) return undefined;
    return editor.onTransaction((transaction) => {
      if (USER_EVENTS.some((event) => transaction.isUserEvent(event))) handleActivity();
    });
  }, [editor, isEnabled]);
}

/** Whether keys go to a program. A tap on the code takes them back. */
export function useIsProgramFocused(): boolean {
  const { setFocus } = useApp().stores.runPanel.getState();
  const hasFocus = useAppStore('runPanel', (state) => state.hasFocus);
  useCodeActivity(hasFocus, () => setFocus(false));
  return hasFocus;
}

/** Calls `onOpen` when the keyboard opens for the code or Find, and leaves little height. */
function useCompactKeyboardOpening(onOpen: () => void): void {
  const { keyLayers, runPanel } = useApp().stores;
  const isScreenFocused = useIsFocused();
  const isCompact = useIsCompactLayout();
  const wasCompact = useRef(isCompact);
  const handleOpening = useEffectEvent(() => {
    const hasOtherField = runPanel.getState().hasFocus || selectHasModalLayer(keyLayers.getState());
    if (isScreenFocused && !hasOtherField) onOpen();
  });
  useEffect(() => {
    if (isCompact && !wasCompact.current) handleOpening();
    wasCompact.current = isCompact;
  }, [isCompact]);
}

/**
 * True when the panel hides the symbol row above a small phone's keyboard, as after Run. The panel
 * closes when the user types, or opens that keyboard.
 */
export function useIsSymbolRowHidden(): boolean {
  const { setOpen } = useApp().stores.runPanel.getState();
  const isOpen = useAppStore('runPanel', (state) => state.isOpen);
  const isNarrow = useWindowLayout() === 'narrow';
  const isSymbolRowHidden = useIsCompactLayout() && isNarrow && isOpen;
  useCodeActivity(isSymbolRowHidden, () => setOpen(false));
  useCompactKeyboardOpening(() => {
    if (isSymbolRowHidden) setOpen(false);
  });
  return isSymbolRowHidden;
}

/** Hides the keyboard when the debugger pauses, to leave height for the variables. */
export function useHideKeyboardAtPause(): void {
  const editor = useEditor();
  const debuggerStore = useApp().stores.debugger;
  useEffect(
    () =>
      debuggerStore.subscribe(({ pause }, previousState) => {
        if (pause !== null && previousState.pause === null) editor.hideKeyboard();
      }),
    [debuggerStore, editor],
  );
}

/** Returns the focus to the code when the focused program exits or is no longer shown. */
export function useFocusReturn(isProgramShown: boolean): void {
  const { softKeyboard, stores } = useApp();
  // A keyboard that the user has closed stays closed.
  useEffect(
    () =>
      softKeyboard.onChange(() => {
        if (!softKeyboard.isOpen()) stores.runPanel.getState().setFocus(false);
      }),
    [softKeyboard, stores],
  );
  useEffect(() => {
    const { hasFocus, setFocus } = stores.runPanel.getState();
    if (isProgramShown || !hasFocus) return;
    setFocus(false);
    stores.commands.getState().runCommand('focusCode');
  }, [stores, isProgramShown]);
}
