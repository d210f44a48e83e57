import type { MarkdownPage, PageContent } from '@/lib/markdown/markdownPage';

/** Rust code whose identifiers link to their pages. */
export interface Signature {
  code: string;
  /** Ranges of `code`, each with a formatted `DocAddress`. */
  links: [from: number, to: number, address: string][];
}

export interface SourceLink {
  crateName: string;
  /** Relative to the directory of the crate's root file. */
  path: string;
  /** 1-based. */
  lineNumber: number;
}

/** The item of a page, or one of its members or implementations. */
export interface ApiItem<Description = MarkdownPage> {
  /** rustdoc's item kind in lower case, such as `struct`, `type alias` or `method`. */
  kind: string;
  name: string;
  /** The header of a member's `impl` block, if it has one, and then the declaration. */
  signatures: Signature[];
  /** The Rust version that stabilized the item. */
  since?: string;
  badge?: Badge;
  source?: SourceLink;
  description: Description;
}

export type Badge = 'Nightly' | 'Deprecated';

export interface ItemRow {
  /** What the filter matches first. For an implementation it is the whole header. */
  name: string;
  /** What follows the name in the declaration, such as `(&self) -> usize`. */
  suffix?: string;
  summary?: string;
  badge?: Badge;
  /** A formatted `DocAddress`, or `#` and an anchor of this page. */
  target?: string;
}

/** A string is the heading of the rows that follow it. */
export type ApiRow = ItemRow | string;

export const LIST_NAMES = ['members', 'implementations'] as const;

export type ListName = (typeof LIST_NAMES)[number];

/** The result of converting one rustdoc page. */
export interface ApiPageContent extends Record<ListName, ApiRow[]> {
  item: ApiItem<PageContent>;
  /** The members and documented implementations, each of which has its own detail view. */
  detailsByAnchor: Map<string, ApiItem<PageContent>>;
  /** For the anchors of groups of rows and of a member's headings: a formatted `ApiLocation`. */
  positionsByAnchor: Map<string, string>;
}

export interface RowList {
  rowCount: number;
  getRow: (index: number) => ApiRow;
}

/** An open page. Its parts are decoded when they are first shown. */
export interface ApiPage extends Record<ListName, RowList> {
  item: ApiItem;
  getDetail: (anchor: string) => ApiItem | undefined;
  getPosition: (anchor: string) => string | undefined;
}

export interface LoadedApiPage {
  /** The public path, which differs from the requested one after a redirect. */
  path: string;
  page: ApiPage;
}
