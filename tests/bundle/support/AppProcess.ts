import type { Script } from 'node:vm';

import { mapValues, once } from 'es-toolkit';

import { createEngine } from '../engine/Engine';
import { createDomModule } from '../fabric/domModule';
import { createLayoutTree } from '../fabric/LayoutTree';
import { isModal } from '../fabric/NativeView';
import { connectScrollViews } from '../fabric/scrolling';
import { createSurface } from '../fabric/Surface';
import { createTextMeasurer } from '../fabric/TextMeasurer';
import { createUiManager } from '../fabric/uiManager';
import { createExpoGlobal } from '../native/expoGlobal';
import { createExpoModules } from '../native/expoModules';
import { createGestureHandlers } from '../native/GestureHandlers';
import { createHardwareKeyboard } from '../native/HardwareKeyboard';
import { createKeyboardInputViews } from '../native/KeyboardInputViews';
import { exposeKotlinModule, listKotlinMembers } from '../native/kotlinBindings';
import { createLibraryModules } from '../native/libraryModules';
import { createPeacrabModules } from '../native/peacrabModules';
import { createReactNativeModules } from '../native/reactNativeModules';
import { createReanimated } from '../native/reanimated';
import { createSoftKeyboard, type KeyboardOptions } from '../native/SoftKeyboard';
import { createWorklets } from '../native/worklets';
import { compileBundle } from './exportedBundle';
import type { Phone } from './Phone';

const getBundle = once(() => compileBundle());

export interface LaunchOptions {
  fontScale?: number;
  keyboard?: KeyboardOptions;
  hasHardwareKeyboard?: boolean;
  /** These two let a negative control inject a fault. */
  bundle?: Script;
  kotlinMembers?: string[];
}

export type AppProcess = Awaited<ReturnType<typeof startAppProcess>>;

/** Installs the stand-ins for native code, evaluates the bundle and starts its root component. */
export async function startAppProcess(phone: Phone, options: LaunchOptions) {
  const { fontScale = 1, bundle = getBundle(), kotlinMembers = listKotlinMembers() } = options;
  const engine = createEngine();
  const textMeasurer = createTextMeasurer(fontScale);
  const surface = createSurface(engine, await createLayoutTree(textMeasurer));
  const softKeyboard = createSoftKeyboard(engine, surface, options.keyboard);
  const { viewFunctions, getInputConnection } = createKeyboardInputViews(surface, softKeyboard);
  const hardwareKeyboard = createHardwareKeyboard(options.hasHardwareKeyboard ?? false);
  const worklets = createWorklets(engine);
  const reanimated = createReanimated(engine.realm, worklets, surface);
  const gestureHandlers = createGestureHandlers(engine, reanimated);
  connectScrollViews(surface);
  surface.onMount((view) => {
    if (isModal(view)) surface.dispatchEvent(view, 'topShow');
  });

  const turboModules = {
    ...createReactNativeModules(engine, fontScale),
    ...createLibraryModules(engine, surface, phone.records),
    KeyboardController: softKeyboard.turboModule,
    ReanimatedModule: reanimated.turboModule,
    RNGestureHandlerModule: gestureHandlers.turboModule,
    WorkletsModule: worklets.turboModule,
  };
  const kotlinStandIns = {
    ...createPeacrabModules(phone.machine, phone.dnsPort),
    PeacrabHardwareKeyboard: hardwareKeyboard.expoModule,
  };
  const expoModules = {
    ...createExpoModules(engine, textMeasurer, phone),
    ...mapValues(kotlinStandIns, (standIn, moduleName) =>
      exposeKotlinModule(engine, moduleName, standIn, kotlinMembers),
    ),
  };
  Object.assign(engine.realm, {
    expo: createExpoGlobal(engine, expoModules, viewFunctions),
    nativeFabricUIManager: createUiManager(engine, surface),
    nativeModuleProxy: {
      ...mapValues(turboModules, engine.exposeModule),
      NativeDOMCxx: createDomModule(surface),
    },
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
  });

  engine.runTask(() => void bundle.runInContext(engine.realm));
  engine.callModule('AppRegistry', 'runApplication', 'main', {
    rootTag: surface.root.tag,
    initialProps: {},
    fabric: true,
  });

  /** Ends the process without warning, as Android does. Its child processes end too. */
  const killProcess = once(async () => {
    engine.stopLoop();
    await phone.machine.processModule.closeEveryStdin();
    // The wait for a request of the build tools would otherwise never end.
    await kotlinStandIns.PeacrabToolchain.cancelFileWait();
    await engine.waitForNativeCalls();
    surface.destroySurface();
  });

  return {
    engine,
    surface,
    textMeasurer,
    softKeyboard,
    hardwareKeyboard,
    gestureHandlers,
    getInputConnection,
    killProcess,
  };
}
