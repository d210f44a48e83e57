/** Returns `stem + extension`, or the first of `stem-2`, `stem-3`… that is not in use. */
export function findUniqueName(
  stem: string,
  extension: string,
  isNameInUse: (name: string) => boolean,
): string {
  let name = stem + extension;
  for (let number = 2; isNameInUse(name); number++) name = `${stem}-${number}${extension}`;
  return name;
}
