import type { Text } from '@codemirror/state';

import { INITIAL_LINE_STATE } from '@/lib/editor/syntax/Language';
import { rustLanguage } from '@/lib/editor/syntax/rust';
import { maskLiterals } from '@/lib/editor/syntax/tokenizeLine';

import type { SymbolKind } from './symbolKind';
import type { OutlineEntry } from './symbols';

const KINDS_BY_KEYWORD: Record<string, SymbolKind> = {
  fn: 'function',
  'macro_rules!': 'function',
  struct: 'type',
  enum: 'type',
  union: 'type',
  type: 'type',
  trait: 'trait',
  const: 'constant',
  static: 'constant',
  mod: 'module',
};

const QUALIFIERS = String.raw`(?:(?:pub(?:\([^)]*\))?|const|async|unsafe|extern)\s+)*`;
const ITEM_PATTERN = new RegExp(
  String.raw`^\s*${QUALIFIERS}(${Object.keys(KINDS_BY_KEYWORD).join('|')})\s+(?:mut\s+)?([^\s$:;=(){<]+)`,
);
const IMPL_PATTERN = /^(\s*(?:unsafe\s+)?)(impl\b[^{]*)/;

type Declaration = Pick<OutlineEntry, 'name' | 'kind'> & { column: number };

function findDeclaration(code: string): Declaration | null {
  const [, prefix = '', implHeader] = IMPL_PATTERN.exec(code) ?? [];
  if (implHeader !== undefined) {
    return { name: implHeader.trimEnd(), kind: 'implementation', column: prefix.length };
  }
  const [header = '', keyword = '', name = ''] = ITEM_PATTERN.exec(code) ?? [];
  const kind = KINDS_BY_KEYWORD[keyword];
  return kind === undefined ? null : { name, kind, column: header.length - name.length };
}

/** Lists the items that begin a line, with no language server. Fields and variants are left out. */
export function scanOutline(path: string, content: Text): OutlineEntry[] {
  const entries: OutlineEntry[] = [];
  /** The brace depth of each listed item that can still contain the next one. */
  let parentBraceDepths: number[] = [];
  let braceDepth = 0;
  let lineState = INITIAL_LINE_STATE;

  for (const [line, text] of content.toJSON().entries()) {
    const { literals, endState } = rustLanguage.scanLiterals(text, lineState);
    const code = maskLiterals(text, literals);
    const declaration = findDeclaration(code);
    if (declaration !== null) {
      const { name, kind, column } = declaration;
      const ancestorDepths = parentBraceDepths.filter((depth) => depth < braceDepth);
      entries.push({ name, kind, depth: ancestorDepths.length, location: { path, line, column } });
      parentBraceDepths = [...ancestorDepths, braceDepth];
    }
    braceDepth += code.split('{').length - code.split('}').length;
    lineState = endState;
  }
  return entries;
}
