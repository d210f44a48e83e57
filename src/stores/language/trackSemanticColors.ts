import { isEqual } from 'es-toolkit';

import type { LanguageClient } from '@/api/lsp/LanguageClient';
import { requestSemanticTokens } from '@/api/lsp/requests/semanticTokens';
import { createDisposableStore } from '@/lib/DisposableStore';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { getOffsetAtPosition, getTextRange } from '@/lib/documents/positions';
import { setMarks } from '@/lib/editor/decorations';
import type { Unsubscribe } from '@/lib/emitter';
import { isRustFile } from '@/lib/language/sourceFile';
import { createLatestTaskRunner } from '@/lib/LatestTaskRunner';
import type { TextRange } from '@/lib/model/position';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectActiveFile } from '../openFiles/selectors';
import type { LanguageServerStore } from './LanguageServerState';

const REQUEST_DELAY_MS = 400;

/** The cursor's block and its two neighbors are colored. A whole large file would drop frames. */
const BLOCK_LINE_COUNT = 400;

function getBlockIndex(file: OpenFile): number {
  return Math.floor(file.cursorLine / BLOCK_LINE_COUNT);
}

function getColoredRange(file: OpenFile): TextRange {
  const getBlockStart = (blockIndex: number): number =>
    getOffsetAtPosition(file.content, { line: blockIndex * BLOCK_LINE_COUNT, column: 0 });
  const from = getBlockStart(getBlockIndex(file) - 1);
  return getTextRange(file.content, { from, to: getBlockStart(getBlockIndex(file) + 2) });
}

/** Colors the names in the active file by what they refer to. */
export function trackSemanticColors(
  openFiles: OpenFilesStore,
  languageServer: LanguageServerStore,
): Unsubscribe {
  const runner = createLatestTaskRunner();
  let lastInputs: unknown[] = [];

  async function colorFile(
    client: LanguageClient,
    file: OpenFile,
    abortSignal: AbortSignal,
  ): Promise<void> {
    // After a failure the tokenizer's colors remain, which is nothing to tell the user about.
    const request = requestSemanticTokens(client, file.path, getColoredRange(file), abortSignal);
    const tokens = await request.catch(() => null);
    if (tokens === null || abortSignal.aborted) return;
    const marks = tokens.map((token) => {
      const from = getOffsetAtPosition(file.content, token);
      return { from, to: from + token.length, style: { tokenKind: token.kind } };
    });
    openFiles.getState().dispatchTransaction(file.id, setMarks('semanticColors', marks));
  }

  function scheduleColoring(): void {
    const { client, status } = languageServer.getState();
    const file = selectActiveFile(openFiles.getState());
    const inputs = [status, file?.id, file?.version, file && getBlockIndex(file)];
    if (isEqual(inputs, lastInputs)) return;
    lastInputs = inputs;
    runner.cancelTask();
    if (client === null || status !== 'ready' || !isRustFile(file)) return;
    runner.scheduleTask(REQUEST_DELAY_MS, (abortSignal) => colorFile(client, file, abortSignal));
  }

  const subscriptions = createDisposableStore(
    openFiles.subscribe(scheduleColoring),
    languageServer.subscribe(scheduleColoring),
  );
  return () => {
    subscriptions.dispose();
    runner.cancelTask();
  };
}
