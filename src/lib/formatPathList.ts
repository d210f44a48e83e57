/** More would push a dialog's buttons off a small screen. */
const MAX_LISTED_PATH_COUNT = 8;

/** Returns one line for each of the first paths, and one for the number of the others. */
export function formatPathList(paths: readonly string[]): string {
  const lines = paths.slice(0, MAX_LISTED_PATH_COUNT);
  if (paths.length > lines.length) lines.push(`and ${paths.length - lines.length} more`);
  return lines.join('\n');
}
