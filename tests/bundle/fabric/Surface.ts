import { difference, isNil, omitBy } from 'es-toolkit';

import { createEmitter } from '@/lib/emitter';

import { excludeFromAppTime } from '../engine/appClock';
import type { Engine } from '../engine/Engine';
import type { LayoutTree } from './LayoutTree';
import {
  createNativeView,
  isModal,
  listDrawnViews,
  type NativeProps,
  type NativeView,
} from './NativeView';

const ROOT_TAG = 1;

/** One revision of a view. React clones a node to change it. */
export interface ShadowNode {
  view: NativeView;
  props: NativeProps;
  children: ShadowNode[];
}

interface ViewEvent {
  view: NativeView;
  eventName: string;
  payload: object;
}

interface ViewCommand {
  view: NativeView;
  commandName: string;
  args: unknown[];
}

export type Surface = ReturnType<typeof createSurface>;

/** The mounted views of the app's one React root. */
export function createSurface(engine: Engine, layoutTree: LayoutTree) {
  const root = createNativeView(ROOT_TAG, 'RootView', null);
  const mountedNodes = new Map<number, ShadowNode>();
  const overridingProps = new WeakMap<NativeView, NativeProps>();
  const mounts = createEmitter<NativeView>();
  const commits = createEmitter();
  const commands = createEmitter<ViewCommand>();
  const events = createEmitter<ViewEvent>();

  function dispatchEvent(view: NativeView, eventName: string, payload: object = {}) {
    engine.postTask(() => {
      if (mountedNodes.has(view.tag)) events.emitEvent({ view, eventName, payload });
    });
  }

  function updateProps({ view, props }: ShadowNode) {
    view.props = omitBy({ ...props, ...overridingProps.get(view) }, isNil);
    layoutTree.updateStyle(view);
  }

  function updateChildren(view: NativeView, children: NativeView[]) {
    const removedChildren = difference(view.children, children);
    const hasMovedChild = children.some((child, index) => child !== view.children[index]);
    if (removedChildren.length === 0 && !hasMovedChild) return;
    view.children = children;
    for (const child of children) child.parent = view;
    layoutTree.updateChildren(view);
    removedChildren.forEach(unmountView);
  }

  function mountNode(node: ShadowNode): NativeView {
    const { view } = node;
    const previousNode = mountedNodes.get(view.tag);
    if (node === previousNode) return view;
    if (previousNode === undefined) {
      layoutTree.addView(view);
      engine.postNativeTask(() => mounts.emitEvent(view));
    }
    mountedNodes.set(view.tag, node);
    updateProps(node);
    updateChildren(view, node.children.map(mountNode));
    return view;
  }

  function unmountView(view: NativeView) {
    view.children.forEach(unmountView);
    view.parent = null;
    mountedNodes.delete(view.tag);
    layoutTree.removeView(view);
  }

  function updateLayout() {
    layoutTree.computeLayout(root, (view) => {
      if (view.props.onLayout) dispatchEvent(view, 'topLayout', { layout: view.frame });
    });
    engine.postNativeTask(commits.emitEvent);
  }

  return {
    root,
    findNode: (tag: number) => mountedNodes.get(tag),
    /** Returns the root of the window that gets touches: the last modal, or the activity's. */
    getTopWindow: () => listDrawnViews(root).findLast(isModal) ?? root,
    commitTree: excludeFromAppTime((children: ShadowNode[]) => {
      mountNode({ view: root, props: {}, children });
      updateLayout();
    }),
    /** Sets props from outside React, as an animation does. */
    overrideProps: excludeFromAppTime((view: NativeView, props: NativeProps) => {
      const node = mountedNodes.get(view.tag);
      if (node === undefined) return;
      overridingProps.set(view, { ...overridingProps.get(view), ...props });
      updateProps(node);
      updateLayout();
    }),
    // As on Android, mounts, commands and events arrive after the task that caused them.
    dispatchCommand: (command: ViewCommand) =>
      engine.postNativeTask(() => commands.emitEvent(command)),
    dispatchEvent,
    onMount: mounts.subscribe,
    onCommit: commits.subscribe,
    onCommand: commands.subscribe,
    onEvent: events.subscribe,
    destroySurface: () => {
      if (mountedNodes.has(ROOT_TAG)) unmountView(root);
    },
  };
}
