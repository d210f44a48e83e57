/** Creates the rejection that the service contracts describe, with `code` such as `ENOENT`. */
export function createPosixError(code: string, path: string): Error {
  return Object.assign(new Error(`${code}: path=${path}`), { code });
}
