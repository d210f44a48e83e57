import type { Engine } from '../engine/Engine';
import { addHitSlop, containsPoint, getCenter, getWindowRect } from '../fabric/geometry';
import { type Insets, listAncestors, type NativeView, type Point } from '../fabric/NativeView';
import { createNoOps } from './noOps';
import type { Reanimated } from './reanimated';

const STATES = { undetermined: 0, began: 2, active: 4, end: 5 };

export type GestureName = 'TapGestureHandler' | 'LongPressGestureHandler';

interface GestureHandler {
  tag: number;
  name: string;
  config: { enabled?: boolean; hitSlop?: number | Insets; activeOffsetXEnd?: number };
  viewTag?: number;
}

/**
 * The native side of react-native-gesture-handler, for taps and long presses with `runOnJS`, and
 * for horizontal drags with worklets.
 */
export function createGestureHandlers(engine: Engine, reanimated: Reanimated) {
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

  /** Drags sideways from `target`, for the innermost pan handler whose threshold that exceeds. */
  function recognizeDrag(target: NativeView, translationX: number) {
    const handler = [target, ...listAncestors(target)]
      .flatMap((view) => [...handlers.values()].filter(({ viewTag }) => viewTag === view.tag))
      .filter(({ name, config }) => name === 'PanGestureHandler' && config.enabled !== false)
      .find(({ config }) => Math.abs(translationX) > (config.activeOffsetXEnd ?? Infinity));
    if (handler === undefined) return;
    const { x } = getCenter(getWindowRect(target));
    const startEvent = { handlerTag: handler.tag, x, translationX: 0, velocityX: 0 };
    const endEvent = { ...startEvent, x: x + translationX, translationX };
    for (const event of [
      { ...startEvent, oldState: STATES.undetermined, state: STATES.began },
      { ...startEvent, oldState: STATES.began, state: STATES.active },
      { ...endEvent, state: STATES.active },
      { ...endEvent, oldState: STATES.active, state: STATES.end },
    ]) {
      const eventName =
        'oldState' in event ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
      reanimated.dispatchEvent(handler.viewTag!, eventName, event);
    }
  }

  return {
    recognizeGesture,
    recognizeDrag,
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
