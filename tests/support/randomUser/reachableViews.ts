import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import {
  type GestureResponderEvent,
  type ModalProps,
  StyleSheet,
  type TextInputProps,
} from 'react-native';

import type { Point } from '@/lib/grid/geometry';

/** A host view of `screen.toJSON()`. Role queries are too slow to run after each of 5,000 actions. */
export interface HostView {
  type: string;
  props: TextInputProps &
    Pick<ModalProps, 'onRequestClose'> & {
      horizontal?: boolean;
      minimumValue?: number;
      maximumValue?: number;
      disabled?: boolean;
    };
  children: (HostView | string)[] | null;
}

export function getLabel({ props }: HostView) {
  return props.accessibilityLabel ?? props['aria-label'];
}

export function getName(view: HostView | string): string {
  if (typeof view === 'string') return view;
  return getLabel(view) ?? (view.children ?? []).map(getName).join('');
}

function isHidden({ props }: HostView) {
  return (
    props['aria-hidden'] === true ||
    props.importantForAccessibility === 'no-hide-descendants' ||
    props.pointerEvents === 'none' ||
    (props.style !== undefined && StyleSheet.flatten([props.style]).display === 'none')
  );
}

function listVisibleViews(view: HostView | string): HostView[] {
  if (typeof view === 'string' || isHidden(view)) return [];
  return [view, ...(view.children ?? []).flatMap(listVisibleViews)];
}

/** A Close button with no icon or text. It covers all that is rendered before it. */
function isBackdrop(view: HostView) {
  return view.children === null && getName(view).startsWith('Close ');
}

export function isOverlay(view: HostView) {
  return view.type === 'Modal' || isBackdrop(view);
}

/** Lists the views that no dialog, menu, sheet or drawer covers. */
export function listReachableViews(): HostView[] {
  const roots = [screen.toJSON() ?? []].flat() as HostView[];
  const views = roots.flatMap(listVisibleViews);
  const modal = views.findLast(({ type }) => type === 'Modal');
  return modal
    ? listVisibleViews(modal)
    : views.slice(Math.max(0, views.findLastIndex(isBackdrop)));
}

function createTouchEvent({ x, y }: Point) {
  return {
    timeStamp: performance.now(),
    nativeEvent: {
      pageX: x,
      pageY: y,
      locationX: x,
      locationY: y,
      touches: [],
      changedTouches: [],
    },
    currentTarget: { measure: noop },
    dispatchConfig: {},
    persist: noop,
    preventDefault: noop,
    isDefaultPrevented: () => false,
  } as unknown as GestureResponderEvent;
}

export function isEnabledControl({ type, props }: HostView) {
  const isPressable = type === 'View' || type === 'Text';
  return isPressable && props.onStartShouldSetResponder?.(createTouchEvent({ x: 0, y: 0 }));
}

export function isTextField({ type, props }: HostView) {
  return type === 'TextInput' && props.editable !== false;
}

export function isScrollView({ type }: HostView) {
  return type === 'RCTScrollView';
}

export function isSlider({ type, props }: HostView) {
  return type === 'RNCSlider' && props.disabled !== true;
}

export function scrollTo({ props }: HostView, offset: number) {
  const nativeEvent = {
    contentOffset: props.horizontal ? { x: offset, y: 0 } : { x: 0, y: offset },
    layoutMeasurement: { width: 360, height: 640 },
    contentSize: { width: 360 + offset, height: 640 + offset },
  };
  props.onScroll?.({ ...createTouchEvent({ x: 0, y: 0 }), nativeEvent });
}

/** Needs fake timers. */
export function touchControl({ props }: HostView, point: Point, durationMs: number) {
  props.onResponderGrant?.(createTouchEvent(point));
  jest.advanceTimersByTime(durationMs);
  props.onResponderRelease?.(createTouchEvent(point));
}
