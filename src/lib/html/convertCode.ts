import { type ChildNode, type Element, isTag, isText } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import { formatListingSource, type ListingLine } from '@/lib/learn/Listing';
import type { CodeToken } from '@/lib/markdown/tokens';

import { hasClass, listClasses } from './elements';

const LANGUAGE_CLASS_PREFIX = 'language-';

/** mdBook wraps each hidden line, with its line end, in a span of this class. */
const HIDDEN_LINE_CLASS = 'boring';

function listTextRuns(nodes: readonly ChildNode[], isHidden: boolean): ListingLine[] {
  return nodes.flatMap((node) => {
    if (isText(node)) return { text: node.data, isHidden };
    if (!isTag(node)) return [];
    return listTextRuns(node.children, isHidden || hasClass(node, HIDDEN_LINE_CLASS));
  });
}

/** A line is hidden when its first character is, which for an empty line is the line end. */
function listLines(element: Element): ListingLine[] {
  const lines: ListingLine[] = [];
  for (const { text: runText, isHidden } of listTextRuns(element.children, false)) {
    for (const text of runText.match(/[^\n]*\n|[^\n]+/g) ?? []) {
      const lastLine = lines.at(-1);
      if (lastLine === undefined || lastLine.text.endsWith('\n')) lines.push({ text, isHidden });
      else lastLine.text += text;
    }
  }
  return lines.map(({ text, isHidden }) => ({ text: text.replace(/\n$/, ''), isHidden }));
}

/** Converts a `pre`. Its classes and those of its `code` name the language and the markers. */
export function convertCode(element: Element): CodeToken {
  const classNames = [element, ...element.children.filter(isTag)].flatMap(listClasses);
  const languageClass = classNames.find((name) => name.startsWith(LANGUAGE_CLASS_PREFIX));
  const language = languageClass?.slice(LANGUAGE_CLASS_PREFIX.length) ?? 'text';
  if (language !== 'rust' && !classNames.includes('rust')) {
    return { type: 'code', text: DomUtils.textContent(element).replace(/\n$/, ''), lang: language };
  }
  const attributes = classNames.filter((name) => name !== languageClass && name !== 'rust');
  const text = formatListingSource(listLines(element));
  return { type: 'code', text, lang: ['rust', ...attributes].join() };
}
