/** An error whose message is written for the app's user and is shown as it is. */
export class UserError extends Error {
  override name = 'UserError';
}

export const DISK_FULL_MESSAGE = 'The phone is out of storage. Free some space and try again.';

/** How programs report `ENOSPC`. Several omit the system's own text. */
const DISK_FULL_PATTERNS = [
  /No space left on device/,
  // git, for an index, a ref and a configuration file.
  /Out of diskspace|couldn't write '.*\.lock'|failed to write new configuration file/,
  // bsdtar, when it creates an archive.
  /: Write error$/m,
  // The linker writes through mmap, so a page that cannot be allocated raises SIGBUS.
  /ld terminated with signal 7/,
  // SQLite, behind AsyncStorage.
  /database or disk is full/,
];

const USER_MESSAGES_BY_ERROR_CODE = {
  ENOENT: 'The file or folder no longer exists.',
  EEXIST: 'A file or folder with that name already exists.',
  EACCES: 'Peacrab has no permission to use that file.',
  EAGAIN: 'That folder is still loading. Wait a moment and try again.',
  ENAMETOOLONG: 'That name is too long.',
};

export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  const hasMessage = typeof error === 'object' && error !== null && 'message' in error;
  return String(hasMessage ? error.message : error);
}

/** Accepts an error, or the output of a failed process. */
export function isDiskFullError(error: unknown): boolean {
  const message = getErrorMessage(error);
  return (
    hasErrorCode(error, 'ENOSPC') || DISK_FULL_PATTERNS.some((pattern) => pattern.test(message))
  );
}

/** Returns a user-facing message for a known cause, and otherwise the message of `error`. */
export function describeError(error: unknown): string {
  if (isDiskFullError(error)) return DISK_FULL_MESSAGE;
  for (const [code, userMessage] of Object.entries(USER_MESSAGES_BY_ERROR_CODE)) {
    if (hasErrorCode(error, code)) return userMessage;
  }
  return getErrorMessage(error);
}
