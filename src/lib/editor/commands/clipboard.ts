import type { EditorState } from '@codemirror/state';

import type { OffsetRange } from '@/lib/documents/positions';

import type { CommandContext } from './EditorCommand';
import { pasteText, replaceRange } from './editSpec';

/** Without a selection, Copy and Cut take the cursor's line. */
function getCopiedRange({ doc, selection }: EditorState): OffsetRange {
  if (!selection.main.empty) return selection.main;
  const line = doc.lineAt(selection.main.head);
  return { from: line.from, to: Math.min(doc.length, line.to + 1) };
}

export async function copySelection({ getState, clipboard }: CommandContext): Promise<void> {
  const { from, to } = getCopiedRange(getState());
  await clipboard.writeText(getState().sliceDoc(from, to));
}

/** Deletes the text only once the clipboard has it, because Android refuses a very long text. */
export async function cutSelection(context: CommandContext): Promise<void> {
  const state = context.getState();
  await copySelection(context);
  if (context.getState().doc !== state.doc) return;
  context.dispatchTransaction(replaceRange('delete.cut', getCopiedRange(state)));
}

export async function pasteClipboard(context: CommandContext): Promise<void> {
  const text = await context.clipboard.readText();
  if (text !== '') context.dispatchTransaction(pasteText(context.getState().selection.main, text));
}
