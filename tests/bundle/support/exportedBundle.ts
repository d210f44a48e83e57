import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { Script } from 'node:vm';

export const EXPORT_DIRECTORY = resolve('dist/test-bundle');

interface ExportMetadata {
  fileMetadata: { android: { bundle: string } };
}

export function getBundlePath(): string {
  const metadata = JSON.parse(
    readFileSync(join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'),
  ) as ExportMetadata;
  return join(EXPORT_DIRECTORY, metadata.fileMetadata.android.bundle);
}

/** Compiles the exported bundle. A negative control passes `editSource` to inject a fault. */
export function compileBundle(editSource = (source: string) => source): Script {
  const filename = getBundlePath();
  return new Script(editSource(readFileSync(filename, 'utf8')), { filename });
}
