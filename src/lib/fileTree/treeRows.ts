/** Enough digits for any number in a file name to sort by value. */
const PADDED_NUMBER_LENGTH = 20;

export interface TreeEntry {
  /** Absolute path. */
  path: string;
  name: string;
  isDirectory: boolean;
}

export interface TreeRow {
  entry: TreeEntry;
  depth: number;
  isExpanded: boolean;
}

interface ListedEntry {
  name: string;
  kind: string;
}

/** `Intl.Collator` calls into Java for each comparison on Android, so names get a plain sort key. */
function getSortKey({ name, kind }: ListedEntry): string {
  const naturalName = name
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0'));
  return `${kind === 'directory' ? 0 : 1}${naturalName}\0${name}`;
}

/** Sorts directories first. */
export function createTreeEntries(directory: string, listing: readonly ListedEntry[]): TreeEntry[] {
  const entriesBySortKey = new Map<string, TreeEntry>();
  for (const listedEntry of listing) {
    const { name } = listedEntry;
    const isDirectory = listedEntry.kind === 'directory';
    entriesBySortKey.set(getSortKey(listedEntry), {
      path: `${directory}/${name}`,
      name,
      isDirectory,
    });
  }
  return [...entriesBySortKey.keys()].sort().flatMap((key) => entriesBySortKey.get(key) ?? []);
}

/** Returns the visible rows below `rootDirectory`. A directory is expanded when it has a listing. */
export function flattenTree(
  rootDirectory: string,
  listings: ReadonlyMap<string, readonly TreeEntry[]>,
): TreeRow[] {
  const rows: TreeRow[] = [];
  function appendRows(directory: string, depth: number): void {
    for (const entry of listings.get(directory) ?? []) {
      const isExpanded = entry.isDirectory && listings.has(entry.path);
      rows.push({ entry, depth, isExpanded });
      if (isExpanded) appendRows(entry.path, depth + 1);
    }
  }
  appendRows(rootDirectory, 0);
  return rows;
}
