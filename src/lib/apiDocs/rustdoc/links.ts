import { attempt } from 'es-toolkit';

import { getParentDirectory, resolvePath } from '@/lib/paths';

import type { SourceLink } from '../ApiPage';
import { normalizeAnchor } from '../apiPaths';
import type { NoRunPredicate } from './noRunExamples';

/** What precedes a crate's directory on the two sites that host rustdoc's output. */
const SITE_ROOT_PATTERN =
  /^https?:\/\/(?:doc\.rust-lang\.org(?:\/(?:stable|beta|nightly|[\d.]+))?|docs\.rs\/[^/]+\/[^/]+)\//;

const SCHEME_PATTERN = /^(?:[a-z][\w+.-]*:|\/)/i;

/** A redirect takes about 500 bytes, and a page with content more than this. */
export const MAX_REDIRECT_SIZE_BYTES = 2_048;

export interface LinkContext {
  /** Such as `std/vec/struct.Vec`. */
  pagePath: string;
  /** Returns the formatted `DocAddress` or the URL of a page, or null when it has neither. */
  resolvePath: (path: string) => string | null;
}

export interface PageContext extends LinkContext {
  isNoRun: NoRunPredicate;
}

interface LinkTarget {
  /** Relative to the directory of all crates, and without `.html`. */
  path: string;
  /** Empty, or `#` and an anchor. */
  fragment: string;
}

/** Returns null for an address outside rustdoc's output. */
export function parseHref(href: string, pagePath: string): LinkTarget | null {
  const isOnSite = SITE_ROOT_PATTERN.test(href);
  if (!isOnSite && SCHEME_PATTERN.test(href)) return null;
  const [, file = '', anchor = ''] =
    /^([^?#]*)[^#]*#?(.*)/s.exec(href.replace(SITE_ROOT_PATTERN, '')) ?? [];
  const fragment = anchor === '' ? '' : `#${readAnchor(anchor)}`;
  if (file === '' && !isOnSite) return { path: pagePath, fragment };
  const path = isOnSite ? file : resolvePath(getParentDirectory(pagePath), file);
  return {
    path: path.endsWith('.html') ? path.slice(0, -'.html'.length) : resolvePath(path, 'index'),
    fragment,
  };
}

/** Gives an element's id and a link's fragment one spelling. */
export function readAnchor(id: string): string {
  return normalizeAnchor(attempt(() => decodeURIComponent(id))[1] ?? id);
}

/** Returns null for a link that leads nowhere, or whose scheme could start another app. */
export function resolveHref(href: string, { pagePath, resolvePath }: LinkContext): string | null {
  const target = parseHref(href, pagePath);
  const address = target && resolvePath(target.path);
  if (target !== null && address !== null) return address + target.fragment;
  return /^https?:\/\//i.test(href) ? href : null;
}

/** Reads a link such as `../src/alloc/vec/mod.rs.html#438-441`. */
export function parseSourceHref(href: string, pagePath: string): SourceLink | undefined {
  const target = parseHref(href, pagePath);
  const [, crateName, path] = /^src\/([^/]+)\/(.+)/.exec(target?.path ?? '') ?? [];
  if (target === null || crateName === undefined || path === undefined) return undefined;
  return { crateName, path, lineNumber: Number(/^#(\d+)/.exec(target.fragment)?.[1]) || 1 };
}

/** At the private path of a re-exported item, rustdoc writes a page that names the public one. */
export function findRedirectPath(html: string, pagePath: string): string | undefined {
  const head = html.slice(0, html.indexOf('</head>'));
  const href = /http-equiv="refresh" content="0; ?URL='?([^"']+)/.exec(head)?.[1];
  return href === undefined ? undefined : parseHref(href, pagePath)?.path;
}
