import { type ChildNode, type Element, isTag, isText } from 'domhandler';

import type { Signature } from '../ApiPage';
import { type LinkContext, resolveHref } from './links';

export function convertSignature(element: Element, context: LinkContext): Signature {
  const signature: Signature = { code: '', links: [] };

  function appendNode(node: ChildNode): void {
    if (isText(node)) signature.code += node.data.replaceAll('\u00a0', ' ');
    if (!isTag(node)) return;
    // A `div` holds an attribute or a `where` clause, which has lines of its own.
    if (node.name === 'div' && /\S *$/.test(signature.code)) signature.code += '\n';
    const from = signature.code.length;
    node.children.forEach(appendNode);
    if (node.name === 'div') signature.code += '\n';

    const { href = '#' } = node.attribs;
    const address = href.startsWith('#') ? null : resolveHref(href, context);
    if (address !== null) signature.links.push([from, signature.code.length, address]);
  }

  element.children.forEach(appendNode);
  const code = signature.code.trimEnd();
  return { code, links: signature.links.filter(([, to]) => to <= code.length) };
}

/** A trait's declaration repeats all of its members, which the page lists anyway. */
export function removeBody({ code, links }: Signature): Signature {
  const header = code.replace(/\s*\{\n.*/s, '');
  return { code: header, links: links.filter(([, to]) => to <= header.length) };
}

export function joinLines(code: string): string {
  return code
    .replace(/\s+/g, ' ')
    .replaceAll('( ', '(')
    .replace(/, ?(?=\)|$)/g, '');
}

/** Returns what follows `name` in its declaration, on one line and without a `where` clause. */
export function getDeclarationSuffix(code: string, name: string): string {
  const declaration = joinLines(code.replace(/^#\[.*\n/gm, '').replace(/\s+where\s.*/s, ''));
  const nameOffset = /^(?:.*?\bfn |(?:\S+ )?(?:const|type) )?(?:r#)?/.exec(declaration)?.[0].length;
  return declaration.slice((nameOffset ?? 0) + name.length);
}

interface ImplHeaderParts {
  traitName: string;
  traitAddress?: string;
  /** Undefined when the type is a parameter. */
  typeAddress?: string;
}

/** Reads `impl<T: Bound> Trait<Argument> for Type<T> where ...`. */
export function splitImplHeader({ code, links }: Signature): ImplHeaderParts {
  let outerCode = code.replace(/\swhere\s.*/s, '').replaceAll('->', '  ');
  while (/<[^<>]*>/.test(outerCode)) {
    outerCode = outerCode.replace(/<[^<>]*>/g, (generics) => ' '.repeat(generics.length));
  }
  const match = /(\w+) +for /.exec(outerCode);
  const typeOffset = match === null ? 0 : match.index + match[0].length;
  return {
    traitName: match?.[1] ?? '',
    traitAddress: links.find(([from]) => from === match?.index)?.[2],
    typeAddress: links.find(([from]) => from >= typeOffset && from < outerCode.length)?.[2],
  };
}
