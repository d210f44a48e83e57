import { handleLanguageKey } from '@/stores/editor/handleLanguageKey';

import { useEditor } from '../editor/useEditor';
import { useKeyInterceptor } from '../editor/useKeyInterceptor';
import { useApp } from '../useApp';

/** Gives the completion popup, the signature popup and snippets their keys before the editor. */
export function useLanguageKeys(): void {
  const { stores } = useApp();
  const editor = useEditor();
  useKeyInterceptor((key) => handleLanguageKey(stores, editor, key));
}
