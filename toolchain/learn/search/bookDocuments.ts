import { compact, invert, range, uniq } from 'es-toolkit';

import type { SearchDocument } from '@/lib/docSearch/buildSearchIndex';
import { listWordForms, splitWords } from '@/lib/docSearch/words';
import { BOOK_IDS, type BookId, BOOKS } from '@/lib/learn/books';
import { getBlockText } from '@/lib/markdown/tokens';

import type { BuiltBookPage } from '../readSections';

/** The ranking weight of each book. The Book ranks first, since it is written for beginners. */
const IMPORTANCES_BY_BOOK: Record<BookId, number> = {
  book: 1,
  'rust-by-example': 0.72,
  reference: 0.62,
  guide: 0.62,
  error_codes: 0.55,
};

/** The importance that a book's last page loses against its first, so that basics rank higher. */
const LAST_PAGE_PENALTY = 0.12;

/** Multiplies the importance of each section but the first of its page. */
const SUBSECTION_FACTOR = 0.85;

/** A heading word weighs `HEADING_WORD_WEIGHT + SHARED_HEADING_WEIGHT / wordCount`. */
const HEADING_WORD_WEIGHT = 0.45;
const SHARED_HEADING_WEIGHT = 0.3;

/** A body word's weight approaches `MAX_TEXT_WEIGHT`, and is half at `HALF_WEIGHT_USE_COUNT`. */
const MAX_TEXT_WEIGHT = 0.25;
const HALF_WEIGHT_USE_COUNT = 6;

export interface BookSection {
  title: string;
  /** Empty for the top of the page, or `#` and an anchor. */
  position: string;
  text: string;
}

/** Splits the page at each heading that has an anchor. */
export function listSections({ title, page }: BuiltBookPage): BookSection[] {
  const anchorsByIndex = invert(page.blockIndexesByAnchor);
  let section: BookSection = { title, position: '', text: '' };
  const sections = [section];
  for (const [index, block] of compact(
    range(page.blockTypes.length).map(page.getBlock),
  ).entries()) {
    const text = getBlockText(block);
    const anchor = anchorsByIndex[index];
    if (block.type === 'heading' && index > 0 && anchor !== undefined) {
      section = { title: text, position: `#${anchor}`, text: '' };
      sections.push(section);
    }
    section.text += `${text}\n`;
  }
  return sections;
}

function countTerms(text: string): Map<string, number> {
  const counts = new Map<string, number>();
  for (const term of splitWords(text).flatMap(listWordForms)) {
    counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return counts;
}

function getTextWeight(useCount = 0): number {
  return (MAX_TEXT_WEIGHT * useCount) / (useCount + HALF_WEIGHT_USE_COUNT);
}

/** `subjectText` is all the text under the section's heading. */
function weighTerms(
  section: BookSection,
  subjectText: string,
  factor: number,
): Map<string, number> {
  const weightsByTerm = new Map<string, number>();
  for (const [term, useCount] of countTerms(section.text)) {
    weightsByTerm.set(term, getTextWeight(useCount) * factor);
  }
  const headingWords = uniq(splitWords(section.title));
  const headingWeight = HEADING_WORD_WEIGHT + SHARED_HEADING_WEIGHT / headingWords.length;
  const subjectCounts = countTerms(subjectText);
  for (const term of headingWords.flatMap(listWordForms)) {
    weightsByTerm.set(term, (headingWeight + getTextWeight(subjectCounts.get(term))) * factor);
  }
  return weightsByTerm;
}

function listPageDocuments(bookPage: BuiltBookPage, importance: number): SearchDocument[] {
  const { bookId, address, title: pageTitle } = bookPage;
  const sections = listSections(bookPage);
  const pageText = sections.map(({ text }) => text).join('');
  return sections.map((section) => {
    const isTop = section.position === '';
    const context = BOOKS[bookId].title + (isTop ? '' : ` · ${pageTitle}`);
    const factor = importance * (isTop ? 1 : SUBSECTION_FACTOR);
    return {
      entry: { address: address + section.position, title: section.title, context, kind: '' },
      weightsByTerm: weighTerms(section, isTop ? pageText : section.text, factor),
    };
  });
}

export function listBookDocuments(allPages: readonly BuiltBookPage[]): SearchDocument[] {
  return BOOK_IDS.flatMap((bookId) =>
    allPages
      .filter((page) => page.bookId === bookId)
      .flatMap((page, index, pages) => {
        const orderFactor = 1 - (LAST_PAGE_PENALTY * index) / pages.length;
        return listPageDocuments(page, IMPORTANCES_BY_BOOK[bookId] * orderFactor);
      }),
  );
}
