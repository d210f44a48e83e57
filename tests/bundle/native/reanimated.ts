import { noop } from 'es-toolkit';

import type { Realm } from '../engine/Realm';
import type { NativeProps } from '../fabric/NativeView';
import type { ShadowNode, Surface } from '../fabric/Surface';
import { createNoOps } from './noOps';
import type { Reference } from './Serializer';
import type { Worklets } from './worklets';

interface EventHandler {
  worklet: Reference;
  eventName: string;
  viewTag: number;
}

export type Reanimated = ReturnType<typeof createReanimated>;

/** The native side of Reanimated. Animated styles reach the views; layout and CSS animations do not. */
export function createReanimated(appRealm: Realm, worklets: Worklets, surface: Surface) {
  const eventHandlers = new Map<number, EventHandler>();
  let lastHandlerId = 0;
  const moduleProxy = {
    ...createNoOps(
      'applyCSSAnimations',
      'configureLayoutAnimationBatch',
      'markNodeAsRemovable',
      'registerCSSKeyframes',
      'setDynamicFeatureFlag',
      'setShouldAnimateExitingForTag',
      'setViewStyle',
      'unmarkNodeAsRemovable',
      'unregisterCSSAnimations',
      'unregisterCSSKeyframes',
    ),
    getSettledUpdates: () => [],
    getStaticFeatureFlag: () => false,
    registerEventHandler(worklet: Reference, eventName: string, viewTag: number) {
      eventHandlers.set(++lastHandlerId, { worklet, eventName, viewTag });
      return lastHandlerId;
    },
    unregisterEventHandler: (handlerId: number) => eventHandlers.delete(handlerId),
  };

  /** Calls the worklets that handle `eventName` on the view `viewTag`. */
  function dispatchEvent(viewTag: number, eventName: string, payload: object) {
    for (const handler of eventHandlers.values()) {
      if (handler.viewTag !== viewTag || handler.eventName !== eventName) continue;
      worklets.postWorkletCall(handler.worklet, performance.now(), { ...payload, eventName });
    }
  }

  const turboModule = {
    installTurboModule() {
      Object.assign(appRealm, { __reanimatedModuleProxy: moduleProxy });
      Object.assign(worklets.uiRealm, {
        _getAnimationTimestamp: () => performance.now(),
        _maybeFlushUIUpdatesQueue: noop,
        _dispatchCommand: ({ view }: ShadowNode, commandName: string, args: unknown[]) =>
          surface.dispatchCommand({ view, commandName, args }),
        _updateProps(operations: { shadowNodeWrapper: ShadowNode; updates: NativeProps }[]) {
          for (const { shadowNodeWrapper, updates } of operations) {
            surface.overrideProps(shadowNodeWrapper.view, updates);
          }
        },
      });
      return true;
    },
  };
  return { dispatchEvent, turboModule };
}
