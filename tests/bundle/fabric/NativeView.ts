export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export type Insets = Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;

/** Props as native code gets them, with the style flattened into them. */
export interface NativeProps extends Record<string, unknown> {
  accessibilityLabel?: string;
  accessibilityRole?: string;
  accessibilityState?: { disabled?: boolean; selected?: boolean; checked?: boolean };
  allowFontScaling?: boolean;
  fontFamily?: string;
  fontSize?: number;
  hitSlop?: number | Insets;
  letterSpacing?: number;
  lineHeight?: number;
  maxFontSizeMultiplier?: number;
  numberOfLines?: number;
  placeholder?: string;
  role?: string;
  text?: string;
  transform?: { translateX?: number; translateY?: number }[];
  zIndex?: number;
}

export interface NativeView {
  tag: number;
  /** The name of the view manager, such as `RCTView`. */
  name: string;
  /** React's handle, to which events go. */
  instanceHandle: unknown;
  props: NativeProps;
  parent: NativeView | null;
  children: NativeView[];
  /** Relative to the parent, before scrolling and transforms. */
  frame: Rect;
  scrollOffset: Point;
}

export function createNativeView(tag: number, name: string, instanceHandle: unknown): NativeView {
  return {
    tag,
    name,
    instanceHandle,
    props: {},
    parent: null,
    children: [],
    frame: { x: 0, y: 0, width: 0, height: 0 },
    scrollOffset: { x: 0, y: 0 },
  };
}

export const isModal = (view: NativeView) => view.name === 'RCTModalHostView';
export const isParagraph = (view: NativeView) => view.name === 'RCTText';
export const isTextInput = (view: NativeView) => view.name === 'AndroidTextInput';

/** Returns null for a view that is no scroll view. */
export function getScrollAxis({ name }: NativeView): keyof Point | null {
  if (name === 'AndroidHorizontalScrollView') return 'x';
  return name === 'RCTScrollView' ? 'y' : null;
}

/** Returns the ancestors of `view` in its own window, nearest first. A modal is a window. */
export function listAncestors(view: NativeView): NativeView[] {
  return view.parent === null || isModal(view) ? [] : [view.parent, ...listAncestors(view.parent)];
}

/** Returns the children that Android draws, from back to front. */
export function listDrawnChildren({ name, children }: NativeView): NativeView[] {
  // react-native-screens attaches only the top screen of a stack, and the active tab.
  const attachedChildren = name === 'RNSScreenStack' ? children.slice(-1) : children;
  return attachedChildren
    .filter(({ props }) => props.display !== 'none' && props.activityState !== 0)
    .sort((first, second) => (first.props.zIndex ?? 0) - (second.props.zIndex ?? 0));
}

/** Returns `root` and its drawn descendants, from back to front. */
export function listDrawnViews(root: NativeView): NativeView[] {
  const views: NativeView[] = [];
  function visitView(view: NativeView) {
    views.push(view);
    listDrawnChildren(view).forEach(visitView);
  }
  visitView(root);
  return views;
}
