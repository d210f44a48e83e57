import type { EditorState } from '@codemirror/state';
import { isNotNil } from 'es-toolkit';

import type { LanguageClient } from '@/api/lsp/LanguageClient';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { getOffsetAtPosition, getTextRange } from '@/lib/documents/positions';
import { foldsField } from '@/lib/editor/folding/folds';
import { listViewportRanges, viewportLinesField } from '@/lib/editor/viewportLines';
import type { TextPosition, TextRange } from '@/lib/model/position';

import type { DecorationRequest } from './trackDecorations';

type RangeRequest<Item> = (
  client: LanguageClient,
  path: string,
  range: TextRange,
  abortSignal: AbortSignal,
) => Promise<Item[] | null>;

export function listViewStates(file: OpenFile): EditorState[] {
  return [file, ...file.otherViews].map(({ editorState }) => editorState);
}

export function listViewportInputs(file: OpenFile): number[] {
  return listViewStates(file).flatMap((state) => {
    const { startLine, endLine } = state.field(viewportLinesField);
    return [startLine, endLine, state.field(foldsField).revision];
  });
}

/**
 * Requests only the lines around each viewport, since the response for a whole large file would
 * drop frames. Resolves to null when a request was dropped.
 */
export async function requestForViewport<Item extends TextPosition>(
  { client, file, abortSignal }: DecorationRequest,
  requestRange: RangeRequest<Item>,
): Promise<(Item & { offset: number })[] | null> {
  const results = await Promise.all(
    listViewportRanges(listViewStates(file)).map((range) =>
      requestRange(client, file.path, getTextRange(file.content, range), abortSignal),
    ),
  );
  if (!results.every(isNotNil)) return null;
  return results.flatMap((items) =>
    items.map((item) => ({ ...item, offset: getOffsetAtPosition(file.content, item) })),
  );
}
