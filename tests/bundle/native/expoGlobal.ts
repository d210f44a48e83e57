import { mapValues, noop } from 'es-toolkit';

import type { Engine } from '../engine/Engine';
import { KEYBOARD_INPUT_VIEW_CONFIG } from './KeyboardInputViews';

/** The base class of a module whose stand-in sends no events. */
class SilentEmitter {
  addListener = () => ({ remove: noop });
}

/** The global `expo`, which expo-modules-core installs. */
export function createExpoGlobal(
  engine: Engine,
  modules: Record<string, object>,
  keyboardInputFunctions: object,
) {
  const ViewPrototypes = { PeacrabKeyboardInput: engine.exposeModule(keyboardInputFunctions) };
  return {
    EventEmitter: SilentEmitter,
    NativeModule: SilentEmitter,
    SharedObject: SilentEmitter,
    SharedRef: SilentEmitter,
    modules: {
      ...mapValues(modules, (module) =>
        'addListener' in module ? module : Object.assign(module, new SilentEmitter()),
      ),
      PeacrabKeyboardInput: { ViewPrototypes },
    },
    getViewConfig: (moduleName: string) =>
      moduleName === 'PeacrabKeyboardInput' ? KEYBOARD_INPUT_VIEW_CONFIG : null,
  };
}
