import type { Signature } from '@/api/lsp/requests/signatureHelp';
import type { Diagnostic } from '@/lib/model/diagnostic';

import { useLineDiagnostic } from '../language/useLineDiagnostic';
import { useAppStore } from '../useApp';
import { useEditorView } from './editorContext';
import { useEditorState } from './useEditorState';

export type FloatingCard =
  | { type: 'clipboardBar' }
  | { type: 'completions' }
  | { type: 'signature'; signature: Signature }
  | { type: 'problem'; diagnostic: Diagnostic };

/** Decides which cards float over the code together, the most important first. */
export function useFloatingCards(): FloatingCard[] {
  const touchControls = useEditorView((state) => state.touchControls);
  const hasSelection = useEditorState(({ selection }) => !selection.main.empty);
  const hasCompletions = useAppStore('completion', (state) => state.completions.length > 0);
  const signature = useAppStore('signatureHelp', (state) => state.signature);
  const diagnostic = useLineDiagnostic();
  const signatureCards: FloatingCard[] = signature ? [{ type: 'signature', signature }] : [];
  const problemCards: FloatingCard[] = diagnostic ? [{ type: 'problem', diagnostic }] : [];

  if (touchControls === 'menu' || touchControls === 'draggedHandle') return [];
  if (touchControls === 'cursorBar' || (touchControls === 'handles' && hasSelection)) {
    return [{ type: 'clipboardBar' }, ...problemCards];
  }
  if (hasCompletions) return [{ type: 'completions' }, ...signatureCards];
  return signature ? signatureCards : problemCards;
}
