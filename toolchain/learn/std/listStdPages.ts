import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { getStdPath, STD_CRATE_NAMES } from '@/lib/apiDocs/apiPaths';
import { findRedirectPath, MAX_REDIRECT_SIZE_BYTES } from '@/lib/apiDocs/rustdoc/links';

/** Tens of thousands of processor intrinsics, which std links to but has no pages for. */
const OMITTED_DIRECTORY_PATTERN = /^core\/(?:core_arch$|arch\/)/;

interface StdPages {
  paths: Set<string>;
  /** The paths in std, core and alloc for which `getStdPath` gives no page, though std has one. */
  redirects: Map<string, string>;
}

function listPagePaths(htmlDirectory: string, directory: string): string[] {
  if (OMITTED_DIRECTORY_PATTERN.test(directory)) return [];
  return readdirSync(join(htmlDirectory, directory), { withFileTypes: true }).flatMap((entry) => {
    const path = `${directory}/${entry.name}`;
    if (entry.isDirectory()) return listPagePaths(htmlDirectory, path);
    return entry.name === 'all.html' ? [] : (/(.+)\.html$/.exec(path)?.[1] ?? []);
  });
}

/** Returns `path` itself unless its file is a redirect. */
export function followRedirect(htmlDirectory: string, path: string): string {
  const filePath = join(htmlDirectory, `${path}.html`);
  if (!existsSync(filePath) || statSync(filePath).size > MAX_REDIRECT_SIZE_BYTES) return path;
  return findRedirectPath(readFileSync(filePath, 'utf8'), path) ?? path;
}

export function listStdPages(htmlDirectory: string): StdPages {
  const entries = STD_CRATE_NAMES.flatMap((name) => listPagePaths(htmlDirectory, name))
    .sort()
    .map((path) => [path, followRedirect(htmlDirectory, path)] as const)
    .map(([path, target]) => [path, followRedirect(htmlDirectory, getStdPath(target))] as const);
  const paths = new Set(entries.flatMap(([path, target]) => (path === target ? path : [])));
  const redirects = entries.filter(
    ([path, target]) => !paths.has(getStdPath(path)) && paths.has(target),
  );
  return { paths, redirects: new Map(redirects) };
}
