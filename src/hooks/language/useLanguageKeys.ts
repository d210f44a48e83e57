import { selectNextTabStop } from '@/lib/language/tabStops';

import { useEditor } from '../editor/useEditor';
import { useKeyInterceptor } from '../editor/useKeyInterceptor';
import { useApp } from '../useApp';

/** Gives the completion popup, the signature popup and snippets their keys before the editor. */
export function useLanguageKeys(): void {
  const { stores } = useApp();
  const editor = useEditor();

  function handleCompletionKey(key: string): boolean {
    const { prefix, completions, selectedIndex, ...actions } = stores.completion.getState();
    const completion = completions[selectedIndex];
    if (completion === undefined) return false;
    // After a name that is typed in full, Enter starts a new line.
    if (key === 'Tab' || (key === 'Enter' && completion.filterText !== prefix?.text)) {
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

  function handleSignatureKey(key: string): boolean {
    const { signature, closeSignature } = stores.signatureHelp.getState();
    if (key !== 'Escape' || signature === null) return false;
    closeSignature();
    return true;
  }

  function handleSnippetKey(key: string): boolean {
    const transaction = key === 'Tab' ? selectNextTabStop(editor.getState()) : null;
    if (transaction === null) return false;
    editor.dispatchTransaction(transaction);
    return true;
  }

  useKeyInterceptor(
    (key) => handleCompletionKey(key) || handleSignatureKey(key) || handleSnippetKey(key),
  );
}
