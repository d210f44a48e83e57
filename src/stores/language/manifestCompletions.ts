import { readCrate, type RegistrySystem } from '@/api/crates/registry';
import { CARGO_MANIFEST_NAME } from '@/lib/cargo/projectLayout';
import { listManifestSuggestions } from '@/lib/crates/manifestSuggestions';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { getPositionAtOffset } from '@/lib/documents/positions';
import type { Completion, CompletionPrefix } from '@/lib/language/completion';
import { getBaseName } from '@/lib/paths';
import { findCursorContext, type TomlCursorContext } from '@/lib/toml/cursorContext';

/** Each keystroke scans the text before the cursor. Only a generated manifest is longer. */
const MAX_CURSOR_OFFSET = 20_000;

export function isManifestFile(file: OpenFile): boolean {
  return getBaseName(file.path) === CARGO_MANIFEST_NAME;
}

function findFileContext({ editorState }: OpenFile): TomlCursorContext | null {
  const { head, empty } = editorState.selection.main;
  return empty && head <= MAX_CURSOR_OFFSET
    ? findCursorContext(editorState.sliceDoc(0, head))
    : null;
}

/** An opening quote is enough to show the values, and a key needs its first letter. */
export function getManifestPrefix(file: OpenFile, isExplicit: boolean): CompletionPrefix | null {
  const context = findFileContext(file);
  if (context === null) return null;
  const { kind, prefix } = context;
  const from = file.editorState.selection.main.head - prefix.length;
  return isExplicit || kind === 'string' || prefix !== '' ? { from, text: prefix } : null;
}

/** True for a key whose snippet leaves the cursor between quotes, where its values can be listed. */
export function opensString({ template }: Completion): boolean {
  return template.includes('"$0"');
}

export async function listManifestCompletions(
  system: RegistrySystem,
  file: OpenFile,
): Promise<Completion[]> {
  const context = findFileContext(file);
  if (context === null) return [];
  const { line, column } = getPositionAtOffset(file.content, file.editorState.selection.main.head);
  const startCol = column - context.prefix.length;
  const suggestions = await listManifestSuggestions(context, (name, versionRequirement) =>
    readCrate(system, name, versionRequirement),
  );
  return suggestions.map(({ label, kind, suffix = '', description = '' }) => ({
    label,
    kind,
    name: label,
    filterText: label,
    sortText: label,
    template: label + suffix,
    range: { startLine: line, startCol, endLine: line, endCol: column },
    isFromTrait: false,
    isDiscouraged: false,
    typeText: undefined,
    importPath: undefined,
    additionalEdits: [],
    resolveDetails: () => Promise.resolve({ documentation: description, additionalEdits: [] }),
  }));
}
