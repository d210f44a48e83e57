import { difference, isEqual, maxBy } from 'es-toolkit';
import { stringify } from 'smol-toml';
import type { AST } from 'toml-eslint-parser';

import {
  countSharedSegments,
  getKeyNames,
  listTomlNodes,
  type LocatedNode,
  type TomlPath,
} from './tomlNodes';

/** Keys, here and in a path to a new value, must be bare: letters, digits, `_` and `-`. */
type TomlFields = Readonly<Record<string, string>>;
type TomlElement = string | TomlFields;
type TomlValue = boolean | TomlElement | TomlElement[];

type InlineCollection = AST.TOMLInlineTable | AST.TOMLArray;

function formatValue(value: TomlValue): string {
  if (typeof value !== 'object') return stringify({ key: value }).replace('key = ', '').trimEnd();
  if (Array.isArray(value)) return `[${value.map(formatValue).join(', ')}]`;
  return `{ ${formatEntries(value).join(', ')} }`;
}

function formatEntry(keyPath: TomlPath, value: TomlValue): string {
  return `${keyPath.join('.')} = ${formatValue(value)}`;
}

function formatEntries(fields: TomlFields): string[] {
  return Object.entries(fields).map(([key, value]) => formatEntry([key], value));
}

function replaceRange(text: string, from: number, to: number, replacement: string): string {
  return text.slice(0, from) + replacement + text.slice(to);
}

function findNode(nodes: readonly LocatedNode[], path: TomlPath): LocatedNode['node'] | undefined {
  return nodes.find((candidate) => isEqual(candidate.path, path))?.node;
}

/** Inserts after the line that holds `offset`, so a trailing comment stays with its entry. */
function insertLines(text: string, offset: number, lines: readonly string[]): string {
  const lineEnding = text.includes('\r\n') ? '\r\n' : '\n';
  const lineEnd = offset + text.slice(offset).search(/\r?\n|$/);
  return replaceRange(text, lineEnd, lineEnd, lineEnding + lines.join(lineEnding));
}

function listItems(collection: InlineCollection): AST.TOMLNode[] {
  return collection.type === 'TOMLArray' ? collection.elements : collection.body;
}

function appendItem(text: string, collection: InlineCollection, item: string): string {
  const lastItem = listItems(collection).at(-1);
  const [start] = collection.range;
  if (lastItem === undefined) return replaceRange(text, start + 1, start + 1, item);

  const [, end] = lastItem.range;
  const hasOneItemPerLine = /^ *, *(#.*)?\r?\n/.test(text.slice(end));
  return hasOneItemPerLine
    ? insertLines(text, end, [`${' '.repeat(lastItem.loc.start.column)}${item},`])
    : replaceRange(text, end, end, `, ${item}`);
}

/** Adds a section after the last of the tables that are most closely related to `path`. */
function insertSection(text: string, path: TomlPath, lines: readonly string[]): string {
  const tables = listTomlNodes(text).filter(({ node }) => node.type === 'TOMLTable');
  const previousTable = maxBy(tables.reverse(), (table) => countSharedSegments(table.path, path));
  return insertLines(text, previousTable?.node.range[1] ?? text.length, ['', ...lines]);
}

/** Changes or adds the value at `path`. Every other character of `text` is kept. */
export function setTomlValue(text: string, path: readonly string[], value: TomlValue): string {
  const ancestors = listTomlNodes(text).filter(
    (candidate) => countSharedSegments(candidate.path, path) === candidate.path.length,
  );
  // The root is an ancestor of every path.
  const { node, path: nodePath } = ancestors.reduce((nearest, ancestor) =>
    ancestor.path.length > nearest.path.length ? ancestor : nearest,
  );
  const keyPath = path.slice(nodePath.length);

  if (keyPath.length === 0) return replaceRange(text, ...node.range, formatValue(value));
  if (node.type === 'TOMLInlineTable') return appendItem(text, node, formatEntry(keyPath, value));
  if (node.type === 'TOMLValue' || node.type === 'TOMLArray') {
    throw new Error(`A parent of the TOML key is not a table: path=${path.join('.')}`);
  }

  const entries = node.body.filter((child) => child.type === 'TOMLKeyValue');
  // A table that dotted keys have defined cannot get a header.
  const dottedEntry = entries.findLast(({ key }) => getKeyNames(key)[0] === keyPath[0]);
  if (keyPath.length === 1 || dottedEntry !== undefined) {
    const previousNode = dottedEntry ?? entries.at(-1) ?? node;
    return insertLines(text, previousNode.range[1], [formatEntry(keyPath, value)]);
  }
  const header = `[${path.slice(0, -1).join('.')}]`;
  return insertSection(text, path, [header, formatEntry(path.slice(-1), value)]);
}

/** Appends in the notation that the array already has. */
function appendElement(text: string, path: readonly string[], element: TomlElement): string {
  const nodes = listTomlNodes(text);
  const array = findNode(nodes, path);
  if (array?.type === 'TOMLArray') return appendItem(text, array, formatValue(element));
  if (typeof element === 'string' || findNode(nodes, [...path, 0]) === undefined) {
    return setTomlValue(text, path, [element]);
  }
  return insertSection(text, path, [`[[${path.join('.')}]]`, ...formatEntries(element)]);
}

/** Deletes the range, and its lines if they hold nothing else but a trailing comment. */
function deleteRange(text: string, from: number, to: number): string {
  const lineStart = text.lastIndexOf('\n', from) + 1;
  const lineRemainder = /^[ \t]*(#.*)?(\r?\n|$)/.exec(text.slice(to));
  const isWholeLine = lineRemainder !== null && /^[ \t]*$/.test(text.slice(lineStart, from));
  return isWholeLine
    ? replaceRange(text, lineStart, to + lineRemainder[0].length, '')
    : replaceRange(text, from, to, '');
}

function deleteItem(text: string, collection: InlineCollection, item: AST.TOMLNode): string {
  const [from, to] = item.range;
  const nextComma = /^(\s|#.*\r?\n)*, */.exec(text.slice(to));
  if (nextComma !== null) return deleteRange(text, from, to + nextComma[0].length);

  // An array may end with a comma, but an inline table on one line may not.
  const items = listItems(collection);
  const previousItem = items[items.indexOf(item) - 1];
  const isOnSameLine = previousItem?.loc.end.line === item.loc.start.line;
  return deleteRange(text, isOnSameLine ? previousItem.range[1] : from, to);
}

/** Deletes the entry, array element or section at `path`, if there is one. */
export function deleteTomlValue(text: string, path: TomlPath): string {
  const node = findNode(listTomlNodes(text), path);
  if (node === undefined) return text;
  const item = node.parent.type === 'TOMLKeyValue' ? node.parent : node;
  const { parent } = item;
  if (parent.type === 'TOMLArray' || parent.type === 'TOMLInlineTable') {
    return deleteItem(text, parent, item);
  }
  const [from, to] = item.range;
  const editedText = deleteRange(text, from, to);
  if (item.type !== 'TOMLTable') return editedText;
  // The blank line that separated the section from the next is deleted too.
  return editedText.slice(0, from) + editedText.slice(from).replace(/^\r?\n/, '');
}

interface ArrayUpdate {
  /** Identifies each element that the array has, in order. */
  currentKeys: readonly string[];
  keys: readonly string[];
  createElement: (key: string) => TomlElement;
}

/** Adds and deletes single elements, so that the others keep their layout and comments. */
export function updateTomlArray(
  originalText: string,
  path: readonly string[],
  { currentKeys, keys, createElement }: ArrayUpdate,
): string {
  let text = originalText;
  for (const key of difference(keys, currentKeys)) {
    text = appendElement(text, path, createElement(key));
  }
  for (const [index, key] of [...currentKeys.entries()].reverse()) {
    if (!keys.includes(key)) text = deleteTomlValue(text, [...path, index]);
  }
  return text;
}
