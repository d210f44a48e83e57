/** Returns each path's file name, with as many parent directories as make it unique. */
export function getTabTitles(paths: readonly string[]): string[] {
  return paths.map((path) => {
    const segments = path.split('/');
    const suffixes = segments.map((_segment, index) => segments.slice(-index - 1).join('/'));
    const isUnique = (suffix: string): boolean =>
      paths.every((otherPath) => otherPath === path || !otherPath.endsWith(`/${suffix}`));
    return suffixes.find(isUnique) ?? path;
  });
}
