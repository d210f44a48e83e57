import { sumBy, takeRightWhile } from 'es-toolkit';

import type { OffsetRange } from '@/lib/documents/positions';
import type { Replacement } from '@/lib/documents/Replacement';
import { INITIAL_LINE_STATE } from '@/lib/editor/syntax/Language';
import { rustLanguage } from '@/lib/editor/syntax/rust';
import { maskLiterals } from '@/lib/editor/syntax/tokenizeLine';

/** A brace, or a module's attributes, visibility, keyword, name and the `;` or `{` after it. */
const TOKEN_PATTERN =
  /((?:#\[[^\]]*\]\s*)*)(pub(?:\s*\([^)]*\))?\s+)?(\bmod\s+)((?:r#)?\w+)\s*([;{])|[{}]/g;

const LINE_END_PATTERN = /^[ \t]*(\/\/.*)?(\n|$)/;
const INNER_ATTRIBUTES_PATTERN = /^(\s*#!\[[^\]]*\]+)*/;
const INNER_DOC_PATTERN = /\/\/!.*|\/\*![^]*?\*\//g;

/** Its range includes the attributes, the doc comment and the line break. */
export interface ModuleDeclaration extends OffsetRange {
  /** As it is written, such as `r#type`. */
  name: string;
  nameOffset: number;
  /** The attributes and the doc comment. */
  prefix: string;
  /** With its trailing space, or empty. */
  visibility: string;
  isTopLevel: boolean;
  /** False for an inline module, and for one with a `#[path]`. */
  hasOwnFile: boolean;
}

/** Replaces comments and strings with spaces, which keeps every offset. */
export function maskSource(source: string): string {
  let state = INITIAL_LINE_STATE;
  const lines = source.split('\n').map((line) => {
    const { literals, endState } = rustLanguage.scanLiterals(line, state);
    state = endState;
    return maskLiterals(line, literals);
  });
  return lines.join('\n');
}

/** Moves the line start `offset` up over each line that satisfies `isIncluded`. */
function includeLinesAbove(
  source: string,
  offset: number,
  isIncluded: (line: string) => boolean,
): number {
  const lines = source.slice(0, offset).split('\n');
  if (lines.pop() !== '') return offset;
  return offset - sumBy(takeRightWhile(lines, isIncluded), (line) => line.length + 1);
}

export function includeLineEnd(source: string, offset: number): number {
  return offset + (LINE_END_PATTERN.exec(source.slice(offset))?.[0].length ?? 0);
}

/** Finds the top-level modules, and each `mod name;` inside braces, as in `cfg_if!`. */
export function findDeclarations(source: string): ModuleDeclaration[] {
  const declarations: ModuleDeclaration[] = [];
  let depth = 0;
  for (const match of maskSource(source).matchAll(TOKEN_PATTERN)) {
    const [token, attributes = '', visibility = '', keyword = '', name, terminator] = match;
    if (name !== undefined && (depth === 0 || terminator === ';')) {
      const from = includeLinesAbove(source, match.index, (line) => line.startsWith('///'));
      const prefixEnd = match.index + attributes.length;
      declarations.push({
        from,
        to: includeLineEnd(source, match.index + token.length),
        name,
        nameOffset: prefixEnd + visibility.length + keyword.length,
        prefix: source.slice(from, prefixEnd),
        visibility,
        isTopLevel: depth === 0,
        hasOwnFile: terminator === ';' && !/\bpath\s*=/.test(attributes),
      });
    }
    if (token.endsWith('{')) depth++;
    if (token === '}') depth--;
  }
  return declarations;
}

/** Skips a test module, which is often separate from the others, at the end of the file. */
export function findLastDeclaration(source: string): ModuleDeclaration | undefined {
  return findDeclarations(source).findLast(
    ({ isTopLevel, hasOwnFile, prefix }) =>
      isTopLevel && hasOwnFile && !prefix.includes('cfg(test)'),
  );
}

function isInComment(source: string, offset: number): boolean {
  return maskSource(`${source.slice(0, offset)};`).endsWith(' ');
}

/** Returns the start of the first item with its comments, after inner attributes and `//!`. */
function findFirstItemOffset(source: string): number {
  const code = maskSource(source);
  const attributesEnd = INNER_ATTRIBUTES_PATTERN.exec(code)?.[0].length ?? 0;
  const itemOffset = attributesEnd + code.slice(attributesEnd).search(/\S|$/);
  const docEnds = [...source.slice(0, itemOffset).matchAll(INNER_DOC_PATTERN)].map(
    (match) => match.index + match[0].length,
  );
  const headerEnd = Math.max(attributesEnd, ...docEnds);
  const commentOffset = includeLinesAbove(source, itemOffset, (line) => line.trim() !== '');
  const bodyOffset = headerEnd > 0 ? includeLineEnd(source, headerEnd) : 0;
  return isInComment(source, commentOffset) ? bodyOffset : Math.max(commentOffset, bodyOffset);
}

/** Puts `statement` on a line after the other declarations, or else before the first item. */
export function insertDeclaration(source: string, statement: string): Replacement {
  const lastDeclaration = findLastDeclaration(source);
  const offset = lastDeclaration?.to ?? findFirstItemOffset(source);
  const lineBreak = offset === 0 || source[offset - 1] === '\n' ? '' : '\n';
  const blankLine = lastDeclaration === undefined && offset < source.length ? '\n' : '';
  return { from: offset, to: offset, insert: `${lineBreak}${statement}\n${blankLine}` };
}
