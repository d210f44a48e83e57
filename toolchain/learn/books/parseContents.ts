import { type Element, isTag } from 'domhandler';
import { DomUtils, parseDocument } from 'htmlparser2';

import { collapseWhitespace } from '@/lib/html/elements';
import type { ContentsEntry } from '@/lib/learn/books';

function countEnclosingLists({ parent }: Element): number {
  if (parent === null || !isTag(parent)) return 0;
  return countEnclosingLists(parent) + (parent.name === 'ol' ? 1 : 0);
}

/** Parses mdBook's `toc.html`, in which each page is a link such as `4.1. What Is Ownership?`. */
export function parseContents(html: string): ContentsEntry[] {
  const links = DomUtils.findAll(
    ({ name, attribs }) => name === 'a' && 'href' in attribs,
    parseDocument(html),
  );
  return links.map((link) => {
    const text = collapseWhitespace(DomUtils.textContent(link)).trim();
    const [, sectionNumber = '', title = text] = /^([\d.]+)\. (.+)/.exec(text) ?? [];
    const path = (link.attribs.href ?? '').replace(/\.html$/, '');
    return { path, title, sectionNumber, depth: countEnclosingLists(link) - 1 };
  });
}
