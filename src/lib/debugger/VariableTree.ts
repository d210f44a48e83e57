import type { DebugVariable, ValueReader } from '../values/DebugVariable';

export interface VariableNode {
  kind: 'variable';
  /** Stable across all stops in one function. */
  key: string;
  depth: number;
  variable: DebugVariable;
  /** True when the previous stop that showed it had another value. */
  isChanged: boolean;
  isExpanded: boolean;
}

/** Follows the loaded children of the node with `parentKey`. */
interface NextPageNode {
  kind: 'nextPage';
  key: string;
  parentKey: string;
  remainingCount: number;
}

export type TreeNode = VariableNode | NextPageNode;

/** Tracks the expanded nodes and their previous values across stops. */
export interface VariableTree {
  /** Resolves to `roots` and their expanded descendants, in the order of display. */
  readNodes: (scopeKey: string, roots: readonly DebugVariable[]) => Promise<TreeNode[]>;
  toggleNode: (key: string) => void;
  addPage: (key: string) => void;
  /** Stores the values read so far as the baseline for `isChanged`. */
  commitValues: () => void;
}

export function createVariableTree(readChildren: ValueReader['readChildren']): VariableTree {
  const pageCounts = new Map<string, number>();
  const currentValues = new Map<string, DebugVariable>();
  const previousValues = new Map<string, DebugVariable>();

  function hasChanged(key: string, { state, summary }: DebugVariable): boolean {
    const previous = previousValues.get(key);
    if (previous === undefined || previous.state === 'unverified') return false;
    return state === 'live' && summary !== previous.summary;
  }

  async function readSubtree(
    key: string,
    variable: DebugVariable,
    depth: number,
  ): Promise<TreeNode[]> {
    const pageCount = pageCounts.get(key) ?? 0;
    const isExpanded = pageCount > 0;
    const isChanged = hasChanged(key, variable);
    const nodes: TreeNode[] = [{ kind: 'variable', key, depth, variable, isChanged, isExpanded }];
    currentValues.set(key, variable);
    if (variable.children === null || !isExpanded) return nodes;

    const children: DebugVariable[] = [];
    for (let page = 0; page < pageCount && children.length < variable.children.count; page++) {
      children.push(...(await readChildren(variable.children, children.length)));
    }
    for (const [index, child] of children.entries()) {
      nodes.push(...(await readSubtree(`${key}\n${index}`, child, depth + 1)));
    }
    const remainingCount = variable.children.count - children.length;
    if (remainingCount > 0) {
      nodes.push({ kind: 'nextPage', key: `${key}\nnext`, parentKey: key, remainingCount });
    }
    return nodes;
  }

  return {
    async readNodes(scopeKey, roots) {
      const subtrees = roots.map((root) => readSubtree(`${scopeKey}\n${root.name}`, root, 0));
      return (await Promise.all(subtrees)).flat();
    },
    toggleNode(key) {
      if (!pageCounts.delete(key)) pageCounts.set(key, 1);
    },
    addPage: (key) => pageCounts.set(key, (pageCounts.get(key) ?? 0) + 1),
    commitValues() {
      currentValues.forEach((variable, key) => previousValues.set(key, variable));
      currentValues.clear();
    },
  };
}
