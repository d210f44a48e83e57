import { noop } from 'es-toolkit';

import type { Engine } from '../engine/Engine';
import { createMeasureFunctions } from './domModule';
import { createNativeView, type NativeProps } from './NativeView';
import type { ShadowNode, Surface } from './Surface';

const EVENT_PRIORITIES = { default: 0, discrete: 1, continuous: 2, idle: 3 };

/** A JSI host object claims every property. Worklets pass such an object by reference. */
function createHostObject(node: ShadowNode): ShadowNode {
  return new Proxy(node, { has: () => true });
}

function cloneNode(
  { view, props }: ShadowNode,
  children: ShadowNode[],
  changedProps?: NativeProps,
) {
  return createHostObject({ view, props: { ...props, ...changedProps }, children });
}

/** The global `nativeFabricUIManager`, through which React builds and commits its trees. */
export function createUiManager(engine: Engine, surface: Surface) {
  let eventPriority = EVENT_PRIORITIES.default;

  return {
    ...createMeasureFunctions(surface),
    createNode: (
      tag: number,
      name: string,
      _rootTag: number,
      props: NativeProps,
      handle: unknown,
    ) => createHostObject({ view: createNativeView(tag, name, handle), props, children: [] }),
    cloneNodeWithNewChildren: (node: ShadowNode) => cloneNode(node, []),
    cloneNodeWithNewProps: (node: ShadowNode, props: NativeProps) =>
      cloneNode(node, node.children, props),
    cloneNodeWithNewChildrenAndProps: (node: ShadowNode, props: NativeProps) =>
      cloneNode(node, [], props),
    appendChild: (parent: ShadowNode, child: ShadowNode) => parent.children.push(child),
    createChildSet: (): ShadowNode[] => [],
    appendChildToSet: (childSet: ShadowNode[], child: ShadowNode) => childSet.push(child),
    completeRoot: (_rootTag: number, childSet: ShadowNode[]) => surface.commitTree(childSet),
    findShadowNodeByTag_DEPRECATED: surface.findNode,
    dispatchCommand: ({ view }: ShadowNode, commandName: string, args: unknown[]) =>
      surface.dispatchCommand({ view, commandName, args }),
    registerEventHandler(handleEvent: (handle: unknown, name: string, payload: unknown) => void) {
      surface.onEvent(({ view, eventName, payload }) => {
        if (eventName.startsWith('topTouch')) eventPriority = EVENT_PRIORITIES.discrete;
        handleEvent(
          view.instanceHandle,
          eventName,
          engine.copyValue({ target: view.tag, timeStamp: engine.getTimeMs(), ...payload }),
        );
        eventPriority = EVENT_PRIORITIES.default;
      });
    },
    sendAccessibilityEvent: noop,
    setIsJSResponder: noop,
    unstable_DefaultEventPriority: EVENT_PRIORITIES.default,
    unstable_DiscreteEventPriority: EVENT_PRIORITIES.discrete,
    unstable_ContinuousEventPriority: EVENT_PRIORITIES.continuous,
    unstable_IdleEventPriority: EVENT_PRIORITIES.idle,
    unstable_getCurrentEventPriority: () => eventPriority,
  };
}
