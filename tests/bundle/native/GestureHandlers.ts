import type { Engine } from '../engine/Engine';
import { addHitSlop, containsPoint, getWindowRect } from '../fabric/geometry';
import { type Insets, listAncestors, type NativeView, type Point } from '../fabric/NativeView';
import { createNoOps } from './noOps';

const STATES = { undetermined: 0, began: 2, active: 4, end: 5 };

export type GestureName = 'TapGestureHandler' | 'LongPressGestureHandler';

interface GestureHandler {
  tag: number;
  name: string;
  config: { enabled?: boolean; hitSlop?: number | Insets };
  viewTag?: number;
}

/** The native side of react-native-gesture-handler, for taps and long presses with `runOnJS`. */
export function createGestureHandlers(engine: Engine) {
  const handlers = new Map<number, GestureHandler>();

  function findHandler(gestureName: GestureName, view: NativeView, point: Point) {
    return [...handlers.values()].find(
      ({ name, viewTag, config }) =>
        name === gestureName &&
        viewTag === view.tag &&
        config.enabled !== false &&
        containsPoint(addHitSlop(getWindowRect(view), config.hitSlop), point),
    );
  }

  /** Runs the innermost handler around `target` through its states. Returns false if there is none. */
  function recognizeGesture(gestureName: GestureName, target: NativeView, point: Point) {
    for (const view of [target, ...listAncestors(target)]) {
      const handler = findHandler(gestureName, view, point);
      if (handler === undefined) continue;
      const { x, y } = getWindowRect(view);
      const position = { x: point.x - x, y: point.y - y, absoluteX: point.x, absoluteY: point.y };
      let oldState = STATES.undetermined;
      for (const state of [STATES.began, STATES.active, STATES.end]) {
        const event = {
          ...position,
          handlerTag: handler.tag,
          numberOfPointers: 1,
          oldState,
          state,
        };
        engine.emitDeviceEvent('onGestureHandlerStateChange', event);
        oldState = state;
      }
      return true;
    }
    return false;
  }

  return {
    recognizeGesture,
    turboModule: {
      ...createNoOps('flushOperations', 'handleClearJSResponder', 'handleSetJSResponder'),
      install: () => true,
      createGestureHandler(name: string, tag: number, config: GestureHandler['config']) {
        handlers.set(tag, { tag, name, config });
      },
      attachGestureHandler(tag: number, viewTag: number) {
        handlers.get(tag)!.viewTag = viewTag;
      },
      updateGestureHandler(tag: number, config: GestureHandler['config']) {
        const handler = handlers.get(tag);
        if (handler !== undefined) handler.config = config;
      },
      dropGestureHandler: (tag: number) => handlers.delete(tag),
    },
  };
}
