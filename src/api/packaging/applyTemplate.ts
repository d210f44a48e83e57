import { parse as parseToml } from 'smol-toml';
import { z } from 'zod';

import { renderTemplate, type TemplateName } from '@/lib/gui/templates';
import { getParentDirectory } from '@/lib/paths';
import { decodeUtf8, encodeUtf8 } from '@/lib/utf8';
import type { FileSystemService } from '@/services/FileSystemService';

const manifestSchema = z.object({ package: z.object({ name: z.string() }) });

/** Writes a GUI template over the output of `cargo new` in `directory`, keeping its crate name. */
export async function applyTemplate(
  fileSystem: FileSystemService,
  templateName: TemplateName,
  directory: string,
): Promise<void> {
  const manifestText = decodeUtf8(await fileSystem.readFile(`${directory}/Cargo.toml`));
  const crateName = manifestSchema.parse(parseToml(manifestText)).package.name;
  for (const { relativePath, text } of renderTemplate(templateName, crateName)) {
    const path = `${directory}/${relativePath}`;
    await fileSystem.createDirectory(getParentDirectory(path));
    await fileSystem.writeFileAtomically(path, encodeUtf8(text));
  }
}
