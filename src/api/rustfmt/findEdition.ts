import { parse as parseToml } from 'smol-toml';
import { z } from 'zod';

import { CARGO_MANIFEST_NAME } from '@/lib/cargo/projectLayout';
import { UserError } from '@/lib/errors';
import { getParentDirectory, isSameOrInside } from '@/lib/paths';
import type { FileSystemService } from '@/services/FileSystemService';

import { readOptionalText } from '../files/readOptionalText';

/** What cargo assumes for a package that names no edition. */
const DEFAULT_PACKAGE_EDITION = '2015';

/** For a file in no package, where rustfmt's default of 2015 would reject `async`. */
const STANDALONE_FILE_EDITION = '2021';

const manifestSchema = z.object({
  package: z
    .object({ edition: z.union([z.string(), z.object({ workspace: z.literal(true) })]).optional() })
    .optional(),
  workspace: z
    .object({ package: z.object({ edition: z.string().optional() }).optional() })
    .optional(),
});

type Manifest = z.infer<typeof manifestSchema>;

async function readManifest(fileSystem: FileSystemService, directory: string): Promise<Manifest> {
  const text = await readOptionalText(fileSystem, `${directory}/${CARGO_MANIFEST_NAME}`);
  if (text === null) return {};
  try {
    return manifestSchema.parse(parseToml(text));
  } catch {
    throw new UserError('Cargo.toml has errors');
  }
}

/**
 * Reads the edition of the package that holds `path` from its manifest. `cargo metadata` would
 * need a trusted project, and formatting runs none of a project's code.
 */
export async function findEdition(
  fileSystem: FileSystemService,
  projectDirectory: string,
  path: string,
): Promise<string> {
  const manifests: Manifest[] = [];
  let directory = getParentDirectory(path);
  while (isSameOrInside(directory, projectDirectory)) {
    manifests.push(await readManifest(fileSystem, directory));
    directory = getParentDirectory(directory);
  }

  const nearestPackage = manifests.find((manifest) => manifest.package)?.package;
  const packageEdition = nearestPackage && (nearestPackage.edition ?? DEFAULT_PACKAGE_EDITION);
  if (typeof packageEdition === 'string') return packageEdition;
  const nearestWorkspace = manifests.find((manifest) => manifest.workspace)?.workspace;
  return nearestWorkspace?.package?.edition ?? STANDALONE_FILE_EDITION;
}
