import type { Extension } from '@codemirror/state';

import { autoClosedPairsField } from './commands/autoClosedPairs';
import { decorationFields } from './decorations';
import { foldExtension } from './folding/folds';
import { inlayHintExtension } from './inlayHints';
import { scrollSnapshotField } from './scrollSnapshot';
import { getLanguageByPath, languageFacet } from './syntax/languages';
import { valueHintExtension } from './valueHints';
import { viewportLinesField } from './viewportLines';

/** Returns what the code view and its commands need in the `EditorState` of the file at `path`. */
export function createEditorExtensions(path: string): Extension {
  return [
    languageFacet.of(getLanguageByPath(path)),
    decorationFields,
    foldExtension,
    inlayHintExtension,
    valueHintExtension,
    autoClosedPairsField,
    scrollSnapshotField,
    viewportLinesField,
  ];
}
