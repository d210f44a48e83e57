import type { OffsetRange } from '@/lib/documents/positions';
import type { Replacement } from '@/lib/documents/Replacement';

import { findDeclarations, includeLineEnd, maskSource } from './declarations';

/** Capture group 1 is the text before the first name. */
const USE_PATTERN = /((?:pub(?:\([^)]*\))?\s+)?\buse\s+)[^;]*;/g;
const QUALIFIER_PATTERN = /(?:[\w$#]+::)*$/;
const FIRST_SEGMENT_PATTERN = /^[\w$#]+/;
/** What follows a module's name in a `use` that binds this name. */
const SELF_IMPORT_PATTERN = /^(\s*[;,}]|::\{\s*self\s*[,}])/;
const SUPER_TOKEN_PATTERN = /\bmod\s+[\w#]+\s*\{|[{}]|\b(?:super::)+/g;

/** Longer than any path, and short enough that a search from each of its offsets is cheap. */
const MAX_QUALIFIER_LENGTH = 200;

/** The names after `crate::`, before and after a module moves. */
export interface PathChange {
  oldSegments: string[];
  newSegments: string[];
}

/** The module's name in a path. */
interface Reference extends OffsetRange {
  qualifierOffset: number;
  statement: (OffsetRange & { keywords: string }) | undefined;
  isSelfImport: boolean;
}

function parseReferences(code: string, offsets: number[], name: string): Reference[] {
  const statements = [...code.matchAll(USE_PATTERN)].map((match) => ({
    from: match.index,
    to: match.index + match[0].length,
    keywords: match[1] ?? '',
  }));
  // The server also lists `self`, `super` and aliases that mean the module.
  const isName = (offset: number): boolean =>
    FIRST_SEGMENT_PATTERN.exec(code.slice(offset))?.[0] === name;
  return offsets.filter(isName).map((from) => {
    const to = from + name.length;
    const precedingCode = code.slice(Math.max(0, from - MAX_QUALIFIER_LENGTH), from);
    const statement = statements.find((range) => range.from < from && from < range.to);
    return {
      from,
      to,
      qualifierOffset: from - (QUALIFIER_PATTERN.exec(precedingCode)?.[0].length ?? 0),
      statement,
      isSelfImport: statement !== undefined && SELF_IMPORT_PATTERN.test(code.slice(to)),
    };
  });
}

/** Returns the end of the member of a `use` group that includes `offset`. */
function findMemberEnd(code: string, offset: number): number {
  let depth = 0;
  for (const match of code.slice(offset).matchAll(/[{},;]/g)) {
    if (match[0] === '{') depth++;
    else if (depth === 0) return offset + match.index;
    else if (match[0] === '}') depth--;
  }
  return code.length;
}

function isInGroup({ statement, qualifierOffset }: Reference, code: string): boolean {
  return statement !== undefined && code.slice(statement.from, qualifierOffset).includes('{');
}

function removeImport(reference: Reference, statement: OffsetRange, code: string): Replacement {
  if (!isInGroup(reference, code)) {
    return { from: statement.from, to: includeLineEnd(code, statement.to), insert: '' };
  }
  const memberEnd = findMemberEnd(code, reference.to);
  const separatorLength = /^, ?/.exec(code.slice(memberEnd))?.[0].length ?? 0;
  return { from: reference.qualifierOffset, to: memberEnd + separatorLength, insert: '' };
}

/** A path that starts with another name than a module's or a keyword comes from another crate. */
function getAbsolutePath(reference: Reference, code: string, change: PathChange): string {
  const { statement, qualifierOffset } = reference;
  const pathOffset = statement ? statement.from + statement.keywords.length : qualifierOffset;
  const firstSegment = FIRST_SEGMENT_PATTERN.exec(code.slice(pathOffset))?.[0] ?? 'crate';
  const isRelative = ['self', 'super', ...change.oldSegments].includes(firstSegment);
  return [isRelative ? 'crate' : firstSegment, ...change.newSegments].join('::');
}

/**
 * A member of a group gets a separate `use`, because the group's prefix no longer applies to it.
 */
function replaceQualifier(reference: Reference, code: string, path: string): Replacement[] {
  const { statement, qualifierOffset, to } = reference;
  if (statement === undefined || !isInGroup(reference, code)) {
    return [{ from: qualifierOffset, to, insert: path }];
  }
  const indent = /^ */.exec(code.slice(code.lastIndexOf('\n', statement.from) + 1))?.[0] ?? '';
  const suffix = code.slice(to, findMemberEnd(code, to)).trimEnd();
  const insert = `\n${indent}${statement.keywords}${path}${suffix};`;
  return [
    removeImport(reference, statement, code),
    { from: statement.to, to: statement.to, insert },
  ];
}

/** Rewrites the paths in `source` that have the module's name at `offsets`. */
export function rewriteReferences(
  source: string,
  offsets: number[],
  { isNewOwner, ...change }: PathChange & { isNewOwner: boolean },
): Replacement[] {
  const { oldSegments, newSegments } = change;
  const [oldName = '', newName = ''] = [oldSegments.at(-1), newSegments.at(-1)];
  const parentSegments = oldSegments.slice(0, -1);
  const hasSameParent = parentSegments.every((segment, index) => segment === newSegments[index]);
  const code = maskSource(source);
  const references = parseReferences(code, offsets, oldName);
  const isImported =
    references.some(({ isSelfImport }) => isSelfImport) &&
    !findDeclarations(source).some(({ name }) => name === oldName);

  return references.flatMap((reference) => {
    const { from, to, qualifierOffset, statement, isSelfImport } = reference;
    const isTopLevel = statement && (statement.from === 0 || code[statement.from - 1] === '\n');
    // The new `mod` line binds the name there.
    if (isNewOwner && isSelfImport && isTopLevel && !code.startsWith('::', to)) {
      return removeImport(reference, statement, code);
    }
    if (isImported && qualifierOffset === from && !isSelfImport && !isInGroup(reference, code)) {
      return { from, to, insert: newName };
    }
    return hasSameParent
      ? { from, to, insert: newSegments.slice(parentSegments.length).join('::') }
      : replaceQualifier(reference, code, getAbsolutePath(reference, code, change));
  });
}

/**
 * Rewrites each `super::` that refers outside a moved module's file, so that it keeps its target.
 */
export function rewriteSuperPaths(source: string, oldSegments: string[]): Replacement[] {
  const replacements: Replacement[] = [];
  const openBraces: string[] = [];
  for (const { 0: token, index } of maskSource(source).matchAll(SUPER_TOKEN_PATTERN)) {
    if (token.endsWith('{')) openBraces.push(token);
    if (token === '}') openBraces.pop();
    if (!token.startsWith('super')) continue;

    const inlineModuleCount = openBraces.filter((brace) => brace !== '{').length;
    const levelCount = token.length / 'super::'.length - inlineModuleCount;
    if (levelCount <= 0) continue;
    const insert = ['crate', ...oldSegments.slice(0, -levelCount), ''].join('::');
    replacements.push({ from: index, to: index + token.length, insert });
  }
  return replacements;
}
