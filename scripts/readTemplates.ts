import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const TEMPLATES_DIRECTORY = join(__dirname, '../templates');

/** What running a template on a computer, or browsing it, leaves behind. */
const IGNORED_PATH_PATTERN = /^target\/|(^|\/)\./;

function readTemplate(directory: string): Record<string, string> {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => !IGNORED_PATH_PATTERN.test(path) && statSync(join(directory, path)).isFile())
    .sort();
  return Object.fromEntries(
    paths.map((path) => [path, readFileSync(join(directory, path), 'utf8')]),
  );
}

/** Returns the text of each file in `templates/`, by template name and relative path. */
export function readTemplates(): Record<string, Record<string, string>> {
  const names = readdirSync(TEMPLATES_DIRECTORY).filter((name) => !IGNORED_PATH_PATTERN.test(name));
  return Object.fromEntries(
    names.map((name) => [name, readTemplate(join(TEMPLATES_DIRECTORY, name))]),
  );
}
