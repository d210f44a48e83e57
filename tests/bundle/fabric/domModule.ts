import { sumBy, takeWhile } from 'es-toolkit';

import { excludeFromAppTime } from '../engine/appClock';
import { getWindowRect } from './geometry';
import { listAncestors, type NativeProps } from './NativeView';
import type { ShadowNode, Surface } from './Surface';

type MeasureCallback = (...lengths: number[]) => void;

export function createMeasureFunctions(surface: Surface) {
  return {
    measure({ view }: ShadowNode, onSuccess: MeasureCallback) {
      const { x, y, width, height } = getWindowRect(view);
      onSuccess(view.frame.x, view.frame.y, width, height, x, y);
    },
    measureInWindow({ view }: ShadowNode, onSuccess: MeasureCallback) {
      const { x, y, width, height } = getWindowRect(view);
      onSuccess(x, y, width, height);
    },
    /** Unlike the other two, it ignores scrolling and transforms. */
    measureLayout: excludeFromAppTime(
      (
        { view }: ShadowNode,
        ancestor: ShadowNode,
        onFailure: () => void,
        onSuccess: MeasureCallback,
      ) => {
        const path = [view, ...listAncestors(view)];
        if (surface.findNode(view.tag) === undefined || !path.includes(ancestor.view)) {
          onFailure();
          return;
        }
        const frames = takeWhile(path, (pathView) => pathView !== ancestor.view).map(
          ({ frame }) => frame,
        );
        const x = sumBy(frames, (frame) => frame.x);
        const y = sumBy(frames, (frame) => frame.y);
        onSuccess(x, y, view.frame.width, view.frame.height);
      },
    ),
  };
}

/** The turbo module `NativeDOMCxx`, behind the methods of a host component's ref. */
export function createDomModule(surface: Surface) {
  return {
    ...createMeasureFunctions(surface),
    linkRootNode: (): ShadowNode => ({ view: surface.root, props: {}, children: [] }),
    getBoundingClientRect({ view }: ShadowNode) {
      const { x, y, width, height } = getWindowRect(view);
      return [x, y, width, height];
    },
    isConnected: ({ view }: ShadowNode) => surface.findNode(view.tag) !== undefined,
    setNativeProps: ({ view }: ShadowNode, props: NativeProps) =>
      surface.overrideProps(view, props),
  };
}
