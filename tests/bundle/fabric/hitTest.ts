import { clipsChildren, containsPoint, getTouchRect } from './geometry';
import { listDrawnChildren, type NativeView, type Point } from './NativeView';

/** Returns the view that a touch at `point` goes to, by the rules of `TouchTargetHelper.kt`. */
export function findTouchTarget(view: NativeView, point: Point): NativeView | null {
  const { pointerEvents } = view.props;
  const isInside = containsPoint(getTouchRect(view), point);
  if (pointerEvents === 'none' || (!isInside && clipsChildren(view))) return null;

  if (pointerEvents !== 'box-only') {
    for (const child of listDrawnChildren(view).reverse()) {
      const target = findTouchTarget(child, point);
      if (target !== null) return target;
    }
  }
  return isInside && pointerEvents !== 'box-none' ? view : null;
}
