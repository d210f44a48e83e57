import { z } from 'zod';

import { isInsideDirectory } from '@/lib/paths';

import { getBinaryPath, type PracticeManifest } from './practiceManifest';

const scratchSchema = z.object({
  /** The name of the scratch's directory. */
  name: z.string().regex(/^[\w-]+$/),
  /** The source of the example that it was created from, which Edit uses to find it again. */
  source: z.string(),
  edition: z.string(),
  dependencies: z.record(z.string(), z.unknown()),
  /** The formatted `DocAddress` of the example. */
  pageAddress: z.string(),
  /** The project in which that page was open. */
  pageProjectId: z.string().nullable(),
});

export const scratchIndexSchema = z.object({
  formatVersion: z.literal(1),
  scratches: z.array(scratchSchema),
});

export type Scratch = z.infer<typeof scratchSchema>;
export type ScratchIndex = z.infer<typeof scratchIndexSchema>;

/** Relative to the project, as all paths here are. */
export function getScratchDirectory({ name }: Scratch): string {
  return `src/${name}`;
}

export function getScratchPath(scratch: Scratch): string {
  return `${getScratchDirectory(scratch)}/main.rs`;
}

export function findScratchByPath(scratches: readonly Scratch[], path = ''): Scratch | undefined {
  return scratches.find((scratch) => isInsideDirectory(path, getScratchDirectory(scratch)));
}

/** Gives the current scratch its edition and dependencies, which the user edits in `manifest`. */
export function listScratches({ scratches }: ScratchIndex, manifest: PracticeManifest): Scratch[] {
  const currentScratch = findScratchByPath(scratches, getBinaryPath(manifest));
  return scratches.map((scratch) =>
    scratch === currentScratch
      ? { ...scratch, edition: manifest.package.edition, dependencies: manifest.dependencies }
      : scratch,
  );
}

export function applyScratchSettings(
  manifest: PracticeManifest,
  { edition, dependencies }: Scratch,
): PracticeManifest {
  return { ...manifest, package: { ...manifest.package, edition }, dependencies };
}
