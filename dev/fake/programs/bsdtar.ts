import { gunzipSync, unzipSync, zipSync } from 'fflate';
import { parseTar } from 'nanotar';

import { getParentDirectory, isSameOrInside, normalizePath } from '@/lib/paths';

import type { FakeProgram, FakeProgramContext } from '../FakeProgram';
import { findOption } from './findOption';

const GZIP_FIRST_BYTE = 0x1f;
const EXCLUDE_PREFIX = '--exclude=^';

function isExcluded(args: readonly string[], path: string): boolean {
  return args
    .filter((arg) => arg.startsWith(EXCLUDE_PREFIX))
    .some((arg) => isSameOrInside(normalizePath(path), arg.slice(EXCLUDE_PREFIX.length)));
}

function readFiles(archive: Uint8Array): [path: string, bytes: Uint8Array][] {
  if (archive[0] !== GZIP_FIRST_BYTE) {
    return Object.entries(unzipSync(archive)).filter(([path]) => !path.endsWith('/'));
  }
  return parseTar(gunzipSync(archive))
    .filter((entry) => entry.type === 'file')
    .map((entry) => [entry.name, entry.data ?? new Uint8Array()]);
}

async function writeZip({ args, cwd, fileSystem }: FakeProgramContext): Promise<void> {
  const files: Record<string, Uint8Array> = {};
  for (const absolutePath of fileSystem.listFilePaths(`${cwd}/${args.at(-1) ?? ''}`)) {
    const path = absolutePath.slice(cwd.length + 1);
    if (!isExcluded(args, path)) files[path] = await fileSystem.readFile(absolutePath);
  }
  await fileSystem.writeFileAtomically(findOption(args, '-cf') ?? '', zipSync(files));
}

/** Writes, lists and unpacks real archives, with regular files only. */
export const runFakeBsdtar: FakeProgram = async (context) => {
  const { args, cwd, fileSystem, writeStdout } = context;
  if (args.includes('-cf')) {
    await writeZip(context);
    return 0;
  }
  for (const [path, bytes] of readFiles(await fileSystem.readFile(args.at(-1) ?? ''))) {
    if (args.includes('-tvf')) {
      writeStdout(`-rw-r--r--  0 0      0      ${bytes.length} Jan  1  1980 ${path}\n`);
    } else if (!isExcluded(args, path)) {
      await fileSystem.createDirectory(getParentDirectory(`${cwd}/${path}`));
      await fileSystem.writeFileAtomically(`${cwd}/${path}`, bytes);
    }
  }
  return 0;
};
