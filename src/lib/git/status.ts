export type ChangeKind = 'modified' | 'added' | 'deleted' | 'untracked' | 'conflicted';

/** How a file differs from a commit. The index is not shown: users choose files at commit time. */
export interface FileChange {
  /** Relative to the repository. */
  path: string;
  kind: ChangeKind;
}

export interface GitStatus {
  /** Null when HEAD is detached. */
  branchName: string | null;
  /** Null before the first commit. */
  headHash: string | null;
  stashCount: number;
  changes: FileChange[];
}

export interface LineCounts {
  addedCount: number;
  removedCount: number;
}

/** The number of fields before the path, by the record's first character. */
const FIELD_COUNTS: Readonly<Record<string, number>> = { '1': 8, u: 10, '?': 1 };

export function isNewFile({ kind }: FileChange): boolean {
  return kind === 'added' || kind === 'untracked';
}

/** Returns null for a file that is in neither HEAD nor the working tree. */
function getChangeKind(recordType: string, statusLetters: string): ChangeKind | null {
  if (recordType === '?') return 'untracked';
  if (recordType === 'u') return 'conflicted';
  if (statusLetters === 'AD') return null;
  if (statusLetters.includes('A')) return 'added';
  return statusLetters.includes('D') ? 'deleted' : 'modified';
}

function parseChanges(records: string[]): FileChange[] {
  const kindsByPath = new Map<string, ChangeKind>();
  for (const record of records) {
    const fields = record.split(' ');
    const [recordType = '', statusLetters = ''] = fields;
    const fieldCount = FIELD_COUNTS[recordType];
    const kind = getChangeKind(recordType, statusLetters);
    if (fieldCount === undefined || kind === null) continue;
    const path = fields.slice(fieldCount).join(' ');
    // After `git rm --cached`, one path is both deleted and untracked.
    kindsByPath.set(path, kindsByPath.has(path) ? 'modified' : kind);
  }
  return [...kindsByPath].map(([path, kind]) => ({ path, kind }));
}

/** Parses `git status --porcelain=v2 -z --branch --show-stash --no-renames`. */
export function parseStatus(output: string): GitStatus {
  const records = output.split('\0');

  function getHeader(name: string, absentValue?: string): string | null {
    const prefix = `# ${name} `;
    const value = records.find((record) => record.startsWith(prefix))?.slice(prefix.length);
    return value === undefined || value === absentValue ? null : value;
  }

  return {
    branchName: getHeader('branch.head', '(detached)'),
    headHash: getHeader('branch.oid', '(initial)'),
    stashCount: Number(getHeader('stash') ?? 0),
    changes: parseChanges(records),
  };
}

/** Parses `--name-status -z --no-renames`. */
export function parseNameStatus(output: string): FileChange[] {
  return [...output.matchAll(/([A-Z])\0([^\0]+)\0/g)].map(([, letter = '', path = '']) => ({
    path,
    kind: getChangeKind('1', letter) ?? 'modified',
  }));
}

/** Parses `--numstat -z --no-renames`. A binary file has no entry. */
export function parseNumstat(output: string): [path: string, counts: LineCounts][] {
  return output.split('\0').flatMap((record) => {
    const [, added, removed, path] = /^(\d+)\t(\d+)\t(.+)$/s.exec(record) ?? [];
    if (path === undefined) return [];
    return [[path, { addedCount: Number(added), removedCount: Number(removed) }]];
  });
}

/** Parses `git grep --count -z` as the line counts of new files. */
export function parseGrepCounts(output: string): [path: string, counts: LineCounts][] {
  return [...output.matchAll(/([^\0]+)\0(\d+)\n/g)].map(([, path = '', count]) => [
    path,
    { addedCount: Number(count), removedCount: 0 },
  ]);
}
