import type { CargoWorkspace } from '@/lib/cargo/workspace';

import { readWorkspaceSignature, type SignatureSystem } from './workspaceSignature';

/** The results of the cargo commands that precede compilation. The build sets the fields. */
interface Preparation {
  workspace?: CargoWorkspace;
  hasAllDependencies?: boolean;
}

/** Lets a build skip `cargo metadata` and `cargo fetch` while their inputs are unchanged. */
export interface PreparationCache {
  /** Resolves to the project's last preparation, or to an empty one after a change. */
  loadPreparation: (projectDirectory: string) => Promise<Preparation>;
}

export function createPreparationCache(system: SignatureSystem): PreparationCache {
  const entries = new Map<string, { signature: string; preparation: Preparation }>();

  async function loadPreparation(projectDirectory: string): Promise<Preparation> {
    const entry = entries.get(projectDirectory);
    // A null signature is a cache miss, so the build runs cargo, which reports the cause.
    const signature = await readWorkspaceSignature(
      system,
      projectDirectory,
      entry?.preparation.workspace,
    ).catch(() => null);
    if (signature === null) return {};
    if (signature === entry?.signature) return entry.preparation;
    const preparation = {};
    entries.set(projectDirectory, { signature, preparation });
    return preparation;
  }

  return { loadPreparation };
}
