import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DomUtils, parseDocument } from 'htmlparser2';

const LINE_NUMBER_PATTERN = /<a [^>]*>\d+<\/a>/g;

/** Returns the text of std's source files that mention `no_run`, from rustdoc's pages of them. */
export function readNoRunSources(htmlDirectory: string): string {
  const sourceDirectory = join(htmlDirectory, 'src');
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.html'))
    .map((path) => readFileSync(join(sourceDirectory, path)))
    .filter((bytes) => bytes.includes('no_run'))
    .map((bytes) => parseDocument(bytes.toString().replace(LINE_NUMBER_PATTERN, '')))
    .map((document) => DomUtils.textContent(document))
    .join('\n');
}
