import { sumBy } from 'es-toolkit';

/** A hover starts with code blocks for the item's module and its declaration. */
const LEADING_CODE_BLOCK_PATTERN = /\s*```\w*\n(.*?)\n```/gsy;

/** A variable, parameter, field, constant or static: its modifiers, then `name: Type`. */
const BINDING_PATTERN =
  /^(?:(?:pub(?:\([^)]*\))?|let|mut|ref|const|static) )*((?:r#)?[\p{L}\p{N}_]+: .*)/u;

const PRIVATE_FIELD_PATTERN = /^ {4}(?:pub\([^)]*\) )?(?:r#)?\w+: .*\n/gm;

/** The server hides these default type arguments in the hover of a name, but not of a range. */
const DEFAULT_ARGUMENT_PATTERN = /, (Global|RandomState)(?=[,>])/g;

export function splitHover(hover: string): { codeBlocks: string[]; markdown: string } {
  const matches = [...hover.matchAll(LEADING_CODE_BLOCK_PATTERN)];
  const headerLength = sumBy(matches, ([block]) => block.length);
  return {
    codeBlocks: matches.map(([, code = '']) => code),
    markdown: hover.slice(headerLength).replace(/^\s*(---\n\s*)?/, ''),
  };
}

/** Reads the hover of a range. That of a coerced expression has a labelled line for each type. */
export function parseExpressionHover(hover: string): string | null {
  const [code = null] = splitHover(hover).codeBlocks;
  const typeText = hover.includes('```text')
    ? (/^Type: +(.+)/.exec(code ?? '')?.[1] ?? null)
    : code;
  return typeText?.replace(DEFAULT_ARGUMENT_PATTERN, '') ?? null;
}

/** Returns `name: Type`, and a constant's value, when the hover describes a value that has a name. */
export function parseBindingHover(hover: string): string | null {
  return BINDING_PATTERN.exec(splitHover(hover).codeBlocks.at(-1) ?? '')?.[1] ?? null;
}

/** Removes the fields that other crates cannot use, and the body if none is left. */
export function hidePrivateFields(declaration: string): string {
  const [, header, fields = ''] =
    /^(pub (?:struct|union) [^{]*\{\n)(.*)\}$/s.exec(declaration) ?? [];
  const publicFields = fields.replace(PRIVATE_FIELD_PATTERN, '');
  if (header === undefined || publicFields === fields) return declaration;
  if (!publicFields.includes('pub ')) return header.replace(/,?\s*\{\n$/, '');
  return `${header}${publicFields}    /* private fields */\n}`;
}
