import type { ChildNode, Element } from 'domhandler';
import { DomUtils } from 'htmlparser2';

export function listClasses(element: Element): string[] {
  return element.attribs.class?.match(/\S+/g) ?? [];
}

export function hasClass(element: Element, className: string): boolean {
  return listClasses(element).includes(className);
}

/** Returns the first of `nodes` and their descendants that has `className`. */
export function findByClass(nodes: ChildNode[], className: string): Element | null {
  return DomUtils.findOne((element) => hasClass(element, className), nodes);
}

/** A no-break space is kept, as in a browser. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[ \t\r\n]+/g, ' ');
}
