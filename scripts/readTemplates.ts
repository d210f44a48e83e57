import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';

const TEMPLATES_DIRECTORY = join(__dirname, '../templates');

/** Matches the build output and hidden files that running or browsing a template creates. */
const IGNORED_NAME_PATTERN = /^target$|^\./;

/** Follows symlinks, which is how a template includes the files of `templates/shared`. */
function listFilePaths(path: string): string[] {
  if (statSync(path).isFile()) return [path];
  return readdirSync(path)
    .filter((name) => !IGNORED_NAME_PATTERN.test(name))
    .flatMap((name) => listFilePaths(join(path, name)));
}

function readTemplate(directory: string): Record<string, string> {
  const paths = listFilePaths(directory).sort();
  return Object.fromEntries(
    paths.map((path) => [relative(directory, path), readFileSync(path, 'utf8')]),
  );
}

/** Returns the text of each file in `templates/`, by template name and relative path. */
export function readTemplates(): Record<string, Record<string, string>> {
  const names = readdirSync(TEMPLATES_DIRECTORY).filter((name) =>
    existsSync(join(TEMPLATES_DIRECTORY, name, 'Cargo.toml')),
  );
  return Object.fromEntries(
    names.map((name) => [name, readTemplate(join(TEMPLATES_DIRECTORY, name))]),
  );
}
