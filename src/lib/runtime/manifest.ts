import { z } from 'zod';

/** The files that `npm run build:toolchain` writes to `toolchain/dist/<architecture>/`. */
export const ARCHIVE_FILE_NAMES: Record<ArchiveName, string> = {
  main: 'toolchain.tar.zst',
  buildTools: 'build-tools.tar.zst',
};
export const LOADER_FILE_NAME = 'libloader.so';
export const MANIFEST_FILE_NAME = 'manifest.json';

export const architectureSchema = z.enum(['arm64', 'amd64']);

/** Setup extracts `main`. `buildTools` is extracted into the same root on first use. */
export const archiveNameSchema = z.enum(['main', 'buildTools']);

const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

const archiveSchema = z.object({
  /** Identifies the archive: a toolchain that was extracted for another hash is out of date. */
  sha256: sha256Schema,
  sizeBytes: z.int().positive(),
  /** The storage that the extracted tree occupies, in whole 4 KB blocks. */
  unpackedSizeBytes: z.int().positive(),
});

export const toolchainManifestSchema = z.object({
  formatVersion: z.literal(2),
  architecture: architectureSchema,
  archives: z.record(archiveNameSchema, archiveSchema),
  /** The main tools, with their upstream versions. */
  tools: z.array(z.object({ name: z.string(), version: z.string() })),
  /** Every Debian package that an archive takes files from. */
  packages: z.array(
    z.object({
      name: z.string(),
      version: z.string(),
      sha256: sha256Schema,
      licenses: z.array(z.string()).min(1),
      /** The package's full copyright notice, relative to the toolchain's root directory. */
      copyrightPath: z.string(),
    }),
  ),
});

export type Architecture = z.infer<typeof architectureSchema>;
export type ArchiveName = z.infer<typeof archiveNameSchema>;
export type ArchiveDescription = z.infer<typeof archiveSchema>;
export type ToolchainManifest = z.infer<typeof toolchainManifestSchema>;
