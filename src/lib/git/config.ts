/** Parses `git config -z --list`. As for git, the last value of a key counts. */
export function parseConfig(output: string): Map<string, string> {
  const records = [...output.matchAll(/([^\n\0]+)\n?([^\0]*)\0/g)];
  return new Map(records.map(([, key = '', value = '']) => [key, value]));
}

/** Returns each `name` for which `<section>.<name>.<variable>` is set. */
export function listSubsections(
  config: ReadonlyMap<string, string>,
  section: string,
  variable: string,
): string[] {
  return [...config.keys()]
    .filter((key) => key.startsWith(`${section}.`) && key.endsWith(`.${variable}`))
    .map((key) => key.slice(section.length + 1, -variable.length - 1));
}
