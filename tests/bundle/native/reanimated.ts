import { noop } from 'es-toolkit';

import type { Realm } from '../engine/Realm';
import type { NativeProps } from '../fabric/NativeView';
import type { ShadowNode, Surface } from '../fabric/Surface';
import { createNoOps } from './noOps';

/** The native side of Reanimated. Animated styles reach the views; layout and CSS animations do not. */
export function createReanimatedModule(appRealm: Realm, uiRealm: Realm, surface: Surface) {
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
      'unregisterEventHandler',
    ),
    getSettledUpdates: () => [],
    getStaticFeatureFlag: () => false,
    registerEventHandler: () => ++lastHandlerId,
  };

  return {
    installTurboModule() {
      Object.assign(appRealm, { __reanimatedModuleProxy: moduleProxy });
      Object.assign(uiRealm, {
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
}
