import type { TextTarget } from '@/lib/editor/commands/EditorCommand';
import { stepOverCloser } from '@/lib/editor/commands/pairing';
import { hasName, isTypedInFull } from '@/lib/language/completion';
import { selectNextTabStop } from '@/lib/language/tabStops';

import type { CompletionStore } from '../language/completionStore';
import type { SignatureHelpStore } from '../language/signatureHelpStore';

function handleCompletionKey(store: CompletionStore, editor: TextTarget, key: string): boolean {
  const { prefix, completions, selectedIndex, ...actions } = store.getState();
  const completion = completions[selectedIndex];
  if (completion === undefined || prefix === null) return false;
  const state = editor.getState();
  // After a name that is typed in full, Tab moves on and Enter starts a new line.
  if (key === 'Tab' && isTypedInFull(state, completion)) {
    actions.closeCompletions();
    editor.dispatchTransaction(selectNextTabStop(state) ?? stepOverCloser(state) ?? {});
  } else if (key === 'Tab' || (key === 'Enter' && !hasName(completion, prefix.text))) {
    void actions.acceptCompletion(completion);
  } else if (key === 'ArrowDown' || key === 'ArrowUp') {
    const step = key === 'ArrowDown' ? 1 : completions.length - 1;
    actions.selectCompletion((selectedIndex + step) % completions.length);
  } else if (key === 'Escape') {
    actions.closeCompletions();
  } else {
    return false;
  }
  return true;
}

function handleSignatureKey(store: SignatureHelpStore, key: string): boolean {
  const { signature, closeSignature } = store.getState();
  if (key !== 'Escape' || signature === null) return false;
  closeSignature();
  return true;
}

function handleSnippetKey(editor: TextTarget, key: string): boolean {
  const transaction = key === 'Tab' ? selectNextTabStop(editor.getState()) : null;
  if (transaction === null) return false;
  editor.dispatchTransaction(transaction);
  return true;
}

/** Returns true when the completion list, the signature or a snippet has consumed `key`. */
export function handleLanguageKey(
  stores: { completion: CompletionStore; signatureHelp: SignatureHelpStore },
  editor: TextTarget,
  key: string,
): boolean {
  return (
    handleCompletionKey(stores.completion, editor, key) ||
    handleSignatureKey(stores.signatureHelp, key) ||
    handleSnippetKey(editor, key)
  );
}
