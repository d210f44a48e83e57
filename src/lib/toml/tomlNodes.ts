import { type AST, parseTOML } from 'toml-eslint-parser';

/** A string is a key of a table, and a number an index of an array. */
export type TomlPath = readonly (string | number)[];

type TomlNode = AST.TOMLTopLevelTable | AST.TOMLTable | AST.TOMLContentNode;

export interface LocatedNode {
  path: TomlPath;
  node: TomlNode;
}

/** Cargo accepts a BOM, and this parser does not. A space keeps every offset. */
function replaceBom(text: string): string {
  return text.replace(/^\uFEFF/, ' ');
}

export function getKeyNames({ keys }: AST.TOMLKey): string[] {
  return keys.map((key) => (key.type === 'TOMLBare' ? key.name : key.value));
}

function listChildren({ path, node }: LocatedNode): LocatedNode[] {
  if (node.type === 'TOMLValue') return [];
  if (node.type === 'TOMLArray') {
    return node.elements.map((element, index) => ({ path: [...path, index], node: element }));
  }
  return node.body.map((child) =>
    child.type === 'TOMLTable'
      ? { path: child.resolvedKey, node: child }
      : { path: [...path, ...getKeyNames(child.key)], node: child.value },
  );
}

function listSubtree(parent: LocatedNode): LocatedNode[] {
  return [parent, ...listChildren(parent).flatMap(listSubtree)];
}

/** Lists the root, then every table and value that is written in `text`, in source order. */
export function listTomlNodes(text: string): LocatedNode[] {
  const [root] = parseTOML(replaceBom(text), { tomlVersion: '1.1' }).body;
  return listSubtree({ path: [], node: root });
}

export function countSharedSegments(first: TomlPath, second: TomlPath): number {
  const index = first.findIndex((segment, segmentIndex) => segment !== second[segmentIndex]);
  return index === -1 ? first.length : index;
}
