import {
  type DoctestFailure,
  findIncludedFence,
  hasFence,
  locateInDoctest,
} from '@/lib/cargo/doctestFailure';
import type { SourceLocation } from '@/lib/output/outputEvent';
import { resolvePath } from '@/lib/paths';
import type { FileSystemService } from '@/services/FileSystemService';

import { readOptionalText } from '../files/readOptionalText';

/** Resolves to the failed line, or to the line in the doctest's name when that cannot be found. */
export async function locateDoctestFailure(
  fileSystem: FileSystemService,
  projectDirectory: string,
  failure: DoctestFailure,
): Promise<SourceLocation> {
  async function readSource({ path }: SourceLocation): Promise<string> {
    const absolutePath = resolvePath(projectDirectory, path);
    return (await readOptionalText(fileSystem, absolutePath).catch(() => null)) ?? '';
  }

  const { fence } = failure;
  const source = await readSource(fence);
  if (hasFence(source, fence.line)) return locateInDoctest(failure, source, fence);

  const includedFence = findIncludedFence(source, fence);
  if (includedFence === null) return fence;
  const includedSource = await readSource(includedFence);
  if (!hasFence(includedSource, includedFence.line)) return fence;
  return locateInDoctest(failure, includedSource, includedFence);
}
