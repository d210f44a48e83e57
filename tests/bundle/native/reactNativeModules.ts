import type { Engine } from '../engine/Engine';
import { PIXEL_RATIO, SYSTEM_BAR_INSETS, WINDOW_RECT } from '../fabric/display';
import { createNoOps, LISTENER_NO_OPS, resolveTo } from './noOps';

export const ANDROID_API_LEVEL = 35;

/** Native animations end at once, and change no view. */
function createAnimatedModule(engine: Engine) {
  return {
    ...LISTENER_NO_OPS,
    ...createNoOps(
      'addAnimatedEventToView',
      'connectAnimatedNodes',
      'connectAnimatedNodeToView',
      'createAnimatedNode',
      'disconnectAnimatedNodeFromView',
      'disconnectAnimatedNodes',
      'dropAnimatedNode',
      'finishOperationBatch',
      'getValue',
      'removeAnimatedEventFromView',
      'restoreDefaultValues',
      'setAnimatedNodeValue',
      'startListeningToAnimatedNodeValue',
      'startOperationBatch',
      'stopAnimation',
      'stopListeningToAnimatedNodeValue',
    ),
    startAnimatingNode: (
      _id: number,
      _tag: number,
      _config: object,
      onEnd: (result: object) => void,
    ) => engine.postTask(() => onEnd({ finished: true })),
  };
}

/** The system is in light mode, unless the app overrides that. */
function createAppearanceModule(engine: Engine) {
  let colorScheme = 'light';
  return {
    ...LISTENER_NO_OPS,
    getColorScheme: () => colorScheme,
    setColorScheme(requestedScheme: string) {
      const previousScheme = colorScheme;
      colorScheme = requestedScheme === 'dark' ? 'dark' : 'light';
      if (colorScheme !== previousScheme)
        engine.emitDeviceEvent('appearanceChanged', { colorScheme });
    },
  };
}

/** React Native's own turbo modules. */
export function createReactNativeModules(engine: Engine, fontScale: number) {
  const displayMetrics = { ...WINDOW_RECT, scale: PIXEL_RATIO, fontScale };
  const reportFalse = (onResult: (value: boolean) => void) =>
    engine.postTask(() => onResult(false));

  return {
    AccessibilityInfo: {
      ...createNoOps('announceForAccessibility'),
      isReduceMotionEnabled: reportFalse,
      isTouchExplorationEnabled: reportFalse,
    },
    AppState: {
      ...LISTENER_NO_OPS,
      ...createNoOps('getCurrentAppState'),
      getConstants: () => ({ initialAppState: 'active' }),
    },
    Appearance: createAppearanceModule(engine),
    DeviceEventManager: createNoOps('invokeDefaultBackPressHandler'),
    DeviceInfo: {
      getConstants: () => ({ Dimensions: { window: displayMetrics, screen: displayMetrics } }),
    },
    // Each exception that it receives has also been passed to console.error.
    ExceptionsManager: createNoOps('reportException'),
    ImageLoader: {},
    IntentAndroid: { getInitialURL: resolveTo(null) },
    NativeAnimatedModule: createAnimatedModule(engine),
    NativeMicrotasksCxx: {
      queueMicrotask: (task: () => void) => queueMicrotask(() => engine.runTask(task)),
    },
    // A flag without a native value has its default.
    NativeReactNativeFeatureFlagsCxx: {},
    PermissionsAndroid: { requestPermission: resolveTo('granted') },
    PlatformConstants: {
      getConstants: () => ({
        Version: ANDROID_API_LEVEL,
        reactNativeVersion: { major: 0, minor: 86, patch: 0 },
      }),
    },
    SoundManager: createNoOps('playTouchSound'),
    SourceCode: { getConstants: () => ({ scriptURL: 'assets://index.android.bundle' }) },
    StatusBarManager: {
      ...createNoOps('setColor', 'setHidden', 'setStyle', 'setTranslucent'),
      getConstants: () => ({ HEIGHT: SYSTEM_BAR_INSETS.top }),
    },
  };
}
