import { isDiskFullError } from '@/lib/errors';
import type { TaskProgress } from '@/lib/model/cancellableTask';

const PROGRESS_LABELS: Readonly<Record<string, string>> = {
  'Counting objects': 'Waiting for the server',
  'Compressing objects': 'Waiting for the server',
  'Receiving objects': 'Downloading',
  'Resolving deltas': 'Unpacking history',
  'Updating files': 'Writing files',
};

const FAILURE_MESSAGES: readonly (readonly [RegExp, string])[] = [
  // GitHub responds with 401 for both a private and a missing repository.
  [
    /could not read Username|Authentication failed/,
    'This repository is private or does not exist. Only public repositories can be cloned.',
  ],
  [/returned error: 403/, 'This repository is private. Only public repositories can be cloned.'],
  [
    /returned error: 429|HTTP 429/,
    'The server is limiting requests. Wait a few minutes and try again.',
  ],
  [/returned error: 5\d\d|HTTP 5\d\d/, 'The server has a problem. Try again later.'],
  [/transport '\w+' not allowed/, 'Only HTTPS repositories can be cloned.'],
  [/repository '.*' not found|is this a git repository/, 'Repository not found. Check the URL.'],
  [
    /Protocol "?http"? (not supported|is disabled|disabled)/,
    'The server redirects to an insecure address. Only HTTPS repositories can be cloned.',
  ],
  [
    /Could not resolve host|Failed to connect/,
    'Could not reach the server. Check the URL and your connection.',
  ],
  [
    /certificate verification failed|SSL certificate problem|server verification failed/,
    "The server's security certificate is not trusted.",
  ],
  [
    /early EOF|RPC failed|unexpected disconnect|remote end hung up/,
    'The connection was lost. Try again.',
  ],
];

/** Returns the last progress that `git clone --progress` reported in `stderr`. */
export function parseCloneProgress(stderr: string): TaskProgress | null {
  const matches = [...stderr.matchAll(/([A-Z][a-z]+ [a-z]+): +(\d+)%/g)];
  const [, phase = '', percent] = matches.at(-1) ?? [];
  const label = PROGRESS_LABELS[phase];
  return label === undefined ? null : { label, fraction: Number(percent) / 100 };
}

/** Returns a user-facing message for the failure in `stderr`, when its cause is a known one. */
export function describeRemoteFailure(
  stderr: string,
  action: 'cloned' | 'updated' = 'cloned',
): string | undefined {
  // A full disk also breaks the connection, and is the cause to report.
  if (isDiskFullError(stderr)) return undefined;
  return FAILURE_MESSAGES.find(([pattern]) => pattern.test(stderr))?.[1].replace('cloned', action);
}
