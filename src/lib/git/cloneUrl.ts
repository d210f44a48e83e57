import { z } from 'zod';

/**
 * A repository's path of two or more segments, then a page of GitHub (`/tree/`, `/blob/`), GitLab
 * (`/-/tree/`, `/-/blob/`) or Forgejo (`/src/branch/`, `/src/tag/`).
 */
const PAGE_PATTERN = /^((?:\/[^/]+){2,}?)\/(?:(?:-\/)?(?:tree|blob)|src\/(?:branch|tag))\/(.+)$/;
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:(\/\/|:)|^[\w.-]+@[\w.-]+:/i;
/** A URL without a scheme. The dot distinguishes a host from `owner/repository`. */
const BARE_ADDRESS_PATTERN = /^[a-z0-9-]+(\.[a-z0-9-]+)+(:\d+)?\//i;

const INVALID_URL_MESSAGE = 'Invalid URL. Enter one like https://github.com/owner/repository';
const SCHEME_MESSAGE = 'Invalid URL. Only addresses that start with https:// can be cloned.';
const CREDENTIALS_MESSAGE =
  'Remove the user name or token from the URL. Only public repositories can be cloned.';

export interface CloneSource {
  repositoryUrl: string;
  repositoryName: string;
  /** What follows `/tree/`: a branch or tag, which can contain slashes, then perhaps a path. */
  pagePath: string | null;
}

function parseHttpsUrl(text: string): CloneSource | null {
  try {
    const url = new URL(text);
    const path = url.pathname.replace(/\/+$/, '');
    const [, repositoryPath = path, pagePath] = PAGE_PATTERN.exec(path) ?? [];
    const repositoryName = repositoryPath.split('/').at(-1) ?? '';
    if (repositoryName === '') return null;
    return {
      repositoryUrl: url.origin + repositoryPath,
      repositoryName: decodeURIComponent(repositoryName).replace(/\.git$/, ''),
      pagePath: pagePath === undefined ? null : decodeURIComponent(pagePath),
    };
  } catch {
    return null;
  }
}

/** Parses a pasted repository URL. Credentials are rejected because git stores the URL. */
export const cloneUrlSchema = z
  .string()
  .trim()
  .overwrite((text) => (BARE_ADDRESS_PATTERN.test(text) ? `https://${text}` : text))
  .refine((text) => /^https:/i.test(text) || !SCHEME_PATTERN.test(text), SCHEME_MESSAGE)
  .regex(/^https:\/\/[^\s/\\][^\s\\]*$/i, INVALID_URL_MESSAGE)
  .refine((text) => !/^https:\/\/[^/]*@/i.test(text), CREDENTIALS_MESSAGE)
  .transform(parseHttpsUrl)
  .refine((source) => source !== null, INVALID_URL_MESSAGE);

/** Returns the branch or tag in `git ls-remote` output with which `pagePath` starts. */
export function findPageRef(pagePath: string, lsRemoteOutput: string): string | undefined {
  const matches = [...lsRemoteOutput.matchAll(/\trefs\/(?:heads|tags)\/(.+)/g)];
  return matches
    .map(([, refName = '']) => refName)
    .find((refName) => `${pagePath}/`.startsWith(`${refName}/`));
}
