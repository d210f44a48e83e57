/** An error whose message is written for the app's user and is shown as it is. */
export class UserError extends Error {
  override name = 'UserError';
}

const USER_MESSAGES_BY_ERROR_CODE = {
  ENOSPC: 'The phone is out of storage. Free some space and try again.',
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

/** Returns a user-facing message for a known error code, and otherwise the message of `error`. */
export function describeError(error: unknown): string {
  for (const [code, userMessage] of Object.entries(USER_MESSAGES_BY_ERROR_CODE)) {
    if (hasErrorCode(error, code)) return userMessage;
  }
  return getErrorMessage(error);
}
