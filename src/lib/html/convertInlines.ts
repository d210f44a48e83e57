import { type ChildNode, type Element, isTag, isText } from 'domhandler';

import { getInlineText, type InlineToken } from '@/lib/markdown/tokens';

import { collapseWhitespace } from './elements';

/** Returns the `href` of a link's token, or null to show the link as plain text. */
export type HrefResolver = (href: string) => string | null;

const SPAN_TYPES_BY_TAG = new Map<string, 'strong' | 'em' | 'del'>([
  ['strong', 'strong'],
  ['b', 'strong'],
  ['em', 'em'],
  ['i', 'em'],
  ['del', 'del'],
  ['s', 'del'],
]);

const INVISIBLE_TAGS = new Set(['button', 'script', 'style', 'svg', 'template']);

/** A span inside a native text view cannot be drawn as a superscript or subscript. */
const SCRIPT_NOTATIONS = {
  sup: { digits: '⁰¹²³⁴⁵⁶⁷⁸⁹', prefix: '^(' },
  sub: { digits: '₀₁₂₃₄₅₆₇₈₉', prefix: ' (' },
};

function createLiteral(text: string): InlineToken {
  return { type: 'literal', text };
}

function convertScript(tagName: 'sup' | 'sub', tokens: InlineToken[]): InlineToken[] {
  const { digits, prefix } = SCRIPT_NOTATIONS[tagName];
  const text = getInlineText(tokens);
  const [firstToken] = tokens;
  // A footnote's number, which must stay large enough to tap.
  if (firstToken?.type === 'link') return [{ ...firstToken, tokens: [createLiteral(`[${text}]`)] }];
  if (/^\d+$/.test(text)) {
    return [createLiteral(text.replace(/\d/g, (digit) => digits.charAt(Number(digit))))];
  }
  // A grammar's repetition mark and an ordinal's suffix read the same on the baseline.
  if (/^([?*+]+|st|nd|rd|th)$/.test(text)) return tokens;
  return [createLiteral(prefix), ...tokens, createLiteral(')')];
}

/** Keeps the links in code such as `<code><a>Vec</a>&lt;T&gt;</code>`. */
function convertToCode(token: InlineToken): InlineToken {
  if (token.type === 'literal') return { type: 'codespan', text: token.text };
  return 'tokens' in token ? { ...token, tokens: token.tokens.map(convertToCode) } : token;
}

function convertElement(
  { name, attribs, children }: Element,
  resolveHref: HrefResolver,
): InlineToken[] {
  if (INVISIBLE_TAGS.has(name)) return [];
  if (name === 'br') return [{ type: 'br' }];
  if (name === 'img') {
    return [
      { type: 'image', href: attribs.src ?? '', text: collapseWhitespace(attribs.alt ?? '') },
    ];
  }
  const tokens = convertNodes(children, resolveHref);
  if (tokens.length === 0) return [];
  if (name === 'code' || name === 'kbd') return tokens.map(convertToCode);
  if (name === 'sup' || name === 'sub') return convertScript(name, tokens);
  const href = name === 'a' && attribs.href !== undefined ? resolveHref(attribs.href) : null;
  if (href !== null) return [{ type: 'link', href, tokens }];
  const type = SPAN_TYPES_BY_TAG.get(name);
  return type === undefined ? tokens : [{ type, tokens }];
}

function convertNodes(nodes: readonly ChildNode[], resolveHref: HrefResolver): InlineToken[] {
  const mergedTokens: InlineToken[] = [];
  const tokens = nodes.flatMap((node) => {
    if (isText(node)) return createLiteral(collapseWhitespace(node.data));
    return isTag(node) ? convertElement(node, resolveHref) : [];
  });
  for (const token of tokens) {
    const lastToken = mergedTokens.at(-1);
    if (token.type === 'literal' && lastToken?.type === 'literal') {
      lastToken.text = collapseWhitespace(lastToken.text + token.text);
    } else {
      mergedTokens.push(token);
    }
  }
  return mergedTokens;
}

function isLineBoundary(token: InlineToken | undefined): boolean {
  return token === undefined || token.type === 'br';
}

/** Returns the spans of one paragraph or cell, with no space at the start or end of a line. */
export function convertInlines(
  nodes: readonly ChildNode[],
  resolveHref: HrefResolver,
): InlineToken[] {
  return convertNodes(nodes, resolveHref).flatMap((token, index, tokens) => {
    if (token.type !== 'literal') return token;
    let { text } = token;
    if (isLineBoundary(tokens[index - 1])) text = text.replace(/^ /, '');
    if (isLineBoundary(tokens[index + 1])) text = text.replace(/ $/, '');
    return text === '' ? [] : createLiteral(text);
  });
}
