import { UserError } from '@/lib/errors';
import { encodeUtf8 } from '@/lib/utf8';

/** `NAME_MAX` of Android's file systems. */
const MAX_NAME_BYTES = 255;

/** Windows reads a backslash as a separator, and tools escape control characters in paths. */
const FORBIDDEN_CHARACTER_PATTERN = /[\\\p{Cc}]/u;

/** Validates a typed name, in which `/` separates directories, and returns its absolute path. */
export function resolveEntryPath(directory: string, typedName: string): string {
  const relativePath = typedName.trim();
  if (relativePath === '') throw new UserError('Enter a name.');
  if (FORBIDDEN_CHARACTER_PATTERN.test(relativePath)) {
    throw new UserError('A name cannot contain a backslash or a control character.');
  }
  for (const name of relativePath.split('/')) {
    if (name === '') throw new UserError('Put a name before and after each slash.');
    if (name === '.' || name === '..') throw new UserError(`“${name}” cannot be used as a name.`);
    if (encodeUtf8(name).length > MAX_NAME_BYTES) throw new UserError('That name is too long.');
  }
  return `${directory}/${relativePath}`;
}
