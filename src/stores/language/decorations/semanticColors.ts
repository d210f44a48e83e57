import { requestSemanticTokens } from '@/api/lsp/requests/semanticTokens';
import { setMarks } from '@/lib/editor/decorations';

import type { DecorationSource } from './trackDecorations';
import { listViewportInputs, requestForViewport } from './viewportRequests';

/** Colors names by what they refer to. */
export const semanticColorSource: DecorationSource = {
  requestDelayMs: 400,
  listInputs: listViewportInputs,
  async requestDecorations(request) {
    const tokens = await requestForViewport(request, requestSemanticTokens);
    if (tokens === null) return null;
    const marks = tokens.map(({ offset, length, kind }) => ({
      from: offset,
      to: offset + length,
      style: { tokenKind: kind },
    }));
    return setMarks('semanticColors', marks);
  },
};
