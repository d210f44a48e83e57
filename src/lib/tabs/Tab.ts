/** The kinds of tab that show something other than code. `TAB_KINDS` has an entry for each. */
export const PAGE_KINDS = ['markdown', 'docs'] as const;

export type PageKind = (typeof PAGE_KINDS)[number];

/** Its id is also the id of its `EditorView`. */
export interface CodeTab {
  id: string;
  kind: 'code';
  fileId: string;
}

export interface PageTab {
  id: string;
  kind: PageKind;
  /** The document that the page renders, which stays open for as long as it has any tab. */
  fileId: string | null;
  /** What the page shows, in a format that its kind defines. It is stored with the session. */
  address: string;
}

export type Tab = CodeTab | PageTab;

/** True when `tab` can show what `otherTab` would, so that no second tab has to open. */
export function hasSameSource(tab: Tab, otherTab: Tab): boolean {
  return tab.kind === otherTab.kind && tab.fileId === otherTab.fileId;
}
