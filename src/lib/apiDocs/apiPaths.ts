import { type DocAddress, formatDocAddress } from '@/lib/learn/DocAddress';

import type { Signature } from './ApiPage';

/** The crates whose items std re-exports. Their pages are those of std. */
export const STD_CRATE_NAMES = ['std', 'core', 'alloc'];

/** In the directory of Learn's `std` section. It pairs private paths with public ones. */
export const STD_REDIRECTS_FILE_NAME = 'redirects.json';

export const STD_ADDRESS: DocAddress = { source: 'api', path: 'std/index', position: '' };

/** The page that lists the open project's crates. */
export const CRATE_LIST_ADDRESS: DocAddress = { source: 'api', path: '', position: '' };

const MEMBER_KINDS_BY_PREFIX = new Map([
  ['method', 'method'],
  ['associatedconstant', 'constant'],
  ['associatedtype', 'associated type'],
  ['structfield', 'field'],
  ['variant', 'variant'],
]);

export function formatApiAddress(path: string, position = ''): string {
  return formatDocAddress({ source: 'api', path, position });
}

export function getModulePath(moduleNames: readonly string[]): string {
  return [...moduleNames, 'index'].join('/');
}

export function getCrateName(path: string): string {
  return path.replace(/\/.*/s, '');
}

/** Most items of core and alloc have the same path in std. */
export function getStdPath(path: string): string {
  return path.replace(/^(?:core|alloc)\//, 'std/');
}

/** Splits `std/vec/struct.Vec` into `std` and `vec`, `struct`, and `Vec`. */
export function splitApiPath(path: string): {
  moduleNames: string[];
  prefix: string;
  name: string;
} {
  const moduleNames = path.replace(/\/index$/, '').split('/');
  const [name = '', prefix = 'mod'] = (moduleNames.pop() ?? '').split('.').reverse();
  return { moduleNames, prefix, name };
}

/** rustdoc marks a required method with `tymethod`, and links often use `method` instead. */
export function normalizeAnchor(anchor: string): string {
  return anchor.replace(/^tymethod\./, 'method.');
}

/** Reads an anchor such as `method.len`. rustdoc appends a number to one that it has used before. */
export function parseMemberAnchor(anchor: string): { kind: string; name: string } | null {
  const [, prefix = '', name = ''] = /^(\w+)\.([^.?-]+)/.exec(normalizeAnchor(anchor)) ?? [];
  const kind = MEMBER_KINDS_BY_PREFIX.get(prefix);
  return kind === undefined ? null : { kind, name };
}

/** `Vec`, or `Vec::push` when `position` names that member. */
export function getApiTitle(path: string, position: string): string {
  if (path === CRATE_LIST_ADDRESS.path) return 'Crates';
  const member = parseMemberAnchor(position.slice(1));
  const { prefix, name } = splitApiPath(path);
  if (prefix === 'macro') return `${name}!`;
  return member === null ? name : `${name}::${member.name}`;
}

/** Returns the linked path of the module that holds the page's item, or with `includesItem` its own. */
export function createBreadcrumbs(path: string, includesItem: boolean): Signature {
  const { moduleNames, name: itemName } = splitApiPath(path);
  const names = includesItem ? [...moduleNames, itemName] : moduleNames;
  return {
    code: names.join('::'),
    links: names.map((name, index) => {
      const leadingNames = names.slice(0, index + 1);
      const to = leadingNames.join('::').length;
      const linkPath = index < moduleNames.length ? getModulePath(leadingNames) : path;
      return [to - name.length, to, formatApiAddress(linkPath)];
    }),
  };
}
