import { DOC_TEMPLATE, listTemplateParameters, STRING_LITERAL } from '@/lib/language/docComment';
import {
  type DocCommentLocation,
  formatReferenceTemplate,
  formatStdDocReference,
} from '@/lib/language/stdDocReference';

const OUTER_DOC_LINE = ` *(?:///(?!/).*|${DOC_TEMPLATE})`;
const INNER_DOC_LINE = ' *//!.*';

const DOC_COMMENT_PATTERN = new RegExp(
  [OUTER_DOC_LINE, INNER_DOC_LINE].map((line) => `^${line}(?:\n${line})+`).join('|'),
  'gm',
);

/**
 * Attributes that only the compiler acts on. The server reads `unstable` and `deprecated`, and
 * Inline copies the `allow` of a statement.
 */
const COMPILER_ATTRIBUTE_NAMES = [
  'cold',
  'inline',
  'must_use',
  'rustc_const_stable',
  'rustc_const_unstable',
  'stable',
  'track_caller',
];

const ATTRIBUTE_END = String.raw`(?:[^[\]"]|${STRING_LITERAL})*\]`;
const FUNCTION_START = String.raw`(?:\s*#\[${ATTRIBUTE_END})*\s*(?:(?:pub|const|unsafe) )*fn `;
const COMPILER_ATTRIBUTE = String.raw`#\[(${COMPILER_ATTRIBUTE_NAMES.join('|')})\b${ATTRIBUTE_END}`;

const FUNCTION_ATTRIBUTE_PATTERN = new RegExp(
  `^ *${COMPILER_ATTRIBUTE}$(?=${FUNCTION_START})`,
  'gm',
);

/** These lose only their arguments: several macros require an attribute in their input. */
const OTHER_ATTRIBUTE_PATTERN = new RegExp(`${COMPILER_ATTRIBUTE}(?=[ ,;)}]*$)`, 'gm');

/** Leaves out a line that opens or closes a block comment or a string. */
const LINE_COMMENT_PATTERN = /^ *\/\/(?![/!])[^*"\n]*$/gm;

/** std is formatted, so a top-level item ends at the first closing brace in column 0. */
const TRAIT_PATTERN = /^(pub (?:const |unsafe )*trait [^{;]*\{\n[\s\S]*?^\})/m;

/** The statements of a trait's provided method, which start in column 8 or later. */
const METHOD_BODY_PATTERN = /(?<=^ {4}(?:[^\s/].*)?\{\n)((?: {8}.*\n|\n)+)/m;

function keepLineBreaks(text: string): string {
  return text.replace(/[^\n]/g, '');
}

/** The server reads an item's indentation from its first line, which can be its doc comment. */
function getIndentation(text: string): string {
  return text.slice(0, text.search(/\S/));
}

/** A comment with half of a code block continues in an attribute, and has to stay with it. */
function isSelfContained(comment: string, precedingText: string): boolean {
  const fenceCount = comment.match(/^ *\/\/[/!] *```/gm)?.length ?? 0;
  return fenceCount % 2 === 0 && !precedingText.endsWith(']\n');
}

/** The server completes `vec![]` with square brackets because the macro's examples use them. */
function showsMacroBrackets(comment: string, source: string): boolean {
  const invocations = [...comment.matchAll(/(\w+)! ?[[{]/g)];
  return invocations.some(([, name = '']) => source.includes(`macro_rules! ${name} `));
}

function formatDocLine(comment: string, location: DocCommentLocation): string {
  const parameters = listTemplateParameters(comment);
  if (parameters.length > 0) return formatReferenceTemplate(location, parameters);
  const marker = comment.trimStart().startsWith('//!') ? '//!' : '///';
  return `${marker} ${formatStdDocReference(location)}`;
}

function replaceDocComments(source: string, relativePath: string): string {
  return source.replace(DOC_COMMENT_PATTERN, (comment, index: number) => {
    const precedingText = source.slice(0, index);
    if (!isSelfContained(comment, precedingText) || showsMacroBrackets(comment, source)) {
      return comment;
    }
    const startByte = Buffer.byteLength(precedingText);
    const endByte = startByte + Buffer.byteLength(comment);
    const docLine = formatDocLine(comment, { relativePath, startByte, endByte });
    return keepLineBreaks(comment) + getIndentation(comment) + docLine;
  });
}

function removeAttributesAndComments(source: string): string {
  return source
    .replace(FUNCTION_ATTRIBUTE_PATTERN, keepLineBreaks)
    .replace(OTHER_ATTRIBUTE_PATTERN, (text, name: string) => `#[${name}]${keepLineBreaks(text)}`)
    .replace(LINE_COMMENT_PATTERN, '');
}

/** "Implement default members" copies method bodies into the user's code, so they stay whole. */
function reduceTrait(source: string): string {
  return source
    .split(METHOD_BODY_PATTERN)
    .map((part, index) => (index % 2 === 1 ? part : removeAttributesAndComments(part)))
    .join('');
}

/** Removes the text that the server need not hold in memory. Code keeps its line and column. */
export function reduceSource(source: string, relativePath: string): string {
  return replaceDocComments(source, relativePath)
    .split(TRAIT_PATTERN)
    .map((part, index) => (index % 2 === 1 ? reduceTrait(part) : removeAttributesAndComments(part)))
    .join('');
}
