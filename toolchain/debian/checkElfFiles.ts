import { existsSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { getLibraryDirectory } from '@/lib/runtime/layout';
import type { Architecture } from '@/lib/runtime/manifest';

import type { Sysroot } from '../builder/crossCompiler';
import { listTree } from '../builder/fileTree';
import { runProgram } from '../builder/runProgram';

const ELF_MAGIC = Buffer.from('\x7fELF');

/** A segment that is aligned to less than the kernel's page size cannot be mapped. */
const MAX_PAGE_SIZE_BYTES: Record<Architecture, number> = { arm64: 16_384, amd64: 4_096 };

async function isElfFile(path: string): Promise<boolean> {
  const file = await open(path);
  try {
    const { buffer } = await file.read({ buffer: Buffer.alloc(ELF_MAGIC.length) });
    return buffer.equals(ELF_MAGIC);
  } finally {
    await file.close();
  }
}

function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture = '']) => capture);
}

async function findLoadErrors(
  path: string,
  { architecture, directory }: Sysroot,
): Promise<string[]> {
  const headers = await runProgram('readelf', ['--wide', '--segments', '--dynamic', path]);

  // The loader does not map an absolute RUNPATH into the root, so only $ORIGIN entries count.
  const originDirectories = findCaptures(headers, /\(R(?:UN)?PATH\).*\[(.*)\]/g)
    .flatMap((runPath) => runPath.split(':'))
    .filter((entry) => entry.startsWith('$ORIGIN'))
    .map((entry) => dirname(path) + entry.slice('$ORIGIN'.length));
  const searchDirectories = [
    join(directory, getLibraryDirectory(architecture)),
    ...originDirectories,
  ];
  const missingLibraries = findCaptures(headers, /\(NEEDED\).*\[(.*)\]/g).filter(
    (name) => !searchDirectories.some((searchDirectory) => existsSync(join(searchDirectory, name))),
  );
  const errors = missingLibraries.map((name) => `missing library ${name}`);

  const alignment = Math.min(...findCaptures(headers, /^ +LOAD .* (0x\w+)$/gm).map(Number));
  const pageSize = MAX_PAGE_SIZE_BYTES[architecture];
  if (alignment < pageSize) errors.push(`segment alignment ${alignment} is below ${pageSize}`);
  return errors;
}

/** Rejects unless each ELF file in `directory` finds its libraries and fits the page size. */
export async function checkElfFiles(directory: string, sysroot: Sysroot): Promise<void> {
  const errors: string[] = [];
  for (const entry of await listTree(directory)) {
    const path = join(directory, entry.path);
    if (entry.isFile && (await isElfFile(path))) {
      const fileErrors = await findLoadErrors(path, sysroot);
      errors.push(...fileErrors.map((error) => `${entry.path}: ${error}`));
    }
  }
  if (errors.length > 0) throw new Error(`ELF files would not load:\n${errors.join('\n')}`);
}
