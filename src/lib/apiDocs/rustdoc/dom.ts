import type { Element, ParentNode } from 'domhandler';
import { DomUtils } from 'htmlparser2';

export const getText = DomUtils.textContent;

/** Returns the first descendant of `root` that `isMatch` accepts. */
export function findElement(
  root: ParentNode,
  isMatch: (element: Element) => boolean,
): Element | undefined {
  return DomUtils.findOne(isMatch, root.children) ?? undefined;
}
