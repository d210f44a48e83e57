import { getParentDirectory, isSameOrInside } from '@/lib/paths';
import type { FileSystemService } from '@/services/FileSystemService';

import { readOptionalText } from '../files/readOptionalText';

const MACRO_SETTING_PATTERN = /^[^#\n]*proc[-_]macro\s*=\s*true/m;

/** True for a `build.rs`, and for a file in a package of procedural macros. */
export async function isCompileTimeSource(
  fileSystem: FileSystemService,
  projectDirectory: string,
  path: string,
): Promise<boolean> {
  if (path.endsWith('/build.rs')) return true;
  let directory = getParentDirectory(path);
  while (isSameOrInside(directory, projectDirectory)) {
    const manifestText = await readOptionalText(fileSystem, `${directory}/Cargo.toml`);
    if (manifestText !== null) return MACRO_SETTING_PATTERN.test(manifestText);
    directory = getParentDirectory(directory);
  }
  return false;
}
