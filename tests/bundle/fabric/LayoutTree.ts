import { isEqual, once } from 'es-toolkit';
import { Errata, loadYoga, MeasureMode, type Node } from 'yoga-layout/load';

import { PIXEL_RATIO, SYSTEM_BAR_INSETS, WINDOW_RECT } from './display';
import {
  isModal,
  isParagraph,
  isTextInput,
  type NativeProps,
  type NativeView,
  type Rect,
} from './NativeView';
import type { TextMeasurer } from './TextMeasurer';
import { applyYogaStyle } from './yogaStyle';

/** The styles that native code adds, by view name. */
const NATIVE_STYLES: Partial<Record<string, NativeProps>> = {
  RCTModalHostView: { top: 0, left: 0, width: WINDOW_RECT.width, height: WINDOW_RECT.height },
  RNCSafeAreaView: { paddingTop: SYSTEM_BAR_INSETS.top, paddingBottom: SYSTEM_BAR_INSETS.bottom },
};

const loadNodeFactory = once(async () => {
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  // React Native keeps Yoga's old deviations from CSS.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(PIXEL_RATIO);
  return () => yoga.Node.create(config);
});

const isMeasuredLeaf = (view: NativeView) => isParagraph(view) || isTextInput(view);

export type LayoutTree = Awaited<ReturnType<typeof createLayoutTree>>;

/** Keeps a Yoga node for each mounted view. */
export async function createLayoutTree({ measureText }: TextMeasurer) {
  const createNode = await loadNodeFactory();
  const nodes = new Map<NativeView, Node>();
  const reportedFrames = new WeakMap<NativeView, Rect>();

  function addView(view: NativeView) {
    const node = createNode();
    if (isMeasuredLeaf(view)) {
      node.setMeasureFunc((width, widthMode) =>
        measureText(view, widthMode === MeasureMode.Undefined ? Infinity : width),
      );
    }
    nodes.set(view, node);
  }

  function updateStyle(view: NativeView) {
    // Copying from a new node resets the styles that the view no longer has.
    const styledNode = createNode();
    applyYogaStyle(styledNode, { ...view.props, ...NATIVE_STYLES[view.name] });
    nodes.get(view)!.copyStyle(styledNode);
    styledNode.free();
    if (isMeasuredLeaf(view)) nodes.get(view)!.markDirty();
  }

  function updateChildren(view: NativeView) {
    if (isMeasuredLeaf(view)) return;
    const node = nodes.get(view)!;
    while (node.getChildCount() > 0) node.removeChild(node.getChild(0));
    view.children.forEach((child, index) => node.insertChild(nodes.get(child)!, index));
  }

  function removeView(view: NativeView) {
    nodes.get(view)!.free();
    nodes.delete(view);
  }

  function readFrames(view: NativeView, onFrameChange: (view: NativeView) => void) {
    const node = nodes.get(view)!;
    if (!node.hasNewLayout()) return;
    node.markLayoutSeen();
    const { left, top, width, height } = node.getComputedLayout();
    view.frame = isModal(view) ? WINDOW_RECT : { x: left, y: top, width, height };
    if (!isEqual(view.frame, reportedFrames.get(view))) onFrameChange(view);
    reportedFrames.set(view, view.frame);
    if (isMeasuredLeaf(view) || view.props.display === 'none') return;
    for (const child of view.children) readFrames(child, onFrameChange);
  }

  function computeLayout(root: NativeView, onFrameChange: (view: NativeView) => void) {
    nodes.get(root)!.calculateLayout(WINDOW_RECT.width, WINDOW_RECT.height);
    readFrames(root, onFrameChange);
  }

  return { addView, updateStyle, updateChildren, removeView, computeLayout };
}
