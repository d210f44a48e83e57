import { attempt, compact, uniqBy } from 'es-toolkit';
import { parse as parseToml } from 'smol-toml';
import { z } from 'zod';

import { CARGO_MANIFEST_NAME } from '@/lib/cargo/projectLayout';
import type { CrateSummary } from '@/lib/crates/registryOutput';
import type { FileSystemService } from '@/services/FileSystemService';

import { listOptionalDirectory } from '../files/listOptionalDirectory';
import { readOptionalText } from '../files/readOptionalText';
import type { System } from '../System';

const manifestSchema = z.object({
  package: z.object({ name: z.string(), description: z.string().default('') }),
});

async function listSubdirectories(fileSystem: FileSystemService, path: string): Promise<string[]> {
  const entries = await listOptionalDirectory(fileSystem, path);
  return entries.filter(({ kind }) => kind === 'directory').map(({ name }) => `${path}/${name}`);
}

/** Resolves to undefined for a crate that cargo has not finished unpacking. */
async function readSummary(
  fileSystem: FileSystemService,
  directory: string,
): Promise<CrateSummary | undefined> {
  const text = await readOptionalText(fileSystem, `${directory}/${CARGO_MANIFEST_NAME}`);
  // Only `[package]` is parsed: parsing hundreds of complete manifests would take seconds.
  const packageTable = /^\[package\]\n(?:(?!\[).*\n)*/m.exec(text ?? '')?.[0] ?? '';
  const [, manifest] = attempt(() => manifestSchema.parse(parseToml(packageTable)));
  if (manifest === null) return undefined;
  const { name, description } = manifest.package;
  return { name, description: description.replace(/\s+/g, ' ').trim() };
}

/** Lists the registry crates that any project has downloaded, each name once. */
export async function listDownloadedCrates({
  directories,
  fileSystem,
}: Pick<System, 'directories' | 'fileSystem'>): Promise<CrateSummary[]> {
  const registries = await listSubdirectories(fileSystem, `${directories.cargoHome}/registry/src`);
  const crateDirectories = await Promise.all(
    registries.map((registry) => listSubdirectories(fileSystem, registry)),
  );
  const summaries = await Promise.all(
    crateDirectories
      .flat()
      .sort()
      .map((directory) => readSummary(fileSystem, directory)),
  );
  return uniqBy(compact(summaries), ({ name }) => name);
}
