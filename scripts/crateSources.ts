import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { highlightCode } from '@/lib/editor/syntax/highlightCode';
import { rustLanguage } from '@/lib/editor/syntax/rust';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';

/**
 * Downloads `name@version`. Returns its `src/` as a package without dependencies, so that the
 * language server has nothing to compile.
 */
export async function readCrateSources(crateSpec: string): Promise<Record<string, string>> {
  const cargoHome = await createTemporaryDirectory();
  const env = { ...process.env, CARGO_HOME: cargoHome };
  execFileSync('cargo', ['info', '--quiet', crateSpec], { cwd: cargoHome, env });
  const [registryName = ''] = readdirSync(join(cargoHome, 'registry/src'));
  const directory = join(cargoHome, 'registry/src', registryName, crateSpec.replace('@', '-'));
  const readText = (path: string): string =>
    readFileSync(join(directory, path), 'utf8').replaceAll('\r\n', '\n');
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => /^src\/.*\.rs$/.test(path))
    .sort();
  const edition = /^edition = "(\d+)"/m.exec(readText('Cargo.toml'))?.[1] ?? '2015';
  return {
    'Cargo.toml': `[package]\nname = "demo"\nedition = "${edition}"\n`,
    ...Object.fromEntries(paths.map((path) => [path, readText(path)])),
  };
}

export interface MethodCall {
  name: string;
  /** The offset after the receiver's last character. */
  receiverEnd: number;
  nameStart: number;
}

/** Returns `source` with spaces in place of its comments, and quotes in place of its strings. */
export function maskLiterals(source: string): string {
  const lines = highlightCode(source, rustLanguage).map((spans) =>
    spans.map(({ text, kind }) => {
      if (kind === 'comment') return ' '.repeat(text.length);
      return kind === 'string' ? '"'.repeat(text.length) : text;
    }),
  );
  return lines.map((parts) => parts.join('')).join('\n');
}

/** `code` comes from `maskLiterals`. */
export function listMethodCalls(code: string): MethodCall[] {
  return Array.from(code.matchAll(/(?<=[^\s.])(\s*\.)([a-z_]\w*)(?=\(|::<)/g), (match) => {
    const [, separator = '', name = ''] = match;
    return { name, receiverEnd: match.index, nameStart: match.index + separator.length };
  });
}
