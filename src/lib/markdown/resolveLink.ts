import { attempt } from 'es-toolkit';

import { getParentDirectory, isSameOrInside, normalizePath } from '@/lib/paths';

export interface FileLink {
  type: 'file';
  path: string;
  /** Empty, or `#` and an anchor. */
  fragment: string;
}

export type MarkdownLink = FileLink | { type: 'external'; url: string };

function decodePercentEscapes(text: string): string {
  return attempt(() => decodeURIComponent(text))[1] ?? text;
}

/**
 * Resolves `href` in the file at `filePath`. Returns null for a path outside `rootDirectory` and for
 * a scheme that could start another app, since a cloned project's text is not trusted.
 */
export function resolveLink(
  href: string,
  filePath: string,
  rootDirectory: string,
): MarkdownLink | null {
  if (/^(?:https?:\/\/|mailto:)/i.test(href)) return { type: 'external', url: href };
  if (/^(?:[a-z][\w+.-]*:|\/\/)/i.test(href)) return null;

  const linkPath = decodePercentEscapes(href.replace(/[?#].*/s, ''));
  const fragment = decodePercentEscapes(/#.*/s.exec(href)?.[0] ?? '');
  if (linkPath === '') return { type: 'file', path: filePath, fragment };
  const directory = linkPath.startsWith('/') ? rootDirectory : getParentDirectory(filePath);
  const path = normalizePath(`${directory}/${linkPath}`);
  return isSameOrInside(path, rootDirectory) ? { type: 'file', path, fragment } : null;
}
