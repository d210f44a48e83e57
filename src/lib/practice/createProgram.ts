import { INITIAL_LINE_STATE } from '@/lib/editor/syntax/Language';
import { rustLanguage } from '@/lib/editor/syntax/rust';
import { maskRustLines } from '@/lib/ownership/SourceCode';

/** These patterns apply to the result of `maskNestedCode`. */
const MAIN_PATTERN = /\bfn\s+main\s*[(<]/;
const CRATE_HEADER_PATTERN = /^(?:\s*(?:#!\[\s*\]|(?:#\[\s*\]\s*)*extern\s+crate\b[^;]*;))*/;

/** rustdoc and mdBook add it too, since a fragment declares more than it uses. */
const ALLOW_UNUSED = '#![allow(unused)]';

/** Returns `code` with spaces in place of comments, literals and all that is inside brackets. */
function maskNestedCode(code: string): string {
  let depth = 0;
  return maskRustLines(code.split('\n')).replace(/\S/g, (character) => {
    if (')]}'.includes(character)) depth--;
    const isNested = depth > 0;
    if ('([{'.includes(character)) depth++;
    return isNested ? ' ' : character;
  });
}

/** Leaves out a line that continues a string, whose value would change. */
function indentCode(code: string): string {
  let state = INITIAL_LINE_STATE;
  const lines = code.split('\n').map((line) => {
    const isIndented = state === INITIAL_LINE_STATE && line !== '';
    state = rustLanguage.scanLiterals(line, state).endState;
    return isIndented ? `    ${line}` : line;
  });
  return lines.join('\n');
}

export function hasMainFunction(code: string): boolean {
  return MAIN_PATTERN.test(maskNestedCode(code));
}

export function hasLetStatement(code: string): boolean {
  return /\blet\b/.test(maskNestedCode(code));
}

/** Returns a program with the statements of `code` as its `main`, by rustdoc's rules. */
export function wrapInMain(code: string): string {
  const headerLength = CRATE_HEADER_PATTERN.exec(maskNestedCode(code))?.[0].length ?? 0;
  const header = `${ALLOW_UNUSED}\n${code.slice(0, headerLength)}`.trim();
  const body = code.slice(headerLength).trim();
  // An example that uses `?` names its error type in a last line such as `Ok::<(), Error>(())`.
  const returnType = body.endsWith('(())') ? ' -> Result<(), impl core::fmt::Debug>' : '';
  return `${header}\n\nfn main()${returnType} {\n${indentCode(body)}\n}\n`;
}

/** Returns a program with the items of `code` at its root, where `crate::` and `super::` find them. */
export function appendMain(code: string): string {
  return `${ALLOW_UNUSED}\n${code.trimEnd()}\n\nfn main() {}\n`;
}
