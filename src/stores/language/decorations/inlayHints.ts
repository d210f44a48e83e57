import { requestInlayHints } from '@/api/lsp/requests/inlayHints';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { clearInlayHints, inlayHintsField, setInlayHints } from '@/lib/editor/inlayHints';
import { viewportLinesField } from '@/lib/editor/viewportLines';

import type { DecorationSource } from './trackDecorations';
import { listViewportInputs, listViewStates, requestForViewport } from './viewportRequests';

/** Hints can add rows, and the compensating scroll would stop a fling. */
function isScrolling(file: OpenFile): boolean {
  return listViewStates(file).some((state) => state.field(viewportLinesField).isScrolling);
}

/** Shows inferred types, and parameter names if they are turned on. */
export const inlayHintSource: DecorationSource = {
  requestDelayMs: 400,
  listInputs: (file, { inlayHints, parameterHints }) => [
    inlayHints,
    parameterHints,
    isScrolling(file),
    ...listViewportInputs(file),
  ],
  removeStaleDecorations({ editorState }, { inlayHints }, isServerRunning) {
    if (inlayHints && isServerRunning) return null;
    return editorState.field(inlayHintsField).ranges.size > 0 ? clearInlayHints() : null;
  },
  async requestDecorations(request) {
    const { inlayHints, parameterHints } = request.settings;
    if (!inlayHints || isScrolling(request.file)) return null;
    const hints = await requestForViewport(request, requestInlayHints);
    return hints && setInlayHints(hints.filter(({ kind }) => parameterHints || kind === 'type'));
  },
};
