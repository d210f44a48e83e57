export interface Crate {
  name: string;
  version: string;
}

export interface DependencyNode extends Crate {
  /** False for a crate on a local path, in a Git repository or in another registry. */
  isFromCratesIo: boolean;
  isProcMacro: boolean;
}

export interface DependencyEdge {
  /** Null when `dependency` is a member of the workspace. */
  dependent: DependencyNode | null;
  dependency: DependencyNode;
}

/** Matches `2serde_derive v1.0.1 (proc-macro) (SOURCE) (*)`, in which `(*)` marks a repeat. */
const TREE_LINE_PATTERN = /^(\d+)(\S+) v(\S+)( \(proc-macro\))?(.*?)(?: \(\*\))?$/gm;

const LOCKED_PACKAGE_PATTERN = /^name = "(.+)"\s+version = "(.+)"$/gm;

/** Returns a name such as `syn-2.0.1`, which cargo gives the directory of a downloaded crate. */
export function getCrateId({ name, version }: Crate): string {
  return `${name}-${version}`;
}

/** Parses the output of `cargo tree --prefix=depth`. */
export function parseDependencyTree(output: string): DependencyEdge[] {
  const nodesByDepth: DependencyNode[] = [];
  return [...output.matchAll(TREE_LINE_PATTERN)].map((match) => {
    const [, depthText, name = '', version = '', procMacroMarker, source] = match;
    const depth = Number(depthText);
    const isProcMacro = procMacroMarker !== undefined;
    const dependency = { name, version, isFromCratesIo: source === '', isProcMacro };
    nodesByDepth[depth] = dependency;
    return { dependent: nodesByDepth[depth - 1] ?? null, dependency };
  });
}

export function listLockedCrates(lockFileText: string): Crate[] {
  const matches = [...lockFileText.matchAll(LOCKED_PACKAGE_PATTERN)];
  return matches.map(([, name = '', version = '']) => ({ name, version }));
}
