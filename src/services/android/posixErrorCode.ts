import { getErrorMessage } from '@/lib/errors';

/** Android's I/O exceptions say, for example, "open failed: ENOENT (No such file or directory)". */
const ERROR_NAME_PATTERN = /\bfailed: (E[A-Z0-9]+) \(/;

/** Adds the POSIX `code` that `FileSystemService` specifies to an expo-file-system error. */
export function addPosixErrorCode(error: unknown): unknown {
  const message = getErrorMessage(error);
  const code = ERROR_NAME_PATTERN.exec(message)?.[1];
  return code === undefined ? error : Object.assign(new Error(message, { cause: error }), { code });
}
