import { stringify as stringifyToml } from 'smol-toml';
import { z } from 'zod';

const MANIFEST_HEADER = '# Peacrab rewrites this file so that the open file is the one binary.\n\n';

/** The keys that the app sets. Those that the user adds pass through. */
export const practiceManifestSchema = z.looseObject({
  package: z.looseObject({ name: z.string(), edition: z.string().default('2015') }),
  bin: z.array(z.object({ name: z.string(), path: z.string().optional() })).default([]),
  dependencies: z.record(z.string(), z.unknown()).default({}),
});

export type PracticeManifest = z.infer<typeof practiceManifestSchema>;

export function getBinaryPath({ bin }: PracticeManifest): string | undefined {
  return bin[0]?.path;
}

/** The binary's name stays the same, so each build replaces the last one's files in `target`. */
export function setBinaryPath(manifest: PracticeManifest, path: string): PracticeManifest {
  return { ...manifest, bin: [{ name: manifest.package.name, path }] };
}

export function formatPracticeManifest(manifest: PracticeManifest): string {
  return MANIFEST_HEADER + stringifyToml(manifest);
}
