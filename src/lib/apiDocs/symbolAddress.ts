import type { DocAddress } from '@/lib/learn/DocAddress';

import { parseHref } from './rustdoc/links';

/** The module and the declaration in the hover of a primitive type's method or constant. */
const PRIMITIVE_MEMBER_PATTERN =
  /^(?:core|alloc|std)::(array|bool|char|f\d+|num|ptr|slice|str)\b.*?\b(fn|const) (\w+)[(<:]/s;

/** rust-analyzer's response to `experimental/externalDocs`. */
export interface SymbolUrls {
  web?: string | null;
  /** Where `cargo doc` would put the page. A crate can host its `web` pages anywhere. */
  local?: string | null;
}

/** Returns null for a symbol with no page, like a variable, and for a member of a primitive type. */
export function findSymbolAddress(urls: SymbolUrls | null): DocAddress | null {
  const href = /.*\/target\/doc\/(.+)/.exec(urls?.local ?? '')?.[1] ?? urls?.web;
  const target = href ? parseHref(href, '') : null;
  if (target === null) return null;
  // The server writes `const.` in the path of a constant's page, where rustdoc writes `constant.`.
  const path = target.path.replace('/const.', '/constant.');
  return { source: 'api', path, position: target.fragment };
}

/** All integer types have their members in one module, so `receiverType` distinguishes them. */
export function findPrimitiveMemberAddress(
  hoverCode: string,
  receiverType: string,
): DocAddress | null {
  const [, moduleName = '', keyword, name] = PRIMITIVE_MEMBER_PATTERN.exec(hoverCode) ?? [];
  if (name === undefined) return null;
  const integerType = /\b[iu](?:\d+|size)\b/.exec(receiverType)?.[0] ?? 'i32';
  const typeName = { num: integerType, ptr: 'pointer' }[moduleName] ?? moduleName;
  const position = `#${keyword === 'fn' ? 'method' : 'associatedconstant'}.${name}`;
  return { source: 'api', path: `std/primitive.${typeName}`, position };
}
